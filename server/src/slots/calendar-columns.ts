import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { businesses, type ServiceSnapshot } from '../database/tables/businesses.js';
import type { StaffMemberRow } from '../database/tables/staff.js';
import { timeOff } from '../database/tables/time-off.js';
import type { TimeRange } from '../time/time-ranges.js';
import type { OpeningHours } from './working-ranges.js';

export type CalendarMember = Pick<
  StaffMemberRow,
  'id' | 'active' | 'acceptsBookings' | 'hours' | 'serviceIds'
> & {
  name: string;
  photoId: string | null;
};

export interface CalendarBusiness extends OpeningHours {
  id: string;
  /** In team order, deactivated members included. */
  members: CalendarMember[];
  /** Only the requested services. */
  services: (ServiceSnapshot & { active: boolean })[];
}

const membersJson = sql<CalendarMember[]>`(
  SELECT coalesce(json_agg(json_build_object(
    'id', member.id, 'name', member.display_name, 'active', member.active,
    'acceptsBookings', member.accepts_bookings, 'hours', member.hours, 'serviceIds', member.service_ids,
    'photoId', (SELECT users.photo_id FROM users WHERE users.id = member.user_id)
  ) ORDER BY member.position, member.id), '[]')
  FROM staff_members member WHERE member.business_id = businesses.id)`;

/** Selects a `CalendarBusiness` without its services from `businesses`. */
export const calendarBusinessColumns = {
  id: businesses.id,
  timeZone: businesses.timeZone,
  hours: businesses.hours,
  members: membersJson,
};

export const isTimeOffInPeriod = and(
  eq(timeOff.businessId, sql.placeholder('businessId')),
  gt(timeOff.end, sql.placeholder('periodStart')),
  lt(timeOff.start, sql.placeholder('periodEnd')),
);

export function toPeriodParameters([startMs, endMs]: TimeRange): {
  periodStart: Date;
  periodEnd: Date;
} {
  return { periodStart: new Date(startMs), periodEnd: new Date(endMs) };
}

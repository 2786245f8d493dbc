import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { overlapsPeriod } from '../bookings/booking-conditions.js';
import type { BookingCoreFields } from '../bookings/booking-presenter.js';
import {
  clientColumns,
  type ClientFields,
  joinsCustomerProfile,
} from '../bookings/booking-records.repository.js';
import { Database } from '../database/database.js';
import { buildJsonObject, getOnlyRow, toEpochMs } from '../database/query-helpers.js';
import { bookings } from '../database/tables/bookings.js';
import { businesses } from '../database/tables/businesses.js';
import { contacts, customerProfiles } from '../database/tables/clients.js';
import { charges } from '../database/tables/loyalty.js';
import { timeOff } from '../database/tables/time-off.js';
import type { TimeOffFields } from '../schedules/time-off-mapper.js';
import {
  type CalendarBusiness,
  calendarBusinessColumns,
  isTimeOffInPeriod,
  toPeriodParameters,
} from '../slots/calendar-columns.js';
import type { TimeRange } from '../time/time-ranges.js';

type AgendaBookingRow = BookingCoreFields & ClientFields & { isPaid: boolean };

interface AgendaRecord extends Omit<CalendarBusiness, 'services'> {
  bookingRows: AgendaBookingRow[];
  /** Includes closures. */
  timeOffRows: TimeOffFields[];
}

const bookingJson = buildJsonObject<AgendaBookingRow>({
  id: bookings.id,
  staffId: bookings.staffId,
  start: toEpochMs(bookings.start),
  end: toEpochMs(bookings.end),
  status: bookings.status,
  services: bookings.services,
  customerId: bookings.customerId,
  contactId: bookings.contactId,
  ...clientColumns,
  isPaid: sql`${charges.id} IS NOT NULL`,
});

const isBookingOnAgenda = and(
  eq(bookings.businessId, sql.placeholder('businessId')),
  overlapsPeriod(sql.placeholder('periodStart'), sql.placeholder('periodEnd')),
  sql`${bookings.status} <> 'cancelled'`,
  sql`${bookings.staffId} = coalesce(${sql.placeholder('staffId')}, ${bookings.staffId})`,
);

const bookingRowsColumn = sql<AgendaBookingRow[]>`to_json(ARRAY(
  SELECT ${bookingJson} FROM ${bookings}
  LEFT JOIN ${customerProfiles} ON ${joinsCustomerProfile}
  LEFT JOIN ${contacts} ON contacts.id = bookings.contact_id
  LEFT JOIN ${charges} ON charges.booking_id = bookings.id AND charges.status = 'paid'
  WHERE ${isBookingOnAgenda} ORDER BY bookings.start_at, bookings.id))`;

const timeOffJson = buildJsonObject<TimeOffFields>({
  id: timeOff.id,
  staffId: timeOff.staffId,
  label: timeOff.label,
  start: toEpochMs(timeOff.start),
  end: toEpochMs(timeOff.end),
  isAllDay: timeOff.isAllDay,
});

const timeOffRowsColumn = sql<TimeOffFields[]>`to_json(ARRAY(
  SELECT ${timeOffJson} FROM ${timeOff}
  WHERE ${isTimeOffInPeriod} ORDER BY time_off.start_at, time_off.id))`;

@Injectable()
export class AgendaRepository {
  private readonly selectAgenda = this.database
    .select({
      ...calendarBusinessColumns,
      bookingRows: bookingRowsColumn,
      timeOffRows: timeOffRowsColumn,
    })
    .from(businesses)
    .where(eq(businesses.id, sql.placeholder('businessId')))
    .prepare('select_agenda');

  constructor(private readonly database: Database) {}

  /** A null `staffId` selects every member's bookings. */
  async getAgenda(
    businessId: string,
    period: TimeRange,
    staffId: string | null,
  ): Promise<AgendaRecord> {
    return getOnlyRow(
      await this.selectAgenda.execute({ businessId, staffId, ...toPeriodParameters(period) }),
    );
  }
}

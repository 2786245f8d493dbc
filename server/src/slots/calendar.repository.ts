import { Injectable } from '@nestjs/common';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { holdsBookedRange, overlapsPeriod } from '../bookings/booking-conditions.js';
import { Database } from '../database/database.js';
import { toEpochMs } from '../database/query-helpers.js';
import { type BookingRow, bookings } from '../database/tables/bookings.js';
import { businesses } from '../database/tables/businesses.js';
import { timeOff } from '../database/tables/time-off.js';
import { createNotFoundError } from '../http/problem.js';
import type { TimeRange } from '../time/time-ranges.js';
import {
  type CalendarBusiness,
  calendarBusinessColumns,
  isTimeOffInPeriod,
  toPeriodParameters,
} from './calendar-columns.js';
import type { BusyRanges } from './calendar.js';

export type MovedBooking = Pick<BookingRow, 'id' | 'customerId' | 'staffId' | 'services'>;

const businessIdPlaceholder = sql.placeholder('businessId');
const periodStart = sql.placeholder('periodStart');
const periodEnd = sql.placeholder('periodEnd');

const requestedServicesJson = sql<CalendarBusiness['services']>`(
  SELECT coalesce(json_agg(json_build_object(
    'id', services.id, 'name', services.name, 'priceCents', services.price_cents,
    'minutes', services.minutes, 'active', services.active
  )), '[]')
  FROM services
  WHERE services.business_id = businesses.id AND services.id = ANY(${sql.placeholder('serviceIds')}))`;

/** Merges adjacent rows in the database, which more than halves a busy month's ranges. */
function aggregateRanges({ start, end }: typeof bookings | typeof timeOff): SQL<TimeRange[]> {
  return sql`to_json(ARRAY(
    SELECT ARRAY[${toEpochMs(sql`lower(merged)`)}, ${toEpochMs(sql`upper(merged)`)}]
    FROM unnest(range_agg(tstzrange(${start}, ${end}))) AS merged))`;
}

@Injectable()
export class CalendarRepository {
  private readonly selectBusiness = this.database
    .select({ ...calendarBusinessColumns, services: requestedServicesJson })
    .from(businesses)
    .where(and(eq(businesses.id, businessIdPlaceholder), isNull(businesses.closedAt)))
    .prepare('select_calendar_business');

  private readonly selectBusyRanges = this.database
    .select({
      kind: sql<BusyRanges['kind']>`'time_off'`,
      staffId: timeOff.staffId,
      ranges: aggregateRanges(timeOff),
    })
    .from(timeOff)
    .where(isTimeOffInPeriod)
    .groupBy(timeOff.staffId)
    .unionAll(
      this.database
        .select({
          kind: sql<BusyRanges['kind']>`'booking'`,
          staffId: bookings.staffId,
          ranges: aggregateRanges(bookings),
        })
        .from(bookings)
        .where(
          and(
            eq(bookings.businessId, businessIdPlaceholder),
            overlapsPeriod(periodStart, periodEnd),
            holdsBookedRange,
            sql`${bookings.id} IS DISTINCT FROM ${sql.placeholder('ignoredBookingId')}`,
          ),
        )
        .groupBy(bookings.staffId),
    )
    .prepare('select_busy_ranges');

  constructor(private readonly database: Database) {}

  /** Throws 404 for a closed business. */
  async getBusiness(businessId: string, serviceIds: string[]): Promise<CalendarBusiness> {
    const [business] = await this.selectBusiness.execute({ businessId, serviceIds });
    if (!business) throw createNotFoundError('businessId', businessId);
    return business;
  }

  listBusyRanges(
    businessId: string,
    period: TimeRange,
    ignoredBookingId: string | null,
  ): Promise<BusyRanges[]> {
    return this.selectBusyRanges.execute({
      businessId,
      ...toPeriodParameters(period),
      ignoredBookingId,
    });
  }

  async findMovedBooking(businessId: string, bookingId: string): Promise<MovedBooking | undefined> {
    const [booking] = await this.database
      .select()
      .from(bookings)
      .where(and(eq(bookings.id, bookingId), eq(bookings.businessId, businessId)));
    return booking;
  }
}

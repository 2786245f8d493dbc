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
import { bookings } from '../database/tables/bookings.js';
import { contacts, customerProfiles } from '../database/tables/clients.js';
import { charges } from '../database/tables/loyalty.js';
import { timeOff, type TimeOffRow } from '../database/tables/time-off.js';
import { isTimeOffInPeriod, toPeriodParameters } from '../slots/calendar.repository.js';
import type { TimeRange } from '../time/time-ranges.js';

interface AgendaBookingRow extends ClientFields {
  booking: BookingCoreFields;
  isPaid: boolean;
}

@Injectable()
export class AgendaRepository {
  private readonly selectBookings = this.database
    .select({
      booking: {
        id: bookings.id,
        staffId: bookings.staffId,
        start: bookings.start,
        end: bookings.end,
        status: bookings.status,
        services: bookings.services,
        customerId: bookings.customerId,
        contactId: bookings.contactId,
      },
      ...clientColumns,
      isPaid: sql<boolean>`${charges.id} IS NOT NULL`,
    })
    .from(bookings)
    .leftJoin(customerProfiles, joinsCustomerProfile)
    .leftJoin(contacts, eq(contacts.id, bookings.contactId))
    .leftJoin(charges, and(eq(charges.bookingId, bookings.id), sql`${charges.status} = 'paid'`))
    .where(
      and(
        eq(bookings.businessId, sql.placeholder('businessId')),
        overlapsPeriod(sql.placeholder('periodStart'), sql.placeholder('periodEnd')),
        sql`${bookings.status} <> 'cancelled'`,
        sql`${bookings.staffId} = coalesce(${sql.placeholder('staffId')}, ${bookings.staffId})`,
      ),
    )
    .orderBy(bookings.start, bookings.id)
    .prepare('select_agenda_bookings');

  private readonly selectTimeOff = this.database
    .select()
    .from(timeOff)
    .where(isTimeOffInPeriod)
    .orderBy(timeOff.start, timeOff.id)
    .prepare('select_agenda_time_off');

  constructor(private readonly database: Database) {}

  /** A null `staffId` selects every member. */
  listBookings(
    businessId: string,
    period: TimeRange,
    staffId: string | null,
  ): Promise<AgendaBookingRow[]> {
    return this.selectBookings.execute({ businessId, staffId, ...toPeriodParameters(period) });
  }

  /** Includes closures. */
  listTimeOff(businessId: string, period: TimeRange): Promise<TimeOffRow[]> {
    return this.selectTimeOff.execute({ businessId, ...toPeriodParameters(period) });
  }
}

import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { isScheduledBooking } from '../bookings/booking-conditions.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/tables/bookings.js';

@Injectable()
export class DeletionPreviewRepository {
  constructor(private readonly database: Database) {}

  async countFutureBookings(
    columnName: 'businessId' | 'customerId',
    id: string,
    now: Date,
  ): Promise<number> {
    return this.database.$count(
      bookings,
      and(eq(bookings[columnName], id), isScheduledBooking, gt(bookings.start, now)),
    );
  }
}

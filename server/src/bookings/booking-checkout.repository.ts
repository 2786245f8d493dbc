import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type BookingRow, bookings } from '../database/tables/bookings.js';
import { createNotFoundError } from '../http/problem.js';
import { isScheduledBooking } from './booking-conditions.js';

@Injectable()
export class BookingCheckoutRepository {
  constructor(private readonly database: Database) {}

  async getBooking(businessId: string, bookingId: string): Promise<BookingRow> {
    const [booking] = await this.database
      .select()
      .from(bookings)
      .where(and(eq(bookings.id, bookingId), eq(bookings.businessId, businessId)));
    if (!booking) throw createNotFoundError('bookingId', bookingId);
    return booking;
  }

  /** Leaves a cancelled or no-show booking unchanged: another booking may hold its range. */
  async markBookingDone(bookingId: string): Promise<void> {
    await this.database
      .update(bookings)
      .set({ status: 'done' })
      .where(and(eq(bookings.id, bookingId), isScheduledBooking));
  }

  async reopenDoneBooking(bookingId: string, status: 'booked' | 'rescheduled'): Promise<void> {
    await this.database
      .update(bookings)
      .set({ status })
      .where(and(eq(bookings.id, bookingId), eq(bookings.status, 'done')));
  }
}

import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, not, or } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type BookingRow, bookings } from '../database/tables/bookings.js';
import { contacts, customerProfiles } from '../database/tables/clients.js';
import { staffMembers } from '../database/tables/staff.js';
import { createNotFoundError } from '../http/problem.js';
import { isScheduledBooking } from './booking-conditions.js';
import { joinsCustomerProfile } from './booking-records.repository.js';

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

  /** Whether the booking's client has been deleted or its member deactivated. */
  async hasRemovedParticipant(bookingId: string): Promise<boolean> {
    const isRemoved = or(
      not(staffMembers.active),
      eq(customerProfiles.isDeleted, true),
      isNotNull(contacts.deletedAt),
    );
    const rows = await this.database
      .select({ id: bookings.id })
      .from(bookings)
      .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
      .leftJoin(customerProfiles, joinsCustomerProfile)
      .leftJoin(contacts, eq(contacts.id, bookings.contactId))
      .where(and(eq(bookings.id, bookingId), isRemoved));
    return rows.length > 0;
  }

  async reopenDoneBooking(bookingId: string, status: 'booked' | 'rescheduled'): Promise<void> {
    await this.database
      .update(bookings)
      .set({ status })
      .where(and(eq(bookings.id, bookingId), eq(bookings.status, 'done')));
  }
}

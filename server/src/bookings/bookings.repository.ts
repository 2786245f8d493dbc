import { Injectable } from '@nestjs/common';
import { and, count, eq, gt, sql } from 'drizzle-orm';
import { isConstraintViolation } from '../database/database-errors.js';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { type BookingRow, bookings } from '../database/tables/bookings.js';
import { customerProfiles } from '../database/tables/clients.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import { isScheduledBooking } from './booking-conditions.js';

type BookingChanges = Partial<Pick<BookingRow, 'staffId' | 'start' | 'end' | 'status'>>;

function rethrowOverlapAsSlotTaken(error: unknown): never {
  if (!isConstraintViolation(error, 'bookings_no_overlap')) throw error;
  throw new ProblemError('slot_taken', 'Another booking of the member overlaps this range');
}

@Injectable()
export class BookingsRepository {
  private readonly insertNewBooking = this.database
    .insert(bookings)
    .values({
      id: sql.placeholder('id'),
      businessId: sql.placeholder('businessId'),
      customerId: sql.placeholder('customerId'),
      contactId: sql.placeholder('contactId'),
      staffId: sql.placeholder('staffId'),
      services: sql.placeholder('services'),
      start: sql.placeholder('start'),
      end: sql.placeholder('end'),
      status: 'booked',
      requestHash: sql.placeholder('requestHash'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing({ target: bookings.id })
    .prepare('insert_booking');

  private readonly selectForUpdate = this.database
    .select({ id: bookings.id })
    .from(bookings)
    .where(eq(bookings.id, sql.placeholder('bookingId')))
    .for('no key update')
    .prepare('select_booking_for_update');

  private readonly selectFutureCount = this.database
    .select({ bookingCount: count() })
    .from(bookings)
    .where(
      and(
        eq(bookings.customerId, sql.placeholder('customerId')),
        eq(bookings.businessId, sql.placeholder('businessId')),
        gt(bookings.start, sql.placeholder('now')),
        isScheduledBooking,
      ),
    )
    .prepare('count_future_bookings');

  constructor(private readonly database: Database) {}

  /** Does nothing when the id exists. */
  async insertBooking(booking: Omit<BookingRow, 'status'>): Promise<void> {
    await this.insertNewBooking.execute(booking).catch(rethrowOverlapAsSlotTaken);
  }

  async updateBooking(bookingId: string, changes: BookingChanges): Promise<void> {
    await this.database
      .update(bookings)
      .set(changes)
      .where(eq(bookings.id, bookingId))
      .catch(rethrowOverlapAsSlotTaken);
  }

  /** Returns the ids that were still scheduled. */
  async cancelScheduledBookings(bookingIds: string[]): Promise<Set<string>> {
    const rows = await this.database
      .update(bookings)
      .set({ status: 'cancelled' })
      .where(and(sql`${bookings.id} = ANY(${sql.param(bookingIds)})`, isScheduledBooking))
      .returning({ id: bookings.id });
    return new Set(rows.map((row) => row.id));
  }

  /** A payment marks a booking done without the business lock, so a change also locks the row. */
  async lockBooking(bookingId: string): Promise<void> {
    await this.selectForUpdate.execute({ bookingId });
  }

  async countFutureBookings(businessId: string, customerId: string, now: Date): Promise<number> {
    return getOnlyRow(await this.selectFutureCount.execute({ businessId, customerId, now }))
      .bookingCount;
  }

  async assertCustomerIsClient(businessId: string, customerId: string): Promise<void> {
    const profileCount = await this.database.$count(
      customerProfiles,
      and(
        eq(customerProfiles.businessId, businessId),
        eq(customerProfiles.id, customerId),
        eq(customerProfiles.isDeleted, false),
      ),
    );
    if (profileCount === 0) throw createNotFoundError('customerId', customerId);
  }
}

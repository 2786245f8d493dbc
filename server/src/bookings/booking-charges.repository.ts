import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { charges } from '../database/tables/loyalty.js';

/** The charges module imports this one, so a booking change reaches its charge through here. */
@Injectable()
export class BookingChargesRepository {
  private readonly selectPendingForUpdate = this.database
    .select({ id: charges.id })
    .from(charges)
    .where(
      and(eq(charges.bookingId, sql.placeholder('bookingId')), sql`${charges.status} = 'pending'`),
    )
    .for('no key update')
    .prepare('select_pending_booking_charge_for_update');

  constructor(private readonly database: Database) {}

  /** Returns the id of the booking's pending charge. Call it before locking the booking. */
  async lockPendingCharge(bookingId: string): Promise<string | undefined> {
    const [charge] = await this.selectPendingForUpdate.execute({ bookingId });
    return charge?.id;
  }

  async cancelLockedCharge(chargeId: string): Promise<void> {
    await this.database
      .update(charges)
      .set({ status: 'cancelled' })
      .where(eq(charges.id, chargeId));
  }
}

import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, ne, or, sql } from 'drizzle-orm';
import { businessLabelColumns } from '../businesses/businesses.repository.js';
import type { ZonedBusinessLabel } from '../cards/card-mappers.js';
import { Database } from '../database/database.js';
import { isBeforeKey } from '../database/query-helpers.js';
import { businesses } from '../database/tables/businesses.js';
import { contacts, customerProfiles } from '../database/tables/clients.js';
import { type ChargeRow, charges } from '../database/tables/loyalty.js';
import { staffMembers } from '../database/tables/staff.js';
import type { InstantKey, PageQuery } from '../http/pagination.js';
import { createNotFoundError } from '../http/problem.js';
import { joinsChargeCustomer } from './charge-columns.js';

export type NewCharge = typeof charges.$inferInsert;

export interface ChargeRecord {
  charge: ChargeRow;
  business: ZonedBusinessLabel;
  staffName: string;
}

export interface ChargeRecordWithClient extends ChargeRecord {
  customerName: string | null;
  customerPhotoId: string | null;
  contactName: string | null;
}

type PaidFields = Required<
  Pick<NewCharge, 'customerId' | 'outcome' | 'cardBefore' | 'cardAfter' | 'paidAt'>
>;

const chargeRecordColumns = {
  charge: charges,
  business: { ...businessLabelColumns, timeZone: businesses.timeZone },
  staffName: staffMembers.displayName,
};

const chargeWithClientColumns = {
  ...chargeRecordColumns,
  customerName: customerProfiles.name,
  customerPhotoId: customerProfiles.photoId,
  contactName: contacts.name,
};

const hasChargeId = eq(charges.id, sql.placeholder('chargeId'));
const joinsOpenBusiness = and(eq(businesses.id, charges.businessId), isNull(businesses.closedAt));

@Injectable()
export class ChargesRepository {
  private readonly selectCharge = this.database
    .select(chargeWithClientColumns)
    .from(charges)
    .innerJoin(businesses, joinsOpenBusiness)
    .innerJoin(staffMembers, eq(staffMembers.id, charges.staffId))
    .leftJoin(customerProfiles, joinsChargeCustomer)
    .leftJoin(contacts, eq(contacts.id, charges.contactId))
    .where(hasChargeId)
    .prepare('select_charge');

  private readonly selectChargeForUpdate = this.database
    .select(chargeRecordColumns)
    .from(charges)
    .innerJoin(businesses, joinsOpenBusiness)
    .innerJoin(staffMembers, eq(staffMembers.id, charges.staffId))
    .where(hasChargeId)
    .for('no key update', { of: charges })
    .prepare('select_charge_for_update');

  private readonly updatePaidCharge = this.database
    .update(charges)
    .set({
      status: 'paid',
      customerId: sql`${sql.placeholder('customerId')}`,
      outcome: sql`${sql.placeholder('outcome')}`,
      cardBefore: sql`${sql.placeholder('cardBefore')}`,
      cardAfter: sql`${sql.placeholder('cardAfter')}`,
      paidAt: sql`${sql.placeholder('paidAt')}`,
      paymentNumber: sql`nextval('payment_numbers')`,
    })
    .where(hasChargeId)
    .prepare('update_paid_charge');

  constructor(private readonly database: Database) {}

  /** Does nothing when the id, or a pending or paid charge for the reward or booking, exists. */
  async insertCharge(charge: NewCharge): Promise<void> {
    await this.database.insert(charges).values(charge).onConflictDoNothing();
  }

  async findCharge(chargeId: string): Promise<ChargeRecordWithClient | undefined> {
    const [record] = await this.selectCharge.execute({ chargeId });
    return record;
  }

  async getCharge(chargeId: string): Promise<ChargeRecordWithClient> {
    const record = await this.findCharge(chargeId);
    if (!record) throw createNotFoundError('chargeId', chargeId);
    return record;
  }

  async lockCharge(chargeId: string): Promise<ChargeRecord> {
    const [record] = await this.selectChargeForUpdate.execute({ chargeId });
    if (!record) throw createNotFoundError('chargeId', chargeId);
    return record;
  }

  /** Includes expired charges, whose stored status is still `pending`. */
  listUnpaidCharges(
    businessId: string,
    { cursor, limit }: PageQuery<InstantKey>,
  ): Promise<ChargeRecordWithClient[]> {
    return this.database
      .select(chargeWithClientColumns)
      .from(charges)
      .innerJoin(businesses, joinsOpenBusiness)
      .innerJoin(staffMembers, eq(staffMembers.id, charges.staffId))
      .leftJoin(customerProfiles, joinsChargeCustomer)
      .leftJoin(contacts, eq(contacts.id, charges.contactId))
      .where(
        and(
          eq(charges.businessId, businessId),
          eq(charges.status, 'pending'),
          isBeforeKey(charges.createdAt, charges.id, cursor),
        ),
      )
      .orderBy(desc(charges.createdAt), desc(charges.id))
      .limit(limit + 1);
  }

  async markChargePaid(chargeId: string, fields: PaidFields): Promise<void> {
    await this.updatePaidCharge.execute({ chargeId, ...fields });
  }

  async updateCharge(chargeId: string, changes: Partial<NewCharge>): Promise<void> {
    await this.database.update(charges).set(changes).where(eq(charges.id, chargeId));
  }

  async saveBookingStatusBefore(chargeId: string): Promise<void> {
    await this.database
      .update(charges)
      .set({
        bookingStatusBefore: sql`(SELECT status FROM bookings WHERE id = charges.booking_id)`,
      })
      .where(eq(charges.id, chargeId));
  }

  /** Cancels the other pending charges for the reward or booking of `charge`, and returns their ids. */
  async cancelSupersededCharges({
    id,
    rewardId,
    bookingId,
  }: Pick<NewCharge, 'id' | 'rewardId' | 'bookingId'>): Promise<string[]> {
    const isSuperseded = or(
      rewardId ? eq(charges.rewardId, rewardId) : undefined,
      bookingId ? eq(charges.bookingId, bookingId) : undefined,
    );
    if (!isSuperseded) return [];
    const rows = await this.database
      .update(charges)
      .set({ status: 'cancelled' })
      .where(and(isSuperseded, eq(charges.status, 'pending'), ne(charges.id, id)))
      .returning({ id: charges.id });
    return rows.map((row) => row.id);
  }
}

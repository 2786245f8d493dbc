import { Injectable } from '@nestjs/common';
import { and, eq, isNull, ne, or, sql } from 'drizzle-orm';
import { businessLabelColumns } from '../businesses/businesses.repository.js';
import type { ZonedBusinessLabel } from '../cards/card-mappers.js';
import { Database } from '../database/database.js';
import { businesses } from '../database/tables/businesses.js';
import { contacts, customerProfiles } from '../database/tables/clients.js';
import { type ChargeRow, charges } from '../database/tables/loyalty.js';
import { staffMembers } from '../database/tables/staff.js';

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

const hasChargeId = eq(charges.id, sql.placeholder('chargeId'));
const joinsOpenBusiness = and(eq(businesses.id, charges.businessId), isNull(businesses.closedAt));

@Injectable()
export class ChargesRepository {
  private readonly selectCharge = this.database
    .select({
      ...chargeRecordColumns,
      customerName: customerProfiles.name,
      customerPhotoId: customerProfiles.photoId,
      contactName: contacts.name,
    })
    .from(charges)
    .innerJoin(businesses, joinsOpenBusiness)
    .innerJoin(staffMembers, eq(staffMembers.id, charges.staffId))
    .leftJoin(
      customerProfiles,
      and(
        eq(customerProfiles.businessId, charges.businessId),
        eq(customerProfiles.id, charges.customerId),
      ),
    )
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

  async lockCharge(chargeId: string): Promise<ChargeRecord | undefined> {
    const [record] = await this.selectChargeForUpdate.execute({ chargeId });
    return record;
  }

  async markChargePaid(chargeId: string, fields: PaidFields): Promise<void> {
    await this.updatePaidCharge.execute({ chargeId, ...fields });
  }

  async markChargeCancelled(chargeId: string): Promise<void> {
    await this.database
      .update(charges)
      .set({ status: 'cancelled' })
      .where(eq(charges.id, chargeId));
  }

  /** Cancels the other pending charges for the reward or booking of `charge`, and returns their ids. */
  async cancelSupersededCharges({ id, rewardId, bookingId }: NewCharge): Promise<string[]> {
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

import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { paidAtColumn } from '../charges/charge-columns.js';
import { Database } from '../database/database.js';
import { isBeforeKey } from '../database/query-helpers.js';
import { type ChargeRow, charges, visits } from '../database/tables/loyalty.js';
import { staffMembers } from '../database/tables/staff.js';
import type { CardKey } from './cards.repository.js';
import type { CardHistoryQuery } from './cards.schemas.js';
import type { PayOutcome } from './loyalty-rules.js';

type CardHistoryRow = Pick<ChargeRow, 'services' | 'amountCents' | 'discountCents'> & {
  chargeId: string;
  paidAt: Date;
  outcome: PayOutcome;
  staffId: string;
  staffName: string;
};

@Injectable()
export class VisitsRepository {
  private readonly selectCountedVisit = this.database
    .select({ id: visits.id })
    .from(visits)
    .where(
      and(
        eq(visits.businessId, sql.placeholder('businessId')),
        eq(visits.customerId, sql.placeholder('customerId')),
        eq(visits.localDate, sql.placeholder('localDate')),
        sql`${visits.counted}`,
      ),
    )
    .prepare('select_counted_visit');

  private readonly insertVisitStatement = this.database
    .insert(visits)
    .values({
      businessId: sql.placeholder('businessId'),
      customerId: sql.placeholder('customerId'),
      chargeId: sql.placeholder('chargeId'),
      amountCents: sql.placeholder('amountCents'),
      localDate: sql.placeholder('localDate'),
      counted: sql.placeholder('counted'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare('insert_visit');

  constructor(private readonly database: Database) {}

  async hasCountedVisit(key: CardKey, localDate: string): Promise<boolean> {
    const rows = await this.selectCountedVisit.execute({ ...key, localDate });
    return rows.length > 0;
  }

  async insertVisit(visit: Omit<typeof visits.$inferInsert, 'id'>): Promise<void> {
    await this.insertVisitStatement.execute(visit);
  }

  async deleteVisit(chargeId: string): Promise<void> {
    await this.database.delete(visits).where(eq(visits.chargeId, chargeId));
  }

  /** Reads charges rather than visits, because a fully redeemed reward has no visit. */
  listHistory(
    { businessId, customerId }: CardKey,
    { cursor, limit }: CardHistoryQuery,
  ): Promise<CardHistoryRow[]> {
    return this.database
      .select({
        chargeId: charges.id,
        paidAt: paidAtColumn,
        outcome: sql<PayOutcome>`${charges.outcome}`,
        services: charges.services,
        amountCents: charges.amountCents,
        discountCents: charges.discountCents,
        staffId: charges.staffId,
        staffName: staffMembers.displayName,
      })
      .from(charges)
      .innerJoin(staffMembers, eq(staffMembers.id, charges.staffId))
      .where(
        and(
          eq(charges.customerId, customerId),
          eq(charges.businessId, businessId),
          eq(charges.status, 'paid'),
          isBeforeKey(charges.paidAt, charges.id, cursor),
        ),
      )
      .orderBy(desc(charges.paidAt), desc(charges.id))
      .limit(limit + 1);
  }
}

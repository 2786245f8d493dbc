import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { businessLabelColumns } from '../businesses/businesses.repository.js';
import { Database } from '../database/database.js';
import { businesses } from '../database/tables/businesses.js';
import { cards } from '../database/tables/loyalty.js';
import type { StoredCard, ZonedBusinessLabel } from './card-mappers.js';
import type { CardState } from './loyalty-rules.js';

export type CardKey = { businessId: string; customerId: string };
type CardWithBusiness = StoredCard & { business: ZonedBusinessLabel };

/** Selects a `StoredCard` from `cards`. */
export const storedCardColumns = {
  state: {
    count: cards.count,
    countedTotalCents: cards.countedTotalCents,
    lastVisitAt: cards.lastVisitAt,
    expiresAt: cards.expiresAt,
    status: cards.status,
  },
  rewards: sql<StoredCard['rewards']>`(
    SELECT coalesce(json_agg(json_build_object('id', id, 'capCents', cap_cents) ORDER BY earned_at), '[]')
    FROM rewards
    WHERE rewards.customer_id = cards.customer_id AND rewards.business_id = cards.business_id
      AND rewards.status = 'available')`,
};

const cardWithBusinessColumns = {
  ...storedCardColumns,
  business: { ...businessLabelColumns, timeZone: businesses.timeZone },
};
const isOfCustomer = eq(cards.customerId, sql.placeholder('customerId'));
const matchesKey = and(isOfCustomer, eq(cards.businessId, sql.placeholder('businessId')));

@Injectable()
export class CardsRepository {
  private readonly selectCustomerCards = this.database
    .select(cardWithBusinessColumns)
    .from(cards)
    .innerJoin(businesses, eq(businesses.id, cards.businessId))
    .where(and(isOfCustomer, isNull(businesses.closedAt)))
    .orderBy(desc(cards.lastVisitAt), cards.businessId)
    .prepare('select_customer_cards');

  private readonly selectCard = this.database
    .select(cardWithBusinessColumns)
    .from(cards)
    .innerJoin(businesses, eq(businesses.id, cards.businessId))
    .where(matchesKey)
    .prepare('select_card');

  private readonly selectCardForUpdate = this.database
    .select(storedCardColumns)
    .from(cards)
    .where(matchesKey)
    .for('no key update')
    .prepare('select_card_for_update');

  private readonly upsertCard = this.database
    .insert(cards)
    .values({
      businessId: sql.placeholder('businessId'),
      customerId: sql.placeholder('customerId'),
      count: sql.placeholder('count'),
      countedTotalCents: sql.placeholder('countedTotalCents'),
      lastVisitAt: sql.placeholder('lastVisitAt'),
      expiresAt: sql.placeholder('expiresAt'),
      status: sql.placeholder('status'),
    })
    .onConflictDoUpdate({
      target: [cards.customerId, cards.businessId],
      set: {
        count: sql`excluded.count`,
        countedTotalCents: sql`excluded.counted_total_cents`,
        lastVisitAt: sql`excluded.last_visit_at`,
        expiresAt: sql`excluded.expires_at`,
        status: sql`excluded.status`,
      },
    })
    .prepare('upsert_card');

  constructor(private readonly database: Database) {}

  listCustomerCards(customerId: string): Promise<CardWithBusiness[]> {
    return this.selectCustomerCards.execute({ customerId });
  }

  async findCard(key: CardKey): Promise<CardWithBusiness | undefined> {
    const [card] = await this.selectCard.execute(key);
    return card;
  }

  /** The row lock excludes the expiry job. The customer's user lock excludes other payments. */
  async lockCard(key: CardKey): Promise<StoredCard | undefined> {
    const [card] = await this.selectCardForUpdate.execute(key);
    return card;
  }

  async saveCard(key: CardKey, state: CardState): Promise<void> {
    await this.upsertCard.execute({ ...key, ...state });
  }

  async deleteCard({ businessId, customerId }: CardKey): Promise<void> {
    await this.database
      .delete(cards)
      .where(and(eq(cards.customerId, customerId), eq(cards.businessId, businessId)));
  }

  /** Expires up to `batchSize` cards with their rewards, and returns how many cards it expired. */
  async expireCardBatch(now: Date, batchSize: number): Promise<number> {
    const { rowCount } = await this.database.execute(sql`
      WITH due AS (
        SELECT customer_id, business_id FROM cards
        WHERE status = 'active' AND expires_at < ${now}
        LIMIT ${batchSize} FOR NO KEY UPDATE SKIP LOCKED
      ), expired_rewards AS (
        UPDATE rewards SET status = 'expired' FROM due
        WHERE rewards.customer_id = due.customer_id AND rewards.business_id = due.business_id
          AND rewards.status = 'available'
      )
      UPDATE cards SET status = 'expired', count = 0, counted_total_cents = 0 FROM due
      WHERE cards.customer_id = due.customer_id AND cards.business_id = due.business_id`);
    return rowCount ?? 0;
  }
}

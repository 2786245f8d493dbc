import { Injectable } from '@nestjs/common';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { containsSearchText, getOnlyRow, isBeforeKey } from '../database/query-helpers.js';
import { businessCustomers } from '../database/tables/clients.js';
import { cards, type RewardRow, rewards } from '../database/tables/loyalty.js';
import { createNotFoundError } from '../http/problem.js';
import type { CardKey } from './cards.repository.js';
import type { RedeemableRewardsQuery } from './cards.schemas.js';

type RedeemableRewardRow = Pick<RewardRow, 'id' | 'capCents' | 'earnedAt'> & {
  customer: { id: string; name: string; photoId: string | null };
};

const holderColumn = sql<RedeemableRewardRow['customer']>`(
  SELECT json_build_object('id', holder.id, 'name', holder.name, 'photoId', holder.photo_id)
  FROM customer_profiles AS holder
  WHERE holder.business_id = rewards.business_id AND holder.id = rewards.customer_id)`;

const cardExpiresAtColumn = sql`(SELECT ${cards.expiresAt} FROM ${cards} WHERE ${isOnCard(cards)})`;

function isOnCard({ businessId, customerId }: CardKey | typeof cards): SQL | undefined {
  return and(eq(rewards.businessId, businessId), eq(rewards.customerId, customerId));
}

function hasHolderNamed(businessId: string, searchText: string): SQL {
  return sql`${rewards.customerId} IN (
    SELECT ${businessCustomers.customerId} FROM ${businessCustomers}
    WHERE ${eq(businessCustomers.businessId, businessId)}
      AND ${containsSearchText(businessCustomers.searchName, searchText)})`;
}

@Injectable()
export class RewardsRepository {
  constructor(private readonly database: Database) {}

  async insertReward(
    reward: Omit<RewardRow, 'id' | 'status'>,
  ): Promise<Pick<RewardRow, 'id' | 'capCents'>> {
    return getOnlyRow(
      await this.database
        .insert(rewards)
        .values({ ...reward, status: 'available' })
        .returning({ id: rewards.id, capCents: rewards.capCents }),
    );
  }

  async getReward(businessId: string, rewardId: string): Promise<RewardRow> {
    const [reward] = await this.database
      .select()
      .from(rewards)
      .where(and(eq(rewards.id, rewardId), eq(rewards.businessId, businessId)));
    if (!reward) throw createNotFoundError('rewardId', rewardId);
    return reward;
  }

  async updateRewardStatus(rewardId: string, status: RewardRow['status']): Promise<void> {
    await this.database.update(rewards).set({ status }).where(eq(rewards.id, rewardId));
  }

  async expireRewards(key: CardKey): Promise<void> {
    await this.database
      .update(rewards)
      .set({ status: 'expired' })
      .where(and(isOnCard(key), eq(rewards.status, 'available')));
  }

  /** With joins instead of subqueries, PostgreSQL reads every reward of a large business and sorts. */
  listRedeemableRewards(
    businessId: string,
    now: Date,
    { searchText, customerId, cursor, limit }: RedeemableRewardsQuery,
  ): Promise<RedeemableRewardRow[]> {
    return this.database
      .select({
        id: rewards.id,
        capCents: rewards.capCents,
        earnedAt: rewards.earnedAt,
        customer: holderColumn,
      })
      .from(rewards)
      .where(
        and(
          eq(rewards.businessId, businessId),
          eq(rewards.status, 'available'),
          sql`${cardExpiresAtColumn} >= ${now}`,
          customerId ? eq(rewards.customerId, customerId) : undefined,
          searchText ? hasHolderNamed(businessId, searchText) : undefined,
          isBeforeKey(rewards.earnedAt, rewards.id, cursor),
        ),
      )
      .orderBy(desc(rewards.earnedAt), desc(rewards.id))
      .limit(limit + 1);
  }
}

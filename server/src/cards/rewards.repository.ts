import { Injectable } from '@nestjs/common';
import { and, desc, eq, gte, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { containsSearchText, getOnlyRow, isBeforeKey } from '../database/query-helpers.js';
import { customerProfiles } from '../database/tables/clients.js';
import { cards, type RewardRow, rewards } from '../database/tables/loyalty.js';
import { createNotFoundError } from '../http/problem.js';
import type { CardKey } from './cards.repository.js';
import type { RedeemableRewardsQuery } from './cards.schemas.js';

type RedeemableRewardRow = Pick<RewardRow, 'id' | 'capCents' | 'earnedAt'> & {
  customer: { id: string; name: string; photoId: string | null };
};

function isOnCard({ businessId, customerId }: CardKey | typeof cards): SQL | undefined {
  return and(eq(rewards.businessId, businessId), eq(rewards.customerId, customerId));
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
        customer: {
          id: customerProfiles.id,
          name: customerProfiles.name,
          photoId: customerProfiles.photoId,
        },
      })
      .from(rewards)
      .innerJoin(cards, isOnCard(cards))
      .innerJoin(
        customerProfiles,
        and(
          eq(customerProfiles.businessId, rewards.businessId),
          eq(customerProfiles.id, rewards.customerId),
        ),
      )
      .where(
        and(
          eq(rewards.businessId, businessId),
          eq(rewards.status, 'available'),
          gte(cards.expiresAt, now),
          customerId ? eq(rewards.customerId, customerId) : undefined,
          searchText ? containsSearchText(customerProfiles.searchName, searchText) : undefined,
          isBeforeKey(rewards.earnedAt, rewards.id, cursor),
        ),
      )
      .orderBy(desc(rewards.earnedAt), desc(rewards.id))
      .limit(limit + 1);
  }
}

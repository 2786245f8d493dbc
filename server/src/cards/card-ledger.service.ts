import { Injectable } from '@nestjs/common';
import { ClientLinksRepository } from '../clients/client-links.repository.js';
import type { ChargeRow } from '../database/tables/loyalty.js';
import { ProblemError } from '../http/problem.js';
import { formatLocalDate } from '../time/zoned-time.js';
import {
  fromCardSnapshot,
  getEarnedReward,
  type StoredCard,
  type ZonedBusinessLabel,
} from './card-mappers.js';
import { type CardKey, CardsRepository } from './cards.repository.js';
import { applyExpiry, applyVisit, isCardExpired, type PayOutcome } from './loyalty-rules.js';
import { RewardsRepository } from './rewards.repository.js';
import { VisitsRepository } from './visits.repository.js';

interface Payment {
  chargeId: string;
  customerId: string;
  business: ZonedBusinessLabel;
  amountCents: number;
  rewardId: string | null;
  paidAt: Date;
}

interface CardChange {
  outcome: PayOutcome;
  cardBefore?: StoredCard;
  cardAfter: StoredCard;
}

function assertHoldsReward(
  card: StoredCard | undefined,
  rewardId: string,
  now: Date,
): asserts card is StoredCard {
  const isAvailable =
    card && !isCardExpired(card.state, now) && card.rewards.some(({ id }) => id === rewardId);
  if (!isAvailable)
    throw new ProblemError('reward_unavailable', `rewardId ${rewardId} is redeemed or expired`);
}

/** Writes cards, visits and rewards. Callers hold the customer's user lock in a transaction. */
@Injectable()
export class CardLedgerService {
  constructor(
    private readonly cards: CardsRepository,
    private readonly visits: VisitsRepository,
    private readonly rewards: RewardsRepository,
    private readonly clientLinks: ClientLinksRepository,
  ) {}

  async assertRewardAvailable(key: CardKey, rewardId: string, now: Date): Promise<void> {
    assertHoldsReward(await this.cards.findCard(key), rewardId, now);
  }

  async recordPayment(payment: Payment): Promise<CardChange> {
    const key = { businessId: payment.business.id, customerId: payment.customerId };
    const cardBefore = await this.cards.lockCard(key);
    if (!cardBefore) await this.clientLinks.linkCustomer(key.businessId, key.customerId);
    if (!payment.rewardId)
      return { cardBefore, ...(await this.recordVisit(key, cardBefore, payment)) };

    assertHoldsReward(cardBefore, payment.rewardId, payment.paidAt);
    await this.rewards.updateRewardStatus(payment.rewardId, 'redeemed');
    const card = {
      ...cardBefore,
      rewards: cardBefore.rewards.filter(({ id }) => id !== payment.rewardId),
    };
    if (payment.amountCents === 0)
      return { outcome: 'reward_redeemed', cardBefore, cardAfter: card };
    return { cardBefore, ...(await this.recordVisit(key, card, payment)) };
  }

  /** Reverses `charge`, which must be the customer's latest payment at the business. */
  async reversePayment(key: CardKey, charge: ChargeRow, now: Date): Promise<void> {
    const card = await this.cards.lockCard(key);
    await this.visits.deleteVisit(charge.id);
    // Deleting an account erases its cards, and nothing may bring one back.
    if (!card) return;
    if (!charge.cardBefore) {
      await this.cards.deleteCard(key);
      await this.clientLinks.unlinkCustomerWithoutBookings(key.businessId, key.customerId);
      return;
    }

    const earnedReward = getEarnedReward(charge);
    if (earnedReward) await this.rewards.updateRewardStatus(earnedReward.id, 'voided');
    if (charge.rewardId) await this.rewards.updateRewardStatus(charge.rewardId, 'available');
    const state = applyExpiry(fromCardSnapshot(charge.cardBefore).state, now);
    await this.cards.saveCard(key, state);
    if (state.status === 'expired') await this.rewards.expireRewards(key);
  }

  private async recordVisit(
    key: CardKey,
    card: StoredCard | undefined,
    { chargeId, business, amountCents, paidAt }: Payment,
  ): Promise<CardChange> {
    const isRestarting = card !== undefined && isCardExpired(card.state, paidAt);
    if (isRestarting) await this.rewards.expireRewards(key);
    const rewards = card && !isRestarting ? [...card.rewards] : [];

    const localDate = formatLocalDate(paidAt, business.timeZone);
    const hasCountedVisitToday = await this.visits.hasCountedVisit(key, localDate);
    const result = applyVisit(card?.state, { amountCents, paidAt, hasCountedVisitToday, business });

    await this.visits.insertVisit({
      ...key,
      chargeId,
      amountCents,
      localDate,
      counted: result.isCounted,
      createdAt: paidAt,
    });
    await this.cards.saveCard(key, result.card);
    if (result.earnedCapCents !== undefined) {
      rewards.push(
        await this.rewards.insertReward({
          ...key,
          capCents: result.earnedCapCents,
          earnedByChargeId: chargeId,
          earnedAt: paidAt,
        }),
      );
    }
    return { outcome: result.outcome, cardAfter: { state: result.card, rewards } };
  }
}

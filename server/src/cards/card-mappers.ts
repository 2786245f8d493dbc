import type { BusinessLabel } from '../businesses/businesses.schemas.js';
import type { ChargeRow } from '../database/tables/loyalty.js';
import { formatZonedInstant } from '../time/zoned-time.js';
import type { Card } from './cards.schemas.js';
import { applyExpiry, type CardSnapshot, type CardState } from './loyalty-rules.js';

export type ZonedBusinessLabel = BusinessLabel & { timeZone: string };

export interface StoredCard {
  state: CardState;
  /** Rewards whose stored status is `available`. */
  rewards: CardSnapshot['rewards'];
}

/** Returns the card as a client sees it at `now`. */
export function toCard(storedCard: StoredCard, business: ZonedBusinessLabel, now: Date): Card {
  const { count, status, lastVisitAt, expiresAt } = applyExpiry(storedCard.state, now);
  return {
    businessId: business.id,
    business,
    count,
    status,
    lastVisitAt: formatZonedInstant(lastVisitAt, business.timeZone),
    expiresAt: formatZonedInstant(expiresAt, business.timeZone),
    rewards: status === 'active' ? storedCard.rewards : [],
  };
}

export function toCardSnapshot({ state, rewards }: StoredCard): CardSnapshot {
  return {
    ...state,
    lastVisitAt: state.lastVisitAt.toISOString(),
    expiresAt: state.expiresAt.toISOString(),
    rewards,
  };
}

export function fromCardSnapshot({ rewards, ...state }: CardSnapshot): StoredCard {
  return {
    state: {
      ...state,
      lastVisitAt: new Date(state.lastVisitAt),
      expiresAt: new Date(state.expiresAt),
    },
    rewards,
  };
}

export function getEarnedReward({
  outcome,
  cardAfter,
}: ChargeRow): StoredCard['rewards'][number] | undefined {
  return outcome === 'reward_earned' ? cardAfter?.rewards.at(-1) : undefined;
}

import type { Category } from '../businesses/category.js';
import { toZonedDateTime } from '../time/zoned-time.js';

const VISITS_PER_REWARD = 10;
const MINIMUM_AMOUNT_CENTS = 300;

const INACTIVITY_MONTHS: Record<Category, number> = {
  barber: 6,
  salon: 6,
  nails: 6,
  spa: 6,
  other_frequent: 6,
  doctor: 24,
  dentist: 24,
  other_occasional: 24,
};

export const CARD_STATUSES = ['active', 'expired'] as const;
export const PAY_OUTCOMES = [
  'reward_redeemed',
  'below_minimum',
  'already_counted_today',
  'reward_earned',
  'visit_added',
] as const;

export type PayOutcome = (typeof PAY_OUTCOMES)[number];

export interface CardState {
  count: number;
  /** The sum of the `count` counted visits. */
  countedTotalCents: number;
  lastVisitAt: Date;
  /** The last instant at which the card is active. */
  expiresAt: Date;
  status: (typeof CARD_STATUSES)[number];
}

/** A card with its available rewards, in a form that JSON can store. */
export interface CardSnapshot extends Omit<CardState, 'lastVisitAt' | 'expiresAt'> {
  lastVisitAt: string;
  expiresAt: string;
  rewards: { id: string; capCents: number }[];
}

interface Visit {
  amountCents: number;
  paidAt: Date;
  hasCountedVisitToday: boolean;
  business: { category: Category; timeZone: string };
}

interface VisitResult {
  outcome: Exclude<PayOutcome, 'reward_redeemed'>;
  isCounted: boolean;
  card: CardState;
  earnedCapCents?: number;
}

function calculateExpiresAt(lastVisitAt: Date, { category, timeZone }: Visit['business']): Date {
  return toZonedDateTime(lastVisitAt, timeZone)
    .plus({ months: INACTIVITY_MONTHS[category] })
    .endOf('day')
    .toJSDate();
}

export function isCardExpired(card: Pick<CardState, 'expiresAt'>, now: Date): boolean {
  return now > card.expiresAt;
}

/** Returns the card as it is at `now`, whether or not the expiry job has run. */
export function applyExpiry(card: CardState, now: Date): CardState {
  return isCardExpired(card, now)
    ? { ...card, count: 0, countedTotalCents: 0, status: 'expired' }
    : card;
}

export function calculateDiscountCents(
  subtotalCents: number,
  servicePricesCents: number[],
  capCents: number,
): number {
  const freeServiceCents =
    servicePricesCents.length > 0 ? Math.max(...servicePricesCents) : subtotalCents;
  return Math.min(freeServiceCents, capCents, subtotalCents);
}

/** Applies a visit with an amount above 0 to the customer's card, which is undefined at first. */
export function applyVisit(storedCard: CardState | undefined, visit: Visit): VisitResult {
  const currentCard = storedCard && applyExpiry(storedCard, visit.paidAt);
  const card: CardState = {
    count: currentCard?.count ?? 0,
    countedTotalCents: currentCard?.countedTotalCents ?? 0,
    lastVisitAt: visit.paidAt,
    expiresAt: calculateExpiresAt(visit.paidAt, visit.business),
    status: 'active',
  };
  if (visit.amountCents < MINIMUM_AMOUNT_CENTS)
    return { outcome: 'below_minimum', isCounted: false, card };
  if (visit.hasCountedVisitToday)
    return { outcome: 'already_counted_today', isCounted: false, card };

  const count = card.count + 1;
  const countedTotalCents = card.countedTotalCents + visit.amountCents;
  if (count < VISITS_PER_REWARD)
    return { outcome: 'visit_added', isCounted: true, card: { ...card, count, countedTotalCents } };
  return {
    outcome: 'reward_earned',
    isCounted: true,
    card: { ...card, count: 0, countedTotalCents: 0 },
    earnedCapCents: Math.round(countedTotalCents / VISITS_PER_REWARD),
  };
}

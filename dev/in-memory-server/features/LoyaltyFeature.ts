import type { Card, CardHistoryEntry, Charge, PaymentResult } from '@/api/generated';
import { type Handlers, ProblemResponse, requireRecord, toPage } from '../operations';
import { BUSINESS, CUT, OWNER_STAFF } from './BusinessFeature';

export function buildCard(overrides: Partial<Card> = {}): Card {
  return {
    businessId: BUSINESS.id,
    business: BUSINESS,
    count: 3,
    status: 'active',
    lastVisitAt: '2027-01-04T10:00:00-05:00',
    expiresAt: '2027-07-04T23:59:59.999-04:00',
    rewards: [],
    ...overrides,
  };
}

export function buildCharge(overrides: Partial<Charge> = {}): Charge {
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    business: BUSINESS,
    services: [CUT],
    subtotalCents: 2800,
    discountCents: 0,
    amountCents: 2800,
    status: 'pending',
    expiresInSeconds: 900,
    details: null,
    ...overrides,
  };
}

export class LoyaltyFeature {
  cards: Card[] = [];
  history: CardHistoryEntry[] = [];
  charges: Charge[] = [];
  /** What paying a charge answers. */
  paymentResult: Omit<PaymentResult, 'charge'> = {
    outcome: 'visit_added',
    card: buildCard(),
    staffId: OWNER_STAFF.id,
    staffName: OWNER_STAFF.displayName,
    hasRedeemedReward: false,
    earnedCapCents: null,
  };

  readonly handlers: Handlers = {
    listCards: () => ({ items: this.cards }),
    listCardHistory: (query) => toPage(this.history, query),
    getCharge: ({ chargeId }) => this.getCharge(chargeId),
    payCharge: ({ chargeId }) => {
      const charge = this.getCharge(chargeId);
      if (charge.status === 'expired') throw new ProblemResponse('charge_expired');
      charge.status = 'paid';
      this.cards = [this.paymentResult.card];
      return { ...this.paymentResult, charge };
    },
  };

  getCharge(chargeId: string): Charge {
    return requireRecord(this.charges.find(({ id }) => id === chargeId));
  }
}

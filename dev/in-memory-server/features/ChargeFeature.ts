import type { Charge, ChargeDetails, RedeemableReward } from '@/api/generated';
import { type Handlers, type OperationArgs, ProblemResponse, toPage } from '../operations';
import { OWNER_STAFF } from './BusinessFeature';
import type { ClientNamesFeature } from './ClientNamesFeature';
import { buildCharge, type LoyaltyFeature } from './LoyaltyFeature';

/** A charge as members with the charge permission read it. */
export function buildStaffCharge(
  overrides: Partial<Charge> = {},
  detailOverrides: Partial<ChargeDetails> = {},
): Charge {
  return buildCharge({
    details: {
      staffId: OWNER_STAFF.id,
      staffName: OWNER_STAFF.displayName,
      customer: null,
      contact: null,
      rewardId: null,
      bookingId: null,
      outcome: null,
      cardCount: null,
      createdAt: '2027-01-14T10:30:00-05:00',
      paidAt: null,
      ...detailOverrides,
    },
    ...overrides,
  });
}

/** The business's side of charges. It shares their records with `LoyaltyFeature`. */
export class ChargeFeature {
  rewards: RedeemableReward[] = [];

  constructor(
    private readonly loyalty: LoyaltyFeature,
    private readonly clientNames: ClientNamesFeature,
  ) {}

  readonly handlers: Handlers = {
    listRedeemableRewards: ({ customerId, ...pageQuery }) =>
      toPage(
        this.rewards.filter(({ customer }) => customer.id === (customerId ?? customer.id)),
        pageQuery,
      ),
    listUnpaidCharges: (query) =>
      toPage(
        this.loyalty.charges.filter(({ status }) => status === 'pending' || status === 'expired'),
        query,
      ),
    createCharge: ({ body }) => this.createCharge(body),
    cancelCharge: ({ chargeId }) =>
      Object.assign(this.loyalty.getCharge(chargeId), { status: 'cancelled' }),
    recordCharge: ({ chargeId, body }) => this.recordCharge(chargeId, body.contactId),
  };

  private createCharge(body: OperationArgs<'createCharge'>['body']): Charge {
    const { id, subtotalCents, contactId, isWalkIn } = body;
    const existingCharge = this.loyalty.charges.find((charge) => charge.id === id);
    if (existingCharge?.subtotalCents === subtotalCents) return existingCharge;
    if (existingCharge) throw new ProblemResponse('id_conflict');

    const charge = buildStaffCharge({ id, subtotalCents, amountCents: subtotalCents });
    this.loyalty.charges.unshift(charge);
    return contactId || isWalkIn ? this.recordCharge(id, contactId) : charge;
  }

  private recordCharge(chargeId: string, contactId?: string): Charge {
    const charge = this.loyalty.getCharge(chargeId);
    const contact = this.clientNames.clients.find(({ id }) => id === contactId) ?? null;
    return Object.assign(charge, { status: 'paid', details: { ...charge.details, contact } });
  }
}

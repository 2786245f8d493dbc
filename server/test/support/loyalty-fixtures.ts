import { randomUUID } from 'node:crypto';
import { requireBody } from '../../dev/api-client.js';
import type { DevAccount } from '../../dev/dev-accounts.js';
import { DAY_MS } from '../../src/time/durations.js';
import { type BusinessFixture, createBusinessFixture, createUserFixture } from './fixtures.js';
import type { TestServer } from './test-server.js';

export interface LoyaltyFixture {
  business: BusinessFixture;
  customer: DevAccount;
}

export async function createLoyaltyFixture(
  server: TestServer,
  businessOverrides: object = {},
): Promise<LoyaltyFixture> {
  return {
    business: await createBusinessFixture(server, businessOverrides),
    customer: await createUserFixture(server),
  };
}

export function requestCharge(
  business: BusinessFixture,
  subtotalCents: number,
  fields: object = {},
) {
  return business.owner.api.post('/charges', {
    id: randomUUID(),
    businessId: business.id,
    subtotalCents,
    ...fields,
  });
}

export function createChargeFixture(
  business: BusinessFixture,
  subtotalCents: number,
  fields: object = {},
) {
  return requireBody(requestCharge(business, subtotalCents, fields));
}

/** Creates a charge, pays it as the customer, and returns the payment result. */
export async function payNewCharge(
  { business, customer }: LoyaltyFixture,
  subtotalCents: number,
  fields: object = {},
) {
  const charge = await createChargeFixture(business, subtotalCents, fields);
  return requireBody(customer.api.post(`/charges/${charge.id}/pay`));
}

/** Pays one amount a day, and leaves the clock on the following day. */
export async function payOnConsecutiveDays(
  server: TestServer,
  fixture: LoyaltyFixture,
  amountsCents: number[],
) {
  for (const amountCents of amountsCents) {
    await payNewCharge(fixture, amountCents);
    server.clock.advanceBy(DAY_MS);
  }
}

export async function getCard({ business, customer }: LoyaltyFixture) {
  const { items } = await requireBody(customer.api.get('/cards'));
  return items.find((card) => card.businessId === business.id);
}

/** Pays ten visits of `capCents`, and returns the id of the reward that they earn. */
export async function earnReward(
  server: TestServer,
  fixture: LoyaltyFixture,
  capCents: number,
): Promise<string> {
  await payOnConsecutiveDays(server, fixture, Array(10).fill(capCents));
  return (await getCard(fixture)).rewards.at(-1).id;
}

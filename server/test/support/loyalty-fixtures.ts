import { randomUUID } from 'node:crypto';
import { requireBody } from '../../dev/api-client.js';
import { DAY_MS } from '../../src/time/durations.js';
import type { BusinessAndCustomer, BusinessFixture } from './fixtures.js';
import type { TestServer } from './test-server.js';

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
  { business, customer }: BusinessAndCustomer,
  subtotalCents: number,
  fields: object = {},
) {
  const charge = await createChargeFixture(business, subtotalCents, fields);
  return requireBody(customer.api.post(`/charges/${charge.id}/pay`));
}

/** Pays one amount a day, and leaves the clock on the following day. */
export async function payOnConsecutiveDays(
  server: TestServer,
  fixture: BusinessAndCustomer,
  amountsCents: number[],
) {
  for (const amountCents of amountsCents) {
    await payNewCharge(fixture, amountCents);
    server.clock.advanceBy(DAY_MS);
  }
}

export async function getCard({ business, customer }: BusinessAndCustomer) {
  const { items } = await requireBody(customer.api.get('/cards'));
  return items.find((card) => card.businessId === business.id);
}

/** Pays ten visits of `capCents`, and returns the id of the reward that they earn. */
export async function earnReward(
  server: TestServer,
  fixture: BusinessAndCustomer,
  capCents: number,
): Promise<string> {
  await payOnConsecutiveDays(server, fixture, Array(10).fill(capCents));
  return (await getCard(fixture)).rewards.at(-1).id;
}

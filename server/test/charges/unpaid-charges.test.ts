import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations.js';
import { countStatuses } from '../support/count-statuses.js';
import {
  type BusinessFixture,
  createBusinessAndCustomer,
  createBusinessFixture,
  createContactFixture,
} from '../support/fixtures.js';
import {
  createChargeFixture,
  earnReward,
  getCard,
  payNewCharge,
} from '../support/loyalty-fixtures.js';
import { createWalkInSale, getSalesSummary } from '../support/sales-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function listUnpaidCharges({ id, owner }: BusinessFixture) {
  return (await requireBody(owner.api.get(`/businesses/${id}/charges/unpaid`))).items;
}

function requestRecord({ owner }: BusinessFixture, chargeId: string, body = {}) {
  return owner.api.post(`/charges/${chargeId}/record`, body);
}

it('records a walk-in sale as paid at once, without a client', async () => {
  expect(await createWalkInSale(await createBusinessFixture(server), 2500)).toMatchObject({
    status: 'paid',
    details: { customer: null, contact: null, outcome: null },
  });
});

describe('the list of unpaid charges', () => {
  it('has pending and expired charges, newest first', async () => {
    const business = await createBusinessFixture(server);
    await createChargeFixture(business, 1000);
    server.clock.advanceBy(20 * MINUTE_MS);
    await createChargeFixture(business, 2000);

    expect(await listUnpaidCharges(business)).toMatchObject([
      { amountCents: 2000, status: 'pending', expiresInSeconds: 900 },
      { amountCents: 1000, status: 'expired' },
    ]);
  });

  it('omits paid, cancelled and recorded charges', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const { business } = fixture;
    await payNewCharge(fixture, 1000);
    await business.owner.api.post(
      `/charges/${(await createChargeFixture(business, 2000)).id}/cancel`,
    );
    await requestRecord(business, (await createChargeFixture(business, 3000)).id);

    expect(await listUnpaidCharges(business)).toEqual([]);
  });
});

describe('recording a charge that was never scanned', () => {
  it('makes the contact its payer', async () => {
    const business = await createBusinessFixture(server);
    const contactId = await createContactFixture(server, business, 'Walter Reed');
    const { id } = await createChargeFixture(business, 2500);

    expect(await requireBody(requestRecord(business, id, { contactId }))).toMatchObject({
      status: 'paid',
      details: { contact: { name: 'Walter Reed' } },
    });
  });

  it('counts an expired charge on the day of its creation', async () => {
    const business = await createBusinessFixture(server);
    const { id } = await createChargeFixture(business, 2500);
    server.clock.advanceBy(DAY_MS);

    await requestRecord(business, id);

    expect((await getSalesSummary(business, 'day', '2027-02-01')).totalCents).toBe(2500);
  });

  it('removes the discount and leaves the reward with its holder', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const rewardId = await earnReward(server, fixture, 1000);
    const { id } = await createChargeFixture(fixture.business, 2500, { rewardId });

    const charge = await requireBody(requestRecord(fixture.business, id));

    expect(charge).toMatchObject({
      amountCents: 2500,
      details: { customer: null, rewardId: null },
    });
    expect((await getCard(fixture)).rewards).toMatchObject([{ id: rewardId }]);
  });

  it('returns the same sale when the request is repeated', async () => {
    const business = await createBusinessFixture(server);
    const { id } = await createChargeFixture(business, 2500);
    const charge = await requireBody(requestRecord(business, id));

    expect(await requireBody(requestRecord(business, id))).toEqual(charge);
  });

  it('refuses a second payer', async () => {
    const business = await createBusinessFixture(server);
    const contactId = await createContactFixture(server, business);
    const { id } = await createChargeFixture(business, 2500);
    await requestRecord(business, id);

    expect((await requestRecord(business, id, { contactId })).body.code).toBe(
      'charge_already_paid',
    );
  });

  it('accepts only one of a concurrent scan and recording', async () => {
    const { business, customer } = await createBusinessAndCustomer(server);
    const { id } = await createChargeFixture(business, 2500);

    const responses = await Promise.all([
      customer.api.post(`/charges/${id}/pay`),
      requestRecord(business, id),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 1 });
  });

  it("returns 404 for another business's contact", async () => {
    const business = await createBusinessFixture(server);
    const contactId = await createContactFixture(server, await createBusinessFixture(server));
    const { id } = await createChargeFixture(business, 2500);

    expect((await requestRecord(business, id, { contactId })).status).toBe(404);
  });
});

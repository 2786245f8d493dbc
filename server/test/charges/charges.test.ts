import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createContactFixture,
  createMemberFixture,
  createUserFixture,
} from '../support/fixtures.js';
import {
  createChargeFixture,
  payNewCharge,
  payOnConsecutiveDays,
  requestCharge,
} from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createPendingCharge() {
  const fixture = await createBusinessAndCustomer(server);
  const { id } = await createChargeFixture(fixture.business, 2500);
  return { ...fixture, chargeUrl: `/charges/${id}` };
}

describe('creating a charge', () => {
  it('leaves it pending for 15 minutes', async () => {
    const charge = await createChargeFixture(await createBusinessFixture(server), 2500);

    expect(charge).toMatchObject({ status: 'pending', amountCents: 2500, expiresInSeconds: 900 });
  });

  it("records a contact's charge as paid at once", async () => {
    const business = await createBusinessFixture(server);
    const contactId = await createContactFixture(server, business, 'Walter Reed');

    const charge = await createChargeFixture(business, 2500, { contactId });

    expect(charge).toMatchObject({
      status: 'paid',
      details: { contact: { name: 'Walter Reed' }, outcome: null },
    });
  });

  it.each([0, 12.5, 1_000_001])('refuses subtotalCents %d', async (subtotalCents) => {
    const response = await requestCharge(await createBusinessFixture(server), subtotalCents);

    expect(response).toMatchObject({ status: 400, body: { errors: [{ path: 'subtotalCents' }] } });
  });

  it("returns 404 for another business's service", async () => {
    const otherBusiness = await createBusinessFixture(server);

    const response = await requestCharge(await createBusinessFixture(server), 2500, {
      serviceIds: [otherBusiness.serviceIds.cut],
    });

    expect(response.status).toBe(404);
  });

  it('returns 403 for a member without the charge permission', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['agenda']);

    const response = await member.api.post('/charges', {
      id: randomUUID(),
      businessId: business.id,
      subtotalCents: 2500,
    });

    expect(response.status).toBe(403);
  });

  it('returns the existing charge when the request is repeated', async () => {
    const business = await createBusinessFixture(server);
    const charge = await createChargeFixture(business, 2500);

    expect(await createChargeFixture(business, 2500, { id: charge.id })).toEqual(charge);
  });

  it('refuses the same id with another amount', async () => {
    const business = await createBusinessFixture(server);
    const { id } = await createChargeFixture(business, 2500);

    expect((await requestCharge(business, 9900, { id })).body.code).toBe('id_conflict');
  });
});

describe('reading a paid charge', () => {
  it('shows staff the payer and the outcome', async () => {
    const { business, customer, chargeUrl } = await createPendingCharge();
    await customer.api.post(`${chargeUrl}/pay`);

    const { details } = await requireBody(business.owner.api.get(chargeUrl));

    expect(details).toMatchObject({
      customer: { name: 'Sam Ortiz' },
      outcome: 'visit_added',
      cardCount: 1,
    });
  });

  it('hides the payer from a scanner', async () => {
    const { customer, chargeUrl } = await createPendingCharge();
    await customer.api.post(`${chargeUrl}/pay`);
    const scanner = await createUserFixture(server);

    expect(await requireBody(scanner.api.get(chargeUrl))).toMatchObject({
      status: 'paid',
      details: null,
    });
  });
});

describe('paying a charge', () => {
  it('returns the original result when the same customer repeats it', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const originalResult = await payNewCharge(fixture, 2500);
    await payOnConsecutiveDays(server, fixture, [500, 500]);

    const repeatedResult = await requireBody(
      fixture.customer.api.post(`/charges/${originalResult.charge.id}/pay`),
    );

    expect(repeatedResult).toEqual(originalResult);
  });

  it('returns 410 after 15 minutes', async () => {
    const { customer, chargeUrl } = await createPendingCharge();
    server.clock.advanceBy(15 * MINUTE_MS);

    expect(await customer.api.post(`${chargeUrl}/pay`)).toMatchObject({
      status: 410,
      body: { code: 'charge_expired' },
    });
  });

  it('refuses a cancelled charge', async () => {
    const { business, customer, chargeUrl } = await createPendingCharge();
    await requireBody(business.owner.api.post(`${chargeUrl}/cancel`));

    expect((await customer.api.post(`${chargeUrl}/pay`)).body.code).toBe('charge_cancelled');
  });

  it('refuses a member of the business', async () => {
    const { business, chargeUrl } = await createPendingCharge();
    const member = await createMemberFixture(server, business, []);

    expect((await member.api.post(`${chargeUrl}/pay`)).body.code).toBe('own_business');
  });

  it('refuses an account without a name', async () => {
    const { chargeUrl } = await createPendingCharge();
    const { api } = await createUserFixture(server, { name: undefined });

    expect((await api.post(`${chargeUrl}/pay`)).body.code).toBe('name_required');
  });

  it('prevents a later cancellation', async () => {
    const { business, customer, chargeUrl } = await createPendingCharge();
    await customer.api.post(`${chargeUrl}/pay`);

    expect((await business.owner.api.post(`${chargeUrl}/cancel`)).body.code).toBe(
      'charge_already_paid',
    );
  });
});

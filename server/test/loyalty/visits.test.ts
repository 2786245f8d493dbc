import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { visits } from '../../src/database/tables/loyalty.js';
import { countStatuses } from '../support/count-statuses.js';
import { createBusinessAndCustomer, createUserFixture } from '../support/fixtures.js';
import {
  createChargeFixture,
  getCard,
  payNewCharge,
  payOnConsecutiveDays,
} from '../support/loyalty-fixtures.js';
import { getSalesSummary } from '../support/sales-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('counting visits', () => {
  it('acceptance 3: counts a first $5 visit', async () => {
    const fixture = await createBusinessAndCustomer(server);

    const result = await payNewCharge(fixture, 500);

    expect(result).toMatchObject({ outcome: 'visit_added', card: { count: 1 } });
  });

  it('acceptance 4: records a second visit on one day as a sale without counting it', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 500);

    const result = await payNewCharge(fixture, 2000);

    expect(result).toMatchObject({
      outcome: 'already_counted_today',
      card: { count: 1 },
      charge: { status: 'paid', amountCents: 2000 },
    });
    expect((await getSalesSummary(fixture.business, 'day')).totalCents).toBe(2500);
  });

  it('acceptance 5: does not count a $2 visit', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payOnConsecutiveDays(server, fixture, [500]);

    const result = await payNewCharge(fixture, 200);

    expect(result).toMatchObject({ outcome: 'below_minimum', card: { count: 1 } });
  });

  it('counts a visit of exactly $3', async () => {
    expect((await payNewCharge(await createBusinessAndCustomer(server), 300)).outcome).toBe(
      'visit_added',
    );
  });

  it.each([
    ['2027-02-01T18:00:00-05:00', '2027-02-01T23:59:00-05:00', 'already_counted_today'],
    ['2027-02-01T23:59:00-05:00', '2027-02-02T00:01:00-05:00', 'visit_added'],
  ])(
    "uses the business's date: after %s, a visit at %s is %s",
    async (firstTime, secondTime, expectedOutcome) => {
      const fixture = await createBusinessAndCustomer(server);
      server.clock.setNow(firstTime);
      await payNewCharge(fixture, 500);
      server.clock.setNow(secondTime);

      expect((await payNewCharge(fixture, 500)).outcome).toBe(expectedOutcome);
    },
  );

  it('names the member who served in the payment result and the history', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const { business, customer } = fixture;
    const { staff } = await requireBody(customer.api.get(`/businesses/${business.id}`));

    const result = await payNewCharge(fixture, 500);

    const { items } = await requireBody(customer.api.get(`/cards/${business.id}/history`));
    expect([result.staffId, items[0].staffId]).toEqual([staff[0].id, staff[0].id]);
  });

  it('lists the history newest first, across pages', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payOnConsecutiveDays(server, fixture, [500, 200, 700]);
    const url = `/cards/${fixture.business.id}/history`;

    const firstPage = await requireBody(fixture.customer.api.get(url, { limit: '2' }));
    const secondPage = await requireBody(
      fixture.customer.api.get(url, { cursor: firstPage.nextCursor }),
    );

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { amountCents: 700, outcome: 'visit_added', paidAt: '2027-02-03T08:00:00-05:00' },
      { amountCents: 200, outcome: 'below_minimum' },
      { amountCents: 500, outcome: 'visit_added' },
    ]);
  });
});

describe('concurrent payments', () => {
  it('makes one visit from 50 payments of one charge by one customer', async () => {
    const { business, customer } = await createBusinessAndCustomer(server);
    const charge = await createChargeFixture(business, 500);

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => customer.api.post(`/charges/${charge.id}/pay`)),
    );

    expect(countStatuses(responses)).toEqual({ 200: 50 });
    expect(await server.database.$count(visits, eq(visits.businessId, business.id))).toBe(1);
  });

  it('makes one visit from 50 payments of one charge by different customers', async () => {
    const { business } = await createBusinessAndCustomer(server);
    const customers = await Promise.all(
      Array.from({ length: 50 }, () => createUserFixture(server)),
    );
    const charge = await createChargeFixture(business, 500);

    const responses = await Promise.all(
      customers.map(({ api }) => api.post(`/charges/${charge.id}/pay`)),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 49 });
    expect(await server.database.$count(visits, eq(visits.businessId, business.id))).toBe(1);
  });

  it('makes one reward from two charges at 9/10', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payOnConsecutiveDays(server, fixture, Array(9).fill(1000));

    await Promise.all([payNewCharge(fixture, 1000), payNewCharge(fixture, 1000)]);

    expect(await getCard(fixture)).toMatchObject({ count: 0, rewards: [{ capCents: 1000 }] });
  });
});

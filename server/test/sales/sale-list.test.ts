import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import {
  type BusinessFixture,
  createBusinessAndCustomer,
  createBusinessFixture,
  createContactFixture,
  createMemberFixture,
} from '../support/fixtures.js';
import { createChargeFixture, payNewCharge } from '../support/loyalty-fixtures.js';
import {
  createSalesAt,
  createWalkInSale,
  requestSale,
  voidCharge,
} from '../support/sales-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function listTodaysSales({ id, owner }: BusinessFixture, query = {}) {
  return requireBody(owner.api.get(`/businesses/${id}/sales/charges`, { period: 'day', ...query }));
}

describe('the list of sales', () => {
  it('names each kind of client, newest first', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const { business } = fixture;
    await payNewCharge(fixture, 1000);
    server.clock.advanceBy(MINUTE_MS);
    const contactId = await createContactFixture(server, business, 'Walter Reed');
    await createChargeFixture(business, 2000, { contactId });
    server.clock.advanceBy(MINUTE_MS);
    await createWalkInSale(business, 3000);

    expect((await listTodaysSales(business)).items).toMatchObject([
      { clientKind: 'walk_in', client: null, paidAt: '2027-02-01T08:02:00-05:00' },
      { clientKind: 'contact', client: { id: contactId, name: 'Walter Reed' } },
      { clientKind: 'customer', client: { name: 'Sam Ortiz' } },
    ]);
  });

  it('marks a voided sale and omits an unpaid charge', async () => {
    const business = await createBusinessFixture(server);
    await voidCharge(business, (await createWalkInSale(business, 3000)).id);
    await createChargeFixture(business, 1000);

    expect((await listTodaysSales(business)).items).toMatchObject([
      { status: 'voided', amountCents: 3000 },
    ]);
  });

  it('continues at the cursor and ends with the period', async () => {
    const business = await createBusinessFixture(server);
    await createSalesAt(server, business, {
      '2027-02-01T12:00:00-05:00': 100,
      '2027-02-02T10:00:00-05:00': 200,
      '2027-02-02T11:00:00-05:00': 300,
    });
    const { nextCursor } = await listTodaysSales(business, { limit: '1' });

    expect(await listTodaysSales(business, { cursor: nextCursor })).toMatchObject({
      items: [{ amountCents: 200 }],
      nextCursor: null,
    });
  });
});

describe("a sale's detail", () => {
  it('names the member who served and the member who entered it', async () => {
    const business = await createBusinessFixture(server);
    const { staffId } = await createMemberFixture(server, business, []);
    const { id } = await createWalkInSale(business, 3000, { staffId });

    expect(await requireBody(requestSale(business, id))).toMatchObject({
      staffName: 'Dana',
      enteredByName: 'Marco Bellini',
      canVoid: true,
      voidRefusal: null,
    });
  });

  it('says that a member without the charge permission cannot void it', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['sales']);
    const { id } = await createWalkInSale(business, 3000);

    expect(await requireBody(requestSale(business, id, member))).toMatchObject({
      canVoid: false,
      voidRefusal: 'permission_denied',
    });
  });

  it("returns 404 for another business's sale", async () => {
    const { id } = await createWalkInSale(await createBusinessFixture(server), 3000);

    expect((await requestSale(await createBusinessFixture(server), id)).status).toBe(404);
  });
});

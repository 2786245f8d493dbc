import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { cards } from '../../src/database/tables/loyalty.js';
import { DAY_MS } from '../../src/time/durations.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createMemberFixture,
} from '../support/fixtures.js';
import {
  createChargeFixture,
  earnReward,
  getCard,
  payNewCharge,
  payOnConsecutiveDays,
} from '../support/loyalty-fixtures.js';
import { listNotifications } from '../support/notification-fixtures.js';
import {
  createWalkInSale,
  getSalesSummary,
  requestVoid,
  voidCharge,
} from '../support/sales-fixtures.js';
import { setNowKeepingSessions, useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Pays `visitCount` visits of $10 on consecutive days. `chargeId` is the last one's. */
async function createPaidVisits(visitCount: number) {
  const fixture = await createBusinessAndCustomer(server);
  await payOnConsecutiveDays(server, fixture, Array(visitCount - 1).fill(1000));
  const { charge, card } = await payNewCharge(fixture, 1000);
  return { ...fixture, chargeId: charge.id, rewardId: card.rewards[0]?.id };
}

describe('voiding a visit', () => {
  it('returns the tenth to 9/10, removes its reward and reduces sales', async () => {
    const fixture = await createPaidVisits(10);

    await voidCharge(fixture.business, fixture.chargeId);

    expect(await getCard(fixture)).toMatchObject({ count: 9, rewards: [] });
    expect((await getSalesSummary(fixture.business, 'month')).totalCents).toBe(9000);
  });

  it("keeps the voided amount out of the next reward's cap", async () => {
    const fixture = await createPaidVisits(9);
    server.clock.advanceBy(DAY_MS);
    await voidCharge(fixture.business, (await payNewCharge(fixture, 100_000)).charge.id);

    expect((await payNewCharge(fixture, 1000)).earnedCapCents).toBe(1000);
  });

  it("restores the card's dates", async () => {
    const fixture = await createPaidVisits(2);

    await voidCharge(fixture.business, fixture.chargeId);

    expect(await getCard(fixture)).toMatchObject({
      lastVisitAt: '2027-02-01T08:00:00-05:00',
      expiresAt: '2027-08-01T23:59:59.999-04:00',
    });
  });

  it('cancels a pending charge for the reward that it earned', async () => {
    const { business, customer, chargeId, rewardId } = await createPaidVisits(10);
    const { id } = await createChargeFixture(business, 2500, { rewardId });

    await voidCharge(business, chargeId);

    expect((await customer.api.post(`/charges/${id}/pay`)).body.code).toBe('charge_cancelled');
  });

  it('lets the reward that it redeemed be spent again', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const rewardId = await earnReward(server, fixture, 1000);
    await voidCharge(fixture.business, (await payNewCharge(fixture, 1500, { rewardId })).charge.id);

    expect((await payNewCharge(fixture, 1000, { rewardId })).outcome).toBe('reward_redeemed');
  });

  it('removes the card that it created', async () => {
    const fixture = await createPaidVisits(1);

    await voidCharge(fixture.business, fixture.chargeId);

    expect(await getCard(fixture)).toBeUndefined();
  });

  it('hides a customer who has no other visit or booking', async () => {
    const { business, chargeId } = await createPaidVisits(1);

    expect(await voidCharge(business, chargeId)).toMatchObject({
      clientKind: 'customer',
      client: null,
    });
  });

  it('leaves a card that it restarted expired, without its old reward', async () => {
    const fixture = await createPaidVisits(11);
    await setNowKeepingSessions(server, '2027-10-01T10:00:00-04:00');

    await voidCharge(fixture.business, (await payNewCharge(fixture, 1000)).charge.id);

    expect(await getCard(fixture)).toMatchObject({ status: 'expired', count: 0, rewards: [] });
  });

  it('gives no card back to a customer who deleted their account', async () => {
    const { business, customer, chargeId } = await createPaidVisits(10);
    await requireBody(customer.api.delete('/me'));

    const sale = await voidCharge(business, chargeId);

    expect(sale).toMatchObject({ status: 'voided', client: { name: 'Deleted customer' } });
    expect(await server.database.$count(cards, eq(cards.customerId, customer.id))).toBe(0);
  });

  it('notifies the customer once, however often it is requested', async () => {
    const { business, customer, chargeId } = await createPaidVisits(2);

    await Promise.all(Array.from({ length: 5 }, () => voidCharge(business, chargeId)));

    expect(await listNotifications(customer)).toMatchObject([
      {
        type: 'charge_voided',
        body: 'Northside Barbers voided your $10.00 payment. The visit was taken off your card.',
      },
    ]);
  });
});

describe('who can void what', () => {
  it('records the member who voided and when', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['charge', 'sales']);
    const { id } = await createWalkInSale(business, 2500);
    server.clock.advanceBy(7 * DAY_MS);

    expect(await requireBody(requestVoid(business, id, member))).toMatchObject({
      status: 'voided',
      voidedByName: 'Dana',
      voidedAt: '2027-02-08T08:00:00-05:00',
      canVoid: false,
    });
  });

  it.each(['charge', 'sales'] as const)('returns 403 with only %s', async (permission) => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, [permission]);
    const { id } = await createWalkInSale(business, 2500);

    expect((await requestVoid(business, id, member)).status).toBe(403);
  });

  it('refuses a sale older than 7 days', async () => {
    const business = await createBusinessFixture(server);
    const { id } = await createWalkInSale(business, 2500);
    server.clock.advanceBy(7 * DAY_MS + 1);

    expect((await requestVoid(business, id)).body.code).toBe('void_period_expired');
  });

  it('refuses the earlier of two payments made at the same instant', async () => {
    const fixture = await createPaidVisits(1);
    await payNewCharge(fixture, 2000);

    expect((await requestVoid(fixture.business, fixture.chargeId)).body.code).toBe(
      'charge_not_latest',
    );
  });

  it('refuses an unpaid charge', async () => {
    const business = await createBusinessFixture(server);
    const { id } = await createChargeFixture(business, 2500);

    expect((await requestVoid(business, id)).body.code).toBe('charge_not_paid');
  });
});

import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createUserFixture,
} from '../support/fixtures.js';
import {
  createChargeFixture,
  earnReward,
  getCard,
  payNewCharge,
  payOnConsecutiveDays,
  requestCharge,
} from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createRewardFixture(capCents: number) {
  const fixture = await createBusinessAndCustomer(server);
  return { ...fixture, rewardId: await earnReward(server, fixture, capCents) };
}

describe('earning', () => {
  it('acceptance 6: turns the tenth visit into a reward capped at the average', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payOnConsecutiveDays(
      server,
      fixture,
      [500, 1500, 800, 1200, 1000, 1000, 1000, 700, 1300],
    );

    const result = await payNewCharge(fixture, 1000);

    expect(result).toMatchObject({
      outcome: 'reward_earned',
      earnedCapCents: 1000,
      card: { count: 0, rewards: [{ capCents: 1000 }] },
    });
  });

  it('rounds half a cent of the cap up', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payOnConsecutiveDays(server, fixture, Array(9).fill(1000));

    expect((await payNewCharge(fixture, 1005)).earnedCapCents).toBe(1001);
  });

  it('accumulates rewards', async () => {
    const fixture = await createRewardFixture(1000);

    await earnReward(server, fixture, 2000);

    expect((await getCard(fixture)).rewards).toMatchObject([
      { capCents: 1000 },
      { capCents: 2000 },
    ]);
  });
});

describe('redeeming', () => {
  it('acceptance 7: charges $5 for a $15 service with a $10 cap, and counts the visit', async () => {
    const { rewardId, ...fixture } = await createRewardFixture(1000);

    const result = await payNewCharge(fixture, 1500, {
      rewardId,
      serviceIds: [fixture.business.serviceIds.beard],
    });

    expect(result).toMatchObject({
      outcome: 'visit_added',
      hasRedeemedReward: true,
      charge: { discountCents: 1000, amountCents: 500 },
      card: { count: 1, rewards: [] },
    });
  });

  it('adds no visit when the reward covers everything', async () => {
    const { rewardId, ...fixture } = await createRewardFixture(2000);

    const result = await payNewCharge(fixture, 1500, { rewardId });

    expect(result).toMatchObject({
      outcome: 'reward_redeemed',
      charge: { amountCents: 0 },
      card: { count: 0, rewards: [] },
    });
  });

  it('discounts only the most expensive service', async () => {
    const { rewardId, business } = await createRewardFixture(5000);

    const charge = await createChargeFixture(business, 4000, {
      rewardId,
      serviceIds: [business.serviceIds.beard, business.serviceIds.cut],
    });

    expect(charge).toMatchObject({ discountCents: 2500, amountCents: 1500 });
  });

  it('lists the holder with name, photo and cap only', async () => {
    const { rewardId, business, customer } = await createRewardFixture(1000);

    const { items } = await requireBody(
      business.owner.api.get(`/businesses/${business.id}/rewards`, { searchText: 'ÓRTIZ' }),
    );

    expect(items).toEqual([
      {
        id: rewardId,
        capCents: 1000,
        customer: { id: customer.id, name: 'Sam Ortiz', photoUrl: null },
      },
    ]);
  });

  it("refuses payment by anyone but the reward's holder", async () => {
    const { rewardId, business } = await createRewardFixture(1000);
    const charge = await createChargeFixture(business, 1500, { rewardId });
    const otherCustomer = await createUserFixture(server);

    expect((await otherCustomer.api.post(`/charges/${charge.id}/pay`)).body.code).toBe(
      'charge_for_another_customer',
    );
  });

  it("returns 404 for another business's reward", async () => {
    const { rewardId } = await createRewardFixture(1000);

    expect(
      (await requestCharge(await createBusinessFixture(server), 1500, { rewardId })).status,
    ).toBe(404);
  });

  it('keeps the reward when its charge is cancelled', async () => {
    const { rewardId, ...fixture } = await createRewardFixture(1000);
    const charge = await createChargeFixture(fixture.business, 1500, { rewardId });

    await requireBody(fixture.business.owner.api.post(`/charges/${charge.id}/cancel`));

    expect((await getCard(fixture)).rewards).toHaveLength(1);
  });

  it('cancels the older pending charge for a reward', async () => {
    const { rewardId, business, customer } = await createRewardFixture(1000);
    const olderCharge = await createChargeFixture(business, 1500, { rewardId });

    await createChargeFixture(business, 2500, { rewardId });

    expect((await customer.api.post(`/charges/${olderCharge.id}/pay`)).body.code).toBe(
      'charge_cancelled',
    );
  });

  it('refuses a charge for a spent reward', async () => {
    const { rewardId, ...fixture } = await createRewardFixture(1000);
    await payNewCharge(fixture, 1500, { rewardId });

    expect((await requestCharge(fixture.business, 1500, { rewardId })).body.code).toBe(
      'reward_unavailable',
    );
  });

  it('spends a reward once when 20 charges for it are created and paid concurrently', async () => {
    const { rewardId, business, customer } = await createRewardFixture(1000);

    await Promise.allSettled(
      Array.from({ length: 20 }, () => payNewCharge({ business, customer }, 1500, { rewardId })),
    );

    const { items } = await requireBody(customer.api.get(`/cards/${business.id}/history`));
    expect(items.filter((entry) => entry.discountCents > 0)).toHaveLength(1);
  });
});

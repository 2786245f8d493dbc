import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { apportionCents } from '../../src/sales/service-totals.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createStaffFixture,
} from '../support/fixtures.js';
import { createChargeFixture, earnReward, payNewCharge } from '../support/loyalty-fixtures.js';
import { createWalkInSale, getSalesSummary, voidCharge } from '../support/sales-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('totals', () => {
  it('are zero without sales', async () => {
    expect(await getSalesSummary(await createBusinessFixture(server), 'week')).toMatchObject({
      totalCents: 0,
      saleCount: 0,
      averageCents: 0,
      buckets: { length: 7 },
      byStaff: [],
      byService: [],
    });
  });

  it("count only the business's own paid charges", async () => {
    const fixture = await createBusinessAndCustomer(server);
    const { business } = fixture;
    await payNewCharge(fixture, 2500);
    await createWalkInSale(business, 1001);
    await createChargeFixture(business, 7000);
    await voidCharge(business, (await createWalkInSale(business, 8000)).id);
    await createWalkInSale(await createBusinessFixture(server), 9000);

    expect(await getSalesSummary(business, 'day')).toMatchObject({
      totalCents: 3501,
      saleCount: 2,
      averageCents: 1751,
    });
  });

  it('count a redemption, and only what the customer paid', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await payNewCharge(fixture, 1500, { rewardId: await earnReward(server, fixture, 1000) });

    expect(await getSalesSummary(fixture.business, 'day')).toMatchObject({
      totalCents: 500,
      redeemedRewardCount: 1,
      discountCents: 1000,
    });
  });

  it('go to the member who served, largest first', async () => {
    const business = await createBusinessFixture(server);
    const staffId = await createStaffFixture(server, business, { displayName: 'Dana' });
    await createWalkInSale(business, 2500);
    await createWalkInSale(business, 2000, { staffId });
    await createWalkInSale(business, 2000, { staffId });

    expect((await getSalesSummary(business, 'day')).byStaff).toMatchObject([
      { staffId, displayName: 'Dana', totalCents: 4000, saleCount: 2 },
      { staffId: business.ownerStaffId, totalCents: 2500, saleCount: 1 },
    ]);
  });
});

describe('totals by service', () => {
  it("split a sale in proportion to its services' prices", async () => {
    const business = await createBusinessFixture(server);
    const { cut, beard } = business.serviceIds;
    await createWalkInSale(business, 3200, { serviceIds: [cut, beard] });
    await createWalkInSale(business, 2500, { serviceIds: [cut] });

    expect((await getSalesSummary(business, 'day')).byService).toEqual([
      { serviceId: cut, name: 'Classic cut', totalCents: 4500, saleCount: 2 },
      { serviceId: beard, name: 'Beard trim', totalCents: 1200, saleCount: 1 },
    ]);
  });

  it('have one row for the sales without a service', async () => {
    const business = await createBusinessFixture(server);
    await createWalkInSale(business, 700);
    await createWalkInSale(business, 800);

    expect((await getSalesSummary(business, 'day')).byService).toEqual([
      { serviceId: null, name: null, totalCents: 1500, saleCount: 2 },
    ]);
  });

  it('add up to the amount for any prices, including free services', () => {
    const pricesCents = fc.array(fc.oneof(fc.constant(0), fc.nat(1_000_000)), { minLength: 1 });

    fc.assert(
      fc.property(fc.nat(100_000_000), pricesCents, (totalCents, prices) => {
        const sharesCents = apportionCents(totalCents, prices);

        expect(sharesCents.reduce((sum, share) => sum + share)).toBe(totalCents);
      }),
      { seed: 2027 },
    );
  });
});

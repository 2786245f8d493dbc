import { describe, expect, it } from 'vitest';
import { createBusinessFixture } from '../support/fixtures.js';
import { createSalesAt, getSalesSummary } from '../support/sales-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createBusinessWithSales(centsByInstant: Record<string, number>, overrides = {}) {
  const business = await createBusinessFixture(server, overrides);
  await createSalesAt(server, business, centsByInstant);
  return business;
}

function listBucketsWithSales({ buckets }) {
  return buckets.filter((bucket) => bucket.saleCount > 0);
}

describe('periods', () => {
  it('puts Sunday and Monday in separate weeks', async () => {
    const business = await createBusinessWithSales({
      '2027-02-07T23:30:00-05:00': 3000,
      '2027-02-08T00:00:00-05:00': 2000,
    });

    const weeks = [
      await getSalesSummary(business, 'week', '2027-02-07'),
      await getSalesSummary(business, 'week', '2027-02-08'),
    ];

    expect(weeks).toMatchObject([
      { startDate: '2027-02-01', endDate: '2027-02-07', totalCents: 3000 },
      { startDate: '2027-02-08', endDate: '2027-02-14', totalCents: 2000 },
    ]);
  });

  it('goes from 31 January to February', async () => {
    const business = await createBusinessFixture(server);
    const { nextDate } = await getSalesSummary(business, 'month', '2027-01-31');

    expect(await getSalesSummary(business, 'month', nextDate)).toMatchObject({
      startDate: '2027-02-01',
      endDate: '2027-02-28',
      previousDate: '2027-01-01',
    });
  });

  it("defaults to today in the business's zone, which has no next date", async () => {
    const business = await createBusinessFixture(server);
    server.clock.setNow('2027-02-02T03:00:00Z');

    expect(await getSalesSummary(business, 'day')).toMatchObject({
      startDate: '2027-02-01',
      isInProgress: true,
      nextDate: null,
    });
  });

  it.each([{ period: 'year' }, { period: 'day', date: '2027-02-30' }])(
    'returns 400 for %j',
    async (query) => {
      const { id, owner } = await createBusinessFixture(server);

      expect((await owner.api.get(`/businesses/${id}/sales`, query)).status).toBe(400);
    },
  );
});

describe('daylight saving', () => {
  const SPRING_SALES = {
    '2027-03-13T23:59:59.999-05:00': 100,
    '2027-03-14T00:00:00-05:00': 2000,
    '2027-03-14T03:00:00-04:00': 3000,
    '2027-03-14T23:59:59.999-04:00': 4000,
    '2027-03-15T00:00:00-04:00': 500,
  };

  it('totals the 23 hours of the day on which it starts', async () => {
    const business = await createBusinessWithSales(SPRING_SALES);

    const summary = await getSalesSummary(business, 'day', '2027-03-14');

    expect(summary).toMatchObject({ totalCents: 9000, buckets: { length: 23 } });
  });

  it("keeps a month's buckets on local midnights", async () => {
    const business = await createBusinessWithSales(SPRING_SALES);

    expect(listBucketsWithSales(await getSalesSummary(business, 'month'))).toEqual([
      { start: '2027-03-13T00:00:00-05:00', totalCents: 100, saleCount: 1 },
      { start: '2027-03-14T00:00:00-05:00', totalCents: 9000, saleCount: 3 },
      { start: '2027-03-15T00:00:00-04:00', totalCents: 500, saleCount: 1 },
    ]);
  });

  it('gives the repeated hour two buckets on the day on which it ends', async () => {
    const business = await createBusinessWithSales({
      '2027-11-07T01:30:00-04:00': 1000,
      '2027-11-07T01:30:00-05:00': 2000,
      '2027-11-07T23:30:00-05:00': 4000,
    });

    expect(listBucketsWithSales(await getSalesSummary(business, 'day'))).toEqual([
      { start: '2027-11-07T01:00:00-04:00', totalCents: 1000, saleCount: 1 },
      { start: '2027-11-07T01:00:00-05:00', totalCents: 2000, saleCount: 1 },
      { start: '2027-11-07T23:00:00-05:00', totalCents: 4000, saleCount: 1 },
    ]);
  });

  it('ends a day at midnight when its own midnight was skipped', async () => {
    const business = await createBusinessWithSales(
      { '2027-09-05T01:00:00-03:00': 1000, '2027-09-06T00:30:00-03:00': 2000 },
      { timeZone: 'America/Santiago' },
    );

    expect((await getSalesSummary(business, 'day', '2027-09-05')).totalCents).toBe(1000);
  });
});

describe('change against the previous period', () => {
  const TWO_WEEKS_OF_SALES = {
    '2027-02-02T10:00:00-05:00': 2000,
    '2027-02-02T16:00:00-05:00': 8000,
    '2027-02-09T12:00:00-05:00': 2500,
  };

  it('compares a week in progress up to the same day and time', async () => {
    const business = await createBusinessWithSales(TWO_WEEKS_OF_SALES);

    expect(await getSalesSummary(business, 'week')).toMatchObject({
      previousTotalCents: 2000,
      changePercent: 25,
    });
  });

  it('compares a finished week with the whole previous week', async () => {
    const business = await createBusinessWithSales(TWO_WEEKS_OF_SALES);
    server.clock.setNow('2027-02-15T00:00:00-05:00');

    expect(await getSalesSummary(business, 'week', '2027-02-09')).toMatchObject({
      previousTotalCents: 10_000,
      changePercent: -75,
    });
  });

  it('compares 30 March with all of February and none of March', async () => {
    const business = await createBusinessWithSales({
      '2027-02-28T20:00:00-05:00': 2000,
      '2027-03-01T10:00:00-05:00': 3000,
      '2027-03-30T09:00:00-04:00': 1000,
    });

    expect((await getSalesSummary(business, 'month')).previousTotalCents).toBe(2000);
  });

  it('has no percentage when the previous period had no sales', async () => {
    const business = await createBusinessWithSales({ '2027-02-01T10:00:00-05:00': 2000 });

    expect((await getSalesSummary(business, 'day')).changePercent).toBeNull();
  });
});

import { expect, it, vi } from 'vitest';
import { addMilliseconds, DAY_MS } from '../../src/time/durations.js';
import {
  createBusinessFixture,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { DEFAULT_NOW, useTestServer } from '../support/test-server.js';
import { type Cluster, type Instance, startCluster } from './cluster.js';
import {
  expectAcknowledgedBookings,
  expectAcknowledgedCharges,
  expectNoOverlappingBookings,
  expectRecomputedCard,
  expectRecomputedSales,
  expectSingleSideEffects,
  listPaidCharges,
} from './invariants.js';
import { RetryingClient } from './retrying-client.js';
import { Workload } from './workload.js';

/** `npm run test:faults` selects the full profile. The run ends when it has reached both minimums. */
const PROFILE =
  process.env.MODE === 'full'
    ? {
        minWriteCount: 10_000,
        minKillCount: 20,
        businessCount: 4,
        customerCount: 20,
        dailyOperationCount: 200,
        timeoutMs: 1_800_000,
      }
    : {
        minWriteCount: 500,
        minKillCount: 2,
        businessCount: 1,
        customerCount: 6,
        dailyOperationCount: 30,
        timeoutMs: 240_000,
      };

const WRITES_BETWEEN_FAULTS = 40;
const CUTS_PER_KILL = 2;

// This server only creates the fixtures and reads the results.
const server = useTestServer();

async function createBusinessWithTwoMembers() {
  const business = await createBusinessFixture(server);
  await createStaffFixture(server, business);
  return business;
}

async function createFixtures() {
  const businesses = await Promise.all(
    Array.from({ length: PROFILE.businessCount }, createBusinessWithTwoMembers),
  );
  const customers = await Promise.all(
    Array.from({ length: PROFILE.customerCount }, () => createUserFixture(server)),
  );
  const cardFixtures = businesses.flatMap((business) =>
    customers.map((customer) => ({ business, customer })),
  );
  return { businesses, cardFixtures };
}

/** Injects faults, always under load, until the profile's minimums are reached. */
async function injectFaults(instances: Instance[], workload: Workload) {
  function waitForWrites() {
    const targetCount = workload.getWriteCount() + WRITES_BETWEEN_FAULTS;
    return vi.waitUntil(() => workload.getWriteCount() >= targetCount, {
      timeout: 60_000,
      interval: 5,
    });
  }

  let killCount = 0;
  while (killCount < PROFILE.minKillCount || workload.getWriteCount() < PROFILE.minWriteCount) {
    for (let cutIndex = 0; cutIndex < CUTS_PER_KILL; cutIndex++) {
      await waitForWrites();
      instances[cutIndex % instances.length].cutDatabaseConnections();
    }
    await waitForWrites();
    const instance = instances[killCount++ % instances.length];
    await instance.kill();
    await instance.start();
  }
  return { killCount, cutCount: killCount * CUTS_PER_KILL };
}

/** Runs one simulated day after another until `faults` settles, and returns the time of each. */
async function runDays(cluster: Cluster, workload: Workload, faults: Promise<unknown>) {
  const state = { isInjecting: true };
  void Promise.allSettled([faults]).then(() => (state.isInjecting = false));
  const days: Date[] = [];
  while (state.isInjecting) {
    const now = addMilliseconds(new Date(DEFAULT_NOW), days.length * DAY_MS);
    days.push(now);
    server.clock.setNow(now);
    await cluster.setNow(now);
    await workload.runDay(now, PROFILE.dailyOperationCount);
  }
  return days;
}

it(
  'keeps every acknowledged write exactly once through SIGKILL and lost database connections',
  { timeout: PROFILE.timeoutMs },
  async () => {
    const { businesses, cardFixtures } = await createFixtures();
    const cluster = await startCluster(server.databaseUrl);
    const client = new RetryingClient(cluster.instances);
    const workload = new Workload(client, cardFixtures);

    const faults = injectFaults(cluster.instances, workload);
    const [faultCounts, days] = await Promise.all([faults, runDays(cluster, workload, faults)]);

    const paidCharges = await listPaidCharges(server);
    const earnedRewardCount = paidCharges.filter(
      ({ outcome }) => outcome === 'reward_earned',
    ).length;
    const redeemedRewardCount = paidCharges.filter(({ rewardId }) => rewardId).length;
    const { requestCount, failureCounts } = client;
    console.info({
      ...faultCounts,
      dayCount: days.length,
      requestCount,
      failureCounts,
      acknowledged: workload.counts,
      earnedRewardCount,
      redeemedRewardCount,
    });
    expect(cluster.instances.flatMap(({ crashReports }) => crashReports)).toEqual([]);
    expect(failureCounts.connectionError).toBeGreaterThan(0);
    expect(failureCounts.status503).toBeGreaterThan(0);
    expect(failureCounts.other5xx).toBe(0);
    expect(redeemedRewardCount).toBeGreaterThan(0);
    await expectAcknowledgedBookings(server, workload);
    await expectAcknowledgedCharges(server, workload);
    await expectSingleSideEffects(server, workload, paidCharges);
    await expectNoOverlappingBookings(server);
    for (const fixture of cardFixtures) await expectRecomputedCard(server, fixture, paidCharges);
    for (const business of businesses) {
      for (const now of days) await expectRecomputedSales(business, now, paidCharges);
    }
  },
);

import { and, count, eq, gt, lt, ne, notInArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { expect } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { bookings } from '../../src/database/tables/bookings.js';
import { type ChargeRow, charges, rewards, visits } from '../../src/database/tables/loyalty.js';
import { notifications } from '../../src/database/tables/notifications.js';
import { replayPayments } from '../loyalty/loyalty-model.js';
import type { BusinessAndCustomer, BusinessFixture } from '../support/fixtures.js';
import { getCard } from '../support/loyalty-fixtures.js';
import type { TestServer } from '../support/test-server.js';
import type { Workload } from './workload.js';

export function listPaidCharges({ database }: TestServer) {
  return database
    .select()
    .from(charges)
    .where(eq(charges.status, 'paid'))
    .orderBy(charges.paymentNumber);
}

export async function expectAcknowledgedBookings({ database }: TestServer, workload: Workload) {
  const rows = await database.select().from(bookings);

  expect(
    Object.fromEntries(
      rows.map(({ id, status, start, staffId }) => [
        id,
        { status, startMs: start.getTime(), staffId },
      ]),
    ),
  ).toEqual(Object.fromEntries(workload.bookings));
}

export async function expectAcknowledgedCharges({ database }: TestServer, workload: Workload) {
  const rows = await database.select().from(charges);

  const storedCharges = rows.map(
    ({ id, status, businessId, amountCents, customerId, outcome, paidAt }) => [
      id,
      {
        businessId,
        amountCents,
        outcome,
        status: paidAt ? status : 'unpaid',
        customerId: paidAt && customerId,
      },
    ],
  );
  expect(Object.fromEntries(storedCharges)).toEqual(Object.fromEntries(workload.charges));
}

/** A repeated write would repeat its visit or notification, although its own row is unique. */
export async function expectSingleSideEffects(
  { database }: TestServer,
  workload: Workload,
  paidCharges: ChargeRow[],
) {
  const countNotifications = (type: 'booking_cancelled' | 'booking_created' | 'charge_voided') =>
    database.$count(notifications, eq(notifications.type, type));
  const visitRows = await database.select({ chargeId: visits.chargeId }).from(visits);

  expect(visitRows.map(({ chargeId }) => chargeId).toSorted()).toEqual(
    paidCharges
      .filter(({ amountCents }) => amountCents > 0)
      .map(({ id }) => id)
      .toSorted(),
  );
  expect(await countNotifications('booking_created')).toBe(workload.counts.booking);
  expect(await countNotifications('booking_cancelled')).toBe(workload.counts.cancellation);
  expect(await countNotifications('charge_voided')).toBe(workload.counts.void);
}

export async function expectNoOverlappingBookings({ database }: TestServer) {
  const other = alias(bookings, 'other');
  const [{ overlapCount }] = await database
    .select({ overlapCount: count() })
    .from(bookings)
    .innerJoin(other, and(eq(other.staffId, bookings.staffId), ne(other.id, bookings.id)))
    .where(
      and(
        lt(other.start, bookings.end),
        gt(other.end, bookings.start),
        notInArray(bookings.status, ['cancelled', 'no_show']),
        notInArray(other.status, ['cancelled', 'no_show']),
      ),
    );

  expect(overlapCount).toBe(0);
}

/** Replays the card's paid charges through the reference model. */
export async function expectRecomputedCard(
  server: TestServer,
  fixture: BusinessAndCustomer,
  paidCharges: ChargeRow[],
) {
  const businessId = fixture.business.id;
  const customerId = fixture.customer.id;
  const cardCharges = paidCharges.filter(
    (charge) => charge.businessId === businessId && charge.customerId === customerId,
  );
  // Without redemptions, the model returns the cap of every reward that was earned.
  const { outcomes, card } = replayPayments(
    cardCharges.map(({ id, paidAt, amountCents }) => ({
      chargeId: id,
      paidAt: paidAt as Date,
      amountCents,
      hasRedeemedReward: false,
    })),
    server.clock.getNow(),
  );
  const rewardRows = await server.database
    .select()
    .from(rewards)
    .where(
      and(
        eq(rewards.businessId, businessId),
        eq(rewards.customerId, customerId),
        ne(rewards.status, 'voided'),
      ),
    )
    .orderBy(rewards.earnedAt);
  const redeemedRewardIds = new Set(cardCharges.map(({ rewardId }) => rewardId));

  expect(cardCharges.map(({ outcome }) => outcome)).toEqual(outcomes);
  expect((await getCard(fixture))?.count).toBe(card?.count);
  expect(rewardRows.map(({ capCents }) => capCents)).toEqual(card?.rewardCapsCents ?? []);
  expect(rewardRows.map(({ status }) => status)).toEqual(
    rewardRows.map(({ id }) => (redeemedRewardIds.has(id) ? 'redeemed' : 'available')),
  );
}

/** Every payment happens in the New York morning, so its UTC date is its local date. */
export async function expectRecomputedSales(
  business: BusinessFixture,
  now: Date,
  paidCharges: ChargeRow[],
) {
  const sales = paidCharges.filter(
    ({ businessId, paidAt }) => businessId === business.id && paidAt?.getTime() === now.getTime(),
  );
  const query = { period: 'day', date: now.toISOString().slice(0, 10) };

  expect(
    await requireBody(business.owner.api.get(`/businesses/${business.id}/sales`, query)),
  ).toMatchObject({
    totalCents: sales.reduce((totalCents, { amountCents }) => totalCents + amountCents, 0),
    saleCount: sales.length,
    redeemedRewardCount: sales.filter(({ rewardId }) => rewardId).length,
  });
}

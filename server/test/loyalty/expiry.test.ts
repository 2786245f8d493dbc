import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { cards, rewards } from '../../src/database/tables/loyalty.js';
import { createBusinessAndCustomer } from '../support/fixtures.js';
import {
  earnReward,
  getCard,
  payNewCharge,
  payOnConsecutiveDays,
  requestCharge,
} from '../support/loyalty-fixtures.js';
import { runJob, setNowKeepingSessions, useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('acceptance 8: the daily job expires a barber card 6 months and 1 day after its last visit', async () => {
  const fixture = await createBusinessAndCustomer(server);
  await payNewCharge(fixture, 500);
  server.clock.setNow('2027-08-02T08:00:00-04:00');

  await runJob(server, 'expire_cards');

  const storedCards = await server.database
    .select()
    .from(cards)
    .where(eq(cards.businessId, fixture.business.id));
  expect(storedCards).toMatchObject([{ status: 'expired', count: 0 }]);
});

it('the daily job expires unredeemed rewards', async () => {
  const rewardId = await earnReward(server, await createBusinessAndCustomer(server), 1000);
  server.clock.setNow('2027-09-01T08:00:00-04:00');

  await runJob(server, 'expire_cards');

  expect(
    await server.database.select().from(rewards).where(eq(rewards.id, rewardId)),
  ).toMatchObject([{ status: 'expired' }]);
});

it('keeps a card until the end of its last local day', async () => {
  const fixture = await createBusinessAndCustomer(server);
  await payNewCharge(fixture, 500);
  await setNowKeepingSessions(server, '2027-08-01T23:59:59-04:00');

  await runJob(server, 'expire_cards');

  expect(await getCard(fixture)).toMatchObject({ status: 'active', count: 1 });
});

it.each([
  ['barber', '2027-08-31T12:00:00-04:00', '2028-02-29T23:59:59.999-05:00'],
  ['dentist', '2027-02-01T12:00:00-05:00', '2029-02-01T23:59:59.999-05:00'],
])('a %s card visited at %s expires at %s', async (category, visitTime, expectedExpiresAt) => {
  const fixture = await createBusinessAndCustomer(server, { category });
  await setNowKeepingSessions(server, visitTime);

  expect((await payNewCharge(fixture, 500)).card.expiresAt).toBe(expectedExpiresAt);
});

it('extends the card with a visit that does not count', async () => {
  const fixture = await createBusinessAndCustomer(server);
  await payOnConsecutiveDays(server, fixture, [500]);

  expect((await payNewCharge(fixture, 200)).card.expiresAt).toBe('2027-08-02T23:59:59.999-04:00');
});

async function createCardThatExpiredWithoutTheJob() {
  const fixture = await createBusinessAndCustomer(server);
  const rewardId = await earnReward(server, fixture, 1000);
  await payOnConsecutiveDays(server, fixture, [500, 500]);
  await setNowKeepingSessions(server, '2027-09-01T08:00:00-04:00');
  return { ...fixture, rewardId };
}

it('shows a card as expired before the job has run', async () => {
  expect(await getCard(await createCardThatExpiredWithoutTheJob())).toMatchObject({
    status: 'expired',
    count: 0,
    rewards: [],
  });
});

it('refuses the reward of an expired card before the job has run', async () => {
  const { business, rewardId } = await createCardThatExpiredWithoutTheJob();

  expect((await requestCharge(business, 1500, { rewardId })).body.code).toBe('reward_unavailable');
});

it('restarts an expired card from zero, without its rewards', async () => {
  const fixture = await createCardThatExpiredWithoutTheJob();

  await payNewCharge(fixture, 500);

  expect(await getCard(fixture)).toMatchObject({ status: 'active', count: 1, rewards: [] });
});

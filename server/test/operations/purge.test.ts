import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { oneTimeCodes, sessions } from '../../src/database/tables/users.js';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations.js';
import {
  createBusinessAndCustomer,
  createUniqueEmail,
  createUserFixture,
} from '../support/fixtures.js';
import { listNotifications, notifyCustomer } from '../support/notification-fixtures.js';
import { createAnonymousClient, runJob, useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('the purge job', () => {
  it('deletes expired codes and keeps valid ones', async () => {
    await createAnonymousClient(server).post('/auth/request', { email: createUniqueEmail() });
    server.clock.advanceBy(11 * MINUTE_MS);
    await createAnonymousClient(server).post('/auth/request', { email: createUniqueEmail() });

    await runJob(server, 'purge_expired_rows');

    expect(await server.database.select().from(oneTimeCodes)).toMatchObject([
      { expiresAt: new Date('2027-02-01T08:21:00-05:00') },
    ]);
  });

  it.each([
    [179, 1],
    [181, 0],
  ])('after %i idle days leaves %i sessions', async (idleDays, expectedCount) => {
    const user = await createUserFixture(server);
    server.clock.advanceBy(idleDays * DAY_MS);

    await runJob(server, 'purge_expired_rows');

    expect(await server.database.$count(sessions, eq(sessions.userId, user.id))).toBe(
      expectedCount,
    );
  });

  it('deletes notifications older than 90 days', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await notifyCustomer(server, fixture, { title: '91 days old' });
    server.clock.advanceBy(2 * DAY_MS);
    await notifyCustomer(server, fixture, { title: '89 days old' });
    server.clock.advanceBy(89 * DAY_MS);

    await runJob(server, 'purge_expired_rows');

    expect(await listNotifications(fixture.customer)).toMatchObject([{ title: '89 days old' }]);
  });
});

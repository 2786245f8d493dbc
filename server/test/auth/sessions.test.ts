import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { sessions } from '../../src/database/tables/users.js';
import { DAY_MS } from '../../src/time/durations.js';
import { createUserFixture } from '../support/fixtures.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('sessions', () => {
  it('returns 401 without a token', async () => {
    expect(await createAnonymousClient(server).get('/me')).toMatchObject({
      status: 401,
      body: { code: 'unauthenticated' },
    });
  });

  it('stores only a hash of the token', async () => {
    const { token } = await createUserFixture(server);

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  it('revokes the token on sign-out', async () => {
    const { api } = await createUserFixture(server);

    await requireBody(api.post('/auth/sign-out'));

    expect((await api.get('/me')).status).toBe(401);
  });

  it('expires after 180 idle days', async () => {
    const { api } = await createUserFixture(server);

    server.clock.advanceBy(180 * DAY_MS);

    expect((await api.get('/me')).status).toBe(401);
  });

  it('stays valid beyond 180 days while it is used', async () => {
    const { api } = await createUserFixture(server);
    server.clock.advanceBy(179 * DAY_MS);
    await api.get('/me');

    server.clock.advanceBy(179 * DAY_MS);

    expect((await api.get('/me')).status).toBe(200);
  });
});

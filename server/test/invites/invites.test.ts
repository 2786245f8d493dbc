import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { createOperatorInvite, type DevAccount } from '../../dev/dev-accounts.js';
import { inviteCodes } from '../../src/database/tables/invites.js';
import { countStatuses } from '../support/count-statuses.js';
import { createBusinessFixture, createUserFixture } from '../support/fixtures.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';

const server = useTestServer();

function insertInvite(code: string) {
  return server.database.insert(inviteCodes).values({ code, createdAt: server.clock.getNow() });
}

async function listCodes(user: DevAccount): Promise<string[]> {
  const { items } = await requireBody(user.api.get('/me/invites'));
  return items.map((invite) => invite.code);
}

async function useAllInvites(user: DevAccount, roundCount: number) {
  for (let index = 0; index < roundCount; index++) {
    for (const inviteCode of await listCodes(user)) await createUserFixture(server, { inviteCode });
  }
}

describe('POST /invites/redeem', () => {
  it('acceptance 1: refuses the used code ABCD2345', async () => {
    await insertInvite('ABCD2345');
    await createUserFixture(server, { inviteCode: 'ABCD2345' });

    const response = await createAnonymousClient(server).post('/invites/redeem', {
      code: 'ABCD2345',
    });

    expect(response).toMatchObject({ status: 422, body: { code: 'invite_invalid' } });
  });

  it('ignores letter case, spaces and hyphens', async () => {
    await insertInvite('K7QM2XYZ');

    const response = await createAnonymousClient(server).post('/invites/redeem', {
      code: ' k7qm-2x yz ',
    });

    expect(response.body.code).toBe('K7QM2XYZ');
  });

  it('allows 30 invalid codes an hour from one IP address', async () => {
    const client = createAnonymousClient(server);

    const responses = await Promise.all(
      Array.from({ length: 31 }, () => client.post('/invites/redeem', { code: 'ZZZZ9999' })),
    );

    expect(countStatuses(responses)).toEqual({ 422: 30, 429: 1 });
  });

  it('neither consumes nor counts a valid code', async () => {
    const client = createAnonymousClient(server);
    const code = await createOperatorInvite(server.app);
    for (let index = 0; index < 31; index++) await client.post('/invites/redeem', { code });

    expect((await client.post('/invites/redeem', { code })).status).toBe(200);
  });
});

describe("a user's invites", () => {
  it('starts with five codes of 8 characters', async () => {
    const codes = await listCodes(await createUserFixture(server));

    expect(codes).toEqual(Array(5).fill(expect.stringMatching(/^[A-Z2-9]{8}$/)));
  });

  it('replaces used codes', async () => {
    const user = await createUserFixture(server);

    await useAllInvites(user, 1);

    expect(await listCodes(user)).toHaveLength(5);
  });

  it('stops after 20 replacements in a month', async () => {
    const user = await createUserFixture(server);

    await useAllInvites(user, 5);

    expect(await requireBody(user.api.get('/me/invites'))).toEqual({ items: [], usedCount: 25 });
  });

  it('resumes in the next month', async () => {
    const user = await createUserFixture(server);
    await useAllInvites(user, 5);

    server.clock.setNow('2027-03-01T12:00:00Z');

    expect(await listCodes(user)).toHaveLength(5);
  });
});

describe("a business's invites", () => {
  it('names the business when the code is checked', async () => {
    const business = await createBusinessFixture(server);
    const { code } = await requireBody(
      business.owner.api.post(`/businesses/${business.id}/invites`),
    );

    const response = await createAnonymousClient(server).post('/invites/redeem', { code });

    expect(response.body).toEqual({ code, isTeamInvite: false, businessName: 'Northside Barbers' });
  });

  it('returns the same code when a request is repeated with its id', async () => {
    const { id, owner } = await createBusinessFixture(server);
    const url = `/businesses/${id}/invites?id=${randomUUID()}`;

    const [first, second] = await Promise.all([
      requireBody(owner.api.post(url)),
      requireBody(owner.api.post(url)),
    ]);

    expect(second).toEqual(first);
  });

  it('lists the unused codes and counts the used ones', async () => {
    const { id, owner } = await createBusinessFixture(server);
    const usedInvite = await requireBody(owner.api.post(`/businesses/${id}/invites`));
    const unusedInvite = await requireBody(owner.api.post(`/businesses/${id}/invites`));
    await createUserFixture(server, { inviteCode: usedInvite.code });

    expect(await requireBody(owner.api.get(`/businesses/${id}/invites`))).toEqual({
      items: [unusedInvite],
      usedCount: 1,
    });
  });
});

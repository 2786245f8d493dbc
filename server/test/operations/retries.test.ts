import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { createOperatorInvite } from '../../dev/dev-accounts.js';
import { buildContactsFile, listClientNames, requestImport } from '../support/client-fixtures.js';
import {
  createBusinessFixture,
  createStaffFixture,
  createUniqueEmail,
  createUserFixture,
} from '../support/fixtures.js';
import { verifyWithInvite } from '../support/sign-in-fixtures.js';
import { issueTeamInvite, requestDeactivation, requestJoin } from '../support/team-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createTeamInviteFixture() {
  const business = await createBusinessFixture(server);
  const staffId = await createStaffFixture(server, business);
  return { business, staffId, inviteCode: await issueTeamInvite(business, staffId) };
}

describe('a sign-up repeated with a new one-time code', () => {
  it('signs in to the account that consumed the invite', async () => {
    const email = createUniqueEmail();
    const inviteCode = await createOperatorInvite(server.app);
    const { user } = await requireBody(verifyWithInvite(server, email, inviteCode));

    expect((await verifyWithInvite(server, email, inviteCode)).body.user).toEqual(user);
  });

  it('keeps the membership from a team invite', async () => {
    const email = createUniqueEmail();
    const { business, inviteCode } = await createTeamInviteFixture();
    await requireBody(verifyWithInvite(server, email, inviteCode));

    const { body } = await verifyWithInvite(server, email, inviteCode);

    expect(body.user.memberships).toMatchObject([{ businessId: business.id }]);
  });

  it('refuses the consumed invite for another account', async () => {
    const inviteCode = await createOperatorInvite(server.app);
    await requireBody(verifyWithInvite(server, createUniqueEmail(), inviteCode));
    const email = createUniqueEmail();
    await createUserFixture(server, { target: email });

    expect((await verifyWithInvite(server, email, inviteCode)).body.code).toBe('invite_invalid');
  });
});

describe('a repeated request to join a team', () => {
  it('returns the same team', async () => {
    const { business, inviteCode } = await createTeamInviteFixture();
    const user = await createUserFixture(server);
    await requireBody(requestJoin(user, inviteCode));

    expect((await requestJoin(user, inviteCode)).body.businessId).toBe(business.id);
  });

  it('is refused once the member is deactivated', async () => {
    const { business, staffId, inviteCode } = await createTeamInviteFixture();
    const user = await createUserFixture(server);
    await requireBody(requestJoin(user, inviteCode));
    await requireBody(requestDeactivation(business, staffId));

    expect((await requestJoin(user, inviteCode)).body.code).toBe('invite_invalid');
  });
});

it('adds only the remaining rows when a partly committed contact import is repeated', async () => {
  const business = await createBusinessFixture(server);
  await requireBody(requestImport(business, buildContactsFile(2)));

  const { body } = await requestImport(business, buildContactsFile(3));

  expect(body).toMatchObject({ addedCount: 1, duplicateCount: 2 });
  expect(await listClientNames(business)).toEqual(['Client 0', 'Client 1', 'Client 2']);
});

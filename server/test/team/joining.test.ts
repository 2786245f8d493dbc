import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { createOperatorInvite } from '../../dev/dev-accounts.js';
import { DAY_MS } from '../../src/time/durations.js';
import { countStatuses } from '../support/count-statuses.js';
import {
  createBusinessFixture,
  createMemberFixture,
  createUniqueEmail,
  createUserFixture,
} from '../support/fixtures.js';
import { verifyWithInvite } from '../support/sign-in-fixtures.js';
import {
  getStaffUrl,
  getTeamMember,
  issueTeamInvite,
  requestDeactivation,
  requestJoin,
} from '../support/team-fixtures.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createInviteScenario() {
  const business = await createBusinessFixture(server);
  const member = await requireBody(
    business.owner.api.post(getStaffUrl(business), { displayName: 'Theo', withInvite: true }),
  );
  return { business, staffId: member.id, code: member.pendingInvite.code };
}

describe('a team invite', () => {
  it('names its business before sign-up', async () => {
    const { code } = await createInviteScenario();

    const { body } = await createAnonymousClient(server).post('/invites/redeem', { code });

    expect(body).toEqual({ code, isTeamInvite: true, businessName: 'Northside Barbers' });
  });

  it('signs up a new user as that member', async () => {
    const { staffId, code } = await createInviteScenario();

    const { body } = await verifyWithInvite(server, createUniqueEmail(), code);

    expect(body.user).toMatchObject({ role: 'staff', memberships: [{ staffId, permissions: [] }] });
  });

  it('adds an existing user to the team at sign-in', async () => {
    const { staffId, code } = await createInviteScenario();
    const email = createUniqueEmail();
    const user = await createUserFixture(server, { target: email, role: 'customer' });

    const { body } = await verifyWithInvite(server, email, code);

    expect(body.user).toMatchObject({ id: user.id, role: 'customer', memberships: [{ staffId }] });
  });

  it('adds a signed-in user to the team', async () => {
    const { business, staffId, code } = await createInviteScenario();

    const { body } = await requestJoin(await createUserFixture(server), code.toLowerCase());

    expect(body.businessId).toBe(business.id);
    expect(await getTeamMember(business, staffId)).toMatchObject({
      hasApp: true,
      pendingInvite: null,
    });
  });

  it('admits one of several concurrent users', async () => {
    const { code } = await createInviteScenario();
    const users = await Promise.all(Array.from({ length: 5 }, () => createUserFixture(server)));

    const responses = await Promise.all(users.map((user) => requestJoin(user, code)));

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 4 });
  });

  it.each([
    [7 * DAY_MS - 1, 200],
    [7 * DAY_MS, 422],
  ])('answers after %i ms with %i', async (elapsedMs, expectedStatus) => {
    const { code } = await createInviteScenario();
    const user = await createUserFixture(server);

    server.clock.advanceBy(elapsedMs);

    expect((await requestJoin(user, code)).status).toBe(expectedStatus);
  });

  it('stops working once it is issued again', async () => {
    const { business, staffId, code } = await createInviteScenario();

    await issueTeamInvite(business, staffId);

    expect((await requestJoin(await createUserFixture(server), code)).body.code).toBe(
      'invite_invalid',
    );
  });

  it('stops working once it is revoked', async () => {
    const { business, staffId, code } = await createInviteScenario();

    await business.owner.api.delete(getStaffUrl(business, `${staffId}/invite`));

    expect((await requestJoin(await createUserFixture(server), code)).body.code).toBe(
      'invite_invalid',
    );
  });

  it('stays unused when a current member enters it', async () => {
    const { business, staffId, code } = await createInviteScenario();

    const response = await requestJoin(business.owner, code);

    expect(response).toMatchObject({ status: 422, body: { code: 'already_member' } });
    expect((await getTeamMember(business, staffId)).pendingInvite.code).toBe(code);
  });

  it('gives a deactivated member only the permissions of the new position', async () => {
    const { business, staffId, code } = await createInviteScenario();
    const formerMember = await createMemberFixture(server, business, ['sales']);
    await requireBody(requestDeactivation(business, formerMember.staffId));

    const { body } = await requestJoin(formerMember, code);

    expect(body.user.memberships).toMatchObject([{ staffId, permissions: [] }]);
  });

  it('is refused for a member who has the app', async () => {
    const business = await createBusinessFixture(server);
    const { staffId } = await createMemberFixture(server, business, []);

    const response = await business.owner.api.post(getStaffUrl(business, `${staffId}/invite`));

    expect(response).toMatchObject({ status: 422, body: { code: 'staff_has_app' } });
  });

  it('is not listed among the codes to share with customers', async () => {
    const { business, code } = await createInviteScenario();

    const userInvites = await requireBody(business.owner.api.get('/me/invites'));
    const businessInvites = await requireBody(
      business.owner.api.get(`/businesses/${business.id}/invites`),
    );

    expect(JSON.stringify([userInvites, businessInvites])).not.toContain(code);
  });
});

it('refuses to join a team with a customer invite', async () => {
  const response = await requestJoin(
    await createUserFixture(server),
    await createOperatorInvite(server.app),
  );

  expect(response).toMatchObject({ status: 422, body: { code: 'not_team_invite' } });
});

import { describe, expect, it } from 'vitest';
import {
  createBusinessFixture,
  createMemberFixture,
  createStaffFixture,
  createUserFixture,
} from '../support/fixtures.js';
import {
  getStaffUrl,
  getTeamMember,
  issueTeamInvite,
  requestDeactivation,
  requestJoin,
  setPermissions,
} from '../support/team-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const PERMISSION_DENIED = { status: 403, body: { code: 'permission_denied' } };
const INVITE_INVALID = { status: 422, body: { code: 'invite_invalid' } };

/** The manager holds `team` and `charge`. `staffId` is a member without the app. */
async function createManagerScenario(staffFields = {}) {
  const business = await createBusinessFixture(server);
  return {
    business,
    manager: await createMemberFixture(server, business, ['team', 'charge']),
    staffId: await createStaffFixture(server, business, staffFields),
  };
}

describe('a holder of team', () => {
  it('grants a permission that they hold, beside one that they lack', async () => {
    const { business, manager, staffId } = await createManagerScenario({ permissions: ['sales'] });

    const { body } = await manager.api.patch(getStaffUrl(business, staffId), {
      permissions: ['sales', 'charge', 'charge'],
    });

    expect(body.permissions).toEqual(['charge', 'sales']);
  });

  it('cannot grant a permission that they lack', async () => {
    const { business, manager, staffId } = await createManagerScenario({ permissions: ['charge'] });

    const response = await manager.api.patch(getStaffUrl(business, staffId), {
      permissions: ['sales'],
    });

    expect(response).toMatchObject(PERMISSION_DENIED);
  });

  it('cannot edit the owner', async () => {
    const { business, manager } = await createManagerScenario();

    const response = await manager.api.patch(getStaffUrl(business, business.ownerStaffId), {
      acceptsBookings: false,
    });

    expect(response).toMatchObject(PERMISSION_DENIED);
  });

  it('cannot edit themselves', async () => {
    const { business, manager } = await createManagerScenario();

    const response = await manager.api.patch(getStaffUrl(business, manager.staffId), {
      displayName: 'Boss',
    });

    expect(response).toMatchObject(PERMISSION_DENIED);
  });

  it('cannot reactivate a member with a permission that they lack', async () => {
    const { business, manager, staffId } = await createManagerScenario({
      permissions: ['sales'],
      active: false,
    });

    const response = await manager.api.post(getStaffUrl(business, `${staffId}/reactivate`));

    expect(response).toMatchObject(PERMISSION_DENIED);
  });

  it('cannot invite someone to a member with a permission that they lack', async () => {
    const { business, manager, staffId } = await createManagerScenario({ permissions: ['sales'] });

    const response = await manager.api.post(getStaffUrl(business, `${staffId}/invite`));

    expect(response).toMatchObject(PERMISSION_DENIED);
  });

  it("cannot read the code of someone else's invite", async () => {
    const { business, manager, staffId } = await createManagerScenario();
    await issueTeamInvite(business, staffId);

    const { pendingInvite } = await getTeamMember(business, staffId, manager);

    expect(pendingInvite).toEqual({ code: null, expiresAt: '2027-02-08T08:00:00-05:00' });
  });
});

describe('the owner', () => {
  it('can stop accepting bookings', async () => {
    const business = await createBusinessFixture(server);

    const { body } = await business.owner.api.patch(getStaffUrl(business, business.ownerStaffId), {
      acceptsBookings: false,
    });

    expect(body.acceptsBookings).toBe(false);
  });

  it('cannot lose a permission', async () => {
    const business = await createBusinessFixture(server);

    const response = await business.owner.api.patch(getStaffUrl(business, business.ownerStaffId), {
      permissions: ['team'],
    });

    expect(response).toMatchObject(PERMISSION_DENIED);
  });

  it('cannot be deactivated', async () => {
    const business = await createBusinessFixture(server);

    expect(await requestDeactivation(business, business.ownerStaffId)).toMatchObject(
      PERMISSION_DENIED,
    );
  });
});

describe('a pending invite', () => {
  it.each([
    [
      'the member gains a permission that the issuer lacks',
      ({ business, staffId }) => setPermissions(business, staffId, ['sales']),
    ],
    [
      'the issuer loses team',
      ({ business, manager }) => setPermissions(business, manager.staffId, ['charge']),
    ],
    [
      'the issuer is deactivated',
      ({ business, manager }) => requestDeactivation(business, manager.staffId),
    ],
    [
      'the issuer leaves',
      ({ business, manager }) => manager.api.delete(`/me/memberships/${business.id}`),
    ],
    [
      'the member is deactivated',
      ({ business, staffId }) => requestDeactivation(business, staffId),
    ],
  ])('stops working when %s', async (_description, changeTeam) => {
    const scenario = await createManagerScenario();
    const code = await issueTeamInvite(scenario.business, scenario.staffId, scenario.manager);

    await changeTeam(scenario);

    expect(await requestJoin(await createUserFixture(server), code)).toMatchObject(INVITE_INVALID);
  });

  it('is no longer listed once it has stopped working', async () => {
    const { business, manager, staffId } = await createManagerScenario();
    await issueTeamInvite(business, staffId, manager);

    const member = await setPermissions(business, staffId, ['sales']);

    expect(member.pendingInvite).toBeNull();
  });

  it('keeps working when the member gains a permission that the issuer holds', async () => {
    const { business, manager, staffId } = await createManagerScenario();
    const code = await issueTeamInvite(business, staffId, manager);

    await setPermissions(business, staffId, ['charge']);

    const { body } = await requestJoin(await createUserFixture(server), code);
    expect(body.user.memberships).toMatchObject([{ staffId, permissions: ['charge'] }]);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  createBusinessFixture,
  createMemberFixture,
  createStaffFixture,
} from '../support/fixtures.js';
import {
  getStaffUrl,
  getTeamMember,
  listTeam,
  requestDeactivation,
  setPermissions,
} from '../support/team-fixtures.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket, joinRoom, waitForEvent } from '../support/test-socket.js';

const server = useTestServer();

describe('adding a member', () => {
  it('creates one without the app or permissions, who accepts bookings', async () => {
    const business = await createBusinessFixture(server);

    await business.owner.api.post(getStaffUrl(business), { displayName: ' Theo ' });

    expect(await listTeam(business)).toMatchObject([
      { displayName: 'Marco Bellini', isOwner: true, hasApp: true },
      {
        displayName: 'Theo',
        isOwner: false,
        hasApp: false,
        active: true,
        acceptsBookings: true,
        permissions: [],
        pendingInvite: null,
      },
    ]);
  });

  it('creates one member and one invite when the request is repeated', async () => {
    const business = await createBusinessFixture(server);
    const request = { id: randomUUID(), displayName: 'Theo', withInvite: true };
    const firstMember = await requireBody(business.owner.api.post(getStaffUrl(business), request));

    const response = await business.owner.api.post(getStaffUrl(business), request);

    expect(response.body).toEqual(firstMember);
    expect(await listTeam(business)).toHaveLength(2);
  });

  it('refuses the same id with another name', async () => {
    const business = await createBusinessFixture(server);
    const id = randomUUID();
    await requireBody(business.owner.api.post(getStaffUrl(business), { id, displayName: 'Theo' }));

    const response = await business.owner.api.post(getStaffUrl(business), {
      id,
      displayName: 'Luis',
    });

    expect(response.body.code).toBe('id_conflict');
  });

  it("returns 404 for the id of another business's member", async () => {
    const business = await createBusinessFixture(server);
    const { staffId } = await createMemberFixture(server, await createBusinessFixture(server), []);

    const response = await business.owner.api.post(getStaffUrl(business), {
      id: staffId,
      displayName: 'Theo',
    });

    expect(response.status).toBe(404);
  });

  it('refuses the 101st active member', async () => {
    const business = await createBusinessFixture(server);
    for (let index = 0; index < 99; index++) await createStaffFixture(server, business);

    const response = await business.owner.api.post(getStaffUrl(business), { displayName: 'Theo' });

    expect(response).toMatchObject({ status: 422, body: { code: 'team_full' } });
  });
});

describe('editing a member', () => {
  it('changes only the given fields', async () => {
    const business = await createBusinessFixture(server);
    const staffId = await createStaffFixture(server, business, { permissions: ['charge'] });

    const { body } = await business.owner.api.patch(getStaffUrl(business, staffId), {
      displayName: 'Dana O.',
      acceptsBookings: false,
    });

    expect(body).toMatchObject({
      displayName: 'Dana O.',
      acceptsBookings: false,
      permissions: ['charge'],
    });
  });

  it("returns 404 for another business's member", async () => {
    const business = await createBusinessFixture(server);
    const { ownerStaffId } = await createBusinessFixture(server);

    const response = await business.owner.api.patch(getStaffUrl(business, ownerStaffId), {
      displayName: 'Theo',
    });

    expect(response.status).toBe(404);
  });

  it('applies a revoked permission to the next request', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['clients']);

    await setPermissions(business, member.staffId, []);

    expect((await member.api.get(`/businesses/${business.id}/clients`)).status).toBe(403);
  });
});

describe('team order', () => {
  it('puts the listed members first and keeps the order of the others', async () => {
    const business = await createBusinessFixture(server);
    await createStaffFixture(server, business, { displayName: 'Dana' });
    const theoId = await createStaffFixture(server, business, { displayName: 'Theo' });

    const { body } = await business.owner.api.put(getStaffUrl(business, 'order'), {
      staffIds: [theoId],
    });

    expect(body.items.map((member) => member.displayName)).toEqual([
      'Theo',
      'Marco Bellini',
      'Dana',
    ]);
  });

  it("returns 404 for another business's member", async () => {
    const business = await createBusinessFixture(server);
    const { ownerStaffId } = await createBusinessFixture(server);

    const response = await business.owner.api.put(getStaffUrl(business, 'order'), {
      staffIds: [ownerStaffId],
    });

    expect(response.status).toBe(404);
  });
});

describe('deactivation', () => {
  it("ends the member's access", async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['clients']);

    await requestDeactivation(business, member.staffId);

    expect((await member.api.get(`/businesses/${business.id}/clients`)).status).toBe(404);
  });

  it('is undone by reactivation, with the same permissions', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['clients']);
    await requireBody(requestDeactivation(business, member.staffId));

    await business.owner.api.post(getStaffUrl(business, `${member.staffId}/reactivate`));

    expect((await member.api.get(`/businesses/${business.id}/clients`)).status).toBe(200);
  });
});

describe('leaving', () => {
  it('leaves a deactivated member without the app or permissions', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['sales']);

    await member.api.delete(`/me/memberships/${business.id}`);

    expect(await getTeamMember(business, member.staffId)).toMatchObject({
      active: false,
      hasApp: false,
      permissions: [],
    });
  });

  it('is refused for the owner', async () => {
    const business = await createBusinessFixture(server);

    const response = await business.owner.api.delete(`/me/memberships/${business.id}`);

    expect(response).toMatchObject({ status: 422, body: { code: 'owner_cannot_leave' } });
  });
});

describe('open sockets', () => {
  it.each([
    ['a permission change', (business, member) => setPermissions(business, member.staffId, [])],
    ['deactivation', (business, member) => requestDeactivation(business, member.staffId)],
    ['leaving', (business, member) => member.api.delete(`/me/memberships/${business.id}`)],
  ])("disconnects the member's socket after %s", async (_description, changeAccess) => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, ['charge']);
    const disconnection = waitForEvent(await connectSocket(server, member.token), 'disconnect');

    await changeAccess(business, member);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('tells open agendas that the team changed', async () => {
    const business = await createBusinessFixture(server);
    const socket = await connectSocket(server, business.owner.token);
    await joinRoom(socket, `business:${business.id}`);
    const event = waitForEvent(socket, 'schedule:changed');

    await business.owner.api.post(getStaffUrl(business), { displayName: 'Theo' });

    expect(await event).toEqual({ businessId: business.id });
  });
});

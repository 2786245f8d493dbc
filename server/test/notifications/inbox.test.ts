import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import type { DevAccount } from '../../dev/dev-accounts.js';
import { staffMembers } from '../../src/database/tables/staff.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createMemberFixture,
} from '../support/fixtures.js';
import {
  listNotifications,
  notifyBusiness,
  notifyCustomer,
} from '../support/notification-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function countUnread(user: DevAccount, query = {}) {
  return (await requireBody(user.api.get('/notifications/unread-count', query))).unreadCount;
}

/** An owner with one notification at their business and one as another business's customer. */
async function createUserWithBothSides() {
  const [business, otherBusiness] = [
    await createBusinessFixture(server),
    await createBusinessFixture(server),
  ];
  await notifyBusiness(server, business, { title: 'As owner' });
  await notifyCustomer(
    server,
    { business: otherBusiness, customer: business.owner },
    { title: 'As customer' },
  );
  return { user: business.owner, businessId: business.id };
}

describe('GET /notifications', () => {
  it('pages from newest to oldest', async () => {
    const fixture = await createBusinessAndCustomer(server);
    for (const title of ['First', 'Second', 'Third']) {
      await notifyCustomer(server, fixture, { title });
      server.clock.advanceBy(MINUTE_MS);
    }

    const firstPage = await requireBody(fixture.customer.api.get('/notifications', { limit: '2' }));
    const secondPage = await requireBody(
      fixture.customer.api.get('/notifications', { cursor: firstPage.nextCursor }),
    );

    expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
    expect(secondPage).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
  });

  it('opens the card from a notification without a booking', async () => {
    const fixture = await createBusinessAndCustomer(server);

    await notifyCustomer(server, fixture);

    expect(await listNotifications(fixture.customer)).toMatchObject([
      { target: { kind: 'card', id: fixture.business.id } },
    ]);
  });

  it('separates the customer side from a business', async () => {
    const { user, businessId } = await createUserWithBothSides();

    expect(await listNotifications(user)).toMatchObject([{ title: 'As customer' }]);
    expect(await listNotifications(user, { businessId })).toMatchObject([{ title: 'As owner' }]);
  });

  it('returns 404 to a deactivated member', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, []);
    await notifyBusiness(server, business, { staffIds: [member.staffId] });
    await server.database
      .update(staffMembers)
      .set({ active: false })
      .where(eq(staffMembers.id, member.staffId));

    const response = await member.api.get('/notifications', { businessId: business.id });

    expect(response.status).toBe(404);
  });
});

describe('marking as read', () => {
  it('lowers the unread count by the one notification', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await notifyCustomer(server, fixture);
    await notifyCustomer(server, fixture);
    const [notification] = await listNotifications(fixture.customer);

    await requireBody(fixture.customer.api.post(`/notifications/${notification.id}/read`));

    expect(await countUnread(fixture.customer)).toBe(1);
    expect(await listNotifications(fixture.customer)).toMatchObject([
      { isRead: true },
      { isRead: false },
    ]);
  });

  it('marks all on the selected side only', async () => {
    const { user, businessId } = await createUserWithBothSides();

    await requireBody(user.api.post('/notifications/read', { businessId }));

    expect(await countUnread(user, { businessId })).toBe(0);
    expect(await countUnread(user)).toBe(1);
  });

  it("returns 404 for another user's notification", async () => {
    const fixture = await createBusinessAndCustomer(server);
    await notifyCustomer(server, fixture);
    const [notification] = await listNotifications(fixture.customer);

    const response = await fixture.business.owner.api.post(
      `/notifications/${notification.id}/read`,
    );

    expect(response.status).toBe(404);
  });
});

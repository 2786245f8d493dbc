import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { notifications } from '../../src/database/tables/notifications.js';
import { TransactionManager } from '../../src/database/transaction-manager.js';
import { PushSender } from '../../src/realtime/push-sender.js';
import { eq } from 'drizzle-orm';
import {
  createBusinessAndCustomer,
  createBusinessFixture,
  createContactFixture,
  createMemberFixture,
  createStaffFixture,
} from '../support/fixtures.js';
import { notifyBusiness, notifyCustomer } from '../support/notification-fixtures.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket, waitForEvent } from '../support/test-socket.js';

const server = useTestServer();

async function listRecipientIds(businessId: string) {
  const rows = await server.database
    .select()
    .from(notifications)
    .where(eq(notifications.businessId, businessId));
  return rows.map((row) => row.recipientId).sort();
}

describe('notifying a customer', () => {
  it('emits the socket event and sends the push', async () => {
    const fixture = await createBusinessAndCustomer(server);
    const event = waitForEvent(
      await connectSocket(server, fixture.customer.token),
      'notification:created',
    );

    await notifyCustomer(server, fixture, { title: 'Booking moved', body: 'Now at 11:00.' });

    expect(await event).toEqual({ notificationId: expect.any(String) });
    expect(server.outbox.listMessages(fixture.customer.id)).toMatchObject([
      { channel: 'push', title: 'Booking moved', body: 'Now at 11:00.' },
    ]);
  });

  it('stores and sends nothing when the transaction rolls back', async () => {
    const fixture = await createBusinessAndCustomer(server);

    const transaction = server.app.get(TransactionManager).runInTransaction(async () => {
      await notifyCustomer(server, fixture);
      throw new Error('rollback');
    });

    await expect(transaction).rejects.toThrow('rollback');
    expect(await listRecipientIds(fixture.business.id)).toEqual([]);
    expect(server.outbox.listMessages(fixture.customer.id)).toEqual([]);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('push failed'))],
    ['never answers', () => new Promise<void>(() => undefined)],
  ])('completes when the push sender %s', async (_description, send) => {
    const fixture = await createBusinessAndCustomer(server);
    const spy = vi.spyOn(server.app.get(PushSender), 'send').mockImplementation(send);
    onTestFinished(() => spy.mockRestore());

    await notifyCustomer(server, fixture);

    expect(await listRecipientIds(fixture.business.id)).toEqual([fixture.customer.id]);
  });
});

describe('notifying a business', () => {
  it('reaches the owner and the booked member, and no other member', async () => {
    const business = await createBusinessFixture(server);
    const bookedMember = await createMemberFixture(server, business, []);
    await createMemberFixture(server, business, ['agenda']);

    await notifyBusiness(server, business, { staffIds: [bookedMember.staffId] });

    expect(await listRecipientIds(business.id)).toEqual(
      [business.owner.id, bookedMember.id].sort(),
    );
  });

  it('skips the user who made the change', async () => {
    const business = await createBusinessFixture(server);
    const member = await createMemberFixture(server, business, []);

    await notifyBusiness(server, business, {
      staffIds: [member.staffId],
      actorUserId: business.owner.id,
    });

    expect(await listRecipientIds(business.id)).toEqual([member.id]);
  });

  it('reaches only the owner when the booked member has no app', async () => {
    const business = await createBusinessFixture(server);

    await notifyBusiness(server, business, {
      staffIds: [await createStaffFixture(server, business)],
    });

    expect(await listRecipientIds(business.id)).toEqual([business.owner.id]);
  });
});

describe('deleting a contact', () => {
  it('erases the notifications that name it', async () => {
    const business = await createBusinessFixture(server);
    const contactId = await createContactFixture(server, business);
    await notifyBusiness(server, business, { clientId: contactId });

    await requireBody(
      business.owner.api.delete(`/businesses/${business.id}/contacts/${contactId}`),
    );

    expect(await listRecipientIds(business.id)).toEqual([]);
  });
});

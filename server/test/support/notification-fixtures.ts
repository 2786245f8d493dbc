import { randomUUID } from 'node:crypto';
import { requireBody } from '../../dev/api-client.js';
import type { DevAccount } from '../../dev/dev-accounts.js';
import {
  type BusinessNotificationInput,
  type CustomerNotificationInput,
  NotificationsService,
} from '../../src/notifications/notifications.service.js';
import type { BusinessAndCustomer, BusinessFixture } from './fixtures.js';
import type { TestServer } from './test-server.js';

export function notifyCustomer(
  server: TestServer,
  { business, customer }: BusinessAndCustomer,
  fields: Partial<CustomerNotificationInput> = {},
) {
  return server.app.get(NotificationsService).notifyCustomer({
    type: 'charge_voided',
    businessId: business.id,
    customerId: customer.id,
    title: 'Payment voided',
    body: 'Northside Barbers voided your $25.00 payment.',
    ...fields,
  });
}

export function notifyBusiness(
  server: TestServer,
  business: BusinessFixture,
  fields: Partial<BusinessNotificationInput> = {},
) {
  return server.app.get(NotificationsService).notifyBusiness({
    type: 'booking_created',
    businessId: business.id,
    staffIds: [business.ownerStaffId],
    clientId: null,
    actorUserId: randomUUID(),
    title: 'New booking',
    body: 'Classic cut at 10:00.',
    ...fields,
  });
}

export async function listNotifications(user: DevAccount, query: { businessId?: string } = {}) {
  return (await requireBody(user.api.get('/notifications', query))).items;
}

import type { Notification } from '@/api/generated';
import { type Handlers, requireRecord, toPage } from '../operations';
import { BUSINESS } from './BusinessFeature';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    type: 'booking_moved',
    title: 'Booking moved',
    body: 'Classic cut is now on Fri, Jan 15 at 10:00 AM.',
    businessId: BUSINESS.id,
    target: { kind: 'booking', id: 'booking-1' },
    isRead: false,
    createdAt: '2027-01-14T15:00:00Z',
    ...overrides,
  };
}

export class NotificationsFeature {
  customerInbox: Notification[] = [];
  businessInbox: Notification[] = [];

  readonly handlers: Handlers = {
    listNotifications: (query) => toPage(this.getInbox(query.businessId), query),
    countUnreadNotifications: ({ businessId }) => ({
      unreadCount: this.getInbox(businessId).filter(({ isRead }) => !isRead).length,
    }),
    markAllNotificationsRead: ({ body }) => {
      for (const notification of this.getInbox(body.businessId)) notification.isRead = true;
      return {};
    },
    markNotificationRead: ({ notificationId }) => {
      const notifications = [...this.customerInbox, ...this.businessInbox];
      requireRecord(notifications.find(({ id }) => id === notificationId)).isRead = true;
      return {};
    },
  };

  private getInbox(businessId: string | undefined): Notification[] {
    if (!businessId) return this.customerInbox;
    return this.businessInbox.filter((notification) => notification.businessId === businessId);
  }
}

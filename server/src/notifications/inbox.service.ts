import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import type { NotificationRow } from '../database/tables/notifications.js';
import type { EmptyResponse } from '../http/output-schemas.js';
import { type Page, toPage } from '../http/pagination.js';
import { createNotFoundError } from '../http/problem.js';
import { Clock } from '../time/clock.js';
import { type Inbox, InboxRepository } from './inbox.repository.js';
import type {
  InboxSelector,
  Notification,
  NotificationsQuery,
  UnreadCount,
} from './notifications.schemas.js';

function toNotification(row: NotificationRow): Notification {
  const { id, type, title, body, businessId, bookingId } = row;
  return {
    id,
    type,
    title,
    body,
    businessId,
    target: bookingId ? { kind: 'booking', id: bookingId } : { kind: 'card', id: businessId },
    isRead: row.readAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

@Injectable()
export class InboxService {
  constructor(
    private readonly repository: InboxRepository,
    private readonly memberships: MembershipsService,
    private readonly clock: Clock,
  ) {}

  async listNotifications(userId: string, query: NotificationsQuery): Promise<Page<Notification>> {
    const inbox = await this.authorizeInbox(userId, query);
    return toPage(await this.repository.listNotifications(inbox, query), query.limit, {
      getKey: (row) => [row.createdAt, row.id],
      toItem: toNotification,
    });
  }

  async countUnread(userId: string, selector: InboxSelector): Promise<UnreadCount> {
    const inbox = await this.authorizeInbox(userId, selector);
    return { unreadCount: await this.repository.countUnread(inbox) };
  }

  async markInboxRead(userId: string, selector: InboxSelector): Promise<EmptyResponse> {
    const inbox = await this.authorizeInbox(userId, selector);
    await this.repository.markInboxRead(inbox, this.clock.getNow());
    return {};
  }

  async markRead(userId: string, notificationId: string): Promise<EmptyResponse> {
    const isFound = await this.repository.markRead(userId, notificationId, this.clock.getNow());
    if (!isFound) throw createNotFoundError('notificationId', notificationId);
    return {};
  }

  private async authorizeInbox(userId: string, { businessId }: InboxSelector): Promise<Inbox> {
    if (businessId) await this.memberships.authorizeMember(userId, businessId, 'member');
    return { userId, businessId };
  }
}

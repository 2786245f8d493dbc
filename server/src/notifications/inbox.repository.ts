import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeKey } from '../database/query-helpers.js';
import { type NotificationRow, notifications } from '../database/tables/notifications.js';
import type { InstantKey, PageQuery } from '../http/pagination.js';

/** One user's notifications at one business or, without `businessId`, on the customer side. */
export interface Inbox {
  userId: string;
  businessId?: string;
}

function isInInbox({ userId, businessId }: Inbox): SQL | undefined {
  return and(
    eq(notifications.recipientId, userId),
    eq(notifications.side, businessId ? 'business' : 'customer'),
    businessId ? eq(notifications.businessId, businessId) : undefined,
  );
}

@Injectable()
export class InboxRepository {
  constructor(private readonly database: Database) {}

  listNotifications(
    inbox: Inbox,
    { cursor, limit }: PageQuery<InstantKey>,
  ): Promise<NotificationRow[]> {
    return this.database
      .select()
      .from(notifications)
      .where(and(isInInbox(inbox), isBeforeKey(notifications.createdAt, notifications.id, cursor)))
      .orderBy(desc(notifications.createdAt), desc(notifications.id))
      .limit(limit + 1);
  }

  async countUnread(inbox: Inbox): Promise<number> {
    return this.database.$count(notifications, and(isInInbox(inbox), isNull(notifications.readAt)));
  }

  async markInboxRead(inbox: Inbox, readAt: Date): Promise<void> {
    await this.database
      .update(notifications)
      .set({ readAt })
      .where(and(isInInbox(inbox), isNull(notifications.readAt)));
  }

  /** Returns false when the user has no such notification. */
  async markRead(userId: string, notificationId: string, readAt: Date): Promise<boolean> {
    const { rowCount } = await this.database
      .update(notifications)
      .set({ readAt: sql`coalesce(${notifications.readAt}, ${readAt})` })
      .where(and(eq(notifications.id, notificationId), eq(notifications.recipientId, userId)));
    return rowCount === 1;
  }
}

import { Injectable } from '@nestjs/common';
import { and, arrayOverlaps, eq, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { businesses } from '../database/tables/businesses.js';
import { type NotificationRow, notifications } from '../database/tables/notifications.js';
import { staffMembers } from '../database/tables/staff.js';
import { users } from '../database/tables/users.js';

export type NotificationContent = Omit<NotificationRow, 'id' | 'recipientId' | 'side' | 'readAt'>;

export type Delivery = Pick<NotificationRow, 'id' | 'recipientId' | 'title' | 'body'>;

const deliveryColumns = {
  id: notifications.id,
  recipientId: notifications.recipientId,
  title: notifications.title,
  body: notifications.body,
};

/** The select list of an `INSERT ... SELECT`, in the table's column order. */
function buildSelectList(recipientId: SQL, side: NotificationRow['side']): SQL {
  return sql`gen_random_uuid(), ${recipientId}, ${side}, ${sql.placeholder('type')},
    ${sql.placeholder('businessId')}, ${sql.placeholder('bookingId')}, ${sql.placeholder('title')},
    ${sql.placeholder('body')}, ${sql.placeholder('namedPersonIds')},
    ${sql.placeholder('createdAt')}, NULL`;
}

@Injectable()
export class NotificationsRepository {
  private readonly insertForCustomer = this.database
    .insert(notifications)
    .select(
      sql`SELECT ${buildSelectList(sql`${users.id}`, 'customer')} FROM ${users}
        WHERE ${and(eq(users.id, sql.placeholder('customerId')), isNull(users.deletedAt))}`,
    )
    .returning(deliveryColumns)
    .prepare('insert_customer_notification');

  private readonly insertForBusiness = this.database
    .insert(notifications)
    .select(
      sql`SELECT ${buildSelectList(sql`${staffMembers.userId}`, 'business')} FROM ${staffMembers}
        JOIN ${businesses} ON ${businesses.id} = ${staffMembers.businessId}
        WHERE ${businesses.id} = ${sql.placeholder('businessId')} AND ${staffMembers.active}
          AND ${staffMembers.userId} <> ${sql.placeholder('actorUserId')}
          AND (${staffMembers.userId} = ${businesses.ownerId}
            OR ${staffMembers.id} = ANY(${sql.placeholder('staffIds')}))`,
    )
    .returning(deliveryColumns)
    .prepare('insert_business_notifications');

  constructor(private readonly database: Database) {}

  insertCustomerNotification(
    content: NotificationContent,
    customerId: string,
  ): Promise<Delivery[]> {
    return this.insertForCustomer.execute({ ...content, customerId });
  }

  insertNotifications(rows: (typeof notifications.$inferInsert)[]): Promise<Delivery[]> {
    return this.database.insert(notifications).values(rows).returning(deliveryColumns);
  }

  insertBusinessNotifications(
    content: NotificationContent,
    staffIds: string[],
    actorUserId: string,
  ): Promise<Delivery[]> {
    return this.insertForBusiness.execute({ ...content, staffIds, actorUserId });
  }

  async deleteNotificationsOfPeople(personIds: string[]): Promise<void> {
    await this.database
      .delete(notifications)
      .where(
        or(
          inArray(notifications.recipientId, personIds),
          arrayOverlaps(notifications.namedPersonIds, personIds),
        ),
      );
  }

  async deleteNotificationsOfContact(businessId: string, contactId: string): Promise<void> {
    await this.database
      .delete(notifications)
      .where(
        and(
          eq(notifications.businessId, businessId),
          arrayOverlaps(notifications.namedPersonIds, [contactId]),
        ),
      );
  }

  async deleteNotificationsOfBusiness(businessId: string): Promise<void> {
    await this.database.delete(notifications).where(eq(notifications.businessId, businessId));
  }
}

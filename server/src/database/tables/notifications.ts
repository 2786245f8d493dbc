import { sql } from 'drizzle-orm';
import {
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { NOTIFICATION_TYPES } from '../../notifications/notification-type.js';
import { createdAtColumn, INSTANT } from '../columns.js';
import { bookings } from './bookings.js';
import { businessIdColumn } from './businesses.js';
import { customerIdColumn } from './clients.js';
import { users } from './users.js';

export const notificationType = pgEnum('notification_type', NOTIFICATION_TYPES);
export const notificationSide = pgEnum('notification_side', ['customer', 'business']);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: uuid()
      .notNull()
      .references(() => users.id),
    side: notificationSide().notNull(),
    type: notificationType().notNull(),
    ...businessIdColumn,
    bookingId: uuid().references(() => bookings.id),
    title: text().notNull(),
    body: text().notNull(),
    /** The customers, contacts and staff members whom the text may name. Erasure searches it. */
    namedPersonIds: uuid().array().notNull(),
    ...createdAtColumn,
    readAt: timestamp(INSTANT),
  },
  (table) => [
    index().on(table.recipientId, table.side, table.createdAt, table.id),
    index()
      .on(table.recipientId, table.side)
      .where(sql`read_at IS NULL`),
    index().on(table.businessId),
    index().using('gin', table.namedPersonIds),
  ],
);

/** One row for each reminder, written in the transaction that stores its notification. */
export const sentReminders = pgTable(
  'sent_reminders',
  {
    ...customerIdColumn,
    /** The booking's id or, for a card, its business's id. */
    subjectId: uuid().notNull(),
    /** The business-local date of the booking or the expiry. Another date gets another reminder. */
    dueDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.customerId, table.subjectId, table.dueDate] })],
);

export type NotificationRow = typeof notifications.$inferSelect;

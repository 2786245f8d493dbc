import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { NOTIFICATION_TYPES } from '../../notifications/notification-type.js';
import { createdAtColumn, INSTANT } from '../columns.js';
import { bookings } from './bookings.js';
import { businessIdColumn } from './businesses.js';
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
    index().using('gin', table.namedPersonIds),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;

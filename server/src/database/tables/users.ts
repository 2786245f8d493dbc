import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, INSTANT, searchNameColumn } from '../columns.js';
import { photos } from './photos.js';

export const userRole = pgEnum('user_role', ['customer', 'owner', 'staff']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text(),
    ...searchNameColumn,
    photoId: uuid().references(() => photos.id),
    role: userRole(),
    remindersEnabled: boolean().notNull().default(true),
    ...createdAtColumn,
    deletedAt: timestamp(INSTANT),
  },
  (table) => [index().on(table.photoId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: timestamp(INSTANT).notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.userId)],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  targetHash: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

export type UserRow = typeof users.$inferSelect;

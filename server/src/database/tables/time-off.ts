import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, INSTANT, requestHashColumn } from '../columns.js';
import { businessIdColumn } from './businesses.js';
import { staffMembers } from './staff.js';

/** A `[start, end)` range without slots: time off, blocked time or a closure. */
export const timeOff = pgTable(
  'time_off',
  {
    id: uuid().primaryKey(),
    ...businessIdColumn,
    /** Null for a closure, which applies to every member. */
    staffId: uuid().references(() => staffMembers.id),
    label: text().notNull(),
    start: timestamp('start_at', INSTANT).notNull(),
    end: timestamp('end_at', INSTANT).notNull(),
    isAllDay: boolean().notNull(),
    ...requestHashColumn,
    ...createdAtColumn,
  },
  (table) => [
    check('time_off_range', sql`start_at < end_at`),
    index().on(table.businessId, table.end),
  ],
);

export type TimeOffRow = typeof timeOff.$inferSelect;

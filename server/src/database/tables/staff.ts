import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Permission } from '../../access/permissions.js';
import type { HoursInterval } from '../../businesses/hours.js';
import { createdAtColumn } from '../columns.js';
import { businessIdColumn } from './businesses.js';
import { users } from './users.js';

export const staffMembers = pgTable(
  'staff_members',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...businessIdColumn,
    userId: uuid().references(() => users.id),
    displayName: text().notNull(),
    permissions: text().array().$type<Permission[]>().notNull(),
    active: boolean().notNull().default(true),
    acceptsBookings: boolean().notNull().default(true),
    position: integer().notNull(),
    /** Null means the business's hours. */
    hours: jsonb().$type<HoursInterval[]>(),
    /** Null means every service. */
    serviceIds: uuid().array(),
    /** Null for the owner, who is created with the business. */
    requestHash: text(),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.businessId, table.position),
    uniqueIndex().on(table.userId, table.businessId),
  ],
);

export type StaffMemberRow = typeof staffMembers.$inferSelect;

import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  pgView,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, INSTANT, requestHashColumn, searchNameColumn } from '../columns.js';
import { businessIdColumn } from './businesses.js';
import { staffMembers } from './staff.js';
import { users } from './users.js';

export const customerIdColumn = {
  customerId: uuid()
    .notNull()
    .references(() => users.id),
};

/** One row for each user with a visit or booking at a business. */
export const businessCustomers = pgTable(
  'business_customers',
  {
    ...businessIdColumn,
    ...customerIdColumn,
    /**
     * The user's `searchName`, or null once the account is deleted. Triggers in the SQL migrations
     * maintain this copy, which lets one index sort and search a business's customers.
     */
    searchName: text(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.customerId] }),
    index().on(table.businessId, table.searchName, table.customerId),
    index().on(table.customerId),
  ],
);

/** Everything that a business may read about a customer. Business code joins this, never `users`. */
export const customerProfiles = pgView('customer_profiles', {
  businessId: uuid('business_id').notNull(),
  id: uuid('id').notNull(),
  name: text('name').notNull(),
  searchName: text('search_name').notNull(),
  photoId: uuid('photo_id'),
  isDeleted: boolean('is_deleted').notNull(),
}).as(sql`SELECT business_customers.business_id, users.id,
  coalesce(users.name, 'Deleted customer') AS name, users.search_name, users.photo_id,
  users.deleted_at IS NOT NULL AS is_deleted
FROM business_customers JOIN users ON users.id = business_customers.customer_id`);

export const contacts = pgTable(
  'contacts',
  {
    id: uuid().primaryKey(),
    ...businessIdColumn,
    name: text().notNull(),
    ...searchNameColumn,
    phone: text(),
    notes: text(),
    ...requestHashColumn,
    ...createdAtColumn,
    deletedAt: timestamp(INSTANT),
  },
  (table) => [
    index()
      .on(table.businessId, table.searchName, table.id)
      .where(sql`deleted_at IS NULL`),
    uniqueIndex().on(table.businessId, table.phone),
  ],
);

export const clientNotes = pgTable(
  'client_notes',
  {
    id: uuid().primaryKey(),
    ...businessIdColumn,
    customerId: uuid().references(() => users.id),
    contactId: uuid().references(() => contacts.id),
    text: text().notNull(),
    authorStaffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    ...requestHashColumn,
    ...createdAtColumn,
    editedAt: timestamp(INSTANT),
  },
  (table) => [index().on(table.customerId, table.businessId), index().on(table.contactId)],
);

export type ContactRow = typeof contacts.$inferSelect;
export type ClientNoteRow = typeof clientNotes.$inferSelect;

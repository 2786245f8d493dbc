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
  { ...businessIdColumn, ...customerIdColumn },
  (table) => [
    primaryKey({ columns: [table.businessId, table.customerId] }),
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
    index().on(table.businessId, table.searchName, table.id),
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
  },
  (table) => [index().on(table.customerId, table.businessId), index().on(table.contactId)],
);

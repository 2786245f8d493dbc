import { index, jsonb, pgEnum, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, INSTANT, requestHashColumn } from '../columns.js';
import { businessIdColumn, type ServiceSnapshot } from './businesses.js';
import { contacts } from './clients.js';
import { staffMembers } from './staff.js';
import { users } from './users.js';

export const bookingStatus = pgEnum('booking_status', [
  'booked',
  'rescheduled',
  'cancelled',
  'done',
  'no_show',
]);

/** The `bookings_no_overlap` exclusion constraint is in the SQL migrations; Drizzle cannot declare it. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    ...businessIdColumn,
    customerId: uuid().references(() => users.id),
    contactId: uuid().references(() => contacts.id),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    services: jsonb().$type<ServiceSnapshot[]>().notNull(),
    start: timestamp('start_at', INSTANT).notNull(),
    end: timestamp('end_at', INSTANT).notNull(),
    status: bookingStatus().notNull(),
    ...requestHashColumn,
    ...createdAtColumn,
  },
  (table) => [
    // Covers the busy-range query, so that slots are computed from an index-only scan.
    index('bookings_calendar_index').on(
      table.businessId,
      table.start,
      table.end,
      table.staffId,
      table.status,
      table.id,
    ),
    index().on(table.customerId, table.start),
    index().on(table.contactId, table.start),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;

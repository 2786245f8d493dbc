import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn } from '../columns.js';
import { businessCategory, businessIdColumn } from './businesses.js';
import { customerIdColumn } from './clients.js';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...businessIdColumn,
    ...customerIdColumn,
    category: businessCategory().notNull(),
    stars: integer().notNull(),
    text: text().notNull(),
    ...createdAtColumn,
  },
  (table) => [
    check('reviews_stars', sql`stars BETWEEN 1 AND 5`),
    uniqueIndex().on(table.customerId, table.category),
    index().on(table.businessId, table.createdAt, table.id),
  ],
);

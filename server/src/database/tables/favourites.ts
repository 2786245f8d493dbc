import { pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { createdAtColumn } from '../columns.js';
import { businessIdColumn } from './businesses.js';
import { customerIdColumn } from './clients.js';

export const favourites = pgTable(
  'favourites',
  { ...customerIdColumn, ...businessIdColumn, ...createdAtColumn },
  (table) => [primaryKey({ columns: [table.customerId, table.businessId] })],
);

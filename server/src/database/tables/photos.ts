import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytea, createdAtColumn } from '../columns.js';

export const photos = pgTable('photos', {
  id: uuid().primaryKey().defaultRandom(),
  full: bytea().notNull(),
  thumbnail: bytea().notNull(),
  ...createdAtColumn,
});

import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { CATEGORIES } from '../../businesses/category.js';
import type { HoursInterval } from '../../businesses/hours.js';
import { createdAtColumn, cube, INSTANT, requestHashColumn, searchNameColumn } from '../columns.js';
import { photos } from './photos.js';
import { users } from './users.js';

export const businessCategory = pgEnum('business_category', CATEGORIES);

export const businesses = pgTable(
  'businesses',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    ...searchNameColumn,
    /** The names of the active services, one a line. Triggers on `services` maintain it. */
    serviceNames: text().notNull().default(''),
    /** What Discover searches. Typed text has no line break, so a match never spans two names. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(name || chr(10) || service_names)`),
    category: businessCategory().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The pin on the unit sphere: straight-line order equals great-circle order. */
    location: cube()
      .notNull()
      .generatedAlwaysAs(sql`to_unit_sphere(lat, lng)`),
    timeZone: text().notNull(),
    hours: jsonb().$type<HoursInterval[]>().notNull(),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** The number of reviews with 1 to 5 stars. */
    starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
    ...requestHashColumn,
    ...createdAtColumn,
    closedAt: timestamp(INSTANT),
  },
  (table) => [
    index().on(table.ownerId),
    index()
      .using('gist', table.location)
      .where(sql`closed_at IS NULL`),
    index()
      .using('gist', table.category, table.location)
      .where(sql`closed_at IS NULL`),
    index()
      .on(table.searchName, table.id)
      .where(sql`closed_at IS NULL`),
    index()
      .on(table.category, table.searchName, table.id)
      .where(sql`closed_at IS NULL`),
    // Writes are rare, and a pending list would make every search scan it.
    index()
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with({ fastupdate: false })
      .where(sql`closed_at IS NULL`),
  ],
);

export const businessIdColumn = {
  businessId: uuid()
    .notNull()
    .references(() => businesses.id),
};

export const services = pgTable(
  'services',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...businessIdColumn,
    name: text().notNull(),
    ...searchNameColumn,
    priceCents: integer().notNull(),
    minutes: integer().notNull(),
    active: boolean().notNull().default(true),
    position: integer().notNull(),
    /** Null for a service that was created with its business. */
    requestHash: text(),
  },
  (table) => [index().on(table.businessId, table.position)],
);

export const businessPhotos = pgTable(
  'business_photos',
  {
    photoId: uuid()
      .primaryKey()
      .references(() => photos.id, { onDelete: 'cascade' }),
    ...businessIdColumn,
    position: integer().notNull(),
  },
  (table) => [index().on(table.businessId, table.position)],
);

export type BusinessRow = typeof businesses.$inferSelect;
export type ServiceRow = typeof services.$inferSelect;

/** A service as it was when a booking or charge was made. */
export type ServiceSnapshot = Pick<ServiceRow, 'id' | 'name' | 'priceCents' | 'minutes'>;

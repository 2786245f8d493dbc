import { sql } from 'drizzle-orm';
import { customType, text, timestamp } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const cube = customType<{ data: string }>({ dataType: () => 'cube' });

/** Options of every timestamp column. Millisecond precision round-trips through `Date`. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

export const createdAtColumn = { createdAt: timestamp(INSTANT).notNull() };

/** The table's `name` in lower case and without accents, for searching and sorting. */
export const searchNameColumn = {
  searchName: text()
    .notNull()
    .generatedAlwaysAs(sql`normalize_search_text(coalesce(name, ''))`),
};

/** Identifies the request that created a row with a client-generated id. See `idempotency.ts`. */
export const requestHashColumn = { requestHash: text().notNull() };

import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { InstantKey } from '../http/pagination.js';

/** Sorts before every id. */
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Returns the row of a statement that always yields one, such as `INSERT ... RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('rows must contain one row, received 0');
  return row;
}

/** Selects an instant as epoch milliseconds, which JSON carries without parsing a date. */
export function toEpochMs(instant: SQLWrapper): SQL<number> {
  return sql`(date_part('epoch', ${instant}) * 1000)::bigint`;
}

/** Builds one JSON object from `columns`, with the same keys. */
export function buildJsonObject<Row>(columns: Record<keyof Row, SQLWrapper>): SQL<Row> {
  const pairs = Object.entries<SQLWrapper>(columns).map(
    ([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Matches a `searchName` column against typed text, ignoring case and accents. */
export function containsSearchText(searchName: SQLWrapper, searchText: string | Placeholder): SQL {
  return sql`${searchName} LIKE to_search_pattern(${searchText})`;
}

/** The keyset condition of a list ordered by `instant` and `id`, both descending. */
export function isBeforeKey(
  instant: SQLWrapper,
  id: SQLWrapper,
  key: InstantKey | undefined,
): SQL | undefined {
  return key && sql`(${instant}, ${id}) < (${key[0]}, ${key[1]})`;
}

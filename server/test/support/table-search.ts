import { sql } from 'drizzle-orm';
import type { TestServer } from './test-server.js';

/** Returns the tables, of every schema, with a row whose text contains `text` in any letter case. */
export async function listTablesContaining({ database }: TestServer, text: string) {
  const { rows: tables } = await database.execute<{ name: string }>(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`);
  const searches = tables.map(
    ({ name }) => sql`SELECT ${name} AS name WHERE EXISTS (
      SELECT FROM ${sql.raw(name)} AS row WHERE strpos(lower(row::text), lower(${text})) > 0)`,
  );
  const { rows } = await database.execute<{ name: string }>(sql.join(searches, sql` UNION ALL `));
  return rows.map(({ name }) => name.replace('public.', ''));
}

/** Returns a checksum of the rows of each table, except the rate limit counters. */
export async function getTableChecksums({ database }: TestServer) {
  const { rows: tables } = await database.execute<{ name: string }>(sql`
    SELECT tablename AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'rate_limits' ORDER BY name`);
  const sums = tables.map(
    ({ name }) => sql`SELECT ${name} AS name, sum(hashtextextended(row::text, 0)) AS checksum
      FROM ${sql.identifier(name)} AS row`,
  );
  const { rows } = await database.execute(sql.join(sums, sql` UNION ALL `));
  return Object.fromEntries(rows.map(({ name, checksum }) => [name, checksum]));
}

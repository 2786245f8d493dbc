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

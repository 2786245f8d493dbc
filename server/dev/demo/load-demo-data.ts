import { sql } from 'drizzle-orm';
import { Database } from '../../src/database/database.js';
import { users } from '../../src/database/tables/users.js';
import { createDevServer, type DevServer } from '../create-dev-server.js';
import { getDatabaseName } from '../databases.js';
import { createDemoData } from './create-demo-data.js';

/** Exists only during the load, so finding it means that a load was interrupted. */
export const LOAD_MARKER_TABLE = 'demo_load_in_progress';

async function loadIntoEmptyDatabase(server: DevServer, databaseName: string): Promise<void> {
  const database = server.app.get(Database);
  const markers = await database.execute(
    sql`SELECT FROM pg_tables WHERE tablename = ${LOAD_MARKER_TABLE}`,
  );
  if (markers.rows.length > 0) {
    throw new Error(
      `The demo data in database ${databaseName} is incomplete because its load was interrupted. Drop it (dropdb ${databaseName}) and start again.`,
    );
  }
  if ((await database.$count(users)) > 0) return;

  console.log('Loading demo data. This happens once and takes about 30 seconds.');
  await database.execute(sql`CREATE TABLE ${sql.identifier(LOAD_MARKER_TABLE)} ()`);
  await createDemoData(server);
  await database.execute(sql`DROP TABLE ${sql.identifier(LOAD_MARKER_TABLE)}`);
}

/** Loads the demo data as of `now`, unless the database already has users. */
export async function loadDemoDataOnce(databaseUrl: string, now?: Date): Promise<void> {
  // Thousands of small transactions need not each wait for the disk: the marker detects a crash.
  const loadUrl = new URL(databaseUrl);
  loadUrl.searchParams.set('options', '-c synchronous_commit=off');
  const server = await createDevServer({ databaseUrl: loadUrl.href });
  server.clock.setNow(now);
  await server.app.init();
  try {
    await loadIntoEmptyDatabase(server, getDatabaseName(databaseUrl));
  } finally {
    await server.close();
  }
}

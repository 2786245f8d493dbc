import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { Client, DatabaseError } from 'pg';

/** Relative to `server/`, the working directory of its npm scripts. */
const MIGRATIONS_DIRECTORY = 'migrations';
const UNDEFINED_TABLE_SQLSTATE = '42P01';

const silentLogger = new Logger(() => () => undefined);

export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    // Serializes concurrent migrators. Closing the connection releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('tenora_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
    await migrateJobQueue({ connectionString: databaseUrl, logger: silentLogger });
  });
}

async function countAppliedMigrations(client: Client): Promise<number> {
  try {
    return (await client.query('SELECT FROM drizzle.__drizzle_migrations')).rowCount ?? 0;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) return 0;
    throw error;
  }
}

/** Accepts a database that is ahead, so that the previous release can restart during an upgrade. */
export async function assertMigrated(databaseUrl: string): Promise<void> {
  const expectedCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  const appliedCount = await runWithClient(databaseUrl, countAppliedMigrations);
  if (appliedCount < expectedCount) {
    throw new Error(
      `DATABASE_URL has ${appliedCount} of ${expectedCount} migrations. Run npm run db:migrate.`,
    );
  }
}

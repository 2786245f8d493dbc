import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { Client } from 'pg';

const silentLogger = new Logger(() => () => undefined);

/** Applies the pending migrations of `migrationsDirectory`, which is relative to `server/`. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory = 'migrations',
): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    // Serializes concurrent migrators. Closing the connection releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('tenora_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
    await migrateJobQueue({ connectionString: databaseUrl, logger: silentLogger });
  } finally {
    await client.end();
  }
}

import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool, type QueryConfig } from 'pg';
import { Config } from '../config/config.js';
import { AppLogger } from '../logging/app-logger.js';
import { Database } from './database.js';
import { TransactionManager } from './transaction-manager.js';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the row locks of an instance that froze or lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
/** A new connection has to plan every prepared statement again, so idle ones are kept for a while. */
const IDLE_CONNECTION_TIMEOUT_MS = 600_000;
/**
 * Compiling a plan takes longer than any of these queries runs, and the default page cost assumes
 * spinning disks, which makes the planner sort whole ranges instead of following an index.
 */
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

function createPool(config: Config, logger: AppLogger): Pool {
  const pool = new Pool({
    connectionString: config.databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a lost connection (idle or checked out) terminates the process.
  pool.on('error', (error) => logger.logConnectionError(error, 'idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.logConnectionError(error, 'database connection failed'));
  });
  return pool;
}

/**
 * Drizzle binds a prepared statement to one client. This client forwards each query to the current
 * transaction, so a statement prepared once works both inside and outside transactions.
 */
function createDatabase(transactions: TransactionManager): Database {
  const client = {
    query: (query: QueryConfig, values: unknown[]) => transactions.getClient().query(query, values),
  };
  return drizzle({ client: client as Pool, casing: 'snake_case' });
}

@Global()
@Module({
  providers: [
    { provide: Pool, inject: [Config, AppLogger], useFactory: createPool },
    { provide: Database, inject: [TransactionManager], useFactory: createDatabase },
    TransactionManager,
  ],
  exports: [Pool, Database, TransactionManager],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}

import { randomBytes, randomInt } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { ApiClient } from '../../dev/api-client.js';
import {
  createDevServer,
  type DevServer,
  type DevServerOptions,
} from '../../dev/create-dev-server.js';
import { createDatabase, dropDatabase } from '../../dev/databases.js';
import { Database } from '../../src/database/database.js';
import { sessions } from '../../src/database/tables/users.js';
import { JobScheduler } from '../../src/jobs/job-scheduler.js';

/** A Monday, 08:00 in New York. Every test starts at this time. */
export const DEFAULT_NOW = '2027-02-01T08:00:00-05:00';

export interface TestServer extends DevServer {
  url: string;
  databaseUrl: string;
  database: Database;
}

/** Gives the calling file a listening server on its own copy of the migrated database. */
export function useTestServer(options: Omit<DevServerOptions, 'databaseUrl'> = {}): TestServer {
  const databaseName = `${inject('templateDatabaseName')}_${randomBytes(4).toString('hex')}`;
  const server = {} as TestServer;

  beforeAll(async () => {
    const databaseUrl = await createDatabase(databaseName, inject('templateDatabaseName'));
    const devServer = await createDevServer({ databaseUrl, ...options });
    await devServer.app.listen(0, '127.0.0.1');
    Object.assign(server, devServer, {
      databaseUrl,
      url: await devServer.app.getUrl(),
      database: devServer.app.get(Database),
    });
  });
  beforeEach(() => server.clock.setNow(DEFAULT_NOW));
  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseName);
  });
  return server;
}

export function createLoopbackAddress() {
  return `127.${randomInt(1, 256)}.${randomInt(256)}.${randomInt(1, 255)}`;
}

/** A signed-out client with its own simulated loopback address, so tests share no rate limit. */
export function createAnonymousClient(server: TestServer) {
  return new ApiClient(server.app, undefined, createLoopbackAddress());
}

/** Moves the clock by any distance without letting sessions reach their idle timeout. */
export async function setNowKeepingSessions(server: TestServer, now: Date | string) {
  server.clock.setNow(now);
  await server.database.update(sessions).set({ lastUsedAt: server.clock.getNow() });
}

export function runJob(server: TestServer, jobName: string) {
  return server.app.get(JobScheduler).runJob(jobName);
}

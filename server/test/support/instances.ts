import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { type AddressInfo, createServer as createTcpServer } from 'node:net';
import { json } from 'node:stream/consumers';
import { inject, onTestFinished } from 'vitest';
import { createDevServer, type DevServerOptions } from '../../dev/create-dev-server.js';
import { createDatabase, dropDatabase } from '../../dev/databases.js';
import { Database } from '../../src/database/database.js';
import { AppLogger } from '../../src/logging/app-logger.js';
import { DEFAULT_NOW, type TestServer } from './test-server.js';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 50 };

/** Creates a database without tables, which is dropped when the test ends. */
export function createEmptyDatabase() {
  const databaseName = `${inject('templateDatabaseName')}_${randomBytes(4).toString('hex')}`;
  onTestFinished(() => dropDatabase(databaseName));
  return createDatabase(databaseName);
}

/** Starts another listening instance, which keeps its log entries and closes with the test. */
export async function startInstance(options: DevServerOptions) {
  const logEntries: Record<string, unknown>[] = [];
  const logger = new AppLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) });
  const devServer = await createDevServer({ logger, ...options });
  onTestFinished(() => devServer.close());
  devServer.clock.setNow(DEFAULT_NOW);
  await devServer.app.listen(0, '127.0.0.1');
  const instance: TestServer = {
    ...devServer,
    databaseUrl: options.databaseUrl,
    url: await devServer.app.getUrl(),
    database: devServer.app.get(Database),
  };
  return { ...instance, logEntries };
}

/** A loopback SMS gateway that keeps each message and answers through `respond`. */
export async function startSmsGateway(
  respond: (response: ServerResponse) => unknown = (response) => response.end(),
) {
  const messages: { to: string; text: string }[] = [];
  const gateway = createServer(async (request, response) => {
    messages.push((await json(request)) as { to: string; text: string });
    respond(response);
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`, messages };
}

/** A loopback SMTP server that refuses every connection in its greeting. */
export async function startFailingSmtpServer() {
  const smtpServer = createTcpServer((socket) => socket.end('421 Service not available\r\n'));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtpServer.close());
  return `smtp://127.0.0.1:${(smtpServer.address() as AddressInfo).port}`;
}

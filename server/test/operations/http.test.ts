import { describe, expect, it, onTestFinished } from 'vitest';
import { loadConfig } from '../../src/config/config.js';
import { createServer } from '../../src/create-server.js';
import { rateLimits } from '../../src/database/tables/infrastructure.js';
import { AppLogger } from '../../src/logging/app-logger.js';
import { startInstance } from '../support/instances.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';
import { PRODUCTION_ENVIRONMENT } from './production-environment.js';

const server = useTestServer();

describe('a response', () => {
  it.each(['/health', '/me', '/unknown'])('to %s has the security headers', async (path) => {
    const { headers } = await createAnonymousClient(server).get(path);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

  it('has the request id of its log entry', async () => {
    const instance = await startInstance({ databaseUrl: server.databaseUrl });

    const { headers } = await createAnonymousClient(instance).get('/health');

    expect(headers['x-request-id']).toMatch(/^[\da-f-]{36}$/);
    expect(instance.logEntries.at(-1)).toMatchObject({
      reqId: headers['x-request-id'],
      route: '/health',
      status: 200,
    });
  });
});

describe('TRUST_PROXY', () => {
  it.each([
    ['', '127.0.0.1'],
    ['1', '198.51.100.2'],
    ['2', '198.51.100.1'],
    ['127.0.0.1', '198.51.100.2'],
    ['127.0.0.0/8, 198.51.100.2', '198.51.100.1'],
    ['192.0.2.1', '127.0.0.1'],
  ])('"%s" counts rate limits against %s', async (trustProxy, expectedAddress) => {
    const app = await createServer({
      config: loadConfig({
        ...PRODUCTION_ENVIRONMENT,
        DATABASE_URL: server.databaseUrl,
        TRUST_PROXY: trustProxy,
      }),
      clock: server.clock,
      logger: new AppLogger('warn'),
    });
    onTestFinished(() => app.close());
    await app.init();
    await server.database.delete(rateLimits);

    await app.inject({
      method: 'POST',
      url: '/invites/redeem',
      body: { code: 'ABCD2345' },
      headers: { 'X-Forwarded-For': '198.51.100.1, 198.51.100.2' },
    });

    expect(await server.database.select().from(rateLimits)).toMatchObject([
      { key: `invalidInvitesByIp:${expectedAddress}` },
    ]);
  });
});

import type { ServerResponse } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createOperatorInvite } from '../../dev/dev-accounts.js';
import { startLocalSmtpServer } from '../../dev/local-smtp-server.js';
import { createUniqueEmail } from '../support/fixtures.js';
import { createEmptyDatabase, startSmsGateway, WAIT_OPTIONS } from '../support/instances.js';
import { useProductionBuild } from '../support/production-build.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';
import { PRODUCTION_ENVIRONMENT } from './production-environment.js';

const server = useTestServer();
const { runScript, startServer } = useProductionBuild();

async function buildEnvironment(overrides = {}) {
  const smtpServer = await startLocalSmtpServer(server.outbox);
  onTestFinished(smtpServer.close);
  return {
    ...PRODUCTION_ENVIRONMENT,
    DATABASE_URL: server.databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',

    SMTP_URL: smtpServer.url,

    ...overrides,
  };
}

function postJson(url: string, body: object) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function signUpAndGetAccount(url: string, target: string, code: string | undefined) {
  const inviteCode = await createOperatorInvite(server.app);
  const { token } = await (
    await postJson(`${url}/auth/verify`, { target, code, inviteCode })
  ).json();
  return (await fetch(`${url}/me`, { headers: { Authorization: `Bearer ${token}` } })).json();
}

describe('the production entry point', () => {
  it('signs a user in over SMTP', async () => {
    const { url } = await startServer(await buildEnvironment());
    const email = createUniqueEmail();

    await postJson(`${url}/auth/request`, { email });

    expect(
      await signUpAndGetAccount(url, email, server.outbox.findLatestCode(email)),
    ).toMatchObject({ email });
  });

  it('signs a user in through the SMS gateway', async () => {
    const gateway = await startSmsGateway();
    const { url } = await startServer(await buildEnvironment({ SMS_GATEWAY_URL: gateway.url }));

    await postJson(`${url}/auth/request`, { phone: '+1 212 555 0142' });

    const [{ to, text }] = gateway.messages;
    expect(await signUpAndGetAccount(url, to, text.slice(0, 6))).toMatchObject({
      phone: '+12125550142',
    });
  });

  it('finishes a request in progress after SIGTERM, then exits with status 0', async () => {
    const heldResponses: ServerResponse[] = [];
    const gateway = await startSmsGateway((response) => heldResponses.push(response));
    const { url, child, result } = await startServer(
      await buildEnvironment({ SMS_GATEWAY_URL: gateway.url }),
    );
    const request = postJson(`${url}/auth/request`, { phone: '+12125550143' });
    await vi.waitUntil(() => heldResponses.length === 1, WAIT_OPTIONS);

    child.kill('SIGTERM');
    await vi.waitFor(
      () => expect(fetch(`${url}/health`)).rejects.toThrow('fetch failed'),
      WAIT_OPTIONS,
    );
    heldResponses[0].end();

    expect((await request).status).toBe(200);
    expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it('refuses to start without its secret', async () => {
    const result = await runScript(
      'main.js',
      await buildEnvironment({ AUTH_CODE_SECRET: undefined }),
    );

    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'Invalid configuration: AUTH_CODE_SECRET is required\n',
    });
  });

  it('refuses to start on a database that lacks migrations', async () => {
    const environment = await buildEnvironment({ DATABASE_URL: await createEmptyDatabase() });

    const { exitCode, stderr } = await runScript('main.js', environment);

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^DATABASE_URL has 0 of \d+ migrations\. Run npm run db:migrate\.\n$/);
  });
});

describe('db:migrate', () => {
  it('succeeds in each of three concurrent runs on an empty database', async () => {
    const environment = { DATABASE_URL: await createEmptyDatabase() };

    const results = await Promise.all(
      [1, 2, 3].map(() => runScript('commands/migrate.js', environment)),
    );

    expect(results).toEqual(
      Array(3).fill({ exitCode: 0, stdout: 'All migrations are applied.\n', stderr: '' }),
    );
  });
});

describe('invites:create', () => {
  function createInvites(count: string) {
    return runScript('commands/create-invites.js', { DATABASE_URL: server.databaseUrl }, [
      '--count',
      count,
    ]);
  }

  it('prints one valid code a line', async () => {
    const { stdout } = await createInvites('2');

    const client = createAnonymousClient(server);
    const responses = await Promise.all(
      stdout
        .trim()
        .split('\n')
        .map((code) => client.post('/invites/redeem', { code })),
    );
    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  it('refuses a count that is not a positive integer', async () => {
    expect(await createInvites('ten')).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: '--count must be an integer between 1 and 1000, received ten\n',
    });
  });
});

import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { ApiClient, requireBody } from '../../dev/api-client.js';
import { assertMigrated } from '../../src/database/migrate-database.js';
import { type BusinessAndCustomer, createBusinessAndCustomer } from '../support/fixtures.js';
import { createEmptyDatabase, startInstance } from '../support/instances.js';
import { payOnConsecutiveDays } from '../support/loyalty-fixtures.js';
import { type TestServer, useTestServer } from '../support/test-server.js';

const server = useTestServer();
const runProgram = promisify(execFile);

/** The commands of docs/backup.md. */
async function dumpAndRestore(sourceUrl: string, destinationUrl: string) {
  const directory = await mkdtemp(join(tmpdir(), 'tenora-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = join(directory, 'tenora.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);
  await runProgram('pg_restore', [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    `--dbname=${destinationUrl}`,
    dumpPath,
  ]);
}

async function readCardsAndSales({ app }: TestServer, { business, customer }: BusinessAndCustomer) {
  const salesQuery = { period: 'month', date: '2027-02-01' };
  return {
    cards: await requireBody(new ApiClient(app, customer.token).get('/cards')),
    sales: await requireBody(
      new ApiClient(app, business.owner.token).get(`/businesses/${business.id}/sales`, salesQuery),
    ),
  };
}

it('returns the same cards and sales from a restored dump', async () => {
  const fixture = await createBusinessAndCustomer(server);
  await payOnConsecutiveDays(server, fixture, Array(12).fill(2500));
  const databaseUrl = await createEmptyDatabase();

  await dumpAndRestore(server.databaseUrl, databaseUrl);

  await assertMigrated(databaseUrl);
  const restoredInstance = await startInstance({ databaseUrl });
  restoredInstance.clock.setNow(server.clock.getNow());
  const restored = await readCardsAndSales(restoredInstance, fixture);
  expect(restored).toEqual(await readCardsAndSales(server, fixture));
  expect(restored).toMatchObject({
    cards: { items: [{ count: 2, rewards: [{ capCents: 2500 }] }] },
    sales: { totalCents: 30_000 },
  });
});

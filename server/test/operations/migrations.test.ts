import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { ApiClient, requireBody } from '../../dev/api-client.js';
import {
  assertMigrated,
  migrateDatabase,
  runWithClient,
} from '../../src/database/migrate-database.js';
import { createEmptyDatabase, startInstance } from '../support/instances.js';

const FIRST_MIGRATION_WITH_TABLES = '0001_create_tables';
const BUSINESS_PATH = '/businesses/00000000-0000-4000-8000-000000000003';

/** Returns a copy of the migrations directory whose journal ends at `lastTag`. */
async function copyMigrationsUpTo(lastTag: string) {
  const directory = await mkdtemp(join(tmpdir(), 'tenora-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp('migrations', directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.filter(({ tag }) => tag <= lastTag);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  return directory;
}

it('serves the data of the first schema after every later migration', async () => {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl, await copyMigrationsUpTo(FIRST_MIGRATION_WITH_TABLES));
  const insertStatements = await readFile(
    new URL('first-schema-data.sql', import.meta.url),
    'utf8',
  );
  await runWithClient(databaseUrl, (client) => client.query(insertStatements));
  await expect(assertMigrated(databaseUrl)).rejects.toThrow('DATABASE_URL has 2 of');

  await migrateDatabase(databaseUrl);

  await assertMigrated(databaseUrl);
  const { app } = await startInstance({ databaseUrl });
  const [owner, customer] = [
    new ApiClient(app, 'owner-token'),
    new ApiClient(app, 'customer-token'),
  ];
  expect(await requireBody(customer.get('/cards'))).toMatchObject({
    items: [{ count: 0, rewards: [{ capCents: 2500 }] }],
  });
  expect(await requireBody(customer.get('/bookings'))).toMatchObject({
    items: [{ start: '2027-02-02T10:00:00-05:00' }],
  });
  expect(
    await requireBody(owner.get(`${BUSINESS_PATH}/sales`, { period: 'month', date: '2027-01-15' })),
  ).toMatchObject({ totalCents: 2500 });
  expect(await requireBody(owner.get(`${BUSINESS_PATH}/clients`))).toMatchObject({
    items: [{ name: 'Sam Ortiz' }, { name: 'Walter Reed' }],
  });
});

import { execFileSync, spawn } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { loadAppBenchmarkData } from './app-benchmark-data.js';
import {
  createDatabase,
  dropDatabase,
  getSiblingDatabaseUrl,
  hasDatabase,
  renameDatabase,
} from './databases.js';

// Runs the dev server for browser tests, on a free port and a database that is dropped afterwards.

function hashDirectories(directories: string[]): string {
  const hash = createHash('sha256').update(process.env.DEMO_NOW ?? '');
  for (const directory of directories) {
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
      /\.(sql|ts)$/.test(name),
    );
    for (const fileName of fileNames.toSorted())
      hash.update(readFileSync(path.join(directory, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

/** Loading the demo data is slow, so it is kept in a template until it or the schema changes. */
async function prepareDemoTemplate(scratchName: string): Promise<string> {
  const templateName = `tenora_demo_${hashDirectories(['migrations', 'dev/demo'])}`;
  if (await hasDatabase(templateName)) return templateName;

  const env = { ...process.env, DATABASE_URL: getSiblingDatabaseUrl(scratchName) };
  execFileSync(process.execPath, ['dist-dev/dev/prepare-database.js'], { env, stdio: 'inherit' });
  // A concurrent run may have finished the same template first.
  if (await hasDatabase(templateName)) await dropDatabase(scratchName);
  else await renameDatabase(scratchName, templateName);
  return templateName;
}

async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const { values } = parseArgs({
  options: { demo: { type: 'boolean' }, 'app-benchmark': { type: 'boolean' } },
});
const databaseName = `tenora_test_${randomBytes(4).toString('hex')}`;
const databaseUrl = await createDatabase(
  databaseName,
  values.demo ? await prepareDemoTemplate(databaseName) : undefined,
);
await migrateDatabase(databaseUrl);
if (values['app-benchmark']) await loadAppBenchmarkData(databaseUrl);

const env = { ...process.env, DATABASE_URL: databaseUrl, PORT: String(await findFreePort()) };
const server = spawn(process.execPath, ['dist-dev/dev/main.js'], { env, stdio: 'inherit' });
process.on('SIGTERM', () => server.kill());
await once(server, 'exit');
await dropDatabase(databaseName);

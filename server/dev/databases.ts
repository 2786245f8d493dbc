import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://tenora:tenora@localhost:5432/tenora_dev';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the address of another database on the server of `DATABASE_URL`. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQuery(text: string, values: string[] = []): Promise<number> {
  const client = new Client({ connectionString: getSiblingDatabaseUrl('postgres') });
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const { host, username } = new URL(getDevDatabaseUrl());
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${message || code}). Start it, or set DATABASE_URL to a role that can create databases.`,
    );
  }
  try {
    return (await client.query(text, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  return (await runAdminQuery('SELECT 1 FROM pg_database WHERE datname = $1', [databaseName])) > 0;
}

/** Creates an empty UTF-8 database, or a copy of `templateName`, and returns its address. */
export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  await runAdminQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return getSiblingDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`);
}

export async function renameDatabase(databaseName: string, newName: string): Promise<void> {
  await runAdminQuery(
    `ALTER DATABASE ${escapeIdentifier(databaseName)} RENAME TO ${escapeIdentifier(newName)}`,
  );
}

import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = `tenora_test_${randomBytes(4).toString('hex')}`;
  await migrateDatabase(await createDatabase(databaseName));
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}

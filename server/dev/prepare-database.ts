import { migrateDatabase } from '../src/database/migrate-database.js';
import { createDatabase, getDatabaseName, getDevDatabaseUrl, hasDatabase } from './databases.js';
import { getDemoNow } from './demo/demo-now.js';
import { loadDemoDataOnce } from './demo/load-demo-data.js';

try {
  const databaseUrl = getDevDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  if (!(await hasDatabase(databaseName))) await createDatabase(databaseName);
  await migrateDatabase(databaseUrl);
  await loadDemoDataOnce(databaseUrl, getDemoNow());
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

import { loadDatabaseUrl } from '../config/config.js';
import { migrateDatabase } from '../database/migrate-database.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log('All migrations are applied.');
});

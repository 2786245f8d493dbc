export { NodePgDatabase as Database } from 'drizzle-orm/node-postgres';

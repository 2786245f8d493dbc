import { sql } from 'drizzle-orm';
import { contacts, customerProfiles } from '../database/tables/clients.js';

/** A column for a query that left-joins both `customerProfiles` and `contacts`. */
export const isClientDeleted = sql<boolean>`coalesce(${customerProfiles.isDeleted}, ${contacts.deletedAt} IS NOT NULL)`;

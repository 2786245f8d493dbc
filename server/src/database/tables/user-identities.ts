import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.js';

export const identityKind = pgEnum('identity_kind', ['email', 'phone']);

/** The only table with users' phone numbers and e-mail addresses. The linter limits its importers. */
export const userIdentities = pgTable(
  'user_identities',
  {
    target: text().primaryKey(),
    kind: identityKind().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.userId)],
);

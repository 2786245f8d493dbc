import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, INSTANT } from '../columns.js';
import { businesses } from './businesses.js';
import { staffMembers } from './staff.js';
import { users } from './users.js';

export const inviteCodes = pgTable(
  'invite_codes',
  {
    code: text().primaryKey(),
    issuerUserId: uuid().references(() => users.id),
    issuerBusinessId: uuid().references(() => businesses.id),
    /** Set on team invites only, which also have both issuers. */
    staffId: uuid().references(() => staffMembers.id),
    /** The client's id of the request that created a business's invite. */
    requestId: uuid(),
    expiresAt: timestamp(INSTANT),
    usedBy: uuid().references(() => users.id),
    usedAt: timestamp(INSTANT),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.issuerUserId),
    index().on(table.issuerBusinessId, table.createdAt),
    index().on(table.staffId),
    index().on(table.usedBy),
  ],
);

export type InviteCodeRow = typeof inviteCodes.$inferSelect;

import { Injectable } from '@nestjs/common';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Identity } from '../auth/identity.js';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { userIdentities } from '../database/tables/user-identities.js';
import { users } from '../database/tables/users.js';
import { type UserRecord, userRecordColumns } from '../users/users.repository.js';

type AccountRecord = UserRecord & Record<Identity['kind'], string | null>;

function createTargetColumn(kind: Identity['kind']): SQL<string | null> {
  return sql`(SELECT target FROM ${userIdentities} WHERE user_id = users.id AND kind = ${kind})`;
}

@Injectable()
export class AccountRepository {
  private readonly selectAccount = this.database
    .select({
      ...userRecordColumns,
      email: createTargetColumn('email'),
      phone: createTargetColumn('phone'),
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_account');

  constructor(private readonly database: Database) {}

  async getAccount(userId: string): Promise<AccountRecord> {
    return getOnlyRow(await this.selectAccount.execute({ userId }));
  }
}

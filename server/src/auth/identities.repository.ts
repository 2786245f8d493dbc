import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { userIdentities } from '../database/tables/user-identities.js';
import type { Identity } from './identity.js';

@Injectable()
export class IdentitiesRepository {
  private readonly selectIdentities = this.database
    .select({ kind: userIdentities.kind, target: userIdentities.target })
    .from(userIdentities)
    .where(eq(userIdentities.userId, sql.placeholder('userId')))
    .prepare('select_identities');

  constructor(private readonly database: Database) {}

  async findUserId({ target }: Identity): Promise<string | undefined> {
    const [identity] = await this.database
      .select({ userId: userIdentities.userId })
      .from(userIdentities)
      .where(eq(userIdentities.target, target));
    return identity?.userId;
  }

  listIdentities(userId: string): Promise<Identity[]> {
    return this.selectIdentities.execute({ userId });
  }

  async insertIdentity(identity: Identity, userId: string): Promise<void> {
    await this.database.insert(userIdentities).values({ ...identity, userId });
  }
}

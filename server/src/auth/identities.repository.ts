import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { userIdentities } from '../database/tables/user-identities.js';
import type { Identity } from './identity.js';

@Injectable()
export class IdentitiesRepository {
  constructor(private readonly database: Database) {}

  async findUserId({ target }: Identity): Promise<string | undefined> {
    const [identity] = await this.database
      .select({ userId: userIdentities.userId })
      .from(userIdentities)
      .where(eq(userIdentities.target, target));
    return identity?.userId;
  }

  async insertIdentity(identity: Identity, userId: string): Promise<void> {
    await this.database.insert(userIdentities).values({ ...identity, userId });
  }
}

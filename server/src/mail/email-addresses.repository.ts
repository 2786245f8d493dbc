import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { userIdentities } from '../database/tables/user-identities.js';

@Injectable()
export class EmailAddressesRepository {
  constructor(private readonly database: Database) {}

  async findAddressesByUserId(userIds: string[]): Promise<Map<string, string>> {
    const identities = await this.database
      .select()
      .from(userIdentities)
      .where(and(inArray(userIdentities.userId, userIds), eq(userIdentities.kind, 'email')));
    return new Map(identities.map(({ userId, target }) => [userId, target]));
  }
}

import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { sessions, users } from '../database/tables/users.js';
import type { SessionUser } from './principals.js';

@Injectable()
export class SessionsRepository {
  private readonly selectSession = this.database
    .select({
      id: users.id,
      name: users.name,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    // A sign-in that races the account's deletion can leave a session behind.
    .innerJoin(users, and(eq(users.id, sessions.userId), isNull(users.deletedAt)))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session');

  constructor(private readonly database: Database) {}

  async findSession(tokenHash: string): Promise<(SessionUser & { lastUsedAt: Date }) | undefined> {
    const [session] = await this.selectSession.execute({ tokenHash });
    return session;
  }

  async insertSession(tokenHash: string, userId: string, now: Date): Promise<void> {
    await this.database
      .insert(sessions)
      .values({ tokenHash, userId, lastUsedAt: now, createdAt: now });
  }

  async updateLastUsedAt(tokenHash: string, lastUsedAt: Date): Promise<void> {
    await this.database
      .update(sessions)
      .set({ lastUsedAt })
      .where(eq(sessions.tokenHash, tokenHash));
  }

  async deleteSession(tokenHash: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }
}

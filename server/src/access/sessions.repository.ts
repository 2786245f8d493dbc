import { Injectable } from '@nestjs/common';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { sessions, users } from '../database/tables/users.js';
import { createMembershipColumn } from './memberships.repository.js';
import type { Member, SessionUser } from './principals.js';

export interface Session extends SessionUser {
  lastUsedAt: Date;
  /** The user's membership at the requested business. */
  member: Member | null;
}

interface SessionQuery {
  execute: (parameters: Record<string, unknown>) => Promise<Session[]>;
}

@Injectable()
export class SessionsRepository {
  private readonly selectSession = this.prepareQuery('select_session', sql`NULL`);

  private readonly selectMemberSession = this.prepareQuery(
    'select_member_session',
    createMembershipColumn(users.id),
  );

  constructor(private readonly database: Database) {}

  async findSession(tokenHash: string, businessId?: string): Promise<Session | undefined> {
    const query = businessId ? this.selectMemberSession : this.selectSession;
    const [session] = await query.execute({ tokenHash, businessId });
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

  private prepareQuery(name: string, member: SQL<Member | null>): SessionQuery {
    const { tokenHash, lastUsedAt } = sessions;
    // A sign-in that races the account's deletion can leave a session behind.
    const joinsExistingUser = and(eq(users.id, sessions.userId), isNull(users.deletedAt));
    return this.database
      .select({ id: users.id, name: users.name, tokenHash, lastUsedAt, member })
      .from(sessions)
      .innerJoin(users, joinsExistingUser)
      .where(eq(tokenHash, sql.placeholder('tokenHash')))
      .prepare(name);
  }
}

import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { membershipsColumn } from '../access/memberships.repository.js';
import type { Member } from '../access/principals.js';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { type UserRow, users } from '../database/tables/users.js';
import { ProblemError } from '../http/problem.js';

type UserChanges = Partial<
  Pick<UserRow, 'name' | 'role' | 'photoId' | 'remindersEnabled' | 'deletedAt'>
>;

export type UserRecord = Pick<UserRow, 'id' | 'name' | 'role' | 'remindersEnabled' | 'photoId'> & {
  memberships: Member[];
};

/** Selects a `UserRecord` from `users`, for the `userId` placeholder. */
export const userRecordColumns = {
  id: users.id,
  name: users.name,
  role: users.role,
  remindersEnabled: users.remindersEnabled,
  photoId: users.photoId,
  memberships: membershipsColumn,
};

@Injectable()
export class UsersRepository {
  private readonly selectUser = this.database
    .select(userRecordColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_user');

  private readonly selectUserForUpdate = this.database
    .select({ id: users.id, photoId: users.photoId })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)))
    .for('no key update')
    .prepare('select_user_for_update');

  constructor(private readonly database: Database) {}

  async insertUser(createdAt: Date): Promise<UserRow> {
    return getOnlyRow(await this.database.insert(users).values({ createdAt }).returning());
  }

  async getUser(userId: string): Promise<UserRecord> {
    return getOnlyRow(await this.selectUser.execute({ userId }));
  }

  /**
   * Serializes the writes to one user's cards, rewards, invites and account. It is the first lock
   * in the fixed order: user, business, charge, card, booking.
   */
  async lockUser(userId: string): Promise<Pick<UserRow, 'id' | 'photoId'>> {
    const [user] = await this.selectUserForUpdate.execute({ userId });
    if (!user) throw new ProblemError('not_found', `userId ${userId} was deleted`);
    return user;
  }

  /** Like `lockUser`, for a write that also applies to a deleted user. */
  async lockUserIfPresent(userId: string): Promise<void> {
    await this.selectUserForUpdate.execute({ userId });
  }

  async updateUser(userId: string, changes: UserChanges): Promise<void> {
    await this.database
      .update(users)
      .set(changes)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  }
}

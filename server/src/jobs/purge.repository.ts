import { Injectable } from '@nestjs/common';
import { lt, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { Database } from '../database/database.js';
import { notifications, sentReminders } from '../database/tables/notifications.js';
import { oneTimeCodes, sessions } from '../database/tables/users.js';

const BATCH_SIZE = 5000;

@Injectable()
export class PurgeRepository {
  constructor(private readonly database: Database) {}

  deleteCodesExpiredBefore(instant: Date): Promise<void> {
    return this.deleteInBatches(oneTimeCodes, lt(oneTimeCodes.expiresAt, instant));
  }

  deleteSessionsLastUsedBefore(instant: Date): Promise<void> {
    return this.deleteInBatches(sessions, lt(sessions.lastUsedAt, instant));
  }

  deleteNotificationsCreatedBefore(instant: Date): Promise<void> {
    return this.deleteInBatches(notifications, lt(notifications.createdAt, instant));
  }

  deleteSentRemindersDueBefore(localDate: string): Promise<void> {
    return this.deleteInBatches(sentReminders, lt(sentReminders.dueDate, localDate));
  }

  /** Short statements that skip locked rows cannot stall or deadlock a request. */
  private async deleteInBatches(table: PgTable, condition: SQL): Promise<void> {
    let deletedCount: number;
    do {
      const result = await this.database.execute(sql`
        DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
          SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))`);
      deletedCount = result.rowCount ?? 0;
    } while (deletedCount === BATCH_SIZE);
  }
}

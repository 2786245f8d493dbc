import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { oneTimeCodes } from '../database/tables/users.js';

type OneTimeCodeRow = typeof oneTimeCodes.$inferSelect;

@Injectable()
export class OneTimeCodesRepository {
  constructor(private readonly database: Database) {}

  async replaceCode(code: OneTimeCodeRow): Promise<void> {
    await this.database
      .insert(oneTimeCodes)
      .values(code)
      .onConflictDoUpdate({ target: oneTimeCodes.targetHash, set: code });
  }

  async lockCode(targetHash: string): Promise<OneTimeCodeRow | undefined> {
    const [code] = await this.database
      .select()
      .from(oneTimeCodes)
      .where(eq(oneTimeCodes.targetHash, targetHash))
      .for('update');
    return code;
  }

  async incrementFailedAttemptCount(targetHash: string): Promise<void> {
    await this.database
      .update(oneTimeCodes)
      .set({ failedAttemptCount: sql`${oneTimeCodes.failedAttemptCount} + 1` })
      .where(eq(oneTimeCodes.targetHash, targetHash));
  }

  async deleteCode(targetHash: string, codeHash: string): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(oneTimeCodes)
      .where(and(eq(oneTimeCodes.targetHash, targetHash), eq(oneTimeCodes.codeHash, codeHash)));
    return rowCount === 1;
  }
}

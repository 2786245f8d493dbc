import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { timeOff, type TimeOffRow } from '../database/tables/time-off.js';
import type { TimeOffQuery } from './schedules.schemas.js';

export type TimeOffKind = 'time_off' | 'closure';

function hasKind(businessId: string, kind: TimeOffKind): SQL | undefined {
  return and(
    eq(timeOff.businessId, businessId),
    kind === 'closure' ? isNull(timeOff.staffId) : isNotNull(timeOff.staffId),
  );
}

@Injectable()
export class TimeOffRepository {
  constructor(private readonly database: Database) {}

  /** Returns the stored row, which is an earlier one when the id exists. */
  async insertTimeOff(row: TimeOffRow): Promise<TimeOffRow> {
    await this.database.insert(timeOff).values(row).onConflictDoNothing();
    return getOnlyRow(await this.database.select().from(timeOff).where(eq(timeOff.id, row.id)));
  }

  /** Returns the rows that have not ended, soonest first. */
  listTimeOff(
    businessId: string,
    kind: TimeOffKind,
    { staffId, cursor, limit }: TimeOffQuery,
    now: Date,
  ): Promise<TimeOffRow[]> {
    return this.database
      .select()
      .from(timeOff)
      .where(
        and(
          hasKind(businessId, kind),
          gt(timeOff.end, now),
          staffId ? eq(timeOff.staffId, staffId) : undefined,
          cursor && sql`(${timeOff.start}, ${timeOff.id}) > (${cursor[0]}, ${cursor[1]})`,
        ),
      )
      .orderBy(timeOff.start, timeOff.id)
      .limit(limit + 1);
  }

  /** Returns false when the business has no such row. */
  async deleteTimeOff(businessId: string, kind: TimeOffKind, id: string): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(timeOff)
      .where(and(hasKind(businessId, kind), eq(timeOff.id, id)));
    return rowCount === 1;
  }
}

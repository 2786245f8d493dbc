import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { businesses } from '../database/tables/businesses.js';
import { createNotFoundError } from '../http/problem.js';

@Injectable()
export class BusinessLock {
  private readonly selectForUpdate = this.database
    .select({ id: businesses.id })
    .from(businesses)
    .where(and(eq(businesses.id, sql.placeholder('businessId')), isNull(businesses.closedAt)))
    .for('no key update')
    .prepare('select_business_for_update');

  constructor(private readonly database: Database) {}

  /**
   * Serializes the writes to one business's bookings, schedules, team, menu and rating. Read what
   * the write depends on in a later statement: only that one sees the previous holder's commit.
   */
  async lockBusiness(businessId: string): Promise<void> {
    const [business] = await this.selectForUpdate.execute({ businessId });
    if (!business) throw createNotFoundError('businessId', businessId);
  }

  /** Locks in id order, which prevents deadlocks. Closed businesses are locked too. */
  async lockBusinesses(businessIds: string[]): Promise<void> {
    await this.database
      .select({ id: businesses.id })
      .from(businesses)
      .where(inArray(businesses.id, businessIds))
      .orderBy(businesses.id)
      .for('no key update');
  }
}

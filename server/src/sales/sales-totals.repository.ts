import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import type { ServiceSnapshot } from '../database/tables/businesses.js';
import { charges } from '../database/tables/loyalty.js';
import type { InstantRange } from './sales-period.js';

/** The sales of one bucket, one member or one list of services. The other two keys are null. */
export interface SalesGroup {
  bucketIndex: number | null;
  staff: { staffId: string; displayName: string; photoId: string | null } | null;
  services: ServiceSnapshot[] | null;
  totalCents: number;
  saleCount: number;
  discountCents: number;
  redeemedRewardCount: number;
}

const isPaidAtBusiness = sql`business_id = ${sql.placeholder('businessId')} AND status = 'paid'`;
const isInRange = sql`paid_at >= ${sql.placeholder('start')} AND paid_at < ${sql.placeholder('end')}`;

// Reads only the columns of charges_sales_index, so it visits no table page.
const salesGroups = sql`(
  SELECT width_bucket(paid_at, ${sql.placeholder('bucketStarts')}::timestamptz[]) - 1 AS bucket_index,
    staff_id, services_hash, max(paid_at) AS last_paid_at,
    sum(amount_cents) AS total_cents, count(*) AS sale_count, sum(discount_cents) AS discount_cents,
    count(*) FILTER (WHERE discount_cents > 0) AS redeemed_reward_count
  FROM charges
  WHERE ${isPaidAtBusiness} AND ${isInRange}
  GROUP BY GROUPING SETS (bucket_index, staff_id, services_hash)
) AS sales_groups`;

function toRangeParameters({ start, end }: InstantRange): { start: Date; end: Date } {
  return { start: start.toJSDate(), end: end.toJSDate() };
}

@Injectable()
export class SalesTotalsRepository {
  private readonly selectGroups = this.database
    .select({
      bucketIndex: sql<SalesGroup['bucketIndex']>`bucket_index`,
      staff: sql<SalesGroup['staff']>`(
        SELECT json_build_object('staffId', staff_members.id, 'displayName', display_name, 'photoId', photo_id)
        FROM staff_members LEFT JOIN users ON users.id = staff_members.user_id
        WHERE staff_members.id = sales_groups.staff_id)`,
      services: sql<SalesGroup['services']>`(
        SELECT services FROM charges
        WHERE ${isPaidAtBusiness} AND paid_at = last_paid_at
          AND charges.services_hash = sales_groups.services_hash
        LIMIT 1)`,
      totalCents: sql`total_cents`.mapWith(Number),
      saleCount: sql`sale_count`.mapWith(Number),
      discountCents: sql`discount_cents`.mapWith(Number),
      redeemedRewardCount: sql`redeemed_reward_count`.mapWith(Number),
    })
    .from(salesGroups)
    .orderBy(sql`last_paid_at`)
    .prepare('select_sales_groups');

  private readonly selectTotal = this.database
    .select({ totalCents: sql`coalesce(sum(amount_cents), 0)`.mapWith(Number) })
    .from(charges)
    .where(sql`${isPaidAtBusiness} AND ${isInRange}`)
    .prepare('select_sales_total');

  constructor(private readonly database: Database) {}

  /** One statement reads all three groupings, so they agree. Ordered by each group's last sale. */
  listSalesGroups(
    businessId: string,
    range: InstantRange,
    bucketStarts: number[],
  ): Promise<SalesGroup[]> {
    return this.selectGroups.execute({
      businessId,
      ...toRangeParameters(range),
      bucketStarts: bucketStarts.map((bucketStart) => new Date(bucketStart)),
    });
  }

  async getTotalCents(businessId: string, range: InstantRange): Promise<number> {
    const rows = await this.selectTotal.execute({ businessId, ...toRangeParameters(range) });
    return getOnlyRow(rows).totalCents;
  }
}

import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { ActiveStaffRow } from '../businesses/businesses.repository.js';
import { photoIdsColumn } from '../businesses/photo-ids-column.js';
import { Database } from '../database/database.js';
import { businesses, type ServiceSnapshot } from '../database/tables/businesses.js';
import { createNotFoundError } from '../http/problem.js';
import {
  createLatestReviewsColumn,
  type ReviewContext,
  reviewContextColumns,
  type ReviewRecord,
} from '../reviews/review-columns.js';
import { summaryColumns, type SummaryRow } from './summary-columns.js';

const LATEST_REVIEW_COUNT = 5;

interface DetailRow extends SummaryRow, ReviewContext {
  starCounts: number[];
  photoIds: string[];
  services: ServiceSnapshot[];
  staff: (ActiveStaffRow & { serviceIds: string[] | null })[];
  reviews: ReviewRecord[];
}

const activeServicesColumn = sql<DetailRow['services']>`to_json(ARRAY(
  SELECT json_build_object('id', id, 'name', name, 'priceCents', price_cents, 'minutes', minutes)
  FROM services WHERE services.business_id = businesses.id AND services.active
  ORDER BY services.position))`;

const activeStaffColumn = sql<DetailRow['staff']>`to_json(ARRAY(
  SELECT json_build_object('id', staff_members.id, 'displayName', display_name,
    'acceptsBookings', accepts_bookings, 'serviceIds', service_ids, 'photoId', users.photo_id)
  FROM staff_members LEFT JOIN users ON users.id = staff_members.user_id
  WHERE staff_members.business_id = businesses.id AND staff_members.active
  ORDER BY staff_members.position))`;

@Injectable()
export class BusinessDetailRepository {
  private readonly selectDetail = this.database
    .select({
      ...summaryColumns,
      ...reviewContextColumns,
      starCounts: businesses.starCounts,
      photoIds: photoIdsColumn,
      services: activeServicesColumn,
      staff: activeStaffColumn,
      reviews: createLatestReviewsColumn(LATEST_REVIEW_COUNT),
    })
    .from(businesses)
    .where(and(eq(businesses.id, sql.placeholder('businessId')), isNull(businesses.closedAt)))
    .prepare('select_business_detail');

  constructor(private readonly database: Database) {}

  async getDetail(customerId: string, businessId: string, now: Date): Promise<DetailRow> {
    const [detail] = await this.selectDetail.execute({ customerId, businessId, now });
    if (!detail) throw createNotFoundError('businessId', businessId);
    return detail;
  }
}

import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeKey } from '../database/query-helpers.js';
import { businesses } from '../database/tables/businesses.js';
import { reviews } from '../database/tables/reviews.js';
import { users } from '../database/tables/users.js';
import { createNotFoundError } from '../http/problem.js';
import {
  type ReviewContext,
  reviewContextColumns,
  type ReviewRecord,
  reviewRecordColumn,
} from './review-columns.js';
import type { ReviewListQuery } from './reviews.schemas.js';

@Injectable()
export class ReviewsRepository {
  private readonly selectContext = this.database
    .select(reviewContextColumns)
    .from(businesses)
    .where(and(eq(businesses.id, sql.placeholder('businessId')), isNull(businesses.closedAt)))
    .prepare('select_review_context');

  constructor(private readonly database: Database) {}

  async getContext(businessId: string, customerId: string): Promise<ReviewContext> {
    const [context] = await this.selectContext.execute({ businessId, customerId });
    if (!context) throw createNotFoundError('businessId', businessId);
    return context;
  }

  /** An unknown id passes: a repeated request names the review that its first attempt deleted. */
  async assertNotForeignReview(reviewId: string, customerId: string): Promise<void> {
    const reviewCount = await this.database.$count(
      reviews,
      and(eq(reviews.id, reviewId), ne(reviews.customerId, customerId)),
    );
    if (reviewCount > 0) throw createNotFoundError('replacesReviewId', reviewId);
  }

  async listReviews(
    businessId: string,
    { cursor, limit }: ReviewListQuery,
  ): Promise<ReviewRecord[]> {
    const rows = await this.database
      .select({ review: reviewRecordColumn })
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.customerId))
      .where(
        and(eq(reviews.businessId, businessId), isBeforeKey(reviews.createdAt, reviews.id, cursor)),
      )
      .orderBy(desc(reviews.createdAt), desc(reviews.id))
      .limit(limit + 1);
    return rows.map(({ review }) => review);
  }

  async listReviewedBusinessIds(customerId: string): Promise<string[]> {
    const rows = await this.database
      .select({ businessId: reviews.businessId })
      .from(reviews)
      .where(eq(reviews.customerId, customerId));
    return rows.map(({ businessId }) => businessId);
  }

  /** An edit keeps the review's id and date. */
  async upsertReview(review: Omit<typeof reviews.$inferInsert, 'id'>): Promise<void> {
    await this.database
      .insert(reviews)
      .values(review)
      .onConflictDoUpdate({
        target: [reviews.customerId, reviews.category],
        set: { stars: review.stars, text: review.text },
      });
  }

  async deleteReviews(customerId: string, businessIds: string[]): Promise<void> {
    await this.database
      .delete(reviews)
      .where(and(eq(reviews.customerId, customerId), inArray(reviews.businessId, businessIds)));
  }
}

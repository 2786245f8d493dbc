import { type SQL, sql } from 'drizzle-orm';
import type { Category } from '../businesses/category.js';
import { businesses } from '../database/tables/businesses.js';

export interface ReviewRecord {
  id: string;
  businessId: string;
  customerId: string;
  stars: number;
  text: string;
  /** ISO 8601. */
  createdAt: string;
  authorName: string;
  authorPhotoId: string | null;
}

/** A business and how one customer relates to it. */
export interface ReviewContext {
  id: string;
  category: Category;
  timeZone: string;
  isMember: boolean;
  hasCountedVisit: boolean;
  /** The customer's review in this category, of this business or another. */
  categoryReview: { review: ReviewRecord; businessName: string } | null;
}

const customerId = sql.placeholder('customerId');

/** Selects a `ReviewRecord` from `reviews` joined with `users`. */
export const reviewRecordColumn = sql<ReviewRecord>`json_build_object(
  'id', reviews.id, 'businessId', reviews.business_id, 'customerId', reviews.customer_id,
  'stars', reviews.stars, 'text', reviews.text, 'createdAt', reviews.created_at,
  'authorName', coalesce(users.name, ''), 'authorPhotoId', users.photo_id)`;

/** Selects a `ReviewContext` from `businesses`, for the `customerId` placeholder. */
export const reviewContextColumns = {
  id: businesses.id,
  category: businesses.category,
  timeZone: businesses.timeZone,
  isMember: sql<boolean>`EXISTS (
    SELECT FROM staff_members
    WHERE staff_members.business_id = businesses.id AND staff_members.user_id = ${customerId}
      AND staff_members.active)`,
  hasCountedVisit: sql<boolean>`EXISTS (
    SELECT FROM visits
    WHERE visits.business_id = businesses.id AND visits.customer_id = ${customerId}
      AND visits.counted)`,
  categoryReview: sql<ReviewContext['categoryReview']>`(
    SELECT json_build_object('review', ${reviewRecordColumn}, 'businessName', reviewed.name)
    FROM reviews
    JOIN users ON users.id = reviews.customer_id
    JOIN businesses AS reviewed ON reviewed.id = reviews.business_id
    WHERE reviews.customer_id = ${customerId} AND reviews.category = businesses.category)`,
};

/** Selects the newest reviews of each row of `businesses`. */
export function createLatestReviewsColumn(reviewCount: number): SQL<ReviewRecord[]> {
  return sql`to_json(ARRAY(
    SELECT ${reviewRecordColumn} FROM (
      SELECT * FROM reviews WHERE reviews.business_id = businesses.id
      ORDER BY reviews.created_at DESC, reviews.id DESC LIMIT ${sql.raw(String(reviewCount))}
    ) AS reviews JOIN users ON users.id = reviews.customer_id
    ORDER BY reviews.created_at DESC, reviews.id DESC))`;
}

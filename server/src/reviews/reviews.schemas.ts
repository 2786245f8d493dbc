import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { idOutput, instantOutput } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema, instantKeySchema } from '../http/pagination.js';

export const reviewSchema = z
  .object({
    id: idOutput,
    stars: z.int(),
    text: z.string().describe('Empty when the author gave only stars.'),
    createdAt: instantOutput,
    authorName: z
      .string()
      .nullable()
      .describe('A first name and an initial. Null where reviews are anonymous.'),
    authorPhotoUrl: z.string().nullable(),
    isOwn: z.boolean().describe('Whether the caller wrote it.'),
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof reviewSchema>;

export const reviewPageSchema = createPageSchema(reviewSchema);

export const reviewListQuerySchema = createPageQuerySchema(instantKeySchema);
export type ReviewListQuery = z.infer<typeof reviewListQuerySchema>;

export const saveReviewSchema = z.object({
  stars: z.int().min(1).max(5),
  text: createTextSchema(LIMITS.reviewLength).default(''),
  replacesReviewId: idSchema
    .optional()
    .describe(
      "Confirms the removal of the caller's review of another business in this category: `reviewToReplace.id`, or the `conflict.id` of a `review_replacement_unconfirmed` problem.",
    ),
});
export type SaveReviewRequest = z.infer<typeof saveReviewSchema>;

/** What the caller can do about reviews at one business. */
export const reviewOptionsSchema = z.object({
  canReview: z.boolean(),
  isReviewAnonymous: z.boolean().describe('Whether reviews here show no name or photo.'),
  ownReview: reviewSchema.nullable().describe("The caller's review of this business."),
  reviewToReplace: z
    .object({ id: idOutput, businessId: idOutput, businessName: z.string() })
    .meta({ id: 'ReviewToReplace' })
    .nullable()
    .describe("The caller's review elsewhere in this category, which a review here removes."),
});
export type ReviewOptions = z.infer<typeof reviewOptionsSchema>;

import { Injectable } from '@nestjs/common';
import { BusinessLock } from '../businesses/business-lock.js';
import { BusinessesRepository } from '../businesses/businesses.repository.js';
import { TransactionManager } from '../database/transaction-manager.js';
import type { EmptyResponse } from '../http/output-schemas.js';
import { type Page, toPage } from '../http/pagination.js';
import { ProblemError } from '../http/problem.js';
import { Clock } from '../time/clock.js';
import { UsersRepository } from '../users/users.repository.js';
import { ReviewPresenter } from './review-presenter.js';
import { findReviewRefusal } from './review-rules.js';
import { ReviewsRepository } from './reviews.repository.js';
import type { Review, ReviewListQuery, SaveReviewRequest } from './reviews.schemas.js';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly repository: ReviewsRepository,
    private readonly presenter: ReviewPresenter,
    private readonly users: UsersRepository,
    private readonly businesses: BusinessesRepository,
    private readonly businessLock: BusinessLock,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  async listReviews(
    callerId: string,
    businessId: string,
    query: ReviewListQuery,
  ): Promise<Page<Review>> {
    const [context, records] = await Promise.all([
      this.repository.getContext(businessId, callerId),
      this.repository.listReviews(businessId, query),
    ]);
    return toPage(records, query.limit, {
      getKey: (record) => [new Date(record.createdAt), record.id],
      toItem: (record) => this.presenter.toReview(record, context, callerId),
    });
  }

  saveReview(
    customerId: string,
    businessId: string,
    { stars, text, replacesReviewId }: SaveReviewRequest,
  ): Promise<Review> {
    return this.transactions.runInTransaction(async () => {
      await this.users.lockUser(customerId);
      const context = await this.repository.getContext(businessId, customerId);
      const refusal = findReviewRefusal(context);
      if (refusal) {
        throw new ProblemError(
          refusal,
          `A review of businessId ${businessId} requires a counted visit and no active membership`,
        );
      }
      if (replacesReviewId)
        await this.repository.assertNotForeignReview(replacesReviewId, customerId);
      const { reviewToReplace } = this.presenter.toReviewOptions(context, customerId);
      if (reviewToReplace && reviewToReplace.id !== replacesReviewId) {
        throw new ProblemError(
          'review_replacement_unconfirmed',
          `replacesReviewId must be ${reviewToReplace.id}, the existing review in category ${context.category}`,
          { conflict: { id: reviewToReplace.id, name: reviewToReplace.businessName } },
        );
      }

      const replacedBusinessIds = reviewToReplace ? [reviewToReplace.businessId] : [];
      await this.changeReviews([businessId, ...replacedBusinessIds], async () => {
        await this.repository.deleteReviews(customerId, replacedBusinessIds);
        await this.repository.upsertReview({
          businessId,
          customerId,
          category: context.category,
          stars,
          text,
          createdAt: this.clock.getNow(),
        });
      });
      return this.getOwnReview(customerId, businessId);
    });
  }

  /** Succeeds when there is no review, so that a retry is safe. */
  deleteReview(customerId: string, businessId: string): Promise<EmptyResponse> {
    return this.transactions.runInTransaction(async () => {
      await this.users.lockUser(customerId);
      await this.removeReviews(customerId, [businessId]);
      return {};
    });
  }

  /** For account deletion: call it in the transaction that holds the user's lock. */
  async eraseCustomerReviews(customerId: string): Promise<void> {
    await this.removeReviews(customerId, await this.repository.listReviewedBusinessIds(customerId));
  }

  private removeReviews(customerId: string, businessIds: string[]): Promise<void> {
    return this.changeReviews(businessIds, () =>
      this.repository.deleteReviews(customerId, businessIds),
    );
  }

  /** The locks make each recomputation see the reviews that concurrent transactions committed. */
  private async changeReviews(
    businessIds: string[],
    writeReviews: () => Promise<void>,
  ): Promise<void> {
    await this.businessLock.lockBusinesses(businessIds);
    await writeReviews();
    await this.businesses.recomputeRatings(businessIds);
  }

  private async getOwnReview(customerId: string, businessId: string): Promise<Review> {
    const context = await this.repository.getContext(businessId, customerId);
    const { ownReview } = this.presenter.toReviewOptions(context, customerId);
    if (!ownReview) throw new Error(`customerId ${customerId} must have a review of ${businessId}`);
    return ownReview;
  }
}

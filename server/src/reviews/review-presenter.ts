import { Injectable } from '@nestjs/common';
import { PhotosService } from '../photos/photos.service.js';
import { formatZonedInstant } from '../time/zoned-time.js';
import type { ReviewContext, ReviewRecord } from './review-columns.js';
import { abbreviateName, findReviewRefusal, isAnonymousCategory } from './review-rules.js';
import type { Review, ReviewOptions } from './reviews.schemas.js';

@Injectable()
export class ReviewPresenter {
  constructor(private readonly photos: PhotosService) {}

  toReview(record: ReviewRecord, { category, timeZone }: ReviewContext, callerId: string): Review {
    const isAnonymous = isAnonymousCategory(category);
    return {
      id: record.id,
      stars: record.stars,
      text: record.text,
      createdAt: formatZonedInstant(Date.parse(record.createdAt), timeZone),
      authorName: isAnonymous ? null : abbreviateName(record.authorName),
      authorPhotoUrl: isAnonymous ? null : this.photos.getThumbnailUrl(record.authorPhotoId),
      isOwn: record.customerId === callerId,
    };
  }

  toReviewOptions(context: ReviewContext, callerId: string): ReviewOptions {
    const options = {
      canReview: findReviewRefusal(context) === undefined,
      isReviewAnonymous: isAnonymousCategory(context.category),
      ownReview: null,
      reviewToReplace: null,
    };
    if (!context.categoryReview) return options;

    const { review, businessName } = context.categoryReview;
    const { id, businessId } = review;
    return businessId === context.id
      ? { ...options, ownReview: this.toReview(review, context, callerId) }
      : { ...options, reviewToReplace: { id, businessId, businessName } };
  }
}

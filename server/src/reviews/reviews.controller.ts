import { Body, Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import { type EmptyResponse, emptyResponseSchema } from '../http/output-schemas.js';
import type { Page } from '../http/pagination.js';
import {
  type Review,
  type ReviewListQuery,
  reviewListQuerySchema,
  reviewPageSchema,
  reviewSchema,
  type SaveReviewRequest,
  saveReviewSchema,
} from './reviews.schemas.js';
import { ReviewsService } from './reviews.service.js';

@Controller('businesses/:businessId')
export class ReviewsController {
  constructor(private readonly reviews: ReviewsService) {}

  @Get('reviews')
  @Endpoint({
    summary: "List a business's reviews, newest first",
    access: 'user',
    tags: ['reviews'],
    response: reviewPageSchema,
  })
  listReviews(
    @CurrentUser() user: SessionUser,
    @IdParam('businessId') businessId: string,
    @Query({ schema: reviewListQuerySchema }) query: ReviewListQuery,
  ): Promise<Page<Review>> {
    return this.reviews.listReviews(user.id, businessId, query);
  }

  @Put('review')
  @Endpoint({
    summary: "Write or edit the caller's review of a business",
    access: 'user',
    tags: ['reviews'],
    response: reviewSchema,
  })
  saveReview(
    @CurrentUser() user: SessionUser,
    @IdParam('businessId') businessId: string,
    @Body({ schema: saveReviewSchema }) body: SaveReviewRequest,
  ): Promise<Review> {
    return this.reviews.saveReview(user.id, businessId, body);
  }

  @Delete('review')
  @Endpoint({
    summary: "Delete the caller's review of a business",
    access: 'user',
    tags: ['reviews'],
    response: emptyResponseSchema,
  })
  deleteReview(
    @CurrentUser() user: SessionUser,
    @IdParam('businessId') businessId: string,
  ): Promise<EmptyResponse> {
    return this.reviews.deleteReview(user.id, businessId);
  }
}

import { Injectable } from '@nestjs/common';
import { findCoordinates } from '../businesses/coordinates.js';
import { LIMITS } from '../http/limits.js';
import { type Page, toPage } from '../http/pagination.js';
import { PhotosService } from '../photos/photos.service.js';
import { ReviewPresenter } from '../reviews/review-presenter.js';
import { performsServices } from '../slots/slot-rules.js';
import { Clock } from '../time/clock.js';
import { BusinessDetailRepository } from './business-detail.repository.js';
import { BusinessListRepository } from './business-list.repository.js';
import type {
  BusinessDetail,
  BusinessSummary,
  DiscoverQuery,
  OriginQuery,
} from './discovery.schemas.js';
import { SummaryPresenter } from './summary-presenter.js';

@Injectable()
export class DiscoveryService {
  constructor(
    private readonly list: BusinessListRepository,
    private readonly details: BusinessDetailRepository,
    private readonly summaries: SummaryPresenter,
    private readonly reviews: ReviewPresenter,
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  async listBusinesses(customerId: string, query: DiscoverQuery): Promise<Page<BusinessSummary>> {
    const now = this.clock.getNow();
    const origin = findCoordinates(query);
    const previousRowCount = query.cursor?.[2] ?? 0;
    const rows = await this.list.listBusinesses(customerId, query, now);
    return toPage(rows.slice(0, LIMITS.discoverDepth - previousRowCount), query.limit, {
      getKey: (row) => [row.sortValue, row.id, previousRowCount + query.limit],
      toItem: (row) => this.summaries.toSummary(row, origin, now),
    });
  }

  async getBusiness(
    customerId: string,
    businessId: string,
    query: OriginQuery,
  ): Promise<BusinessDetail> {
    const now = this.clock.getNow();
    const row = await this.details.getDetail(customerId, businessId, now);
    return {
      ...row,
      ...this.summaries.toSummary(row, findCoordinates(query), now),
      ...this.reviews.toReviewOptions(row, customerId),
      photos: row.photoIds.map((photoId) => this.photos.toGalleryPhoto(photoId)),
      staff: row.staff.map((member) => ({
        ...member,
        photoUrl: this.photos.getThumbnailUrl(member.photoId),
        serviceIds: row.services
          .filter((service) => performsServices(member, [service]))
          .map(({ id }) => id),
      })),
      reviews: row.reviews.map((review) => this.reviews.toReview(review, row, customerId)),
    };
  }
}

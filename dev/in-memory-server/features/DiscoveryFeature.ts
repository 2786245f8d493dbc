import type { BusinessDetail, Review } from '@/api/generated';
import { type Handlers, ProblemResponse, requireRecord, toPage } from '../operations';
import { BusinessFeature } from './BusinessFeature';

export function buildBusinessDetail(overrides: Partial<BusinessDetail> = {}): BusinessDetail {
  const { profile } = new BusinessFeature();
  const serviceIds = profile.services.map(({ id }) => id);
  return {
    ...profile,
    staff: profile.staff.map((member) => ({ ...member, serviceIds })),
    ratingAvg: 0,
    ratingCount: 0,
    distanceMeters: 320,
    openStatus: { isOpen: true, closesAt: '2027-01-14T18:00:00-05:00', opensAt: null },
    coverUrl: null,
    photos: [],
    card: null,
    isFavourite: false,
    canReview: false,
    isReviewAnonymous: false,
    ownReview: null,
    reviewToReplace: null,
    starCounts: [0, 0, 0, 0, 0],
    reviews: [],
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: 'review',
    stars: 5,
    text: 'Sharp fade.',
    createdAt: '2027-01-04T10:00:00-05:00',
    authorName: 'Mara V.',
    authorPhotoUrl: null,
    isOwn: false,
    ...overrides,
  };
}

export class DiscoveryFeature {
  /** Listed in this order. */
  businesses: BusinessDetail[] = [buildBusinessDetail()];

  readonly handlers: Handlers = {
    listBusinesses: ({ category, searchText = '', ...page }) =>
      toPage(
        this.businesses.filter(
          (business) =>
            (!category || business.category === category) && business.name.includes(searchText),
        ),
        page,
      ),
    getBusiness: ({ businessId }) => this.getBusiness(businessId),
    listFavourites: (page) =>
      toPage(
        this.businesses.filter(({ isFavourite }) => isFavourite),
        page,
      ),
    addFavourite: ({ businessId }) => this.setFavourite(businessId, true),
    removeFavourite: ({ businessId }) => this.setFavourite(businessId, false),
    listReviews: ({ businessId, ...page }) => toPage(this.getBusiness(businessId).reviews, page),
    saveReview: ({ businessId, body: { replacesReviewId, ...content } }) => {
      const business = this.getBusiness(businessId);
      const { reviewToReplace } = business;
      if (reviewToReplace && reviewToReplace.id !== replacesReviewId) {
        throw new ProblemResponse('review_replacement_unconfirmed', {
          conflict: { id: reviewToReplace.id, name: reviewToReplace.businessName },
        });
      }
      business.reviewToReplace = null;
      business.ownReview = buildReview({ ...content, id: 'own-review', isOwn: true });
      return business.ownReview;
    },
    deleteReview: ({ businessId }) => {
      this.getBusiness(businessId).ownReview = null;
      return {};
    },
  };

  getBusiness(businessId: string): BusinessDetail {
    return requireRecord(this.businesses.find(({ id }) => id === businessId));
  }

  private setFavourite(
    businessId: string,
    isFavourite: boolean,
  ): { businessId: string; isFavourite: boolean } {
    this.getBusiness(businessId).isFavourite = isFavourite;
    return { businessId, isFavourite };
  }
}

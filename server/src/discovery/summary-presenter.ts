import { Injectable } from '@nestjs/common';
import { calculateDistanceMeters, type Coordinates } from '../businesses/coordinates.js';
import { fromCardSnapshot, toCard } from '../cards/card-mappers.js';
import { PhotosService } from '../photos/photos.service.js';
import type { BusinessSummary } from './discovery.schemas.js';
import { calculateOpenStatus } from './open-status.js';
import type { SummaryRow } from './summary-columns.js';

@Injectable()
export class SummaryPresenter {
  constructor(private readonly photos: PhotosService) {}

  toSummary(row: SummaryRow, origin: Coordinates | undefined, now: Date): BusinessSummary {
    return {
      id: row.id,
      name: row.name,
      category: row.category,
      address: row.address,
      ratingAvg: row.ratingAvg,
      ratingCount: row.ratingCount,
      distanceMeters: origin ? calculateDistanceMeters(origin, row) : null,
      openStatus: calculateOpenStatus(row, now),
      coverUrl: this.photos.getThumbnailUrl(row.coverPhotoId),
      card: row.card && toCard(fromCardSnapshot(row.card), row, now),
      isFavourite: row.isFavourite,
    };
  }
}

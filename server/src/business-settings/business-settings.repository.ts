import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { getPositionIn } from '../businesses/ordering.js';
import { photoIdsColumn } from '../businesses/photo-ids-column.js';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { businesses, businessPhotos, type BusinessRow } from '../database/tables/businesses.js';

type SettingsRow = BusinessRow & { isCategoryLocked: boolean; photoIds: string[] };

// This reads paid charges because `visits` is indexed by business only when counted. A review
// outlives the voiding of its visit, and stores the category.
const isCategoryLockedColumn = sql<boolean>`EXISTS (
    SELECT FROM charges
    WHERE charges.business_id = businesses.id AND charges.paid_at IS NOT NULL
      AND charges.status = 'paid' AND charges.customer_id IS NOT NULL
  ) OR EXISTS (SELECT FROM reviews WHERE reviews.business_id = businesses.id)`;

@Injectable()
export class BusinessSettingsRepository {
  constructor(private readonly database: Database) {}

  async getSettings(businessId: string): Promise<SettingsRow> {
    return getOnlyRow(
      await this.database
        .select({
          ...getTableColumns(businesses),
          isCategoryLocked: isCategoryLockedColumn,
          photoIds: photoIdsColumn,
        })
        .from(businesses)
        .where(eq(businesses.id, businessId)),
    );
  }

  async appendPhoto(businessId: string, photoId: string): Promise<void> {
    const position = sql`(
      SELECT coalesce(max(position) + 1, 0) FROM business_photos WHERE business_id = ${businessId})`;
    await this.database.insert(businessPhotos).values({ businessId, photoId, position });
  }

  async setPhotoOrder(businessId: string, allPhotoIds: string[]): Promise<void> {
    await this.database
      .update(businessPhotos)
      .set({ position: getPositionIn(allPhotoIds, businessPhotos.photoId) })
      .where(eq(businessPhotos.businessId, businessId));
  }
}

import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { photoIdsColumn } from '../businesses/photo-ids-column.js';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import {
  businesses,
  businessPhotos,
  type BusinessRow,
  services,
} from '../database/tables/businesses.js';
import type { UpdateBusinessRequest, UpdateServiceRequest } from './business-settings.schemas.js';

type SettingsRow = BusinessRow & { isCategoryLocked: boolean; photoIds: string[] };

// Paid charges stand for visits, which are indexed by business only when counted. A review
// outlives the voiding of its visit, and stores the category.
const isCategoryLockedColumn = sql<boolean>`EXISTS (
    SELECT FROM charges
    WHERE charges.business_id = businesses.id AND charges.paid_at IS NOT NULL
      AND charges.status = 'paid' AND charges.customer_id IS NOT NULL
  ) OR EXISTS (SELECT FROM reviews WHERE reviews.business_id = businesses.id)`;

function getPositionIn(orderedIds: string[], idColumn: SQLWrapper): SQL {
  return sql`array_position(${sql.param(orderedIds)}::uuid[], ${idColumn}) - 1`;
}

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

  async updateBusiness(businessId: string, changes: UpdateBusinessRequest): Promise<void> {
    await this.database.update(businesses).set(changes).where(eq(businesses.id, businessId));
  }

  /** Returns false when the id already exists. */
  async insertService(service: typeof services.$inferInsert): Promise<boolean> {
    const { rowCount } = await this.database.insert(services).values(service).onConflictDoNothing();
    return rowCount === 1;
  }

  /** Returns false when the business has no such service. */
  async updateService(
    businessId: string,
    serviceId: string,
    changes: UpdateServiceRequest,
  ): Promise<boolean> {
    const { rowCount } = await this.database
      .update(services)
      .set(changes)
      .where(and(eq(services.id, serviceId), eq(services.businessId, businessId)));
    return rowCount === 1;
  }

  async setServiceOrder(businessId: string, allServiceIds: string[]): Promise<void> {
    await this.database
      .update(services)
      .set({ position: getPositionIn(allServiceIds, services.id) })
      .where(eq(services.businessId, businessId));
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

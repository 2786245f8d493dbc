import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeKey } from '../database/query-helpers.js';
import { businesses } from '../database/tables/businesses.js';
import { favourites } from '../database/tables/favourites.js';
import { summaryColumns, type SummaryRow } from '../discovery/summary-columns.js';
import type { FavouriteListQuery } from './favourites.schemas.js';

@Injectable()
export class FavouritesRepository {
  constructor(private readonly database: Database) {}

  listFavourites(
    customerId: string,
    { cursor, limit }: FavouriteListQuery,
    now: Date,
  ): Promise<(SummaryRow & { savedAt: Date })[]> {
    return this.database
      .select({ ...summaryColumns, savedAt: favourites.createdAt })
      .from(favourites)
      .innerJoin(businesses, eq(businesses.id, favourites.businessId))
      .where(
        and(
          eq(favourites.customerId, customerId),
          isNull(businesses.closedAt),
          isBeforeKey(favourites.createdAt, favourites.businessId, cursor),
        ),
      )
      .orderBy(desc(favourites.createdAt), desc(favourites.businessId))
      .limit(limit + 1)
      .execute({ customerId, now });
  }

  async isBusinessListed(businessId: string): Promise<boolean> {
    const condition = and(eq(businesses.id, businessId), isNull(businesses.closedAt));
    return (await this.database.$count(businesses, condition)) > 0;
  }

  async insertFavourite(favourite: typeof favourites.$inferInsert): Promise<void> {
    await this.database.insert(favourites).values(favourite).onConflictDoNothing();
  }

  async deleteFavourite(customerId: string, businessId: string): Promise<void> {
    await this.database
      .delete(favourites)
      .where(and(eq(favourites.customerId, customerId), eq(favourites.businessId, businessId)));
  }

  async deleteCustomerFavourites(customerId: string): Promise<void> {
    await this.database.delete(favourites).where(eq(favourites.customerId, customerId));
  }
}

import { Injectable } from '@nestjs/common';
import { TransactionManager } from '../database/transaction-manager.js';
import { findCoordinates } from '../businesses/coordinates.js';
import type { BusinessSummary } from '../discovery/discovery.schemas.js';
import { SummaryPresenter } from '../discovery/summary-presenter.js';
import { type Page, toPage } from '../http/pagination.js';
import { createNotFoundError } from '../http/problem.js';
import { Clock } from '../time/clock.js';
import { UsersRepository } from '../users/users.repository.js';
import { FavouritesRepository } from './favourites.repository.js';
import type { FavouriteListQuery, FavouriteState } from './favourites.schemas.js';

@Injectable()
export class FavouritesService {
  constructor(
    private readonly repository: FavouritesRepository,
    private readonly summaries: SummaryPresenter,
    private readonly users: UsersRepository,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  async listFavourites(
    customerId: string,
    query: FavouriteListQuery,
  ): Promise<Page<BusinessSummary>> {
    const now = this.clock.getNow();
    const rows = await this.repository.listFavourites(customerId, query, now);
    return toPage(rows, query.limit, {
      getKey: (row) => [row.savedAt, row.id],
      toItem: (row) => this.summaries.toSummary(row, findCoordinates(query), now),
    });
  }

  async addFavourite(customerId: string, businessId: string): Promise<FavouriteState> {
    const isListed = await this.repository.isBusinessListed(businessId);
    if (!isListed) throw createNotFoundError('businessId', businessId);
    await this.transactions.runInTransaction(async () => {
      // Excludes account deletion, which would otherwise miss this row.
      await this.users.lockUser(customerId);
      await this.repository.insertFavourite({
        customerId,
        businessId,
        createdAt: this.clock.getNow(),
      });
    });
    return { businessId, isFavourite: true };
  }

  async removeFavourite(customerId: string, businessId: string): Promise<FavouriteState> {
    await this.repository.deleteFavourite(customerId, businessId);
    return { businessId, isFavourite: false };
  }

  /** For account deletion. */
  eraseCustomerFavourites(customerId: string): Promise<void> {
    return this.repository.deleteCustomerFavourites(customerId);
  }
}

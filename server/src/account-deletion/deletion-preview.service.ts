import { Injectable } from '@nestjs/common';
import { CardsService } from '../cards/cards.service.js';
import { Clock } from '../time/clock.js';
import { UsersService } from '../users/users.service.js';
import type { DeletionPreview } from './account-deletion.schemas.js';
import { DeletionPreviewRepository } from './deletion-preview.repository.js';

@Injectable()
export class DeletionPreviewService {
  constructor(
    private readonly repository: DeletionPreviewRepository,
    private readonly users: UsersService,

    private readonly cards: CardsService,
    private readonly clock: Clock,
  ) {}

  async getPreview(userId: string): Promise<DeletionPreview> {
    const now = this.clock.getNow();
    const [{ memberships }, upcomingBookingCount, { items: cards }] = await Promise.all([
      this.users.getUser(userId),
      this.repository.countFutureBookings('customerId', userId, now),
      this.cards.listCards(userId),
    ]);
    const closingBusinesses = await Promise.all(
      memberships
        .filter(({ isOwner }) => isOwner)
        .map(async ({ businessId, businessName }) => ({
          id: businessId,
          name: businessName,
          upcomingBookingCount: await this.repository.countFutureBookings(
            'businessId',
            businessId,
            now,
          ),
        })),
    );
    return {
      closingBusinesses,
      leavingBusinesses: memberships
        .filter(({ isOwner }) => !isOwner)
        .map(({ businessId, businessName }) => ({ id: businessId, name: businessName })),
      upcomingBookingCount,
      visitCount: cards.reduce((total, card) => total + card.count, 0),
      rewardCount: cards.flatMap((card) => card.rewards).length,
    };
  }
}

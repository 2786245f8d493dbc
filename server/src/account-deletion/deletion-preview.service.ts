import { Injectable } from '@nestjs/common';
import { BookingRecordsRepository } from '../bookings/booking-records.repository.js';
import { CardsService } from '../cards/cards.service.js';
import { Clock } from '../time/clock.js';
import { UsersService } from '../users/users.service.js';
import type { DeletionPreview } from './account-deletion.schemas.js';

@Injectable()
export class DeletionPreviewService {
  constructor(
    private readonly users: UsersService,
    private readonly bookings: BookingRecordsRepository,
    private readonly cards: CardsService,
    private readonly clock: Clock,
  ) {}

  async getPreview(userId: string): Promise<DeletionPreview> {
    const now = this.clock.getNow();
    const [{ memberships }, ownBookings, { items: cards }] = await Promise.all([
      this.users.getUser(userId),
      this.bookings.listFutureRecords({ customerId: userId }, now),
      this.cards.listCards(userId),
    ]);
    const closingBusinesses = await Promise.all(
      memberships
        .filter(({ isOwner }) => isOwner)
        .map(async ({ businessId, businessName }) => ({
          id: businessId,
          name: businessName,
          upcomingBookingCount: (await this.bookings.listFutureRecords({ businessId }, now)).length,
        })),
    );
    return {
      closingBusinesses,
      leavingBusinesses: memberships
        .filter(({ isOwner }) => !isOwner)
        .map(({ businessId, businessName }) => ({ id: businessId, name: businessName })),
      upcomingBookingCount: ownBookings.length,
      visitCount: cards.reduce((total, card) => total + card.count, 0),
      rewardCount: cards.flatMap((card) => card.rewards).length,
    };
  }
}

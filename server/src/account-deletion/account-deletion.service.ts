import { Injectable } from '@nestjs/common';
import { BookingCancellationService } from '../bookings/booking-cancellation.service.js';
import { BusinessEvents } from '../businesses/business-events.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { ChargeEvents } from '../charges/charge-events.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { FavouritesService } from '../favourites/favourites.service.js';
import type { EmptyResponse } from '../http/output-schemas.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { ReviewsService } from '../reviews/reviews.service.js';
import { Clock } from '../time/clock.js';
import { UsersRepository } from '../users/users.repository.js';
import { BusinessClosureService } from './business-closure.service.js';
import { UserErasureRepository } from './user-erasure.repository.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly repository: UserErasureRepository,
    private readonly closure: BusinessClosureService,
    private readonly users: UsersRepository,
    private readonly businessLock: BusinessLock,
    private readonly businessEvents: BusinessEvents,
    private readonly chargeEvents: ChargeEvents,
    private readonly bookings: BookingCancellationService,
    private readonly reviews: ReviewsService,
    private readonly favourites: FavouritesService,
    private readonly notifications: NotificationsService,
    private readonly photos: PhotosService,
    private readonly realtime: RealtimeGateway,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  /**
   * Every write that could store the user's name holds their lock or a related business's lock, so
   * it either commits first and is erased here, or finds the account deleted.
   */
  deleteAccount(userId: string): Promise<EmptyResponse> {
    return this.transactions.runInTransaction(async () => {
      const { photoId } = await this.users.lockUser(userId);
      await this.businessLock.lockBusinesses(await this.repository.listRelatedBusinessIds(userId));
      const ownedBusinessIds = await this.repository.listOwnedBusinessIds(userId);

      await this.cancelPendingCharges(userId, ownedBusinessIds);
      // This precedes the cancellations, whose notices name the booked member.
      const staffIds = await this.anonymizeStaffMembers(userId);
      await this.repository.eraseLoyaltyRecords(userId);
      await this.notifications.eraseNotificationsOfPeople([userId, ...staffIds]);
      for (const businessId of ownedBusinessIds)
        await this.closure.closeBusiness(businessId, userId);
      await this.bookings.cancelBookingsOfCustomer(userId);
      await this.reviews.eraseCustomerReviews(userId);
      await this.favourites.eraseCustomerFavourites(userId);
      await this.repository.eraseAccountRecords(userId, this.clock.getNow());
      if (photoId) await this.photos.deletePhoto(photoId);

      this.realtime.disconnectAfterCommit(`user:${userId}`);
      return {};
    });
  }

  private async cancelPendingCharges(userId: string, ownedBusinessIds: string[]): Promise<void> {
    for (const charge of await this.repository.cancelPendingCharges(userId, ownedBusinessIds)) {
      this.chargeEvents.emitChargeChanged(charge);
    }
  }

  private async anonymizeStaffMembers(userId: string): Promise<string[]> {
    const members = await this.repository.anonymizeStaffMembers(userId);
    for (const { businessId } of members) this.businessEvents.emitScheduleChanged(businessId);
    return members.map(({ id }) => id);
  }
}

import { Injectable } from '@nestjs/common';
import { BookingCancellationService } from '../bookings/booking-cancellation.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { Clock } from '../time/clock.js';
import { BusinessClosureRepository } from './business-closure.repository.js';

@Injectable()
export class BusinessClosureService {
  constructor(
    private readonly repository: BusinessClosureRepository,
    private readonly bookings: BookingCancellationService,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeGateway,
    private readonly clock: Clock,
  ) {}

  /** Call it in a transaction that holds the business lock. */
  async closeBusiness(businessId: string, ownerId: string): Promise<void> {
    // Earlier notifications name its contacts. The cancellation notices, stored next, do not.
    await this.notifications.eraseNotificationsOfBusiness(businessId);
    await this.bookings.cancelBookingsOfBusiness({ businessId }, ownerId);
    await this.repository.closeBusiness(businessId, this.clock.getNow());
    for (const userId of await this.repository.listMemberUserIds(businessId)) {
      this.realtime.disconnectAfterCommit(`user:${userId}`);
    }
  }
}

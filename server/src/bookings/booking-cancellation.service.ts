import { Injectable } from '@nestjs/common';
import { Clock } from '../time/clock.js';
import { BookingEvents } from './booking-events.js';
import {
  type BookingRecord,
  BookingRecordsRepository,
  type FutureBookingFilter,
} from './booking-records.repository.js';
import { BookingsRepository } from './bookings.repository.js';

/** Cancels future bookings on behalf of another feature, inside that feature's transaction. */
@Injectable()
export class BookingCancellationService {
  constructor(
    private readonly repository: BookingsRepository,
    private readonly records: BookingRecordsRepository,
    private readonly events: BookingEvents,
    private readonly clock: Clock,
  ) {}

  /**
   * For account deletion; hold the user lock. The notice names nobody but the member, so it
   * survives the erasure of the customer's notifications.
   */
  async cancelBookingsOfCustomer(customerId: string): Promise<void> {
    for (const record of await this.cancelFutureBookings({ customerId })) {
      await this.events.notifyBusiness({
        type: 'booking_cancelled',
        record: {
          ...record,
          clientName: 'Deleted customer',
          booking: { ...record.booking, customerId: null },
        },
        actorUserId: customerId,
      });
    }
  }

  /** Notifies the customers; hold the business lock. The other fields narrow the set. */
  async cancelBookingsOfBusiness(
    filter: FutureBookingFilter & { businessId: string },
    actorUserId: string,
  ): Promise<void> {
    for (const record of await this.cancelFutureBookings(filter)) {
      await this.events.notifyCustomer({ type: 'booking_cancelled', record, actorUserId });
    }
  }

  private async cancelFutureBookings(filter: FutureBookingFilter): Promise<BookingRecord[]> {
    const records = await this.records.listFutureRecords(filter, this.clock.getNow());
    const cancelledIds = await this.repository.cancelScheduledBookings(
      records.map(({ booking }) => booking.id),
    );
    const cancelledRecords = records.filter(({ booking }) => cancelledIds.has(booking.id));
    for (const { booking } of cancelledRecords) this.events.emitBookingChanged(booking);
    return cancelledRecords;
  }
}

import { Injectable } from '@nestjs/common';
import { BookingCancellationService } from '../bookings/booking-cancellation.service.js';
import { BookingCheckoutRepository } from '../bookings/booking-checkout.repository.js';
import { BookingEvents } from '../bookings/booking-events.js';
import type { ChargeRow } from '../database/tables/loyalty.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { listChargeRooms } from '../realtime/realtime.schemas.js';
import { ChargesRepository } from './charges.repository.js';

type ChargeIds = Pick<ChargeRow, 'id' | 'businessId'>;

/** What follows from a change to a charge, inside the transaction that makes it. */
@Injectable()
export class ChargeEvents {
  constructor(
    private readonly charges: ChargesRepository,
    private readonly bookings: BookingCheckoutRepository,
    private readonly bookingEvents: BookingEvents,
    private readonly cancellation: BookingCancellationService,
    private readonly realtime: RealtimeGateway,
  ) {}

  emitChargeChanged({ id, businessId }: ChargeIds): void {
    this.realtime.emitAfterCommit(listChargeRooms(id, businessId), 'charge:changed', {
      chargeId: id,
    });
  }

  async handleChargePaid({
    id,
    businessId,
    bookingId,
    customerId = null,
  }: ChargeIds & Partial<Pick<ChargeRow, 'bookingId' | 'customerId'>>): Promise<void> {
    this.realtime.emitAfterCommit(listChargeRooms(id, businessId), 'charge:paid', {
      chargeId: id,
    });
    if (!bookingId) return;
    await this.charges.saveBookingStatusBefore(id);
    await this.bookings.markBookingDone(bookingId);
    this.bookingEvents.emitBookingChanged({ id: bookingId, businessId, customerId });
  }

  /**
   * Reopens the booking if the payment marked it done, so that it can be charged again. A future
   * booking whose client or member has been removed since the payment is cancelled instead.
   */
  async handleChargeVoided(charge: ChargeRow, actorUserId: string): Promise<void> {
    const { businessId, bookingId, customerId, bookingStatusBefore } = charge;
    this.emitChargeChanged(charge);
    if (!bookingId) return;
    if (bookingStatusBefore === 'booked' || bookingStatusBefore === 'rescheduled')
      await this.bookings.reopenDoneBooking(bookingId, bookingStatusBefore);
    if (await this.bookings.hasRemovedParticipant(bookingId))
      await this.cancellation.cancelBookingsOfBusiness({ businessId, id: bookingId }, actorUserId);
    this.bookingEvents.emitBookingChanged({ id: bookingId, businessId, customerId });
  }
}

import { Injectable } from '@nestjs/common';
import { BookingCheckoutRepository } from '../bookings/booking-checkout.repository.js';
import type { ChargeRow } from '../database/tables/loyalty.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { ChargesRepository } from './charges.repository.js';

type ChargeIds = Pick<ChargeRow, 'id' | 'businessId'>;

/** What follows from a change to a charge, inside the transaction that makes it. */
@Injectable()
export class ChargeEvents {
  constructor(
    private readonly charges: ChargesRepository,
    private readonly bookings: BookingCheckoutRepository,
    private readonly realtime: RealtimeGateway,
  ) {}

  handleChargeChanged({ id, businessId }: ChargeIds): void {
    this.realtime.emitAfterCommit([`charge:${id}`, `charges:${businessId}`], 'charge:changed', {
      chargeId: id,
    });
  }

  async handleChargePaid({
    id,
    businessId,
    bookingId,
  }: ChargeIds & { bookingId?: string | null }): Promise<void> {
    this.realtime.emitAfterCommit([`charge:${id}`, `charges:${businessId}`], 'charge:paid', {
      chargeId: id,
    });
    if (!bookingId) return;
    await this.charges.saveBookingStatusBefore(id);
    await this.bookings.markBookingDone(bookingId);
    this.emitBookingChanged(businessId, bookingId);
  }

  /** Reopens the booking if the payment marked it done, so that it can be charged again. */
  async handleChargeVoided(charge: ChargeRow): Promise<void> {
    const { businessId, bookingId, bookingStatusBefore } = charge;
    this.handleChargeChanged(charge);
    if (!bookingId) return;
    if (bookingStatusBefore === 'booked' || bookingStatusBefore === 'rescheduled')
      await this.bookings.reopenDoneBooking(bookingId, bookingStatusBefore);
    this.emitBookingChanged(businessId, bookingId);
  }

  private emitBookingChanged(businessId: string, bookingId: string): void {
    this.realtime.emitAfterCommit([`business:${businessId}`], 'booking:changed', {
      bookingId,
      businessId,
    });
  }
}

import { Injectable } from '@nestjs/common';
import { BookingCheckoutRepository } from '../bookings/booking-checkout.repository.js';
import type { ChargeRow } from '../database/tables/loyalty.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';

type ChargeIds = Pick<ChargeRow, 'id' | 'businessId'>;

/** What follows from a change to a charge, inside the transaction that makes it. */
@Injectable()
export class ChargeEvents {
  constructor(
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
    await this.bookings.markBookingDone(bookingId);
    this.realtime.emitAfterCommit([`business:${businessId}`], 'booking:changed', {
      bookingId,
      businessId,
    });
  }
}

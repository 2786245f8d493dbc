import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import type { SessionUser } from '../access/principals.js';
import { BookingCheckoutRepository } from '../bookings/booking-checkout.repository.js';
import { isChargeable } from '../bookings/booking-rules.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { CardLedgerService } from '../cards/card-ledger.service.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { assertSameRequest, hashRequest } from '../http/idempotency.js';
import { ProblemError } from '../http/problem.js';
import { UsersRepository } from '../users/users.repository.js';
import { ChargeDraftService } from './charge-draft.service.js';
import { ChargeEvents } from './charge-events.js';
import { ChargePresenter } from './charge-presenter.js';
import {
  type ChargeRecordWithClient,
  ChargesRepository,
  type NewCharge,
} from './charges.repository.js';
import type { Charge, CreateChargeRequest } from './charges.schemas.js';

@Injectable()
export class ChargesService {
  constructor(
    private readonly repository: ChargesRepository,
    private readonly drafts: ChargeDraftService,
    private readonly presenter: ChargePresenter,
    private readonly events: ChargeEvents,
    private readonly memberships: MembershipsService,
    private readonly users: UsersRepository,
    private readonly ledger: CardLedgerService,
    private readonly bookings: BookingCheckoutRepository,
    private readonly businessLock: BusinessLock,
    private readonly transactions: TransactionManager,
  ) {}

  async createCharge(user: SessionUser, request: CreateChargeRequest): Promise<Charge> {
    const member = await this.memberships.authorizeMember(user.id, request.businessId, 'charge');
    const requestHash = hashRequest(user.id, request);
    const existingRecord = await this.repository.findCharge(request.id);
    const record =
      existingRecord ??
      (await this.storeCharge({
        ...(await this.drafts.draftCharge(member, request)),
        requestHash,
      }));
    assertSameRequest(record.charge, requestHash);
    return this.presenter.toStaffCharge(record);
  }

  async getCharge(user: SessionUser, chargeId: string): Promise<Charge> {
    const record = await this.repository.getCharge(chargeId);
    const member = await this.memberships.findMember(user.id, record.business.id);
    return member?.permissions.includes('charge')
      ? this.presenter.toStaffCharge(record)
      : this.presenter.toScannerCharge(record);
  }

  private storeCharge(charge: NewCharge): Promise<ChargeRecordWithClient> {
    const { id, businessId, customerId, rewardId, bookingId } = charge;
    return this.transactions.runInTransaction(async () => {
      if (customerId) await this.users.lockUser(customerId);
      if (bookingId) await this.lockChargeableBooking(businessId, bookingId);
      if (customerId && rewardId)
        await this.ledger.assertRewardAvailable(
          { businessId, customerId },
          rewardId,
          charge.createdAt,
        );

      for (const cancelledId of await this.repository.cancelSupersededCharges(charge)) {
        this.events.emitChargeChanged({ id: cancelledId, businessId });
      }
      await this.repository.insertCharge(charge);
      const record = await this.repository.findCharge(id);
      if (!record && bookingId)
        throw new ProblemError(
          'booking_already_charged',
          `bookingId ${bookingId} already has a paid charge`,
        );
      if (!record)
        throw new ProblemError('id_conflict', `id ${id} is already used by a closed business`);

      // A concurrent request with the same id may have inserted the row first.
      assertSameRequest(record.charge, charge.requestHash);
      if (charge.status === 'paid') await this.events.handleChargePaid(charge);
      else this.events.emitChargeChanged(charge);
      return record;
    });
  }

  /** A concurrent cancellation either commits first, or waits and then cancels the new charge. */
  private async lockChargeableBooking(businessId: string, bookingId: string): Promise<void> {
    await this.businessLock.lockBusiness(businessId);
    const booking = await this.bookings.getBooking(businessId, bookingId);
    if (isChargeable(booking)) return;
    throw new ProblemError(
      'booking_not_chargeable',
      `bookingId ${bookingId} has status ${booking.status}`,
    );
  }
}

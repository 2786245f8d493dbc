import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import { requireName, type SessionUser } from '../access/principals.js';
import { CardLedgerService } from '../cards/card-ledger.service.js';
import {
  fromCardSnapshot,
  getEarnedReward,
  toCard,
  toCardSnapshot,
} from '../cards/card-mappers.js';
import { ChargeEvents } from '../charges/charge-events.js';
import { ChargePresenter } from '../charges/charge-presenter.js';
import { createNotPendingError, getChargeStatus } from '../charges/charge-status.js';
import { type ChargeRecord, ChargesRepository } from '../charges/charges.repository.js';
import type { ChargeRow } from '../database/tables/loyalty.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { ProblemError } from '../http/problem.js';
import { Clock } from '../time/clock.js';
import { UsersRepository } from '../users/users.repository.js';
import type { PaymentResult } from './payments.schemas.js';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly charges: ChargesRepository,
    private readonly presenter: ChargePresenter,
    private readonly events: ChargeEvents,
    private readonly ledger: CardLedgerService,
    private readonly users: UsersRepository,
    private readonly memberships: MembershipsService,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  /** Repeating the call as the same customer returns the original result. */
  payCharge(user: SessionUser, chargeId: string): Promise<PaymentResult> {
    requireName(user);
    return this.transactions.runInTransaction(async () => {
      await this.users.lockUser(user.id);
      const record = await this.charges.lockCharge(chargeId);
      const { charge, business } = record;
      if (charge.status === 'paid' && charge.customerId === user.id)
        return this.toPaymentResult(record);

      const paidAt = this.clock.getNow();
      await this.assertPayable(charge, user.id, paidAt);
      const { amountCents, rewardId } = charge;
      const { outcome, cardBefore, cardAfter } = await this.ledger.recordPayment({
        chargeId,
        customerId: user.id,
        business,
        amountCents,
        rewardId,
        paidAt,
      });
      const paidFields = {
        customerId: user.id,
        outcome,
        cardBefore: cardBefore ? toCardSnapshot(cardBefore) : null,
        cardAfter: toCardSnapshot(cardAfter),
        paidAt,
      };
      await this.charges.markChargePaid(chargeId, paidFields);
      await this.events.handleChargePaid(charge);
      return this.toPaymentResult({
        ...record,
        charge: { ...charge, ...paidFields, status: 'paid' },
      });
    });
  }

  private async assertPayable(charge: ChargeRow, userId: string, now: Date): Promise<void> {
    const status = getChargeStatus(charge, now);
    if (status !== 'pending') throw createNotPendingError(charge.id, status);
    if (await this.memberships.findMember(userId, charge.businessId)) {
      throw new ProblemError(
        'own_business',
        `A member of businessId ${charge.businessId} cannot pay its charges`,
      );
    }
    if (charge.customerId !== null && charge.customerId !== userId) {
      throw new ProblemError(
        'charge_for_another_customer',
        `chargeId ${charge.id} is reserved for another customer`,
      );
    }
  }

  private toPaymentResult(record: ChargeRecord): PaymentResult {
    const { id, outcome, cardAfter, paidAt, rewardId } = record.charge;
    if (!outcome || !cardAfter || !paidAt)
      throw new Error(`chargeId ${id} must have outcome, cardAfter and paidAt`);
    return {
      outcome,
      card: toCard(fromCardSnapshot(cardAfter), record.business, paidAt),
      charge: this.presenter.toScannerCharge(record),
      staffId: record.charge.staffId,
      staffName: record.staffName,
      hasRedeemedReward: rewardId !== null,
      earnedCapCents: getEarnedReward(record.charge)?.capCents ?? null,
    };
  }
}

import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import type { Member, SessionUser } from '../access/principals.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { CardLedgerService } from '../cards/card-ledger.service.js';
import { getEarnedReward } from '../cards/card-mappers.js';
import { ChargeEvents } from '../charges/charge-events.js';
import { ChargesRepository } from '../charges/charges.repository.js';
import type { ChargeRow } from '../database/tables/loyalty.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { ProblemError } from '../http/problem.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { SaleDetail } from '../sales/sales.schemas.js';
import { SalesService } from '../sales/sales.service.js';
import { VOID_ACCESS_RULE } from '../sales/void-rules.js';
import { Clock } from '../time/clock.js';
import { UsersRepository } from '../users/users.repository.js';
import { buildVoidNotification } from './void-notification.js';

@Injectable()
export class VoidsService {
  constructor(
    private readonly charges: ChargesRepository,
    private readonly events: ChargeEvents,
    private readonly sales: SalesService,
    private readonly ledger: CardLedgerService,
    private readonly notifications: NotificationsService,
    private readonly memberships: MembershipsService,
    private readonly users: UsersRepository,
    private readonly businessLock: BusinessLock,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  /** Voiding a voided charge succeeds. */
  async voidCharge(user: SessionUser, chargeId: string): Promise<SaleDetail> {
    // The payer never changes after payment, so it is safe to read before taking the locks.
    const { businessId, customerId, paidAt, status } = (await this.charges.getCharge(chargeId))
      .charge;
    const member = await this.memberships.authorizeMember(user.id, businessId, VOID_ACCESS_RULE);
    if (!paidAt)
      throw new ProblemError(
        'charge_not_paid',
        `chargeId ${chargeId} must be paid, but is ${status}`,
      );

    return this.transactions.runInTransaction(async () => {
      if (customerId) await this.users.lockUserIfPresent(customerId);
      // Excludes a new booking for a customer whom this void is about to unlink.
      await this.businessLock.lockBusiness(businessId);
      const { charge } = await this.charges.lockCharge(chargeId);
      if (charge.status === 'paid') await this.voidPaidCharge(member, charge);
      return this.sales.getSale(member, chargeId);
    });
  }

  private async voidPaidCharge(member: Member, charge: ChargeRow): Promise<void> {
    const { id, businessId, customerId } = charge;
    const { voidRefusal } = await this.sales.getSale(member, id);
    if (voidRefusal)
      throw new ProblemError(voidRefusal, `chargeId ${id} cannot be voided: ${voidRefusal}`);

    const now = this.clock.getNow();
    await this.charges.updateCharge(id, {
      status: 'voided',
      voidedAt: now,
      voidedByStaffId: member.staffId,
    });
    if (customerId) {
      await this.cancelChargesForEarnedReward(charge);
      await this.ledger.reversePayment({ businessId, customerId }, charge, now);
      await this.notifications.notifyCustomer({
        type: 'charge_voided',
        businessId,
        customerId,
        ...buildVoidNotification(charge, member.businessName),
      });
    }
    await this.events.handleChargeVoided(charge, member.userId);
  }

  private async cancelChargesForEarnedReward(charge: ChargeRow): Promise<void> {
    const rewardId = getEarnedReward(charge)?.id;
    for (const id of await this.charges.cancelSupersededCharges({ id: charge.id, rewardId })) {
      this.events.emitChargeChanged({ id, businessId: charge.businessId });
    }
  }
}

import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import type { Member, SessionUser } from '../access/principals.js';
import { ClientLinksRepository } from '../clients/client-links.repository.js';
import type { ChargeRow } from '../database/tables/loyalty.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { type Page, toPage } from '../http/pagination.js';
import { ChargeEvents } from './charge-events.js';
import { ChargePresenter } from './charge-presenter.js';
import { createNotPendingError } from './charge-status.js';
import { ChargesRepository } from './charges.repository.js';
import type { Charge, RecordChargeRequest, UnpaidChargesQuery } from './charges.schemas.js';

/** What staff do with a charge that nobody has scanned, whether it is pending or expired. */
@Injectable()
export class UnpaidChargesService {
  constructor(
    private readonly repository: ChargesRepository,
    private readonly presenter: ChargePresenter,
    private readonly events: ChargeEvents,
    private readonly memberships: MembershipsService,
    private readonly clientLinks: ClientLinksRepository,
    private readonly transactions: TransactionManager,
  ) {}

  async listUnpaidCharges(member: Member, query: UnpaidChargesQuery): Promise<Page<Charge>> {
    const records = await this.repository.listUnpaidCharges(member.businessId, query);
    return toPage(records, query.limit, {
      getKey: ({ charge }) => [charge.createdAt, charge.id],
      toItem: (record) => this.presenter.toStaffCharge(record),
    });
  }

  /** Cancelling a cancelled charge succeeds. */
  cancelCharge(user: SessionUser, chargeId: string): Promise<Charge> {
    return this.changeCharge(user, chargeId, async (charge) => {
      const { status } = charge;
      if (status === 'paid' || status === 'voided') throw createNotPendingError(chargeId, status);
      await this.repository.updateCharge(chargeId, { status: 'cancelled' });
      this.events.emitChargeChanged(charge);
    });
  }

  /** Repeating the call with the same `contactId` returns the same sale. */
  recordCharge(user: SessionUser, chargeId: string, request: RecordChargeRequest): Promise<Charge> {
    const contactId = request.contactId ?? null;
    return this.changeCharge(user, chargeId, async (charge) => {
      const { status } = charge;
      if (status === 'paid' && !charge.customerId && charge.contactId === contactId) return;
      if (status !== 'pending') throw createNotPendingError(chargeId, status);
      if (contactId) await this.clientLinks.assertContactExists(charge.businessId, contactId);

      await this.repository.updateCharge(chargeId, {
        status: 'paid',
        // The money changed hands when the code was shown, so the sale belongs to that day.
        paidAt: charge.createdAt,
        contactId,
        customerId: null,
        rewardId: null,
        discountCents: 0,
        amountCents: charge.subtotalCents,
      });
      await this.events.handleChargePaid(charge);
    });
  }

  private changeCharge(
    user: SessionUser,
    chargeId: string,
    applyChange: (charge: ChargeRow) => Promise<void>,
  ): Promise<Charge> {
    return this.transactions.runInTransaction(async () => {
      const { charge } = await this.repository.lockCharge(chargeId);
      await this.memberships.authorizeMember(user.id, charge.businessId, 'charge');
      await applyChange(charge);
      return this.presenter.toStaffCharge(await this.repository.getCharge(chargeId));
    });
  }
}

import { Injectable } from '@nestjs/common';
import type { MemberRule } from '../access/access-rule.js';
import { MembershipsService } from '../access/memberships.service.js';
import type { Member } from '../access/principals.js';
import { BusinessEvents } from '../businesses/business-events.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';

@Injectable()
export class TeamWriter {
  constructor(
    private readonly businessLock: BusinessLock,
    private readonly memberships: MembershipsService,
    private readonly businessEvents: BusinessEvents,
    private readonly realtime: RealtimeGateway,
    private readonly transactions: TransactionManager,
  ) {}

  /**
   * Runs `change` under the business lock, then refreshes open agendas. The caller is authorized
   * again under the lock, so a permission revoked meanwhile cannot be granted on.
   */
  runChange<Result>(
    { userId, businessId }: Member,
    rule: MemberRule,
    change: (caller: Member) => Promise<Result>,
  ): Promise<Result> {
    return this.transactions.runInTransaction(async () => {
      await this.businessLock.lockBusiness(businessId);
      const result = await change(await this.memberships.authorizeMember(userId, businessId, rule));
      this.businessEvents.emitScheduleChanged(businessId);
      return result;
    });
  }

  /** The user's sockets reconnect, and each of their rooms is authorized again. */
  reauthorizeSockets(userId: string | null): void {
    if (userId) this.realtime.disconnectAfterCommit(`user:${userId}`);
  }
}

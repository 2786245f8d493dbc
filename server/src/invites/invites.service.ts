import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { RateLimiter, toNetworkKey } from '../access/rate-limiter.js';
import type { InviteCodeRow } from '../database/tables/invites.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { ProblemError } from '../http/problem.js';
import { Clock } from '../time/clock.js';
import { addMilliseconds, DAY_MS } from '../time/durations.js';
import { UsersRepository } from '../users/users.repository.js';
import { countInvitesToIssue } from './invite-allowance.js';
import { parseInviteCode } from './invite-code.js';
import {
  InvitesRepository,
  type NewInviteCode,
  type TeamInviteTarget,
} from './invites.repository.js';
import type { Invite, InviteList, ValidInvite } from './invites.schemas.js';

const TEAM_INVITE_LIFETIME_MS = 7 * DAY_MS;

function toInvite({ code, createdAt }: InviteCodeRow): Invite {
  return { code, createdAt: createdAt.toISOString() };
}

function createInvalidInviteError(): ProblemError {
  return new ProblemError('invite_invalid', 'The invite code is unknown, used or expired');
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly repository: InvitesRepository,
    private readonly users: UsersRepository,
    private readonly rateLimiter: RateLimiter,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  /** Checks a code without consuming it. Only invalid codes count against `ipAddress`. */
  async validateInvite(input: string, ipAddress: string): Promise<ValidInvite> {
    await this.rateLimiter.consumeAttempt('invalidInvitesByIp', toNetworkKey(ipAddress));
    const code = parseInviteCode(input);
    const invite = code && (await this.repository.findUsableInvite(code, this.clock.getNow()));
    if (!invite) throw createInvalidInviteError();

    await this.rateLimiter.refundAttempt('invalidInvitesByIp', toNetworkKey(ipAddress));
    return {
      code: invite.code,
      isTeamInvite: invite.staffId !== null,
      businessName: invite.businessName,
    };
  }

  /** Finds the invite of a repeated request whose first response was lost. */
  async findInviteUsedBy(input: string, userId: string): Promise<InviteCodeRow | undefined> {
    const code = parseInviteCode(input);
    return code ? this.repository.findInviteUsedBy(code, userId) : undefined;
  }

  /** Marks a code as used. Call it in the transaction that admits `userId`. */
  async consumeInvite(code: string, userId: string): Promise<InviteCodeRow> {
    const invite = await this.repository.markInviteUsed(code, userId, this.clock.getNow());
    if (!invite) throw createInvalidInviteError();
    return invite;
  }

  issueInvite(issuer: Omit<NewInviteCode, 'createdAt'> = {}): Promise<InviteCodeRow> {
    return this.repository.insertRandomInvite({ ...issuer, createdAt: this.clock.getNow() });
  }

  /** Replaces the member's previous invite. Call it under the business lock. */
  async issueTeamInvite(issuer: Member, staffId: string): Promise<void> {
    await this.revokeTeamInvite(staffId);
    await this.issueInvite({
      issuerUserId: issuer.userId,
      issuerBusinessId: issuer.businessId,
      staffId,
      expiresAt: addMilliseconds(this.clock.getNow(), TEAM_INVITE_LIFETIME_MS),
    });
  }

  revokeTeamInvite(staffId: string): Promise<void> {
    return this.repository.deleteUnusedTeamInvites(staffId);
  }

  async getTeamInviteTarget(code: string): Promise<TeamInviteTarget> {
    const target = await this.repository.findTeamInvite(code);
    if (!target) throw createInvalidInviteError();
    return target;
  }

  /** Replaces the user's used codes, within the monthly limit, and lists the unused ones. */
  listUserInvites(userId: string): Promise<InviteList> {
    return this.transactions.runInTransaction(async () => {
      await this.users.lockUser(userId);
      const invites = await this.repository.listUserInvites(userId);
      const issueCount = countInvitesToIssue(invites, this.clock.getNow());
      for (let index = 0; index < issueCount; index++)
        await this.issueInvite({ issuerUserId: userId });

      const currentInvites =
        issueCount > 0 ? await this.repository.listUserInvites(userId) : invites;
      const unusedInvites = currentInvites.filter((invite) => invite.usedAt === null);
      return {
        items: unusedInvites.map(toInvite),
        usedCount: currentInvites.length - unusedInvites.length,
      };
    });
  }

  async listBusinessInvites({ businessId }: Member): Promise<InviteList> {
    const [invites, usedCount] = await Promise.all([
      this.repository.listUnusedBusinessInvites(businessId),
      this.repository.countUsedBusinessInvites(businessId),
    ]);
    return { items: invites.map(toInvite), usedCount };
  }

  createBusinessInvite({ businessId, userId }: Member, requestId?: string): Promise<Invite> {
    return this.transactions.runInTransaction(async () => {
      await this.users.lockUser(userId);
      const existingInvite = requestId
        ? await this.repository.findRequestedInvite(businessId, requestId)
        : undefined;
      return toInvite(
        existingInvite ?? (await this.issueInvite({ issuerBusinessId: businessId, requestId })),
      );
    });
  }
}

import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import { BusinessEvents } from '../businesses/business-events.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { ProblemError } from '../http/problem.js';
import { InvitesService } from '../invites/invites.service.js';
import { StaffRepository } from '../staff/staff.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import type { JoinedTeam } from './team.schemas.js';

@Injectable()
export class TeamJoinService {
  constructor(
    private readonly invites: InvitesService,
    private readonly staff: StaffRepository,
    private readonly memberships: MembershipsService,
    private readonly usersRepository: UsersRepository,
    private readonly users: UsersService,
    private readonly businessLock: BusinessLock,
    private readonly businessEvents: BusinessEvents,
    private readonly transactions: TransactionManager,
  ) {}

  /** Repeating the call returns the same team, for as long as the user is its member. */
  async joinTeam(userId: string, input: string, ipAddress: string): Promise<JoinedTeam> {
    const joinedBusinessId = await this.findJoinedBusinessId(userId, input);
    if (joinedBusinessId)
      return { businessId: joinedBusinessId, user: await this.users.getUser(userId) };

    const { code, isTeamInvite } = await this.invites.validateInvite(input, ipAddress);
    if (!isTeamInvite)
      throw new ProblemError(
        'not_team_invite',
        'code must be a team invite, not a customer invite',
      );
    const { businessId, wasMember } = await this.acceptInvite(userId, code);
    if (wasMember) {
      throw new ProblemError(
        'already_member',
        `userId ${userId} is already a member of businessId ${businessId}`,
      );
    }
    return { businessId, user: await this.users.getUser(userId) };
  }

  /** Links the user to the invite's member. For a current member, the invite stays unused. */
  acceptInvite(userId: string, code: string): Promise<{ businessId: string; wasMember: boolean }> {
    return this.transactions.runInTransaction(async () => {
      const { businessId, staffId } = await this.invites.getTeamInviteTarget(code);
      await this.usersRepository.lockUser(userId);
      await this.businessLock.lockBusiness(businessId);
      if (await this.memberships.findMember(userId, businessId))
        return { businessId, wasMember: true };

      await this.invites.consumeInvite(code, userId);
      // A user has one row per business, and a returning member still has a deactivated one.
      await this.staff.unlinkUser(businessId, userId);
      await this.staff.updateStaffMember(staffId, { userId });
      const { role } = await this.usersRepository.getUser(userId);
      if (role === null) await this.usersRepository.updateUser(userId, { role: 'staff' });
      this.businessEvents.emitScheduleChanged(businessId);
      return { businessId, wasMember: false };
    });
  }

  private async findJoinedBusinessId(userId: string, input: string): Promise<string | undefined> {
    const invite = await this.invites.findInviteUsedBy(input, userId);
    if (!invite?.staffId || !invite.issuerBusinessId) return undefined;
    return (await this.memberships.findMember(userId, invite.issuerBusinessId))?.businessId;
  }
}

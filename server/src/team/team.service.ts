import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { reorderIds } from '../businesses/ordering.js';
import { assertSameRequest, hashRequest } from '../http/idempotency.js';
import { LIMITS } from '../http/limits.js';
import type { EmptyResponse, List } from '../http/output-schemas.js';
import { ProblemError } from '../http/problem.js';
import { InvitesService } from '../invites/invites.service.js';
import { StaffRepository } from '../staff/staff.repository.js';
import { Clock } from '../time/clock.js';
import { TeamPresenter } from './team-presenter.js';
import { assertCanEditMember, assertCanGrant, assertNotOwner } from './team-rules.js';
import { TeamWriter } from './team-writer.js';
import { type TeamMemberRow, TeamRepository } from './team.repository.js';
import type {
  AddTeamMemberRequest,
  OrderTeamRequest,
  TeamMember,
  UpdateTeamMemberRequest,
} from './team.schemas.js';

@Injectable()
export class TeamService {
  constructor(
    private readonly repository: TeamRepository,
    private readonly staff: StaffRepository,
    private readonly invites: InvitesService,
    private readonly writer: TeamWriter,
    private readonly presenter: TeamPresenter,
    private readonly clock: Clock,
  ) {}

  async listTeam(caller: Member): Promise<List<TeamMember>> {
    const rows = await this.repository.listTeam(caller.businessId, this.clock.getNow());
    return { items: rows.map((row) => this.presenter.toTeamMember(caller, row)) };
  }

  addMember(member: Member, request: AddTeamMemberRequest): Promise<TeamMember> {
    const { id = randomUUID(), displayName, withInvite } = request;
    const requestHash = hashRequest(member.userId, request);
    return this.writer.runChange(member, 'team', async (caller) => {
      if (await this.staff.hasStaffMember(id)) {
        assertSameRequest(await this.staff.getStaffMember(caller.businessId, id), requestHash);
      } else {
        await this.staff.insertStaffMember({
          id,
          businessId: caller.businessId,
          displayName,
          permissions: [],
          position: await this.getFreePosition(caller.businessId),
          requestHash,
          createdAt: this.clock.getNow(),
        });
        if (withInvite) await this.invites.issueTeamInvite(caller, id);
      }
      return this.presenter.toTeamMember(caller, await this.getRow(caller, id));
    });
  }

  orderTeam(member: Member, { staffIds }: OrderTeamRequest): Promise<List<TeamMember>> {
    return this.writer.runChange(member, 'team', async (caller) => {
      const currentIds = await this.repository.listStaffIds(caller.businessId);
      await this.staff.setPositions(reorderIds(currentIds, staffIds, 'staffId'));
      return this.listTeam(caller);
    });
  }

  updateMember(
    member: Member,
    staffId: string,
    changes: UpdateTeamMemberRequest,
  ): Promise<TeamMember> {
    return this.editMember(member, staffId, async (caller, target) => {
      const { permissions = target.permissions } = changes;
      const added = permissions.filter((permission) => !target.permissions.includes(permission));
      if (added.length > 0 || permissions.length !== target.permissions.length) {
        assertNotOwner(target);
        assertCanGrant(caller, added);
        this.writer.reauthorizeSockets(target.userId);
      }
      await this.staff.updateStaffMember(staffId, changes);
    });
  }

  deactivateMember(member: Member, staffId: string): Promise<TeamMember> {
    return this.editMember(member, staffId, async (_caller, target) => {
      assertNotOwner(target);
      if (target.upcomingBookingCount > 0) {
        throw new ProblemError(
          'staff_has_bookings',
          `staffId ${staffId} has ${target.upcomingBookingCount} upcoming bookings to move or cancel`,
        );
      }
      await this.staff.updateStaffMember(staffId, { active: false });
      await this.invites.revokeTeamInvite(staffId);
      this.writer.reauthorizeSockets(target.userId);
    });
  }

  /** Reactivation restores the member's permissions, so it counts as granting them. */
  reactivateMember(member: Member, staffId: string): Promise<TeamMember> {
    return this.editMember(member, staffId, async (caller, target) => {
      if (target.active) return;
      assertCanGrant(caller, target.permissions);
      const position = await this.getFreePosition(caller.businessId);
      await this.staff.updateStaffMember(staffId, { active: true, position });
      this.writer.reauthorizeSockets(target.userId);
    });
  }

  issueInvite(member: Member, staffId: string): Promise<TeamMember> {
    return this.editMember(member, staffId, async (caller, target) => {
      assertCanGrant(caller, target.permissions);
      if (!target.active)
        throw new ProblemError('staff_inactive', `staffId ${staffId} is deactivated`);
      if (target.userId)
        throw new ProblemError('staff_has_app', `staffId ${staffId} already has an account`);
      await this.invites.issueTeamInvite(caller, staffId);
    });
  }

  revokeInvite(member: Member, staffId: string): Promise<TeamMember> {
    return this.editMember(member, staffId, () => this.invites.revokeTeamInvite(staffId));
  }

  /**
   * Nobody needs consent to leave. A member with upcoming bookings stays on the agenda, without the
   * app and closed to new bookings, until the business has moved them.
   */
  leaveTeam(member: Member): Promise<EmptyResponse> {
    return this.writer.runChange(member, 'member', async (caller) => {
      const { businessId, staffId, userId } = caller;
      if (caller.isOwner)
        throw new ProblemError('owner_cannot_leave', `staffId ${staffId} owns the business`);
      const { upcomingBookingCount } = await this.getRow(caller, staffId);
      await this.staff.unlinkUser(businessId, userId);
      await this.staff.updateStaffMember(
        staffId,
        upcomingBookingCount > 0 ? { acceptsBookings: false } : { active: false },
      );
      this.writer.reauthorizeSockets(userId);
      return {};
    });
  }

  private editMember(
    member: Member,
    staffId: string,
    edit: (caller: Member, target: TeamMemberRow) => Promise<void>,
  ): Promise<TeamMember> {
    return this.writer.runChange(member, 'team', async (caller) => {
      const target = await this.getRow(caller, staffId);
      assertCanEditMember(caller, target);
      await edit(caller, target);
      return this.presenter.toTeamMember(caller, await this.getRow(caller, staffId));
    });
  }

  private getRow({ businessId }: Member, staffId: string): Promise<TeamMemberRow> {
    return this.repository.getTeamMember(businessId, staffId, this.clock.getNow());
  }

  /** Returns the last position in team order. Deactivated members do not count towards the limit. */
  private async getFreePosition(businessId: string): Promise<number> {
    const { activeCount, nextPosition } = await this.repository.getTeamSize(businessId);
    if (activeCount >= LIMITS.staffPerBusiness) {
      throw new ProblemError(
        'team_full',
        `businessId ${businessId} already has ${LIMITS.staffPerBusiness} active members`,
      );
    }
    return nextPosition;
  }
}

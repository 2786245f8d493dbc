import type { Booking, InviteList, MemberSchedule, TeamMember } from '@/api/generated';
import { type Handlers, requireRecord } from '../operations';
import { BEARD_TRIM, buildMembership, CUT, MEMBER_STAFF, OWNER_STAFF } from './BusinessFeature';

export const TEAM_INVITE = { code: 'TEAM2345', expiresAt: '2027-01-21T10:30:00-05:00' };

function buildTeamMember(overrides: Partial<TeamMember> = {}): TeamMember {
  return {
    ...MEMBER_STAFF,
    isOwner: false,
    hasApp: true,
    active: true,
    permissions: [],
    pendingInvite: null,
    upcomingBookingCount: 0,
    canEdit: true,
    canInvite: false,
    ...overrides,
  };
}

export class TeamFeature {
  members = [
    buildTeamMember({ ...OWNER_STAFF, isOwner: true, permissions: buildMembership().permissions }),
    buildTeamMember(),
  ];
  /** The schedule of every member. */
  schedule: MemberSchedule = {
    staffId: MEMBER_STAFF.id,
    displayName: MEMBER_STAFF.displayName,
    hours: null,
    serviceIds: null,
    businessHours: [1, 2].map((weekday) => ({ weekday, open: '09:00', close: '18:00' })),
    services: [CUT, BEARD_TRIM],
    canEdit: true,
  };
  /** What a schedule change answers. */
  affectedBookings: Booking[] = [];
  customerInvites: InviteList = { items: [], usedCount: 0 };

  readonly handlers: Handlers = {
    listTeam: () => ({ items: this.members }),
    addTeamMember: ({ body: { id = 'staff-new', displayName, withInvite } }) => {
      const pendingInvite = withInvite ? TEAM_INVITE : null;
      if (!this.members.some((member) => member.id === id))
        this.members.push(
          buildTeamMember({ id, displayName, hasApp: false, canInvite: true, pendingInvite }),
        );
      return this.getMember(id);
    },
    orderTeam: ({ body: { staffIds } }) => {
      this.members = staffIds.map((staffId) => this.getMember(staffId));
      return { items: this.members };
    },
    updateTeamMember: ({ staffId, body }) => this.updateMember(staffId, body),
    deactivateTeamMember: ({ staffId }) => this.updateMember(staffId, { active: false }),
    reactivateTeamMember: ({ staffId }) => this.updateMember(staffId, { active: true }),
    issueTeamInvite: ({ staffId }) => this.updateMember(staffId, { pendingInvite: TEAM_INVITE }),
    revokeTeamInvite: ({ staffId }) => this.updateMember(staffId, { pendingInvite: null }),
    getMemberSchedule: () => this.schedule,
    updateMemberSchedule: ({ body }) => ({
      ...Object.assign(this.schedule, body),
      affectedBookings: this.affectedBookings,
    }),
    listBusinessInvites: () => this.customerInvites,
    createBusinessInvite: () => {
      const invite = { code: 'SHXP2345', createdAt: '2027-01-14T15:30:00Z' };
      this.customerInvites.items.unshift(invite);
      return invite;
    },
  };

  updateMember(staffId: string, changes: Partial<TeamMember>): TeamMember {
    return Object.assign(this.getMember(staffId), changes);
  }

  private getMember(staffId: string): TeamMember {
    return requireRecord(this.members.find(({ id }) => id === staffId));
  }
}

import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, gt, type SQL, sql } from 'drizzle-orm';
import { isScheduledBooking } from '../bookings/booking-conditions.js';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { bookings } from '../database/tables/bookings.js';
import { businesses } from '../database/tables/businesses.js';
import { type InviteCodeRow, inviteCodes } from '../database/tables/invites.js';
import { type StaffMemberRow, staffMembers } from '../database/tables/staff.js';
import { users } from '../database/tables/users.js';
import { createNotFoundError } from '../http/problem.js';
import { isUsableInvite } from '../invites/usable-invite.js';

export type TeamMemberRow = Pick<
  StaffMemberRow,
  'id' | 'userId' | 'displayName' | 'permissions' | 'active' | 'acceptsBookings'
> & {
  isOwner: boolean;
  photoId: string | null;
  upcomingBookingCount: number;
  invite: Pick<InviteCodeRow, 'code' | 'issuerUserId' | 'expiresAt'> | null;
};

interface TeamQuery {
  execute(parameters: Record<string, unknown>): Promise<TeamMemberRow[]>;
}

/** Active members by position, then deactivated ones. */
const TEAM_ORDER = [desc(staffMembers.active), staffMembers.position, staffMembers.id];

@Injectable()
export class TeamRepository {
  private readonly selectTeam = this.prepareTeamQuery('select_team');
  private readonly selectMember = this.prepareTeamQuery(
    'select_team_member',
    eq(staffMembers.id, sql.placeholder('staffId')),
  );

  constructor(private readonly database: Database) {}

  listTeam(businessId: string, now: Date): Promise<TeamMemberRow[]> {
    return this.selectTeam.execute({ businessId, now });
  }

  /** In the order of `listTeam`, without the cost of counting bookings. */
  async listStaffIds(businessId: string): Promise<string[]> {
    const rows = await this.database
      .select({ id: staffMembers.id })
      .from(staffMembers)
      .where(eq(staffMembers.businessId, businessId))
      .orderBy(...TEAM_ORDER);
    return rows.map(({ id }) => id);
  }

  async getTeamMember(businessId: string, staffId: string, now: Date): Promise<TeamMemberRow> {
    const [teamMember] = await this.selectMember.execute({ businessId, staffId, now });
    if (!teamMember) throw createNotFoundError('staffId', staffId);
    return teamMember;
  }

  async getTeamSize(businessId: string): Promise<{ activeCount: number; nextPosition: number }> {
    const rows = await this.database
      .select({
        activeCount: sql`count(*) FILTER (WHERE ${staffMembers.active})`.mapWith(Number),
        nextPosition: sql`max(${staffMembers.position}) + 1`.mapWith(Number),
      })
      .from(staffMembers)
      .where(eq(staffMembers.businessId, businessId));
    return getOnlyRow(rows);
  }

  private prepareTeamQuery(name: string, condition?: SQL): TeamQuery {
    const businessId = sql.placeholder('businessId');
    const now = sql.placeholder('now');
    const upcoming = this.database
      .select({ staffId: bookings.staffId, bookingCount: count().as('booking_count') })
      .from(bookings)
      .where(and(eq(bookings.businessId, businessId), isScheduledBooking, gt(bookings.start, now)))
      .groupBy(bookings.staffId)
      .as('upcoming');
    return this.database
      .select({
        id: staffMembers.id,
        userId: staffMembers.userId,
        displayName: staffMembers.displayName,
        permissions: staffMembers.permissions,
        active: staffMembers.active,
        acceptsBookings: staffMembers.acceptsBookings,
        isOwner: sql<boolean>`(${staffMembers.userId} = ${businesses.ownerId}) IS TRUE`,
        photoId: users.photoId,
        upcomingBookingCount: sql`coalesce(${upcoming.bookingCount}, 0)`.mapWith(Number),
        invite: {
          code: inviteCodes.code,
          issuerUserId: inviteCodes.issuerUserId,
          expiresAt: inviteCodes.expiresAt,
        },
      })
      .from(staffMembers)
      .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
      .leftJoin(users, and(eq(users.id, staffMembers.userId), eq(staffMembers.active, true)))
      .leftJoin(upcoming, eq(upcoming.staffId, staffMembers.id))
      .leftJoin(inviteCodes, and(eq(inviteCodes.staffId, staffMembers.id), isUsableInvite(now)))
      .where(and(eq(staffMembers.businessId, businessId), condition))
      .orderBy(...TEAM_ORDER)
      .prepare(name);
  }
}

import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, gt, sql } from 'drizzle-orm';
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

@Injectable()
export class TeamRepository {
  constructor(private readonly database: Database) {}

  /** Lists active members in team order, then deactivated ones. `staffId` narrows it to one. */
  listTeam(businessId: string, now: Date, staffId?: string): Promise<TeamMemberRow[]> {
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
      .where(
        and(
          eq(staffMembers.businessId, businessId),
          staffId ? eq(staffMembers.id, staffId) : undefined,
        ),
      )
      .orderBy(desc(staffMembers.active), staffMembers.position, staffMembers.id);
  }

  async getTeamMember(businessId: string, staffId: string, now: Date): Promise<TeamMemberRow> {
    const [teamMember] = await this.listTeam(businessId, now, staffId);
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
}

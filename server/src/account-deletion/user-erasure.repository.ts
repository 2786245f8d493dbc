import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { businesses } from '../database/tables/businesses.js';
import { businessCustomers, clientNotes } from '../database/tables/clients.js';
import { inviteCodes } from '../database/tables/invites.js';
import { cards, type ChargeRow, charges, rewards } from '../database/tables/loyalty.js';
import { sentReminders } from '../database/tables/notifications.js';
import { staffMembers } from '../database/tables/staff.js';
import { userIdentities } from '../database/tables/user-identities.js';
import { sessions, users } from '../database/tables/users.js';

/** Customers still see and book this member, and the business can rename them. */
const ERASED_MEMBER_NAME = 'Team member';

@Injectable()
export class UserErasureRepository {
  constructor(private readonly database: Database) {}

  /** Returns every business where the user is, or was, a client or a member. */
  async listRelatedBusinessIds(userId: string): Promise<string[]> {
    const rows = await this.database
      .select({ businessId: businessCustomers.businessId })
      .from(businessCustomers)
      .where(eq(businessCustomers.customerId, userId))
      .union(
        this.database
          .select({ businessId: staffMembers.businessId })
          .from(staffMembers)
          .where(this.isStaffMemberOf(userId)),
      );
    return rows.map(({ businessId }) => businessId);
  }

  async listOwnedBusinessIds(ownerId: string): Promise<string[]> {
    const rows = await this.database
      .select({ id: businesses.id })
      .from(businesses)
      .where(and(eq(businesses.ownerId, ownerId), isNull(businesses.closedAt)));
    return rows.map(({ id }) => id);
  }

  /** Cancels the charges that are reserved for the customer, and those of closing businesses. */
  cancelPendingCharges(
    customerId: string,
    closingBusinessIds: string[],
  ): Promise<Pick<ChargeRow, 'id' | 'businessId'>[]> {
    return this.database
      .update(charges)
      .set({ status: 'cancelled' })
      .where(
        and(
          eq(charges.status, 'pending'),
          or(eq(charges.customerId, customerId), inArray(charges.businessId, closingBusinessIds)),
        ),
      )
      .returning({ id: charges.id, businessId: charges.businessId });
  }

  anonymizeStaffMembers(userId: string): Promise<{ id: string; businessId: string }[]> {
    return this.database
      .update(staffMembers)
      .set({ userId: null, permissions: [], displayName: ERASED_MEMBER_NAME })
      .where(this.isStaffMemberOf(userId))
      .returning({ id: staffMembers.id, businessId: staffMembers.businessId });
  }

  /** Charges keep their amounts and discounts, from which sales and redemptions are counted. */
  async eraseLoyaltyRecords(customerId: string): Promise<void> {
    await this.database
      .update(charges)
      .set({ rewardId: null, cardBefore: null, cardAfter: null })
      .where(eq(charges.customerId, customerId));
    await this.database.delete(cards).where(eq(cards.customerId, customerId));
    await this.database.delete(rewards).where(eq(rewards.customerId, customerId));
  }

  /** The user's row stays, without personal fields, because sales and bookings refer to it. */
  async eraseAccountRecords(userId: string, deletedAt: Date): Promise<void> {
    await this.database.delete(clientNotes).where(eq(clientNotes.customerId, userId));
    await this.database.delete(sentReminders).where(eq(sentReminders.customerId, userId));
    await this.database
      .delete(inviteCodes)
      .where(and(eq(inviteCodes.issuerUserId, userId), isNull(inviteCodes.usedAt)));
    await this.database.delete(sessions).where(eq(sessions.userId, userId));
    await this.database.delete(userIdentities).where(eq(userIdentities.userId, userId));
    await this.database
      .update(users)
      .set({ name: null, photoId: null, role: null, deletedAt })
      .where(eq(users.id, userId));
  }

  /** A member who left a team is unlinked from their row, which their team invite still names. */
  private isStaffMemberOf(userId: string): SQL {
    const linkedStaffIds = this.database
      .select({ id: staffMembers.id })
      .from(staffMembers)
      .where(eq(staffMembers.userId, userId));
    const formerStaffIds = this.database
      .select({ id: staffMembers.id })
      .from(staffMembers)
      .innerJoin(inviteCodes, eq(inviteCodes.staffId, staffMembers.id))
      .where(and(eq(inviteCodes.usedBy, userId), isNull(staffMembers.userId)));
    // A union lets both halves use an index, where OR would scan every business's members.
    return inArray(staffMembers.id, linkedStaffIds.union(formerStaffIds));
  }
}

import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { businesses } from '../database/tables/businesses.js';
import { type InviteCodeRow, inviteCodes } from '../database/tables/invites.js';
import { staffMembers } from '../database/tables/staff.js';
import { LIMITS } from '../http/limits.js';
import { generateInviteCode } from './invite-code.js';
import { isUsableInvite } from './usable-invite.js';

export type NewInviteCode = Omit<typeof inviteCodes.$inferInsert, 'code'>;

export interface TeamInviteTarget {
  businessId: string;
  staffId: string;
}

function isUsableCode(code: string, now: Date): SQL | undefined {
  return and(eq(inviteCodes.code, code), isUsableInvite(now));
}

function isCustomerInviteOf(businessId: string): SQL | undefined {
  return and(eq(inviteCodes.issuerBusinessId, businessId), isNull(inviteCodes.staffId));
}

@Injectable()
export class InvitesRepository {
  constructor(private readonly database: Database) {}

  async insertRandomInvite(invite: NewInviteCode): Promise<InviteCodeRow> {
    const [row] = await this.database
      .insert(inviteCodes)
      .values({ ...invite, code: generateInviteCode() })
      .onConflictDoNothing()
      .returning();
    // No row means that the generated code already exists.
    return row ?? this.insertRandomInvite(invite);
  }

  async findUsableInvite(
    code: string,
    now: Date,
  ): Promise<{ code: string; staffId: string | null; businessName: string | null } | undefined> {
    const [invite] = await this.database
      .select({
        code: inviteCodes.code,
        staffId: inviteCodes.staffId,
        businessName: businesses.name,
      })
      .from(inviteCodes)
      .leftJoin(businesses, eq(businesses.id, inviteCodes.issuerBusinessId))
      .where(isUsableCode(code, now));
    return invite;
  }

  async findInviteUsedBy(code: string, userId: string): Promise<InviteCodeRow | undefined> {
    const [invite] = await this.database
      .select()
      .from(inviteCodes)
      .where(and(eq(inviteCodes.code, code), eq(inviteCodes.usedBy, userId)));
    return invite;
  }

  /** Atomic: of several concurrent calls for one code, only one returns the invite. */
  async markInviteUsed(
    code: string,
    usedBy: string,
    now: Date,
  ): Promise<InviteCodeRow | undefined> {
    const [invite] = await this.database
      .update(inviteCodes)
      .set({ usedBy, usedAt: now })
      .where(isUsableCode(code, now))
      .returning();
    return invite;
  }

  async findTeamInvite(code: string): Promise<TeamInviteTarget | undefined> {
    const [target] = await this.database
      .select({ businessId: staffMembers.businessId, staffId: staffMembers.id })
      .from(inviteCodes)
      .innerJoin(staffMembers, eq(staffMembers.id, inviteCodes.staffId))
      .where(eq(inviteCodes.code, code));
    return target;
  }

  async deleteUnusedTeamInvites(staffId: string): Promise<void> {
    await this.database
      .delete(inviteCodes)
      .where(and(eq(inviteCodes.staffId, staffId), isNull(inviteCodes.usedAt)));
  }

  listUserInvites(userId: string): Promise<InviteCodeRow[]> {
    return this.database
      .select()
      .from(inviteCodes)
      .where(and(eq(inviteCodes.issuerUserId, userId), isNull(inviteCodes.staffId)))
      .orderBy(inviteCodes.createdAt, inviteCodes.code);
  }

  async findRequestedInvite(
    businessId: string,
    requestId: string,
  ): Promise<InviteCodeRow | undefined> {
    const [invite] = await this.database
      .select()
      .from(inviteCodes)
      .where(and(isCustomerInviteOf(businessId), eq(inviteCodes.requestId, requestId)));
    return invite;
  }

  listUnusedBusinessInvites(businessId: string): Promise<InviteCodeRow[]> {
    return this.database
      .select()
      .from(inviteCodes)
      .where(and(isCustomerInviteOf(businessId), isNull(inviteCodes.usedAt)))
      .orderBy(desc(inviteCodes.createdAt), inviteCodes.code)
      .limit(LIMITS.pageSize);
  }

  async countUsedBusinessInvites(businessId: string): Promise<number> {
    return await this.database.$count(
      inviteCodes,
      and(isCustomerInviteOf(businessId), isNotNull(inviteCodes.usedAt)),
    );
  }
}

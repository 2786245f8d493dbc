import { Injectable } from '@nestjs/common';
import { and, eq, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { buildJsonObject } from '../database/query-helpers.js';
import { businesses } from '../database/tables/businesses.js';
import { staffMembers } from '../database/tables/staff.js';
import type { Member } from './principals.js';

const memberColumns = {
  staffId: staffMembers.id,
  userId: sql<string>`${staffMembers.userId}`,
  isOwner: sql<boolean>`${businesses.ownerId} = ${staffMembers.userId}`,
  permissions: staffMembers.permissions,
  businessId: businesses.id,
  businessName: businesses.name,
  category: businesses.category,
  timeZone: businesses.timeZone,
};

function isActiveMembershipOf(userId: SQLWrapper): SQL | undefined {
  return and(
    eq(staffMembers.userId, userId),
    eq(staffMembers.active, true),
    isNull(businesses.closedAt),
  );
}

const isAtBusiness = eq(staffMembers.businessId, sql.placeholder('businessId'));

const selectMemberJson = sql`SELECT ${buildJsonObject<Member>(memberColumns)}
  FROM ${staffMembers} JOIN ${businesses} ON ${eq(businesses.id, staffMembers.businessId)}`;

/** Selects the memberships of the `userId` placeholder, oldest first. */
export const membershipsColumn = sql<Member[]>`to_json(ARRAY(
  ${selectMemberJson} WHERE ${isActiveMembershipOf(sql.placeholder('userId'))}
  ORDER BY staff_members.created_at, staff_members.id))`;

/** Selects the membership of `userId` at the `businessId` placeholder. */
export function createMembershipColumn(userId: SQLWrapper): SQL<Member | null> {
  return sql`(${selectMemberJson} WHERE ${and(isActiveMembershipOf(userId), isAtBusiness)})`;
}

@Injectable()
export class MembershipsRepository {
  private readonly selectMember = this.database
    .select(memberColumns)
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .where(and(isActiveMembershipOf(sql.placeholder('userId')), isAtBusiness))
    .prepare('select_member');

  constructor(private readonly database: Database) {}

  async findMember(userId: string, businessId: string): Promise<Member | undefined> {
    const [member] = await this.selectMember.execute({ userId, businessId });
    return member;
  }
}

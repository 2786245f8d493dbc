import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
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

const isActiveMembership = and(
  eq(staffMembers.userId, sql.placeholder('userId')),
  eq(staffMembers.active, true),
  isNull(businesses.closedAt),
);

/** Selects the memberships of the `userId` placeholder as JSON, oldest first. */
export const membershipsColumn = sql<Member[]>`to_json(ARRAY(
  SELECT json_build_object(${sql.join(
    Object.entries(memberColumns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`),
    sql`, `,
  )})
  FROM ${sql`${staffMembers} JOIN ${businesses} ON ${eq(businesses.id, staffMembers.businessId)}`}
  WHERE ${isActiveMembership}
  ORDER BY staff_members.created_at, staff_members.id))`;

@Injectable()
export class MembershipsRepository {
  private readonly selectMember = this.database
    .select(memberColumns)
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .where(and(isActiveMembership, eq(staffMembers.businessId, sql.placeholder('businessId'))))
    .prepare('select_member');

  constructor(private readonly database: Database) {}

  async findMember(userId: string, businessId: string): Promise<Member | undefined> {
    const [member] = await this.selectMember.execute({ userId, businessId });
    return member;
  }
}

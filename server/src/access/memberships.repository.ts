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

@Injectable()
export class MembershipsRepository {
  private readonly selectMember = this.database
    .select(memberColumns)
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .where(and(isActiveMembership, eq(staffMembers.businessId, sql.placeholder('businessId'))))
    .prepare('select_member');

  private readonly selectMemberships = this.database
    .select(memberColumns)
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .where(isActiveMembership)
    .orderBy(staffMembers.createdAt, staffMembers.id)
    .prepare('select_memberships');

  constructor(private readonly database: Database) {}

  async findMember(userId: string, businessId: string): Promise<Member | undefined> {
    const [member] = await this.selectMember.execute({ userId, businessId });
    return member;
  }

  listMemberships(userId: string): Promise<Member[]> {
    return this.selectMemberships.execute({ userId });
  }
}

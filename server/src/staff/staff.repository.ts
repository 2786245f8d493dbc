import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { getPositionIn } from '../businesses/ordering.js';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { type StaffMemberRow, staffMembers } from '../database/tables/staff.js';
import { createNotFoundError } from '../http/problem.js';

type StaffMemberChanges = Partial<Omit<StaffMemberRow, 'id' | 'businessId' | 'createdAt'>>;

@Injectable()
export class StaffRepository {
  constructor(private readonly database: Database) {}

  async insertStaffMember(staffMember: typeof staffMembers.$inferInsert): Promise<StaffMemberRow> {
    return getOnlyRow(await this.database.insert(staffMembers).values(staffMember).returning());
  }

  async hasStaffMember(staffId: string): Promise<boolean> {
    return (await this.database.$count(staffMembers, eq(staffMembers.id, staffId))) > 0;
  }

  async getStaffMember(businessId: string, staffId: string): Promise<StaffMemberRow> {
    const [staffMember] = await this.database
      .select()
      .from(staffMembers)
      .where(and(eq(staffMembers.businessId, businessId), eq(staffMembers.id, staffId)));
    if (!staffMember) throw createNotFoundError('staffId', staffId);
    return staffMember;
  }

  async updateStaffMember(staffId: string, changes: StaffMemberChanges): Promise<void> {
    await this.database.update(staffMembers).set(changes).where(eq(staffMembers.id, staffId));
  }

  /** Gives each member its index in `staffIds` as its position. */
  async setPositions(staffIds: string[]): Promise<void> {
    await this.database
      .update(staffMembers)
      .set({ position: getPositionIn(staffIds, staffMembers.id) })
      .where(inArray(staffMembers.id, staffIds));
  }

  /** Turns the user's row at the business, if any, into a member without the app. */
  async unlinkUser(businessId: string, userId: string): Promise<void> {
    await this.database
      .update(staffMembers)
      .set({ userId: null, permissions: [] })
      .where(and(eq(staffMembers.businessId, businessId), eq(staffMembers.userId, userId)));
  }
}

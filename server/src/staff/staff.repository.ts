import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { type StaffMemberRow, staffMembers } from '../database/tables/staff.js';
import { createNotFoundError } from '../http/problem.js';

@Injectable()
export class StaffRepository {
  constructor(private readonly database: Database) {}

  async insertStaffMember(staffMember: typeof staffMembers.$inferInsert): Promise<StaffMemberRow> {
    return getOnlyRow(await this.database.insert(staffMembers).values(staffMember).returning());
  }

  async getStaffMember(businessId: string, staffId: string): Promise<StaffMemberRow> {
    const [staffMember] = await this.database
      .select()
      .from(staffMembers)
      .where(and(eq(staffMembers.businessId, businessId), eq(staffMembers.id, staffId)));
    if (!staffMember) throw createNotFoundError('staffId', staffId);
    return staffMember;
  }
}

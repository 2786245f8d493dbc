import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import {
  businesses,
  type BusinessRow,
  type ServiceRow,
  services,
} from '../database/tables/businesses.js';
import { type StaffMemberRow, staffMembers } from '../database/tables/staff.js';
import { users } from '../database/tables/users.js';

export type ActiveStaffRow = Pick<StaffMemberRow, 'id' | 'displayName' | 'acceptsBookings'> & {
  photoId: string | null;
};

export const businessLabelColumns = {
  id: businesses.id,
  name: businesses.name,
  category: businesses.category,
};

const businessIdPlaceholder = sql.placeholder('businessId');

@Injectable()
export class BusinessesRepository {
  private readonly selectBusiness = this.database
    .select()
    .from(businesses)
    .where(eq(businesses.id, businessIdPlaceholder))
    .prepare('select_business');

  private readonly selectServices = this.database
    .select()
    .from(services)
    .where(eq(services.businessId, businessIdPlaceholder))
    .orderBy(services.position)
    .prepare('select_services');

  private readonly selectActiveStaff = this.database
    .select({
      id: staffMembers.id,
      displayName: staffMembers.displayName,
      acceptsBookings: staffMembers.acceptsBookings,
      photoId: users.photoId,
    })
    .from(staffMembers)
    .leftJoin(users, eq(users.id, staffMembers.userId))
    .where(and(eq(staffMembers.businessId, businessIdPlaceholder), eq(staffMembers.active, true)))
    .orderBy(staffMembers.position)
    .prepare('select_active_staff');

  constructor(private readonly database: Database) {}

  /** Returns false when the id already exists. */
  async insertBusiness(business: typeof businesses.$inferInsert): Promise<boolean> {
    const { rowCount } = await this.database
      .insert(businesses)
      .values(business)
      .onConflictDoNothing();
    return rowCount === 1;
  }

  async insertServices(newServices: (typeof services.$inferInsert)[]): Promise<void> {
    if (newServices.length > 0) await this.database.insert(services).values(newServices);
  }

  async getBusiness(businessId: string): Promise<BusinessRow> {
    return getOnlyRow(await this.selectBusiness.execute({ businessId }));
  }

  /** Includes inactive services. */
  listServices(businessId: string): Promise<ServiceRow[]> {
    return this.selectServices.execute({ businessId });
  }

  listActiveStaff(businessId: string): Promise<ActiveStaffRow[]> {
    return this.selectActiveStaff.execute({ businessId });
  }
}

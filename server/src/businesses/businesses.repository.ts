import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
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
import { getPositionIn } from './ordering.js';

export type ActiveStaffRow = Pick<StaffMemberRow, 'id' | 'displayName' | 'acceptsBookings'> & {
  photoId: string | null;
};

type BusinessChanges = Partial<
  Pick<BusinessRow, 'name' | 'category' | 'address' | 'lat' | 'lng' | 'timeZone' | 'hours'>
>;
type ServiceChanges = Partial<Pick<ServiceRow, 'name' | 'priceCents' | 'minutes' | 'active'>>;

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

  async updateBusiness(businessId: string, changes: BusinessChanges): Promise<void> {
    await this.database.update(businesses).set(changes).where(eq(businesses.id, businessId));
  }

  async recomputeRatings(businessIds: string[]): Promise<void> {
    await this.database.execute(sql`
      UPDATE businesses SET (rating_avg, rating_count, star_counts) = (
        SELECT coalesce(avg(stars), 0), count(*), ARRAY[
          count(*) FILTER (WHERE stars = 1), count(*) FILTER (WHERE stars = 2),
          count(*) FILTER (WHERE stars = 3), count(*) FILTER (WHERE stars = 4),
          count(*) FILTER (WHERE stars = 5)]
        FROM reviews WHERE reviews.business_id = businesses.id)
      WHERE ${inArray(businesses.id, businessIds)}`);
  }

  /** Returns false when the id already exists. */
  async insertService(service: typeof services.$inferInsert): Promise<boolean> {
    const { rowCount } = await this.database.insert(services).values(service).onConflictDoNothing();
    return rowCount === 1;
  }

  /** Returns false when the business has no such service. */
  async updateService(
    businessId: string,
    serviceId: string,
    changes: ServiceChanges,
  ): Promise<boolean> {
    const { rowCount } = await this.database
      .update(services)
      .set(changes)
      .where(and(eq(services.id, serviceId), eq(services.businessId, businessId)));
    return rowCount === 1;
  }

  async setServiceOrder(businessId: string, allServiceIds: string[]): Promise<void> {
    await this.database
      .update(services)
      .set({ position: getPositionIn(allServiceIds, services.id) })
      .where(eq(services.businessId, businessId));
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

import { and, eq, sql } from 'drizzle-orm';
import { customerProfiles } from '../database/tables/clients.js';
import { charges } from '../database/tables/loyalty.js';

/** `paidAt` typed as not null, for queries of paid charges. */
export const paidAtColumn = sql`${charges.paidAt}`.mapWith(charges.createdAt);

export const joinsChargeCustomer = and(
  eq(customerProfiles.businessId, charges.businessId),
  eq(customerProfiles.id, charges.customerId),
);

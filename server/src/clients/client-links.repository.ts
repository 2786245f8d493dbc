import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { businessCustomers, contacts } from '../database/tables/clients.js';
import { createNotFoundError } from '../http/problem.js';

/** Which customers and contacts belong to a business, for features that attach records to them. */
@Injectable()
export class ClientLinksRepository {
  private readonly insertLink = this.database
    .insert(businessCustomers)
    .values({
      businessId: sql.placeholder('businessId'),
      customerId: sql.placeholder('customerId'),
    })
    .onConflictDoNothing()
    .prepare('insert_business_customer');

  constructor(private readonly database: Database) {}

  /** Makes the customer's name and photo visible to the business. Call it with a visit or booking. */
  async linkCustomer(businessId: string, customerId: string): Promise<void> {
    await this.insertLink.execute({ businessId, customerId });
  }

  /** Hides the customer again after their only visit is voided, unless they have a booking. */
  async unlinkCustomerWithoutBookings(businessId: string, customerId: string): Promise<void> {
    await this.database
      .delete(businessCustomers)
      .where(
        and(
          eq(businessCustomers.businessId, businessId),
          eq(businessCustomers.customerId, customerId),
          sql`NOT EXISTS (SELECT FROM bookings WHERE business_id = ${businessId} AND customer_id = ${customerId})`,
        ),
      );
  }

  /** A deleted customer stays linked, because the business keeps their bookings and sales. */
  async assertCustomerLinked(businessId: string, customerId: string): Promise<void> {
    const linkCount = await this.database.$count(
      businessCustomers,
      and(
        eq(businessCustomers.businessId, businessId),
        eq(businessCustomers.customerId, customerId),
      ),
    );
    if (linkCount === 0) throw createNotFoundError('customerId', customerId);
  }

  async assertContactExists(businessId: string, contactId: string): Promise<void> {
    const contactCount = await this.database.$count(
      contacts,
      and(
        eq(contacts.id, contactId),
        eq(contacts.businessId, businessId),
        isNull(contacts.deletedAt),
      ),
    );
    if (contactCount === 0) throw createNotFoundError('contactId', contactId);
  }
}

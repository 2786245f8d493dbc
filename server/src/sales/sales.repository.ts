import { Injectable } from '@nestjs/common';
import { and, desc, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';
import { joinsChargeCustomer, paidAtColumn } from '../charges/charge-columns.js';
import { isClientDeleted } from '../clients/deleted-client.js';
import { Database } from '../database/database.js';
import { isBeforeKey } from '../database/query-helpers.js';
import { contacts, customerProfiles } from '../database/tables/clients.js';
import { type ChargeRow, charges } from '../database/tables/loyalty.js';
import { staffMembers } from '../database/tables/staff.js';
import type { InstantKey, PageQuery } from '../http/pagination.js';
import { createNotFoundError } from '../http/problem.js';
import type { InstantRange } from './sales-period.js';

type ChargeField = keyof typeof saleChargeColumns;

export type SaleRow = Pick<ChargeRow, ChargeField> & {
  paidAt: Date;
  staffName: string;
  customer: { id: string; name: string; photoId: string | null } | null;
  contact: { id: string; name: string } | null;
};

type SaleDetailRow = SaleRow &
  Pick<ChargeRow, 'bookingId' | 'outcome' | 'voidedAt'> & {
    isClientDeleted: boolean;
    enteredByName: string;
    voidedByName: string | null;
    /** Whether the same customer has a later paid charge at this business. */
    hasLaterPayment: boolean;
  };

const saleChargeColumns = {
  id: charges.id,
  status: charges.status,
  customerId: charges.customerId,
  staffId: charges.staffId,
  services: charges.services,
  subtotalCents: charges.subtotalCents,
  discountCents: charges.discountCents,
  amountCents: charges.amountCents,
};

const saleColumns = {
  ...saleChargeColumns,
  paidAt: paidAtColumn,
  staffName: staffMembers.displayName,
  customer: {
    id: customerProfiles.id,
    name: customerProfiles.name,
    photoId: customerProfiles.photoId,
  },
  contact: { id: contacts.id, name: contacts.name },
};

const saleDetailColumns = {
  ...saleColumns,
  isClientDeleted,
  bookingId: charges.bookingId,
  outcome: charges.outcome,
  voidedAt: charges.voidedAt,
  enteredByName: sql<string>`(SELECT display_name FROM staff_members WHERE id = charges.entered_by_staff_id)`,
  voidedByName: sql<
    string | null
  >`(SELECT display_name FROM staff_members WHERE id = charges.voided_by_staff_id)`,
  hasLaterPayment: sql<boolean>`EXISTS (
    SELECT FROM charges AS later
    WHERE later.customer_id = charges.customer_id AND later.business_id = charges.business_id
      AND later.status = 'paid'
      AND (later.paid_at, later.payment_number) > (charges.paid_at, charges.payment_number))`,
};

/** A sale is a charge that was paid, whether or not it was voided afterwards. */
@Injectable()
export class SalesRepository {
  constructor(private readonly database: Database) {}

  listSales(
    businessId: string,
    { start, end }: InstantRange,
    { cursor, limit }: PageQuery<InstantKey>,
  ): Promise<SaleRow[]> {
    const isInPage = and(
      eq(charges.businessId, businessId),
      gte(charges.paidAt, start.toJSDate()),
      lt(charges.paidAt, end.toJSDate()),
      isBeforeKey(charges.paidAt, charges.id, cursor),
    );
    // In the index's exact order. With `id` as well, PostgreSQL may join and sort the whole range.
    const selectPageIds = sql`SELECT id FROM ${charges} WHERE ${isInPage}
      ORDER BY paid_at DESC FETCH FIRST (${limit + 1}) ROWS WITH TIES`;
    return this.database
      .select(saleColumns)
      .from(charges)
      .innerJoin(staffMembers, eq(staffMembers.id, charges.staffId))
      .leftJoin(customerProfiles, joinsChargeCustomer)
      .leftJoin(contacts, eq(contacts.id, charges.contactId))
      .where(sql`${charges.id} IN (${selectPageIds})`)
      .orderBy(desc(charges.paidAt), desc(charges.id))
      .limit(limit + 1);
  }

  async getSale(businessId: string, chargeId: string): Promise<SaleDetailRow> {
    const [sale] = await this.database
      .select(saleDetailColumns)
      .from(charges)
      .innerJoin(staffMembers, eq(staffMembers.id, charges.staffId))
      .leftJoin(customerProfiles, joinsChargeCustomer)
      .leftJoin(contacts, eq(contacts.id, charges.contactId))
      .where(
        and(
          eq(charges.id, chargeId),
          eq(charges.businessId, businessId),
          isNotNull(charges.paidAt),
        ),
      );
    if (!sale) throw createNotFoundError('chargeId', chargeId);
    return sale;
  }
}

import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, gt, isNull, max, min, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { isScheduledBooking } from '../bookings/booking-conditions.js';
import { paidAtColumn } from '../charges/charge-columns.js';
import { Database } from '../database/database.js';
import { getOnlyRow, isBeforeKey } from '../database/query-helpers.js';
import { type BookingRow, bookings } from '../database/tables/bookings.js';
import { contacts, customerProfiles } from '../database/tables/clients.js';
import { type ChargeRow, charges } from '../database/tables/loyalty.js';
import { staffMembers } from '../database/tables/staff.js';
import { LIMITS } from '../http/limits.js';
import { createNotFoundError } from '../http/problem.js';
import { belongsToClient, type ClientKey } from './client-key.js';
import type { ClientKind, ClientVisitsQuery } from './clients.schemas.js';

type ClientRow = ClientKey & { name: string; photoId: string | null };

interface ClientTotals {
  visitCount: number;
  firstVisitAt: Date | null;
  lastVisitAt: Date | null;
  totalSpentCents: number;
  noShowCount: number;
}

type ClientBookingRow = Pick<BookingRow, 'id' | 'start' | 'end' | 'services' | 'staffId'> & {
  staffName: string;
};

type ClientVisitRow = Pick<
  ChargeRow,
  'id' | 'services' | 'outcome' | 'rewardId' | 'amountCents'
> & {
  paidAt: Date;
  staffName: string;
};

@Injectable()
export class ClientsRepository {
  private readonly selectClient = unionAll(
    this.database
      .select({
        kind: sql<ClientKind>`'customer'`,
        name: customerProfiles.name,
        photoId: customerProfiles.photoId,
      })
      .from(customerProfiles)
      .where(
        and(
          eq(customerProfiles.businessId, sql.placeholder('businessId')),
          eq(customerProfiles.id, sql.placeholder('clientId')),
          eq(customerProfiles.isDeleted, false),
        ),
      ),
    this.database
      .select({
        kind: sql<ClientKind>`'contact'`,
        name: contacts.name,
        photoId: sql<string | null>`NULL`,
      })
      .from(contacts)
      .where(
        and(
          eq(contacts.businessId, sql.placeholder('businessId')),
          eq(contacts.id, sql.placeholder('clientId')),
          isNull(contacts.deletedAt),
        ),
      ),
  ).prepare('select_client');

  constructor(private readonly database: Database) {}

  /** Finds a customer or a contact of the business. A deleted one gives 404. */
  async getClient(businessId: string, clientId: string): Promise<ClientRow> {
    const [client] = await this.selectClient.execute({ businessId, clientId });
    if (!client) throw createNotFoundError('clientId', clientId);
    return { ...client, businessId, id: clientId };
  }

  async getTotals(client: ClientKey): Promise<ClientTotals> {
    const rows = await this.database
      .select({
        visitCount: count(),
        firstVisitAt: min(charges.paidAt),
        lastVisitAt: max(charges.paidAt),
        totalSpentCents: sql`coalesce(sum(${charges.amountCents}), 0)`.mapWith(Number),
        noShowCount: this.database.$count(
          bookings,
          and(belongsToClient(bookings, client), eq(bookings.status, 'no_show')),
        ),
      })
      .from(charges)
      .where(and(belongsToClient(charges, client), eq(charges.status, 'paid')));
    return getOnlyRow(rows);
  }

  listUpcomingBookings(client: ClientKey, now: Date): Promise<ClientBookingRow[]> {
    return this.database
      .select({
        id: bookings.id,
        start: bookings.start,
        end: bookings.end,
        services: bookings.services,
        staffId: bookings.staffId,
        staffName: staffMembers.displayName,
      })
      .from(bookings)
      .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
      .where(and(belongsToClient(bookings, client), isScheduledBooking, gt(bookings.start, now)))
      .orderBy(bookings.start, bookings.id)
      .limit(LIMITS.pageSize);
  }

  listVisits(client: ClientKey, { cursor, limit }: ClientVisitsQuery): Promise<ClientVisitRow[]> {
    return this.database
      .select({
        id: charges.id,
        paidAt: paidAtColumn,
        services: charges.services,
        outcome: charges.outcome,
        rewardId: charges.rewardId,
        amountCents: charges.amountCents,
        staffName: staffMembers.displayName,
      })
      .from(charges)
      .innerJoin(staffMembers, eq(staffMembers.id, charges.staffId))
      .where(
        and(
          belongsToClient(charges, client),
          eq(charges.status, 'paid'),
          isBeforeKey(charges.paidAt, charges.id, cursor),
        ),
      )
      .orderBy(desc(charges.paidAt), desc(charges.id))
      .limit(limit + 1);
  }
}

import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, gt, not, type SQL, sql } from 'drizzle-orm';
import { businessLabelColumns } from '../businesses/businesses.repository.js';
import type { BusinessLabel } from '../businesses/businesses.schemas.js';
import { isClientDeleted } from '../clients/deleted-client.js';
import { Database } from '../database/database.js';
import { NIL_UUID } from '../database/query-helpers.js';
import { type BookingRow, bookings } from '../database/tables/bookings.js';
import { businesses, type BusinessRow } from '../database/tables/businesses.js';
import { contacts, customerProfiles } from '../database/tables/clients.js';
import { type ChargeRow, charges } from '../database/tables/loyalty.js';
import { staffMembers } from '../database/tables/staff.js';
import { users } from '../database/tables/users.js';
import type { InstantKey } from '../http/pagination.js';
import { createNotFoundError } from '../http/problem.js';
import { isScheduledBooking, overlapsPeriod } from './booking-conditions.js';
import type { BookingPageQuery, MyBookingsQuery } from './bookings.schemas.js';

export interface ClientFields {
  clientName: string;
  clientPhotoId: string | null;
}

/** A booking with everything that its screens and notifications show. */
export interface BookingRecord extends ClientFields {
  booking: BookingRow;
  business: BusinessLabel & Pick<BusinessRow, 'address' | 'lat' | 'lng' | 'timeZone' | 'closedAt'>;
  staffName: string;
  staffPhotoId: string | null;
  isClientDeleted: boolean;
  charge: Pick<ChargeRow, 'id' | 'status' | 'expiresAt'> | null;
}

export interface FutureBookingFilter {
  id?: string;
  businessId?: string;
  customerId?: string;
  contactId?: string;
  staffId?: string;
}

interface RecordQuery {
  execute: (parameters?: Record<string, unknown>) => Promise<BookingRecord[]>;
}

export const clientColumns = {
  clientName: sql<string>`coalesce(${customerProfiles.name}, ${contacts.name})`,
  clientPhotoId: customerProfiles.photoId,
};

export const joinsCustomerProfile = and(
  eq(customerProfiles.businessId, bookings.businessId),
  eq(customerProfiles.id, bookings.customerId),
);

const EARLIEST_KEY: InstantKey = [new Date(0), NIL_UUID];
const LATEST_KEY: InstantKey = [new Date('9999-01-01'), NIL_UUID];

const SOONEST_FIRST = [asc(bookings.start), asc(bookings.id)];
const LATEST_FIRST = [desc(bookings.start), desc(bookings.id)];

const sortKey = sql`(${bookings.start}, ${bookings.id})`;
const cursorKey = sql`(${sql.placeholder('cursorStart')}, ${sql.placeholder('cursorId')})`;
const nowPlaceholder = sql.placeholder('now');
const hasBusinessId = eq(bookings.businessId, sql.placeholder('businessId'));
const hasCustomerId = eq(bookings.customerId, sql.placeholder('customerId'));
const isUpcoming = sql`(${isScheduledBooking} AND ${bookings.end} > ${nowPlaceholder})`;

function toPageParameters({ cursor, limit }: BookingPageQuery, firstKey: InstantKey): object {
  const [cursorStart, cursorId] = cursor ?? firstKey;
  return { cursorStart, cursorId, limit: limit + 1 };
}

@Injectable()
export class BookingRecordsRepository {
  private readonly selectById = this.prepareQuery('select_booking', [
    eq(bookings.id, sql.placeholder('bookingId')),
  ]);

  private readonly selectUpcoming = this.prepareQuery('select_upcoming_bookings', [
    hasCustomerId,
    isUpcoming,
    sql`${sortKey} > ${cursorKey}`,
  ]);

  private readonly selectPast = this.prepareQuery(
    'select_past_bookings',
    [hasCustomerId, not(isUpcoming), sql`${sortKey} < ${cursorKey}`],
    LATEST_FIRST,
  );

  private readonly selectFutureOfMember = this.prepareQuery('select_future_member_bookings', [
    hasBusinessId,
    eq(bookings.staffId, sql.placeholder('staffId')),
    isScheduledBooking,
    gt(bookings.start, nowPlaceholder),
    sql`${sortKey} > ${cursorKey}`,
  ]);

  constructor(private readonly database: Database) {}

  async findRecord(bookingId: string): Promise<BookingRecord | undefined> {
    const [record] = await this.selectById.execute({ bookingId, limit: 1 });
    return record;
  }

  async getRecord(bookingId: string): Promise<BookingRecord> {
    const record = await this.findRecord(bookingId);
    if (!record) throw createNotFoundError('bookingId', bookingId);
    return record;
  }

  listCustomerRecords(
    customerId: string,
    query: MyBookingsQuery,
    now: Date,
  ): Promise<BookingRecord[]> {
    return query.period === 'upcoming'
      ? this.selectUpcoming.execute({ customerId, now, ...toPageParameters(query, EARLIEST_KEY) })
      : this.selectPast.execute({ customerId, now, ...toPageParameters(query, LATEST_KEY) });
  }

  listMemberRecords(
    businessId: string,
    staffId: string,
    query: BookingPageQuery,
    now: Date,
  ): Promise<BookingRecord[]> {
    return this.selectFutureOfMember.execute({
      businessId,
      staffId,
      now,
      ...toPageParameters(query, EARLIEST_KEY),
    });
  }

  /** Returns every scheduled booking that matches all the fields of `filter` and starts after `now`. */
  listFutureRecords(filter: FutureBookingFilter, now: Date): Promise<BookingRecord[]> {
    const fieldNames = Object.keys(filter) as (keyof FutureBookingFilter)[];
    const conditions = fieldNames.map(
      (fieldName) => sql`${bookings[fieldName]} = ${filter[fieldName]}`,
    );
    return this.listAll([...conditions, isScheduledBooking, gt(bookings.start, now)]);
  }

  /** Returns the scheduled bookings in a range: one member's or, with a null `staffId`, everyone's. */
  listOverlappingRecords(range: {
    businessId: string;
    staffId: string | null;
    start: Date;
    end: Date;
  }): Promise<BookingRecord[]> {
    return this.listAll([
      eq(bookings.businessId, range.businessId),
      ...(range.staffId ? [eq(bookings.staffId, range.staffId)] : []),
      isScheduledBooking,
      overlapsPeriod(range.start, range.end),
    ]);
  }

  /** `LIMIT NULL` is no limit, and the empty name makes the statement single-use. */
  private listAll(conditions: SQL[]): Promise<BookingRecord[]> {
    return this.prepareQuery('', conditions).execute({ limit: null });
  }

  private prepareQuery(name: string, conditions: SQL[], order = SOONEST_FIRST): RecordQuery {
    const { address, lat, lng, timeZone, closedAt } = businesses;
    return this.database
      .select({
        booking: bookings,
        business: { ...businessLabelColumns, address, lat, lng, timeZone, closedAt },
        staffName: staffMembers.displayName,
        staffPhotoId: users.photoId,
        ...clientColumns,
        isClientDeleted,
        charge: { id: charges.id, status: charges.status, expiresAt: charges.expiresAt },
      })
      .from(bookings)
      .innerJoin(businesses, eq(businesses.id, bookings.businessId))
      .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
      .leftJoin(users, eq(users.id, staffMembers.userId))
      .leftJoin(customerProfiles, joinsCustomerProfile)
      .leftJoin(contacts, eq(contacts.id, bookings.contactId))
      .leftJoin(
        charges,
        and(eq(charges.bookingId, bookings.id), sql`${charges.status} IN ('pending', 'paid')`),
      )
      .where(and(...conditions))
      .orderBy(...order)
      .limit(sql.placeholder('limit'))
      .prepare(name);
  }
}

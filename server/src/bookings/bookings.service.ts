import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import type { Member } from '../access/principals.js';
import type { Page } from '../http/pagination.js';
import { createNotFoundError } from '../http/problem.js';
import { StaffRepository } from '../staff/staff.repository.js';
import { Clock } from '../time/clock.js';
import { BookingPresenter } from './booking-presenter.js';
import { type BookingRecord, BookingRecordsRepository } from './booking-records.repository.js';
import type { BookingCaller } from './booking-rules.js';
import type { Booking, BookingPageQuery, MyBookingsQuery } from './bookings.schemas.js';

export interface AuthorizedBooking {
  record: BookingRecord;
  caller: BookingCaller;
}

@Injectable()
export class BookingsService {
  constructor(
    private readonly records: BookingRecordsRepository,
    private readonly presenter: BookingPresenter,
    private readonly memberships: MembershipsService,
    private readonly staff: StaffRepository,
    private readonly clock: Clock,
  ) {}

  /** Throws 404 unless the user is the booking's customer or a member of its business. */
  async authorizeBooking(userId: string, bookingId: string): Promise<AuthorizedBooking> {
    const record = await this.records.getRecord(bookingId);
    const member = await this.memberships.findMember(userId, record.business.id);
    if (!member && record.booking.customerId !== userId)
      throw createNotFoundError('bookingId', bookingId);
    return { record, caller: { userId, member } };
  }

  async getBooking(userId: string, bookingId: string): Promise<Booking> {
    const { record, caller } = await this.authorizeBooking(userId, bookingId);
    return this.presenter.toBooking(record, caller);
  }

  async listMyBookings(userId: string, query: MyBookingsQuery): Promise<Page<Booking>> {
    const records = await this.records.listCustomerRecords(userId, query, this.clock.getNow());
    return this.presenter.toBookingPage(records, query.limit, { userId });
  }

  async listMemberBookings(
    member: Member,
    staffId: string,
    query: BookingPageQuery,
  ): Promise<Page<Booking>> {
    const { id, businessId } = await this.staff.getStaffMember(member.businessId, staffId);
    const records = await this.records.listMemberRecords(
      businessId,
      id,
      query,
      this.clock.getNow(),
    );
    return this.presenter.toBookingPage(records, query.limit, { userId: member.userId, member });
  }
}

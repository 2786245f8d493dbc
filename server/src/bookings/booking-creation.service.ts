import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import { requireName, type SessionUser } from '../access/principals.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { ClientLinksRepository } from '../clients/client-links.repository.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { assertSameRequest, hashRequest } from '../http/idempotency.js';
import { LIMITS } from '../http/limits.js';
import { ProblemError } from '../http/problem.js';
import { SlotSearchService } from '../slots/slot-search.service.js';
import { Clock } from '../time/clock.js';
import { parseDateTime } from '../time/wall-clock.js';
import { UsersRepository } from '../users/users.repository.js';
import { BookingEvents } from './booking-events.js';
import { BookingPresenter } from './booking-presenter.js';
import { BookingRecordsRepository } from './booking-records.repository.js';
import {
  assertCanBookOutsideHours,
  assertStartBookable,
  type BookingCaller,
} from './booking-rules.js';
import { BookingsRepository } from './bookings.repository.js';
import type { Booking, CreateBookingRequest } from './bookings.schemas.js';

interface BookingDraft {
  request: CreateBookingRequest;
  requestHash: string;
  caller: BookingCaller;
  /** Null when the client is a contact. */
  customerId: string | null;
}

@Injectable()
export class BookingCreationService {
  constructor(
    private readonly repository: BookingsRepository,
    private readonly records: BookingRecordsRepository,
    private readonly presenter: BookingPresenter,
    private readonly events: BookingEvents,
    private readonly slotSearch: SlotSearchService,
    private readonly memberships: MembershipsService,
    private readonly clientLinks: ClientLinksRepository,
    private readonly users: UsersRepository,
    private readonly businessLock: BusinessLock,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  async createBooking(user: SessionUser, request: CreateBookingRequest): Promise<Booking> {
    const caller = await this.authorizeCaller(user, request);
    if (request.allowOutsideHours) assertCanBookOutsideHours(caller);
    const customerId = request.contactId ? null : (request.customerId ?? user.id);
    const requestHash = hashRequest(user.id, request);

    return this.transactions.runInTransaction(async () => {
      if (customerId) await this.users.lockUser(customerId);
      await this.businessLock.lockBusiness(request.businessId);
      const existingRecord = await this.records.findRecord(request.id);
      if (!existingRecord) await this.storeBooking({ request, requestHash, caller, customerId });

      // A concurrent request at another business may have inserted the id first.
      const record = existingRecord ?? (await this.records.getRecord(request.id));
      assertSameRequest(record.booking, requestHash);
      if (!existingRecord)
        await this.events.announceChange({ type: 'booking_created', record, actorUserId: user.id });
      return this.presenter.toBooking(record, caller);
    });
  }

  /** A request that names no client is the caller's own booking, even if the caller is a member. */
  private async authorizeCaller(
    user: SessionUser,
    { businessId, contactId, customerId }: CreateBookingRequest,
  ): Promise<BookingCaller> {
    if (!contactId && !customerId) {
      requireName(user);
      return { userId: user.id };
    }
    const member = await this.memberships.authorizeMember(user.id, businessId, 'agenda');
    if (contactId) await this.clientLinks.assertContactExists(businessId, contactId);
    if (customerId) await this.repository.assertCustomerIsClient(businessId, customerId);
    return { userId: user.id, member };
  }

  private async storeBooking({
    request,
    requestHash,
    caller,
    customerId,
  }: BookingDraft): Promise<void> {
    const { id, businessId, contactId = null, allowOutsideHours = false } = request;
    const now = this.clock.getNow();
    const search = await this.slotSearch.createSearch(request);
    const startMs = parseDateTime(request.start, search.business.timeZone);
    assertStartBookable(startMs, caller, search.business.timeZone, now);
    if (customerId) await this.assertBelowLimit(businessId, customerId, now);

    await this.repository.insertBooking({
      id,
      businessId,
      customerId,
      contactId,
      staffId: await this.slotSearch.assignMember(search, startMs, allowOutsideHours),
      services: search.services,
      start: new Date(startMs),
      end: new Date(startMs + search.durationMs),
      requestHash,
      createdAt: now,
    });
    if (customerId) await this.clientLinks.linkCustomer(businessId, customerId);
  }

  private async assertBelowLimit(businessId: string, customerId: string, now: Date): Promise<void> {
    const bookingCount = await this.repository.countFutureBookings(businessId, customerId, now);
    if (bookingCount < LIMITS.upcomingBookingsPerBusiness) return;
    throw new ProblemError(
      'booking_limit_reached',
      `customerId ${customerId} already has ${bookingCount} upcoming bookings at businessId ${businessId}`,
    );
  }
}

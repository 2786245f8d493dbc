import { Injectable } from '@nestjs/common';
import { BusinessLock } from '../businesses/business-lock.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { ProblemError } from '../http/problem.js';
import { SlotSearchService } from '../slots/slot-search.service.js';
import { Clock } from '../time/clock.js';
import { parseDateTime } from '../time/wall-clock.js';
import { BookingChargesRepository } from './booking-charges.repository.js';
import { BookingEvents } from './booking-events.js';
import { BookingPresenter } from './booking-presenter.js';
import { type BookingRecord, BookingRecordsRepository } from './booking-records.repository.js';
import {
  assertCanBookOutsideHours,
  assertCanChangeBooking,
  assertStartBookable,
  assertStatusSettable,
  canManageAgenda,
  isChargeable,
  isScheduled,
} from './booking-rules.js';
import { BookingsRepository } from './bookings.repository.js';
import type { Booking, MoveBookingRequest, SetBookingStatusRequest } from './bookings.schemas.js';
import { type AuthorizedBooking, BookingsService } from './bookings.service.js';

function createAgendaPermissionError(bookingId: string): ProblemError {
  return new ProblemError(
    'permission_denied',
    `This change to bookingId ${bookingId} requires the agenda permission`,
  );
}

/** Repeating any of these changes succeeds, and notifies nobody again. */
@Injectable()
export class BookingChangesService {
  constructor(
    private readonly repository: BookingsRepository,
    private readonly records: BookingRecordsRepository,
    private readonly charges: BookingChargesRepository,
    private readonly bookings: BookingsService,
    private readonly presenter: BookingPresenter,
    private readonly events: BookingEvents,
    private readonly slotSearch: SlotSearchService,
    private readonly businessLock: BusinessLock,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  moveBooking(userId: string, bookingId: string, request: MoveBookingRequest): Promise<Booking> {
    return this.changeBooking(userId, bookingId, async ({ record, caller }) => {
      const { booking, business } = record;
      const { staffId = booking.staffId, allowOutsideHours = false } = request;
      const now = this.clock.getNow();
      if (allowOutsideHours) assertCanBookOutsideHours(caller);
      assertCanChangeBooking(booking, caller, now);

      const startMs = parseDateTime(request.start, business.timeZone);
      const isSameStart = startMs === booking.start.getTime();
      // Keeping the start lets staff hand a booking in progress to another member.
      if (!isSameStart) assertStartBookable(startMs, caller, business.timeZone, now);
      const search = await this.slotSearch.createSearch({
        businessId: business.id,
        staffId,
        movedBooking: booking,
      });
      const assignedStaffId = await this.slotSearch.assignMember(
        search,
        startMs,
        allowOutsideHours,
      );
      if (isSameStart && assignedStaffId === booking.staffId) return record;

      await this.repository.updateBooking(bookingId, {
        staffId: assignedStaffId,
        start: new Date(startMs),
        end: new Date(startMs + search.durationMs),
        status: 'rescheduled',
      });
      const movedRecord = await this.records.getRecord(bookingId);
      await this.events.announceChange({
        type: 'booking_moved',
        record: movedRecord,
        actorUserId: userId,
        previousStaffId: booking.staffId,
      });
      return movedRecord;
    });
  }

  cancelBooking(userId: string, bookingId: string): Promise<Booking> {
    return this.changeBooking(userId, bookingId, async ({ record, caller }) => {
      if (record.booking.status === 'cancelled') return record;
      assertCanChangeBooking(record.booking, caller, this.clock.getNow());

      await this.repository.updateBooking(bookingId, { status: 'cancelled' });
      await this.events.announceChange({ type: 'booking_cancelled', record, actorUserId: userId });
      return { ...record, booking: { ...record.booking, status: 'cancelled' } };
    });
  }

  setBookingStatus(
    userId: string,
    bookingId: string,
    { status }: SetBookingStatusRequest,
  ): Promise<Booking> {
    return this.changeBooking(userId, bookingId, async ({ record, caller }) => {
      const { booking, charge } = record;
      if (!canManageAgenda(caller)) throw createAgendaPermissionError(bookingId);
      if (status === (isScheduled(booking) ? 'booked' : booking.status)) return record;
      assertStatusSettable(booking, status, charge?.status === 'paid', this.clock.getNow());

      await this.repository.updateBooking(bookingId, { status });
      this.events.emitBookingChanged(booking);
      return { ...record, booking: { ...booking, status } };
    });
  }

  /**
   * Authorizes the caller, takes the locks, and runs `applyChange` on the booking's current state.
   * A change that leaves nothing to pay for also cancels the booking's pending charge.
   */
  private async changeBooking(
    userId: string,
    bookingId: string,
    applyChange: (current: AuthorizedBooking) => Promise<BookingRecord>,
  ): Promise<Booking> {
    const { record, caller } = await this.bookings.authorizeBooking(userId, bookingId);
    if (record.booking.customerId !== userId && !canManageAgenda(caller))
      throw createAgendaPermissionError(bookingId);

    return this.transactions.runInTransaction(async () => {
      await this.businessLock.lockBusiness(record.business.id);
      const pendingChargeId = await this.charges.lockPendingCharge(bookingId);
      await this.repository.lockBooking(bookingId);
      const changedRecord = await applyChange({
        record: await this.records.getRecord(bookingId),
        caller,
      });
      if (!pendingChargeId || isChargeable(changedRecord.booking))
        return this.presenter.toBooking(changedRecord, caller);

      await this.charges.cancelLockedCharge(pendingChargeId);
      this.events.emitChargeCancelled(pendingChargeId, record.business.id);
      return this.presenter.toBooking({ ...changedRecord, charge: null }, caller);
    });
  }
}

import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { BookingPresenter } from '../bookings/booking-presenter.js';
import { BookingRecordsRepository } from '../bookings/booking-records.repository.js';
import { BusinessEvents } from '../businesses/business-events.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { assertSameRequest, hashRequest } from '../http/idempotency.js';
import type { EmptyResponse } from '../http/output-schemas.js';
import { type Page, toPage } from '../http/pagination.js';
import { createInvalidInputError, createNotFoundError } from '../http/problem.js';
import { StaffRepository } from '../staff/staff.repository.js';
import { Clock } from '../time/clock.js';
import { parseDateTime, toPeriod } from '../time/wall-clock.js';

import type {
  CreateClosureRequest,
  TimeOff,
  TimeOffQuery,
  TimeOffResult,
} from './schedules.schemas.js';
import { toTimeOff } from './time-off-mapper.js';
import { type TimeOffKind, TimeOffRepository } from './time-off.repository.js';

function resolveRange(request: CreateClosureRequest, timeZone: string): { start: Date; end: Date } {
  const { startDate, endDate, startTime, endTime } = request;
  const period = toPeriod(request, timeZone);
  const start = new Date(
    startTime ? parseDateTime(`${startDate}T${startTime}`, timeZone) : period[0],
  );
  const end = new Date(endTime ? parseDateTime(`${endDate}T${endTime}`, timeZone) : period[1]);
  if (start < end) return { start, end };
  throw createInvalidInputError([
    endDate < startDate
      ? { path: 'endDate', message: 'must not be before startDate' }
      : { path: 'endTime', message: 'must be after startTime' },
  ]);
}

@Injectable()
export class TimeOffService {
  constructor(
    private readonly repository: TimeOffRepository,
    private readonly bookingRecords: BookingRecordsRepository,
    private readonly bookingPresenter: BookingPresenter,
    private readonly staff: StaffRepository,
    private readonly businessLock: BusinessLock,
    private readonly businessEvents: BusinessEvents,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  /** Without `staffId`, creates a closure. */
  createTimeOff(
    member: Member,
    request: CreateClosureRequest & { staffId?: string },
  ): Promise<TimeOffResult> {
    const { businessId, timeZone, userId } = member;
    const { id, label, staffId = null } = request;
    const range = resolveRange(request, timeZone);
    const requestHash = hashRequest(member.staffId, request);

    return this.transactions.runInTransaction(async () => {
      await this.businessLock.lockBusiness(businessId);
      if (staffId) await this.staff.getStaffMember(businessId, staffId);
      const row = await this.repository.insertTimeOff({
        id,
        businessId,
        staffId,
        label,
        ...range,
        isAllDay: !request.startTime && !request.endTime,
        requestHash,
        createdAt: this.clock.getNow(),
      });
      assertSameRequest(row, requestHash);
      this.businessEvents.emitScheduleChanged(businessId);

      const records = await this.bookingRecords.listOverlappingRecords(row);
      return {
        ...toTimeOff(row, timeZone),
        affectedBookings: records.map((record) =>
          this.bookingPresenter.toBooking(record, { userId, member }),
        ),
      };
    });
  }

  async listTimeOff(
    { businessId, timeZone }: Member,
    kind: TimeOffKind,
    query: TimeOffQuery,
  ): Promise<Page<TimeOff>> {
    if (query.staffId) await this.staff.getStaffMember(businessId, query.staffId);
    const rows = await this.repository.listTimeOff(businessId, kind, query, this.clock.getNow());
    return toPage(rows, query.limit, {
      getKey: (row) => [row.start, row.id],
      toItem: (row) => toTimeOff(row, timeZone),
    });
  }

  async deleteTimeOff(
    { businessId }: Member,
    kind: TimeOffKind,
    id: string,
  ): Promise<EmptyResponse> {
    const isDeleted = await this.repository.deleteTimeOff(businessId, kind, id);
    if (!isDeleted) throw createNotFoundError(kind === 'closure' ? 'closureId' : 'timeOffId', id);
    this.businessEvents.emitScheduleChanged(businessId);
    return {};
  }
}

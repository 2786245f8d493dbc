import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { BookingPresenter } from '../bookings/booking-presenter.js';
import {
  type BookingRecord,
  BookingRecordsRepository,
} from '../bookings/booking-records.repository.js';
import { BusinessEvents } from '../businesses/business-events.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { BusinessesRepository } from '../businesses/businesses.repository.js';
import type { BookingRow } from '../database/tables/bookings.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import { performsServices } from '../slots/slot-rules.js';
import { expandWeeklyHours, restrictToMemberHours } from '../slots/working-ranges.js';
import { StaffRepository } from '../staff/staff.repository.js';
import { canEditMember } from '../team/team-rules.js';
import { Clock } from '../time/clock.js';
import { containsRange, toTimeRange } from '../time/time-ranges.js';
import type {
  MemberSchedule,
  MemberScheduleResult,
  UpdateMemberScheduleRequest,
} from './schedules.schemas.js';

function fitsSchedule(booking: BookingRow, schedule: MemberSchedule, timeZone: string): boolean {
  const range = toTimeRange(booking);
  const openRanges = expandWeeklyHours({ hours: schedule.businessHours, timeZone }, range);
  const activeServices = schedule.services.filter(({ id }) =>
    booking.services.some((service) => service.id === id),
  );
  return (
    containsRange(restrictToMemberHours(openRanges, schedule.hours, timeZone), range) &&
    performsServices(schedule, activeServices)
  );
}

@Injectable()
export class MemberSchedulesService {
  constructor(
    private readonly bookingRecords: BookingRecordsRepository,
    private readonly bookingPresenter: BookingPresenter,
    private readonly businesses: BusinessesRepository,
    private readonly staff: StaffRepository,
    private readonly businessLock: BusinessLock,
    private readonly businessEvents: BusinessEvents,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  async getSchedule(member: Member, staffId: string): Promise<MemberSchedule> {
    const { userId, displayName, hours, serviceIds } = await this.staff.getStaffMember(
      member.businessId,
      staffId,
    );
    const business = await this.businesses.getBusiness(member.businessId);
    const services = await this.businesses.listServices(member.businessId);
    const target = { id: staffId, isOwner: userId === business.ownerId };
    return {
      staffId,
      displayName,
      hours,
      serviceIds,
      businessHours: business.hours,
      services: services.filter((service) => service.active),
      canEdit: member.permissions.includes('team') && canEditMember(member, target),
    };
  }

  updateSchedule(
    member: Member,
    staffId: string,
    request: UpdateMemberScheduleRequest,
  ): Promise<MemberScheduleResult> {
    const { businessId, userId } = member;
    return this.transactions.runInTransaction(async () => {
      await this.businessLock.lockBusiness(businessId);
      const currentSchedule = await this.getSchedule(member, staffId);
      if (!currentSchedule.canEdit) {
        throw new ProblemError(
          'permission_denied',
          `Only the owner can change the schedule of staffId ${staffId}`,
        );
      }
      if (request.serviceIds) await this.assertServicesExist(businessId, request.serviceIds);

      const { hours = currentSchedule.hours, serviceIds = currentSchedule.serviceIds } = request;
      await this.staff.updateStaffMember(staffId, { hours, serviceIds });
      this.businessEvents.emitScheduleChanged(businessId);

      const schedule = { ...currentSchedule, hours, serviceIds };
      const records = await this.listConflictingRecords(member, schedule);
      return {
        ...schedule,
        affectedBookings: records.map((record) =>
          this.bookingPresenter.toBooking(record, { userId, member }),
        ),
      };
    });
  }

  private async assertServicesExist(businessId: string, serviceIds: string[]): Promise<void> {
    const services = await this.businesses.listServices(businessId);
    const unknownId = serviceIds.find((serviceId) => !services.some(({ id }) => id === serviceId));
    if (unknownId) throw createNotFoundError('serviceId', unknownId);
  }

  private async listConflictingRecords(
    { businessId, timeZone }: Member,
    schedule: MemberSchedule,
  ): Promise<BookingRecord[]> {
    const records = await this.bookingRecords.listFutureRecords(
      { businessId, staffId: schedule.staffId },
      this.clock.getNow(),
    );
    return records.filter(({ booking }) => !fitsSchedule(booking, schedule, timeZone));
  }
}

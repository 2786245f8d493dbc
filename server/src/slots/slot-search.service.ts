import { Injectable } from '@nestjs/common';
import { snapshotServices } from '../businesses/service-snapshots.js';
import type { ServiceSnapshot } from '../database/tables/businesses.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import { MINUTE_MS } from '../time/durations.js';
import { containsRange, overlapsRange, type TimeRange } from '../time/time-ranges.js';
import type { CalendarBusiness, CalendarMember } from './calendar-columns.js';
import { CalendarRepository, type MovedBooking } from './calendar.repository.js';
import { buildCalendar, type MemberCalendar } from './calendar.js';
import { findSlots, performsServices, sumMinutes } from './slot-rules.js';

interface SlotCriteria {
  businessId: string;
  /** Null or undefined means anyone. */
  staffId?: string | null;
  serviceIds?: string[];
  /** Its service snapshot replaces `serviceIds`, and its own range counts as free. */
  movedBooking?: MovedBooking;
}

export interface SlotSearch {
  business: CalendarBusiness;
  services: ServiceSnapshot[];
  durationMs: number;
  /** Every member who can be booked for `services`, in team order. */
  bookableMembers: CalendarMember[];
  /** The chosen member, or all of `bookableMembers`. */
  candidates: CalendarMember[];
  ignoredBookingId: string | null;
}

function getChosenMember(
  team: CalendarMember[],
  bookableMembers: CalendarMember[],
  staffId: string,
): CalendarMember {
  const member = team.find(({ id }) => id === staffId);
  if (!member) throw createNotFoundError('staffId', staffId);
  if (!member.active) throw new ProblemError('staff_inactive', `staffId ${staffId} is deactivated`);
  if (!bookableMembers.includes(member)) {
    throw new ProblemError(
      'staff_not_bookable',
      `staffId ${staffId} does not accept bookings for these services`,
    );
  }
  return member;
}

/** Loads what the slot rules need, both to offer slots and to validate a booking. */
@Injectable()
export class SlotSearchService {
  constructor(private readonly repository: CalendarRepository) {}

  async createSearch({
    businessId,
    staffId,
    serviceIds = [],
    movedBooking,
  }: SlotCriteria): Promise<SlotSearch> {
    const business = await this.repository.getBusiness(businessId, serviceIds);
    const services = movedBooking?.services ?? snapshotServices(business.services, serviceIds);
    // A booking can stay with its member whatever has changed in that member's settings.
    const bookableMembers = business.members.filter(
      (member) =>
        member.active &&
        (member.id === movedBooking?.staffId ||
          (member.acceptsBookings && performsServices(member, services))),
    );
    return {
      business,
      services,
      durationMs: sumMinutes(services) * MINUTE_MS,
      bookableMembers,
      candidates: staffId
        ? [getChosenMember(business.members, bookableMembers, staffId)]
        : bookableMembers,
      ignoredBookingId: movedBooking?.id ?? null,
    };
  }

  /** Returns the candidates' calendars for bookings that start in `startRange`. */
  async loadCalendars(search: SlotSearch, startRange: TimeRange): Promise<MemberCalendar[]> {
    const { business, candidates, durationMs, ignoredBookingId } = search;
    const period: TimeRange = [startRange[0], startRange[1] + durationMs];
    const busyRanges = await this.repository.listBusyRanges(business.id, period, ignoredBookingId);
    return buildCalendar({ business, members: candidates, busyRanges, period }).members;
  }

  /** Returns the id of the member who takes a booking at `startMs`. Hold the business lock. */
  async assignMember(
    search: SlotSearch,
    startMs: number,
    allowOutsideHours: boolean,
  ): Promise<string> {
    if (search.candidates.length === 0) {
      throw new ProblemError('staff_not_bookable', 'No member accepts bookings for these services');
    }
    const startRange: TimeRange = [startMs, startMs + 1];
    const calendars = await this.loadCalendars(search, startRange);
    const [slot] = findSlots(calendars, search.durationMs, startRange);
    if (slot) return slot.staffId;

    const range: TimeRange = [startMs, startMs + search.durationMs];
    const unbookedMember = calendars.find(
      ({ bookedRanges }) => !overlapsRange(bookedRanges, range),
    );
    if (unbookedMember && allowOutsideHours) return unbookedMember.staffId;

    const start = new Date(startMs).toISOString();
    const isWorkingTime = calendars.some(({ workingRanges }) =>
      containsRange(workingRanges, range),
    );
    throw isWorkingTime || !unbookedMember
      ? new ProblemError('slot_taken', `start ${start} overlaps another booking`)
      : new ProblemError('outside_hours', `start ${start} is outside working hours`);
  }
}

import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import { assertDayCount } from '../http/date-range.js';
import { LIMITS } from '../http/limits.js';
import { createInvalidInputError, createNotFoundError } from '../http/problem.js';
import { PhotosService } from '../photos/photos.service.js';
import { Clock } from '../time/clock.js';
import {
  intersectRanges,
  mergeRanges,
  overlapsRange,
  type TimeRange,
} from '../time/time-ranges.js';
import { addDays, type DateRange, listLocalDays, toPeriod } from '../time/wall-clock.js';
import { formatLocalDate, formatZonedInstant } from '../time/zoned-time.js';
import { CalendarRepository, type MovedBooking } from './calendar.repository.js';
import { type BookingHorizon, findSlots, getBookingHorizon, type Slot } from './slot-rules.js';
import { type SlotSearch, SlotSearchService } from './slot-search.service.js';
import type {
  Availability,
  AvailabilityQuery,
  DayAvailability,
  SlotCriteriaQuery,
  SlotList,
  SlotsQuery,
} from './slots.schemas.js';

const NEAR_SEARCH_DAYS = 3;

interface BoundedSearch extends SlotSearch {
  horizon: BookingHorizon;
}

interface SearchResult {
  slots: Slot[];
  /** When any candidate works, booked or not. */
  workingRanges: TimeRange[];
}

function getDayStatus(
  { slots, workingRanges }: SearchResult,
  day: TimeRange,
): DayAvailability['status'] {
  if (slots.some(({ startMs }) => day[0] <= startMs && startMs < day[1])) return 'available';
  return overlapsRange(workingRanges, day) ? 'full' : 'closed';
}

@Injectable()
export class SlotsService {
  constructor(
    private readonly repository: CalendarRepository,
    private readonly slotSearch: SlotSearchService,
    private readonly memberships: MembershipsService,
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  async listSlots(userId: string, businessId: string, query: SlotsQuery): Promise<SlotList> {
    const search = await this.createSearch(userId, businessId, query);
    const { slots } = await this.searchDates(search, {
      startDate: query.date,
      endDate: query.date,
    });
    return {
      items: slots.map(({ startMs, staffId }) => ({
        start: formatZonedInstant(startMs, search.business.timeZone),
        staffId,
      })),
      nextAvailableDate:
        slots.length > 0 ? null : await this.findAvailableDateAfter(search, query.date),
    };
  }

  async getAvailability(
    userId: string,
    businessId: string,
    query: AvailabilityQuery,
  ): Promise<Availability> {
    const search = await this.createSearch(userId, businessId, query);
    const { today, lastBookableDate } = search.horizon;
    const { startDate = today, endDate = addDays(startDate, LIMITS.bookingHorizonDays) } = query;
    const dates = { startDate, endDate };
    assertDayCount(dates, LIMITS.availabilityRangeDays);

    const result = await this.searchDates(search, dates);
    const items = listLocalDays(dates, search.business.timeZone).map(({ date, period }) => {
      const status = getDayStatus(result, period);
      return { date, status, isAvailable: status === 'available' };
    });
    return {
      items,
      nextAvailableDate:
        items.find((day) => day.isAvailable)?.date ??
        (await this.findAvailableDateAfter(search, endDate)),
      today,
      lastBookableDate,
      staff: search.bookableMembers.map((member) => this.photos.toPerson(member)),
    };
  }

  private async createSearch(
    userId: string,
    businessId: string,
    { serviceIds, staffId, bookingId }: SlotCriteriaQuery,
  ): Promise<BoundedSearch> {
    if (!serviceIds && !bookingId) {
      throw createInvalidInputError([
        { path: 'serviceIds', message: 'is required without bookingId' },
      ]);
    }
    const movedBooking = bookingId
      ? await this.getMovedBooking(userId, businessId, bookingId)
      : undefined;
    const search = await this.slotSearch.createSearch({
      businessId,
      staffId,
      serviceIds,
      movedBooking,
    });
    return { ...search, horizon: getBookingHorizon(this.clock.getNow(), search.business.timeZone) };
  }

  private async getMovedBooking(
    userId: string,
    businessId: string,
    bookingId: string,
  ): Promise<MovedBooking> {
    const booking = await this.repository.findMovedBooking(businessId, bookingId);
    const isVisible =
      booking?.customerId === userId || (await this.memberships.findMember(userId, businessId));
    if (!booking || !isVisible) throw createNotFoundError('bookingId', bookingId);
    return booking;
  }

  private async searchDates(search: BoundedSearch, dates: DateRange): Promise<SearchResult> {
    const [startRange] = intersectRanges(
      [toPeriod(dates, search.business.timeZone)],
      [search.horizon.startRange],
    );
    if (!startRange) return { slots: [], workingRanges: [] };
    const calendars = await this.slotSearch.loadCalendars(search, startRange);
    const workingRanges = mergeRanges(calendars.flatMap((calendar) => calendar.workingRanges));
    return {
      slots: findSlots(calendars, search.durationMs, startRange),
      workingRanges: intersectRanges(workingRanges, [startRange]),
    };
  }

  /** The next few days usually have a slot, which avoids reading every booking up to the horizon. */
  private async findAvailableDateAfter(
    search: BoundedSearch,
    date: string,
  ): Promise<string | null> {
    for (const endDate of [addDays(date, NEAR_SEARCH_DAYS), search.horizon.lastBookableDate]) {
      const { slots } = await this.searchDates(search, { startDate: addDays(date, 1), endDate });
      if (slots[0]) return formatLocalDate(slots[0].startMs, search.business.timeZone);
    }
    return null;
  }
}

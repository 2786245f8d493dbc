import type { HoursInterval } from '../businesses/hours.js';
import { subtractRanges, type TimeRange } from '../time/time-ranges.js';
import { expandWeeklyHours, type OpeningHours, restrictToMemberHours } from './working-ranges.js';

/** The ranges of one kind that one member is unavailable. A null `staffId` is a closure. */
export interface BusyRanges {
  kind: 'booking' | 'time_off';
  staffId: string | null;
  ranges: TimeRange[];
}

export interface MemberCalendar {
  staffId: string;
  /** Inside the business's and the member's hours, and outside closures and time off. */
  workingRanges: TimeRange[];
  bookedRanges: TimeRange[];
  /** `workingRanges` without `bookedRanges`. */
  freeRanges: TimeRange[];
}

interface Calendar {
  /** Opening hours without closures. */
  openRanges: TimeRange[];
  members: MemberCalendar[];
}

export interface CalendarInput {
  business: OpeningHours;
  members: { id: string; hours: HoursInterval[] | null }[];
  /** At most one entry for each kind and `staffId`. */
  busyRanges: BusyRanges[];
  period: TimeRange;
}

export function buildCalendar({ business, members, busyRanges, period }: CalendarInput): Calendar {
  const getBusyRanges = (kind: BusyRanges['kind'], staffId: string | null): TimeRange[] =>
    busyRanges.find((busy) => busy.kind === kind && busy.staffId === staffId)?.ranges ?? [];
  const openRanges = subtractRanges(
    expandWeeklyHours(business, period),
    getBusyRanges('time_off', null),
  );

  const memberCalendars = members.map(({ id, hours }) => {
    const workingRanges = subtractRanges(
      restrictToMemberHours(openRanges, hours, business.timeZone),
      getBusyRanges('time_off', id),
    );
    const bookedRanges = getBusyRanges('booking', id);
    return {
      staffId: id,
      workingRanges,
      bookedRanges,
      freeRanges: subtractRanges(workingRanges, bookedRanges),
    };
  });
  return { openRanges, members: memberCalendars };
}

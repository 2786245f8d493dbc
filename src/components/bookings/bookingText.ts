import type { Booking } from '@/api/generated';
import { formatDate, formatWeekdayDate, getToday, toWallClock } from '@/utils/dates';
import { joinNames } from '@/utils/text';

const RELATIVE_DAYS: Record<number, string> = { 0: 'Today', 1: 'Tomorrow' };

/** "Today, Jan 14", "Tomorrow, Jan 15" or "Sat, Jan 16", by the business's calendar. */
export function formatBookingDay({ start, business }: Booking): string {
  const today = toWallClock(getToday(business.timeZone));
  const relativeDay = RELATIVE_DAYS[toWallClock(start).startOf('day').diff(today, 'day')];
  return relativeDay ? `${relativeDay}, ${formatDate(start)}` : formatWeekdayDate(start);
}

/** "Classic cut, Beard trim with Marco" */
export function describeServices({ services, staff }: Booking): string {
  return `${joinNames(services)} with ${staff.name}`;
}

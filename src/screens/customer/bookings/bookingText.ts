import type { Booking } from '@/api/generated';
import { formatTime, formatWeekdayDate, getToday, toWallClock } from '@/utils/dates';
import { joinNames } from '@/utils/text';

const RELATIVE_DAYS: Record<number, string> = { 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Tomorrow" or "Thu, Jan 14", by the business's calendar. */
export function formatBookingDay({ start, business }: Booking): string {
  const today = toWallClock(getToday(business.timeZone));
  const dayCount = toWallClock(start).startOf('day').diff(today, 'day');
  return RELATIVE_DAYS[dayCount] ?? formatWeekdayDate(start);
}

/** "Thu, Jan 14 at 10:00 AM" */
export function formatBookingStart({ start }: Booking): string {
  return `${formatWeekdayDate(start)} at ${formatTime(start)}`;
}

/** "Classic cut, Beard trim with Marco" */
export function describeServices({ services, staff }: Booking): string {
  return `${joinNames(services)} with ${staff.name}`;
}

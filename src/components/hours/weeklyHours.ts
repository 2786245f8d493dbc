import type { HoursInterval } from '@/api/generated';
import { formatTimeOfDay, toWallClock } from '@/utils/dates';

/** In display order. `weekday` 0 is Sunday. */
export const WEEKDAYS = [
  { weekday: 1, name: 'Monday' },
  { weekday: 2, name: 'Tuesday' },
  { weekday: 3, name: 'Wednesday' },
  { weekday: 4, name: 'Thursday' },
  { weekday: 5, name: 'Friday' },
  { weekday: 6, name: 'Saturday' },
  { weekday: 0, name: 'Sunday' },
];

export type TimeRange = Pick<HoursInterval, 'open' | 'close'>;

export const DEFAULT_RANGE: TimeRange = { open: '09:00', close: '18:00' };
const BREAK_HOURS = 1;
const ADDED_RANGE_HOURS = 2;

export function getDayRanges(hours: HoursInterval[], weekday: number): TimeRange[] {
  return hours
    .filter((interval) => interval.weekday === weekday)
    .map(({ open, close }) => ({ open, close }));
}

/** Returns `hours` with `ranges` on each of `weekdays`, in the server's order of days. */
export function setDayRanges(
  hours: HoursInterval[],
  weekdays: number[],
  ranges: TimeRange[],
): HoursInterval[] {
  return [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) =>
    (weekdays.includes(weekday) ? ranges : getDayRanges(hours, weekday)).map((range) => ({
      weekday,
      ...range,
    })),
  );
}

function addHours(time: string, hourCount: number): string {
  return toWallClock(`2000-01-01T${time}`).add(hourCount, 'hour').format('HH:mm');
}

/** Appends a range after a break. A single range that spans lunchtime is split around it instead. */
export function addRange(ranges: TimeRange[]): TimeRange[] {
  const lastRange = ranges.at(-1);
  if (!lastRange) return [DEFAULT_RANGE];
  if (ranges.length === 1 && lastRange.open < '13:00' && lastRange.close > '14:00') {
    return [
      { open: lastRange.open, close: '13:00' },
      { open: '14:00', close: lastRange.close },
    ];
  }
  const open = addHours(lastRange.close, BREAK_HOURS);
  return [...ranges, { open, close: addHours(open, ADDED_RANGE_HOURS) }];
}

export function isPastMidnight({ open, close }: TimeRange): boolean {
  return close <= open && close !== '00:00';
}

/** "9 AM – 6 PM", "8 PM – 2 AM (next day)" or "24 hours" */
export function formatRange(range: TimeRange): string {
  if (range.open === '00:00' && range.close === '00:00') return '24 hours';
  const text = `${formatTimeOfDay(range.open)} – ${formatTimeOfDay(range.close)}`;
  return isPastMidnight(range) ? `${text} (next day)` : text;
}

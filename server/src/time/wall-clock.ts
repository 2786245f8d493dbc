import { DAY_MS, QUARTER_HOUR_MS } from './durations.js';
import type { TimeRange } from './time-ranges.js';
import { formatDayIndex, getOffsetMs } from './zoned-time.js';

/** Local dates (YYYY-MM-DD), both inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;

/**
 * Returns the first instant at which the zone's clocks show `wallClockMs` (a local time encoded as
 * if it were UTC) or later. A repeated time is its first occurrence; a skipped time is the transition.
 */
export function toInstantMs(wallClockMs: number, timeZone: string): number {
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  if (offsetBeforeMs === offsetAfterMs) return wallClockMs - offsetBeforeMs;

  let instantMs = wallClockMs - Math.max(offsetBeforeMs, offsetAfterMs);
  while (instantMs + getOffsetMs(instantMs, timeZone) < wallClockMs) instantMs += QUARTER_HOUR_MS;
  return instantMs;
}

/** Parses ISO 8601. A value without an offset is a wall-clock time in `timeZone`. */
export function parseDateTime(dateTime: string, timeZone: string): number {
  return UTC_OFFSET_SUFFIX.test(dateTime)
    ? Date.parse(dateTime)
    : toInstantMs(Date.parse(`${dateTime}Z`), timeZone);
}

export function addDays(localDate: string, dayCount: number): string {
  return formatDayIndex(Date.parse(localDate) / DAY_MS + dayCount);
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

/** Returns the instants from the start of `startDate` to the end of `endDate`. */
export function toPeriod({ startDate, endDate }: DateRange, timeZone: string): TimeRange {
  return [
    toInstantMs(Date.parse(startDate), timeZone),
    toInstantMs(Date.parse(endDate) + DAY_MS, timeZone),
  ];
}

export function listLocalDays(
  dates: DateRange,
  timeZone: string,
): { date: string; period: TimeRange }[] {
  return Array.from({ length: countDays(dates) }, (_, dayIndex) => {
    const date = addDays(dates.startDate, dayIndex);
    return { date, period: toPeriod({ startDate: date, endDate: date }, timeZone) };
  });
}

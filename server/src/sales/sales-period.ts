import type { DateTime } from 'luxon';
import { HOUR_MS } from '../time/durations.js';
import { addDays, listLocalDays } from '../time/wall-clock.js';
import { getStartOfLocalDate, toZonedDateTime } from '../time/zoned-time.js';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Includes `start` and excludes `end`. */
export interface InstantRange {
  start: DateTime<true>;
  end: DateTime<true>;
}

interface SalesPeriod extends InstantRange {
  unit: PeriodUnit;
}

/** `startOf` follows each step because a day starts at 01:00 where daylight saving skips midnight. */
export function shiftPeriodStart(
  start: DateTime<true>,
  unit: PeriodUnit,
  periodCount: number,
): DateTime<true> {
  return start.plus({ [unit]: periodCount }).startOf(unit);
}

/** Returns the business-local period that contains `date`, or `now` without one. */
export function getSalesPeriod(
  { period: unit, date }: { period: PeriodUnit; date?: string },
  timeZone: string,
  now: Date,
): SalesPeriod {
  const anchor = date ? getStartOfLocalDate(date, timeZone) : toZonedDateTime(now, timeZone);
  const start = anchor.startOf(unit);
  return { unit, start, end: shiftPeriodStart(start, unit, 1) };
}

/** Returns epoch milliseconds. Hours are elapsed time, so a daylight saving day has 23 or 25. */
export function listBucketStarts({ unit, start, end }: SalesPeriod, timeZone: string): number[] {
  if (unit === 'day') {
    const hourCount = Math.ceil((end.toMillis() - start.toMillis()) / HOUR_MS);
    return Array.from({ length: hourCount }, (_, index) => start.toMillis() + index * HOUR_MS);
  }
  const dates = { startDate: start.toISODate(), endDate: addDays(end.toISODate(), -1) };
  return listLocalDays(dates, timeZone).map(({ period }) => period[0]);
}

export function isInProgress({ start, end }: InstantRange, now: DateTime<true>): boolean {
  return start <= now && now < end;
}

/** Returns the previous period, cut at the same day and wall-clock time while `period` is in progress. */
export function getComparisonRange(period: SalesPeriod, now: DateTime<true>): InstantRange {
  const start = shiftPeriodStart(period.start, period.unit, -1);
  if (!isInProgress(period, now)) return { start, end: period.start };

  const elapsedDayCount = { day: 0, week: now.weekday - 1, month: now.day - 1 }[period.unit];
  const { hour, minute, second, millisecond } = now;
  const cutoff = start.plus({ days: elapsedDayCount }).set({ hour, minute, second, millisecond });
  return { start, end: cutoff < period.start ? cutoff : period.start };
}

import { type HoursInterval, toMinuteRange } from '../businesses/hours.js';
import { DAY_MS, MINUTE_MS } from '../time/durations.js';
import { intersectRanges, mergeRanges, type TimeRange } from '../time/time-ranges.js';
import { toInstantMs } from '../time/wall-clock.js';
import { getOffsetMs } from '../time/zoned-time.js';

export interface OpeningHours {
  hours: HoursInterval[];
  timeZone: string;
}

/** Returns the merged ranges of `period` that the weekly `hours` cover. */
export function expandWeeklyHours(
  { hours, timeZone }: OpeningHours,
  period: TimeRange,
): TimeRange[] {
  const getDayIndex = (instantMs: number): number =>
    Math.floor((instantMs + getOffsetMs(instantMs, timeZone)) / DAY_MS);
  // An interval of the previous day can run past midnight into the period.
  const firstDayIndex = getDayIndex(period[0]) - 1;
  const lastDayIndex = getDayIndex(period[1]);

  const ranges: TimeRange[] = [];
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex += 1) {
    const midnightMs = dayIndex * DAY_MS;
    const currentWeekday = new Date(midnightMs).getUTCDay();
    for (const interval of hours) {
      if (interval.weekday !== currentWeekday) continue;
      const { openMinute, closeMinute } = toMinuteRange(interval);
      ranges.push([
        toInstantMs(midnightMs + openMinute * MINUTE_MS, timeZone),
        toInstantMs(midnightMs + closeMinute * MINUTE_MS, timeZone),
      ]);
    }
  }
  return intersectRanges(mergeRanges(ranges), [period]);
}

/** Narrows the business's `openRanges` to a member's own `hours`. Null hours narrow nothing. */
export function restrictToMemberHours(
  openRanges: TimeRange[],
  hours: HoursInterval[] | null,
  timeZone: string,
): TimeRange[] {
  const firstRange = openRanges.at(0);
  const lastRange = openRanges.at(-1);
  if (!hours || !firstRange || !lastRange) return openRanges;
  return intersectRanges(
    openRanges,
    expandWeeklyHours({ hours, timeZone }, [firstRange[0], lastRange[1]]),
  );
}

import { expandWeeklyHours, type OpeningHours } from '../slots/working-ranges.js';
import { DAY_MS } from '../time/durations.js';
import { subtractRanges, type TimeRange } from '../time/time-ranges.js';
import { formatZonedInstant } from '../time/zoned-time.js';
import type { OpenStatus } from './discovery.schemas.js';

/** A period longer than a week contains every change of the weekly hours. */
const FULL_WEEK_DAY_COUNT = 8;

/** Most businesses open or close within a day, so the longer periods are rarely expanded. */
const LOOKAHEAD_DAY_COUNTS = [1, FULL_WEEK_DAY_COUNT, 366];

export interface OpeningSchedule extends OpeningHours {
  closures: TimeRange[];
}

export function calculateOpenStatus(schedule: OpeningSchedule, now: Date): OpenStatus {
  const nowMs = now.getTime();
  for (const dayCount of LOOKAHEAD_DAY_COUNTS) {
    const periodEndMs = nowMs + dayCount * DAY_MS;
    const hoursRanges = expandWeeklyHours(schedule, [nowMs, periodEndMs]);
    const [firstOpenRange] = subtractRanges(hoursRanges, schedule.closures);
    if (!firstOpenRange) continue;

    const [startMs, endMs] = firstOpenRange;
    if (startMs > nowMs)
      return {
        isOpen: false,
        closesAt: null,
        opensAt: formatZonedInstant(startMs, schedule.timeZone),
      };
    if (endMs < periodEndMs)
      return {
        isOpen: true,
        closesAt: formatZonedInstant(endMs, schedule.timeZone),
        opensAt: null,
      };
    if (dayCount === FULL_WEEK_DAY_COUNT) return { isOpen: true, closesAt: null, opensAt: null };
  }
  return { isOpen: false, closesAt: null, opensAt: null };
}

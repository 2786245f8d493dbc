import { type HoursInterval, toMinuteRange } from '../businesses/hours.js';
import { MINUTES_PER_DAY } from '../time/durations.js';
import { formatZonedInstant, toZonedDateTime } from '../time/zoned-time.js';
import type { OpenStatus } from './discovery.schemas.js';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export interface OpeningSchedule {
  timeZone: string;
  /** Sorted by weekday and opening time, as `mergeHours` returns them. */
  hours: HoursInterval[];
  closures: { startMs: number; endMs: number }[];
}

/** Minutes are wall-clock minutes since Sunday 00:00. `changeMinute` is Infinity for never. */
function findWeeklyChange(
  hours: HoursInterval[],
  minuteOfWeek: number,
): { isOpen: boolean; changeMinute: number } {
  const ranges = hours.map(toMinuteRange);
  let openUntilMinute = minuteOfWeek;
  // Last Saturday can run past midnight, and the next change can be in the following week.
  for (const weekStartMinute of [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK]) {
    for (const { weekday, openMinute, closeMinute } of ranges) {
      const dayStartMinute = weekStartMinute + weekday * MINUTES_PER_DAY;
      if (dayStartMinute + openMinute > openUntilMinute) {
        const isOpen = openUntilMinute > minuteOfWeek;
        return { isOpen, changeMinute: isOpen ? openUntilMinute : dayStartMinute + openMinute };
      }
      openUntilMinute = Math.max(openUntilMinute, dayStartMinute + closeMinute);
    }
  }
  return { isOpen: hours.length > 0, changeMinute: Infinity };
}

/** Considers the weekly hours only. `changeMs` is Infinity for never. */
function findHoursChange(
  { hours, timeZone }: OpeningSchedule,
  instantMs: number,
): { isOpen: boolean; changeMs: number } {
  const localTime = toZonedDateTime(instantMs, timeZone);
  const minuteOfWeek =
    (localTime.weekday % 7) * MINUTES_PER_DAY + localTime.hour * 60 + localTime.minute;
  const { isOpen, changeMinute } = findWeeklyChange(hours, minuteOfWeek);
  if (changeMinute === Infinity) return { isOpen, changeMs: Infinity };
  // `set` carries excess minutes in wall-clock time, where `plus` would count elapsed time.
  const minute = localTime.minute + changeMinute - minuteOfWeek;
  return { isOpen, changeMs: localTime.set({ minute, second: 0, millisecond: 0 }).toMillis() };
}

/** Returns the first period of being open that starts at or after `fromMs`. */
function findOpenPeriod(
  schedule: OpeningSchedule,
  fromMs: number,
): { startMs: number; endMs: number } {
  let startMs = fromMs;
  while (startMs !== Infinity) {
    const closure = schedule.closures.find(
      (range) => range.startMs <= startMs && startMs < range.endMs,
    );
    if (closure) {
      startMs = closure.endMs;
      continue;
    }
    const { isOpen, changeMs } = findHoursChange(schedule, startMs);
    if (isOpen) {
      const laterClosures = schedule.closures.filter((range) => range.startMs > startMs);
      return { startMs, endMs: Math.min(changeMs, ...laterClosures.map((range) => range.startMs)) };
    }
    startMs = changeMs;
  }
  return { startMs: Infinity, endMs: Infinity };
}

export function calculateOpenStatus(schedule: OpeningSchedule, now: Date): OpenStatus {
  const { startMs, endMs } = findOpenPeriod(schedule, now.getTime());
  const formatChange = (instantMs: number): string | null =>
    instantMs === Infinity ? null : formatZonedInstant(instantMs, schedule.timeZone);
  return startMs === now.getTime()
    ? { isOpen: true, closesAt: formatChange(endMs), opensAt: null }
    : { isOpen: false, closesAt: null, opensAt: formatChange(startMs) };
}

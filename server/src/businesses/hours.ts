import { z } from 'zod';
import { LIMITS } from '../http/limits.js';
import { MINUTES_PER_DAY } from '../time/durations.js';

const quarterHourSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):(00|15|30|45)$/, 'must be HH:MM on a quarter hour');

export const hoursIntervalSchema = z
  .object({
    weekday: z.int().min(0).max(6).describe('0 is Sunday.'),
    open: quarterHourSchema,
    close: quarterHourSchema.describe('At or before `open` means the next day.'),
  })
  .meta({ id: 'HoursInterval' });
export type HoursInterval = z.infer<typeof hoursIntervalSchema>;

/** Wall-clock minutes since the start of the interval's weekday. `closeMinute` can exceed one day. */
interface MinuteRange {
  weekday: number;
  openMinute: number;
  closeMinute: number;
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function formatMinuteOfDay(minute: number): string {
  const hour = Math.floor(minute / 60) % 24;
  return `${String(hour).padStart(2, '0')}:${String(minute % 60).padStart(2, '0')}`;
}

export function toMinuteRange({ weekday, open, close }: HoursInterval): MinuteRange {
  const openMinute = parseMinuteOfDay(open);
  const closeMinute = parseMinuteOfDay(close);
  return {
    weekday,
    openMinute,
    closeMinute: closeMinute > openMinute ? closeMinute : closeMinute + MINUTES_PER_DAY,
  };
}

/** Sorts the intervals, and merges those of one weekday that overlap or touch. */
function mergeHours(hours: HoursInterval[]): HoursInterval[] {
  const ranges = hours
    .map(toMinuteRange)
    .toSorted(
      (first, second) => first.weekday - second.weekday || first.openMinute - second.openMinute,
    );
  const mergedRanges: MinuteRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    // HH:MM cannot express an interval longer than one day, so such a pair stays separate.
    const canMerge =
      previous?.weekday === range.weekday &&
      range.openMinute <= previous.closeMinute &&
      range.closeMinute - previous.openMinute <= MINUTES_PER_DAY;
    if (canMerge) previous.closeMinute = Math.max(previous.closeMinute, range.closeMinute);
    else mergedRanges.push(range);
  }
  return mergedRanges.map(({ weekday, openMinute, closeMinute }) => ({
    weekday,
    open: formatMinuteOfDay(openMinute),
    close: formatMinuteOfDay(closeMinute),
  }));
}

export const hoursInputSchema = z
  .array(hoursIntervalSchema)
  .max(LIMITS.hoursIntervalsPerWeek)
  .transform(mergeHours);

import type { AgendaRange } from '@/api/generated';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toWallClock } from '@/utils/dates';

export const STEP_MINUTES = 15;

const DEFAULT_RANGE: AgendaRange = { startMinute: 9 * 60, endMinute: 18 * 60 };
const MIN_VISIBLE_MINUTES = 8 * MINUTES_PER_HOUR;

export interface Lane {
  laneIndex: number;
  laneCount: number;
}

/** The part of the day that the grid shows, and its vertical scale. */
export interface GridScale extends AgendaRange {
  minuteHeight: number;
}

/** Returns wall-clock minutes from the midnight that starts `date`; negative for an earlier day. */
export function getMinuteOfDay(instant: string, date: string): number {
  return toWallClock(instant).diff(toWallClock(date), 'minute');
}

/** "09:15" */
export function toTimeOfDay(minute: number): string {
  return toWallClock('2000-01-01').add(minute, 'minute').format('HH:mm');
}

/**
 * Returns the part of `period` that falls on `date`, at least one step long. When daylight saving
 * ends, a period's wall-clock end can precede its start.
 */
export function clipToDay(
  period: { start: string; end: string },
  date: string,
): AgendaRange | undefined {
  const periodStartMinute = getMinuteOfDay(period.start, date);
  const periodEndMinute = getMinuteOfDay(period.end, date);
  if (periodStartMinute >= MINUTES_PER_DAY || periodEndMinute <= 0) return undefined;
  const startMinute = Math.max(periodStartMinute, 0);
  const endMinute = Math.max(periodEndMinute, startMinute + STEP_MINUTES);
  return { startMinute, endMinute: Math.min(endMinute, MINUTES_PER_DAY) };
}

/** Puts ranges that overlap side by side. The result is ordered by `startMinute`. */
export function assignLanes<Range extends AgendaRange>(ranges: Range[]): (Range & Lane)[] {
  const groups: { laneEndMinutes: number[]; items: (Range & { laneIndex: number })[] }[] = [];
  for (const range of [...ranges].sort((first, second) => first.startMinute - second.startMinute)) {
    const isLaneFree = (endMinute: number): boolean => endMinute <= range.startMinute;
    let group = groups.at(-1);
    if (!group || group.laneEndMinutes.every(isLaneFree)) {
      group = { laneEndMinutes: [], items: [] };
      groups.push(group);
    }
    const freeLaneIndex = group.laneEndMinutes.findIndex(isLaneFree);
    const laneIndex = freeLaneIndex === -1 ? group.laneEndMinutes.length : freeLaneIndex;
    group.laneEndMinutes[laneIndex] = range.endMinute;
    group.items.push({ ...range, laneIndex });
  }
  return groups.flatMap(({ items, laneEndMinutes }) =>
    items.map((item) => ({ ...item, laneCount: laneEndMinutes.length })),
  );
}

/** Returns the parts of `bounds` outside `ranges`, which are ordered and do not overlap. */
export function listGaps(ranges: AgendaRange[], bounds: AgendaRange): AgendaRange[] {
  const gapStartMinutes = [bounds.startMinute, ...ranges.map(({ endMinute }) => endMinute)];
  return gapStartMinutes
    .map((startMinute, index) => ({
      startMinute,
      endMinute: ranges[index]?.startMinute ?? bounds.endMinute,
    }))
    .filter(({ startMinute, endMinute }) => startMinute < endMinute);
}

/** Returns whole hours that cover `ranges`, with one more at the end for the floating buttons. */
export function getVisibleRange(ranges: AgendaRange[]): AgendaRange {
  const coveredRanges = ranges.length > 0 ? ranges : [DEFAULT_RANGE];
  const firstMinute = Math.min(...coveredRanges.map(({ startMinute }) => startMinute));
  const lastMinute = Math.max(...coveredRanges.map(({ endMinute }) => endMinute));
  const startMinute = Math.min(
    Math.floor(firstMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    MINUTES_PER_DAY - MIN_VISIBLE_MINUTES,
  );
  const endMinute = Math.max(
    (Math.ceil(lastMinute / MINUTES_PER_HOUR) + 1) * MINUTES_PER_HOUR,
    startMinute + MIN_VISIBLE_MINUTES,
  );
  return { startMinute, endMinute: Math.min(endMinute, MINUTES_PER_DAY) };
}

export function getOffsetY(minute: number, scale: GridScale): number {
  return (minute - scale.startMinute) * scale.minuteHeight;
}

/** Returns the start of the step that contains `offsetY`. */
export function getMinuteAtOffset(offsetY: number, scale: GridScale): number {
  const stepIndex = Math.floor(offsetY / scale.minuteHeight / STEP_MINUTES);
  return scale.startMinute + stepIndex * STEP_MINUTES;
}

export function getFrame(range: AgendaRange, scale: GridScale): { top: number; height: number } {
  const top = getOffsetY(Math.max(range.startMinute, scale.startMinute), scale);
  const bottom = getOffsetY(Math.min(range.endMinute, scale.endMinute), scale);
  return { top, height: Math.max(bottom - top, 0) };
}

import { LIMITS } from '../http/limits.js';
import { QUARTER_HOUR_MS } from '../time/durations.js';
import type { TimeRange } from '../time/time-ranges.js';
import { addDays, toPeriod } from '../time/wall-clock.js';
import { formatLocalDate } from '../time/zoned-time.js';

export interface Slot {
  startMs: number;
  staffId: string;
}

export interface BookingHorizon {
  today: string;
  lastBookableDate: string;
  /** The instants at which a booking can start. */
  startRange: TimeRange;
}

/** Every zone's offset is a multiple of 15 minutes, so UTC quarter hours are local quarter hours. */
function roundUpToQuarterHour(instantMs: number): number {
  return Math.ceil(instantMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

/**
 * Returns, in time order, each quarter hour of `startRange` at which a member is free for
 * `durationMs`, with the first such member of `members`.
 */
export function findSlots(
  members: { staffId: string; freeRanges: TimeRange[] }[],
  durationMs: number,
  startRange: TimeRange,
): Slot[] {
  const firstStartMs = roundUpToQuarterHour(startRange[0]);
  const slotsByIndex: Slot[] = [];
  for (const { staffId, freeRanges } of members) {
    for (const [freeStartMs, freeEndMs] of freeRanges) {
      let startMs = Math.max(firstStartMs, roundUpToQuarterHour(freeStartMs));
      for (
        ;
        startMs < startRange[1] && startMs + durationMs <= freeEndMs;
        startMs += QUARTER_HOUR_MS
      ) {
        slotsByIndex[(startMs - firstStartMs) / QUARTER_HOUR_MS] ??= { startMs, staffId };
      }
    }
  }
  return slotsByIndex.filter(Boolean);
}

export function getBookingHorizon(now: Date, timeZone: string): BookingHorizon {
  const today = formatLocalDate(now, timeZone);
  const lastBookableDate = addDays(today, LIMITS.bookingHorizonDays);
  const [, endMs] = toPeriod({ startDate: today, endDate: lastBookableDate }, timeZone);
  return { today, lastBookableDate, startRange: [now.getTime() + 1, endMs] };
}

/** Null `serviceIds` means that the member performs every service. */
export function performsServices(
  { serviceIds }: { serviceIds: string[] | null },
  services: { id: string }[],
): boolean {
  return serviceIds === null || services.every(({ id }) => serviceIds.includes(id));
}

export function sumMinutes(services: { minutes: number }[]): number {
  return services.reduce((totalMinutes, { minutes }) => totalMinutes + minutes, 0);
}

import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from './durations.js';

/** Luxon asks `Intl` for every offset, which dominates a route's cost. This asks once per UTC day. */
class CachedZone extends IANAZone {
  private readonly offsetsByDayIndex = new LRUCache<number, number>({
    max: 2000,
    memoMethod: (dayIndex) => super.offset(dayIndex * DAY_MS),
  });

  override offset(timestampMs: number): number {
    const dayIndex = Math.floor(timestampMs / DAY_MS);
    const startOffset = this.offsetsByDayIndex.memo(dayIndex);
    const hasTransition = startOffset !== this.offsetsByDayIndex.memo(dayIndex + 1);
    return hasTransition ? super.offset(timestampMs) : startOffset;
  }
}

const zonesByName = new LRUCache<string, CachedZone>({
  max: 600,
  memoMethod: (timeZone) => new CachedZone(timeZone),
});

export function getOffsetMs(instantMs: number, timeZone: string): number {
  return zonesByName.memo(timeZone).offset(instantMs) * MINUTE_MS;
}

export function toZonedDateTime(instant: Date | number, timeZone: string): DateTime<true> {
  return DateTime.fromMillis(instant.valueOf(), {
    zone: zonesByName.memo(timeZone),
  }) as DateTime<true>;
}

/** Returns the first instant of `localDate` (YYYY-MM-DD) in `timeZone`. */
export function getStartOfLocalDate(localDate: string, timeZone: string): DateTime<true> {
  return DateTime.fromISO(localDate, { zone: zonesByName.memo(timeZone) }) as DateTime<true>;
}

/** Formats as ISO 8601 with the zone's offset, such as `2027-03-15T10:00:00-04:00`. */
export function formatZonedInstant(instant: Date | number, timeZone: string): string {
  return toZonedDateTime(instant, timeZone).toISO({ suppressMilliseconds: true });
}

export function formatLocalDate(instant: Date | number, timeZone: string): string {
  return toZonedDateTime(instant, timeZone).toISODate();
}

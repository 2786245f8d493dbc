import { LRUCache } from 'lru-cache';
import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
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

// Lists format two instants a row, and those repeat the same few dates, quarter hours and offsets.
const datesByDayIndex = new LRUCache<number, string>({
  max: 2000,
  memoMethod: (dayIndex) => new Date(dayIndex * DAY_MS).toISOString().replace(/T.*/, ''),
});

const timesByMsOfDay = new LRUCache<number, string>({
  max: 2000,
  memoMethod: (msOfDay) => new Date(msOfDay).toISOString().replace(/^.*T|(\.000)?Z$/g, ''),
});

const offsetSuffixes = new LRUCache<number, string>({
  max: 100,
  memoMethod: (offsetMinutes) => FixedOffsetZone.instance(offsetMinutes).formatOffset(0, 'short'),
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

/** Returns the date (YYYY-MM-DD) that is `dayIndex` days after 1970-01-01. */
export function formatDayIndex(dayIndex: number): string {
  return datesByDayIndex.memo(dayIndex);
}

/** Formats as ISO 8601 with the zone's offset, such as `2027-03-15T10:00:00-04:00`. */
export function formatZonedInstant(instant: Date | number, timeZone: string): string {
  const offsetMinutes = zonesByName.memo(timeZone).offset(instant.valueOf());
  const wallClockMs = instant.valueOf() + offsetMinutes * MINUTE_MS;
  const dayIndex = Math.floor(wallClockMs / DAY_MS);
  const time = timesByMsOfDay.memo(wallClockMs - dayIndex * DAY_MS);
  return `${formatDayIndex(dayIndex)}T${time}${offsetSuffixes.memo(offsetMinutes)}`;
}

export function formatLocalDate(instant: Date | number, timeZone: string): string {
  const wallClockMs = instant.valueOf() + getOffsetMs(instant.valueOf(), timeZone);
  return formatDayIndex(Math.floor(wallClockMs / DAY_MS));
}

import type { HoursInterval } from '../../src/businesses/hours.js';
import type { TimeRange } from '../../src/time/time-ranges.js';

const STEP_MS = 15 * 60_000;
const DAY_MS = 86_400_000;

export interface ReferenceMember {
  id: string;
  hours: HoursInterval[] | null;
  bookings: TimeRange[];
  timeOff: TimeRange[];
}

export interface ReferenceInput {
  timeZone: string;
  date: string;
  hours: HoursInterval[];
  closures: TimeRange[];
  members: ReferenceMember[];
  durationMs: number;
}

interface ClockReading {
  instantMs: number;
  /** `YYYY-MM-DD HH:MM` */
  wallClock: string;
}

const readingsByKey = new Map<string, ClockReading[]>();

/** Reads the zone's clock from `Intl` every quarter hour. A clock that is set back counts as stopped. */
function readClock(timeZone: string, date: string) {
  const cachedReadings = readingsByKey.get(timeZone + date);
  if (cachedReadings) return cachedReadings;

  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const readings: ClockReading[] = [];
  let wallClock = '';
  for (
    let instantMs = Date.parse(date) - DAY_MS;
    instantMs < Date.parse(date) + 3 * DAY_MS;
    instantMs += STEP_MS
  ) {
    const shownTime = format.format(instantMs);
    if (shownTime > wallClock) wallClock = shownTime;
    readings.push({ instantMs, wallClock });
  }
  readingsByKey.set(timeZone + date, readings);
  return readings;
}

function isInsideHours(hours: HoursInterval[], wallClock: string) {
  const currentWeekday = new Date(wallClock.slice(0, 10)).getUTCDay();
  const time = wallClock.slice(11);
  return hours.some(({ weekday, open, close }) => {
    if (open < close) return weekday === currentWeekday && open <= time && time < close;
    return (
      (weekday === currentWeekday && open <= time) ||
      ((weekday + 1) % 7 === currentWeekday && time < close)
    );
  });
}

/** Tries every quarter hour against every member, sharing no code with the server's slot rules. */
export function findReferenceSlots({
  timeZone,
  date,
  hours,
  closures,
  members,
  durationMs,
}: ReferenceInput) {
  const readings = readClock(timeZone, date);
  const isFree = (member: ReferenceMember, startMs: number) => {
    const endMs = startMs + durationMs;
    const isWorking = readings
      .filter(({ instantMs }) => startMs <= instantMs && instantMs < endMs)
      .every(
        ({ wallClock }) =>
          isInsideHours(hours, wallClock) && isInsideHours(member.hours ?? hours, wallClock),
      );
    const busyRanges = [...closures, ...member.timeOff, ...member.bookings];
    return isWorking && busyRanges.every((range) => range[1] <= startMs || endMs <= range[0]);
  };

  return readings
    .filter(({ wallClock }) => wallClock.startsWith(date))
    .flatMap(({ instantMs: startMs }) => {
      const member = members.find((candidate) => isFree(candidate, startMs));
      return member ? [{ startMs, staffId: member.id }] : [];
    });
}

import dayjs, { type Dayjs } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(relativeTime);

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
/** The no-break space keeps "AM" and "PM" on the line of their time. */
const MERIDIEM_FORMAT = '\u00A0A';
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/**
 * Reads a local date, or an API time with a business's offset, as that business's wall clock.
 * The result is in dayjs's UTC mode, so the phone's own zone never shifts it.
 */
export function toWallClock(dateOrInstant: string): Dayjs {
  return dayjs.utc(dateOrInstant.slice(0, WALL_CLOCK_LENGTH));
}

/** By time zone. Constructing a format costs far more than using it, and renders read the clock. */
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

/** Returns the current wall clock of `timeZone`. dayjs's timezone plugin is unreliable on Hermes. */
export function getWallClockNow(timeZone: string): Dayjs {
  const text = getWallClockFormat(timeZone).format(Date.now());
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  return dayjs.utc(`${year}-${month}-${day}T${hour}:${minute}`);
}

export function getToday(timeZone: string): string {
  return getWallClockNow(timeZone).format(LOCAL_DATE_FORMAT);
}

/** Returns `text` if it is an existing date as YYYY-MM-DD. A route parameter can be anything. */
export function parseLocalDate(text: string | undefined): string | undefined {
  return text && toWallClock(text).format(LOCAL_DATE_FORMAT) === text ? text : undefined;
}

/** Returns `text` if it is a time as HH:MM. */
export function parseTimeOfDay(text: string | undefined): string | undefined {
  return text && /^([01]\d|2[0-3]):[0-5]\d$/.test(text) ? text : undefined;
}

export function addDays(localDate: string, dayCount: number): string {
  return toWallClock(localDate).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** "10:00 AM" */
export function formatTime(instant: string): string {
  return toWallClock(instant).format(`h:mm${MERIDIEM_FORMAT}`);
}

/** "9 AM" or "9:30 AM", from "HH:MM". */
export function formatTimeOfDay(time: string): string {
  const clockFormat = time.endsWith(':00') ? 'h' : 'h:mm';
  return toWallClock(`2000-01-01T${time}`).format(clockFormat + MERIDIEM_FORMAT);
}

/** "Jul 4", with the year when it is not the current one. */
export function formatDate(dateOrInstant: string): string {
  const date = toWallClock(dateOrInstant);
  return date.format(date.year() === dayjs().year() ? 'MMM D' : 'MMM D, YYYY');
}

/** "Thu, Jan 14" */
export function formatWeekdayDate(dateOrInstant: string): string {
  return `${toWallClock(dateOrInstant).format('ddd')}, ${formatDate(dateOrInstant)}`;
}

/** "Thu, Jan 14 at 10:00 AM" */
export function formatDateTime(instant: string): string {
  return `${formatWeekdayDate(instant)} at ${formatTime(instant)}`;
}

/** "5 minutes ago" or "just now" */
export function formatAge(instant: string | number): string {
  return dayjs().diff(instant, 'minute') < 1 ? 'just now' : dayjs(instant).fromNow();
}

/** "45 min", "1 h" or "1 h 15 min" */
export function formatMinutes(minutes: number): string {
  const hourCount = Math.floor(minutes / MINUTES_PER_HOUR);
  const minuteCount = minutes % MINUTES_PER_HOUR;
  return [hourCount > 0 && `${hourCount} h`, minuteCount > 0 && `${minuteCount} min`]
    .filter(Boolean)
    .join(' ');
}

/** "14:32" */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

import type { Slot } from '@/api/generated';
import {
  formatTime,
  formatWeekdayDate,
  parseLocalDate,
  parseTimeOfDay,
  toWallClock,
} from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** The member, day and time that staff have chosen so far. */
export interface BookingTime {
  /** Undefined means anyone. */
  staffId?: string;
  date: string;
  /** A slot's start, or a wall-clock time on `date` without an offset. */
  start?: string;
}

export function toWallClockStart(date: string, time: string): string {
  return `${date}T${time}:00`;
}

/** "15:30" */
export function getTimeOfDay(start: string): string {
  return toWallClock(start).format('HH:mm');
}

/** Keeps the time of day but not its offset, which can differ on `date`. */
export function changeDate(bookingTime: BookingTime, date: string): BookingTime {
  const { start } = bookingTime;
  return { ...bookingTime, date, start: start && toWallClockStart(date, getTimeOfDay(start)) };
}

export function findSlot(slots: Slot[], start: string | undefined): Slot | undefined {
  return start === undefined ? undefined : slots.find((slot) => slot.start.startsWith(start));
}

export type BookingTimeParams = { staffId?: string; date?: string; time?: string };

/** Reads route parameters. A missing or past `date` becomes `today`, without a time. */
export function readBookingTime(params: BookingTimeParams, today: string): BookingTime {
  const { staffId } = params;
  const date = parseLocalDate(params.date);
  const time = parseTimeOfDay(params.time);
  if (!date || date < today) return { staffId, date: today };
  return { staffId, date, start: time && toWallClockStart(date, time) };
}

/** "Thu, Jan 14 · 3:00 PM" */
export function describeBookingTime({ date, start }: BookingTime): string {
  return joinDetails(formatWeekdayDate(date), start && formatTime(start));
}

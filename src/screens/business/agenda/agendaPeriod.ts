import type { HoursInterval, TimeOff } from '@/api/generated';
import type { StripDay } from '@/components/calendar/DayStrip';
import { addDays, formatDate, formatWeekdayDate, toWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export const DAYS_PER_WEEK = 7;
const STRIP_PAST_DAY_COUNT = 6;
const STRIP_FUTURE_DAY_COUNT = 90;

export type AgendaMode = 'day' | 'week';

export interface AgendaPeriod {
  startDate: string;
  endDate: string;
}

/** Weeks start on Monday. */
export function getPeriod(mode: AgendaMode, date: string): AgendaPeriod {
  if (mode === 'day') return { startDate: date, endDate: date };
  const daysSinceMonday = (toWallClock(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const startDate = addDays(date, -daysSinceMonday);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function containsDate({ startDate, endDate }: AgendaPeriod, date: string): boolean {
  return startDate <= date && date <= endDate;
}

export function getPeriodHeading(
  period: AgendaPeriod,
  today: string,
): { title: string; detail: string } {
  const { startDate, endDate } = period;
  const firstDay = toWallClock(startDate);
  if (startDate !== endDate) {
    return {
      title: containsDate(period, today) ? 'This week' : firstDay.format('MMM YYYY'),
      detail: `${firstDay.format('MMM D')} – ${formatDate(endDate)}`,
    };
  }
  if (startDate === today) return { title: 'Today', detail: formatWeekdayDate(startDate) };
  const isThisYear = firstDay.year() === toWallClock(today).year();
  return {
    title: firstDay.format('MMM D'),
    detail: joinDetails(firstDay.format('dddd'), !isThisYear && firstDay.format('YYYY')),
  };
}

/** Returns the days around today, or around `selectedDate` when it is outside them. */
export function listStripDays(
  selectedDate: string,
  today: string,
  hours: HoursInterval[] | undefined,
  closures: Pick<TimeOff, 'isAllDay' | 'startDate' | 'endDate'>[],
): StripDay[] {
  const dayOffset = toWallClock(selectedDate).diff(toWallClock(today), 'day');
  const isNearToday = -STRIP_PAST_DAY_COUNT <= dayOffset && dayOffset <= STRIP_FUTURE_DAY_COUNT;
  const firstDate = addDays(isNearToday ? today : selectedDate, -STRIP_PAST_DAY_COUNT);
  return Array.from({ length: STRIP_PAST_DAY_COUNT + 1 + STRIP_FUTURE_DAY_COUNT }, (_, index) => {
    const date = addDays(firstDate, index);
    const dayOfWeek = toWallClock(date).day();
    const isClosed =
      hours?.every(({ weekday }) => weekday !== dayOfWeek) ||
      closures.some((closure) => closure.isAllDay && containsDate(closure, date));
    return { date, unavailableLabel: isClosed ? 'Closed' : undefined };
  });
}

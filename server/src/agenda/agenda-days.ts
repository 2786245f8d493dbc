import type { TimeOffFields } from '../schedules/time-off-mapper.js';
import { buildCalendar, type BusyRanges, type CalendarInput } from '../slots/calendar.js';
import { MINUTE_MS, MINUTES_PER_DAY } from '../time/durations.js';
import { intersectRanges, type TimeRange, toTimeRange } from '../time/time-ranges.js';
import { type DateRange, listLocalDays, toPeriod } from '../time/wall-clock.js';
import { getOffsetMs } from '../time/zoned-time.js';
import type { AgendaDay, AgendaRange } from './agenda.schemas.js';

interface AgendaDaysInput extends Pick<CalendarInput, 'business' | 'members'> {
  dates: DateRange;
  timeOffRows: TimeOffFields[];
}

export function buildAgendaDays({
  business,
  members,
  dates,
  timeOffRows,
}: AgendaDaysInput): AgendaDay[] {
  const { timeZone } = business;
  const busyRanges = [null, ...members.map(({ id }) => id)].map((staffId): BusyRanges => ({
    kind: 'time_off',
    staffId,
    ranges: timeOffRows.filter((row) => row.staffId === staffId).map(toTimeRange),
  }));
  const calendar = buildCalendar({
    business,
    members,
    busyRanges,
    period: toPeriod(dates, timeZone),
  });

  return listLocalDays(dates, timeZone).map(({ date, period }) => {
    const toMinuteOfDay = (instantMs: number): number =>
      Math.min(
        (instantMs + getOffsetMs(instantMs, timeZone) - Date.parse(date)) / MINUTE_MS,
        MINUTES_PER_DAY,
      );
    const toAgendaRanges = (ranges: TimeRange[]): AgendaRange[] =>
      intersectRanges(ranges, [period]).map(([startMs, endMs]) => ({
        startMinute: toMinuteOfDay(startMs),
        endMinute: toMinuteOfDay(endMs),
      }));
    const openRanges = toAgendaRanges(calendar.openRanges);
    return {
      date,
      isClosed: openRanges.length === 0,
      openRanges,
      staff: calendar.members.map(({ staffId, workingRanges }) => ({
        staffId,
        workingRanges: toAgendaRanges(workingRanges),
      })),
    };
  });
}

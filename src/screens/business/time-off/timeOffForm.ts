import { z } from 'zod';
import { type CreateClosureApiArg, LIMITS } from '@/api/generated';
import { LOCAL_DATE_FORMAT, MINUTES_PER_DAY, toWallClock } from '@/utils/dates';
import { createTextSchema } from '@/utils/formSchemas';

const DEFAULT_START_TIME = '12:00';
const DEFAULT_DURATION_MINUTES = 60;

const periodSchema = z.object({
  isAllDay: z.boolean(),
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
});
export type PeriodValues = z.infer<typeof periodSchema>;

function hasEndAfterStart(period: PeriodValues): boolean {
  const { isAllDay, startDate, startTime, endDate, endTime } = period;
  return isAllDay ? startDate <= endDate : `${startDate}T${startTime}` < `${endDate}T${endTime}`;
}

export const timeOffFormSchema = z.object({
  staffId: z.string(),
  label: createTextSchema(LIMITS.nameLength),
  period: periodSchema.refine(hasEndAfterStart, 'The end must be after the start.'),
});
export type TimeOffValues = z.infer<typeof timeOffFormSchema>;

function calculateEnd(
  startDate: string,
  startTime: string,
  minutes: number,
): Pick<PeriodValues, 'endDate' | 'endTime'> {
  const end = toWallClock(`${startDate}T${startTime}`).add(minutes, 'minute');
  return { endDate: end.format(LOCAL_DATE_FORMAT), endTime: end.format('HH:mm') };
}

function getDurationMinutes({ startDate, startTime, endDate, endTime }: PeriodValues): number {
  return toWallClock(`${endDate}T${endTime}`).diff(
    toWallClock(`${startDate}T${startTime}`),
    'minute',
  );
}

/** An hour from `time` or, without it, the whole of `date`. */
export function createPeriod(date: string, time?: string): PeriodValues {
  const startTime = time ?? DEFAULT_START_TIME;
  return {
    isAllDay: time === undefined,
    startDate: date,
    startTime,
    ...calculateEnd(date, startTime, DEFAULT_DURATION_MINUTES),
  };
}

/** Changes the start, and shifts the end to keep the duration. */
export function movePeriodStart(
  period: PeriodValues,
  start: Partial<Pick<PeriodValues, 'startDate' | 'startTime'>>,
): PeriodValues {
  const { startDate, startTime } = { ...period, ...start };
  return {
    ...period,
    startDate,
    startTime,
    ...calculateEnd(startDate, startTime, getDurationMinutes(period)),
  };
}

/** A period shorter than a day becomes one whole day, also when it runs past midnight. */
export function setAllDay(period: PeriodValues, isAllDay: boolean): PeriodValues {
  const isOvernight =
    period.endDate > period.startDate && getDurationMinutes(period) < MINUTES_PER_DAY;
  return isAllDay && isOvernight ? createPeriod(period.startDate) : { ...period, isAllDay };
}

export function toRequestBody(
  id: string,
  { label, period }: TimeOffValues,
): CreateClosureApiArg['body'] {
  const { isAllDay, startDate, startTime, endDate, endTime } = period;
  return { id, label, startDate, endDate, ...(!isAllDay && { startTime, endTime }) };
}

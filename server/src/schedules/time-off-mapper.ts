import type { TimeOffRow } from '../database/tables/time-off.js';
import type { InstantBounds } from '../time/time-ranges.js';
import { formatLocalDate, formatZonedInstant } from '../time/zoned-time.js';
import type { TimeOff } from './schedules.schemas.js';

export type TimeOffFields = Pick<TimeOffRow, 'id' | 'staffId' | 'label' | 'isAllDay'> &
  InstantBounds;

export function toTimeOff(
  { id, staffId, label, start, end, isAllDay }: TimeOffFields,
  timeZone: string,
): TimeOff {
  return {
    id,
    staffId,
    label,
    start: formatZonedInstant(start, timeZone),
    end: formatZonedInstant(end, timeZone),
    startDate: formatLocalDate(start, timeZone),
    endDate: formatLocalDate(end.valueOf() - 1, timeZone),
    isAllDay,
  };
}

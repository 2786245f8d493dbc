import type { TimeOffRow } from '../database/tables/time-off.js';
import { formatLocalDate, formatZonedInstant } from '../time/zoned-time.js';
import type { TimeOff } from './schedules.schemas.js';

export function toTimeOff(
  { id, staffId, label, start, end, isAllDay }: TimeOffRow,
  timeZone: string,
): TimeOff {
  return {
    id,
    staffId,
    label,
    start: formatZonedInstant(start, timeZone),
    end: formatZonedInstant(end, timeZone),
    startDate: formatLocalDate(start, timeZone),
    endDate: formatLocalDate(end.getTime() - 1, timeZone),
    isAllDay,
  };
}

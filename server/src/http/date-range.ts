import { countDays, type DateRange } from '../time/wall-clock.js';
import { createInvalidInputError } from './problem.js';

export function assertDayCount(dates: DateRange, maxDayCount: number): void {
  const dayCount = countDays(dates);
  if (dayCount >= 1 && dayCount <= maxDayCount) return;
  throw createInvalidInputError([
    {
      path: 'endDate',
      message: `must give a range of 1 to ${maxDayCount} days from startDate, received ${dayCount}`,
    },
  ]);
}

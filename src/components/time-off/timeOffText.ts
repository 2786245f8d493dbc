import type { TimeOff } from '@/api/generated';
import { formatTime, formatWeekdayDate } from '@/utils/dates';

export function getTimeOffTitle({ label, staffId, isAllDay }: TimeOff): string {
  if (label) return label;
  if (staffId === null) return 'Closed';
  return isAllDay ? 'Time off' : 'Blocked';
}

/** "Mon, Jan 18 – Wed, Jan 20" or "Thu, Jan 14, 12:00 PM – 1:00 PM" */
export function formatTimeOffPeriod({ start, end, startDate, endDate, isAllDay }: TimeOff): string {
  const firstDay = formatWeekdayDate(startDate);
  const isOneDay = startDate === endDate;
  if (isAllDay) return isOneDay ? firstDay : `${firstDay} – ${formatWeekdayDate(endDate)}`;
  const endText = isOneDay ? formatTime(end) : `${formatWeekdayDate(end)}, ${formatTime(end)}`;
  return `${firstDay}, ${formatTime(start)} – ${endText}`;
}

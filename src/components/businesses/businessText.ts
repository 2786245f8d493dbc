import type { BusinessSummary, OpenStatus } from '@/api/generated';
import { getDistanceUnit } from '@/config/region';
import { formatDate, formatTimeOfDay, toWallClock } from '@/utils/dates';
import { formatDistance } from '@/utils/distance';
import { formatCount } from '@/utils/text';

export type Rating = Pick<BusinessSummary, 'ratingAvg' | 'ratingCount'>;

const DAYS_PER_WEEK = 7;

/** Counts the business's calendar days from now to `instant`. */
function countDaysUntil(instant: string): number {
  const wallClock = toWallClock(instant);
  const wallClockNow = wallClock.subtract(Date.parse(instant) - Date.now(), 'millisecond');
  return wallClock.startOf('day').diff(wallClockNow.startOf('day'), 'day');
}

/** "7 PM" today, "Sat 9 AM" within a week, otherwise "Feb 3". */
function formatUpcomingTime(instant: string): string {
  const dayCount = countDaysUntil(instant);
  if (dayCount >= DAYS_PER_WEEK) return formatDate(instant);
  const wallClock = toWallClock(instant);
  const time = formatTimeOfDay(wallClock.format('HH:mm'));
  return dayCount === 0 ? time : `${wallClock.format('ddd')} ${time}`;
}

/** Returns undefined for a cached status whose `closesAt` or `opensAt` has passed. */
export function describeOpenStatus({ isOpen, closesAt, opensAt }: OpenStatus): string | undefined {
  const changesAt = isOpen ? closesAt : opensAt;
  if (!changesAt) return isOpen ? 'Open 24 hours' : 'Closed';
  if (Date.parse(changesAt) <= Date.now()) return undefined;
  return `${isOpen ? 'Open' : 'Closed'} until ${formatUpcomingTime(changesAt)}`;
}

export function describeDistance(distanceMeters: number | null): string | undefined {
  return distanceMeters === null ? undefined : formatDistance(distanceMeters, getDistanceUnit());
}

export function describeRating({ ratingAvg, ratingCount }: Rating): string {
  if (ratingCount === 0) return 'No reviews yet';
  return `Rated ${ratingAvg.toFixed(1)} from ${formatCount(ratingCount, 'review')}`;
}

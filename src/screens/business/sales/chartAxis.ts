import type { SalesBucket, SalesPeriod } from '@/api/generated';
import { toWallClock } from '@/utils/dates';

/** A day's chart covers at least these hours. */
const FIRST_DAYTIME_HOUR = 8;
const LAST_DAYTIME_HOUR = 19;
/** With more bars than this, labels three hours apart overlap on a small phone. */
const MAX_WIDE_BAR_COUNT = 16;
const DAYS_PER_LABEL = 7;

function isDaytimeOrHasSales({ start, saleCount }: SalesBucket): boolean {
  const hour = toWallClock(start).hour();
  return saleCount > 0 || (hour >= FIRST_DAYTIME_HOUR && hour <= LAST_DAYTIME_HOUR);
}

/** Removes the night hours without sales from both ends of a day, so that its bars are wider. */
export function trimNightHours(buckets: SalesBucket[]): SalesBucket[] {
  const isKept = buckets.map(isDaytimeOrHasSales);
  return buckets.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1);
}

/** Returns undefined for a bar that has no label, because the bars are too narrow for one each. */
export function getAxisLabel(
  period: SalesPeriod,
  { start }: SalesBucket,
  barCount: number,
): string | undefined {
  const time = toWallClock(start);
  if (period === 'week') return time.format('dd').charAt(0);
  if (period === 'month') return time.date() % DAYS_PER_LABEL === 1 ? time.format('D') : undefined;
  const hoursPerLabel = barCount > MAX_WIDE_BAR_COUNT ? 6 : 3;
  return time.hour() % hoursPerLabel === 0 ? time.format('h A') : undefined;
}

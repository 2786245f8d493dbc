import type { Sale, SalesBucket, SalesPeriod, SalesSummary } from '@/api/generated';
import { formatDate, formatWeekdayDate, toWallClock } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { formatCount, joinDetails } from '@/utils/text';

/** "Thu, Jan 14", "Jan 4 – 10" or "January 2027" */
export function formatPeriod({
  period,
  startDate,
  endDate,
}: Pick<SalesSummary, 'period' | 'startDate' | 'endDate'>): string {
  const [start, end] = [toWallClock(startDate), toWallClock(endDate)];
  if (period === 'day') return formatWeekdayDate(startDate);
  if (period === 'month') return start.format('MMMM YYYY');
  const endText = formatDate(endDate);
  return `${start.format('MMM D')} – ${start.isSame(end, 'month') ? endText.replace(/^\w+ /, '') : endText}`;
}

/** Says what the change is measured against. */
export function describeComparison({
  period,
  isInProgress,
  previousTotalCents,
}: Pick<SalesSummary, 'period' | 'isInProgress' | 'previousTotalCents'>): string {
  const amount = formatCents(previousTotalCents);
  if (!isInProgress) return `vs ${amount} the ${period} before`;
  return `vs ${amount} by this time ${period === 'day' ? 'yesterday' : `last ${period}`}`;
}

/** "Sat, Jan 9 · $1,340.00 · 38 sales" */
export function describeBucket(period: SalesPeriod, bucket: SalesBucket): string {
  const { start, totalCents, saleCount } = bucket;
  return joinDetails(
    period === 'day' ? toWallClock(start).format('h A') : formatWeekdayDate(start),
    saleCount > 0 && formatCents(totalCents),
    saleCount > 0 ? formatCount(saleCount, 'sale') : 'No sales',
  );
}

export function getSaleClientName({ client, clientKind }: Sale): string {
  return client?.name ?? (clientKind === 'walk_in' ? 'Walk-in' : 'Customer');
}

import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { PhotosService } from '../photos/photos.service.js';
import { Clock } from '../time/clock.js';
import { formatZonedInstant, toZonedDateTime } from '../time/zoned-time.js';
import {
  getComparisonRange,
  getSalesPeriod,
  isInProgress,
  listBucketStarts,
} from './sales-period.js';
import { type SalesGroup, SalesTotalsRepository } from './sales-totals.repository.js';
import type { SalesQuery, SalesSummary, ServiceTotal, StaffTotal } from './sales.schemas.js';
import { calculateServiceTotals } from './service-totals.js';

type Totals = Omit<SalesGroup, 'bucketIndex' | 'staff' | 'services'>;

function calculateTotals(groups: SalesGroup[]): Totals & { averageCents: number } {
  const bucketGroups = groups.filter(({ bucketIndex }) => bucketIndex !== null);
  const sumField = (field: keyof Totals): number =>
    bucketGroups.reduce((sum, group) => sum + group[field], 0);
  const totalCents = sumField('totalCents');
  const saleCount = sumField('saleCount');
  return {
    totalCents,
    saleCount,
    averageCents: saleCount > 0 ? Math.round(totalCents / saleCount) : 0,
    discountCents: sumField('discountCents'),
    redeemedRewardCount: sumField('redeemedRewardCount'),
  };
}

function calculateChangePercent(totalCents: number, previousTotalCents: number): number | null {
  if (previousTotalCents === 0) return null;
  return Math.round(((totalCents - previousTotalCents) / previousTotalCents) * 100);
}

function toBuckets(
  groups: SalesGroup[],
  bucketStarts: number[],
  timeZone: string,
): SalesSummary['buckets'] {
  const groupsByBucketIndex = new Map(groups.map((group) => [group.bucketIndex, group]));
  return bucketStarts.map((bucketStart, bucketIndex) => {
    const { totalCents = 0, saleCount = 0 } = groupsByBucketIndex.get(bucketIndex) ?? {};
    return { start: formatZonedInstant(bucketStart, timeZone), totalCents, saleCount };
  });
}

function toServiceTotals(groups: SalesGroup[]): ServiceTotal[] {
  return calculateServiceTotals(
    groups.flatMap(({ services, totalCents, saleCount }) =>
      services ? [{ services, totalCents, saleCount }] : [],
    ),
  );
}

function sortLargestFirst<Total extends { totalCents: number }>(totals: Total[]): Total[] {
  return totals.toSorted((first, second) => second.totalCents - first.totalCents);
}

@Injectable()
export class SalesSummaryService {
  constructor(
    private readonly repository: SalesTotalsRepository,
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  async getSummary({ businessId, timeZone }: Member, query: SalesQuery): Promise<SalesSummary> {
    const now = toZonedDateTime(this.clock.getNow(), timeZone);
    const period = getSalesPeriod(query, timeZone, now.toJSDate());
    const comparisonRange = getComparisonRange(period, now);
    const bucketStarts = listBucketStarts(period, timeZone);
    const [groups, previousTotalCents] = await Promise.all([
      this.repository.listSalesGroups(businessId, period, bucketStarts),
      this.repository.getTotalCents(businessId, comparisonRange),
    ]);

    const totals = calculateTotals(groups);
    return {
      period: period.unit,
      startDate: period.start.toISODate(),
      endDate: period.end.minus({ days: 1 }).toISODate(),
      previousDate: comparisonRange.start.toISODate(),
      nextDate: period.end <= now ? period.end.toISODate() : null,
      isInProgress: isInProgress(period, now),
      ...totals,
      previousTotalCents,
      changePercent:
        period.start <= now ? calculateChangePercent(totals.totalCents, previousTotalCents) : null,
      buckets: toBuckets(groups, bucketStarts, timeZone),
      byStaff: sortLargestFirst(this.toStaffTotals(groups)),
      byService: sortLargestFirst(toServiceTotals(groups)),
    };
  }

  private toStaffTotals(groups: SalesGroup[]): StaffTotal[] {
    return groups.flatMap(({ staff, totalCents, saleCount }) =>
      staff
        ? [
            {
              staffId: staff.staffId,
              displayName: staff.displayName,
              photoUrl: this.photos.getThumbnailUrl(staff.photoId),
              totalCents,
              saleCount,
            },
          ]
        : [],
    );
  }
}

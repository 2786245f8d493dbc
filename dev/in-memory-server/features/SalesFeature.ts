import type { SaleDetail, SalesSummary } from '@/api/generated';
import { type Handlers, requireRecord, toPage } from '../operations';
import { CUT, OWNER_STAFF } from './BusinessFeature';

/** The week of the tests' clock, without sales. */
export function buildSalesSummary(overrides: Partial<SalesSummary> = {}): SalesSummary {
  return {
    period: 'week',
    startDate: '2027-01-11',
    endDate: '2027-01-17',
    previousDate: '2027-01-04',
    nextDate: null,
    isInProgress: true,
    totalCents: 0,
    saleCount: 0,
    averageCents: 0,
    redeemedRewardCount: 0,
    discountCents: 0,
    previousTotalCents: 0,
    changePercent: null,
    buckets: [],
    byStaff: [],
    byService: [],
    ...overrides,
  };
}

export function buildSale(overrides: Partial<SaleDetail> = {}): SaleDetail {
  return {
    id: 'sale-1',
    status: 'paid',
    paidAt: '2027-01-12T15:00:00-05:00',
    clientKind: 'customer',
    client: { id: 'customer-ava', name: 'Ava Brooks', photoUrl: null },
    staffId: OWNER_STAFF.id,
    staffName: OWNER_STAFF.displayName,
    services: [CUT],
    subtotalCents: 2800,
    discountCents: 0,
    amountCents: 2800,
    enteredByName: OWNER_STAFF.displayName,
    isClientDeleted: false,
    bookingId: null,
    outcome: 'visit_added',
    voidedAt: null,
    voidedByName: null,
    canVoid: true,
    voidRefusal: null,
    ...overrides,
  };
}

export class SalesFeature {
  summaries = [buildSalesSummary()];
  sales: SaleDetail[] = [];
  csv = '\uFEFFDate';

  readonly handlers: Handlers = {
    getSalesSummary: ({ period, date }) =>
      requireRecord(
        this.summaries.find(
          (summary) =>
            summary.period === period &&
            (date ? summary.startDate <= date && date <= summary.endDate : summary.isInProgress),
        ),
      ),
    listSales: (query) => toPage(this.sales, query),
    getSale: ({ chargeId }) => this.getSale(chargeId),
    voidCharge: ({ chargeId }) =>
      Object.assign(this.getSale(chargeId), {
        status: 'voided',
        voidedAt: '2027-01-14T10:30:00-05:00',
        voidedByName: OWNER_STAFF.displayName,
        canVoid: false,
      } as const),
    exportSales: () => this.csv,
  };

  private getSale(chargeId: string): SaleDetail {
    return requireRecord(this.sales.find(({ id }) => id === chargeId));
  }
}

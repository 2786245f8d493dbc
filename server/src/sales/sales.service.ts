import { Injectable, type StreamableFile } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { createCsvResponse, type CsvRow } from '../csv/csv-response.js';
import { type InstantKey, type Page, toPage } from '../http/pagination.js';
import { PhotosService } from '../photos/photos.service.js';
import { Clock } from '../time/clock.js';
import { formatZonedInstant, getStartOfLocalDate } from '../time/zoned-time.js';
import { SALES_CSV_COLUMNS, toSalesCsvRow } from './sales-csv.js';
import { getSalesPeriod, type InstantRange, shiftPeriodStart } from './sales-period.js';
import { type SaleRow, SalesRepository } from './sales.repository.js';
import type { Sale, SaleDetail, SaleListQuery, SalesExportQuery } from './sales.schemas.js';
import { getVoidRefusal } from './void-rules.js';

export const EXPORT_BATCH_SIZE = 1000;

function getSaleKey({ paidAt, id }: SaleRow): InstantKey {
  return [paidAt, id];
}

@Injectable()
export class SalesService {
  constructor(
    private readonly repository: SalesRepository,
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  async listSales({ businessId, timeZone }: Member, query: SaleListQuery): Promise<Page<Sale>> {
    const period = getSalesPeriod(query, timeZone, this.clock.getNow());
    const rows = await this.repository.listSales(businessId, period, query);
    return toPage(rows, query.limit, {
      getKey: getSaleKey,
      toItem: (row) => this.toSale(row, timeZone),
    });
  }

  async getSale(member: Member, chargeId: string): Promise<SaleDetail> {
    const row = await this.repository.getSale(member.businessId, chargeId);
    const isPaid = row.status === 'paid';
    const voidRefusal = isPaid ? getVoidRefusal(row, member, this.clock.getNow()) : null;
    return {
      ...this.toSale(row, member.timeZone),
      isClientDeleted: row.isClientDeleted,
      enteredByName: row.enteredByName,
      bookingId: row.bookingId,
      outcome: row.outcome,
      voidedAt: row.voidedAt && formatZonedInstant(row.voidedAt, member.timeZone),
      voidedByName: row.voidedByName,
      canVoid: isPaid && voidRefusal === null,
      voidRefusal,
    };
  }

  exportSales(member: Member, { startDate, endDate }: SalesExportQuery): StreamableFile {
    return createCsvResponse({
      fileName: `sales-${startDate}-to-${endDate}.csv`,
      columns: SALES_CSV_COLUMNS,
      rowBatches: this.iterateRowBatches(member, {
        start: getStartOfLocalDate(startDate, member.timeZone),
        end: shiftPeriodStart(getStartOfLocalDate(endDate, member.timeZone), 'day', 1),
      }),
    });
  }

  private async *iterateRowBatches(
    { businessId, timeZone }: Member,
    range: InstantRange,
  ): AsyncGenerator<CsvRow[]> {
    let cursor: InstantKey | undefined;
    let rows: SaleRow[];
    do {
      rows = await this.repository.listSales(businessId, range, {
        cursor,
        limit: EXPORT_BATCH_SIZE,
      });
      yield rows.map((row) => toSalesCsvRow(this.toSale(row, timeZone)));
      cursor = rows.map(getSaleKey).at(-1);
    } while (rows.length > EXPORT_BATCH_SIZE);
  }

  private toSale(row: SaleRow, timeZone: string): Sale {
    return {
      id: row.id,
      status: row.status === 'voided' ? 'voided' : 'paid',
      paidAt: formatZonedInstant(row.paidAt, timeZone),
      ...this.toSaleClient(row),
      staffId: row.staffId,
      staffName: row.staffName,
      services: row.services,
      subtotalCents: row.subtotalCents,
      discountCents: row.discountCents,
      amountCents: row.amountCents,
    };
  }

  private toSaleClient(row: SaleRow): Pick<Sale, 'clientKind' | 'client'> {
    if (row.contact) return { clientKind: 'contact', client: { ...row.contact, photoUrl: null } };
    if (!row.customerId) return { clientKind: 'walk_in', client: null };
    return { clientKind: 'customer', client: row.customer && this.photos.toPerson(row.customer) };
  }
}

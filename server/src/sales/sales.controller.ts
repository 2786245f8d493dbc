import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { CurrentMember, type Member } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import type { Page } from '../http/pagination.js';
import { SalesSummaryService } from './sales-summary.service.js';
import {
  type Sale,
  type SaleDetail,
  saleDetailSchema,
  type SaleListQuery,
  saleListQuerySchema,
  salePageSchema,
  type SalesExportQuery,
  salesExportQuerySchema,
  type SalesQuery,
  salesQuerySchema,
  type SalesSummary,
  salesSummarySchema,
} from './sales.schemas.js';
import { SalesService } from './sales.service.js';

@Controller('businesses/:businessId/sales')
export class SalesController {
  constructor(
    private readonly summaries: SalesSummaryService,
    private readonly sales: SalesService,
  ) {}

  @Get()
  @Endpoint({
    summary: 'Total the sales of a day, week or month',
    access: 'sales',
    tags: ['sales'],
    response: salesSummarySchema,
  })
  getSalesSummary(
    @CurrentMember() member: Member,
    @Query({ schema: salesQuerySchema }) query: SalesQuery,
  ): Promise<SalesSummary> {
    return this.summaries.getSummary(member, query);
  }

  @Get('charges')
  @Endpoint({
    summary: 'List the paid and voided sales of a period, newest first',
    access: 'sales',
    tags: ['sales'],
    response: salePageSchema,
  })
  listSales(
    @CurrentMember() member: Member,
    @Query({ schema: saleListQuerySchema }) query: SaleListQuery,
  ): Promise<Page<Sale>> {
    return this.sales.listSales(member, query);
  }

  @Get('charges/:chargeId')
  @Endpoint({
    summary: 'Read a sale, with whether the caller can void it',
    access: 'sales',
    tags: ['sales'],
    response: saleDetailSchema,
  })
  getSale(
    @CurrentMember() member: Member,
    @IdParam('chargeId') chargeId: string,
  ): Promise<SaleDetail> {
    return this.sales.getSale(member, chargeId);
  }

  @Get('export')
  @Endpoint({
    summary: 'Download the sales of a date range as CSV, newest first',
    access: 'sales',
    tags: ['sales'],
    response: 'text/csv',
  })
  exportSales(
    @CurrentMember() member: Member,
    @Query({ schema: salesExportQuerySchema }) query: SalesExportQuery,
  ): StreamableFile {
    return this.sales.exportSales(member, query);
  }
}

import { Module } from '@nestjs/common';
import { SalesSummaryService } from './sales-summary.service.js';
import { SalesTotalsRepository } from './sales-totals.repository.js';
import { SalesController } from './sales.controller.js';
import { SalesRepository } from './sales.repository.js';
import { SalesService } from './sales.service.js';

@Module({
  controllers: [SalesController],
  providers: [SalesRepository, SalesService, SalesSummaryService, SalesTotalsRepository],
  exports: [SalesService],
})
export class SalesModule {}

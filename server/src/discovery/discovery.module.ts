import { Module } from '@nestjs/common';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { BusinessDetailRepository } from './business-detail.repository.js';
import { BusinessListRepository } from './business-list.repository.js';
import { DiscoveryController } from './discovery.controller.js';
import { DiscoveryService } from './discovery.service.js';
import { SummaryPresenter } from './summary-presenter.js';

@Module({
  imports: [ReviewsModule],
  controllers: [DiscoveryController],
  providers: [BusinessDetailRepository, BusinessListRepository, DiscoveryService, SummaryPresenter],
  exports: [SummaryPresenter],
})
export class DiscoveryModule {}

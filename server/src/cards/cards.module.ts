import { Module } from '@nestjs/common';
import { ClientLinksModule } from '../clients/client-links.module.js';
import { CardExpiryJob } from './card-expiry.job.js';
import { CardLedgerService } from './card-ledger.service.js';
import { CardsController } from './cards.controller.js';
import { CardsRepository } from './cards.repository.js';
import { CardsService } from './cards.service.js';
import { RewardsRepository } from './rewards.repository.js';
import { VisitsRepository } from './visits.repository.js';

@Module({
  imports: [ClientLinksModule],
  controllers: [CardsController],
  providers: [
    CardExpiryJob,
    CardLedgerService,
    CardsRepository,
    CardsService,
    RewardsRepository,
    VisitsRepository,
  ],
  exports: [CardLedgerService, CardsService, RewardsRepository],
})
export class CardsModule {}

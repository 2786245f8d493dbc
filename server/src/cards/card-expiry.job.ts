import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobScheduler } from '../jobs/job-scheduler.js';
import { Clock } from '../time/clock.js';
import { CardsRepository } from './cards.repository.js';

const BATCH_SIZE = 1000;

@Injectable()
export class CardExpiryJob implements OnModuleInit {
  constructor(
    private readonly cards: CardsRepository,
    private readonly scheduler: JobScheduler,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.scheduler.registerJob({
      name: 'expire_cards',
      schedule: '0 8 * * *',
      run: () => this.expireInactiveCards(),
    });
  }

  private async expireInactiveCards(): Promise<void> {
    const now = this.clock.getNow();
    let expiredCount: number;
    do {
      expiredCount = await this.cards.expireCardBatch(now, BATCH_SIZE);
    } while (expiredCount === BATCH_SIZE);
  }
}

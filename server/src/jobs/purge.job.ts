import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SESSION_IDLE_TIMEOUT_MS } from '../access/sessions.service.js';
import { Clock } from '../time/clock.js';
import { addMilliseconds, DAY_MS } from '../time/durations.js';
import { formatLocalDate } from '../time/zoned-time.js';
import { JobScheduler } from './job-scheduler.js';
import { PurgeRepository } from './purge.repository.js';

const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

@Injectable()
export class PurgeJob implements OnModuleInit {
  constructor(
    private readonly repository: PurgeRepository,
    private readonly scheduler: JobScheduler,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.scheduler.registerJob({
      name: 'purge_expired_rows',
      schedule: '15 8 * * *',
      run: () => this.purgeExpiredRows(),
    });
  }

  private async purgeExpiredRows(): Promise<void> {
    const now = this.clock.getNow();
    const retentionStart = addMilliseconds(now, -NOTIFICATION_RETENTION_MS);
    await this.repository.deleteCodesExpiredBefore(now);
    await this.repository.deleteSessionsLastUsedBefore(
      addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS),
    );
    await this.repository.deleteNotificationsCreatedBefore(retentionStart);
    await this.repository.deleteSentRemindersDueBefore(formatLocalDate(retentionStart, 'UTC'));
  }
}

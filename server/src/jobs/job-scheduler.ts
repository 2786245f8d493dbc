import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { Pool } from 'pg';
import { AppLogger } from '../logging/app-logger.js';
import { DAY_MS } from '../time/durations.js';

interface ScheduledJob {
  name: string;
  /** A crontab time pattern, in UTC. */
  schedule: string;
  /** Must be idempotent: a failed or interrupted run is repeated. */
  run: () => Promise<unknown>;
}

/** Runs each occurrence of a job on exactly one instance, through a queue in PostgreSQL. */
@Injectable()
export class JobScheduler implements BeforeApplicationShutdown {
  private readonly jobsByName = new Map<string, ScheduledJob>();
  private runner?: Runner;

  constructor(
    private readonly pool: Pool,
    private readonly logger: AppLogger,
  ) {}

  registerJob(job: ScheduledJob): void {
    this.jobsByName.set(job.name, job);
  }

  async runJob(jobName: string): Promise<void> {
    const job = this.jobsByName.get(jobName);
    if (!job) throw new Error(`jobName must be a registered job, received ${jobName}`);
    await job.run();
  }

  async startWorker(): Promise<void> {
    const jobs = [...this.jobsByName.values()];
    this.runner = await run({
      pgPool: this.pool,
      noHandleSignals: true,
      logger: new Logger(
        () => (level, message) => this.logger.pino[level === 'error' ? 'warn' : 'debug'](message),
      ),
      taskList: Object.fromEntries(jobs.map(({ name }) => [name, () => this.runQueuedJob(name)])),
      parsedCronItems: parseCronItems(
        jobs.map(({ name, schedule }) => ({
          task: name,
          match: schedule,
          // The job key merges the occurrences that were missed during downtime into one run.
          options: { backfillPeriod: DAY_MS, jobKey: name },
        })),
      ),
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }

  private async runQueuedJob(jobName: string): Promise<void> {
    try {
      await this.runJob(jobName);
    } catch (error) {
      this.logger.logError(error, 'job failed', { jobName });
      // The queue stores and logs this message, so it must not quote the original's SQL parameters.
      throw new Error(`job ${jobName} failed`);
    }
  }
}

import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { Pool } from 'pg';
import { AppLogger } from '../logging/app-logger.js';
import { DAY_MS } from '../time/durations.js';

const RESTART_DELAY_MS = 2000;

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
  private isShuttingDown = false;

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

  /** Rejects when the first start fails. A worker that stops later is restarted. */
  async startWorker(): Promise<void> {
    this.runner = await this.createRunner();
    void this.superviseRunner();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    await this.stopRunner();
  }

  /**
   * graphile-worker does not always survive a database outage: it stops when it cannot release a
   * job, and it caches a failed lookup of its task ids. Each failure therefore gets a new runner.
   */
  private async superviseRunner(): Promise<void> {
    while (!this.isShuttingDown) {
      try {
        this.runner ??= await this.createRunner();
        await Promise.race([this.runner.promise, once(this.runner.events, 'worker:getJob:error')]);
      } catch (error) {
        this.logger.logError(error, 'job worker failed');
      }
      // Stopping a runner while its connections are still failing releases one of them twice.
      await setTimeout(RESTART_DELAY_MS, undefined, { ref: false });
      await this.stopRunner();
    }
  }

  private async stopRunner(): Promise<void> {
    const { runner } = this;
    this.runner = undefined;
    try {
      await runner?.stop();
    } catch (error) {
      this.logger.logError(error, 'job worker had already stopped');
    }
  }

  private createRunner(): Promise<Runner> {
    const jobs = [...this.jobsByName.values()];
    return run({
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

  private async runQueuedJob(jobName: string): Promise<void> {
    try {
      await this.runJob(jobName);
      this.logger.pino.info({ jobName }, 'job completed');
    } catch (error) {
      this.logger.logError(error, 'job failed', { jobName });
      // The queue stores and logs this message, so it must not quote the original's SQL parameters.
      throw new Error(`job ${jobName} failed`);
    }
  }
}

import { Global, Module } from '@nestjs/common';
import { JobScheduler } from './job-scheduler.js';
import { PurgeJob } from './purge.job.js';
import { PurgeRepository } from './purge.repository.js';

@Global()
@Module({ providers: [JobScheduler, PurgeJob, PurgeRepository], exports: [JobScheduler] })
export class JobsModule {}

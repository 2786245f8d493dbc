import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.js';
import { MembershipsRepository } from './memberships.repository.js';
import { MembershipsService } from './memberships.service.js';
import { RateLimiter } from './rate-limiter.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Global()
@Module({
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    MembershipsRepository,
    MembershipsService,
    RateLimiter,
    SessionsRepository,
    SessionsService,
  ],
  exports: [MembershipsService, RateLimiter, SessionsService],
})
export class AccessModule {}

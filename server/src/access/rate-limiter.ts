import { isIPv6 } from 'node:net';
import { Injectable } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ProblemError } from '../http/problem.js';

const WINDOW_SECONDS = 3600;
const HOURLY_LIMITS = { codeRequestsByTarget: 5, codeRequestsByIp: 60, invalidInvitesByIp: 30 };

type LimitName = keyof typeof HOURLY_LIMITS;

/** One IPv6 subscriber holds a whole /64 network, so its addresses share a counter. */
export function toNetworkKey(ipAddress: string): string {
  if (!isIPv6(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}

/** Hourly counters in PostgreSQL, shared by all instances. Call it outside transactions. */
@Injectable()
export class RateLimiter {
  private readonly limiters: Record<LimitName, RateLimiterPostgres> = {
    codeRequestsByTarget: this.createLimiter('codeRequestsByTarget'),
    codeRequestsByIp: this.createLimiter('codeRequestsByIp'),
    invalidInvitesByIp: this.createLimiter('invalidInvitesByIp'),
  };

  constructor(private readonly pool: Pool) {}

  /** Counts one attempt for `key`, and throws 429 when it exceeds the limit. */
  async consumeAttempt(limitName: LimitName, key: string): Promise<void> {
    try {
      await this.limiters[limitName].consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ProblemError(
        'rate_limited',
        `${limitName} allows ${HOURLY_LIMITS[limitName]} attempts an hour`,
        {
          retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        },
      );
    }
  }

  async refundAttempt(limitName: LimitName, key: string): Promise<void> {
    await this.limiters[limitName].reward(key);
  }

  private createLimiter(limitName: LimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: limitName,
      points: HOURLY_LIMITS[limitName],
      duration: WINDOW_SECONDS,
    });
  }
}

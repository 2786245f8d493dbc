import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ProblemError } from '../http/problem.js';
import { Clock } from '../time/clock.js';
import { DAY_MS } from '../time/durations.js';
import type { SessionUser } from './principals.js';
import { type Session, SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTES = 32;
export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** Writing `lastUsedAt` at most daily keeps authentication to one read. */
const LAST_USED_PRECISION_MS = DAY_MS;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly clock: Clock,
  ) {}

  async createSession(userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await this.repository.insertSession(hashToken(token), userId, this.clock.getNow());
    return token;
  }

  /** With `businessId`, the same statement reads the user's membership there. */
  async authenticateToken(token: string | undefined, businessId?: string): Promise<Session> {
    const session = token
      ? await this.repository.findSession(hashToken(token), businessId)
      : undefined;
    const now = this.clock.getNow();
    const idleMs = session ? now.getTime() - session.lastUsedAt.getTime() : Infinity;
    if (!session || idleMs >= SESSION_IDLE_TIMEOUT_MS) {
      throw new ProblemError('unauthenticated', 'The bearer token is missing, revoked or expired');
    }
    if (idleMs >= LAST_USED_PRECISION_MS)
      await this.repository.updateLastUsedAt(session.tokenHash, now);
    return session;
  }

  async revokeSession(user: SessionUser): Promise<void> {
    await this.repository.deleteSession(user.tokenHash);
  }
}

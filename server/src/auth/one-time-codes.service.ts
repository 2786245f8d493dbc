import { createHmac, randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { LIMITS } from '../http/limits.js';
import { ProblemError } from '../http/problem.js';
import { Clock } from '../time/clock.js';
import { addMilliseconds, MINUTE_MS } from '../time/durations.js';
import type { Identity } from './identity.js';
import { OneTimeCodesRepository } from './one-time-codes.repository.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPT_COUNT = 5;

function createExpiredCodeError(): ProblemError {
  return new ProblemError('code_expired', 'target has no unused code that is still valid');
}

@Injectable()
export class OneTimeCodesService {
  constructor(
    private readonly repository: OneTimeCodesRepository,
    private readonly transactions: TransactionManager,
    private readonly config: Config,
    private readonly clock: Clock,
  ) {}

  hashTarget({ target }: Identity): string {
    return this.createKeyedHash(target);
  }

  /** Creates a code and invalidates the identity's previous one. */
  async issueCode(identity: Identity): Promise<string> {
    const code = String(randomInt(10 ** LIMITS.oneTimeCodeLength)).padStart(
      LIMITS.oneTimeCodeLength,
      '0',
    );
    await this.repository.replaceCode({
      targetHash: this.hashTarget(identity),
      codeHash: this.hashCode(identity, code),
      failedAttemptCount: 0,
      expiresAt: addMilliseconds(this.clock.getNow(), CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    return code;
  }

  /** Checks a code without consuming it. Call it outside transactions, so a failed attempt persists. */
  async checkCode(identity: Identity, code: string): Promise<void> {
    const targetHash = this.hashTarget(identity);
    const isMatch = await this.transactions.runInTransaction(async () => {
      const storedCode = await this.repository.lockCode(targetHash);
      if (!storedCode || storedCode.expiresAt <= this.clock.getNow())
        throw createExpiredCodeError();
      if (storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
        throw new ProblemError(
          'code_locked',
          `code is locked after ${MAX_FAILED_ATTEMPT_COUNT} failed attempts`,
        );
      }
      if (storedCode.codeHash === this.hashCode(identity, code)) return true;
      await this.repository.incrementFailedAttemptCount(targetHash);
      return false;
    });
    if (!isMatch)
      throw new ProblemError('code_invalid', 'code does not match the one sent to target');
  }

  /** Deletes a checked code. Of several concurrent calls, only one succeeds. */
  async consumeCode(identity: Identity, code: string): Promise<void> {
    const isDeleted = await this.repository.deleteCode(
      this.hashTarget(identity),
      this.hashCode(identity, code),
    );
    if (!isDeleted) throw createExpiredCodeError();
  }

  private hashCode({ target }: Identity, code: string): string {
    return this.createKeyedHash(`${target}:${code}`);
  }

  private createKeyedHash(text: string): string {
    return createHmac('sha256', this.config.authCodeSecret).update(text).digest('base64url');
  }
}

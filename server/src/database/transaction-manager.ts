import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable } from '@nestjs/common';
import { Pool, type PoolClient } from 'pg';
import { AppLogger } from '../logging/app-logger.js';

type CommitCallback = () => void | Promise<void>;

interface Transaction {
  client: PoolClient;
  commitCallbacks: CommitCallback[];
}

@Injectable()
export class TransactionManager {
  private readonly storage = new AsyncLocalStorage<Transaction>();

  constructor(
    private readonly pool: Pool,
    private readonly logger: AppLogger,
  ) {}

  /** Returns the current transaction's connection, or the pool outside a transaction. */
  getClient(): Pool | PoolClient {
    return this.storage.getStore()?.client ?? this.pool;
  }

  /** Runs every query of `callback` in one transaction. A nested call joins the outer one. */
  async runInTransaction<Result>(callback: () => Promise<Result>): Promise<Result> {
    if (this.storage.getStore()) return callback();

    const transaction: Transaction = { client: await this.pool.connect(), commitCallbacks: [] };
    let result: Result;
    try {
      await transaction.client.query('BEGIN');
      result = await this.storage.run(transaction, callback);
      await transaction.client.query('COMMIT');
    } catch (error) {
      await this.rollBackAndRelease(transaction.client);
      throw error;
    }
    transaction.client.release();
    for (const commitCallback of transaction.commitCallbacks) void this.runDetached(commitCallback);
    return result;
  }

  /** Defers a side effect until the commit. It is not awaited, and its failure is only logged. */
  runAfterCommit(callback: CommitCallback): void {
    const transaction = this.storage.getStore();
    if (transaction) transaction.commitCallbacks.push(callback);
    else void this.runDetached(callback);
  }

  private async rollBackAndRelease(client: PoolClient): Promise<void> {
    try {
      await client.query('ROLLBACK');
      client.release();
    } catch {
      const shouldDestroyConnection = true;
      client.release(shouldDestroyConnection);
    }
  }

  private async runDetached(callback: CommitCallback): Promise<void> {
    try {
      await callback();
    } catch (error) {
      this.logger.logError(error, 'commit callback failed');
    }
  }
}

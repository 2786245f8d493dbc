import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Client, Pool, type QueryResult } from 'pg';
import { Config } from '../config/config.js';
import { AppLogger } from '../logging/app-logger.js';

/**
 * The part of `Pool` that the socket.io adapter uses. The adapter never releases a LISTEN
 * connection that was lost, which would leak one pool slot per database restart, so `connect`
 * opens that connection outside the shared pool.
 */
@Injectable()
export class FanOutPool implements OnApplicationShutdown {
  private listener?: Client;
  private isClosed = false;

  constructor(
    private readonly pool: Pool,
    private readonly config: Config,
    private readonly logger: AppLogger,
  ) {}

  query(text: string, values?: unknown[]): Promise<QueryResult> {
    return this.pool.query(text, values);
  }

  async connect(): Promise<Client & { release: () => void }> {
    // The adapter retries a rejection forever. A pending promise ends that loop.
    if (this.isClosed) return new Promise(() => undefined);

    const listener = new Client({ connectionString: this.config.databaseUrl, keepAlive: true });
    listener.on('error', (error) =>
      this.logger.logError(error, 'socket fan-out connection failed'),
    );
    this.listener = listener;
    await listener.connect();
    return Object.assign(listener, { release: () => void listener.end() });
  }

  async onApplicationShutdown(): Promise<void> {
    this.isClosed = true;
    await this.listener?.end();
  }
}

import { AsyncLocalStorage } from 'node:async_hooks';
import type { LoggerService } from '@nestjs/common';
import { type DestinationStream, type Level, type Logger, pino } from 'pino';
import { unwrapQueryError } from '../database/database-errors.js';

/** Omits `message`: SQL, SMTP and gateway errors quote parameters, addresses and codes in it. */
function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const { code, constraint } = cause as { code?: string; constraint?: string };
  const stackFrames = cause.stack?.slice(cause.stack.indexOf(cause.message) + cause.message.length);
  return { type: cause.constructor.name, code, constraint, stack: stackFrames };
}

export class AppLogger implements LoggerService {
  readonly pino: Logger;
  private readonly requestIds = new AsyncLocalStorage<string>();

  constructor(level: Level, destination?: DestinationStream) {
    // At trace level, @fastify/multipart logs the request's headers inside `busboyOptions`.
    this.pino = pino(
      { level, serializers: { err: serializeError }, redact: ['busboyOptions'] },
      destination,
    );
  }

  /** Adds `requestId` to the entry of every `logError` call that `callback` leads to. */
  runWithRequestId(requestId: string, callback: () => void): void {
    this.requestIds.run(requestId, callback);
  }

  logError(error: unknown, message: string, fields: object = {}): void {
    this.pino.error({ ...fields, reqId: this.requestIds.getStore(), err: error }, message);
  }

  /** For a connection, which outlives the request that happened to open it. */
  logConnectionError(error: unknown, message: string): void {
    this.pino.error({ err: error }, message);
  }

  log(message: string): void {
    this.pino.debug(message);
  }

  warn(message: string): void {
    this.pino.warn(message);
  }

  error(message: unknown): void {
    if (typeof message === 'string') this.pino.error(message);
    else this.logError(message, 'framework error');
  }
}

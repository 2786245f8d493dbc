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

  constructor(level: Level, destination?: DestinationStream) {
    this.pino = pino({ level, serializers: { err: serializeError } }, destination);
  }

  logError(error: unknown, message: string, fields: object = {}): void {
    this.pino.error({ ...fields, err: error }, message);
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

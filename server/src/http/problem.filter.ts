import { STATUS_CODES } from 'node:http';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyError, FastifyReply } from 'fastify';
import { isDatabaseUnavailable } from '../database/database-errors.js';
import { PROBLEM_STATUSES } from './problem-codes.js';
import { type Problem, ProblemError } from './problem.js';

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isDatabaseUnavailable(error))
    return new ProblemError('service_unavailable', 'The database is unavailable');

  const { message, statusCode = 500 } = error as FastifyError;
  const status = error instanceof HttpException ? error.getStatus() : statusCode;
  if (status === 404) return new ProblemError('not_found', 'No route matches the method and path');
  if (status === 413) return new ProblemError('payload_too_large', message);
  if (status < 500) return new ProblemError('invalid_input', message);
  return new ProblemError('internal_error', 'The request failed unexpectedly');
}

export function sendProblem(error: unknown, reply: FastifyReply): void {
  const { code, message, extensions } = toProblemError(error);
  const status = PROBLEM_STATUSES[code];
  if (status >= 500) reply.log.error({ err: error, code }, 'request failed');
  if (extensions.retryAfterSeconds) reply.header('Retry-After', extensions.retryAfterSeconds);

  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    ...extensions,
  };
  reply.status(status).type('application/problem+json').send(problem);
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendProblem(error, host.switchToHttp().getResponse<FastifyReply>());
  }
}

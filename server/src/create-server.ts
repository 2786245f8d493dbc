import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import helmet from 'helmet';
import { z } from 'zod';
import { AppModule, type ServerDependencies } from './app.module.js';
import type { Config } from './config/config.js';
import { LIMITS } from './http/limits.js';
import { ProblemFilter, sendProblem } from './http/problem.filter.js';
import { createInvalidInputError } from './http/problem.js';

const MAX_REPORTED_ISSUE_COUNT = 20;
/** The time that a client has to send a whole request, an upload included. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Logs the route's pattern instead of its URL, which can hold ids and search text. */
function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const { method, routeOptions } = request;
  request.log.info(
    {
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
  done();
}

// Photos are loaded by the app, whose origin is never this server's.
const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });

/** @fastify/helmet would build the same middleware again for every request. */
function addSecurityHeaders(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  setSecurityHeaders(request.raw, reply.raw, done);
}

function addResponseHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  _payload: unknown,
  done: () => void,
): void {
  reply.header('X-Request-Id', request.id);
  if (!reply.hasHeader('Cache-Control')) reply.header('Cache-Control', 'no-store');
  // A connection that was busy when shutdown began would otherwise delay it by its idle timeout.
  if (!request.server.server.listening) reply.header('Connection', 'close');
  done();
}

function toTrustProxyOption({ trustProxy }: Config): FastifyServerOptions['trustProxy'] {
  return typeof trustProxy === 'number' ? (_address, hop) => hop < trustProxy : trustProxy;
}

/** Parsing removes every field that `schema` does not declare. */
function compileSerializer({ schema }: { schema: z.ZodType }): (body: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (body) => JSON.stringify(compiledSchema.parse(body));
}

function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) =>
      createInvalidInputError(
        (issues as z.core.$ZodIssue[])
          .slice(0, MAX_REPORTED_ISSUE_COUNT)
          .map(({ path, message }) => ({ path: path.join('.'), message })),
      ),
  });
}

/** Builds the HTTP and socket server. The caller listens, and starts the job worker. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<NestFastifyApplication> {
  const { config, logger } = dependencies;
  const adapter = new FastifyAdapter({
    loggerInstance: logger.pino,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: toTrustProxyOption(config),
    // A request that reaches an open connection during shutdown is served, not refused.
    return503OnClosing: false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (error: Error, _request: FastifyRequest, reply: FastifyReply) =>
      sendProblem(error, reply),
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(dependencies),
    adapter,
    { logger, abortOnError: false },
  );

  adapter
    .getInstance()
    .setSerializerCompiler(compileSerializer)
    .addHook('onRequest', addSecurityHeaders)
    // An earlier hook would lose the context while the body is read.
    .addHook('preHandler', (request, _reply, done) => logger.runWithRequestId(request.id, done))
    .addHook('onSend', addResponseHeaders)
    .addHook('onResponse', logResponse);
  await app.register(multipart);
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ProblemFilter());
  return app;
}

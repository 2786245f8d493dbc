import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { AppModule } from '../app.module.js';
import { createOpenApiDocument } from '../http/openapi.js';
import { AppLogger } from '../logging/app-logger.js';
import { SystemClock } from '../time/clock.js';

// Preview mode instantiates no provider, so it reads no configuration and needs no database.
const config = {
  databaseUrl: '',
  port: 0,
  publicUrl: '',
  authCodeSecret: '',
  smtpUrl: '',
  mailFrom: '',
};
const rootModule = AppModule.forRoot({
  config,
  clock: new SystemClock(),
  logger: new AppLogger('warn'),
});
const app = await NestFactory.create(rootModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});

await writeFile('openapi.json', `${JSON.stringify(createOpenApiDocument(app), null, 2)}\n`);

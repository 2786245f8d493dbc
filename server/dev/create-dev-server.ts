import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { ServerDependencies } from '../src/app.module.js';
import { createServer } from '../src/create-server.js';
import { AppLogger } from '../src/logging/app-logger.js';
import { AdjustableClock } from './adjustable-clock.js';
import { FakePushSender, FakeSmsSender } from './fake-senders.js';
import { startLocalSmtpServer } from './local-smtp-server.js';
import { Outbox } from './outbox.js';

export interface DevServer {
  app: NestFastifyApplication;
  clock: AdjustableClock;
  outbox: Outbox;
  close: () => Promise<void>;
}

export interface DevServerOptions extends Partial<
  Pick<ServerDependencies, 'logger' | 'smsSender' | 'pushSender'>
> {
  databaseUrl: string;
  outbox?: Outbox;
  smtpUrl?: string;
}

/** Builds the production server with stand-ins for the clock, mail, SMS and push. */
export async function createDevServer({
  databaseUrl,
  outbox = new Outbox(),
  smtpUrl,
  ...overrides
}: DevServerOptions): Promise<DevServer> {
  const smtpServer = await startLocalSmtpServer(outbox);
  const clock = new AdjustableClock();
  const app = await createServer({
    config: {
      databaseUrl,
      port: 0,
      // Photo URLs are then relative, so they work from both a phone and the browser preview.
      publicUrl: '',
      authCodeSecret: 'development-only-secret',
      smtpUrl: smtpUrl ?? smtpServer.url,
      mailFrom: 'Tenora <hello@tenora.example>',
    },
    clock,
    logger: new AppLogger('warn'),
    smsSender: new FakeSmsSender(outbox),
    pushSender: new FakePushSender(outbox),
    ...overrides,
  });

  async function close(): Promise<void> {
    await app.close();
    await smtpServer.close();
  }
  return { app, clock, outbox, close };
}

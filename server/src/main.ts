import { destination } from 'pino';
import { GatewaySmsSender } from './auth/sms-sender.js';
import { runCommand } from './commands/run-command.js';
import { loadConfig } from './config/config.js';
import { createServer } from './create-server.js';
import { assertMigrated } from './database/migrate-database.js';
import { JobScheduler } from './jobs/job-scheduler.js';
import { AppLogger } from './logging/app-logger.js';
import { SystemClock } from './time/clock.js';

/** Log lines are written in batches, at least every 200 ms and at exit. */
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 200 };

await runCommand(async () => {
  const config = loadConfig(process.env);
  await assertMigrated(config.databaseUrl);

  const logger = new AppLogger('info', destination(LOG_BUFFER_OPTIONS));
  const app = await createServer({
    config,
    logger,
    clock: new SystemClock(),
    smsSender: config.smsGatewayUrl ? new GatewaySmsSender(config.smsGatewayUrl) : undefined,
  });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.port, config.host ?? '0.0.0.0');
  await app.get(JobScheduler).startWorker();
  logger.pino.info({ url: await app.getUrl() }, 'server started');
});

import { GatewaySmsSender } from './auth/sms-sender.js';
import { loadConfig } from './config/config.js';
import { createServer } from './create-server.js';
import { JobScheduler } from './jobs/job-scheduler.js';
import { AppLogger } from './logging/app-logger.js';
import { SystemClock } from './time/clock.js';

const config = loadConfig(process.env);
const logger = new AppLogger('info');
const app = await createServer({
  config,
  logger,
  clock: new SystemClock(),
  smsSender: config.smsGatewayUrl ? new GatewaySmsSender(config.smsGatewayUrl) : undefined,
});

app.enableShutdownHooks(['SIGTERM', 'SIGINT']);
await app.listen(config.port, '0.0.0.0');
await app.get(JobScheduler).startWorker();

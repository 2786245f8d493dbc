import { readFileSync } from 'node:fs';
import { JobScheduler } from '../src/jobs/job-scheduler.js';
import { createDevServer } from './create-dev-server.js';

// One server process of the fault-injection test, which forks it with an IPC channel.

const [databaseUrl, clockFilePath] = process.argv.slice(2);
if (!databaseUrl || !clockFilePath)
  throw new Error('The arguments must be databaseUrl and clockFilePath');
process.on('disconnect', () => process.exit(1));

const { app, clock } = await createDevServer({ databaseUrl });
// A file keeps the time equal on every instance, also across restarts.
app
  .getHttpAdapter()
  .getInstance()
  .addHook('onRequest', (_request, _reply, done) => {
    clock.setNow(readFileSync(clockFilePath, 'utf8'));
    done();
  });
await app.listen(0, '127.0.0.1');
await app.get(JobScheduler).startWorker();
process.send?.(await app.getUrl());

import { IdentitiesRepository } from '../src/auth/identities.repository.js';
import { JobScheduler } from '../src/jobs/job-scheduler.js';
import { createDevServer } from './create-dev-server.js';
import { getDevDatabaseUrl } from './databases.js';
import { createOperatorInvite } from './dev-accounts.js';
import { registerDevRoutes } from './dev-routes.js';
import { DEMO_LOGINS } from './demo/demo-logins.js';
import { getDemoNow } from './demo/demo-now.js';
import { Outbox } from './outbox.js';

const port = Number(process.env.PORT ?? 3000);
const outbox = new Outbox(({ channel, recipient, body }) =>
  console.log(`[${channel}] ${recipient}: ${body}`),
);
const server = await createDevServer({ databaseUrl: getDevDatabaseUrl(), outbox });
server.clock.setNow(getDemoNow());

// The browser preview is served from another port of this machine.
server.app.enableCors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  methods: '*',
  maxAge: 7200,
});
server.app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
await registerDevRoutes(server);
await server.app.listen(port, '0.0.0.0');
await server.app.get(JobScheduler).startWorker();

console.log(`
Tenora API: http://localhost:${port}
Unused invite code: ${await createOperatorInvite(server.app)}
`);

const demoIdentity = { kind: 'email', target: DEMO_LOGINS.owner.target } as const;
if (await server.app.get(IdentitiesRepository).findUserId(demoIdentity)) {
  console.log(`Test logins (choose "Sign in"; the one-time code is printed here):
${Object.values(DEMO_LOGINS)
  .map(({ target, description }) => `  ${target.padEnd(24)}${description}`)
  .join('\n')}
`);
}

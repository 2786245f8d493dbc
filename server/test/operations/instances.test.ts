import { describe, expect, it, vi } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { JobScheduler } from '../../src/jobs/job-scheduler.js';
import { createBusinessAndCustomer, createUniqueEmail } from '../support/fixtures.js';
import { startInstance, WAIT_OPTIONS } from '../support/instances.js';
import { createChargeFixture } from '../support/loyalty-fixtures.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';
import { connectSocket, joinRoom, waitForEvent } from '../support/test-socket.js';

const server = useTestServer();

describe('two instances on one database', () => {
  it('delivers a payment on one to a socket on the other', async () => {
    const otherInstance = await startInstance({ databaseUrl: server.databaseUrl });
    const { business, customer } = await createBusinessAndCustomer(server);
    const charge = await createChargeFixture(business, 2500);
    const socket = await connectSocket(otherInstance, business.owner.token);
    await joinRoom(socket, `charge:${charge.id}`);
    const event = waitForEvent(socket, 'charge:paid');

    await requireBody(customer.api.post(`/charges/${charge.id}/pay`));

    expect(await event).toEqual({ chargeId: charge.id });
  });

  it('shares rate limits', async () => {
    const otherInstance = await startInstance({ databaseUrl: server.databaseUrl });
    const email = createUniqueEmail();
    const statuses = [];

    for (const instance of [server, server, server, otherInstance, otherInstance, otherInstance]) {
      statuses.push(
        (await createAnonymousClient(instance).post('/auth/request', { email })).status,
      );
    }

    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });

  it('runs a missed occurrence of a job once', async () => {
    const run = vi.fn(async () => undefined);
    const schedulers: JobScheduler[] = [];
    for (let index = 0; index < 2; index++) {
      const scheduler = (await startInstance({ databaseUrl: server.databaseUrl })).app.get(
        JobScheduler,
      );
      scheduler.registerJob({
        name: 'count_runs',
        schedule: `0 ${(new Date().getUTCHours() + 12) % 24} * * *`,
        run,
      });
      schedulers.push(scheduler);
    }
    // The queue backfills only the jobs that it has known since before the occurrence.
    await server.database
      .execute(`INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since)
      VALUES ('count_runs', now() - interval '2 days')`);

    await Promise.all(schedulers.map((scheduler) => scheduler.startWorker()));
    await vi.waitFor(async () => {
      expect(run).toHaveBeenCalled();
      expect((await server.database.execute('SELECT FROM graphile_worker.jobs')).rowCount).toBe(0);
    }, WAIT_OPTIONS);

    expect(run).toHaveBeenCalledOnce();
  });
});

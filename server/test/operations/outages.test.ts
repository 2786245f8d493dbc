import { describe, expect, it, vi } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { GatewaySmsSender } from '../../src/auth/sms-sender.js';
import { JobScheduler } from '../../src/jobs/job-scheduler.js';
import { RealtimeGateway } from '../../src/realtime/realtime.gateway.js';
import {
  createBusinessAndCustomer,
  createUniqueEmail,
  createUserFixture,
} from '../support/fixtures.js';
import {
  startFailingSmtpServer,
  startInstance,
  startSmsGateway,
  WAIT_OPTIONS,
} from '../support/instances.js';
import { createChargeFixture } from '../support/loyalty-fixtures.js';
import { startDatabaseProxy } from '../support/tcp-proxy.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';

const server = useTestServer();

async function startProxiedInstance() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await startInstance({ databaseUrl: proxy.databaseUrl });
  return { proxy, instance };
}

describe('a database outage', () => {
  it('gives 503 from the health check until the database is back', async () => {
    const { proxy, instance } = await startProxiedInstance();
    const client = createAnonymousClient(instance);

    proxy.startOutage();
    const responseDuringOutage = await client.get('/health');
    proxy.endOutage();

    expect(responseDuringOutage).toMatchObject({
      status: 503,
      body: { code: 'service_unavailable' },
    });
    expect((await client.get('/health')).status).toBe(200);
  });

  it('refuses a payment with 503 and accepts its retry afterwards', async () => {
    const { proxy, instance } = await startProxiedInstance();
    const { business, customer } = await createBusinessAndCustomer(instance);
    const charge = await createChargeFixture(business, 2500);

    proxy.startOutage();
    const { status } = await customer.api.post(`/charges/${charge.id}/pay`);
    proxy.endOutage();

    expect(status).toBe(503);
    expect(await requireBody(customer.api.post(`/charges/${charge.id}/pay`))).toMatchObject({
      outcome: 'visit_added',
      card: { count: 1 },
    });
  });

  it('resumes events from other instances', async () => {
    const { proxy, instance } = await startProxiedInstance();
    const user = await createUserFixture(server);
    const handlePush = vi.fn();
    (await connectSocket(instance, user.token)).on('push', handlePush);

    proxy.startOutage();
    proxy.endOutage();

    await vi.waitFor(() => {
      server.app
        .get(RealtimeGateway)
        .emitAfterCommit([`user:${user.id}`], 'push', { title: 'Hi', body: '' });
      expect(handlePush).toHaveBeenCalledWith({ title: 'Hi', body: '' });
    }, WAIT_OPTIONS);
  });

  it('resumes jobs', async () => {
    const { proxy, instance } = await startProxiedInstance();
    await instance.app.get(JobScheduler).startWorker();

    proxy.startOutage();
    await server.database.execute("SELECT graphile_worker.add_job('expire_cards')");
    proxy.endOutage();

    await vi.waitFor(() => {
      expect(instance.logEntries).toContainEqual(
        expect.objectContaining({ msg: 'job completed', jobName: 'expire_cards' }),
      );
    }, WAIT_OPTIONS);
  });
});

describe('a failing provider', () => {
  it('gives code_delivery_failed when SMTP refuses', async () => {
    const instance = await startInstance({
      databaseUrl: server.databaseUrl,
      smtpUrl: await startFailingSmtpServer(),
    });

    const response = await createAnonymousClient(instance).post('/auth/request', {
      email: createUniqueEmail(),
    });

    expect(response).toMatchObject({ status: 502, body: { code: 'code_delivery_failed' } });
  });

  it('is logged with the id of the request that called it', async () => {
    const instance = await startInstance({
      databaseUrl: server.databaseUrl,
      smtpUrl: await startFailingSmtpServer(),
    });

    const { headers } = await createAnonymousClient(instance).post('/auth/request', {
      email: createUniqueEmail(),
    });

    expect(instance.logEntries).toContainEqual(
      expect.objectContaining({ msg: 'code delivery failed', reqId: headers['x-request-id'] }),
    );
  });

  it('gives code_delivery_failed when the SMS gateway answers 500', async () => {
    const gateway = await startSmsGateway((response) => response.writeHead(500).end());
    const instance = await startInstance({
      databaseUrl: server.databaseUrl,
      smsSender: new GatewaySmsSender(gateway.url),
    });

    const response = await createAnonymousClient(instance).post('/auth/request', {
      phone: '+12125550142',
    });

    expect(response).toMatchObject({ status: 502, body: { code: 'code_delivery_failed' } });
  });
});

import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { DEMO_LOGINS } from '../../dev/demo/demo-logins.js';
import { LOAD_MARKER_TABLE, loadDemoDataOnce } from '../../dev/demo/load-demo-data.js';
import { signInWithoutCode } from '../../dev/dev-accounts.js';
import { charges } from '../../src/database/tables/loyalty.js';
import { createAnonymousClient, DEFAULT_NOW, useTestServer } from '../support/test-server.js';

const LOAD_TIMEOUT_MS = 180_000;

const server = useTestServer();

beforeAll(() => loadDemoDataOnce(server.databaseUrl, new Date(DEFAULT_NOW)), LOAD_TIMEOUT_MS);

async function getAs(login: keyof typeof DEMO_LOGINS, url: string, query = {}) {
  const { api } = await signInWithoutCode(server.app, { target: DEMO_LOGINS[login].target });
  return requireBody(api.get(url, query));
}

async function getFromNorthside(path: string, query = {}) {
  const { memberships } = await getAs('owner', '/me');
  return getAs('owner', `/businesses/${memberships[0].businessId}/${path}`, query);
}

describe('the demo data', () => {
  it('gives the customer cards at 9/10 and 3/10, one reward and an expired card', async () => {
    expect((await getAs('customer', '/cards')).items).toMatchObject([
      { business: { name: 'Northside Barbers' }, count: 9, rewards: [] },
      { business: { name: 'Maison Lumi' }, count: 2, rewards: [{ capCents: 4800 }] },
      { business: { name: 'Stillwater Spa' }, count: 3, rewards: [] },
      { business: { name: 'Greenpoint Dental' }, count: 1 },
      { business: { name: 'Ember Nail Studio' }, status: 'expired' },
    ]);
  });

  it('has 12 businesses in all 8 categories', async () => {
    const { items } = await getAs('customer', '/businesses');

    expect([items.length, new Set(items.map(({ category }) => category)).size]).toEqual([12, 8]);
  });

  it("fills today's agenda", async () => {
    const { bookings } = await getFromNorthside('agenda', { startDate: '2027-02-01' });

    expect(bookings).toHaveLength(28);
  });

  it('gives the barbershop rewards to redeem', async () => {
    expect((await getFromNorthside('rewards')).items.length).toBeGreaterThan(2);
  });

  it('has a member who can only charge', async () => {
    expect((await getAs('cashier', '/me')).memberships).toMatchObject([
      { permissions: ['charge'] },
    ]);
  });

  it('has used the invite ABCD2345', async () => {
    const response = await createAnonymousClient(server).post('/invites/redeem', {
      code: 'ABCD2345',
    });

    expect(response.body.code).toBe('invite_invalid');
  });
});

describe('a second load', () => {
  it('adds nothing', async () => {
    const chargeCount = await server.database.$count(charges);

    await loadDemoDataOnce(server.databaseUrl);

    expect(await server.database.$count(charges)).toBe(chargeCount);
  });

  it('reports that the first was interrupted', async () => {
    const markerTable = sql.identifier(LOAD_MARKER_TABLE);
    await server.database.execute(sql`CREATE TABLE ${markerTable} ()`);
    onTestFinished(async () => {
      await server.database.execute(sql`DROP TABLE ${markerTable}`);
    });

    await expect(loadDemoDataOnce(server.databaseUrl)).rejects.toThrow('is incomplete');
  });
});

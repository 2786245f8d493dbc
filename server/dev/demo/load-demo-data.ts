import { randomUUID } from 'node:crypto';
import { Database } from '../../src/database/database.js';
import { users } from '../../src/database/tables/users.js';
import { DAY_MS } from '../../src/time/durations.js';
import { requireBody } from '../api-client.js';
import { createDevServer, type DevServer } from '../create-dev-server.js';
import { signInWithoutCode } from '../dev-accounts.js';
import { DEMO_LOGINS } from './demo-logins.js';

const DEMO_BUSINESSES = [
  { name: 'Northside Barbers', category: 'barber', visitCount: 9 },
  { name: 'Maison Lumi', category: 'salon', visitCount: 12 },
  { name: 'Stillwater Spa', category: 'spa', visitCount: 3 },
];

async function loadDemoData({ app, clock }: DevServer): Promise<void> {
  const customer = await signInWithoutCode(app, { ...DEMO_LOGINS.customer, role: 'customer' });
  for (const [index, { name, category, visitCount }] of DEMO_BUSINESSES.entries()) {
    const login =
      index === 0
        ? DEMO_LOGINS.owner
        : { target: `owner${index}@tenora.example`, name: 'Ana Lumi' };
    const owner = await signInWithoutCode(app, { ...login, role: 'owner' });
    const businessId = randomUUID();
    const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      open: '09:00',
      close: '19:00',
    }));
    const services = [{ name: 'Classic cut', priceCents: 2800, minutes: 30 }];
    await requireBody(
      owner.api.post('/businesses', {
        id: businessId,
        name,
        category,
        address: '12 Bedford Ave',
        lat: 40.72,
        lng: -73.95,
        hours,
        services,
      }),
    );
    for (let daysAgo = visitCount * 7; daysAgo > 0; daysAgo -= 7) {
      clock.setNow(new Date(Date.now() - daysAgo * DAY_MS));
      const id = randomUUID();
      await requireBody(owner.api.post('/charges', { id, businessId, subtotalCents: 2800 }));
      await requireBody(customer.api.post(`/charges/${id}/pay`));
    }
    clock.setNow(undefined);
  }
}

/** Loads the demo data through the API's own routes, unless the database already has users. */
export async function loadDemoDataOnce(databaseUrl: string): Promise<void> {
  const server = await createDevServer({ databaseUrl });
  await server.app.init();
  try {
    if ((await server.app.get(Database).$count(users)) === 0) await loadDemoData(server);
  } finally {
    await server.close();
  }
}

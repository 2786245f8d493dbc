import { expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  buildBusinessRequest,
  createBusinessFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('makes the caller its owner, with every permission', async () => {
  const { owner } = await createBusinessFixture(server);

  const { memberships } = await requireBody(owner.api.get('/me'));

  expect(memberships).toMatchObject([
    { isOwner: true, permissions: ['charge', 'agenda', 'clients', 'sales', 'notes', 'team'] },
  ]);
});

it('derives the time zone from the pin', async () => {
  expect((await createBusinessFixture(server, { lat: 40.42, lng: -3.7 })).timeZone).toBe(
    'Europe/Madrid',
  );
});

it('prefers an explicit time zone', async () => {
  expect((await createBusinessFixture(server, { timeZone: 'America/Chicago' })).timeZone).toBe(
    'America/Chicago',
  );
});

it('merges overlapping and touching hours, and keeps split and overnight hours', async () => {
  const hours = [
    { weekday: 5, open: '20:00', close: '02:00' },
    { weekday: 1, open: '14:00', close: '18:00' },
    { weekday: 1, open: '09:00', close: '12:00' },
    { weekday: 1, open: '11:00', close: '13:00' },
    { weekday: 5, open: '18:00', close: '20:00' },
  ];

  const business = await createBusinessFixture(server, { hours });

  expect(business.hours).toEqual([
    { weekday: 1, open: '09:00', close: '13:00' },
    { weekday: 1, open: '14:00', close: '18:00' },
    { weekday: 5, open: '18:00', close: '02:00' },
  ]);
});

it.each([
  [{ hours: [{ weekday: 1, open: '09:10', close: '18:00' }] }, 'hours.0.open'],
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ lat: 91 }, 'lat'],
  [{ services: [{ name: 'Cut', priceCents: 12.5, minutes: 30 }] }, 'services.0.priceCents'],
])('names the invalid field of %j', async (overrides, expectedPath) => {
  const { api } = await createUserFixture(server);

  const response = await api.post('/businesses', buildBusinessRequest(overrides));

  expect(response).toMatchObject({ status: 400, body: { errors: [{ path: expectedPath }] } });
});

it('returns the existing business when the request is repeated', async () => {
  const { api } = await createUserFixture(server);
  const request = buildBusinessRequest();

  const [first, second] = await Promise.all([
    api.post('/businesses', request),
    api.post('/businesses', request),
  ]);

  expect(second.body).toEqual(first.body);
});

it('refuses the same id with other content', async () => {
  const { id, owner } = await createBusinessFixture(server);

  const response = await owner.api.post('/businesses', buildBusinessRequest({ id, name: 'Other' }));

  expect(response.body.code).toBe('id_conflict');
});

it('refuses an account without a name', async () => {
  const { api } = await createUserFixture(server, { name: undefined });

  expect((await api.post('/businesses', buildBusinessRequest())).body.code).toBe('name_required');
});

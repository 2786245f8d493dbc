import { describe, expect, it } from 'vitest';
import { requestBooking } from '../support/booking-fixtures.js';
import {
  buildBusinessRequest,
  createBusinessAndCustomer,
  createBusinessFixture,
  createUserFixture,
} from '../support/fixtures.js';
import { requestCharge } from '../support/loyalty-fixtures.js';
import { createJpegImage } from '../support/photo-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function buildServices(count: number) {
  return Array.from({ length: count }, (_value, index) => ({
    name: `Service ${index}`,
    priceCents: 1000,
    minutes: 15,
  }));
}

describe('a new business', () => {
  it.each([
    ['a name of 100 characters', { name: 'a'.repeat(100) }, 200],
    ['a name of 101 characters', { name: 'a'.repeat(101) }, 400],
    ['an address of 300 characters', { address: 'a'.repeat(300) }, 200],
    ['an address of 301 characters', { address: 'a'.repeat(301) }, 400],
    ['200 services', { services: buildServices(200) }, 200],
    ['201 services', { services: buildServices(201) }, 400],
  ])('with %s', async (_description, fields, expectedStatus) => {
    const { api } = await createUserFixture(server);

    expect((await api.post('/businesses', buildBusinessRequest(fields))).status).toBe(
      expectedStatus,
    );
  });
});

it.each([
  [10, 200],
  [11, 400],
])('answers a booking of %d services with %d', async (serviceCount, expectedStatus) => {
  const scenario = await createBusinessAndCustomer(server, {
    services: buildServices(serviceCount),
  });
  const serviceIds = scenario.business.services.map(({ id }) => id);

  expect((await requestBooking(scenario, { serviceIds })).status).toBe(expectedStatus);
});

it('accepts a charge of $10,000', async () => {
  expect((await requestCharge(await createBusinessFixture(server), 1_000_000)).status).toBe(200);
});

it.each([
  ['100', 200],
  ['101', 400],
])('answers a page size of %s with %d', async (limit, expectedStatus) => {
  const { api } = await createUserFixture(server);

  expect((await api.get('/bookings', { limit })).status).toBe(expectedStatus);
});

it('accepts an availability range of 92 days', async () => {
  const { business, customer } = await createBusinessAndCustomer(server);

  const { body } = await customer.api.get(`/businesses/${business.id}/availability`, {
    serviceIds: business.serviceIds.cut,
    startDate: '2027-02-01',
    endDate: '2027-05-03',
  });

  expect(body.items).toHaveLength(92);
});

it.each([
  [5000, 200],
  [5001, 422],
])('answers a photo of 10,000 by %d pixels with %d', async (height, expectedStatus) => {
  const { api } = await createUserFixture(server);
  const photo = await createJpegImage(10_000, height).toBuffer();

  expect((await api.uploadFile('PUT', '/me/photo', photo)).status).toBe(expectedStatus);
});

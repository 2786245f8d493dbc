import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { countStatuses } from '../support/count-statuses.js';
import { type BusinessFixture, createBusinessFixture } from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const SHAVE = { name: 'Shave', priceCents: 2000, minutes: 20 };

function createService({ id, owner }: BusinessFixture, fields: object = {}) {
  return owner.api.post(`/businesses/${id}/services`, { id: randomUUID(), ...SHAVE, ...fields });
}

function updateService({ id, owner }: BusinessFixture, serviceId: string, changes: object) {
  return owner.api.patch(`/businesses/${id}/services/${serviceId}`, changes);
}

function reorderServices({ id, owner }: BusinessFixture, serviceIds: string[]) {
  return owner.api.put(`/businesses/${id}/services/order`, { serviceIds });
}

describe('adding', () => {
  it('appends the service to the menu', async () => {
    const { body } = await createService(await createBusinessFixture(server));

    expect(body.services[3]).toMatchObject({ ...SHAVE, active: true });
  });

  it('adds one service when the request is repeated', async () => {
    const business = await createBusinessFixture(server);
    const id = randomUUID();
    await createService(business, { id });

    expect((await createService(business, { id })).body.services).toHaveLength(4);
  });

  it('refuses the same id with other content', async () => {
    const business = await createBusinessFixture(server);
    const id = randomUUID();
    await createService(business, { id });

    expect((await createService(business, { id, minutes: 25 })).body.code).toBe('id_conflict');
  });

  it("refuses the id of another business's service", async () => {
    const { serviceIds } = await createBusinessFixture(server);

    const { body } = await createService(await createBusinessFixture(server), {
      id: serviceIds.cut,
    });

    expect(body.code).toBe('id_conflict');
  });

  it('stops at 200 services under concurrent requests', async () => {
    const business = await createBusinessFixture(server, { services: Array(199).fill(SHAVE) });

    const responses = await Promise.all([1, 2, 3].map(() => createService(business)));

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 2 });
  });
});

describe('editing', () => {
  it('changes only the given fields', async () => {
    const business = await createBusinessFixture(server);

    const { body } = await updateService(business, business.serviceIds.cut, { priceCents: 3000 });

    expect(body.services[0]).toMatchObject({ name: 'Classic cut', priceCents: 3000, minutes: 30 });
  });

  it('keeps a deactivated service in the settings', async () => {
    const business = await createBusinessFixture(server);

    const { body } = await updateService(business, business.serviceIds.cut, { active: false });

    expect(body.services[0]).toMatchObject({ name: 'Classic cut', active: false });
  });

  it('reactivates a service at its previous position', async () => {
    const business = await createBusinessFixture(server);
    await requireBody(updateService(business, business.serviceIds.cut, { active: false }));

    const { body } = await updateService(business, business.serviceIds.cut, { active: true });

    expect(body.services[0]).toMatchObject({ name: 'Classic cut', active: true });
  });

  it("returns 404 for another business's service", async () => {
    const { serviceIds } = await createBusinessFixture(server);
    const business = await createBusinessFixture(server);

    expect((await updateService(business, serviceIds.cut, { active: false })).status).toBe(404);
  });
});

describe('reordering', () => {
  it('puts the listed services first and keeps the order of the rest', async () => {
    const business = await createBusinessFixture(server);
    const { cut, beard, fade } = business.serviceIds;

    const { body } = await reorderServices(business, [fade]);

    expect(body.services.map((service) => service.id)).toEqual([fade, cut, beard]);
  });

  it("returns 404 for another business's service", async () => {
    const { serviceIds } = await createBusinessFixture(server);
    const business = await createBusinessFixture(server);

    expect((await reorderServices(business, [serviceIds.cut])).status).toBe(404);
  });
});

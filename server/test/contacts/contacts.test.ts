import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { clientNotes } from '../../src/database/tables/clients.js';
import { requestStaffBooking } from '../support/booking-fixtures.js';
import { listClientNames, requestContact } from '../support/client-fixtures.js';
import { countStatuses } from '../support/count-statuses.js';
import { createBusinessAndCustomer, createBusinessFixture } from '../support/fixtures.js';
import { createChargeFixture } from '../support/loyalty-fixtures.js';
import { listNotifications, notifyCustomer } from '../support/notification-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const PHONE = '(212) 555-0142';

async function createContactScenario() {
  const business = await createBusinessFixture(server);
  const { id: contactId } = await requireBody(requestContact(business, { phone: PHONE }));
  const url = `/businesses/${business.id}/contacts/${contactId}`;
  return { business, api: business.owner.api, contactId, url };
}

describe('creating a contact', () => {
  it('stores a national phone number as E.164', async () => {
    const { api, contactId, url } = await createContactScenario();

    expect((await api.get(url)).body).toEqual({
      id: contactId,
      name: 'Walter Reed',
      phone: '+12125550142',
    });
  });

  it('offers the existing contact for the same number in another format', async () => {
    const { business, contactId } = await createContactScenario();

    const response = await requestContact(business, { name: 'Walt', phone: '+1 212 555 0142' });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'contact_duplicate', conflict: { id: contactId, name: 'Walter Reed' } },
    });
  });

  it('admits one of several concurrent contacts with the same number', async () => {
    const business = await createBusinessFixture(server);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => requestContact(business, { phone: PHONE })),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 4 });
  });

  it('returns the existing contact for a repeated request', async () => {
    const { business, contactId } = await createContactScenario();

    const response = await requestContact(business, { id: contactId, phone: PHONE });

    expect(response).toMatchObject({ status: 200, body: { id: contactId } });
  });

  it("refuses the id of another business's contact", async () => {
    const { contactId } = await createContactScenario();

    const response = await requestContact(await createBusinessFixture(server), {
      id: contactId,
      phone: PHONE,
    });

    expect(response.body.code).toBe('id_conflict');
  });

  it('names the field of an impossible phone number', async () => {
    const response = await requestContact(await createBusinessFixture(server), { phone: '555' });

    expect(response).toMatchObject({ status: 400, body: { errors: [{ path: 'phone' }] } });
  });
});

describe('editing a contact', () => {
  it.each([
    [{ name: 'Walt' }, { name: 'Walt', phone: '+12125550142' }],
    [{ phone: ' ' }, { name: 'Walter Reed', phone: null }],
    [{ phone: '+1 212 555 0142' }, { name: 'Walter Reed', phone: '+12125550142' }],
  ])('applies %j', async (changes, expectedContact) => {
    const { api, url } = await createContactScenario();

    expect((await api.patch(url, changes)).body).toMatchObject(expectedContact);
  });

  it("refuses another contact's number", async () => {
    const { business, api, url } = await createContactScenario();
    await requireBody(requestContact(business, { name: 'Ivy Chen', phone: '+12125550199' }));

    const { body } = await api.patch(url, { phone: '+12125550199' });

    expect(body).toMatchObject({ code: 'contact_duplicate', conflict: { name: 'Ivy Chen' } });
  });
});

describe('deleting a contact', () => {
  it('removes it from the client list', async () => {
    const { business, api, url } = await createContactScenario();

    await api.delete(url);

    expect(await listClientNames(business)).toEqual([]);
  });

  it('keeps its sales under a neutral name', async () => {
    const { business, api, contactId, url } = await createContactScenario();
    const charge = await createChargeFixture(business, 2500, { contactId });

    await api.delete(url);

    expect((await api.get(`/charges/${charge.id}`)).body).toMatchObject({
      status: 'paid',
      details: { contact: { name: 'Deleted contact' } },
    });
  });

  it('erases its notes', async () => {
    const { business, api, contactId, url } = await createContactScenario();
    await requireBody(
      api.post(`/businesses/${business.id}/clients/${contactId}/notes`, {
        id: randomUUID(),
        text: 'Pays cash',
      }),
    );

    await api.delete(url);

    expect(await server.database.$count(clientNotes, eq(clientNotes.contactId, contactId))).toBe(0);
  });

  it('keeps the notifications of a user with the same id', async () => {
    const fixture = await createBusinessAndCustomer(server);
    await notifyCustomer(server, fixture);
    const business = await createBusinessFixture(server);
    const { id } = await requireBody(requestContact(business, { id: fixture.customer.id }));

    await requireBody(business.owner.api.delete(`/businesses/${business.id}/contacts/${id}`));

    expect(await listNotifications(fixture.customer)).toHaveLength(1);
  });

  it('frees its phone number', async () => {
    const { business, api, url } = await createContactScenario();

    await api.delete(url);

    expect((await requestContact(business, { phone: PHONE })).status).toBe(200);
  });

  it('is refused while it has an upcoming booking', async () => {
    const { business, api, contactId, url } = await createContactScenario();
    await requireBody(requestStaffBooking(business, { contactId }));

    expect(await api.delete(url)).toMatchObject({
      status: 422,
      body: { code: 'contact_has_bookings' },
    });
  });

  it("returns 404 for another business's contact", async () => {
    const { contactId } = await createContactScenario();
    const { id, owner } = await createBusinessFixture(server);

    expect((await owner.api.delete(`/businesses/${id}/contacts/${contactId}`)).status).toBe(404);
  });
});

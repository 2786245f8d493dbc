import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import { createCustomerFixture } from '../support/client-fixtures.js';
import {
  createBusinessFixture,
  createContactFixture,
  createMemberFixture,
} from '../support/fixtures.js';
import { payNewCharge } from '../support/loyalty-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createNoteScenario() {
  const business = await createBusinessFixture(server);
  const customer = await createCustomerFixture(server, business);
  const listUrl = `/businesses/${business.id}/clients/${customer.id}/notes`;
  const note = { id: randomUUID(), text: 'Number 2 on the sides' };
  const { api } = business.owner;
  await requireBody(api.post(listUrl, note));
  return {
    business,
    customer,
    api,
    note,
    listUrl,
    noteUrl: `/businesses/${business.id}/notes/${note.id}`,
  };
}

describe('client notes', () => {
  it('lists notes newest first, with their authors', async () => {
    const { business, api, listUrl } = await createNoteScenario();
    const member = await createMemberFixture(server, business, ['notes']);
    server.clock.advanceBy(MINUTE_MS);

    await member.api.post(listUrl, { id: randomUUID(), text: 'Allergic to latex' });

    expect((await api.get(listUrl)).body.items).toMatchObject([
      { text: 'Allergic to latex', authorName: 'Dana', createdAt: '2027-02-01T08:01:00-05:00' },
      { text: 'Number 2 on the sides', authorName: 'Marco Bellini' },
    ]);
  });

  it('stores one note for a repeated request', async () => {
    const { api, note, listUrl } = await createNoteScenario();

    await requireBody(api.post(listUrl, note));

    expect((await api.get(listUrl)).body.items).toHaveLength(1);
  });

  it('refuses the same id with other text', async () => {
    const { api, note, listUrl } = await createNoteScenario();

    expect((await api.post(listUrl, { ...note, text: 'Other' })).body.code).toBe('id_conflict');
  });

  it('refuses more than 2,000 characters', async () => {
    const { api, noteUrl } = await createNoteScenario();

    expect((await api.patch(noteUrl, { text: 'a'.repeat(2001) })).status).toBe(400);
  });

  it('keeps the author of an edited note', async () => {
    const { business, noteUrl } = await createNoteScenario();
    const member = await createMemberFixture(server, business, ['notes']);

    const { body } = await member.api.patch(noteUrl, { text: 'Number 3' });

    expect(body).toMatchObject({
      text: 'Number 3',
      authorName: 'Marco Bellini',
      editedAt: '2027-02-01T08:00:00-05:00',
    });
  });

  it('deletes a note', async () => {
    const { api, listUrl, noteUrl } = await createNoteScenario();

    await api.delete(noteUrl);

    expect((await api.get(listUrl)).body.items).toEqual([]);
  });

  it('hides a note from another business of the same customer', async () => {
    const { customer } = await createNoteScenario();
    const business = await createBusinessFixture(server);
    await payNewCharge({ business, customer }, 2500);

    const { body } = await business.owner.api.get(
      `/businesses/${business.id}/clients/${customer.id}/notes`,
    );

    expect(body.items).toEqual([]);
  });

  it.each(['PATCH', 'DELETE'] as const)(
    "returns 404 for a %s of another business's note",
    async (method) => {
      const { note } = await createNoteScenario();
      const { id, owner } = await createBusinessFixture(server);

      const response = await owner.api.send({
        method,
        url: `/businesses/${id}/notes/${note.id}`,
        body: { text: 'Other' },
      });

      expect(response.status).toBe(404);
    },
  );

  it("lists a contact's general notes beside the authored ones", async () => {
    const business = await createBusinessFixture(server);
    const contactId = await createContactFixture(server, business);
    const { api } = business.owner;
    const listUrl = `/businesses/${business.id}/clients/${contactId}/notes`;

    await api.put(`/businesses/${business.id}/contacts/${contactId}/notes`, { text: 'Pays cash' });
    await api.post(listUrl, { id: randomUUID(), text: 'Moved to Fridays' });

    expect((await api.get(listUrl)).body).toMatchObject({
      contactNotes: 'Pays cash',
      items: [{ text: 'Moved to Fridays' }],
    });
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import {
  buildContactsFile,
  createCustomerFixture,
  getExportLines,
  requestContact,
  requestImport,
} from '../support/client-fixtures.js';
import { createBusinessFixture, createMemberFixture } from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createBusinessWithNotes() {
  const business = await createBusinessFixture(server);
  const { api } = business.owner;
  const { id } = await requireBody(requestContact(business, { phone: '2125550142' }));
  await requireBody(
    api.put(`/businesses/${business.id}/contacts/${id}/notes`, { text: 'Pays cash' }),
  );
  await requireBody(
    api.post(`/businesses/${business.id}/clients/${id}/notes`, {
      id: randomUUID(),
      text: 'Fridays',
    }),
  );
  return business;
}

describe('contacts export', () => {
  it.each([
    ['Núñez, "Pepa"', '"Núñez, ""Pepa""",,,'],
    ['=1+1', "'=1+1,,,"],
  ])('writes the name %s as text in one cell', async (name, expectedLine) => {
    const business = await createBusinessFixture(server);
    await requireBody(requestContact(business, { name }));

    expect((await getExportLines(business))[1]).toBe(expectedLine);
  });

  it('includes notes for a holder of notes', async () => {
    expect(await getExportLines(await createBusinessWithNotes())).toEqual([
      'Name,Phone,Notes,Team notes',
      "Walter Reed,'+12125550142,Pays cash,Marco Bellini: Fridays",
    ]);
  });

  it('omits notes for a member without notes', async () => {
    const business = await createBusinessWithNotes();
    const member = await createMemberFixture(server, business, ['clients']);

    expect(await getExportLines(business, member)).toEqual([
      'Name,Phone',
      "Walter Reed,'+12125550142",
    ]);
  });

  it('omits customers', async () => {
    const business = await createBusinessFixture(server);
    await createCustomerFixture(server, business);

    expect(await getExportLines(business)).toEqual(['Name,Phone,Notes,Team notes']);
  });

  it('writes each contact once across batches', async () => {
    const business = await createBusinessFixture(server);
    await requireBody(requestImport(business, buildContactsFile(2001)));

    const [_header, ...lines] = await getExportLines(business);

    expect([lines.length, new Set(lines).size]).toEqual([2001, 2001]);
  });

  it('imports into another business unchanged', async () => {
    const source = await createBusinessFixture(server);
    await requireBody(requestContact(source, { name: '=1+1', phone: '+44 7400 123456' }));
    await requireBody(requestContact(source, { name: 'Núñez, "Pepa"' }));
    const { rawBody } = await source.owner.api.get(`/businesses/${source.id}/contacts/export`);

    const { body } = await requestImport(await createBusinessFixture(server), rawBody);

    expect(body.rows).toMatchObject([
      { name: '=1+1', phone: '+447400123456' },
      { name: 'Núñez, "Pepa"', phone: null },
    ]);
  });
});

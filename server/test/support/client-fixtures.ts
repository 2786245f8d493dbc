import { randomUUID } from 'node:crypto';
import { requireBody } from '../../dev/api-client.js';
import { type BusinessFixture, createUserFixture } from './fixtures.js';
import { payNewCharge } from './loyalty-fixtures.js';
import type { TestServer } from './test-server.js';

export function requestContact(business: BusinessFixture, fields: object = {}) {
  return business.owner.api.post(`/businesses/${business.id}/contacts`, {
    id: randomUUID(),
    name: 'Walter Reed',
    regionCode: 'US',
    ...fields,
  });
}

/** Creates a user who has paid $25 at the business. */
export async function createCustomerFixture(
  server: TestServer,
  business: BusinessFixture,
  name = 'Sam Ortiz',
) {
  const customer = await createUserFixture(server, { name });
  await payNewCharge({ business, customer }, 2500);
  return customer;
}

export async function listClientNames(business: BusinessFixture, query = {}) {
  const { items } = await requireBody(
    business.owner.api.get(`/businesses/${business.id}/clients`, query),
  );
  return items.map((client) => client.name);
}

export function requestImport(
  business: BusinessFixture,
  file: string | Buffer,
  caller = business.owner,
) {
  const url = `/businesses/${business.id}/contacts/import?regionCode=US`;
  return caller.api.uploadFile('POST', url, file);
}

/** Returns the lines of the contacts export, without the byte order mark. */
export async function getExportLines(business: BusinessFixture, caller = business.owner) {
  const { rawBody } = await caller.api.get(`/businesses/${business.id}/contacts/export`);
  return new TextDecoder().decode(rawBody).trimEnd().split('\r\n');
}

export function buildContactsFile(rowCount: number) {
  return ['Name', ...Array.from({ length: rowCount }, (_value, index) => `Client ${index}`)].join(
    '\n',
  );
}

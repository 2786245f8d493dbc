import { eq } from 'drizzle-orm';
import { type ApiClient, requireBody } from '../../dev/api-client.js';
import type { DevAccount } from '../../dev/dev-accounts.js';
import { businesses } from '../../src/database/tables/businesses.js';
import type { BusinessFixture } from './fixtures.js';
import { PHOTO } from './photo-fixtures.js';
import type { TestServer } from './test-server.js';

export function getBusinessDetail(user: DevAccount, business: { id: string }) {
  return requireBody(user.api.get(`/businesses/${business.id}`));
}

/** Follows `nextCursor` to the end, and returns the items of every page. */
export async function listAllItems(
  api: ApiClient,
  url: string,
  query: Record<string, string> = {},
) {
  let page = await requireBody(api.get(url, query));
  const items = [...page.items];
  while (page.nextCursor) {
    page = await requireBody(api.get(url, { ...query, cursor: page.nextCursor }));
    items.push(...page.items);
  }
  return items;
}

export async function markBusinessClosed(server: TestServer, business: { id: string }) {
  await server.database
    .update(businesses)
    .set({ closedAt: server.clock.getNow() })
    .where(eq(businesses.id, business.id));
}

/** Discover lists every business, so a test that asserts on the whole list starts with this. */
export async function delistAllBusinesses(server: TestServer) {
  await server.database.update(businesses).set({ closedAt: server.clock.getNow() });
}

export function uploadBusinessPhoto(business: BusinessFixture) {
  return business.owner.api.uploadFile('POST', `/businesses/${business.id}/photos`, PHOTO);
}

export async function createPhotoFixture(business: BusinessFixture) {
  return (await requireBody(uploadBusinessPhoto(business))).photos.at(-1);
}

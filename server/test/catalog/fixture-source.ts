import { beforeAll } from 'vitest';
import type { TestServer } from '../support/test-server.js';
import type { Example } from './examples.js';
import { createPopulatedBusiness, type PopulatedBusiness } from './populated-business.js';

/** Gives the calling file one fixture for the requests that change nothing. */
export function useSharedFixture(server: TestServer) {
  const fixture = {} as PopulatedBusiness;
  beforeAll(async () => {
    Object.assign(fixture, await createPopulatedBusiness(server));
  });
  return fixture;
}

/** A write gets a fresh fixture, and a read the shared one. */
export async function selectFixture(
  server: TestServer,
  { operation }: Example,
  sharedFixture: PopulatedBusiness,
) {
  return operation.method === 'GET' ? sharedFixture : createPopulatedBusiness(server);
}

import type { PopulatedBusiness } from './populated-business.js';

export interface ExampleRequest {
  /** Each parameter defaults to the fixture's id of the same name. */
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Buffer | string;
}

/** Each key is an operationId, followed by a description where the operation has several rows. */
export type ExampleTable = Record<
  string,
  ExampleRequest | ((fixture: PopulatedBusiness) => ExampleRequest)
>;

export const HOURS = [{ weekday: 2, open: '09:00', close: '18:00' }];
export const COORDINATES = { lat: 40.72, lng: -73.95 };

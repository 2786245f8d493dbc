import type { InjectOptions } from 'fastify';
import { ApiClient } from '../../dev/api-client.js';
import { createLoopbackAddress, type TestServer } from '../support/test-server.js';
import { CUSTOMER_EXAMPLES } from './customer-examples.js';
import type { ExampleRequest, ExampleTable } from './example-request.js';
import { getOperation, type InputField, type Operation } from './openapi-operations.js';
import type { PopulatedBusiness } from './populated-business.js';
import { PUBLIC_EXAMPLES } from './public-examples.js';
import { MEMBER_EXAMPLES, OWNER_EXAMPLES } from './staff-examples.js';

export interface Example {
  name: string;
  operation: Operation;
  /** The fixture's account for which the request succeeds. Undefined is signed out. */
  callerName?: 'customer' | 'member' | 'owner';
  buildRequest: (fixture: PopulatedBusiness) => ExampleRequest;
}

function toExamples(table: ExampleTable, callerName?: Example['callerName']) {
  return Object.entries(table).map(([name, row]): Example => ({
    name,
    operation: getOperation(name.split(' ')[0]),
    callerName,
    buildRequest: (fixture) => {
      const request = typeof row === 'function' ? row(fixture) : row;
      return { ...request, path: { ...fixture.ids, ...request.path } };
    },
  }));
}

export const STAFF_EXAMPLES = [
  ...toExamples(OWNER_EXAMPLES, 'owner'),
  ...toExamples(MEMBER_EXAMPLES, 'member'),
];

/** At least one valid request for every operation, on a fresh `PopulatedBusiness`. */
export const EXAMPLES = [
  ...toExamples(PUBLIC_EXAMPLES),
  ...toExamples(CUSTOMER_EXAMPLES, 'customer'),
  ...STAFF_EXAMPLES,
];

/** Returns rows for `it.each`, whose `%s` is then the example's name. */
export function toTestRows(examples: Example[]) {
  return examples.map((example) => [example.name, example] as const);
}

export function getFieldValue(request: ExampleRequest, keys: InputField['keys']): unknown {
  return keys.reduce((parent, key) => parent?.[key], request);
}

/** Returns a copy of `parent` with `value` at `keys`, creating the objects and arrays between. */
export function replaceFieldValue<Parent>(
  parent: Parent,
  [key, ...nestedKeys]: InputField['keys'],
  value: unknown,
): Parent {
  const child = nestedKeys.length > 0 ? replaceFieldValue(parent?.[key], nestedKeys, value) : value;
  return (typeof key === 'number' ? [child] : { ...parent, [key]: child }) as Parent;
}

export function buildUrl({ pathTemplate }: Operation, { path = {}, query = {} }: ExampleRequest) {
  const pathname = pathTemplate.replaceAll(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(path[name]).toWellFormed()),
  );
  const search = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .flatMap(([name, value]) =>
        [value].flat().map((item): [string, string] => [name, String(item)]),
      ),
  );
  return search.size > 0 ? `${pathname}?${search.toString()}` : pathname;
}

/** Each client has its own simulated address, so no rate limit hides a route's answer. */
export function createClient(server: TestServer, caller?: { token: string }) {
  return new ApiClient(server.app, caller?.token, createLoopbackAddress());
}

export function getCaller({ callerName }: Example, fixture: PopulatedBusiness) {
  return callerName && fixture[callerName];
}

export function sendRequest(client: ApiClient, operation: Operation, request: ExampleRequest) {
  const { method } = operation;
  const url = buildUrl(operation, request);
  if (request.file !== undefined)
    return client.uploadFile(method as 'POST' | 'PUT', url, request.file);

  const content: InjectOptions =
    request.body === undefined
      ? {}
      : { headers: { 'content-type': 'application/json' }, body: JSON.stringify(request.body) };
  return client.send({ method, url, ...content });
}

export function sendExample(client: ApiClient, example: Example, fixture: PopulatedBusiness) {
  return sendRequest(client, example.operation, example.buildRequest(fixture));
}

import { afterAll, describe, expect, it } from 'vitest';
import type { ApiResponse } from '../../dev/api-client.js';
import {
  buildUrl,
  createClient,
  type Example,
  EXAMPLES,
  getCaller,
  replaceFieldValue,
  sendRequest,
  toTestRows,
} from '../catalog/examples.js';
import { useSharedFixture } from '../catalog/fixture-source.js';
import { type InputField, listInputFields } from '../catalog/openapi-operations.js';
import { createPopulatedBusiness, type PopulatedBusiness } from '../catalog/populated-business.js';
import { getTableChecksums } from '../support/table-search.js';
import { useTestServer } from '../support/test-server.js';
import { listExtremeValues, listInvalidValues } from './field-values.js';
import {
  CORRUPT_FILES,
  EXTREME_FILES,
  MALFORMED_JSON_BODIES,
  MALFORMED_MULTIPART_BODIES,
} from './malformed-bodies.js';

const server = useTestServer();
const sharedFixture = useSharedFixture(server);

interface Attempt {
  description: string;
  send: () => Promise<ApiResponse>;
}

const requestCountsByStatus: Record<number, number> = {};
afterAll(() => console.info('Requests by status:', requestCountsByStatus));

function describeValue(value: unknown) {
  return JSON.stringify(Buffer.isBuffer(value) ? value.toString('latin1') : value)?.slice(0, 100);
}

function createAttempt(
  example: Example,
  fixture: PopulatedBusiness,
  keys: InputField['keys'],
  value: unknown,
): Attempt {
  const request = replaceFieldValue(example.buildRequest(fixture), keys, value);
  return {
    description: `${keys.join('.')} = ${describeValue(value)}`,
    send: () =>
      sendRequest(createClient(server, getCaller(example, fixture)), example.operation, request),
  };
}

function listFieldAttempts(
  example: Example,
  fixture: PopulatedBusiness,
  listValues: typeof listInvalidValues,
) {
  return listInputFields(example.operation).flatMap((field) =>
    listValues(field, `${example.name} ${field.keys.join('.')}`).map((value) =>
      createAttempt(example, fixture, field.keys, value),
    ),
  );
}

function isUpload({ operation }: Example) {
  return operation.requestBody?.content['multipart/form-data'] !== undefined;
}

function listFileAttempts(example: Example, fixture: PopulatedBusiness, files: unknown[]) {
  return isUpload(example)
    ? files.map((file) => createAttempt(example, fixture, ['file'], file))
    : [];
}

function listMalformedBodyAttempts(example: Example): Attempt[] {
  const { operation } = example;
  if (!operation.requestBody) return [];
  const client = createClient(server, getCaller(example, sharedFixture));
  const url = buildUrl(operation, example.buildRequest(sharedFixture));
  return (isUpload(example) ? MALFORMED_MULTIPART_BODIES : MALFORMED_JSON_BODIES).map(
    ({ contentType, body }) => ({
      description: `${contentType} ${describeValue(body)}`,
      send: () =>
        client.send({
          method: operation.method,
          url,
          headers: { 'content-type': contentType },
          body,
        }),
    }),
  );
}

async function sendAttempts(attempts: Attempt[]) {
  const results: { description: string; status: number }[] = [];
  for (const { description, send } of attempts) {
    const { status } = await send();
    requestCountsByStatus[status] = (requestCountsByStatus[status] ?? 0) + 1;
    results.push({ description, status });
  }
  return results;
}

const rows = toTestRows(
  EXAMPLES.filter((example) => listInputFields(example.operation).length > 0 || isUpload(example)),
);

describe('invalid input', () => {
  it.each(rows)('is refused by %s, without a change to data', async (_name, example) => {
    const expectedChecksums = await getTableChecksums(server);

    const results = await sendAttempts([
      ...listFieldAttempts(example, sharedFixture, listInvalidValues),
      ...listFileAttempts(example, sharedFixture, CORRUPT_FILES),
      ...listMalformedBodyAttempts(example),
    ]);

    expect(results.filter(({ status }) => ![400, 404, 422].includes(status))).toEqual([]);
    expect(await getTableChecksums(server)).toEqual(expectedChecksums);
  });
});

describe('extreme input', () => {
  it.each(rows)('gives no 5xx from %s', async (_name, example) => {
    const hasBody = example.operation.requestBody !== undefined;
    const fixture = hasBody ? await createPopulatedBusiness(server) : sharedFixture;

    const results = await sendAttempts([
      ...listFieldAttempts(example, fixture, listExtremeValues),
      ...listFileAttempts(example, fixture, EXTREME_FILES),
    ]);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

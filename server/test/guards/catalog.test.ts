import { expect, it } from 'vitest';
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { EXAMPLES, getFieldValue } from '../catalog/examples.js';
import { useSharedFixture } from '../catalog/fixture-source.js';
import { listInputFields, OPERATIONS } from '../catalog/openapi-operations.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const fixture = useSharedFixture(server);

it('has an example for every operation of the running server', () => {
  const operationIds = Object.values(createOpenApiDocument(server.app).paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .map((operation) => operation.operationId);

  expect(new Set(EXAMPLES.map(({ operation }) => operation.operationId))).toEqual(
    new Set(operationIds),
  );
});

it('has an example with a value for every id field', () => {
  const unusedFieldNames = OPERATIONS.flatMap((operation) => {
    const requests = EXAMPLES.filter((example) => example.operation === operation).map((example) =>
      example.buildRequest(fixture),
    );
    return listInputFields(operation)
      .filter(({ schema }) => schema.format === 'uuid')
      .filter(({ keys }) => requests.every((request) => getFieldValue(request, keys) === undefined))
      .map(({ keys }) => `${operation.operationId} ${keys.join('.')}`);
  });

  expect(unusedFieldNames).toEqual([]);
});

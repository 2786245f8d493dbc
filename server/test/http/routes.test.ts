import { describe, expect, it } from 'vitest';
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { createAnonymousClient, useTestServer } from '../support/test-server.js';

const server = useTestServer();

function listOperations() {
  return Object.values(createOpenApiDocument(server.app).paths).flatMap((pathItem) =>
    Object.values(pathItem),
  );
}

describe('every route', () => {
  it('declares an access rule', () => {
    expect(listOperations().filter((operation) => !operation['x-access'])).toEqual([]);
  });

  it('declares a response schema', () => {
    expect(listOperations().filter((operation) => !operation.responses[200]?.content)).toEqual([]);
  });

  it('has a unique operationId', () => {
    const operationIds = listOperations().map((operation) => operation.operationId);

    expect(operationIds).toEqual([...new Set(operationIds)]);
  });
});

describe('problem documents', () => {
  const headers = { 'content-type': 'application/json' };

  it.each([
    ['an unknown route', { url: '/unknown' }, 404, 'not_found'],
    ['a malformed URL', { url: '/photos/%E0%A4%A/full' }, 400, 'invalid_input'],
    [
      'malformed JSON',
      { url: '/auth/request', method: 'POST', headers, body: '{' },
      400,
      'invalid_input',
    ],
    [
      'a body over 100 kB',
      { url: '/auth/request', method: 'POST', headers, body: ' '.repeat(100_001) },
      413,
      'payload_too_large',
    ],
  ] as const)('answers %s', async (_description, request, status, code) => {
    const response = await createAnonymousClient(server).send(request);

    expect(response).toMatchObject({
      status,
      headers: { 'content-type': expect.stringContaining('application/problem+json') },
      body: { status, code },
    });
  });
});

it('reports health while the database answers', async () => {
  expect((await createAnonymousClient(server).get('/health')).body).toEqual({ status: 'ok' });
});

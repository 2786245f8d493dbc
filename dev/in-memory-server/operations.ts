import type { endpointsApi, Problem, ProblemCode } from '@/api/generated';
import openApiDocument from '../../server/openapi.json';

type Endpoints = typeof endpointsApi.endpoints;

export type OperationId = keyof Endpoints;
export type OperationArgs<Id extends OperationId> = Endpoints[Id]['Types']['QueryArg'];
export type Handler<Id extends OperationId> = (
  args: OperationArgs<Id>,
) => Endpoints[Id]['Types']['ResultType'];
export type Handlers = { [Id in OperationId]?: Handler<Id> };

const PROBLEM_STATUSES: Partial<Record<ProblemCode, number>> = {
  invalid_input: 400,
  unauthenticated: 401,
  permission_denied: 403,
  not_found: 404,
  slot_taken: 409,
  charge_expired: 410,
  rate_limited: 429,
  internal_error: 500,
  code_delivery_failed: 502,
};
const RULE_REFUSAL_STATUS = 422;

/** Thrown by a handler to answer with a problem document. */
export class ProblemResponse extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, fields: Partial<Problem> = {}) {
    super(code);
    this.problem = {
      type: 'about:blank',
      title: code,
      detail: code,
      status: PROBLEM_STATUSES[code] ?? RULE_REFUSAL_STATUS,
      code,
      ...fields,
    };
  }
}

export function requireRecord<Item>(record: Item | undefined): Item {
  if (record === undefined) throw new ProblemResponse('not_found');
  return record;
}

/** Pages `items` with the index of the next one as the cursor. */
export function toPage<Item>(
  items: Item[],
  { cursor, limit = 30 }: { cursor?: string | null; limit?: number },
): { items: Item[]; nextCursor: string | null } {
  const endIndex = Number(cursor ?? 0) + limit;
  return {
    items: items.slice(endIndex - limit, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

interface OpenApiOperation {
  operationId: OperationId;
  requestBody?: { content: Record<string, { schema: { $ref?: string } }> };
}

const ROUTES = Object.entries(openApiDocument.paths as object)
  .flatMap(([path, operations]) =>
    Object.entries(operations as Record<string, OpenApiOperation>).map(
      ([method, { operationId, requestBody }]) => {
        const bodyType = requestBody?.content['application/json']?.schema.$ref?.split('/').at(-1);
        return {
          method,
          operationId,
          pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
          parameterCount: path.split('{').length,
          // The generated client names a body after its schema, if that has a name.
          bodyName: bodyType ? bodyType.charAt(0).toLowerCase() + bodyType.slice(1) : 'body',
        };
      },
    ),
  )
  .sort((first, second) => first.parameterCount - second.parameterCount);

/** Turns an HTTP request back into the operation and the arguments of the generated client. */
export function matchOperation(
  method: string,
  url: string,
  params: object,
  body: unknown,
): { operationId: OperationId; args: object } {
  const route = ROUTES.find(
    (candidate) => candidate.method === method && candidate.pattern.test(url),
  );
  if (!route) throw new Error(`openapi.json has no route for ${method} ${url}`);
  const args = {
    ...route.pattern.exec(url)?.groups,
    ...params,
    ...(body !== undefined && { [route.bodyName]: body }),
  };
  return { operationId: route.operationId, args };
}

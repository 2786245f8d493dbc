import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';

const SCHEMA_FILE = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/api/generated';

/** The first page is short, to arrive soon. Later ones are full, so a long list takes few requests. */
const PAGING_PARAMETER_VALUES: Record<string, string> = {
  cursor: 'pageParam',
  limit: 'queryArg.limit ?? (pageParam ? LIMITS.pageSize : undefined)',
};

interface Operation {
  operationId: string;
  tags: string[];
  parameters: { name: string; in: 'path' | 'query' }[];
}

interface ObjectSchema {
  type: string;
  properties?: Record<string, ObjectSchema>;
}

interface OpenApiDocument {
  'x-limits': Record<string, number>;
  paths: Record<string, { get?: Operation }>;
  components: { schemas: { RealtimeEvents: ObjectSchema } };
}

function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function renderPagedEndpoint(path: string, { operationId, tags, parameters }: Operation): string {
  const typeName = `Api.${capitalizeName(operationId)}Api`;
  const url = path.replaceAll(/\{(\w+)\}/g, '${queryArg.$1}');
  const params = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => `${name}: ${PAGING_PARAMETER_VALUES[name] ?? `queryArg.${name}`}`);
  return `${operationId}Pages: build.infiniteQuery<${typeName}Response, Omit<${typeName}Arg, 'cursor'>, string | null>({
    infiniteQueryOptions,
    query: ({ queryArg, pageParam }) => ({ url: \`${url}\`, params: { ${params.join(', ')} } }),
    providesTags: ${JSON.stringify(tags)},
  })`;
}

function isPagedOperation({ parameters }: Operation): boolean {
  return parameters.some(({ name }) => name === 'cursor');
}

/** The code generator has no infinite queries, so this adds one for each route with a cursor. */
function renderPagedEndpoints({ paths }: OpenApiDocument): string {
  const pagedRoutes = Object.entries(paths).flatMap(([path, { get }]) =>
    get && isPagedOperation(get) ? [{ path, operation: get }] : [],
  );
  return `import { endpointsApi } from './endpoints';
    import type * as Api from './endpoints';
    import { LIMITS } from './limits';

    const infiniteQueryOptions = {
      initialPageParam: null,
      getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
    };

    export const api = endpointsApi.injectEndpoints({
      endpoints: (build) => ({ ${pagedRoutes.map(({ path, operation }) => renderPagedEndpoint(path, operation)).join(',')} }),
    });`;
}

function renderQueryHook(endpointName: string, suffix: 'Query' | 'InfiniteQuery'): string {
  const hookName = `use${capitalizeName(endpointName)}${suffix}`;
  return `export const ${hookName} = wrapQueryHook('${endpointName}', api.${hookName});`;
}

function renderQueryHooks({ paths }: OpenApiDocument): string {
  const operations = Object.values(paths).flatMap(({ get }) => get ?? []);
  const hooks = [
    ...operations.map(({ operationId }) => renderQueryHook(operationId, 'Query')),
    ...operations
      .filter(isPagedOperation)
      .map(({ operationId }) => renderQueryHook(`${operationId}Pages`, 'InfiniteQuery')),
  ];
  return `import { wrapQueryHook } from '@/api/wrapQueryHook';
    import { api } from './pagedEndpoints';

    ${hooks.join('')}`;
}

/** The code generator skips schemas that no route uses, such as the socket events. */
function renderType({ type, properties }: ObjectSchema): string {
  if (!properties) return type;
  return `{ ${Object.entries(properties)
    .map(([name, schema]) => `'${name}': ${renderType(schema)}`)
    .join('; ')} }`;
}

async function writeSourceFile(fileName: string, source: string): Promise<void> {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const header = `// Generated from ${SCHEMA_FILE} by \`npm run api:generate\`.\n`;
  await writeFile(
    filepath,
    await format(header + source, { ...(await resolveConfig(filepath)), filepath }),
  );
}

async function generateApiClient(): Promise<void> {
  const document = JSON.parse(await readFile(SCHEMA_FILE, 'utf8')) as OpenApiDocument;
  const endpoints = await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: '@/api/baseApi',
    apiImport: 'baseApi',
    exportName: 'endpointsApi',
    hooks: { queries: false, lazyQueries: false, mutations: true },
    tag: true,
    encodePathParams: true,
  });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeSourceFile('endpoints.ts', endpoints ?? '');
  await writeSourceFile('pagedEndpoints.ts', renderPagedEndpoints(document));
  await writeSourceFile('queryHooks.ts', renderQueryHooks(document));
  await writeSourceFile(
    'limits.ts',
    `export const LIMITS = ${JSON.stringify(document['x-limits'])} as const;`,
  );
  await writeSourceFile(
    'events.ts',
    `export type RealtimeEvents = ${renderType(document.components.schemas.RealtimeEvents)};`,
  );
  await writeSourceFile(
    'index.ts',
    ['endpoints', 'events', 'limits', 'pagedEndpoints', 'queryHooks']
      .map((moduleName) => `export * from './${moduleName}';`)
      .join(''),
  );
}

void generateApiClient();

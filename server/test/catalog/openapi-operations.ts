import { readFileSync } from 'node:fs';

export interface JsonSchema {
  $ref?: string;
  allOf?: JsonSchema[];
  type?: 'array' | 'boolean' | 'integer' | 'number' | 'object' | 'string';
  format?: string;
  pattern?: string;
  enum?: unknown[];
  nullable?: boolean;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

interface OperationObject {
  operationId: string;
  parameters: { name: string; in: 'path' | 'query'; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema } | undefined> };
}

export interface Operation extends OperationObject {
  method: 'DELETE' | 'GET' | 'PATCH' | 'POST' | 'PUT';
  pathTemplate: string;
}

/** One input of an operation. `keys` locates it in a request, as in `['body', 'hours', 0]`. */
export interface InputField {
  keys: (string | number)[];
  schema: JsonSchema;
  isRequired: boolean;
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync('openapi.json', 'utf8'));

export const OPERATIONS = Object.entries(document.paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(
    ([method, operation]) =>
      ({ ...operation, method: method.toUpperCase(), pathTemplate }) as Operation,
  ),
);

export function getOperation(operationId: string) {
  const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`operationId ${operationId} is not in openapi.json`);
  return operation;
}

function resolveSchema(schema: JsonSchema): JsonSchema {
  if (schema.allOf) return { ...schema, ...resolveSchema(schema.allOf[0]) };
  if (!schema.$ref) return schema;
  return document.components.schemas[schema.$ref.replace('#/components/schemas/', '')];
}

function listNestedFields(
  keys: InputField['keys'],
  reference: JsonSchema,
  isRequired: boolean,
): InputField[] {
  const schema = resolveSchema(reference);
  const propertyFields = Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listNestedFields([...keys, name], property, schema.required?.includes(name) ?? false),
  );
  const itemFields = schema.items ? listNestedFields([...keys, 0], schema.items, false) : [];
  return [{ keys, schema, isRequired }, ...propertyFields, ...itemFields];
}

/** Lists the parameters and the JSON body, with their properties and the first item of each array. */
export function listInputFields({ parameters, requestBody }: Operation) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap((parameter) =>
      listNestedFields(
        [parameter.in, parameter.name],
        parameter.schema,
        parameter.required ?? false,
      ),
    ),
    ...(bodySchema ? listNestedFields(['body'], bodySchema, true) : []),
  ];
}

// Builds requests from the OpenAPI document, so a test that uses it covers every registered route.
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { sendRequest } from '../../dev/api-clients';
import { DEFAULT_SETTINGS } from './test-calendars';
import type { TestServer } from './test-server';

interface JsonSchema {
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  minimum?: number;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

export interface Operation {
  name: string;
  operationId: string;
  method: string;
  path: string;
  requiresOwnerKey: boolean;
  parameters: { name: string; in: string; schema: JsonSchema }[];
  /** One schema for each member of a union. */
  bodySchemas: JsonSchema[];
}

type FieldValues = Record<string, unknown>;

export interface RequestFields {
  path: FieldValues;
  query: FieldValues;
  body?: FieldValues;
}

// Valid values of the fields whose rules JSON Schema does not express.
const VALID_FIELD_VALUES: FieldValues = {
  ...DEFAULT_SETTINGS,
  lateStartDate: null,
  eventDateTime: '2026-12-12T18:30',
  eventTimeZone: 'Europe/Paris',
  songUrl: 'https://example.com/song',
  keepCode: '0123456789ABCDEFGHJK',
  recoveredOwnerKey: 'f'.repeat(32),
  doorIndex: 1,
  emoji: '❤️',
};

function listUnionMembers(schema: JsonSchema) {
  return schema.anyOf ?? schema.oneOf ?? [schema];
}

export async function listOperations({ app }: TestServer): Promise<Operation[]> {
  await app.ready();
  return Object.entries(app.swagger().paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => {
      const bodySchema = operation.requestBody?.content['application/json']?.schema;
      return {
        name: `${method.toUpperCase()} ${path}`,
        operationId: operation.operationId,
        method: method.toUpperCase(),
        path,
        requiresOwnerKey: operation.security !== undefined,
        parameters: operation.parameters ?? [],
        bodySchemas: bodySchema ? listUnionMembers(bodySchema) : [],
      };
    }),
  );
}

function createValidValue(name: string, fieldSchema: JsonSchema, values: FieldValues): unknown {
  if (name in values) return values[name];
  if (name in VALID_FIELD_VALUES) return VALID_FIELD_VALUES[name];
  if (name === 'transactionId') return `test-${randomUUID()}`;
  if (name === 'leaveRecipientTime') return false;
  const [schema] = listUnionMembers(fieldSchema);
  if (schema.const !== undefined) return schema.const;
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return randomUUID();
  if (schema.type === 'array') return [createValidValue('mediaId', schema.items, values)];
  if (schema.type === 'object') return createValidObject(schema, values);
  if (schema.type === 'boolean') return true;
  return schema.type === 'string' ? 'text' : (schema.minimum ?? 1);
}

function createValidObject({ properties = {} }: JsonSchema, values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [name, createValidValue(name, schema, values)]),
  );
}

/** Returns fields that pass validation. `values` supplies fields by name. */
export function createValidFields(
  operation: Operation,
  values: FieldValues,
  bodySchema = operation.bodySchemas[0],
) {
  const fields: RequestFields = {
    path: {},
    query: {},
    body: bodySchema && createValidObject(bodySchema, values),
  };
  for (const { name, in: location, schema } of operation.parameters) {
    fields[location][name] = createValidValue(name, schema, values);
  }
  return fields;
}

export function formatRequestUrl(operation: Operation, { path, query }: RequestFields) {
  const encodeValue = (value: unknown) => encodeURIComponent(String(value).toWellFormed());
  const pathname = operation.path.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(path[name]));
  const queryPairs = Object.entries(query).map(([name, value]) => `${name}=${encodeValue(value)}`);
  return `${pathname}?${queryPairs.join('&')}`;
}

export function requestOperation(
  server: TestServer,
  operation: Operation,
  values: FieldValues,
  headers = {},
) {
  const fields = createValidFields(operation, values);
  const url = formatRequestUrl(operation, fields);
  return sendRequest(server.app, { method: operation.method, url, payload: fields.body, headers });
}

/** Sends one valid request to each operation that `filter` accepts. */
export async function requestEveryOperation(
  server: TestServer,
  {
    filter,
    values,
    headers,
  }: { filter: (operation: Operation) => boolean; values: FieldValues; headers?: object },
) {
  const exchanges = [];
  for (const operation of (await listOperations(server)).filter(filter)) {
    const response = await requestOperation(server, operation, values, headers);
    // A request that fails validation never reaches the authorization under test.
    expect(response.statusCode, `${operation.name}: ${response.bytes}`).not.toBe(400);
    exchanges.push({ ...operation, response });
  }
  expect(exchanges).not.toEqual([]);
  return exchanges;
}

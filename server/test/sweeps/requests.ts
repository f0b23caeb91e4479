import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import supertest from 'supertest';
import { connectMcpClient } from '../../dev/mcp-client.ts';

const openApi = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const operations = Object.entries(openApi.paths).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      name: `${method.toUpperCase()} ${path}`,
    })),
);

/** The events that a client sends, with the component that describes each payload. */
export const SOCKET_EVENTS = {
  join: 'JoinRequest',
  leave: 'JoinRequest',
  'crdt:update': 'UpdateRequest',
  presence: 'PresenceRequest',
  'chat:send': 'SendMessageRequest',
  'chat:typing': 'TypingRequest',
};

export async function listTools(serverUrl: string, token: string) {
  const client = await connectMcpClient(serverUrl, token);
  const { tools } = await client.listTools();
  await client.close();
  return tools;
}

export function getComponentSchema(name: string) {
  return openApi.components.schemas[name];
}

/** A value that satisfies `schema`, with every property. `values` gives those that are known by name. */
export function createExample(schema, values, name?: string) {
  if (name in values) {
    return values[name];
  }
  if (schema.$ref) {
    return createExample(
      getComponentSchema(schema.$ref.split('/').pop()),
      values,
    );
  }
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) {
    return createExample(variant, values);
  }
  if (schema.enum || 'const' in schema) {
    return schema.const ?? schema.enum[0];
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, property]) => [
          key,
          createExample(property, values, key),
        ]),
      );
    case 'array':
      return [createExample(schema.items, values)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return 1;
    default:
      return schema.format === 'uuid' ? randomUUID() : 'Example';
  }
}

/** `idsByResource` gives the `{id}` of each first path segment, such as `items`. */
export function createExampleRequest(operation, { values, idsByResource }) {
  function createParameters(location, knownValues) {
    const parameters = operation.parameters.filter(
      parameter => parameter.in === location,
    );
    return Object.fromEntries(
      parameters.map(({ name, schema }) => [
        name,
        createExample(schema, knownValues, name),
      ]),
    );
  }
  const id = idsByResource[operation.path.split('/')[1]] ?? randomUUID();
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  return {
    path: createParameters('path', { ...values, id }),
    query: createParameters('query', values),
    body: bodySchema && createExample(bodySchema, values),
  };
}

function encodeParameter(value) {
  return encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );
}

export function sendRequest(
  serverUrl: string,
  token: string,
  operation,
  { path, query, body },
) {
  const pathname = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeParameter(path[name]),
  );
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeParameter(value)}`);
  return supertest(serverUrl)
    [operation.method](`${pathname}?${search.join('&')}`)
    .auth(token, { type: 'bearer' })
    .send(body);
}

/** Copies of `value` in each of which one property or element, at any depth, is `replacement`. */
export function listMutations(value, replacement) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.keys(value).flatMap(key =>
    [replacement, ...listMutations(value[key], replacement)].map(child =>
      Object.assign(structuredClone(value), { [key]: child }),
    ),
  );
}

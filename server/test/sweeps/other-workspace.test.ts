import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { connectMcpClient } from '../../dev/mcp-client.ts';
import { createTestAgent, createTestWorkspace } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createPopulatedWorkspace,
  PRIVATE_TEXT,
} from './populated-workspace.ts';
import {
  createExample,
  createExampleRequest,
  getComponentSchema,
  listTools,
  operations,
  sendRequest,
  SOCKET_EVENTS,
} from './requests.ts';

// These change only the caller's own rows, and succeed when there are none.
const SELF_SCOPED_OPERATIONS = [
  'PATCH /favorites',
  'DELETE /favorites/{itemId}',
];

const server = useTestServer();
let target;

beforeAll(async () => {
  target = await createPopulatedWorkspace(server);
});

async function createOutsider(kind: string) {
  const { owner, workspace } = await createTestWorkspace(server);
  return kind === 'agent' ? createTestAgent(server, workspace) : owner;
}

describe.each([
  ['owner', /users/],
  ['agent', /agents/],
])('the %s of another workspace', (kind, audiencePattern) => {
  it.each(
    operations
      .filter(operation =>
        audiencePattern.test(operation['x-audience'] ?? 'users'),
      )
      .map(operation => [operation.name, operation]),
  )('gets nothing from %s', async (name, operation) => {
    const outsider = await createOutsider(kind);
    const request = createExampleRequest(
      operation,
      target.getExampleValues(operation),
    );
    const addressesTarget = target.ids.some(id =>
      JSON.stringify(request).includes(id),
    );

    const response = await sendRequest(
      server.url,
      outsider.token,
      operation,
      request,
    );

    expect(response.text ?? '').not.toContain(PRIVATE_TEXT);
    if (addressesTarget && !SELF_SCOPED_OPERATIONS.includes(name)) {
      expect(response.body.code, response.text).toBeOneOf([
        'forbidden',
        'not_found',
      ]);
    }
  });
});

describe('a socket of another workspace', () => {
  // `leave` and `presence` succeed without an effect on a socket that has not joined.
  it.each(['join', 'crdt:update', 'chat:send', 'chat:typing'])(
    'is refused %s',
    async event => {
      const socket = await (await createOutsider('owner')).connectSocket();
      const payload = createExample(getComponentSchema(SOCKET_EVENTS[event]), {
        ...target.values,
        cursor: null,
      });

      expect((await socket.emitWithAck(event, payload)).error.code).toBe(
        'not_found',
      );
    },
  );
});

it('gives an agent of another workspace nothing through any MCP tool', async () => {
  const { token } = await createOutsider('agent');
  const client = await connectMcpClient(server.url, token);
  onTestFinished(() => client.close());

  for (const { name, inputSchema } of await listTools(server.url, token)) {
    const input = createExample(inputSchema, target.getToolValues(name));
    const { structuredContent } = await client.callTool({
      name,
      arguments: input,
    });

    expect(JSON.stringify(structuredContent), name).not.toContain(PRIVATE_TEXT);
    if (input.itemId) {
      expect(structuredContent.code, name).toBe('forbidden');
    }
  }
});

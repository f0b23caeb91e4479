import { beforeAll, describe, expect, it } from 'vitest';
import { connectMcpClient } from '../../dev/mcp-client.ts';
import { SessionsService } from '../../src/auth/sessions.service.ts';
import { createTestAgent } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { createPopulatedWorkspace } from './populated-workspace.ts';
import {
  createExample,
  createExampleRequest,
  getComponentSchema,
  listMutations,
  listTools,
  operations,
  sendRequest,
  SOCKET_EVENTS,
} from './requests.ts';

const BAD_VALUES = [
  null,
  -1,
  2 ** 53,
  true,
  '',
  'a\0b',
  '\ud83d',
  'x'.repeat(9000),
  [[]],
  { $gt: '' },
];

const server = useTestServer();
let target;

beforeAll(async () => {
  target = await createPopulatedWorkspace(server);
});

function listBadRequests(request) {
  return BAD_VALUES.flatMap(badValue =>
    Object.keys(request).flatMap(part =>
      listMutations(request[part], badValue).map(mutation => ({
        ...request,
        [part]: mutation,
      })),
    ),
  );
}

describe('a wrong type, U+0000, a lone surrogate or an oversized value', () => {
  it.each(
    operations
      .filter(
        operation => operation.parameters.length > 0 || operation.requestBody,
      )
      .map(operation => [operation.name, operation]),
  )('never fails %s with a server error', async (_name, operation) => {
    // A session for each route keeps the sweep within the rate limit.
    const { token } = await server.app
      .get(SessionsService)
      .createSession(target.owner);
    const failedRequests = [];

    for (const request of listBadRequests(
      createExampleRequest(operation, target.getExampleValues(operation)),
    )) {
      const { status } = await sendRequest(
        server.url,
        token,
        operation,
        request,
      );
      if (status >= 500) {
        failedRequests.push(JSON.stringify(request).replace(/x{100,}/, 'x…'));
      }
    }

    expect(failedRequests).toEqual([]);
  });

  it.each(Object.entries(SOCKET_EVENTS))(
    'never fails the %s event with a server error',
    async (event, schemaName) => {
      const socket = await target.owner.connectSocket();
      const example = createExample(getComponentSchema(schemaName), {
        ...target.values,
        cursor: 'A1',
      });
      const payloads = BAD_VALUES.flatMap(badValue => [
        badValue,
        ...listMutations(example, badValue),
      ]);

      const replies = await Promise.all(
        payloads.map(payload => socket.emitWithAck(event, payload)),
      );

      expect(
        payloads.filter(
          (_payload, index) => replies[index].error?.code === 'internal_error',
        ),
      ).toEqual([]);
    },
  );

  it(
    'never fails an MCP tool with a server error',
    { timeout: 90_000 },
    async () => {
      const failedCalls = [];

      for (const { name, inputSchema } of await listTools(
        server.url,
        target.agent.token,
      )) {
        const agent = await createTestAgent(server, target.workspace);
        const client = await connectMcpClient(server.url, agent.token);
        const example = createExample(inputSchema, target.getToolValues(name));
        for (const input of BAD_VALUES.flatMap(badValue =>
          listMutations(example, badValue),
        )) {
          const { structuredContent } = await client.callTool({
            name,
            arguments: input,
          });
          if (structuredContent.code === 'internal_error') {
            failedCalls.push({ name, input });
          }
        }
        await client.close();
      }

      expect(failedCalls).toEqual([]);
    },
  );
});

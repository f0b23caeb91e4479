import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { cleanup } from '@testing-library/react-native';
import { Server as SocketServer } from 'socket.io';
import {
  createTestItem,
  TEST_PARTICIPANTS,
  TEST_USER,
  TEST_WORKSPACE,
} from './testData';

const EMPTY_PAGE = { data: [], nextCursor: null };
const EMPTY_CONTENT = { update: 'AAA=', stateVector: 'AA==' };

class ErrorResponse {
  constructor(
    readonly status,
    readonly body,
  ) {}
}

export function createErrorResponse(status, code, reason?) {
  return new ErrorResponse(status, { code, message: code, reason });
}

export function createPage(data) {
  return { data, nextCursor: null };
}

const DEFAULT_ROUTES = {
  'GET /health': { status: 'ok' },
  'POST /auth/verify': { token: 'test-token', user: TEST_USER },
  'GET /users/me': TEST_USER,
  'GET /workspaces': createPage([TEST_WORKSPACE]),
  [`GET /workspaces/${TEST_WORKSPACE.id}/participants`]:
    createPage(TEST_PARTICIPANTS),
  [`GET /items/${createTestItem().id}`]: createTestItem(),
};

const stopFunctions = [];

afterEach(async () => {
  cleanup();
  await Promise.all(stopFunctions.splice(0).map(stop => stop()));
});

/**
 * Scripted responses on loopback. `routes` maps "METHOD /path" to a body, an error response, or a
 * function of `{ body, query }`; `events` maps a socket event to a function that returns its
 * acknowledgement. Any other GET is an empty page.
 */
export async function startTestBackend(routes = {}, events = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://localhost');
    const route = `${request.method} ${url.pathname}`;
    const json = await text(request);
    const call = {
      route,
      body: json ? JSON.parse(json) : undefined,
      query: Object.fromEntries(url.searchParams),
    };
    requests.push(call);
    const handler =
      routes[route] ??
      DEFAULT_ROUTES[route] ??
      (request.method === 'GET' ? EMPTY_PAGE : {});
    const result =
      typeof handler === 'function' ? await handler(call) : handler;
    const { status, body } =
      result instanceof ErrorResponse ? result : { status: 200, body: result };
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
  });
  const sockets = new SocketServer(server);
  sockets.on('connection', socket =>
    socket.onAny(async (event, payload, acknowledge) => {
      const reply =
        (await events[event]?.(payload)) ??
        (event === 'join' ? EMPTY_CONTENT : {});
      acknowledge?.(reply);
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  stopFunctions.push(() =>
    Promise.all([sockets.close(), server.closeAllConnections()]),
  );
  return {
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    routes,
    requests,
    sockets,
  };
}

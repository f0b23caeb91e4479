import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { ErrorBody } from '../../src/api/types';
import { attachSocketStandIn, type EventHandlers } from './socketStandIn';

const SLOW_RESPONSE_DELAY_MS = 3000;
const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Allow-Methods': '*',
};

/** `silent` leaves requests unanswered, and `down` closes their connections. */
export const MODES = [
  'normal',
  'slow',
  '401',
  '402',
  '403',
  'silent',
  'down',
] as const;
export type Mode = (typeof MODES)[number];

export interface Call<Body = unknown> {
  /** "METHOD /path". */
  route: string;
  body: Body;
  query: Record<string, string | undefined>;
}

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {}
}

export function createErrorResponse(
  status: number,
  code: ErrorBody['code'],
  reason?: string,
): ErrorResponse {
  return new ErrorResponse(status, { code, message: code, reason });
}

export function createPage<Entry>(data: Entry[]) {
  return { data, nextCursor: null };
}

function findModeError(mode: Mode, { route }: Call): ErrorResponse | undefined {
  if (
    mode === '401' &&
    route !== 'GET /health' &&
    !route.startsWith('POST /auth/')
  ) {
    return createErrorResponse(401, 'unauthenticated');
  }
  if (mode === '402' && route === 'POST /items') {
    return createErrorResponse(402, 'item_limit_reached');
  }
  if (
    mode === '403' &&
    route !== 'GET /health' &&
    route !== 'POST /auth/code'
  ) {
    return createErrorResponse(403, 'forbidden', 'account_refused');
  }
  return undefined;
}

async function readCall(request: IncomingMessage): Promise<Call> {
  const url = new URL(request.url ?? '/', 'http://localhost');
  const body = await text(request);
  return {
    route: `${request.method} ${url.pathname}`,
    body:
      request.headers['content-type']?.includes('json') && body
        ? JSON.parse(body)
        : undefined,
    query: Object.fromEntries(url.searchParams),
  };
}

interface StandInOptions {
  /** Returns the response's body, or an ErrorResponse. */
  handleCall(call: Call): unknown;
  events?: EventHandlers;
  port?: number;
  host?: string;
}

/** An HTTP and Socket.IO server with no database and no access checks, whose failures can be chosen. */
export async function startStandInServer({
  handleCall,
  events = {},
  port = 0,
  host = '127.0.0.1',
}: StandInOptions) {
  let mode: Mode = 'normal';
  const server = createServer(async (request, response) => {
    const call = await readCall(request).catch(() => undefined);
    if (!call || mode === 'down') {
      response.destroy();
    } else if (request.method === 'OPTIONS') {
      response.writeHead(204, RESPONSE_HEADERS).end();
    } else if (mode !== 'silent') {
      if (mode === 'slow') {
        await delay(SLOW_RESPONSE_DELAY_MS);
      }
      const result = findModeError(mode, call) ?? (await handleCall(call));
      const { status, body } =
        result instanceof ErrorResponse
          ? result
          : { status: 200, body: result };
      response.writeHead(status, RESPONSE_HEADERS).end(JSON.stringify(body));
    }
  });
  const { sockets, content } = attachSocketStandIn(server, events);
  const isAnswering = () => mode !== 'silent' && mode !== 'down';
  sockets.use((socket, next) => (isAnswering() ? next() : socket.conn.close()));
  await once(server.listen(port, host), 'listening');

  return {
    serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    sockets,
    content,
    setMode(nextMode: Mode): void {
      mode = nextMode;
      if (!isAnswering()) {
        sockets.of('/').sockets.forEach(socket => socket.conn.close());
      }
    },
    stop: () => Promise.all([sockets.close(), server.closeAllConnections()]),
  };
}

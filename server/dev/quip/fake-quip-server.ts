import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { demoAccount } from './demo-account.ts';
import { FAKE_QUIP_TOKEN, type FakeAccount } from './fake-account.ts';

const HTML_PAGE_LENGTH = 1000;
const MAX_PAGE_SIZE = 100;

export interface FakeQuipOptions {
  port?: number;
  account?: FakeAccount;
  rateLimit?: { requestCount: number; windowSeconds: number };
}

/** Answers the next `count` requests whose address contains `addressPart`. */
export interface InjectedFailure {
  addressPart: string;
  status: number;
  count: number;
  headers?: Record<string, string>;
}

export type FakeQuipServer = Awaited<ReturnType<typeof startFakeQuipServer>>;

/** Quip's Automation API on loopback, written from its documentation. Tests may change the result's fields. */
export async function startFakeQuipServer({
  port = 0,
  account = demoAccount,
  rateLimit = { requestCount: 50, windowSeconds: 10 },
}: FakeQuipOptions = {}) {
  const state = {
    account,
    rateLimit,
    failures: new Array<InjectedFailure>(),
    requests: new Array<{ address: string; status: number }>(),
  };
  const app = express();
  app.use(createGuard(state), createRoutes(state));
  const listener = app.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(state, {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    async stop(): Promise<void> {
      listener.close().closeAllConnections();
      await once(listener, 'close');
    },
  });
}

type State = Required<Omit<FakeQuipOptions, 'port'>> & {
  failures: InjectedFailure[];
  requests: { address: string; status: number }[];
};

function sendError(
  response: Response,
  status: number,
  description: string,
): void {
  response.status(status).json({
    error: description,
    error_code: status,
    error_description: description,
  });
}

/** Authenticates, throttles and injects failures. */
function createGuard(state: State): RequestHandler {
  let [resetSeconds, usedCount, windowLimit] = [0, 0, state.rateLimit];
  return (request, response, next) => {
    response.on('finish', () =>
      state.requests.push({
        address: request.originalUrl,
        status: response.statusCode,
      }),
    );
    const { requestCount, windowSeconds } = state.rateLimit;
    if (Date.now() >= resetSeconds * 1000 || windowLimit !== state.rateLimit) {
      windowLimit = state.rateLimit;
      [resetSeconds, usedCount] = [
        Math.floor(Date.now() / 1000) + windowSeconds,
        0,
      ];
    }
    usedCount++;
    response.set({
      'X-Ratelimit-Limit': requestCount,
      'X-Ratelimit-Remaining': Math.max(0, requestCount - usedCount),
      'X-Ratelimit-Reset': resetSeconds,
    });
    const failure = state.failures.find(
      ({ addressPart, count }) =>
        count > 0 && request.originalUrl.includes(addressPart),
    );
    if (request.get('Authorization') !== `Bearer ${FAKE_QUIP_TOKEN}`) {
      sendError(response, 401, 'Invalid access_token');
    } else if (usedCount > requestCount) {
      sendError(response, 503, 'Over Rate Limit');
    } else if (failure) {
      failure.count--;
      sendError(
        response.set(failure.headers ?? {}),
        failure.status,
        'Request failed',
      );
    } else {
      response.set('Retry-After', '600');
      next();
    }
  };
}

function getQuery(request: Request, name: string): string {
  const value = request.query[name];
  return typeof value === 'string' ? value : '';
}

function mapIds(
  request: Request,
  getValue: (id: string) => object | undefined,
) {
  return Object.fromEntries(
    getQuery(request, 'ids')
      .split(',')
      .map(id => [id, getValue(id) ?? { error: 'Not found', error_code: 404 }]),
  );
}

function getPage(request: Request, totalLength: number, pageLength: number) {
  const start = Number(getQuery(request, 'cursor'));
  const end = start + pageLength;
  return {
    start,
    end,
    response_metadata: { next_cursor: end < totalLength ? String(end) : '' },
  };
}

function createRoutes(state: State) {
  const routes = express.Router();
  routes.get('/1/users/current', (_request, response) => {
    const {
      name,
      folders,
      sharedFolderIds,
      groupFolderIds = [],
    } = state.account;
    const ownFolderIds = ['private', 'starred', 'trash']
      .filter(id => folders[id])
      .map(id => [`${id}_folder_id`, id]);
    response.json({
      id: 'MayAEAChen0',
      name,
      shared_folder_ids: sharedFolderIds,
      group_folder_ids: groupFolderIds,
      ...Object.fromEntries(ownFolderIds),
    });
  });
  routes.get('/1/users/current/threads', (request, response) => {
    const threads = Object.entries(state.account.threads).map(
      ([id, thread]) => [id, { is_deleted: thread?.isDeleted ?? false }],
    );
    const { start, end, response_metadata } = getPage(
      request,
      threads.length,
      MAX_PAGE_SIZE,
    );
    response.json({
      threads: Object.fromEntries(threads.slice(start, end)),
      response_metadata,
    });
  });
  routes.get('/1/users/', (request, response) => {
    response.json(
      mapIds(request, id =>
        state.account.userNames?.[id]
          ? { id, name: state.account.userNames[id] }
          : undefined,
      ),
    );
  });
  routes.get('/1/folders/', (request, response) => {
    const { folders, threads } = state.account;
    const isListed = (id: string) =>
      threads[id]?.type !== 'CHAT' ||
      getQuery(request, 'include_chats') === 'true';
    response.json(
      mapIds(request, id => {
        const { title, threadIds = [], folderIds = [] } = folders[id] ?? {};
        const children = [
          ...threadIds
            .filter(isListed)
            .map(threadId => ({ thread_id: threadId })),
          ...folderIds.map(folderId => ({
            folder_id: folderId,
            restricted: folders[folderId] ? undefined : true,
          })),
        ];
        return (
          folders[id] && { folder: { id, title }, member_ids: [], children }
        );
      }),
    );
  });
  routes.get('/2/threads/', (request, response) => {
    if (getQuery(request, 'ids').split(',').length > MAX_PAGE_SIZE) {
      return sendError(response, 400, 'Too many ids');
    }
    response.json(
      mapIds(request, id => {
        const thread = state.account.threads[id];
        return (
          thread && {
            thread: {
              id,
              title: thread.title,
              type: thread.type ?? 'DOCUMENT',
              secret_path: thread.secretPath,
            },
          }
        );
      }),
    );
  });
  routes.get('/2/threads/:id/html', (request, response) => {
    const html = state.account.threads[request.params.id]?.html;
    if (html === undefined) {
      return sendError(response, 404, 'Thread has no document');
    }
    const { start, end, response_metadata } = getPage(
      request,
      html.length,
      HTML_PAGE_LENGTH,
    );
    response.json({ html: html.slice(start, end), response_metadata });
  });
  routes.get('/1/messages/:id', (request, response) => {
    const maxTime = Number(getQuery(request, 'max_created_usec') || Infinity);
    const messages = (
      state.account.threads[request.params.id]?.messages ?? []
    ).filter(message => message.created_usec <= maxTime);
    response.json(
      messages
        .sort((left, right) => right.created_usec - left.created_usec)
        .slice(
          0,
          Math.min(MAX_PAGE_SIZE, Number(getQuery(request, 'count') || 25)),
        ),
    );
  });
  routes.get('/1/blob/:threadId/:blobId', (request, response) => {
    const blob =
      state.account.threads[request.params.threadId]?.blobs?.[
        request.params.blobId
      ];
    if (!blob) {
      return sendError(response, 403, 'Not authorized');
    }
    response.type('application/octet-stream').send(blob);
  });
  return routes;
}

import createClient, { type Client } from 'openapi-fetch';
import { createRequiredContext } from '../context/createRequiredContext';
import type { AuthFailure } from '../store/connectionSlice';
import { ApiError, NetworkError } from './errors';
import { fetchWithTimeout } from './fetchWithTimeout';
import type { paths } from './schema';
import type { ErrorBody } from './types';

export type ApiClient = Client<paths>;

export const [ApiContext, useApi] =
  createRequiredContext<ApiClient>('ApiContext');

const REQUEST_TIMEOUT_MS = 20_000;
/** The writes that are repeated after a network error. Each carries an id that makes a repeat harmless. */
const REPEATABLE_PATH_PATTERN = /\/(auth\/code|auth\/verify|workspaces)$/;

export interface ConnectionListener {
  reportResponse(): void;
  reportNetworkError(): void;
  /** Resolves with whether the request should be sent again. */
  waitForRetry(retryIndex: number): Promise<boolean>;
}

interface ApiClientOptions {
  serverUrl: string;
  connection: ConnectionListener;
  getToken(): string | undefined;
  onAuthFailure(failure: AuthFailure): void;
}

/** A call that passes its own `fetch`, such as a large upload, has no timeout and no retries. */
export function createApiClient({
  serverUrl,
  connection,
  getToken,
  onAuthFailure,
}: ApiClientOptions): ApiClient {
  async function fetchWithRetries(request: Request): Promise<Response> {
    const isRepeatable =
      request.method === 'GET' || REPEATABLE_PATH_PATTERN.test(request.url);
    for (let retryIndex = 0; ; retryIndex++) {
      try {
        return await fetchWithTimeout(request, REQUEST_TIMEOUT_MS);
      } catch (error) {
        if (request.signal?.aborted) {
          throw error;
        }
        connection.reportNetworkError();
        if (!isRepeatable || !(await connection.waitForRetry(retryIndex))) {
          throw error;
        }
      }
    }
  }

  function getAuthorization(): string | null {
    const token = getToken();
    return token ? `Bearer ${token}` : null;
  }

  const client = createClient<paths>({
    baseUrl: serverUrl,
    fetch: fetchWithRetries,
  });
  client.use({
    onRequest({ request }) {
      const authorization = getAuthorization();
      if (authorization) {
        request.headers.set('Authorization', authorization);
      }
    },
    async onResponse({ request, response, schemaPath }) {
      const errorBody = response.ok
        ? undefined
        : await readErrorBody(response, connection);
      if (response.status < 500) {
        connection.reportResponse();
      }
      const failure =
        errorBody && findAuthFailure(request, errorBody, schemaPath);
      // A late response to a previous session says nothing about the current one.
      if (
        failure &&
        request.headers.get('Authorization') === getAuthorization()
      ) {
        onAuthFailure(failure);
      }
    },
    onError: ({ request }) =>
      new NetworkError(`${request.method} request got no response`),
  });
  return client;
}

/** Throws for the error page of a reverse proxy, which must count as neither a success nor a refusal. */
async function readErrorBody(
  response: Response,
  connection: ConnectionListener,
): Promise<ErrorBody> {
  const body = await response
    .clone()
    .json()
    .catch(() => undefined);
  if (typeof body?.code === 'string') {
    return body;
  }
  const message = `a proxy answered with status ${response.status}`;
  if (response.status === 413) {
    throw new ApiError({ code: 'payload_too_large', message });
  }
  connection.reportNetworkError();
  throw new NetworkError(message);
}

function findAuthFailure(
  request: Request,
  { code, reason }: ErrorBody,
  schemaPath: string,
): AuthFailure | undefined {
  if (!request.headers.has('Authorization')) {
    return code === 'forbidden' && schemaPath.startsWith('/auth/')
      ? 'accountRefused'
      : undefined;
  }
  if (reason === 'account_refused') {
    return 'accountRefused';
  }
  return code === 'unauthenticated' ? 'sessionExpired' : undefined;
}

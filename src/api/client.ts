import createClient, { type Client } from 'openapi-fetch';
import { createRequiredContext } from '../context/createRequiredContext';
import type { AuthFailure } from '../store/connectionSlice';
import { NetworkError } from './errors';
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
      if (response.status < 500) {
        connection.reportResponse();
      }
      const failure = await findAuthFailure(request, response, schemaPath);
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

async function findAuthFailure(
  request: Request,
  response: Response,
  schemaPath: string,
): Promise<AuthFailure | undefined> {
  if (!request.headers.has('Authorization')) {
    return response.status === 403 && schemaPath.startsWith('/auth/')
      ? 'accountRefused'
      : undefined;
  }
  if (response.status === 403) {
    const body: ErrorBody = await response.clone().json();
    return body.reason === 'account_refused' ? 'accountRefused' : undefined;
  }
  return response.status === 401 ? 'sessionExpired' : undefined;
}

import createClient, { type Client } from 'openapi-fetch';
import { createRequiredContext } from '../context/createRequiredContext';
import type { AuthFailure } from '../store/connectionSlice';
import { NetworkError } from './errors';
import { isIdempotent } from './idempotency';
import {
  type ConnectionListener,
  readApiError,
  RequestSender,
} from './RequestSender';
import type { paths } from './schema';
import type { ErrorBody } from './types';

export type ApiClient = Client<paths>;

export const [ApiContext, useApi] =
  createRequiredContext<ApiClient>('ApiContext');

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
  const sender = new RequestSender(connection);
  const idempotentRequests = new WeakSet<Request>();

  function getAuthorization(): string | null {
    const token = getToken();
    return token ? `Bearer ${token}` : null;
  }

  const client = createClient<paths>({
    baseUrl: serverUrl,
    fetch: request =>
      sender.sendRequest(request, idempotentRequests.has(request)),
  });
  client.use({
    onRequest({ request, schemaPath }) {
      if (isIdempotent(request.method, schemaPath)) {
        idempotentRequests.add(request);
      }
      const authorization = getAuthorization();
      if (authorization) {
        request.headers.set('Authorization', authorization);
      }
    },
    async onResponse({ request, response, schemaPath }) {
      const error = await readApiError(response);
      if (response.status < 500) {
        connection.reportResponse();
      }
      if (!error) {
        return;
      }
      const failure = findAuthFailure(request, error.body, schemaPath);
      // A late response to a previous session says nothing about the current one.
      if (
        failure &&
        request.headers.get('Authorization') === getAuthorization()
      ) {
        onAuthFailure(failure);
      }
      throw error;
    },
    onError: ({ request }) =>
      new NetworkError(`${request.method} request got no response`),
  });
  return client;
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

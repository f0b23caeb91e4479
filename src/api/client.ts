import createClient, { type Client } from 'openapi-fetch';
import { createRequiredContext } from '../context/createRequiredContext';
import { NetworkError } from './errors';
import type { paths } from './schema';

export type ApiClient = Client<paths>;

export const [ApiContext, useApi] =
  createRequiredContext<ApiClient>('ApiContext');

interface ApiClientOptions {
  serverUrl: string;
  getToken(): string | undefined;
  onUnauthenticated(): void;
}

export function createApiClient({
  serverUrl,
  getToken,
  onUnauthenticated,
}: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl: serverUrl });
  client.use({
    onRequest({ request }) {
      const token = getToken();
      if (token) {
        request.headers.set('Authorization', `Bearer ${token}`);
      }
    },
    onResponse({ response }) {
      if (response.status === 401) {
        onUnauthenticated();
      }
    },
    onError: ({ request }) =>
      new NetworkError(`${request.method} request got no response`),
  });
  return client;
}

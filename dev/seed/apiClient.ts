import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../src/api/schema';

export type ApiClient = Client<paths>;

export function createApiClient(serverUrl: string, token: string): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
}

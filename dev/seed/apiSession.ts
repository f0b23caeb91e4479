import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../src/api/schema';
import type { User } from '../../src/api/types';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { createApiClient } from './apiClient';

export interface SignInTarget {
  serverUrl: string;
  /** The latest code that the mail server received for each address. */
  codes: Map<string, string>;
  headers?: Record<string, string>;
}

export interface ApiSession {
  api: Client<paths>;
  token: string;
  user: User;
}

/** Signs in through the public API, as the app does. */
export async function signInWithCode(
  { serverUrl, codes, headers }: SignInTarget,
  email: string,
  displayName: string,
): Promise<ApiSession> {
  const publicApi = createClient<paths>({ baseUrl: serverUrl, headers });
  await unwrapResponse(publicApi.POST('/auth/code', { body: { email } }));
  const { token } = await unwrapResponse(
    publicApi.POST('/auth/verify', {
      body: { email, code: codes.get(email) ?? '' },
    }),
  );
  const api = createApiClient(serverUrl, token);
  const user = await unwrapResponse(
    api.PATCH('/users/me', { body: { displayName } }),
  );
  return { api, token, user };
}

export async function joinWorkspace(
  admin: ApiSession,
  workspaceId: string,
  member: ApiSession,
): Promise<void> {
  const { code } = await unwrapResponse(
    admin.api.POST('/workspaces/{id}/invites', {
      params: { path: { id: workspaceId } },
    }),
  );
  await unwrapResponse(member.api.POST('/workspaces/join', { body: { code } }));
}

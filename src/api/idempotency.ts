import type { paths } from './schema';

/**
 * Each carries a client-chosen id or sets a state. `POST /items` is idempotent too, but the queue of
 * pending items repeats it.
 */
const IDEMPOTENT_POST_PATHS: (keyof paths)[] = [
  '/auth/code',
  '/auth/verify',
  '/auth/passkey/assert/options',
  '/auth/passkey/register/options',
  '/folders',
  '/imports/{id}/cancel',
  '/inbox/read',
  '/items/{id}/duplicate',
  '/items/{id}/restore',
  '/items/{id}/threads',
  '/items/{id}/versions',
  '/items/{id}/views',
  '/threads/{id}/comments',
  '/workspaces',
  '/workspaces/join',
  '/workspaces/{id}/receipts',
];

/** A success removes the caller's right to the route, so a repeat would report a failure. */
const SINGLE_USE_ROUTES: `${'DELETE' | 'PUT'} ${keyof paths}`[] = [
  'DELETE /users/me',
  'PUT /workspaces/{id}/owner',
];

/** Whether a request that got no response can be sent again, although the server may have applied it. */
export function isIdempotent(method: string, schemaPath: string): boolean {
  return method === 'POST'
    ? IDEMPOTENT_POST_PATHS.some(path => path === schemaPath)
    : !SINGLE_USE_ROUTES.some(route => route === `${method} ${schemaPath}`);
}

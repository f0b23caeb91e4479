import type { ApiSession } from '../../dev/seed/apiSession';
import { unwrapResponse } from '../../src/api/unwrapResponse';

export function editBlocks({ api }: ApiSession, itemId: string, operations) {
  return unwrapResponse(
    api.POST('/items/{id}/blocks/edits', {
      params: { path: { id: itemId } },
      body: { operations },
    }),
  );
}

/** A duplicate's initial content is its first version, so no test waits for the idle timer. */
export function duplicateItem({ api }: ApiSession, itemId: string) {
  return unwrapResponse(
    api.POST('/items/{id}/duplicate', { params: { path: { id: itemId } } }),
  );
}

export async function listVersions({ api }: ApiSession, itemId: string) {
  const { data } = await unwrapResponse(
    api.GET('/items/{id}/versions', { params: { path: { id: itemId } } }),
  );
  return data;
}

export async function createGuestLink({ api }: ApiSession, itemId: string) {
  const { url } = await unwrapResponse(
    api.PUT('/items/{id}/guest-link', { params: { path: { id: itemId } } }),
  );
  return url;
}

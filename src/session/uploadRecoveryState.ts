import { fromByteArray } from 'base64-js';
import type { ApiClient } from '../api/client';
import { unwrapResponse } from '../api/unwrapResponse';
import type { RecoveryState } from '../sync/ItemLog';

export interface RecoveryVersion {
  itemId: string;
  versionId: string;
}

export async function uploadRecoveryState(
  api: ApiClient,
  itemId: string,
  { versionId, state }: RecoveryState,
): Promise<RecoveryVersion> {
  await unwrapResponse(
    api.POST('/items/{id}/versions', {
      params: { path: { id: itemId } },
      body: { id: versionId, state: fromByteArray(state) },
      // A large state can take longer than the request timeout.
      fetch: request => fetch(request),
    }),
  );
  return { itemId, versionId };
}

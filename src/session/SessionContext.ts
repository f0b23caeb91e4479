import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { AppStore } from '../store/store';
import type { SyncClient } from '../sync/SyncClient';
import type { UserStorage } from '../sync/UserStorage';

/** What the background tasks of one signed-in session share. */
export interface SessionContext {
  api: ApiClient;
  store: AppStore;
  queryClient: QueryClient;
  storage: UserStorage;
  syncClient: SyncClient;
  /** Aborted when the session ends. `api`, `store` and `queryClient` may then serve another user. */
  signal: AbortSignal;
}

import type { QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from '../api/client';
import { describeError } from '../api/errors';
import { createQueryClient } from '../api/queryClient';
import { showToast } from '../components/Toast';
import type { Services } from '../services/services';
import { signedOut } from '../store/authSlice';
import { restoreStore } from '../store/persistence';
import type { AppStore } from '../store/store';

export interface Runtime {
  store: AppStore;
  api: ApiClient;
  queryClient: QueryClient;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const store = await restoreStore(services, () =>
    showToast('Couldn’t save to this device.'),
  );
  const api = createApiClient({
    serverUrl: services.serverUrl,
    getToken: () => store.getState().auth.session?.token,
    onUnauthenticated: () => store.dispatch(signedOut()),
  });
  const queryClient = createQueryClient(error =>
    showToast(describeError(error)),
  );
  return { store, api, queryClient };
}

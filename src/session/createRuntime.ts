import type { QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from '../api/client';
import { describeError, hasErrorCode } from '../api/errors';
import { createQueryClient } from '../api/queryClient';
import { showToast } from '../components/Toast';
import type { Services } from '../services/services';
import { authFailed } from '../store/connectionSlice';
import { restoreStore } from '../store/persistence';
import { type AppStore, subscribeToValue } from '../store/store';
import { ObservableValue } from '../sync/ObservableValue';
import { showUpgradeSheet } from '../billing/showUpgradeSheet';
import { startConnectionMonitor } from './startConnectionMonitor';
import { UserSession } from './UserSession';

export interface Runtime {
  store: AppStore;
  api: ApiClient;
  queryClient: QueryClient;
  userSession: ObservableValue<UserSession | null>;
  checkConnection(): Promise<void>;
  destroy(): void;
}

/** Resolves when the device's session and cache are restored. It does not wait for the server. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const store = await restoreStore(services, () =>
    showToast('Couldn’t save to this device.'),
  );
  const { monitor, stopMonitor } = startConnectionMonitor(
    store,
    services.serverUrl,
  );
  const getToken = () => store.getState().auth.session?.token;
  const api = createApiClient({
    serverUrl: services.serverUrl,
    connection: monitor,
    getToken,
    onAuthFailure: failure => store.dispatch(authFailed(failure)),
  });
  const queryClient = createQueryClient(error => {
    services.triggerHaptic('notificationError');
    if (hasErrorCode(error, 'item_limit_reached')) {
      showUpgradeSheet('itemLimit');
    } else {
      showToast(describeError(error));
    }
  });
  const userSession = new ObservableValue<UserSession | null>(null);

  async function replaceUserSession() {
    const { session, isUserDataRetained } = store.getState().auth;
    userSession
      .getValue()
      ?.stop({ deletesStoredData: !session && !isUserDataRetained });
    userSession.setValue(
      session &&
        new UserSession({
          session,
          services,
          api,
          store,
          queryClient,
          monitor,
        }),
    );
    await userSession.getValue()?.start();
  }

  await replaceUserSession();
  const unsubscribe = subscribeToValue(store, getToken, replaceUserSession);
  return {
    store,
    api,
    queryClient,
    userSession,
    checkConnection: monitor.checkConnection,
    destroy() {
      unsubscribe();
      stopMonitor();
      userSession.getValue()?.stop({ deletesStoredData: false });
    },
  };
}

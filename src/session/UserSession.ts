import {
  matchQuery,
  type QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { unwrapResponse } from '../api/unwrapResponse';
import { showToast } from '../components/Toast';
import { createRequiredContext } from '../context/createRequiredContext';
import type { Services } from '../services/services';
import { type Session, userUpdated } from '../store/authSlice';
import {
  cacheFilled,
  selectIsOffline,
  storageStatusChanged,
  updateRequired,
} from '../store/connectionSlice';
import { selectIsAwaitingCreation } from '../store/pendingItemsSlice';
import { type AppStore, subscribeToValue } from '../store/store';
import { createSerialTask } from '../sync/createSerialTask';
import { NewerSchemaError } from '../sync/ItemLog';
import { ObservableValue } from '../sync/ObservableValue';
import { createSocket } from '../sync/socket';
import { SyncClient } from '../sync/SyncClient';
import { UserStorage } from '../sync/UserStorage';
import { addForegroundListener } from './addForegroundListener';
import type { ConnectionMonitor } from './ConnectionMonitor';
import { createInvalidator } from './createInvalidator';
import {
  dropQueriesMentioning,
  dropRefusedQueries,
} from './dropRefusedQueries';
import { FAVORITES_KEY, ItemCache } from './ItemCache';
import { maintainSocket } from './maintainSocket';
import {
  persistQueries,
  readStoredQueries,
  restoreQueries,
} from './persistQueries';
import { persistUserSlices, restoreUserSlices } from './persistUserSlices';
import { sendPendingItems } from './sendPendingItems';
import type { SessionContext } from './SessionContext';
import {
  type RecoveryVersion,
  uploadRecoveryState,
} from './uploadRecoveryState';

// An event can be lost between two server processes without any sign on the socket.
const RESYNC_INTERVAL_MS = 2 * 60_000;
const CACHE_REFRESH_INTERVAL_MS = 10 * 60_000;

interface UserSessionOptions {
  session: Session;
  services: Pick<Services, 'serverUrl' | 'storage' | 'fileCache'>;
  api: ApiClient;
  store: AppStore;
  queryClient: QueryClient;
  monitor: ConnectionMonitor;
}

/** Everything that runs for one signed-in user: their storage, socket, replicas and cache. */
export class UserSession implements SessionContext {
  readonly api: ApiClient;
  readonly store: AppStore;
  readonly queryClient: QueryClient;
  readonly storage: UserStorage;
  readonly syncClient: SyncClient;
  readonly itemCache: ItemCache;
  /** The saved recovery versions that the user has not been told about. */
  readonly recoveryVersions = new ObservableValue<RecoveryVersion[]>([]);

  private readonly monitor: ConnectionMonitor;
  private readonly fileCache: Services['fileCache'];
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private readonly stopFunctions: (() => void)[] = [];
  private readonly sendPendingItems = createSerialTask(async () => {
    const state = this.store.getState();
    if (!selectIsOffline(state) && Object.keys(state.pendingItems).length > 0) {
      // Another browser tab may have renamed or sent an item since this one read it.
      await restoreUserSlices(this.store, this.storage, this.signal).catch(
        this.reportReadError,
      );
      await sendPendingItems(this);
    }
  });

  constructor({
    session,
    services,
    api,
    store,
    queryClient,
    monitor,
  }: UserSessionOptions) {
    this.api = api;
    this.store = store;
    this.queryClient = queryClient;
    this.monitor = monitor;
    this.fileCache = services.fileCache;
    this.storage = new UserStorage(services.storage, session.user.id);
    this.itemCache = new ItemCache(this, this.reportReadError);
    this.syncClient = new SyncClient({
      socket: createSocket(services.serverUrl, session.token),
      storage: this.storage,
      isSocketDown: () => store.getState().connection.isSocketDown,
      isAwaitingCreation: itemId =>
        selectIsAwaitingCreation(store.getState(), itemId),
      uploadRecoveryState: async (itemId, recovery) => {
        const version = await uploadRecoveryState(api, itemId, recovery);
        this.recoveryVersions.setValue([
          ...this.recoveryVersions.getValue(),
          version,
        ]);
      },
      onReadError: this.reportReadError,
      onReplicaClosed: replica => this.itemCache.recordClosing(replica),
    });
  }

  /** Resolves when the stored data is restored. The socket connects afterwards. */
  async start(): Promise<void> {
    const { store, queryClient, storage } = this;
    this.stopFunctions.push(
      persistUserSlices(store, storage),
      dropRefusedQueries(this),
      queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (
          type === 'updated' &&
          query.state.data !== undefined &&
          !store.getState().connection.hasCache
        ) {
          store.dispatch(cacheFilled());
        }
      }),
      storage.hasWriteFailure.subscribe(() =>
        store.dispatch(
          storageStatusChanged({
            hasFailure: storage.hasWriteFailure.getValue(),
          }),
        ),
      ),
    );
    await this.restoreStoredData().catch(this.reportReadError);
    if (!this.signal.aborted) {
      this.stopFunctions.push(persistQueries(queryClient, storage));
      this.startSynchronization();
    }
  }

  stop({ deletesStoredData }: { deletesStoredData: boolean }): void {
    this.controller.abort();
    this.stopFunctions.forEach(stopFunction => stopFunction());
    this.syncClient.destroy();
    this.queryClient.clear();
    if (deletesStoredData) {
      Promise.all([
        this.storage.deleteAllAndClose(),
        this.fileCache.clearFiles(),
      ]).catch(() => showToast('Couldn’t remove your data from this device.'));
    } else {
      this.storage.close();
    }
  }

  private async restoreStoredData(): Promise<void> {
    await restoreUserSlices(this.store, this.storage, this.signal);
    await this.itemCache.readEntries();
    const queries = await readStoredQueries(this.storage);
    if (!this.signal.aborted) {
      restoreQueries(this.queryClient, queries);
    }
  }

  private startSynchronization(): void {
    const { store, queryClient, syncClient, itemCache } = this;
    const { socket } = syncClient;
    const invalidateQueries = createInvalidator(queryKey => {
      // A change to items or plans can make room for a pending item, or bring an unavailable one back.
      if (queryKey[0] === 'items' || queryKey[0] === 'workspaces') {
        this.sendPendingItems();
        syncClient.retryUnavailableItems();
      }
      return queryClient.invalidateQueries({ queryKey });
    });
    // Events are not replayed, so anything may have changed while the socket was down.
    socket.on('connect', () => {
      this.refreshServerData();
      itemCache.refreshCache();
    });
    socket.on('invalidate', ({ queryKey }: Schemas['InvalidateEvent']) =>
      invalidateQueries(queryKey),
    );
    socket.on('revoked', ({ id, kind }: Schemas['RevokedEvent']) => {
      dropQueriesMentioning(this, id);
      invalidateQueries([]);
      if (kind === 'workspace') {
        itemCache.refreshCache();
      }
    });
    const resynchronizeSession = () => {
      if (socket.connected) {
        syncClient.synchronizeAll();
        this.refreshServerData();
      }
    };
    this.stopFunctions.push(
      maintainSocket(socket, store, this.monitor),
      addForegroundListener(resynchronizeSession),
      repeatInForeground(resynchronizeSession, RESYNC_INTERVAL_MS),
      repeatInForeground(itemCache.refreshCache, CACHE_REFRESH_INTERVAL_MS),
      subscribeToValue(
        store,
        state => state.pendingItems,
        this.sendPendingItems,
      ),
      subscribeToValue(
        store,
        selectIsOffline,
        isOffline => !isOffline && this.refreshServerData(),
      ),
      queryClient.getQueryCache().subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'success' &&
          matchQuery({ queryKey: FAVORITES_KEY }, event.query)
        ) {
          itemCache.fillCache();
        }
      }),
    );
    // Loads the stored queues, so that they count as unsynced work without a connection too.
    syncClient.synchronizeAll();
  }

  private refreshServerData(): void {
    this.queryClient.invalidateQueries();
    this.refreshUser();
    restoreUserSlices(this.store, this.storage, this.signal)
      .catch(this.reportReadError)
      .then(this.sendPendingItems);
  }

  private async refreshUser(): Promise<void> {
    const getStoredUser = () => this.store.getState().auth.session?.user;
    const previousUser = getStoredUser();
    // After a failure the stored user stays until the next refresh.
    const user = await unwrapResponse(this.api.GET('/users/me')).catch(
      () => undefined,
    );
    const nextUser = replaceEqualDeep(previousUser, user);
    if (
      nextUser &&
      nextUser !== previousUser &&
      getStoredUser() === previousUser
    ) {
      this.store.dispatch(userUpdated(nextUser));
    }
  }

  private readonly reportReadError = (error: unknown): void => {
    if (error instanceof NewerSchemaError) {
      this.store.dispatch(updateRequired());
    } else {
      showToast('Couldn’t read what’s saved on this device.');
    }
  };
}

function repeatInForeground(task: () => void, intervalMs: number): () => void {
  const timer = setInterval(
    () => AppState.currentState === 'active' && task(),
    intervalMs,
  );
  return () => clearInterval(timer);
}

export const [UserSessionContext, useUserSession] =
  createRequiredContext<UserSession>('UserSessionContext');

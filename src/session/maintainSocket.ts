import type { Socket } from 'socket.io-client';
import type { ErrorBody } from '../api/types';
import {
  authFailed,
  selectIsOffline,
  socketStatusChanged,
  updateRequired,
} from '../store/connectionSlice';
import { type AppStore, subscribeToValue } from '../store/store';
import type { ConnectionMonitor } from './ConnectionMonitor';

const HANDSHAKE_RETRY_DELAY_MS = 3000;

/** Connects `socket`, keeps it connected and reports its status. Returns the function that stops this. */
export function maintainSocket(
  socket: Socket,
  store: AppStore,
  monitor: ConnectionMonitor,
): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function reportSocketDown() {
    store.dispatch(socketStatusChanged({ isDown: true }));
    monitor.reportNetworkError();
  }

  socket.on('connect', () => {
    store.dispatch(socketStatusChanged({ isDown: false }));
    if (selectIsOffline(store.getState())) {
      monitor.checkConnection();
    }
  });
  socket.on('disconnect', reason => {
    reportSocketDown();
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });
  socket.on('connect_error', ({ data }: Error & { data?: ErrorBody }) => {
    reportSocketDown();
    if (data?.code === 'update_required') {
      store.dispatch(updateRequired());
    } else if (data?.code === 'unauthenticated') {
      store.dispatch(authFailed('sessionExpired'));
    } else if (data?.reason === 'account_refused') {
      store.dispatch(authFailed('accountRefused'));
    } else if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    }
  });
  const unsubscribe = subscribeToValue(
    store,
    state => state.connection.reachability,
    reachability => {
      // Socket.IO takes up to 45 s to notice a dead connection, and up to 5 s to try again.
      const isStale = socket.connected
        ? reachability === 'noNetwork'
        : reachability === 'reachable';
      if (isStale && socket.active) {
        socket.disconnect().connect();
      }
    },
  );
  socket.connect();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

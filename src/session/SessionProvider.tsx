import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';
import type { ErrorBody, Schemas } from '../api/types';
import { useServices } from '../services/ServicesContext';
import { signedOut } from '../store/authSlice';
import { updateRequired } from '../store/connectionSlice';
import {
  CurrentUserContext,
  useAppDispatch,
  useAppSelector,
  WorkspaceIdContext,
} from '../store/hooks';
import { createSocket } from '../sync/socket';
import { SyncClient, SyncClientContext } from '../sync/SyncClient';

const HANDSHAKE_RETRY_DELAY_MS = 3000;

/** Provides the signed-in user, their workspace and their socket; each is null when signed out. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const session = useAppSelector(state => state.auth.session);
  const workspaceId = useAppSelector(state => state.preferences.workspaceId);
  const syncClient = useSessionSyncClient(session?.token);
  return (
    <CurrentUserContext value={session?.user ?? null}>
      <WorkspaceIdContext value={workspaceId}>
        <SyncClientContext value={syncClient}>{children}</SyncClientContext>
      </WorkspaceIdContext>
    </CurrentUserContext>
  );
}

function useSessionSyncClient(token: string | undefined): SyncClient | null {
  const { serverUrl } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const syncClient = useMemo(
    () => (token ? new SyncClient(createSocket(serverUrl, token)) : null),
    [serverUrl, token],
  );

  useEffect(() => {
    if (!syncClient) {
      return undefined;
    }
    const { socket } = syncClient;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    // Events are not replayed, so anything may have changed while the socket was down.
    socket.on('connect', () => queryClient.invalidateQueries());
    socket.on('revoked', () => queryClient.invalidateQueries());
    socket.on('invalidate', ({ queryKey }: Schemas['InvalidateEvent']) =>
      queryClient.invalidateQueries({ queryKey }),
    );
    socket.on(
      'disconnect',
      reason => reason === 'io server disconnect' && socket.connect(),
    );
    socket.on('connect_error', ({ data }: Error & { data?: ErrorBody }) => {
      if (data?.code === 'update_required') {
        dispatch(updateRequired());
      } else if (data?.code === 'unauthenticated') {
        dispatch(signedOut());
      } else if (!socket.active) {
        retryTimer = setTimeout(
          () => socket.connect(),
          HANDSHAKE_RETRY_DELAY_MS,
        );
      }
    });
    socket.connect();
    return () => {
      clearTimeout(retryTimer);
      syncClient.destroy();
      queryClient.clear();
    };
  }, [syncClient, queryClient, dispatch]);

  return syncClient;
}

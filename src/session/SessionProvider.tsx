import type { ReactNode } from 'react';
import {
  CurrentUserContext,
  useAppSelector,
  WorkspaceIdContext,
} from '../store/hooks';
import { useObservableValue } from '../sync/ObservableValue';
import { SyncClientContext } from '../sync/SyncClient';
import type { Runtime } from './createRuntime';
import { UserSessionContext } from './UserSession';

/** Provides the signed-in user, their workspace and their socket; each is null when signed out. */
export function SessionProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}) {
  const user = useAppSelector(state => state.auth.session?.user);
  const workspaceId = useAppSelector(state => state.preferences.workspaceId);
  const userSession = useObservableValue(runtime.userSession);
  return (
    <CurrentUserContext value={user ?? null}>
      <WorkspaceIdContext value={workspaceId}>
        <UserSessionContext value={userSession}>
          <SyncClientContext value={userSession?.syncClient ?? null}>
            {children}
          </SyncClientContext>
        </UserSessionContext>
      </WorkspaceIdContext>
    </CurrentUserContext>
  );
}

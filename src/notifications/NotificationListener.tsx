import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../api/client';
import {
  getNotificationsQuery,
  INBOX_KEY,
  type Notification,
  useMarkNotificationsRead,
} from '../api/inbox';
import type { Schemas } from '../api/types';
import { showToast } from '../components/Toast';
import { describeOutOfScope } from '../screens/agents/agentLabels';
import type { PushEvent } from '../services/Push';
import { useServices } from '../services/ServicesContext';
import { addForegroundListener } from '../session/addForegroundListener';
import { useAppDispatch, useAppSelector, useCurrentUser } from '../store/hooks';
import { workspaceSelected } from '../store/preferencesSlice';
import { SyncClientContext } from '../sync/SyncClient';
import { useSocketEvent } from '../sync/useSocketEvent';
import { type NotificationTarget, useOpenTarget } from './useOpenTarget';
import {
  isPermissionTrigger,
  usePushRegistration,
} from './usePushRegistration';

/** Keeps the inbox live, registers the device for push and opens tapped pushes. Mount it once, inside the navigator. */
export function NotificationListener() {
  const userId = useAppSelector(state => state.auth.session?.user.id);
  const syncClient = use(SyncClientContext);
  return userId && syncClient ? <SessionListener key={userId} /> : null;
}

function SessionListener() {
  const api = useApi();
  const queryClient = useQueryClient();
  const workspaceId = useAppSelector(state => state.preferences.workspaceId);
  const { registerDevice, requestPermission } = usePushRegistration();
  usePushTaps();

  useSocketEvent<Notification>('notify', notification => {
    queryClient.invalidateQueries({ queryKey: INBOX_KEY });
    if (isPermissionTrigger(notification)) {
      requestPermission();
    }
  });
  useSocketEvent<Schemas['AgentOutOfScopeEvent']>(
    'agent:out-of-scope',
    ({ agentName }) => showToast(describeOutOfScope(agentName)),
  );
  // Renaming, trashing or restricting an item changes its entries.
  useSocketEvent<Schemas['InvalidateEvent']>('invalidate', ({ queryKey }) => {
    if (queryKey[0] === 'items') {
      queryClient.invalidateQueries({ queryKey: INBOX_KEY });
    }
  });

  useSocketEvent('connect', () => {
    registerDevice();
    // Replaces the device's copy even while the tab is hidden, because access may have changed.
    if (workspaceId) {
      queryClient.prefetchInfiniteQuery({
        ...getNotificationsQuery(api, workspaceId),
        staleTime: 0,
      });
    }
  });
  useEffect(() => {
    registerDevice();
    // The user may have granted permission in the system's settings.
    return addForegroundListener(() => registerDevice());
  }, [registerDevice]);
  return null;
}

function usePushTaps(): void {
  const { push } = useServices();
  const user = useCurrentUser();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const workspaceId = useAppSelector(state => state.preferences.workspaceId);
  const openTarget = useOpenTarget();
  const { mutate: markRead } = useMarkNotificationsRead({ isSilent: true });
  const [pendingTarget, setPendingTarget] = useState<NotificationTarget>();

  const handlePush = useEffectEvent(
    ({ message: { userId, notificationId, target }, isTapped }: PushEvent) => {
      if (!isTapped || userId !== user.id) {
        return;
      }
      if (notificationId) {
        markRead({ workspaceId: target.workspaceId, notificationId });
      }
      if (workspaceId && workspaceId !== target.workspaceId) {
        // The open screens belong to the other workspace.
        navigation.reset({ routes: [{ name: 'Tabs' }] });
      }
      dispatch(workspaceSelected(target.workspaceId));
      setPendingTarget(target);
    },
  );
  useEffect(() => push.onMessage(event => handlePush(event)), [push]);

  // The workspace's screens exist only after the render that follows its selection.
  const openPendingTarget = useEffectEvent((target: NotificationTarget) => {
    setPendingTarget(undefined);
    openTarget(target);
  });
  useEffect(() => {
    if (pendingTarget?.workspaceId !== workspaceId || !pendingTarget) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() =>
      openPendingTarget(pendingTarget),
    );
    return () => cancelAnimationFrame(frameId);
  }, [pendingTarget, workspaceId]);
}

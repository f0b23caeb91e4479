import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWorkspaces } from '../../api/workspaces';
import {
  addUpgradeRequestListener,
  type UpgradeReason,
} from '../../billing/showUpgradeSheet';
import { showToast } from '../../components/Toast';
import { useCurrentWorkspace } from '../../hooks/useCurrentWorkspace';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { workspaceSelected } from '../../store/preferencesSlice';
import { ChatSession } from '../chat/ChatSession';
import { UpgradeSheet } from './UpgradeSheet';

/** Mounts the chat session and the upgrade sheet, which outlive the workspace's screens. */
export function WorkspaceHost() {
  const workspaceId = useAppSelector(
    ({ auth, preferences }) => auth.session && preferences.workspaceId,
  );
  return workspaceId ? (
    <CurrentWorkspaceHost key={workspaceId} workspaceId={workspaceId} />
  ) : null;
}

function CurrentWorkspaceHost({ workspaceId }: { workspaceId: string }) {
  const workspace = useCurrentWorkspace();
  const [upgradeReason, setUpgradeReason] = useState<UpgradeReason>();
  useEffect(() => addUpgradeRequestListener(setUpgradeReason), []);
  useExitUnavailableWorkspace(workspaceId);
  return (
    <>
      <ChatSession />
      {workspace && upgradeReason && (
        <UpgradeSheet
          workspace={workspace}
          reason={upgradeReason}
          onClose={() => setUpgradeReason(undefined)}
        />
      )}
    </>
  );
}

/** Returns to the picker when the user was removed from the workspace or it was deleted. */
function useExitUnavailableWorkspace(workspaceId: string): void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const { data: workspaces, isSuccess, isFetching } = useWorkspaces();
  const isUnavailable =
    isSuccess &&
    !isFetching &&
    !workspaces.some(({ id }) => id === workspaceId);
  useEffect(() => {
    if (isUnavailable) {
      dispatch(workspaceSelected(null));
      queryClient.removeQueries({
        predicate: ({ queryKey }) => queryKey.includes(workspaceId),
      });
      showToast('You’re no longer in that workspace.');
    }
  }, [isUnavailable, workspaceId, dispatch, queryClient]);
}

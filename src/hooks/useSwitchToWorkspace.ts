import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWorkspaces } from '../api/workspaces';
import { useAppDispatch, useWorkspaceId } from '../store/hooks';
import { workspaceSelected } from '../store/preferencesSlice';

/** A link can open content of another of the user's workspaces, which then becomes the current one. */
export function useSwitchToWorkspace(workspaceId: string | undefined): void {
  const dispatch = useAppDispatch();
  const currentWorkspaceId = useWorkspaceId();
  const isFocused = useIsFocused();
  // Cached content can outlive the membership.
  const isMember = useWorkspaces().data?.some(({ id }) => id === workspaceId);
  useEffect(() => {
    if (
      isFocused &&
      isMember &&
      workspaceId &&
      workspaceId !== currentWorkspaceId
    ) {
      dispatch(workspaceSelected(workspaceId));
    }
  }, [dispatch, isFocused, isMember, workspaceId, currentWorkspaceId]);
}

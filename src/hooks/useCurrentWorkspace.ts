import type { Workspace } from '../api/types';
import { useWorkspaces } from '../api/workspaces';
import { useWorkspaceId } from '../store/hooks';

/** Undefined until the workspace list has loaded. */
export function useCurrentWorkspace(): Workspace | undefined {
  const workspaceId = useWorkspaceId();
  return useWorkspaces().data?.find(workspace => workspace.id === workspaceId);
}

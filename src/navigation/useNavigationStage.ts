import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';

type NavigationStage =
  'updateRequired' | 'signIn' | 'name' | 'workspacePicker' | 'workspace';

function selectStage({
  auth,
  connection,
  preferences,
}: RootState): NavigationStage {
  if (connection.isUpdateRequired) {
    return 'updateRequired';
  }
  if (!auth.session) {
    return 'signIn';
  }
  if (!auth.session.user.displayName) {
    return 'name';
  }
  return preferences.workspaceId ? 'workspace' : 'workspacePicker';
}

export function useNavigationStage(): NavigationStage {
  return useAppSelector(selectStage);
}

/** Returns the `if` hook of a group of screens. */
export function createStageCondition(stage: NavigationStage): () => boolean {
  return function useIsStage() {
    return useNavigationStage() === stage;
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Item } from '../../api/types';
import { useWorkspaces } from '../../api/workspaces';
import { useAppDispatch } from '../../store/hooks';
import { workspaceSelected } from '../../store/preferencesSlice';

/** A link can open an item of another of the user's workspaces, whose members and rooms the editor needs. */
export function useSelectItemWorkspace(item: Item | undefined): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const workspaceId = useWorkspaces().data?.find(
    ({ id }) => id === item?.workspaceId,
  )?.id;
  useEffect(() => {
    if (isFocused && workspaceId) {
      dispatch(workspaceSelected(workspaceId));
    }
  }, [dispatch, isFocused, workspaceId]);
}

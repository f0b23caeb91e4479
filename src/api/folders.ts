import { useMutation, useQuery } from '@tanstack/react-query';
import { MAX_FOLDER_DEPTH } from '#content/limits';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import { describeError, hasErrorReason } from './errors';
import type { Schemas } from './types';
import { unwrapList, unwrapResponse } from './unwrapResponse';
import { useInvalidateQueries } from './useInvalidateQueries';

export type Folder = Schemas['Folder'];

// Under `items`, because a folder's count and time follow its items.
const FOLDERS_KEY = ['items', 'folders'];

/** Every folder of the current workspace, in creation order. */
export function useFolders() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: [...FOLDERS_KEY, workspaceId],
    queryFn: () =>
      unwrapList(api.GET('/folders', { params: { query: { workspaceId } } })),
  });
}

export function useCreateFolder() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (input: Pick<Folder, 'id' | 'parentId' | 'name'>) =>
      unwrapResponse(api.POST('/folders', { body: { workspaceId, ...input } })),
    onSuccess: useInvalidateQueries(FOLDERS_KEY),
  });
}

export function useUpdateFolder(folderId: string) {
  const api = useApi();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (body: Schemas['UpdateFolder']) =>
      unwrapResponse(
        api.PATCH('/folders/{id}', {
          params: { path: { id: folderId } },
          body,
        }),
      ),
    onSuccess: useInvalidateQueries(FOLDERS_KEY),
  });
}

export function useDeleteFolder(folderId: string, onDeleted: () => void) {
  const api = useApi();
  const invalidateItems = useInvalidateQueries(['items']);
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.DELETE('/folders/{id}', { params: { path: { id: folderId } } }),
      ),
    onSuccess: () => {
      onDeleted();
      invalidateItems();
    },
  });
}

export function describeFolderError(error: unknown): string {
  if (hasErrorReason(error, 'folder_too_deep')) {
    return `Folders can be nested up to ${MAX_FOLDER_DEPTH} deep.`;
  }
  return hasErrorReason(error, 'folder_cycle')
    ? 'A folder can’t move into itself.'
    : describeError(error);
}

import { useMemo } from 'react';
import { useFolders } from '../../api/folders';
import { useItems } from '../../api/items';
import { loadNextPage } from '../../api/loadNextPage';

/** The children of `folderId`, or of the root when it is null. `content` is undefined until both lists have loaded. */
export function useFolderContent(folderId: string | null) {
  const foldersQuery = useFolders();
  const itemsQuery = useItems({ folderId: folderId ?? 'root' });
  const { data: allFolders } = foldersQuery;
  const { data: items } = itemsQuery;
  const content = useMemo(() => {
    const folders = allFolders?.filter(folder => folder.parentId === folderId);
    if (folderId) {
      folders?.sort(
        (first, second) =>
          Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
      );
    }
    return folders && items && { folders, items };
  }, [allFolders, items, folderId]);
  return {
    content,
    isEmpty: content?.folders.length === 0 && content.items.length === 0,
    error: foldersQuery.error ?? itemsQuery.error,
    refetch: () => Promise.all([foldersQuery.refetch(), itemsQuery.refetch()]),
    fetchNextPage: () => loadNextPage(itemsQuery),
  };
}

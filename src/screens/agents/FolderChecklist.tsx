import { getFolderPath } from '#content/folder-tree';
import { type Folder, useFolders } from '../../api/folders';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Notice } from '../../components/Notice';
import { SkeletonList } from '../../components/Skeleton';
import { LoadErrorRow } from '../connection/LoadErrorRow';

/** A chosen folder includes its subfolders, so they are not listed. */
export function FolderChecklist({
  folderIds,
  onChange,
}: {
  folderIds: string[];
  onChange(folderIds: string[]): void;
}) {
  const { data: folders, isError, refetch } = useFolders();
  if (!folders) {
    return isError ? (
      <Card>
        <LoadErrorRow subject="your folders" onRetry={refetch} />
      </Card>
    ) : (
      <SkeletonList rowCount={2} />
    );
  }
  if (folders.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="folder-outline"
        message="There are no folders yet. Create one on Home, or choose the whole workspace."
      />
    );
  }

  const toggleFolder = (folderId: string) =>
    onChange(
      folderIds.includes(folderId)
        ? folderIds.filter(id => id !== folderId)
        : [
            ...folderIds.filter(
              id =>
                !getFolderPath(folders, id).some(
                  ancestor => ancestor.id === folderId,
                ),
            ),
            folderId,
          ],
    );
  const listVisibleFolders = (parentId: string | null): Folder[] =>
    folders
      .filter(folder => folder.parentId === parentId)
      .flatMap(folder => [
        folder,
        ...(folderIds.includes(folder.id) ? [] : listVisibleFolders(folder.id)),
      ]);

  return (
    <Card>
      {listVisibleFolders(null).map(({ id, name, parentId }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          icon={parentId ? 'return-down-forward-outline' : 'folder-outline'}
          title={name}
          aria-label={getFolderPath(folders, id)
            .map(folder => folder.name)
            .join(' / ')}
          isChecked={folderIds.includes(id)}
          onPress={() => toggleFolder(id)}
        />
      ))}
    </Card>
  );
}

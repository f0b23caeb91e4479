import { useState } from 'react';
import { MAX_TITLE_LENGTH } from '#content/limits';
import {
  describeFolderError,
  type Folder,
  useDeleteFolder,
  useUpdateFolder,
} from '../../api/folders';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { MenuAction } from '../../components/ContextMenu';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { listContentCounts } from './FolderRow';
import { MoveSheet } from './MoveSheet';

/** The entries of a folder's menu. The caller renders `sheets`. */
export function useFolderActions(folder: Folder, onDeleted?: () => void) {
  const [openSheet, setOpenSheet] = useState<'rename' | 'move' | 'delete'>();
  const updateFolder = useUpdateFolder(folder.id);
  const deleteFolder = useDeleteFolder(folder.id, () => {
    setOpenSheet(undefined);
    onDeleted?.();
  });
  const closeSheet = () => setOpenSheet(undefined);
  const counts = listContentCounts(folder);

  const actions: MenuAction[] = [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => setOpenSheet('rename'),
    },
    {
      label: 'Move to…',
      icon: 'folder-open-outline',
      onPress: () => setOpenSheet('move'),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];
  const sheets = (
    <>
      {openSheet === 'rename' && (
        <TextPromptSheet
          title="Rename"
          label="Folder name"
          submitLabel="Save"
          lengthLimit={MAX_TITLE_LENGTH}
          initialValue={folder.name}
          onSubmit={name => updateFolder.mutateAsync({ name })}
          describeError={describeFolderError}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <MoveSheet
          name={folder.name}
          currentFolderId={folder.parentId}
          movedFolderId={folder.id}
          onMove={parentId => updateFolder.mutateAsync({ parentId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this folder?"
          message={
            counts.length > 0
              ? `Everything in it moves to Home: ${counts.join(' and ')}.`
              : 'It’s empty, so nothing else changes.'
          }
          confirmLabel="Delete folder"
          isDestructive
          isPending={deleteFolder.isPending}
          onConfirm={deleteFolder.mutate}
          onClose={closeSheet}
        />
      )}
    </>
  );
  return { actions, sheets };
}

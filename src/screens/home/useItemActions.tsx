import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_TITLE_LENGTH } from '#content/limits';
import { truncateText } from '#content/text';
import { describeError } from '../../api/errors';
import {
  useDiscardPendingItem,
  useDuplicateItem,
  useUpdateItem,
} from '../../api/itemMutations';
import { useRestoreItem, useTrashItem } from '../../api/trash';
import type { Item } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { MenuAction } from '../../components/ContextMenu';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { showToast } from '../../components/Toast';
import { useCreateDeckAction } from '../deck/useCreateDeckAction';
import { ExportItemSheet } from '../exports/ExportItemSheet';
import { ShareSheet } from '../share/ShareSheet';
import { useFavoriteAction } from './FavoriteButton';
import { MoveSheet } from './MoveSheet';

const MAX_QUOTED_TITLE_LENGTH = 40;

export function quoteTitle(title: string): string {
  return `“${truncateText(title, MAX_QUOTED_TITLE_LENGTH)}”`;
}

interface ItemActionOptions {
  /** Listed before Delete. */
  extraActions?: MenuAction[];
  onTrashed?(): void;
}

/** The entries of an item's menu. The caller renders `sheets`. */
export function useItemActions(
  item: Item,
  { extraActions = [], onTrashed }: ItemActionOptions = {},
) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<
    'rename' | 'move' | 'share' | 'export' | 'discard'
  >();
  const updateItem = useUpdateItem({ handlesErrors: true });
  const duplicateItem = useDuplicateItem();
  const trashItem = useTrashItem();
  const restoreItem = useRestoreItem();
  const discardPendingItem = useDiscardPendingItem(item.id);
  const createDeckAction = useCreateDeckAction(item);
  const closeSheet = () => setOpenSheet(undefined);
  const openRename = () => setOpenSheet('rename');
  const openShare = () => setOpenSheet('share');

  function createCopy() {
    duplicateItem.mutate(item.id, {
      onSuccess: copy =>
        showToast(`Created ${quoteTitle(copy.title)}`, {
          label: 'Open',
          onPress: () => navigation.navigate('Item', { itemId: copy.id }),
        }),
    });
  }

  // Trashing can unmount an editor's menu before the response arrives, which drops the callbacks of `mutate`.
  async function moveToTrash() {
    const isTrashed = await trashItem.mutateAsync(item.id).then(
      () => true,
      () => false,
    );
    if (isTrashed) {
      showToast(`Deleted ${quoteTitle(item.title)}`, {
        label: 'Undo',
        onPress: () => restoreItem.mutate(item.id),
      });
      onTrashed?.();
    }
  }

  const actions: MenuAction[] = [
    useFavoriteAction(item),
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: openRename,
    },
    {
      label: 'Move to…',
      icon: 'folder-open-outline',
      onPress: () => setOpenSheet('move'),
    },
    { label: 'Duplicate', icon: 'copy-outline', onPress: createCopy },
    { label: 'Share', icon: 'share-outline', onPress: openShare },
    ...(item.type === 'doc' ? [createDeckAction] : []),
    {
      label: 'Export',
      icon: 'download-outline',
      onPress: () => setOpenSheet('export'),
    },
    ...extraActions,
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: discardPendingItem ? () => setOpenSheet('discard') : moveToTrash,
    },
  ];
  const sheets = (
    <>
      {openSheet === 'rename' && (
        <TextPromptSheet
          title="Rename"
          label="Title"
          submitLabel="Save"
          lengthLimit={MAX_TITLE_LENGTH}
          initialValue={item.title}
          onSubmit={title => updateItem.mutateAsync({ itemId: item.id, title })}
          describeError={describeError}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <MoveSheet
          name={item.title}
          currentFolderId={item.folderId}
          onMove={folderId =>
            updateItem.mutateAsync({ itemId: item.id, folderId })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'share' && <ShareSheet item={item} onClose={closeSheet} />}
      {openSheet === 'export' && (
        <ExportItemSheet item={item} onClose={closeSheet} />
      )}
      {openSheet === 'discard' && discardPendingItem && (
        <ConfirmSheet
          title={`Delete ${quoteTitle(item.title)}?`}
          message="It hasn’t synced yet, so it won’t go to Trash. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            closeSheet();
            onTrashed?.();
            discardPendingItem();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
  return { actions, sheets, openRename, openShare };
}

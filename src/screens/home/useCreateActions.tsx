import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { MAX_TITLE_LENGTH } from '#content/limits';
import { describeFolderError, useCreateFolder } from '../../api/folders';
import { useCreateItem } from '../../api/itemMutations';
import type { Item } from '../../api/types';
import type { MenuAction } from '../../components/ContextMenu';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { IconTile, ItemTile } from '../../components/Tile';
import { UNTITLED } from '../item/itemTitle';

const ITEM_TYPES = ['doc', 'sheet', 'deck'] as const;
const MENU_TILE_SIZE = 36;

/** The entries of the "+" menu for `folderId`, or for the root when it is null. The caller renders `sheets`. */
export function useCreateActions(folderId: string | null) {
  const navigation = useNavigation();
  const createItem = useCreateItem();
  const createFolder = useCreateFolder();
  // Chosen when the sheet opens, so that a retry after a lost response creates no second folder.
  const [newFolderId, setNewFolderId] = useState<string>();

  function createAndOpenItem(type: Item['type']) {
    if (!createItem.isPending) {
      createItem.mutate(
        { type, folderId, title: UNTITLED },
        { onSuccess: item => navigation.navigate('Item', { itemId: item.id }) },
      );
    }
  }

  const actions: MenuAction[] = [
    ...ITEM_TYPES.map(type => ({
      label: `New ${type}`,
      leading: <ItemTile type={type} size={MENU_TILE_SIZE} />,
      onPress: () => createAndOpenItem(type),
    })),
    {
      label: 'New folder',
      leading: <IconTile icon="folder" size={MENU_TILE_SIZE} />,
      hasDividerAbove: true,
      onPress: () => setNewFolderId(generateUuid()),
    },
  ];
  const sheets = newFolderId && (
    <TextPromptSheet
      title="New folder"
      label="Folder name"
      submitLabel="Create folder"
      lengthLimit={MAX_TITLE_LENGTH}
      onSubmit={name =>
        createFolder.mutateAsync({ id: newFolderId, parentId: folderId, name })
      }
      describeError={describeFolderError}
      onClose={() => setNewFolderId(undefined)}
    />
  );
  return { actions, sheets, createAndOpenItem };
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import type { Folder } from '../../api/folders';
import type { Item } from '../../api/types';
import { Card } from '../../components/Card';
import { ContextMenu, type MenuAction } from '../../components/ContextMenu';
import type { MenuAnchor } from '../../components/MenuPressable';
import { FolderRow } from './FolderRow';
import { ItemRow } from './ItemRow';
import { useFolderActions } from './useFolderActions';
import { useItemActions } from './useItemActions';

export type RowHandlers = ReturnType<typeof useRowHandlers>['rowHandlers'];

/**
 * Opens a screen's items and folders, and their long-press menus. The screen renders `rowMenu`:
 * a row cannot hold it, because rows are recycled and an action may remove its row.
 */
export function useRowHandlers() {
  const navigation = useNavigation();
  const [rowMenu, setRowMenu] = useState<ReactNode>();
  const rowHandlers = useMemo(
    () => ({
      getItemHandlers: (
        item: Item,
        preview: ReactNode = (
          <Card>
            <ItemRow item={item} />
          </Card>
        ),
      ) => ({
        onPress: () => navigation.navigate('Item', { itemId: item.id }),
        onOpenMenu: (anchor: MenuAnchor) =>
          setRowMenu(
            <ItemMenu
              key={item.id}
              item={item}
              anchor={anchor}
              preview={preview}
            />,
          ),
      }),
      getFolderHandlers: (folder: Folder) => ({
        onPress: () =>
          navigation.dispatch(
            StackActions.push('Folder', { folderId: folder.id }),
          ),
        onOpenMenu: (anchor: MenuAnchor) =>
          setRowMenu(
            <FolderMenu
              key={folder.id}
              folder={folder}
              anchor={anchor}
              preview={
                <Card>
                  <FolderRow folder={folder} />
                </Card>
              }
            />,
          ),
      }),
    }),
    [navigation],
  );
  return { rowHandlers, rowMenu };
}

interface MenuPlacement {
  anchor: MenuAnchor;
  preview: ReactNode;
}

function ItemMenu({ item, ...placement }: MenuPlacement & { item: Item }) {
  return <RowMenu {...placement} {...useItemActions(item)} />;
}

function FolderMenu({
  folder,
  ...placement
}: MenuPlacement & { folder: Folder }) {
  return <RowMenu {...placement} {...useFolderActions(folder)} />;
}

/** Stays mounted after the menu closes, for the sheets that its actions open. A new `anchor` reopens it. */
function RowMenu({
  anchor,
  preview,
  actions,
  sheets,
}: MenuPlacement & { actions: MenuAction[]; sheets: ReactNode }) {
  const [closedAnchor, setClosedAnchor] = useState<MenuAnchor>();
  return (
    <>
      {anchor !== closedAnchor && (
        <ContextMenu
          anchor={anchor}
          preview={preview}
          actions={actions}
          onClose={() => setClosedAnchor(anchor)}
        />
      )}
      {sheets}
    </>
  );
}

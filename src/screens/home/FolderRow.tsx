import type { Folder } from '../../api/folders';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { IconTile } from '../../components/Tile';
import { formatCount } from '../../formatting/formatCount';

/** Such as `['2 folders', '5 items']`, without the zero counts. */
export function listContentCounts({
  folderCount,
  itemCount,
}: Folder): string[] {
  return [
    ...(folderCount > 0 ? [formatCount(folderCount, 'folder')] : []),
    ...(itemCount > 0 ? [formatCount(itemCount, 'item')] : []),
  ];
}

interface FolderRowProps extends Pick<ListRowProps, 'onPress' | 'onOpenMenu'> {
  folder: Folder;
}

export function FolderRow({ folder, ...handlers }: FolderRowProps) {
  return (
    <ListRow
      title={folder.name}
      subtitle={listContentCounts(folder).join(' · ') || 'Empty'}
      leading={<IconTile icon="folder" />}
      hasChevron
      {...handlers}
    />
  );
}

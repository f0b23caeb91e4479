import { reorderItems } from 'react-native-reorderable-list';
import { useFavorites, useReorderFavorites } from '../../api/favorites';
import { ListRow } from '../../components/ListRow';
import { ItemTile } from '../../components/Tile';
import { ReorderSheet } from './ReorderSheet';

export function ReorderFavoritesSheet({ onClose }: { onClose(): void }) {
  const { data: items = [] } = useFavorites();
  const reorderFavorites = useReorderFavorites();
  return (
    <ReorderSheet
      title="Reorder favorites"
      height="62%"
      entries={items}
      getLabel={item => item.title}
      renderRow={(item, handle) => (
        <ListRow
          title={item.title}
          leading={<ItemTile type={item.type} />}
          trailing={handle}
          minHeight={64}
        />
      )}
      onMove={(fromIndex, toIndex) =>
        reorderFavorites.mutate(reorderItems(items, fromIndex, toIndex))
      }
      onClose={onClose}
    />
  );
}

import { Pressable, StyleSheet, View } from 'react-native';
import ReorderableList, {
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { useReorderFavorites } from '../../api/favorites';
import type { Item } from '../../api/types';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ItemTile } from '../../components/Tile';
import { useServices } from '../../services/ServicesContext';
import { gutters, TAP_TARGET_SIZE } from '../../theme/layout';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function ReorderFavoritesSheet({
  items,
  onClose,
}: {
  items: Item[];
  onClose(): void;
}) {
  const { triggerHaptic } = useServices();
  const reorderFavorites = useReorderFavorites();

  function moveItem(fromIndex: number, toIndex: number) {
    if (toIndex >= 0 && toIndex < items.length) {
      triggerHaptic('selection');
      reorderFavorites.mutate(reorderItems(items, fromIndex, toIndex));
    }
  }

  return (
    <BottomSheet
      title="Reorder favorites"
      height="62%"
      isContentDraggable
      onClose={onClose}
    >
      <ReorderableList
        data={items}
        keyExtractor={item => item.id}
        style={styles.list}
        onReorder={({ from, to }) => moveItem(from, to)}
        renderItem={({ item, index }) => (
          <DraggableRow
            item={item}
            onMove={offset => moveItem(index, index + offset)}
          />
        )}
      />
      <ScreenFooter>
        <Button label="Done" onPress={onClose} />
      </ScreenFooter>
    </BottomSheet>
  );
}

function DraggableRow({
  item,
  onMove,
}: {
  item: Item;
  onMove(offset: number): void;
}) {
  const { triggerHaptic } = useServices();
  const startDrag = useReorderableDrag();
  const handle = (
    <Pressable
      role="button"
      aria-label={`Reorder ${item.title}`}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPressIn={() => {
        triggerHaptic('impactMedium');
        startDrag();
      }}
      style={styles.handle}
    >
      <Icon name="reorder-two-outline" size={24} />
    </Pressable>
  );
  return (
    <View style={styles.row}>
      <Card>
        <ListRow
          title={item.title}
          leading={<ItemTile type={item.type} />}
          trailing={handle}
          minHeight={64}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: gutters.list, paddingVertical: 4 },
  handle: {
    width: TAP_TARGET_SIZE,
    height: TAP_TARGET_SIZE,
    marginRight: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

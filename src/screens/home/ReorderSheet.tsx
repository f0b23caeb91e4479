import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ReorderableList, {
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useServices } from '../../services/ServicesContext';
import { gutters, TAP_TARGET_SIZE } from '../../theme/layout';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ReorderSheetProps<Entry> {
  title: string;
  height: string;
  entries: Entry[];
  /** Names the entry in the accessibility label of its drag handle. */
  getLabel(entry: Entry): string;
  renderRow(entry: Entry, handle: ReactNode): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
  onClose(): void;
}

export function ReorderSheet<Entry extends { id: string }>({
  title,
  height,
  entries,
  getLabel,
  renderRow,
  onMove,
  onClose,
}: ReorderSheetProps<Entry>) {
  const { triggerHaptic } = useServices();

  function moveEntry(fromIndex: number, toIndex: number) {
    if (toIndex >= 0 && toIndex < entries.length) {
      triggerHaptic('selection');
      onMove(fromIndex, toIndex);
    }
  }

  return (
    <BottomSheet
      title={title}
      height={height}
      isContentDraggable
      onClose={onClose}
    >
      <ReorderableList
        data={entries}
        keyExtractor={entry => entry.id}
        style={styles.list}
        onReorder={({ from, to }) => moveEntry(from, to)}
        renderItem={({ item: entry, index }) => (
          <View style={styles.row}>
            <Card>
              {renderRow(
                entry,
                <DragHandle
                  label={getLabel(entry)}
                  onMove={offset => moveEntry(index, index + offset)}
                />,
              )}
            </Card>
          </View>
        )}
      />
      <ScreenFooter>
        <Button label="Done" onPress={onClose} />
      </ScreenFooter>
    </BottomSheet>
  );
}

function DragHandle({
  label,
  onMove,
}: {
  label: string;
  onMove(offset: number): void;
}) {
  const { triggerHaptic } = useServices();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${label}`}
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

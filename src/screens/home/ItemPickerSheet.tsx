import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItems } from '../../api/items';
import { loadNextPage } from '../../api/loadNextPage';
import type { Item } from '../../api/types';
import { BottomSheet } from '../../components/BottomSheet';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonList } from '../../components/Skeleton';
import { TextField } from '../../components/TextField';
import { ITEM_TYPE_APPEARANCES } from '../../components/Tile';
import { useBottomInset } from '../../components/useBottomInset';
import { CARD_GAP, gutters } from '../../theme/layout';
import { QueryLoadError } from '../connection/QueryLoadError';
import { ItemRow } from './ItemRow';

interface ItemPickerSheetProps {
  title: string;
  type?: Item['type'];
  /** For a choice among several types. */
  includedTypes?: Item['type'][];
  excludedItemId?: string;
  emptyTexts?: { title: string; message: string };
  /** The caller closes the sheet. */
  onSelect(item: Item): void;
  onClose(): void;
}

/** Chooses one of the workspace's items, most recently updated first. */
export function ItemPickerSheet({
  title,
  type,
  includedTypes,
  excludedItemId,
  emptyTexts,
  onSelect,
  onClose,
}: ItemPickerSheetProps) {
  const paddingBottom = useBottomInset();
  const [filterText, setFilterText] = useState('');
  const query = useItems({ type });
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    query;
  const filter = filterText.trim().toLowerCase();
  const items =
    data?.filter(
      item =>
        item.id !== excludedItemId &&
        (!includedTypes || includedTypes.includes(item.type)) &&
        item.title.toLowerCase().includes(filter),
    ) ?? [];
  const isFilterIncomplete = filter !== '' && hasNextPage && !isError;
  useEffect(() => {
    if (isFilterIncomplete && !isFetching) {
      fetchNextPage();
    }
  }, [isFilterIncomplete, isFetching, fetchNextPage, data]);

  function renderEmptyState() {
    if (!data && isError) {
      return <QueryLoadError subject="your items" onRetry={refetch} />;
    }
    if (!data || isFilterIncomplete) {
      return <SkeletonList />;
    }
    const typeName = type
      ? ITEM_TYPE_APPEARANCES[type].label.toLowerCase()
      : 'item';
    return filter ? (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="Check the spelling or try fewer words."
      />
    ) : (
      <EmptyState
        icon="documents-outline"
        title={`No ${typeName}s to choose from`}
        message="Create one from Home first."
        {...emptyTexts}
      />
    );
  }

  return (
    <BottomSheet title={title} height="92%" onClose={onClose}>
      <View style={styles.filter}>
        <TextField
          label="Find by title"
          value={filterText}
          onChangeText={setFilterText}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <BottomSheetFlatList<Item>
        data={items}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom }]}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === items.length - 1}
          >
            <ItemRow item={item} onPress={() => onSelect(item)} />
          </CardSegment>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: gutters.list, paddingBottom: CARD_GAP },
  list: { paddingHorizontal: gutters.list },
});

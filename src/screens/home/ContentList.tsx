import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder } from '../../api/folders';
import type { Item } from '../../api/types';
import { CardSegment } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { RecyclingList } from '../../lists/RecyclingList';
import {
  CARD_GAP,
  gutters,
  HEADER_FADE_HEIGHT,
  LIST_BOTTOM_PADDING,
} from '../../theme/layout';
import { FolderRow } from './FolderRow';
import { ItemRow } from './ItemRow';
import { useItemsRefreshControl } from './useItemsRefreshControl';
import type { RowHandlers } from './useRowHandlers';

// Without a limit, every row that a long jump mounted stays mounted.
const MAX_RECYCLED_ROW_COUNT = 20;

interface ContentListProps {
  folders: Folder[];
  items: Item[];
  /** Without a title, a gap separates the two cards. */
  itemsTitle?: string;
  header?: ReactElement;
  rowHandlers: RowHandlers;
  onEndReached(): void;
}

/** A card of folders, then a card of items, in one virtualised list. */
export function ContentList({
  folders,
  items,
  itemsTitle,
  header,
  rowHandlers,
  onEndReached,
}: ContentListProps) {
  const entries = useMemo(() => [...folders, ...items], [folders, items]);
  const itemsHeader = itemsTitle ? (
    <SectionHeader title={itemsTitle} />
  ) : (
    folders.length > 0 && <View style={styles.gap} />
  );

  function renderEntry({
    item: entry,
    index,
  }: {
    item: Folder | Item;
    index: number;
  }) {
    const isFirstItem = index === folders.length;
    return (
      <View style={styles.row}>
        {isFirstItem && itemsHeader}
        <CardSegment
          isFirst={index === 0 || isFirstItem}
          isLast={index === folders.length - 1 || index === entries.length - 1}
        >
          {'type' in entry ? (
            <ItemRow item={entry} {...rowHandlers.getItemHandlers(entry)} />
          ) : (
            <FolderRow
              folder={entry}
              {...rowHandlers.getFolderHandlers(entry)}
            />
          )}
        </CardSegment>
      </View>
    );
  }

  return (
    <RecyclingList
      data={entries}
      keyExtractor={entry => entry.id}
      getItemType={entry => ('type' in entry ? 'item' : 'folder')}
      renderItem={renderEntry}
      // An updated item moves to the top, where it should be seen instead of scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      ListHeaderComponent={header ?? <View style={styles.topSpacer} />}
      contentContainerStyle={styles.content}
      refreshControl={useItemsRefreshControl()}
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_BOTTOM_PADDING },
  row: { paddingHorizontal: gutters.list },
  topSpacer: { height: HEADER_FADE_HEIGHT },
  gap: { height: CARD_GAP },
});

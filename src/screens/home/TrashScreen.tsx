import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { TRASH_RETENTION_DAYS } from '#content/limits';
import { loadNextPage } from '../../api/loadNextPage';
import { useRestoreItem, useTrashedItems } from '../../api/trash';
import type { Item } from '../../api/types';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { ItemTile } from '../../components/Tile';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../formatting/formatCount';
import { useGoBack } from '../../hooks/useGoBack';
import { RecyclingList } from '../../lists/RecyclingList';
import {
  gutters,
  HEADER_FADE_HEIGHT,
  LIST_BOTTOM_PADDING,
} from '../../theme/layout';
import { QueryFallback } from '../connection/QueryFallback';
import { quoteTitle } from './useItemActions';
import { useItemsRefreshControl } from './useItemsRefreshControl';

export function TrashScreen() {
  return (
    <Screen header={<ScreenHeader title="Trash" onBack={useGoBack()} />}>
      <TrashList />
    </Screen>
  );
}

function TrashList() {
  const navigation = useNavigation();
  const refreshControl = useItemsRefreshControl();
  const query = useTrashedItems();
  const items = query.data;
  const restoreMutation = useRestoreItem();

  function restoreItem({ id: itemId, title }: Item) {
    restoreMutation.mutate(itemId, {
      onSuccess: () =>
        showToast(`Restored ${quoteTitle(title)}`, {
          label: 'Open',
          onPress: () => navigation.navigate('Item', { itemId }),
        }),
    });
  }

  if (!items) {
    return <QueryFallback query={query} subject="Trash" />;
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon="trash-outline"
        title="Trash is empty"
        message={`Deleted items stay here for ${TRASH_RETENTION_DAYS} days.`}
      />
    );
  }
  return (
    <RecyclingList
      data={items}
      keyExtractor={item => item.id}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={
        <Text color="textMetadata" style={styles.introduction}>
          Items stay here for {TRASH_RETENTION_DAYS} days, then they’re gone for
          good.
        </Text>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <ListRow
            title={item.title}
            subtitle={`${formatCount(countRemainingDays(item), 'day')} left`}
            leading={<ItemTile type={item.type} />}
            trailing={
              <Button
                label="Restore"
                accessibilityLabel={`Restore ${item.title}`}
                variant="tonal"
                isSmall
                isPending={
                  restoreMutation.isPending &&
                  restoreMutation.variables === item.id
                }
                onPress={() => restoreItem(item)}
              />
            }
          />
        </CardSegment>
      )}
    />
  );
}

function countRemainingDays({ deletedAt }: Item): number {
  return Math.max(1, TRASH_RETENTION_DAYS - dayjs().diff(deletedAt, 'day'));
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: gutters.list,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
  introduction: {
    paddingTop: HEADER_FADE_HEIGHT,
    paddingBottom: 16,
    paddingHorizontal: 4,
  },
});

import { FlatList, StyleSheet, View } from 'react-native';
import { useFavorites } from '../../api/favorites';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { gutters, radii } from '../../theme/layout';
import { LoadErrorRow } from '../connection/LoadErrorRow';
import { FAVORITE_CARD_SIZE, FavoriteCard } from './FavoriteCard';
import type { RowHandlers } from './useRowHandlers';

export function FavoritesSection({
  rowHandlers,
  onReorder,
}: {
  rowHandlers: RowHandlers;
  onReorder(): void;
}) {
  const {
    data: items = [],
    isPending,
    isLoadingError,
    refetch,
  } = useFavorites();
  const skeletons = [0, 1, 2].map(index => (
    <Skeleton
      key={index}
      {...FAVORITE_CARD_SIZE}
      radius={radii.card}
      rowIndex={index}
    />
  ));
  return (
    <>
      <View style={styles.inset}>
        <SectionHeader
          title="Favorites"
          action={
            items.length > 1
              ? { label: 'Reorder', onPress: onReorder }
              : undefined
          }
        />
        {isLoadingError && (
          <Card>
            <LoadErrorRow subject="your favorites" onRetry={refetch} />
          </Card>
        )}
        {!isPending && !isLoadingError && items.length === 0 && (
          <Card>
            <ListRow
              icon="star-outline"
              title={
                <Text color="textMetadata">Star anything to keep it here.</Text>
              }
            />
          </Card>
        )}
      </View>
      {isPending ? (
        <View style={[styles.cards, styles.skeletons]}>{skeletons}</View>
      ) : (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={items}
          keyExtractor={item => item.id}
          contentContainerStyle={styles.cards}
          renderItem={({ item }) => (
            <FavoriteCard
              item={item}
              {...rowHandlers.getItemHandlers(
                item,
                <FavoriteCard item={item} />,
              )}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: gutters.list },
  cards: { paddingHorizontal: gutters.list, gap: 10 },
  skeletons: { flexDirection: 'row', overflow: 'hidden' },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentItems } from '../../api/items';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { gutters } from '../../theme/layout';
import { LoadErrorRow } from '../connection/LoadErrorRow';
import { ItemRow } from './ItemRow';
import type { RowHandlers } from './useRowHandlers';

const COLLAPSED_ROW_COUNT = 3;

export function RecentSection({ rowHandlers }: { rowHandlers: RowHandlers }) {
  const {
    data: items = [],
    isPending,
    isLoadingError,
    refetch,
  } = useRecentItems();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isPending && !isLoadingError && items.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title="Recent" />
      {isPending ? (
        <SkeletonList rowCount={COLLAPSED_ROW_COUNT} />
      ) : (
        <Card>
          {isLoadingError && (
            <LoadErrorRow subject="recent items" onRetry={refetch} />
          )}
          {items
            .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
            .map(item => (
              <ItemRow
                key={item.id}
                item={item}
                {...rowHandlers.getItemHandlers(item)}
              />
            ))}
          {items.length > COLLAPSED_ROW_COUNT && (
            <ListRow
              title={
                <Text variant="label" color="textSubtle">
                  {isExpanded ? 'Show fewer' : `Show all ${items.length}`}
                </Text>
              }
              leading={<View style={styles.tileSpacer} />}
              trailing={
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  size={20}
                  color="controlBorder"
                />
              }
              minHeight={48}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: gutters.list },
  tileSpacer: { width: 40 },
});

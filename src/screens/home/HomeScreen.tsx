import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useCreateItem, useItems, useRecentItems } from '../../api/items';
import { Button } from '../../components/Button';
import { Card, CardSegment } from '../../components/Card';
import { CreateButton } from '../../components/CreateButton';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { Wordmark } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { ItemTile } from '../../components/Tile';
import { useTabBarClearance } from '../../components/useBottomInset';
import { gutters, LIST_BOTTOM_PADDING } from '../../theme/layout';
import { UNTITLED } from '../item/itemTitle';
import { FirstDocumentIllustration } from './FirstDocumentIllustration';
import { ItemRow } from './ItemRow';

export function HomeScreen() {
  const navigation = useNavigation();
  const createItem = useCreateItem();
  const bottomOffset = useTabBarClearance();

  function createDocument() {
    createItem.mutate(
      { type: 'doc', title: UNTITLED },
      { onSuccess: item => navigation.navigate('Item', { itemId: item.id }) },
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader>
          <Wordmark />
        </ScreenHeader>
      }
    >
      <HomeContent onCreateDocument={createDocument} />
      <CreateButton
        bottomOffset={bottomOffset}
        actions={[
          {
            label: 'New doc',
            leading: <ItemTile type="doc" />,
            onPress: createDocument,
          },
        ]}
      />
    </Screen>
  );
}

function HomeContent({ onCreateDocument }: { onCreateDocument(): void }) {
  const navigation = useNavigation();
  const { data: items, isError, refetch, fetchNextPage } = useItems();
  const { data: recentItems = [] } = useRecentItems();
  if (!items) {
    return isError ? (
      <LoadError subject="your workspace" onRetry={refetch} />
    ) : (
      <View style={styles.content}>
        <SectionHeader title="Recent" />
        <SkeletonList />
      </View>
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        illustration={<FirstDocumentIllustration />}
        title="Create your first document"
        message="Write a plan, add a live table, and invite your team to edit it with you."
      >
        <Button
          label="New doc"
          icon="add"
          onPress={onCreateDocument}
          style={styles.action}
        />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      contentContainerStyle={styles.content}
      onEndReached={fetchNextPage}
      ListHeaderComponent={
        <>
          {recentItems.length > 0 && (
            <>
              <SectionHeader title="Recent" />
              <Card>
                {recentItems.map(item => (
                  <ItemRow
                    key={item.id}
                    item={item}
                    onPress={() =>
                      navigation.navigate('Item', { itemId: item.id })
                    }
                  />
                ))}
              </Card>
            </>
          )}
          <SectionHeader title="All items" />
        </>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <ItemRow
            item={item}
            onPress={() => navigation.navigate('Item', { itemId: item.id })}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: gutters.list,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
  action: { minWidth: 260 },
});

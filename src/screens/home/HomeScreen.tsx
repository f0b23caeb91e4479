import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CreateButton } from '../../components/CreateButton';
import { EmptyState } from '../../components/EmptyState';
import { Wordmark } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useTabBarClearance } from '../../components/useBottomInset';
import { useResponsiveLayout } from '../../components/useResponsiveLayout';
import { useIsAdmin } from '../../hooks/useIsAdmin';
import { gutters } from '../../theme/layout';
import { QueryLoadError } from '../connection/QueryLoadError';
import { ContentList } from './ContentList';
import { FavoritesSection } from './FavoritesSection';
import { FirstDocumentIllustration } from './FirstDocumentIllustration';
import { RecentSection } from './RecentSection';
import { ReorderFavoritesSheet } from './ReorderFavoritesSheet';
import { useCreateActions } from './useCreateActions';
import { useFolderContent } from './useFolderContent';
import { type RowHandlers, useRowHandlers } from './useRowHandlers';

export function HomeScreen() {
  const { actions, sheets, createAndOpenItem } = useCreateActions(null);
  const { rowHandlers, rowMenu } = useRowHandlers();
  // Not in FavoritesSection, which remounts when the list below it loads.
  const [isReordering, setIsReordering] = useState(false);
  return (
    <Screen header={<HomeHeader />}>
      <HomeContent
        rowHandlers={rowHandlers}
        onCreateDocument={() => createAndOpenItem('doc')}
        onReorderFavorites={() => setIsReordering(true)}
      />
      <CreateButton bottomOffset={useTabBarClearance()} actions={actions} />
      {sheets}
      {rowMenu}
      {isReordering && (
        <ReorderFavoritesSheet onClose={() => setIsReordering(false)} />
      )}
    </Screen>
  );
}

/** The sidebar already shows the logo. */
function HomeHeader() {
  return useResponsiveLayout().hasSidebar ? (
    <ScreenHeader title="Home" />
  ) : (
    <ScreenHeader>
      <Wordmark />
    </ScreenHeader>
  );
}

interface HomeContentProps {
  rowHandlers: RowHandlers;
  onCreateDocument(): void;
  onReorderFavorites(): void;
}

function HomeContent({
  rowHandlers,
  onCreateDocument,
  onReorderFavorites,
}: HomeContentProps) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { content, isEmpty, error, refetch, fetchNextPage } =
    useFolderContent(null);
  const sections = (
    <>
      <FavoritesSection
        rowHandlers={rowHandlers}
        onReorder={onReorderFavorites}
      />
      <RecentSection rowHandlers={rowHandlers} />
    </>
  );
  if (!content) {
    return error ? (
      <QueryLoadError subject="your workspace" onRetry={refetch} />
    ) : (
      <View>
        {sections}
        <View style={styles.section}>
          <SectionHeader title="Folders" />
          <SkeletonList />
        </View>
      </View>
    );
  }
  if (isEmpty) {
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
        {isAdmin && (
          <Button
            label="Import"
            icon="download-outline"
            variant="outline"
            onPress={() => navigation.navigate('Import')}
          />
        )}
      </EmptyState>
    );
  }
  const hasFolders = content.folders.length > 0;
  return (
    <ContentList
      {...content}
      itemsTitle={hasFolders ? 'Not in a folder' : 'All items'}
      header={
        <>
          {sections}
          {hasFolders && (
            <View style={styles.section}>
              <SectionHeader title="Folders" />
            </View>
          )}
        </>
      }
      rowHandlers={rowHandlers}
      onEndReached={fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: gutters.list },
  action: { minWidth: 260 },
});

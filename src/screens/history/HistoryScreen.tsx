import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useItem } from '../../api/items';
import { loadNextPage } from '../../api/loadNextPage';
import { useVersions } from '../../api/versions';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useBottomInset } from '../../components/useBottomInset';
import { formatDay } from '../../formatting/formatTime';
import { useGoBack } from '../../hooks/useGoBack';
import { RecyclingList } from '../../lists/RecyclingList';
import { gutters, HEADER_FADE_HEIGHT } from '../../theme/layout';
import { QueryLoadError } from '../connection/QueryLoadError';
import { VersionRow } from './VersionRow';

export function HistoryScreen({
  route,
}: StaticScreenProps<{ itemId: string }>) {
  const { itemId } = route.params;
  const goBack = useGoBack();
  const { data: item } = useItem(itemId);
  return (
    <Screen
      header={
        <ScreenHeader
          title="Version history"
          subtitle={item?.title}
          onBack={goBack}
        />
      }
    >
      <VersionList itemId={itemId} />
    </Screen>
  );
}

function VersionList({ itemId }: { itemId: string }) {
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const query = useVersions(itemId);
  const { data: versions, error, refetch } = query;

  if (!versions) {
    return error ? (
      <QueryLoadError subject="the history" onRetry={refetch} />
    ) : (
      <View style={styles.skeleton}>
        <SkeletonList />
      </View>
    );
  }
  if (versions.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title="No earlier versions"
        message="Sheaf saves one every 10 minutes while you work."
      />
    );
  }
  const days = versions.map(version => formatDay(version.createdAt));
  return (
    <RecyclingList
      data={versions}
      keyExtractor={version => version.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutters.list, paddingBottom }}
      onEndReached={() => loadNextPage(query)}
      renderItem={({ item: version, index }) => {
        const isFirstOfDay = days[index] !== days[index - 1];
        return (
          <>
            {isFirstOfDay && <SectionHeader title={days[index]} />}
            <CardSegment
              isFirst={isFirstOfDay}
              isLast={days[index] !== days[index + 1]}
            >
              <VersionRow
                version={version}
                onPress={() =>
                  navigation.navigate('VersionPreview', {
                    itemId,
                    versionId: version.id,
                  })
                }
              />
            </CardSegment>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: HEADER_FADE_HEIGHT, paddingHorizontal: gutters.list },
});

import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useItem } from '../../api/items';
import { loadNextPage } from '../../api/loadNextPage';
import { useVersions } from '../../api/versions';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useGoBack } from '../../hooks/useGoBack';
import { DayList } from '../../lists/DayList';
import { QueryFallback } from '../connection/QueryFallback';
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
  const query = useVersions(itemId);
  const versions = query.data;
  if (!versions) {
    return (
      <QueryFallback query={query} subject="the history" sectionTitle="Today" />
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
  return (
    <DayList
      entries={versions}
      renderRow={version => (
        <VersionRow
          version={version}
          onPress={() =>
            navigation.navigate('VersionPreview', {
              itemId,
              versionId: version.id,
            })
          }
        />
      )}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

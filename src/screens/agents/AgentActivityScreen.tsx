import {
  CommonActions,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { type AgentActivity, useAgentActivity } from '../../api/agents';
import { loadNextPage } from '../../api/loadNextPage';
import { useParticipants } from '../../api/participants';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatClockTime } from '../../formatting/formatTime';
import { useGoBack } from '../../hooks/useGoBack';
import { DayList } from '../../lists/DayList';
import { gutters } from '../../theme/layout';
import { QueryFallback } from '../connection/QueryFallback';
import { describeAction, describeRefusal } from './agentLabels';

type ActivityParams = { agentId: string; outcome?: 'refused' };

export function AgentActivityScreen({
  route,
}: StaticScreenProps<ActivityParams>) {
  const { agentId, outcome } = route.params;
  const navigation = useNavigation();
  const { displayName, isAgent } = useParticipants().getParticipant(agentId);
  return (
    <Screen
      hasFixedTop
      header={
        <ScreenHeader
          title="Activity"
          subtitle={isAgent ? displayName : undefined}
          onBack={useGoBack()}
        />
      }
    >
      <View style={styles.filter}>
        <SegmentedControl
          label="Show"
          options={[
            { value: 'all', label: 'Everything' },
            { value: 'refused', label: 'Refused' },
          ]}
          value={outcome ?? 'all'}
          onChange={value =>
            navigation.dispatch(
              CommonActions.setParams({
                outcome: value === 'all' ? undefined : value,
              }),
            )
          }
        />
      </View>
      <ActivityList key={outcome} agentId={agentId} outcome={outcome} />
    </Screen>
  );
}

function ActivityList({ agentId, outcome }: ActivityParams) {
  const query = useAgentActivity(agentId, outcome);
  const entries = query.data;
  if (!entries) {
    return (
      <QueryFallback
        query={query}
        subject="the activity"
        sectionTitle="Today"
      />
    );
  }
  if (entries.length === 0) {
    return outcome ? (
      <EmptyState
        icon="shield-checkmark"
        tone="agent"
        title="Nothing was refused"
        message="Requests outside its access will show up here."
      />
    ) : (
      <EmptyState
        icon="pulse"
        tone="agent"
        title="No activity yet"
        message="Once it connects, what it reads and changes shows up here for 90 days."
      />
    );
  }
  return (
    <DayList
      entries={entries}
      renderRow={entry => <ActivityRow entry={entry} />}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

function ActivityRow({ entry }: { entry: AgentActivity }) {
  const navigation = useNavigation();
  const { title, icon } = describeAction(entry);
  const { itemId, itemTitle } = entry;
  const isRefused = entry.outcome === 'refused';
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={title}
      subtitle={[isRefused && describeRefusal(entry), itemTitle]
        .filter(Boolean)
        .join('\n')}
      leading={
        <IconTile
          icon={isRefused ? 'hand-left-outline' : icon}
          tone={isRefused ? 'error' : entry.isWrite ? 'agent' : 'neutral'}
        />
      }
      minHeight={64}
      trailing={
        <View style={isLargeText ? styles.trailingRow : styles.trailingColumn}>
          <Text variant="caption" color="textMetadata">
            {formatClockTime(entry.createdAt)}
          </Text>
          {isRefused && <Badge label="Refused" tone="error" />}
        </View>
      }
      onPress={
        itemId ? () => navigation.navigate('Item', { itemId }) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: gutters.list, paddingTop: 4 },
  trailingRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  trailingColumn: { alignItems: 'flex-end', gap: 4 },
});

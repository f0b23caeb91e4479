import { StyleSheet, View } from 'react-native';
import { listMentionedIds } from '#content/mentions';
import { useAgentMentions } from '../../api/agents';
import { useParticipants } from '../../api/participants';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { describeOutOfScope } from './agentLabels';

/** Under the user's own message or comment: the status of each agent that it mentions. */
export function TaskStatuses({
  targetId,
  body,
}: {
  targetId: string;
  body: string;
}) {
  return listMentionedIds(body).map(id => (
    <MentionStatus key={id} targetId={targetId} mentionedId={id} />
  ));
}

function MentionStatus({
  targetId,
  mentionedId,
}: {
  targetId: string;
  mentionedId: string;
}) {
  const { isAgent, displayName } =
    useParticipants().getParticipant(mentionedId);
  return (
    isAgent && (
      <TaskStatus
        targetId={targetId}
        agentId={mentionedId}
        agentName={displayName}
      />
    )
  );
}

function TaskStatus({
  targetId,
  agentId,
  agentName,
}: {
  targetId: string;
  agentId: string;
  agentName: string;
}) {
  const status = useAgentMentions().data?.find(
    mention => mention.targetId === targetId && mention.agentId === agentId,
  )?.status;
  if (!status || status === 'done') {
    return null;
  }
  const isWaiting = status === 'open';
  const color = isWaiting ? 'agent' : 'warning';
  const labels = {
    open: `Waiting for ${agentName}…`,
    failed: `${agentName} couldn’t do this.`,
    out_of_scope: describeOutOfScope(agentName),
  };
  return (
    <View aria-live="polite" style={styles.row}>
      <Icon
        name={isWaiting ? 'sparkles' : 'alert-circle'}
        size={15}
        color={color}
      />
      <Text variant="caption" color={color} style={styles.label}>
        {labels[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 4,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});

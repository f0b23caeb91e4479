import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { decodeMentions } from '#content/mentions';
import { useParticipants } from '../../api/participants';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppSelector, useWorkspaceId } from '../../store/hooks';
import { selectOutboxEntries } from '../../store/outboxSlice';
import { gutters, HEADER_FADE_HEIGHT } from '../../theme/layout';

/** The refused messages, whose rooms may no longer be in the chat list. */
export function UnsentMessages() {
  const navigation = useNavigation();
  const workspaceId = useWorkspaceId();
  const { getParticipant } = useParticipants();
  const entries = useAppSelector(selectOutboxEntries).filter(
    entry => entry.status === 'failed' && entry.workspaceId === workspaceId,
  );
  if (entries.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {entries.map(({ clientId, roomId, body }) => (
        <ListRow
          key={clientId}
          icon="alert-circle"
          color="error"
          title="Not sent"
          subtitle={decodeMentions(body, id => getParticipant(id).displayName)}
          hasChevron
          onPress={() => navigation.navigate('Room', { roomId })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: gutters.list, marginTop: HEADER_FADE_HEIGHT },
});

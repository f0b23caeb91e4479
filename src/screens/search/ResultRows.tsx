import { useNavigation } from '@react-navigation/native';
import { getShortName, useParticipants } from '../../api/participants';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { ITEM_TYPE_APPEARANCES, ItemTile } from '../../components/Tile';
import { formatRelativeTime } from '../../formatting/formatTime';
import { useCurrentUser } from '../../store/hooks';
import { formatActivityTime, useMessageAuthor } from '../chat/roomLabels';
import { useOpenDirectMessage } from '../chat/useOpenDirectMessage';
import { Highlights } from './Highlights';

export function DocResultRow({ result }: { result: Schemas['DocResult'] }) {
  const navigation = useNavigation();
  const { itemId, type, snippet, label, anchorId, threadId } = result;
  const subtitle =
    snippet.length > 0 ? (
      <>
        {label && `${label} · `}
        <Highlights parts={snippet} />
      </>
    ) : (
      `${ITEM_TYPE_APPEARANCES[type].label} · ${formatRelativeTime(result.updatedAt)}`
    );
  return (
    <ListRow
      title={<Highlights parts={result.highlightedTitle} />}
      subtitle={subtitle}
      leading={<ItemTile type={type} />}
      onPress={() =>
        navigation.navigate('Item', { itemId, anchorId, threadId })
      }
    />
  );
}

export function MessageResultRow({
  result,
}: {
  result: Schemas['MessageResult'];
}) {
  const navigation = useNavigation();
  const getAuthor = useMessageAuthor();
  const { roomId, messageId, roomKind, roomName } = result;
  const author = getAuthor(result);
  const location = {
    team: `#${roomName}`,
    item: roomName,
    dm: 'a direct message',
  }[roomKind];
  return (
    <ListRow
      title={`${getShortName(author)} in ${location}`}
      subtitle={<Highlights parts={result.snippet} />}
      leading={<Avatar subject={author} />}
      trailing={
        <Text variant="caption" color="textMetadata">
          {formatActivityTime(result.createdAt)}
        </Text>
      }
      onPress={() => navigation.navigate('Room', { roomId, messageId })}
    />
  );
}

export function PersonResultRow({
  result,
}: {
  result: Schemas['PersonResult'];
}) {
  const user = useCurrentUser();
  const { getParticipant } = useParticipants();
  const openDirectMessage = useOpenDirectMessage();
  const isCurrentUser = result.userId === user.id;
  return (
    <ListRow
      title={<Highlights parts={result.highlightedName} />}
      subtitle={<Highlights parts={result.highlightedEmail} />}
      leading={<Avatar subject={getParticipant(result.userId)} />}
      value={isCurrentUser ? 'You' : undefined}
      onPress={
        isCurrentUser ? undefined : () => openDirectMessage(result.userId)
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { MAX_NAME_LENGTH } from '#content/limits';
import { describeError, hasErrorReason } from '../../api/errors';
import { useParticipants } from '../../api/participants';
import { isRoomJoined, useCreateRoom, useRooms } from '../../api/rooms';
import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { formatCount } from '../../formatting/formatCount';
import { useIsAdmin } from '../../hooks/useIsAdmin';
import { useCurrentUser, useWorkspaceId } from '../../store/hooks';
import { TeamRoomTile } from './TeamRoomTile';
import { useOpenDirectMessage } from './useOpenDirectMessage';

interface StartChatSheetProps {
  onClose(): void;
}

export function NewRoomSheet({ onClose }: StartChatSheetProps) {
  const navigation = useNavigation();
  const workspaceId = useWorkspaceId();
  const createRoom = useCreateRoom();
  return (
    <TextPromptSheet
      title="New room"
      label="Room name"
      submitLabel="Create room"
      lengthLimit={MAX_NAME_LENGTH}
      onSubmit={name =>
        createRoom
          .mutateAsync({ workspaceId, kind: 'team', name })
          .then(room => navigation.navigate('Room', { roomId: room.id }))
      }
      describeError={error =>
        hasErrorReason(error, 'room_name_taken')
          ? 'There’s already a room with that name.'
          : describeError(error)
      }
      onClose={onClose}
    />
  );
}

export function NewMessageSheet({ onClose }: StartChatSheetProps) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const user = useCurrentUser();
  const { participants } = useParticipants();
  const openDirectMessage = useOpenDirectMessage();
  const teammates = participants.filter(
    ({ id, isAgent }) => !isAgent && id !== user.id,
  );
  return (
    <BottomSheet title="New message" onClose={onClose}>
      {teammates.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No teammates yet"
          message="Invite people from Plan & members."
        >
          {isAdmin && (
            <Button
              label="Invite people"
              icon="person-add-outline"
              onPress={() => {
                onClose();
                navigation.navigate('PlanMembers');
              }}
            />
          )}
        </EmptyState>
      ) : (
        <Card>
          {teammates.map(teammate => (
            <ListRow
              key={teammate.id}
              leading={<Avatar subject={teammate} />}
              title={teammate.displayName}
              minHeight={64}
              onPress={() => {
                onClose();
                openDirectMessage(teammate.id);
              }}
            />
          ))}
        </Card>
      )}
    </BottomSheet>
  );
}

export function BrowseRoomsSheet({ onClose }: StartChatSheetProps) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { data: rooms = [] } = useRooms();
  return (
    <BottomSheet title="Browse rooms" onClose={onClose}>
      <Card>
        {rooms
          .filter(room => room.kind === 'team')
          .map(room => (
            <ListRow
              key={room.id}
              leading={<TeamRoomTile />}
              title={room.name}
              subtitle={
                formatCount(room.memberIds.length, 'member') +
                (isRoomJoined(room, user.id) ? ' · Joined' : '')
              }
              hasChevron
              onPress={() => {
                onClose();
                navigation.navigate('Room', { roomId: room.id });
              }}
            />
          ))}
      </Card>
    </BottomSheet>
  );
}

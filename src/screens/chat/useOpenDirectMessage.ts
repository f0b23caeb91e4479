import { useNavigation } from '@react-navigation/native';
import { describeError } from '../../api/errors';
import { useCreateRoom, useRooms } from '../../api/rooms';
import { showToast } from '../../components/Toast';
import { useWorkspaceId } from '../../store/hooks';

/** Returns a function that opens the DM with another member, creating it if it is missing. */
export function useOpenDirectMessage(): (userId: string) => void {
  const navigation = useNavigation();
  const workspaceId = useWorkspaceId();
  const { data: rooms } = useRooms();
  const { mutateAsync: createRoom } = useCreateRoom();
  return async userId => {
    try {
      const room =
        rooms?.find(
          ({ kind, memberIds }) => kind === 'dm' && memberIds.includes(userId),
        ) ??
        (await createRoom({ workspaceId, kind: 'dm', memberIds: [userId] }));
      navigation.navigate('Room', { roomId: room.id });
    } catch (error) {
      showToast(describeError(error));
    }
  };
}

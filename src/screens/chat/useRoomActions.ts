import {
  isRoomJoined,
  type Room,
  useSetRoomMembership,
  useSetRoomMuted,
} from '../../api/rooms';
import type { MenuAction } from '../../components/ContextMenu';
import { useCurrentUser } from '../../store/hooks';

export function useRoomActions(room: Room, onLeft?: () => void): MenuAction[] {
  const user = useCurrentUser();
  const setMuted = useSetRoomMuted(room.id);
  const setMembership = useSetRoomMembership();
  if (!isRoomJoined(room, user.id)) {
    return [];
  }
  const muteAction: MenuAction = {
    label: room.isMuted ? 'Unmute' : 'Mute',
    icon: room.isMuted ? 'notifications-outline' : 'notifications-off-outline',
    onPress: () => setMuted.mutate(!room.isMuted),
  };
  const leaveAction: MenuAction = {
    label: 'Leave room',
    icon: 'exit-outline',
    isDestructive: true,
    onPress: () =>
      setMembership.mutate(
        { roomId: room.id, isMember: false },
        { onSuccess: () => onLeft?.() },
      ),
  };
  return room.kind === 'team' ? [muteAction, leaveAction] : [muteAction];
}

import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../api/types';

export type NotificationTarget = Schemas['PushMessage']['target'];

/** Returns a function that opens a notification's thread, message, block, version or item in the current workspace. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  return ({ targetType, targetId, itemId, roomId, threadId }) => {
    if (roomId) {
      navigation.navigate('Room', { roomId, messageId: targetId });
    } else if (itemId && targetType === 'version') {
      navigation.navigate('VersionPreview', { itemId, versionId: targetId });
    } else if (itemId) {
      navigation.navigate('Item', {
        itemId,
        threadId: threadId ?? undefined,
        anchorId: targetType === 'block' ? targetId : undefined,
      });
    }
  };
}

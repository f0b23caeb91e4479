import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type Room, useMarkRoomRead } from '../../api/rooms';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Marks the loaded messages read while the room is on screen. Returns the marker from when the room
 * was opened, or Infinity if nothing was unread.
 */
export function useReadMarker(
  roomId: string,
  room: Room | undefined,
  newestSequence = 0,
): number {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const { mutate: markRead } = useMarkRoomRead(roomId);
  const [initialReadSequence, setInitialReadSequence] = useState<number>();
  if (room && initialReadSequence === undefined) {
    setInitialReadSequence(
      room.unreadCount > 0 ? room.lastReadSequence : Infinity,
    );
  }

  const hasUnread =
    room !== undefined &&
    room.unreadCount > 0 &&
    newestSequence > room.lastReadSequence;
  useEffect(() => {
    if (hasUnread && isFocused && isInForeground) {
      markRead(newestSequence);
    }
  }, [hasUnread, isFocused, isInForeground, markRead, newestSequence]);
  return initialReadSequence ?? Infinity;
}

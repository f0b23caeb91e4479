import { useEffect, useRef, useState } from 'react';
import type { Message } from '../../api/messageWindow';
import { getShortName, useParticipants } from '../../api/participants';
import type { Schemas } from '../../api/types';
import { useCurrentUser } from '../../store/hooks';
import { useSyncClient } from '../../sync/SyncClient';
import { useSocketEvent } from '../../sync/useSocketEvent';

const ANNOUNCE_INTERVAL_MS = 3000;
const TYPING_TTL_MS = 5000;

/** Joins the room's channel once `isRoomLoaded`, and exchanges typing events in it. */
export function useTyping(roomId: string, isRoomLoaded: boolean) {
  const { socket } = useSyncClient();
  const user = useCurrentUser();
  const { getParticipant } = useParticipants();
  const [typingUsers, setTypingUsers] = useState<
    { userId: string; expiresAtMs: number }[]
  >([]);
  const lastAnnouncementMsRef = useRef(0);

  useEffect(() => {
    if (!isRoomLoaded) {
      return undefined;
    }
    const joinChannel = () => socket.emit('join', { roomId });
    socket.on('connect', joinChannel);
    if (socket.connected) {
      joinChannel();
    }
    return () => {
      socket.off('connect', joinChannel);
      if (socket.connected) {
        socket.emit('leave', { roomId });
      }
    };
  }, [socket, roomId, isRoomLoaded]);

  useSocketEvent('chat:typing', (event: Schemas['TypingEvent']) => {
    if (event.roomId === roomId && event.userId !== user.id) {
      const typingUser = {
        userId: event.userId,
        expiresAtMs: Date.now() + TYPING_TTL_MS,
      };
      setTypingUsers(current => [
        ...current.filter(({ userId }) => userId !== event.userId),
        typingUser,
      ]);
    }
  });
  useSocketEvent('chat:new', (message: Message) => {
    if (message.roomId === roomId) {
      setTypingUsers(current =>
        current.filter(({ userId }) => userId !== message.authorId),
      );
    }
  });
  useEffect(() => {
    if (typingUsers.length === 0) {
      return undefined;
    }
    const timer = setTimeout(
      () =>
        setTypingUsers(current =>
          current.filter(typingUser => typingUser !== typingUsers[0]),
        ),
      typingUsers[0].expiresAtMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [typingUsers]);

  function announceTyping() {
    if (
      socket.connected &&
      Date.now() - lastAnnouncementMsRef.current > ANNOUNCE_INTERVAL_MS
    ) {
      lastAnnouncementMsRef.current = Date.now();
      socket.emit('chat:typing', { roomId });
    }
  }

  return {
    typingLabel: formatTypingLabel(
      typingUsers
        .map(({ userId }) => getShortName(getParticipant(userId)))
        .sort(),
    ),
    announceTyping,
  };
}

function formatTypingLabel(names: string[]): string | undefined {
  if (names.length === 0) {
    return undefined;
  }
  if (names.length > 2) {
    return 'Several people are typing…';
  }
  return `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} typing…`;
}

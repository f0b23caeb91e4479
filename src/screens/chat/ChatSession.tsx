import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../api/client';
import {
  cacheMessageChange,
  cacheNewMessage,
  prefetchLatestPages,
} from '../../api/messages';
import type { Message } from '../../api/messageWindow';
import {
  cacheLastMessage,
  findCachedRoom,
  isRoomJoined,
  useRooms,
} from '../../api/rooms';
import type { Schemas } from '../../api/types';
import { useAppStore, useCurrentUser, useWorkspaceId } from '../../store/hooks';
import { emitRequest } from '../../sync/socket';
import { useSyncClient } from '../../sync/SyncClient';
import { useSocketEvent } from '../../sync/useSocketEvent';
import { OutboxSender } from './OutboxSender';

/** Sends the outbox and keeps the chat caches current, whichever screen is open. Mount once in a workspace. */
export function ChatSession() {
  useOutboxSender();
  useChatEvents();
  useLatestPageCache();
  return null;
}

function useOutboxSender() {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const { socket } = useSyncClient();
  useEffect(() => {
    const sender = new OutboxSender(
      store,
      async ({ roomId, clientId, body, itemRef }) => {
        const { message } = await emitRequest<{ message: Message }>(
          socket,
          'chat:send',
          { roomId, clientId, body, itemRef },
        );
        cacheNewMessage(queryClient, message);
      },
    );
    socket.on('connect', sender.flushOutbox);
    sender.flushOutbox();
    return () => {
      socket.off('connect', sender.flushOutbox);
      sender.stop();
    };
  }, [store, queryClient, socket]);
}

function useChatEvents() {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const workspaceId = useWorkspaceId();
  const findRoom = (message: Message) =>
    findCachedRoom(queryClient, workspaceId, message.roomId);
  const refetchRooms = () =>
    queryClient.invalidateQueries({ queryKey: ['rooms'] });

  useSocketEvent('chat:new', (message: Message) => {
    const isNextInRoom =
      findRoom(message)?.lastSequence === message.sequence - 1;
    cacheNewMessage(queryClient, message);
    cacheLastMessage(queryClient, message, user.id);
    if (!isNextInRoom) {
      refetchRooms();
    }
  });
  useSocketEvent('chat:changed', (message: Message) => {
    cacheMessageChange(queryClient, message);
    const lastMessage = findRoom(message)?.lastMessage;
    const isPreviewEdited =
      lastMessage?.createdAt === message.createdAt &&
      lastMessage.body !== message.body;
    if (message.deletedAt || isPreviewEdited) {
      refetchRooms();
    }
  });
  useSocketEvent('invalidate', ({ queryKey }: Schemas['InvalidateEvent']) => {
    // The list shows the title of an item's room, and follows the item's access.
    if (queryKey.join() === 'items') {
      refetchRooms();
    }
  });
}

/** Keeps the latest page of each joined room for offline reading, and drops those of rooms that left the list. */
function useLatestPageCache() {
  const api = useApi();
  const queryClient = useQueryClient();
  const workspaceId = useWorkspaceId();
  const { id: userId } = useCurrentUser();
  const { data: rooms } = useRooms();
  useEffect(() => {
    if (!rooms) {
      return undefined;
    }
    queryClient.removeQueries({
      queryKey: ['messages'],
      type: 'inactive',
      predicate: ({ queryKey: [, roomId, roomWorkspaceId] }) =>
        roomWorkspaceId === workspaceId &&
        !rooms.some(room => room.id === roomId),
    });
    const controller = new AbortController();
    prefetchLatestPages(
      queryClient,
      api,
      rooms.filter(room => isRoomJoined(room, userId)),
      controller.signal,
    );
    return () => controller.abort();
  }, [api, queryClient, workspaceId, userId, rooms]);
}

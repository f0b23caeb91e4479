import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCurrentUser, useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import type { Message } from './messageWindow';
import type { Schemas } from './types';
import { unwrapList, unwrapResponse } from './unwrapResponse';
import { updateQueries } from './updateQueries';

export type Room = Schemas['Room'];

/** False only for a team room that the user can browse but has not joined. */
export function isRoomJoined(room: Room, userId: string): boolean {
  return room.kind !== 'team' || room.memberIds.includes(userId);
}

function getRoomListKey(workspaceId: string) {
  return ['rooms', 'list', workspaceId];
}

export function findCachedRoom(
  queryClient: QueryClient,
  workspaceId: string,
  roomId: string,
): Room | undefined {
  return queryClient
    .getQueryData<Room[]>(getRoomListKey(workspaceId))
    ?.find(room => room.id === roomId);
}

/** Most recently active first. */
export function useRooms() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: getRoomListKey(workspaceId),
    queryFn: () =>
      unwrapList(api.GET('/rooms', { params: { query: { workspaceId } } })),
  });
}

/** Requests the room only when the list lacks it. */
export function useRoom(roomId: string): Room | undefined {
  const api = useApi();
  const list = useRooms();
  const listedRoom = list.data?.find(room => room.id === roomId);
  const { data } = useQuery({
    // An array, like the list, so that one cache update serves both.
    queryKey: ['rooms', 'detail', roomId],
    queryFn: async () => [
      await unwrapResponse(
        api.GET('/rooms/{id}', { params: { path: { id: roomId } } }),
      ),
    ],
    enabled: !listedRoom && !list.isPending,
    gcTime: 0,
    meta: { isTransient: true },
  });
  return listedRoom ?? data?.[0];
}

/** For the tab badge: the unread messages of the joined rooms that are not muted. */
export function useUnreadMessageCount(): number {
  const user = useCurrentUser();
  const { data: rooms = [] } = useRooms();
  return rooms
    .filter(room => isRoomJoined(room, user.id) && !room.isMuted)
    .reduce((total, room) => total + room.unreadCount, 0);
}

export function cacheLastMessage(
  queryClient: QueryClient,
  message: Message,
  userId: string,
): void {
  updateQueries<Room[]>(queryClient, ['rooms'], rooms => {
    const room = rooms.find(({ id }) => id === message.roomId);
    if (!room || message.sequence <= room.lastSequence) {
      return rooms;
    }
    const isUnread =
      message.authorId !== userId && message.sequence > room.lastReadSequence;
    const unreadCount = room.unreadCount + Number(isUnread);
    return [
      {
        ...room,
        lastSequence: message.sequence,
        lastMessage: message,
        unreadCount,
      },
      ...rooms.filter(other => other !== room),
    ];
  });
}

export function useCreateRoom() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (body: Schemas['CreateRoom']) =>
      unwrapResponse(api.POST('/rooms', { body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['rooms'] }),
  });
}

export function useSetRoomMembership() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({
      roomId,
      isMember,
    }: {
      roomId: string;
      isMember: boolean;
    }) => {
      const options = { params: { path: { id: roomId } } };
      return unwrapResponse(
        isMember
          ? api.PUT('/rooms/{id}/members/me', options)
          : api.DELETE('/rooms/{id}/members/me', options),
      );
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['rooms'] }),
  });
}

function useRoomStateRequest(roomId: string) {
  const api = useApi();
  return (body: Schemas['UpdateRoomState']) =>
    unwrapResponse(
      api.PATCH('/rooms/{id}/state', {
        params: { path: { id: roomId } },
        body,
      }),
    );
}

export function useSetRoomMuted(roomId: string) {
  const queryClient = useQueryClient();
  const updateState = useRoomStateRequest(roomId);
  return useMutation({
    mutationFn: (isMuted: boolean) => updateState({ isMuted }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['rooms'] }),
  });
}

export function useMarkRoomRead(roomId: string) {
  const queryClient = useQueryClient();
  const updateState = useRoomStateRequest(roomId);
  return useMutation({
    // After a failure, the next fetch of the list restores the count and an open room marks it again.
    meta: { handlesErrors: true },
    mutationFn: (lastReadSequence: number) => updateState({ lastReadSequence }),
    onMutate: lastReadSequence =>
      updateQueries<Room[]>(queryClient, ['rooms'], rooms =>
        rooms.map(room =>
          room.id === roomId
            ? {
                ...room,
                lastReadSequence,
                unreadCount: Math.min(
                  room.unreadCount,
                  Math.max(0, room.lastSequence - lastReadSequence),
                ),
              }
            : room,
        ),
      ),
  });
}

import { and, eq, isNull } from 'drizzle-orm';
import { messages, rooms, roomUserStates } from '../../chat/chat.tables.ts';
import { buildUserRoomCondition } from '../../chat/room-conditions.ts';
import { decodeMentions } from '../../content/mentions.ts';
import {
  formatExcerpt,
  formatNotificationAction,
  formatNotificationSource,
} from '../../content/notification-text.ts';
import { getParticipantName } from '../../content/participant-names.ts';
import type { Executor } from '../../database/database.ts';
import { selectParticipantNames } from '../../workspaces/participants.service.ts';
import { selectNotifications } from '../notification-queries.ts';
import { targetSchema } from '../notifications.schemas.ts';
import { notifications } from '../notifications.tables.ts';
import type { PushMessage } from './push.schemas.ts';

/** Undefined when the notification is read, deleted, muted or no longer visible to the user. */
export async function buildNotificationPush(
  executor: Executor,
  userId: string,
  notificationId: string,
): Promise<PushMessage | undefined> {
  const [notification] = await selectNotifications(
    executor,
    userId,
    and(eq(notifications.id, notificationId), isNull(notifications.readAt)),
  );
  // A direct message has its own push, with or without a mention.
  if (
    !notification ||
    notification.roomKind === 'dm' ||
    (notification.roomId &&
      (await isRoomMuted(executor, userId, notification.roomId)))
  ) {
    return undefined;
  }
  const getName = await createNameLookup(executor, notification.workspaceId);
  return {
    title: `${getName(notification.actorId)} ${formatNotificationAction(notification)}`,
    body: [
      formatNotificationSource(notification),
      decodeMentions(notification.excerpt, getName),
    ]
      .filter(Boolean)
      .join(': '),
    userId,
    notificationId,
    target: targetSchema.parse(notification),
  };
}

/** Undefined when the message is deleted, muted or no longer visible to the user. */
export async function buildDirectMessagePush(
  executor: Executor,
  userId: string,
  messageId: string,
): Promise<PushMessage | undefined> {
  const [row] = await executor
    .select({ message: messages, workspaceId: rooms.workspaceId })
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .where(
      and(
        eq(messages.id, messageId),
        isNull(messages.deletedAt),
        buildUserRoomCondition(userId),
      ),
    );
  if (!row || (await isRoomMuted(executor, userId, row.message.roomId))) {
    return undefined;
  }
  const { message, workspaceId } = row;
  const getName = await createNameLookup(executor, workspaceId);
  return {
    title: getName(message.authorId),
    body: decodeMentions(formatExcerpt(message.body), getName),
    userId,
    notificationId: null,
    target: {
      workspaceId,
      targetType: 'message',
      targetId: messageId,
      itemId: null,
      roomId: message.roomId,
      threadId: null,
    },
  };
}

async function isRoomMuted(
  executor: Executor,
  userId: string,
  roomId: string,
): Promise<boolean> {
  const [state] = await executor
    .select()
    .from(roomUserStates)
    .where(
      and(eq(roomUserStates.roomId, roomId), eq(roomUserStates.userId, userId)),
    );
  return state?.isMuted ?? false;
}

async function createNameLookup(
  executor: Executor,
  workspaceId: string,
): Promise<(id: string) => string> {
  const names = await selectParticipantNames(executor, workspaceId);
  return id => getParticipantName(names, id);
}

import { z } from 'zod';
import { ROOM_KINDS } from '../chat/chat.tables.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema, timeCursorSchema } from '../http/pagination.ts';
import { ITEM_TYPES } from '../items/items.tables.ts';
import { NOTIFICATION_KINDS, TARGET_TYPES } from './notifications.tables.ts';

export const targetSchema = z.object({
  workspaceId: z.string(),
  targetType: z.enum(TARGET_TYPES),
  targetId: z
    .string()
    .describe('The id of the comment, message, block, item or version.'),
  itemId: z.string().nullable(),
  roomId: z.string().nullable(),
  threadId: z.string().nullable(),
});

export const notificationSchema = targetSchema
  .extend({
    id: z.string(),
    userId: z.string(),
    kind: z.enum(NOTIFICATION_KINDS),
    actorId: z.string(),
    excerpt: z
      .string()
      .describe('The start of the text, in which a mention is `<@id>`.'),
    itemTitle: z.string().nullable(),
    itemType: z.enum(ITEM_TYPES).nullable(),
    roomName: z.string().nullable(),
    roomKind: z.enum(ROOM_KINDS).nullable(),
    readAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema(notificationSchema).meta(
  { id: 'NotificationPage' },
);

export const unreadCountPageSchema = createPageSchema(
  z.object({ workspaceId: z.string(), unreadCount: z.number() }),
);

export const READ_CURSOR_PREFIX = 'read_';

const inboxCursorSchema = z
  .string()
  .transform(cursor => ({
    isUnread: !cursor.startsWith(READ_CURSOR_PREFIX),
    timeCursor: cursor.replace(READ_CURSOR_PREFIX, ''),
  }))
  .pipe(z.object({ isUnread: z.boolean(), timeCursor: timeCursorSchema }));

export const listInboxSchema = z.object({
  workspaceId: idSchema,
  cursor: inboxCursorSchema.optional(),
});

export const markReadSchema = z.object({
  workspaceId: idSchema,
  notificationId: idSchema
    .optional()
    .describe('Without it, the whole inbox of the workspace is marked.'),
});

export type Notification = z.input<typeof notificationSchema>;
export type ListInboxQuery = z.infer<typeof listInboxSchema>;
export type MarkReadInput = z.infer<typeof markReadSchema>;

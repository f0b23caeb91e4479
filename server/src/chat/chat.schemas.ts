import { z } from 'zod';
import { MAX_MEMBER_COUNT } from '../content/limits.ts';
import { messageBodySchema, nameSchema } from '../content/text.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';
import { ITEM_TYPES } from '../items/items.tables.ts';
import { reactionGroupSchema } from '../reactions/reactions.schemas.ts';
import { registerSocketPayload } from '../realtime/socket-payloads.ts';
import { ROOM_KINDS } from './chat.tables.ts';

export const messageSchema = z
  .object({
    id: z.string(),
    roomId: z.string(),
    sequence: z.number().describe('Counts from 1 in each room, without gaps.'),
    clientId: z.string(),
    authorId: z.string(),
    importedAuthorName: z.string().nullable(),
    body: z.string().describe('Empty once the message is deleted.'),
    itemRef: z.string().nullable(),
    reactions: z.array(reactionGroupSchema),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });

export const messagePageSchema = createPageSchema(messageSchema)
  .extend({ lastSequence: z.number() })
  .meta({ id: 'MessagePage' });

export const roomSchema = z
  .object({
    id: z.string(),
    workspaceId: z.string(),
    kind: z.enum(ROOM_KINDS),
    name: z.string().nullable(),
    itemId: z.string().nullable(),
    item: z.object({ title: z.string(), type: z.enum(ITEM_TYPES) }).nullable(),
    memberIds: z
      .array(z.string())
      .describe(
        'Empty for the room of an item, which follows the access of the item.',
      ),
    isMuted: z.boolean(),
    lastSequence: z.number(),
    lastReadSequence: z.number(),
    unreadCount: z.number().describe('Counted among the newest 100 messages.'),
    lastMessage: messageSchema
      .pick({
        authorId: true,
        importedAuthorName: true,
        body: true,
        createdAt: true,
      })
      .nullable(),
  })
  .meta({ id: 'Room' });

export const roomPageSchema = createPageSchema(roomSchema);

const memberIdsSchema = z.array(idSchema).max(MAX_MEMBER_COUNT);

export const createRoomSchema = z
  .discriminatedUnion('kind', [
    z.object({
      workspaceId: idSchema,
      kind: z.literal('team'),
      name: nameSchema,
      memberIds: memberIdsSchema.optional(),
    }),
    z.object({
      workspaceId: idSchema,
      kind: z.literal('dm'),
      memberIds: memberIdsSchema,
    }),
    z.object({
      workspaceId: idSchema,
      kind: z.literal('item'),
      itemId: idSchema,
    }),
  ])
  .meta({ id: 'CreateRoom' });

const sequenceSchema = z.int32().min(0);
const sequenceParameterSchema = z.coerce.number().pipe(sequenceSchema);

export const updateRoomStateSchema = z
  .object({
    lastReadSequence: sequenceSchema
      .optional()
      .describe('The marker only moves forward.'),
    isMuted: z.boolean().optional(),
  })
  .meta({ id: 'UpdateRoomState' });

export const listMessagesSchema = z.object({
  cursor: sequenceParameterSchema
    .optional()
    .describe('Selects the messages before this sequence number.'),
  afterSequence: sequenceParameterSchema
    .optional()
    .describe('Selects the messages after this sequence number.'),
  aroundMessageId: idSchema
    .optional()
    .describe('Selects the messages on both sides of this one.'),
});

export const sendMessageSchema = z.object({
  clientId: idSchema,
  body: messageBodySchema,
  itemRef: idSchema.nullish(),
});

export const editMessageSchema = sendMessageSchema.pick({ body: true });

export const sendRequestSchema = registerSocketPayload(
  'SendMessageRequest',
  sendMessageSchema.extend({ roomId: idSchema }),
);

export const typingRequestSchema = registerSocketPayload(
  'TypingRequest',
  z.object({ roomId: idSchema }),
);

const typingEventSchema = registerSocketPayload(
  'TypingEvent',
  z.object({ roomId: z.string(), userId: z.string() }),
);

export type Message = z.input<typeof messageSchema>;
export type MessagePage = z.input<typeof messagePageSchema>;
export type Room = z.input<typeof roomSchema>;
export type CreateRoomInput = z.infer<typeof createRoomSchema>;
export type UpdateRoomStateInput = z.infer<typeof updateRoomStateSchema>;
export type ListMessagesQuery = z.infer<typeof listMessagesSchema>;
export type SendMessageInput = z.infer<typeof sendMessageSchema>;
export type EditMessageInput = z.infer<typeof editMessageSchema>;
export type SendRequest = z.infer<typeof sendRequestSchema>;
export type TypingRequest = z.infer<typeof typingRequestSchema>;
export type TypingEvent = z.infer<typeof typingEventSchema>;

import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { Database, type Executor } from '../database/database.ts';
import { EventHook } from '../events/event-hook.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { ReactionsService } from '../reactions/reactions.service.ts';
import { getChannelName } from '../realtime/channels.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import {
  type Message,
  messageSchema,
  type SendMessageInput,
} from './chat.schemas.ts';
import {
  type MessageRow,
  messages,
  type RoomRow,
  rooms,
} from './chat.tables.ts';
import { RoomAccessService } from './room-access.service.ts';
import { addRoomMembers } from './room-members.ts';

export interface MessageEvent {
  room: RoomRow;
  message: MessageRow;
}

export interface MessageSavedEvent extends MessageEvent {
  /** An imported message is indexed but notifies nobody. */
  cause: 'sent' | 'edited' | 'imported';
}

type MessageValues = Pick<
  typeof messages.$inferInsert,
  | 'clientId'
  | 'authorId'
  | 'body'
  | 'itemRef'
  | 'createdAt'
  | 'importedAuthorName'
>;

@Injectable()
export class MessagesService {
  readonly messageSaved = new EventHook<MessageSavedEvent>();
  readonly messageDeleted = new EventHook<MessageEvent>();

  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly roomAccess: RoomAccessService,
    private readonly reactions: ReactionsService,
    private readonly realtime: RealtimeService,
  ) {
    reactions.registerTargetType('message', async (actor, messageId) => {
      const { room } = await roomAccess.requireMessageAccess(
        actor,
        messageId,
        'write',
      );
      return {
        workspaceId: room.workspaceId,
        itemId: room.itemId,
        announceChange: async () => {
          await this.announceChange(messageId);
        },
      };
    });
  }

  /** Repeating a `clientId` returns the first message. Posting in a team room joins it. */
  async sendMessage(
    actor: Actor,
    roomId: string,
    { clientId, body, itemRef }: SendMessageInput,
  ): Promise<Message> {
    const room = await this.roomAccess.requireRoomAccess(
      actor,
      roomId,
      'write',
    );
    const values = { clientId, body, itemRef, authorId: actor.id };
    if (itemRef && !(await this.findMessageByClientId(roomId, values))) {
      const item = await this.access.requireItemAccess(actor, itemRef, 'read');
      if (item.workspaceId !== room.workspaceId) {
        throw new ApiError(
          'validation_failed',
          'itemRef must be an item of the workspace of the room',
        );
      }
    }
    if (
      room.kind === 'team' &&
      (await addRoomMembers(this.database, room, [actor.id])).length > 0
    ) {
      this.realtime.invalidateForWorkspace(room.workspaceId, ['rooms']);
    }
    return this.postMessage(roomId, values);
  }

  /** Stores and delivers a message without an access check, such as an agent's reply to a task. */
  async postMessage(roomId: string, values: MessageValues): Promise<Message> {
    const row = await this.database.transaction(transaction =>
      this.insertMessage(transaction, roomId, values, 'sent'),
    );
    if (!row) {
      return requireFound(
        await this.findMessageByClientId(roomId, values),
        'message',
      );
    }
    const message = { ...row, reactions: [] };
    await this.broadcastMessage('chat:new', message);
    return message;
  }

  /** Appends without an access check or delivery. Returns undefined when the author has used `clientId` in this room. */
  async insertMessage(
    transaction: Executor,
    roomId: string,
    values: MessageValues,
    cause: 'sent' | 'imported',
  ): Promise<MessageRow | undefined> {
    // The row lock makes messages commit in the order of their sequence numbers.
    const [lockedRoom] = await transaction
      .select()
      .from(rooms)
      .where(eq(rooms.id, roomId))
      .for('no key update');
    const sequence = requireFound(lockedRoom, 'room').lastSequence + 1;
    const [message] = await transaction
      .insert(messages)
      .values({ ...values, roomId, sequence })
      .onConflictDoNothing({
        target: [messages.clientId, messages.authorId, messages.roomId],
      })
      .returning();
    if (message) {
      const [room] = await transaction
        .update(rooms)
        .set({ lastSequence: sequence, lastMessageAt: message.createdAt })
        .where(eq(rooms.id, roomId))
        .returning();
      await this.messageSaved.emit({ room, message, cause }, transaction);
    }
    return message;
  }

  async editMessage(
    actor: Actor,
    messageId: string,
    body: string,
  ): Promise<Message> {
    const room = await this.requireAuthorship(actor, messageId);
    await this.database.transaction(async transaction => {
      const message = await updateMessage(transaction, messageId, {
        body,
        editedAt: sql`now()`,
      });
      await this.messageSaved.emit(
        { room, message, cause: 'edited' },
        transaction,
      );
    });
    return this.announceChange(messageId);
  }

  async deleteMessage(actor: Actor, messageId: string): Promise<void> {
    const room = await this.requireAuthorship(actor, messageId);
    await this.database.transaction(async transaction => {
      const message = await updateMessage(transaction, messageId, {
        body: '',
        itemRef: null,
        deletedAt: sql`now()`,
      });
      await this.reactions.deleteReactions(transaction, 'message', [messageId]);
      await this.messageDeleted.emit({ room, message }, transaction);
    });
    await this.announceChange(messageId);
  }

  private async findMessageByClientId(
    roomId: string,
    { clientId, authorId }: MessageValues,
  ): Promise<Message | undefined> {
    const rows = await this.database
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.clientId, clientId),
          eq(messages.authorId, authorId),
          eq(messages.roomId, roomId),
        ),
      );
    const [message] = await this.reactions.attachReactions('message', rows);
    return message;
  }

  private async requireAuthorship(
    actor: Actor,
    messageId: string,
  ): Promise<RoomRow> {
    const { room, message } = await this.roomAccess.requireMessageAccess(
      actor,
      messageId,
      'write',
    );
    if (message.authorId !== actor.id || message.importedAuthorName !== null) {
      throw new ApiError('forbidden', 'only the author can change a message');
    }
    return room;
  }

  private async announceChange(messageId: string): Promise<Message> {
    const rows = await this.database
      .select()
      .from(messages)
      .where(eq(messages.id, messageId));
    const [message] = await this.reactions.attachReactions('message', rows);
    await this.broadcastMessage(
      'chat:changed',
      requireFound(message, 'message'),
    );
    return message;
  }

  private async broadcastMessage(
    event: string,
    message: Message,
  ): Promise<void> {
    const recipientIds = await this.roomAccess.listRecipientIds(message.roomId);
    const channels = [
      getChannelName('room', message.roomId),
      ...recipientIds.map(id => getChannelName('user', id)),
    ];
    this.realtime.emitToChannels(channels, event, messageSchema.parse(message));
  }
}

async function updateMessage(
  transaction: Executor,
  messageId: string,
  changes: PgUpdateSetSource<typeof messages>,
): Promise<MessageRow> {
  const [message] = await transaction
    .update(messages)
    .set(changes)
    .where(and(eq(messages.id, messageId), isNull(messages.deletedAt)))
    .returning();
  return requireFound(message, 'message');
}

import { Injectable } from '@nestjs/common';
import { and, between, desc, eq } from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import { Database } from '../database/database.ts';
import { requireFound } from '../http/api-error.ts';
import { ReactionsService } from '../reactions/reactions.service.ts';
import type { ListMessagesQuery, MessagePage } from './chat.schemas.ts';
import { messages, type RoomRow } from './chat.tables.ts';
import { RoomAccessService } from './room-access.service.ts';

const MESSAGE_PAGE_SIZE = 100;

@Injectable()
export class MessagePagesService {
  constructor(
    private readonly database: Database,
    private readonly roomAccess: RoomAccessService,
    private readonly reactions: ReactionsService,
  ) {}

  /** Newest first. Sequence numbers have no gaps, so a page is a range of them. */
  async listMessages(
    actor: Actor,
    roomId: string,
    query: ListMessagesQuery,
  ): Promise<MessagePage> {
    const room = await this.roomAccess.requireRoomAccess(actor, roomId, 'read');
    const endSequence = Math.min(
      room.lastSequence,
      await this.findPageEnd(room, query),
    );
    const startSequence =
      Math.min(
        query.afterSequence ?? Math.max(0, endSequence - MESSAGE_PAGE_SIZE),
        room.lastSequence,
      ) + 1;
    const rows = await this.database
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.roomId, roomId),
          between(messages.sequence, startSequence, endSequence),
        ),
      )
      .orderBy(desc(messages.sequence));
    return {
      data: await this.reactions.attachReactions('message', rows),
      nextCursor: startSequence > 1 ? String(startSequence) : null,
      lastSequence: room.lastSequence,
    };
  }

  private async findPageEnd(
    room: RoomRow,
    { cursor, afterSequence, aroundMessageId }: ListMessagesQuery,
  ): Promise<number> {
    if (afterSequence !== undefined) {
      return afterSequence + MESSAGE_PAGE_SIZE;
    }
    if (aroundMessageId) {
      const [message] = await this.database
        .select()
        .from(messages)
        .where(
          and(eq(messages.id, aroundMessageId), eq(messages.roomId, room.id)),
        );
      return requireFound(message, 'message').sequence + MESSAGE_PAGE_SIZE / 2;
    }
    return cursor === undefined ? room.lastSequence : cursor - 1;
  }
}

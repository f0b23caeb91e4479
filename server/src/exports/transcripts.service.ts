import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import {
  type MessageRow,
  messages,
  roomMembers,
  rooms,
} from '../chat/chat.tables.ts';
import { buildRoomAccessCondition } from '../chat/room-conditions.ts';
import { comments, commentThreads } from '../comments/comments.tables.ts';
import { decodeMentions } from '../content/mentions.ts';
import { getParticipantName } from '../content/participant-names.ts';
import { Database } from '../database/database.ts';
import { items } from '../items/items.tables.ts';

const MESSAGE_BATCH_SIZE = 1000;
const ROOM_DIRECTORY_NAMES = {
  team: 'Rooms',
  dm: 'Direct messages',
  item: 'Side chats',
};

export interface TranscriptContext {
  actor: Actor;
  workspaceId: string;
  participantNames: Map<string, string>;
  /** Only of the items that the actor may read. */
  itemTitles: Map<string, string>;
}

interface Transcript {
  directoryName: string;
  title: string;
  /** Reads the database only when it is iterated. */
  content: AsyncIterable<string>;
}

/** The rooms and comments that an actor may read, as plain text. */
@Injectable()
export class TranscriptsService {
  constructor(private readonly database: Database) {}

  async listTranscripts(context: TranscriptContext): Promise<Transcript[]> {
    return [
      ...(await this.listRoomTranscripts(context)),
      ...(await this.listCommentTranscripts(context)),
    ];
  }

  private async listRoomTranscripts(
    context: TranscriptContext,
  ): Promise<Transcript[]> {
    const { actor, workspaceId, participantNames, itemTitles } = context;
    const rows = await this.database
      .select({
        room: rooms,
        memberIds: sql<
          string[]
        >`array_remove(array_agg(${roomMembers.userId}), null)`,
      })
      .from(rooms)
      .leftJoin(roomMembers, eq(roomMembers.roomId, rooms.id))
      .where(
        and(
          eq(rooms.workspaceId, workspaceId),
          gt(rooms.lastSequence, 0),
          buildRoomAccessCondition(actor),
        ),
      )
      .groupBy(rooms.id)
      .orderBy(rooms.createdAt);
    return rows.map(({ room, memberIds }) => {
      const title =
        room.name ??
        itemTitles.get(room.id) ??
        memberIds
          .map(id => getParticipantName(participantNames, id))
          .sort()
          .join(', ');
      return {
        directoryName: ROOM_DIRECTORY_NAMES[room.kind],
        title,
        content: this.writeMessages(room.id, title, context),
      };
    });
  }

  private async listCommentTranscripts(
    context: TranscriptContext,
  ): Promise<Transcript[]> {
    const commentedItems = await this.database
      .selectDistinct({ id: items.id, title: items.title })
      .from(items)
      .innerJoin(commentThreads, eq(commentThreads.itemId, items.id))
      .where(
        and(
          eq(items.workspaceId, context.workspaceId),
          buildItemAccessCondition(context.actor),
        ),
      )
      .orderBy(items.id);
    return commentedItems.map(({ id, title }) => ({
      directoryName: 'Comments',
      title,
      content: this.writeComments(id, title, context),
    }));
  }

  private async *writeMessages(
    roomId: string,
    title: string,
    context: TranscriptContext,
  ): AsyncGenerator<string> {
    yield `${title}\n`;
    let batch: MessageRow[] = [];
    do {
      batch = await this.database
        .select()
        .from(messages)
        .where(
          and(
            eq(messages.roomId, roomId),
            gt(messages.sequence, batch.at(-1)?.sequence ?? 0),
            isNull(messages.deletedAt),
          ),
        )
        .orderBy(messages.sequence)
        .limit(MESSAGE_BATCH_SIZE);
      yield batch
        .map(
          message =>
            formatPost(message, context) + formatAttachment(message, context),
        )
        .join('');
    } while (batch.length === MESSAGE_BATCH_SIZE);
  }

  private async *writeComments(
    itemId: string,
    title: string,
    context: TranscriptContext,
  ): AsyncGenerator<string> {
    yield `Comments on ${title}\n`;
    const rows = await this.database
      .select({ thread: commentThreads, comment: comments })
      .from(commentThreads)
      .innerJoin(comments, eq(comments.threadId, commentThreads.id))
      .where(eq(commentThreads.itemId, itemId))
      .orderBy(commentThreads.createdAt, commentThreads.id, comments.createdAt);
    for (const [index, { thread, comment }] of rows.entries()) {
      if (thread.id !== rows[index - 1]?.thread.id) {
        const subject = thread.quote
          ? ` on “${thread.quote.replace(/\s+/g, ' ')}”`
          : '';
        yield `\n--- ${thread.resolved ? 'Resolved thread' : 'Thread'}${subject}\n`;
      }
      yield formatPost(comment, context);
    }
  }
}

/** The body is indented, so that it cannot pass for the heading of someone else's post. */
function formatPost(
  {
    authorId,
    importedAuthorName,
    createdAt,
    body,
  }: Pick<MessageRow, 'authorId' | 'importedAuthorName' | 'createdAt' | 'body'>,
  { participantNames }: TranscriptContext,
): string {
  const getName = (id: string) => getParticipantName(participantNames, id);
  const time = createdAt.toISOString().slice(0, 16).replace('T', ' ');
  return `\n${importedAuthorName ?? getName(authorId)}, ${time} UTC\n${decodeMentions(body, getName).replace(/^/gm, '  ')}\n`;
}

function formatAttachment(
  { itemRef }: MessageRow,
  { itemTitles }: TranscriptContext,
): string {
  return itemRef
    ? `  [Attached: ${itemTitles.get(itemRef) ?? 'No access'}]\n`
    : '';
}

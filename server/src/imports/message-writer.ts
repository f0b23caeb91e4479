import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { rooms } from '../chat/chat.tables.ts';
import { MessagesService } from '../chat/messages.service.ts';
import { insertItemRoom } from '../chat/room-access.service.ts';
import { addRoomMembers } from '../chat/room-members.ts';
import { getTeamRoomValues } from '../chat/rooms.service.ts';
import { quoteSchema } from '../comments/comments.schemas.ts';
import { CommentsService } from '../comments/comments.service.ts';
import { groupBy } from '../content/group-by.ts';
import { MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH } from '../content/limits.ts';
import { sanitizeText } from '../content/text.ts';
import { UniqueNames } from '../content/unique-names.ts';
import type { Executor } from '../database/database.ts';
import type { Item } from '../items/items.tables.ts';
import type { ParsedContent, ParsedMessage } from './convert/parsed-content.ts';
import { adaptTitle, claimAdaptedName } from './convert/text.ts';
import type { ImportEntryRow, ImportJobRow } from './imports.tables.ts';

/** Ends a part at whitespace where the last 200 characters have any. */
const MESSAGE_PART = new RegExp(
  `.{1,${MAX_MESSAGE_LENGTH}}$|.{${MAX_MESSAGE_LENGTH - 200},${MAX_MESSAGE_LENGTH}}(?=\\s)|.{${MAX_MESSAGE_LENGTH}}`,
  'gsu',
);

/** Stores imported comments and chat with their authors' names and dates, and notifies nobody. */
@Injectable()
export class MessageWriter {
  constructor(
    private readonly comments: CommentsService,
    private readonly messages: MessagesService,
  ) {}

  /** A comment whose anchor no longer exists is kept, on the whole item. */
  async storeItemMessages(
    transaction: Executor,
    item: Item,
    { messages, anchors }: Pick<ParsedContent, 'messages' | 'anchors'>,
  ): Promise<void> {
    const messagesByThread = groupBy(messages, message =>
      message.anchorIds.at(0),
    );
    for (const [threadKey, threadMessages] of messagesByThread) {
      if (threadKey === undefined) {
        await insertItemRoom(transaction, item);
        await this.insertMessages(
          transaction,
          item.id,
          item.createdBy,
          threadMessages,
        );
      } else {
        const anchor = threadMessages
          .flatMap(message => message.anchorIds)
          .map(id => anchors.get(id))
          .find(Boolean);
        await this.comments.importThread(transaction, item, {
          anchorBlockId: anchor?.anchorBlockId,
          quote: quoteSchema.parse(anchor?.quote ?? ''),
          comments: convertMessages(item.createdBy, threadMessages),
        });
      }
    }
  }

  /** Returns false when the room exists. */
  async storeTeamRoom(
    transaction: Executor,
    { workspaceId, userId }: ImportJobRow,
    entry: ImportEntryRow,
    messages: ParsedMessage[],
  ): Promise<boolean> {
    const teamRooms = await transaction
      .select({ name: rooms.name })
      .from(rooms)
      .where(and(eq(rooms.workspaceId, workspaceId), eq(rooms.kind, 'team')));
    const name = claimAdaptedName(
      new UniqueNames(teamRooms.flatMap(room => room.name ?? [])),
      entry.title,
    );
    const [room] = await transaction
      .insert(rooms)
      .values({ id: entry.targetId, ...getTeamRoomValues(workspaceId, name) })
      .onConflictDoNothing({ target: rooms.id })
      .returning();
    if (room) {
      await addRoomMembers(transaction, room, [userId]);
      await this.insertMessages(transaction, room.id, userId, messages);
    }
    return Boolean(room);
  }

  private async insertMessages(
    transaction: Executor,
    roomId: string,
    authorId: string,
    messages: ParsedMessage[],
  ): Promise<void> {
    for (const values of convertMessages(authorId, messages)) {
      await this.messages.insertMessage(
        transaction,
        roomId,
        { ...values, clientId: randomUUID() },
        'imported',
      );
    }
  }
}

/** Oldest first. A long message becomes several, a millisecond apart so that they keep their order. */
function convertMessages(authorId: string, messages: ParsedMessage[]) {
  return messages
    .toSorted(
      (left, right) => left.createdAt.getTime() - right.createdAt.getTime(),
    )
    .flatMap(({ authorName, text, createdAt }) => {
      const parts = sanitizeText(text)
        .trim()
        .match(MESSAGE_PART)
        ?.map(part => part.trim())
        .filter(Boolean) ?? ['(No text)'];
      const importedAuthorName = adaptTitle(
        authorName.trim() || 'Unknown person',
        MAX_NAME_LENGTH,
      );
      return parts.map((body, index) => ({
        authorId,
        importedAuthorName,
        body,
        createdAt: new Date(createdAt.getTime() + index),
      }));
    });
}

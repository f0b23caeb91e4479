import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import {
  type MessageEvent,
  MessagesService,
} from '../chat/messages.service.ts';
import { CommentsService } from '../comments/comments.service.ts';
import type { CommentRow } from '../comments/comments.tables.ts';
import type { Executor } from '../database/database.ts';
import { SlideSnapshotsService } from '../decks/slide-snapshots.service.ts';
import { ItemsService } from '../items/items.service.ts';
import type { Item } from '../items/items.tables.ts';
import { CompactionService } from '../sync/compaction.service.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { diffContentRowsTask } from './content-rows.task.ts';
import { insertItemSearchRows } from './insert-rows.ts';
import { itemSearchRows, messageSearchRows } from './search.tables.ts';
import { indexSlides } from './slide-rows.ts';
import { buildTerms } from './terms.ts';

/** Keeps the search rows in step, in the transaction that changes their source. */
@Injectable()
export class SearchIndexer implements OnModuleInit {
  constructor(
    private readonly workers: WorkerPool,
    private readonly items: ItemsService,
    private readonly content: ContentService,
    private readonly compaction: CompactionService,
    private readonly comments: CommentsService,
    private readonly messages: MessagesService,
    private readonly slideSnapshots: SlideSnapshotsService,
  ) {}

  onModuleInit(): void {
    this.items.itemSaved.subscribe(indexTitle);
    this.content.initialContentStored.subscribe((event, transaction) =>
      this.indexContent(event, transaction),
    );
    this.compaction.contentChanged.subscribe((event, transaction) =>
      this.indexContent(event, transaction),
    );
    this.slideSnapshots.snapshotsChanged.subscribe(indexSlides);
    this.comments.commentSaved.subscribe(indexComment);
    this.messages.messageSaved.subscribe(indexMessage);
    this.messages.messageDeleted.subscribe(async ({ message }, transaction) => {
      await transaction
        .delete(messageSearchRows)
        .where(eq(messageSearchRows.messageId, message.id));
    });
  }

  private async indexContent(
    { item, state }: { item: Item; state: Uint8Array },
    transaction: Executor,
  ): Promise<void> {
    const isContentRow = and(
      eq(itemSearchRows.itemId, item.id),
      eq(itemSearchRows.kind, 'content'),
    );
    const storedRows = await transaction
      .select({ hash: itemSearchRows.hash })
      .from(itemSearchRows)
      .where(isContentRow);
    const { addedRows, removedHashes } = await this.workers.runTask(
      diffContentRowsTask,
      {
        type: item.type,
        state,
        storedHashes: storedRows.flatMap(row => row.hash ?? []),
      },
    );
    if (removedHashes.length > 0) {
      await transaction
        .delete(itemSearchRows)
        .where(
          and(
            isContentRow,
            sql`${itemSearchRows.hash} = any(${sql.param(removedHashes)})`,
          ),
        );
    }
    await insertItemSearchRows(
      transaction,
      addedRows.map(row => ({
        ...row,
        itemId: item.id,
        workspaceId: item.workspaceId,
        kind: 'content',
      })),
    );
  }
}

async function indexTitle(
  { id, workspaceId, title }: Item,
  transaction: Executor,
): Promise<void> {
  await transaction
    .delete(itemSearchRows)
    .where(
      and(eq(itemSearchRows.itemId, id), eq(itemSearchRows.kind, 'title')),
    );
  await transaction.insert(itemSearchRows).values({
    itemId: id,
    workspaceId,
    kind: 'title',
    segments: [],
    terms: buildTerms(title),
  });
}

async function indexComment(
  { item, comment }: { item: Item; comment: CommentRow },
  transaction: Executor,
): Promise<void> {
  await transaction
    .delete(itemSearchRows)
    .where(eq(itemSearchRows.commentId, comment.id));
  await transaction.insert(itemSearchRows).values({
    itemId: item.id,
    workspaceId: item.workspaceId,
    kind: 'comment',
    commentId: comment.id,
    segments: [
      { text: comment.body, label: 'Comment', threadId: comment.threadId },
    ],
    terms: buildTerms(comment.body),
  });
}

async function indexMessage(
  { room, message }: MessageEvent,
  transaction: Executor,
): Promise<void> {
  const terms = buildTerms(message.body);
  await transaction
    .insert(messageSearchRows)
    .values({
      messageId: message.id,
      roomId: room.id,
      workspaceId: room.workspaceId,
      createdAt: message.createdAt,
      terms,
    })
    .onConflictDoUpdate({
      target: messageSearchRows.messageId,
      set: { terms },
    });
}

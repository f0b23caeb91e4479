import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { Database, type Executor } from '../database/database.ts';
import { EventHook } from '../events/event-hook.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import type { Item } from '../items/items.tables.ts';
import { ReactionsService } from '../reactions/reactions.service.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { readAnchorTextTask } from './anchor-text.task.ts';
import {
  type Comment,
  type CommentThread,
  type CreateCommentInput,
  type CreateThreadInput,
  quoteSchema,
} from './comments.schemas.ts';
import {
  type CommentRow,
  comments,
  commentThreads,
  type ThreadRow,
} from './comments.tables.ts';
import { ThreadsService } from './threads.service.ts';

export interface CommentEvent {
  item: Item;
  thread: ThreadRow;
  comment: CommentRow;
}

export interface SavedComment extends CommentEvent {
  change: 'created' | 'edited' | 'imported';
}

interface ImportedThread extends Partial<
  Pick<ThreadRow, 'anchorBlockId' | 'quote' | 'resolved'>
> {
  /** At least one, oldest first. */
  comments: Pick<
    CommentRow,
    'authorId' | 'importedAuthorName' | 'body' | 'createdAt'
  >[];
}

@Injectable()
export class CommentsService {
  readonly commentSaved = new EventHook<SavedComment>();
  readonly commentDeleted = new EventHook<CommentEvent>();

  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly threads: ThreadsService,
    private readonly reactions: ReactionsService,
    private readonly content: ContentService,
    private readonly workers: WorkerPool,
  ) {}

  async createThread(
    actor: Actor,
    itemId: string,
    { id = randomUUID(), body, ...anchor }: CreateThreadInput,
  ): Promise<CommentThread> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write');
    const quote =
      anchor.quote ?? (await this.readAnchorQuote(item, anchor.anchorBlockId));
    await this.database.transaction(async transaction => {
      const [thread] = await transaction
        .insert(commentThreads)
        .values({ id, itemId, createdBy: actor.id, ...anchor, quote })
        .onConflictDoNothing()
        .returning();
      if (thread) {
        await this.insertComment(
          transaction,
          item,
          thread,
          { authorId: actor.id, body },
          'created',
        );
        return;
      }
      const existingThread = await lockThread(transaction, id);
      if (
        existingThread.createdBy !== actor.id ||
        existingThread.itemId !== itemId
      ) {
        throw new ApiError('conflict', `id ${id} is in use`);
      }
    });
    await this.threads.announceChange(itemId);
    return this.threads.getThread(actor, id);
  }

  /** A reply reopens a resolved thread. */
  async createReply(
    actor: Actor,
    threadId: string,
    { id = randomUUID(), body }: CreateCommentInput,
  ): Promise<Comment> {
    const { item } = await this.threads.requireThreadAccess(
      actor,
      threadId,
      'write',
    );
    await this.database.transaction(async transaction => {
      const thread = await lockThread(transaction, threadId);
      const isInserted = await this.insertComment(
        transaction,
        item,
        thread,
        { id, authorId: actor.id, body },
        'created',
      );
      if (isInserted && thread.resolved) {
        await transaction
          .update(commentThreads)
          .set({ resolved: false })
          .where(eq(commentThreads.id, threadId));
      }
    });
    const comment = await this.threads.getComment(id);
    if (comment.authorId !== actor.id || comment.threadId !== threadId) {
      throw new ApiError('conflict', `id ${id} is in use`);
    }
    await this.threads.announceChange(item.id);
    return comment;
  }

  async updateComment(
    actor: Actor,
    commentId: string,
    body: string,
  ): Promise<Comment> {
    const { item, thread } = await this.requireOwnComment(actor, commentId);
    await this.database.transaction(async transaction => {
      const [row] = await transaction
        .update(comments)
        .set({ body, editedAt: sql`now()` })
        .where(eq(comments.id, commentId))
        .returning();
      await this.commentSaved.emit(
        {
          item,
          thread,
          comment: requireFound(row, 'comment'),
          change: 'edited',
        },
        transaction,
      );
    });
    await this.threads.announceChange(item.id);
    return this.threads.getComment(commentId);
  }

  /** Deleting the last comment of a thread deletes the thread. */
  async deleteComment(actor: Actor, commentId: string): Promise<void> {
    const event = await this.requireOwnComment(actor, commentId);
    const threadId = event.thread.id;
    await this.database.transaction(async transaction => {
      await lockThread(transaction, threadId);
      await this.commentDeleted.emit(event, transaction);
      await this.reactions.deleteReactions(transaction, 'comment', [commentId]);
      await transaction.delete(comments).where(eq(comments.id, commentId));
      if (
        (await transaction.$count(
          comments,
          eq(comments.threadId, threadId),
        )) === 0
      ) {
        await transaction
          .delete(commentThreads)
          .where(eq(commentThreads.id, threadId));
      }
    });
    await this.threads.announceChange(event.item.id);
  }

  /** Keeps the original dates, checks no access and notifies nobody. */
  async importThread(
    transaction: Executor,
    item: Item,
    { comments: importedComments, ...fields }: ImportedThread,
  ): Promise<void> {
    const [{ authorId, createdAt }] = importedComments;
    const [thread] = await transaction
      .insert(commentThreads)
      .values({ ...fields, itemId: item.id, createdBy: authorId, createdAt })
      .returning();
    for (const values of importedComments) {
      await this.insertComment(transaction, item, thread, values, 'imported');
    }
  }

  private async readAnchorQuote(
    item: Item,
    anchorId: string | null | undefined,
  ): Promise<string> {
    if (!anchorId) {
      return '';
    }
    const state = await this.content.readState(item.id);
    return quoteSchema.parse(
      await this.workers.runTask(readAnchorTextTask, {
        state,
        itemType: item.type,
        anchorId,
      }),
    );
  }

  /** Returns false when `values.id` exists. */
  private async insertComment(
    transaction: Executor,
    item: Item,
    thread: ThreadRow,
    values: Omit<typeof comments.$inferInsert, 'threadId'>,
    change: SavedComment['change'],
  ): Promise<boolean> {
    const [comment] = await transaction
      .insert(comments)
      .values({ ...values, threadId: thread.id })
      .onConflictDoNothing()
      .returning();
    if (comment) {
      await this.commentSaved.emit(
        { item, thread, comment, change },
        transaction,
      );
    }
    return Boolean(comment);
  }

  private async requireOwnComment(
    actor: Actor,
    commentId: string,
  ): Promise<CommentEvent> {
    const comment = await this.threads.getComment(commentId);
    const { item, thread } = await this.threads.requireThreadAccess(
      actor,
      comment.threadId,
      'write',
    );
    if (comment.authorId !== actor.id || comment.importedAuthorName !== null) {
      throw new ApiError('forbidden', 'only the author can change a comment');
    }
    return { item, thread, comment };
  }
}

/** Orders a reply against the deletion of the thread's last comment. */
async function lockThread(
  transaction: Executor,
  threadId: string,
): Promise<ThreadRow> {
  const [thread] = await transaction
    .select()
    .from(commentThreads)
    .where(eq(commentThreads.id, threadId))
    .for('update');
  return requireFound(thread, 'thread');
}

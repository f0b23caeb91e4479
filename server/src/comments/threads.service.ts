import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { AccessLevel, Actor } from '../access/actor.ts';
import { groupBy } from '../content/group-by.ts';
import { Database } from '../database/database.ts';
import { requireFound } from '../http/api-error.ts';
import {
  buildTimeCursorCondition,
  createPage,
  formatTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../http/pagination.ts';
import type { Item } from '../items/items.tables.ts';
import { ReactionsService } from '../reactions/reactions.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { Comment, CommentThread } from './comments.schemas.ts';
import { comments, commentThreads, type ThreadRow } from './comments.tables.ts';

/** Reads and resolves threads. CommentsService writes their comments. */
@Injectable()
export class ThreadsService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
    private readonly reactions: ReactionsService,
  ) {
    reactions.registerTargetType('comment', async (actor, commentId) => {
      const { threadId } = await this.getComment(commentId);
      const { item } = await this.requireThreadAccess(actor, threadId, 'write');
      return {
        workspaceId: item.workspaceId,
        itemId: item.id,
        announceChange: () => this.announceChange(item.id),
      };
    });
  }

  /** Newest first. */
  async listThreads(
    actor: Actor,
    itemId: string,
    cursor?: string,
  ): Promise<Page<CommentThread>> {
    await this.access.requireItemAccess(actor, itemId, 'read');
    const rows = await this.database
      .select()
      .from(commentThreads)
      .where(
        and(
          eq(commentThreads.itemId, itemId),
          buildTimeCursorCondition(
            commentThreads.createdAt,
            commentThreads.id,
            cursor,
          ),
        ),
      )
      .orderBy(desc(commentThreads.createdAt), desc(commentThreads.id))
      .limit(PAGE_SIZE + 1);
    const { data, nextCursor } = createPage(rows, row =>
      formatTimeCursor(row.createdAt, row.id),
    );
    return { data: await this.attachComments(data), nextCursor };
  }

  async getThread(actor: Actor, threadId: string): Promise<CommentThread> {
    const { thread } = await this.requireThreadAccess(actor, threadId, 'read');
    const [threadWithComments] = await this.attachComments([thread]);
    return threadWithComments;
  }

  /** The caller checks access. */
  async getComment(commentId: string): Promise<Comment> {
    const rows = await this.database
      .select()
      .from(comments)
      .where(eq(comments.id, commentId));
    const [comment] = await this.reactions.attachReactions('comment', rows);
    return requireFound(comment, 'comment');
  }

  async setResolved(
    actor: Actor,
    threadId: string,
    resolved: boolean,
  ): Promise<CommentThread> {
    const { item } = await this.requireThreadAccess(actor, threadId, 'write');
    await this.database
      .update(commentThreads)
      .set({ resolved })
      .where(eq(commentThreads.id, threadId));
    await this.announceChange(item.id);
    return this.getThread(actor, threadId);
  }

  async requireThreadAccess(
    actor: Actor,
    threadId: string,
    level: AccessLevel,
  ): Promise<{ thread: ThreadRow; item: Item }> {
    const [row] = await this.database
      .select()
      .from(commentThreads)
      .where(eq(commentThreads.id, threadId));
    const thread = requireFound(row, 'thread');
    return {
      thread,
      item: await this.access.requireItemAccess(actor, thread.itemId, level),
    };
  }

  /** Reaches every reader, so that a device's cached threads are also refreshed while the item is closed. */
  async announceChange(itemId: string): Promise<void> {
    const readerIds = await this.access.listItemReaderIds(itemId);
    this.realtime.emitToUsers(readerIds, 'invalidate', {
      queryKey: ['threads', itemId],
    });
  }

  private async attachComments(threads: ThreadRow[]): Promise<CommentThread[]> {
    const rows = await this.database
      .select()
      .from(comments)
      .where(
        inArray(
          comments.threadId,
          threads.map(thread => thread.id),
        ),
      )
      .orderBy(comments.createdAt, comments.id);
    const commentsByThreadId = groupBy(
      await this.reactions.attachReactions('comment', rows),
      comment => comment.threadId,
    );
    return threads.map(thread => ({
      ...thread,
      comments: commentsByThreadId.get(thread.id) ?? [],
    }));
  }
}

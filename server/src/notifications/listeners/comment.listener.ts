import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import {
  type CommentEvent,
  CommentsService,
  type SavedComment,
} from '../../comments/comments.service.ts';
import { comments } from '../../comments/comments.tables.ts';
import { listMentionedIds } from '../../content/mentions.ts';
import type { Executor } from '../../database/database.ts';
import { MentionsService } from '../mentions.service.ts';
import { NotificationsService } from '../notifications.service.ts';
import type { NotificationTarget } from '../notifications.tables.ts';

@Injectable()
export class CommentListener {
  constructor(
    commentsService: CommentsService,
    private readonly mentions: MentionsService,
    private readonly notifications: NotificationsService,
  ) {
    commentsService.commentSaved.subscribe((event, transaction) =>
      this.handleSavedComment(event, transaction),
    );
    commentsService.commentDeleted.subscribe((event, transaction) =>
      notifications.deleteNotifications(transaction, createTarget(event)),
    );
  }

  private async handleSavedComment(
    event: SavedComment,
    transaction: Executor,
  ): Promise<void> {
    const { change, comment } = event;
    if (change === 'imported') {
      return;
    }
    const source = {
      target: createTarget(event),
      actorId: comment.authorId,
      text: comment.body,
    };
    const mentionedIds = listMentionedIds(comment.body);
    await this.mentions.processMentions(transaction, source, mentionedIds);
    if (change === 'edited') {
      await this.notifications.updateExcerpts(
        transaction,
        source.target,
        source.text,
      );
      return;
    }
    const authors = await transaction
      .selectDistinct({ id: comments.authorId })
      .from(comments)
      .where(
        and(
          eq(comments.threadId, comment.threadId),
          isNull(comments.importedAuthorName),
        ),
      );
    const recipientIds = authors
      .map(({ id }) => id)
      .filter(id => !mentionedIds.includes(id));
    await this.notifications.createNotifications(transaction, {
      ...source,
      kind: 'reply',
      recipientIds,
    });
  }
}

function createTarget({ item, comment }: CommentEvent): NotificationTarget {
  return {
    workspaceId: item.workspaceId,
    targetType: 'comment',
    targetId: comment.id,
    itemId: item.id,
    threadId: comment.threadId,
  };
}

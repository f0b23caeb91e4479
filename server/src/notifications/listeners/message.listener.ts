import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { roomMembers } from '../../chat/chat.tables.ts';
import {
  type MessageEvent,
  type MessageSavedEvent,
  MessagesService,
} from '../../chat/messages.service.ts';
import { listMentionedIds } from '../../content/mentions.ts';
import type { Executor } from '../../database/database.ts';
import { MentionsService } from '../mentions.service.ts';
import { NotificationsService } from '../notifications.service.ts';
import type { NotificationTarget } from '../notifications.tables.ts';
import { PushService } from '../push/push.service.ts';

@Injectable()
export class MessageListener {
  constructor(
    messages: MessagesService,
    private readonly mentions: MentionsService,
    private readonly notifications: NotificationsService,
    private readonly push: PushService,
  ) {
    messages.messageSaved.subscribe((event, transaction) =>
      this.handleSavedMessage(event, transaction),
    );
    messages.messageDeleted.subscribe((event, transaction) =>
      notifications.deleteNotifications(transaction, createTarget(event)),
    );
  }

  private async handleSavedMessage(
    event: MessageSavedEvent,
    transaction: Executor,
  ): Promise<void> {
    const { cause, room, message } = event;
    if (cause === 'imported') {
      return;
    }
    const source = {
      target: createTarget(event),
      actorId: message.authorId,
      text: message.body,
    };
    await this.mentions.processMentions(
      transaction,
      source,
      listMentionedIds(message.body),
    );
    if (cause === 'edited') {
      await this.notifications.updateExcerpts(
        transaction,
        source.target,
        source.text,
      );
    } else if (room.kind === 'dm') {
      const members = await transaction
        .select()
        .from(roomMembers)
        .where(eq(roomMembers.roomId, room.id));
      for (const { userId } of members.filter(
        member => member.userId !== message.authorId,
      )) {
        await this.push.enqueuePushes(transaction, userId, {
          type: 'message',
          id: message.id,
        });
      }
    }
  }
}

function createTarget({ room, message }: MessageEvent): NotificationTarget {
  return {
    workspaceId: room.workspaceId,
    targetType: 'message',
    targetId: message.id,
    itemId: room.itemId,
    roomId: room.id,
  };
}

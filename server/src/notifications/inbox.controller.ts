import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { CurrentActor } from '../auth/auth.decorators.ts';
import { Returns, ReturnsNoContent } from '../http/decorators.ts';
import { InboxService } from './inbox.service.ts';
import {
  type ListInboxQuery,
  listInboxSchema,
  type MarkReadInput,
  markReadSchema,
  notificationPageSchema,
  unreadCountPageSchema,
} from './notifications.schemas.ts';

@Controller('inbox')
export class InboxController {
  constructor(private readonly inbox: InboxService) {}

  @Get()
  @Returns(notificationPageSchema)
  listNotifications(
    @CurrentActor() actor: Actor,
    @Query({ schema: listInboxSchema }) query: ListInboxQuery,
  ) {
    return this.inbox.listNotifications(actor, query);
  }

  @Get('unread-counts')
  @Returns(unreadCountPageSchema)
  listUnreadCounts(@CurrentActor() actor: Actor) {
    return this.inbox.listUnreadCounts(actor);
  }

  @Post('read')
  @ReturnsNoContent()
  markNotificationsRead(
    @CurrentActor() actor: Actor,
    @Body({ schema: markReadSchema }) input: MarkReadInput,
  ) {
    return this.inbox.markNotificationsRead(actor, input);
  }
}

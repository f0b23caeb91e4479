import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.ts';
import { CommentsModule } from '../comments/comments.module.ts';
import { SharingModule } from '../sharing/sharing.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { InboxController } from './inbox.controller.ts';
import { InboxService } from './inbox.service.ts';
import { CommentListener } from './listeners/comment.listener.ts';
import { DocumentListener } from './listeners/document.listener.ts';
import { MessageListener } from './listeners/message.listener.ts';
import { ShareListener } from './listeners/share.listener.ts';
import { MentionsService } from './mentions.service.ts';
import { NotificationsService } from './notifications.service.ts';
import { PushController } from './push/push.controller.ts';
import { PushService } from './push/push.service.ts';

@Module({
  imports: [ChatModule, CommentsModule, SharingModule, SyncModule],
  controllers: [InboxController, PushController],
  providers: [
    CommentListener,
    DocumentListener,
    InboxService,
    MentionsService,
    MessageListener,
    NotificationsService,
    PushService,
    ShareListener,
  ],
  exports: [MentionsService, NotificationsService],
})
export class NotificationsModule {}

import {
  type MiddlewareConsumer,
  Module,
  type NestModule,
} from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.ts';
import { CommentsModule } from '../comments/comments.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { VersionsModule } from '../versions/versions.module.ts';
import { ActivityMiddleware } from './activity.middleware.ts';
import { ActivityService } from './activity.service.ts';
import { AgentsController } from './agents.controller.ts';
import { AgentsService } from './agents.service.ts';
import { BlockTextsListener } from './block-texts.listener.ts';
import { EditNotifier } from './edit-notifier.ts';
import { MentionTasksService } from './mention-tasks.service.ts';
import { TaskWaiters } from './task-waiters.ts';
import { TasksController } from './tasks.controller.ts';
import { TasksService } from './tasks.service.ts';

@Module({
  imports: [
    ChatModule,
    CommentsModule,
    NotificationsModule,
    SyncModule,
    VersionsModule,
  ],
  controllers: [AgentsController, TasksController],
  providers: [
    ActivityService,
    AgentsService,
    BlockTextsListener,
    EditNotifier,
    MentionTasksService,
    TasksService,
    TaskWaiters,
  ],
  exports: [ActivityService, TasksService],
})
export class AgentsModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(ActivityMiddleware).forRoutes('{*path}');
  }
}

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
import { DocumentsModule } from '../documents/documents.module.ts';
import { FoldersModule } from '../folders/folders.module.ts';
import { ItemsModule } from '../items/items.module.ts';
import { ContentTools } from '../mcp/content.tools.ts';
import { ConversationTools } from '../mcp/conversation.tools.ts';
import { McpController } from '../mcp/mcp.controller.ts';
import { McpService } from '../mcp/mcp.service.ts';
import { WorkspaceTools } from '../mcp/workspace.tools.ts';
import { SearchModule } from '../search/search.module.ts';
import { SheetsModule } from '../sheets/sheets.module.ts';
import { ActivityMiddleware } from './activity.middleware.ts';
import { ActivityService } from './activity.service.ts';
import { AgentsController } from './agents.controller.ts';
import { AgentsService } from './agents.service.ts';
import { EditNotifier } from './edit-notifier.ts';
import { MentionTasksService } from './mention-tasks.service.ts';
import { TaskWaiters } from './task-waiters.ts';
import { TasksController } from './tasks.controller.ts';
import { TasksService } from './tasks.service.ts';

@Module({
  imports: [
    ChatModule,
    CommentsModule,
    DocumentsModule,
    FoldersModule,
    ItemsModule,
    NotificationsModule,
    SearchModule,
    SheetsModule,
    SyncModule,
    VersionsModule,
  ],
  controllers: [AgentsController, McpController, TasksController],
  providers: [
    ActivityService,
    AgentsService,
    ContentTools,
    ConversationTools,
    EditNotifier,
    McpService,
    MentionTasksService,
    TasksService,
    TaskWaiters,
    WorkspaceTools,
  ],
})
export class AgentsModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(ActivityMiddleware).forRoutes('{*path}');
  }
}

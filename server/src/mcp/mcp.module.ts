import { Module } from '@nestjs/common';
import { AgentsModule } from '../agents/agents.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { CommentsModule } from '../comments/comments.module.ts';
import { DocumentsModule } from '../documents/documents.module.ts';
import { FoldersModule } from '../folders/folders.module.ts';
import { ItemsModule } from '../items/items.module.ts';
import { SearchModule } from '../search/search.module.ts';
import { SheetsModule } from '../sheets/sheets.module.ts';
import { ContentTools } from './content.tools.ts';
import { ConversationTools } from './conversation.tools.ts';
import { McpController } from './mcp.controller.ts';
import { McpService } from './mcp.service.ts';
import { WorkspaceTools } from './workspace.tools.ts';

@Module({
  imports: [
    AgentsModule,
    ChatModule,
    CommentsModule,
    DocumentsModule,
    FoldersModule,
    ItemsModule,
    SearchModule,
    SheetsModule,
  ],
  controllers: [McpController],
  providers: [ContentTools, ConversationTools, McpService, WorkspaceTools],
})
export class McpModule {}

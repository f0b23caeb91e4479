import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.ts';
import { CommentsModule } from '../comments/comments.module.ts';
import { FilesModule } from '../files/files.module.ts';
import { FoldersModule } from '../folders/folders.module.ts';
import { ItemsModule } from '../items/items.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { EntryWriter } from './entry-writer.ts';
import { ImportJobStore } from './import-job-store.ts';
import { ImportRunner } from './import-runner.ts';
import { ImportScheduler } from './import-scheduler.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';
import { MessageWriter } from './message-writer.ts';

@Module({
  imports: [
    ChatModule,
    CommentsModule,
    FilesModule,
    FoldersModule,
    ItemsModule,
    SyncModule,
  ],
  controllers: [ImportsController],
  providers: [
    EntryWriter,
    ImportJobStore,
    ImportRunner,
    ImportScheduler,
    ImportsService,
    MessageWriter,
  ],
})
export class ImportsModule {}

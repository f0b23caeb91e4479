import { Module } from '@nestjs/common';
import { DecksModule } from '../decks/decks.module.ts';
import { FilesModule } from '../files/files.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { ExportsController } from './exports.controller.ts';
import { ItemExportService } from './item-export.service.ts';
import { MarkdownExportService } from './markdown-export.service.ts';
import { TranscriptsService } from './transcripts.service.ts';
import { WorkspaceExportService } from './workspace-export.service.ts';

@Module({
  imports: [DecksModule, FilesModule, SyncModule],
  controllers: [ExportsController],
  providers: [
    ItemExportService,
    MarkdownExportService,
    TranscriptsService,
    WorkspaceExportService,
  ],
})
export class ExportsModule {}

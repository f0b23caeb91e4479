import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { BlocksController } from './blocks.controller.ts';
import { BlocksService } from './blocks.service.ts';

@Module({
  imports: [FilesModule, SyncModule],
  controllers: [BlocksController],
  providers: [BlocksService],
  exports: [BlocksService],
})
export class DocumentsModule {}

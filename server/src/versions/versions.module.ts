import { Module } from '@nestjs/common';
import { RenderingModule } from '../rendering/rendering.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { SnapshotsService } from './snapshots.service.ts';
import { VersionsController } from './versions.controller.ts';
import { VersionsService } from './versions.service.ts';

@Module({
  imports: [RenderingModule, SyncModule],
  controllers: [VersionsController],
  providers: [SnapshotsService, VersionsService],
  exports: [VersionsService],
})
export class VersionsModule {}

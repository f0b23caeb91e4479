import { Module } from '@nestjs/common';
import { RenderingModule } from '../rendering/rendering.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { AgentRunsService } from './agent-runs.service.ts';
import { SnapshotsService } from './snapshots.service.ts';
import { VersionsController } from './versions.controller.ts';
import { VersionsService } from './versions.service.ts';

@Module({
  imports: [RenderingModule, SyncModule],
  controllers: [VersionsController],
  providers: [AgentRunsService, SnapshotsService, VersionsService],
  exports: [AgentRunsService, SnapshotsService],
})
export class VersionsModule {}

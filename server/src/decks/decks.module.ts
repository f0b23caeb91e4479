import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { SlideSnapshotsService } from './slide-snapshots.service.ts';
import { SlidesService } from './slides.service.ts';

@Module({
  imports: [ItemsModule, SyncModule],
  providers: [SlideSnapshotsService, SlidesService],
  exports: [SlideSnapshotsService, SlidesService],
})
export class DecksModule {}

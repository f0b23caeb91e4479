import { Module } from '@nestjs/common';
import { CompactionService } from './compaction.service.ts';
import { ContentService } from './content.service.ts';
import { GroupCommitter } from './group-committer.ts';
import { ItemBroadcaster } from './item-broadcaster.ts';
import { PresenceService } from './presence.service.ts';
import { SyncGateway } from './sync.gateway.ts';
import { SyncService } from './sync.service.ts';

@Module({
  providers: [
    CompactionService,
    ContentService,
    GroupCommitter,
    ItemBroadcaster,
    PresenceService,
    SyncGateway,
    SyncService,
  ],
  exports: [CompactionService, ContentService, ItemBroadcaster],
})
export class SyncModule {}

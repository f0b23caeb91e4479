import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { ItemsModule } from '../items/items.module.ts';
import { RenderingModule } from '../rendering/rendering.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { WorkspacesModule } from '../workspaces/workspaces.module.ts';
import { GuestLinksService } from './guest-links.service.ts';
import { GuestController } from './guest.controller.ts';
import { GuestService } from './guest.service.ts';
import { SharesService } from './shares.service.ts';
import { SharingController } from './sharing.controller.ts';

@Module({
  imports: [
    FilesModule,
    ItemsModule,
    RenderingModule,
    SyncModule,
    WorkspacesModule,
  ],
  controllers: [GuestController, SharingController],
  providers: [GuestLinksService, GuestService, SharesService],
  exports: [SharesService],
})
export class SharingModule {}

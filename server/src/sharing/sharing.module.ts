import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module.ts';
import { WorkspacesModule } from '../workspaces/workspaces.module.ts';
import { GuestLinksService } from './guest-links.service.ts';
import { SharesService } from './shares.service.ts';
import { SharingController } from './sharing.controller.ts';

@Module({
  imports: [ItemsModule, WorkspacesModule],
  controllers: [SharingController],
  providers: [GuestLinksService, SharesService],
  exports: [SharesService],
})
export class SharingModule {}

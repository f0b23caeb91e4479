import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module.ts';
import { DuplicationService } from './duplication.service.ts';
import { FavoritesController } from './favorites.controller.ts';
import { FavoritesService } from './favorites.service.ts';
import { ItemsController } from './items.controller.ts';
import { ItemsService } from './items.service.ts';
import { PurgeService } from './purge.service.ts';
import { RecentItemsService } from './recent-items.service.ts';
import { TrashService } from './trash.service.ts';

@Module({
  imports: [SyncModule],
  controllers: [FavoritesController, ItemsController],
  providers: [
    DuplicationService,
    FavoritesService,
    ItemsService,
    PurgeService,
    RecentItemsService,
    TrashService,
  ],
  exports: [DuplicationService, ItemsService, PurgeService],
})
export class ItemsModule {}

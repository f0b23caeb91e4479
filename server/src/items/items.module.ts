import { Module } from '@nestjs/common';
import { ItemsController } from './items.controller.ts';
import { ItemsService } from './items.service.ts';
import { RecentItemsService } from './recent-items.service.ts';

@Module({
  controllers: [ItemsController],
  providers: [ItemsService, RecentItemsService],
  exports: [ItemsService],
})
export class ItemsModule {}

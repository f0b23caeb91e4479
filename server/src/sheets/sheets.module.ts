import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module.ts';
import { CellsController } from './cells.controller.ts';
import { CellsService } from './cells.service.ts';

@Module({
  imports: [SyncModule],
  controllers: [CellsController],
  providers: [CellsService],
  exports: [CellsService],
})
export class SheetsModule {}

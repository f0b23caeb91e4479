import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module.ts';
import { RenderingService } from './rendering.service.ts';

@Module({
  imports: [SyncModule],
  providers: [RenderingService],
  exports: [RenderingService],
})
export class RenderingModule {}

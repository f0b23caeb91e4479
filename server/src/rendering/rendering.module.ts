import { Module } from '@nestjs/common';
import { DecksModule } from '../decks/decks.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { RenderingService } from './rendering.service.ts';
import { SlidesController } from './slides.controller.ts';

@Module({
  imports: [DecksModule, SyncModule],
  controllers: [SlidesController],
  providers: [RenderingService],
  exports: [RenderingService],
})
export class RenderingModule {}

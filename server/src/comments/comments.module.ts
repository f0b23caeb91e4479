import { Module } from '@nestjs/common';
import { ReactionsModule } from '../reactions/reactions.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { CommentsController } from './comments.controller.ts';
import { CommentsService } from './comments.service.ts';
import { ThreadsService } from './threads.service.ts';

@Module({
  imports: [ReactionsModule, SyncModule],
  controllers: [CommentsController],
  providers: [CommentsService, ThreadsService],
  exports: [CommentsService, ThreadsService],
})
export class CommentsModule {}

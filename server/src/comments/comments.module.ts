import { Module } from '@nestjs/common';
import { CommentsController } from './comments.controller.ts';
import { CommentsService } from './comments.service.ts';
import { ThreadsService } from './threads.service.ts';

@Module({
  controllers: [CommentsController],
  providers: [CommentsService, ThreadsService],
  exports: [CommentsService, ThreadsService],
})
export class CommentsModule {}

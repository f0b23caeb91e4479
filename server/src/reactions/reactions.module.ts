import { Module } from '@nestjs/common';
import { ReactionsController } from './reactions.controller.ts';
import { ReactionsService } from './reactions.service.ts';

@Module({
  controllers: [ReactionsController],
  providers: [ReactionsService],
  exports: [ReactionsService],
})
export class ReactionsModule {}

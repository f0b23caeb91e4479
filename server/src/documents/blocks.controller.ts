import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import {
  blockPageSchema,
  type EditBlocksInput,
  editBlocksResultSchema,
  editBlocksSchema,
} from './blocks.schemas.ts';
import { BlocksService } from './blocks.service.ts';

@Controller('items/:id/blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @AllowAgents()
  @Returns(blockPageSchema)
  listBlocks(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.blocks.listBlocks(actor, itemId);
  }

  @Post('edits')
  @AllowAgents()
  @Returns(editBlocksResultSchema)
  editBlocks(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Body({ schema: editBlocksSchema }) { operations }: EditBlocksInput,
  ) {
    return this.blocks.editBlocks(actor, itemId, operations);
  }
}

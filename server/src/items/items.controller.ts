import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import {
  type WorkspaceQuery,
  workspaceQuerySchema,
} from '../http/common.schemas.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import {
  type CreateItemInput,
  createItemSchema,
  itemPageSchema,
  itemSchema,
  type ListItemsQuery,
  listItemsSchema,
  type UpdateItemInput,
  updateItemSchema,
} from './items.schemas.ts';
import { ItemsService } from './items.service.ts';
import { RecentItemsService } from './recent-items.service.ts';

@Controller('items')
export class ItemsController {
  constructor(
    private readonly items: ItemsService,
    private readonly recentItems: RecentItemsService,
  ) {}

  @Get()
  @AllowAgents()
  @Returns(itemPageSchema)
  listItems(
    @CurrentActor() actor: Actor,
    @Query({ schema: listItemsSchema }) query: ListItemsQuery,
  ) {
    return this.items.listItems(actor, query);
  }

  @Get('recent')
  @Returns(itemPageSchema)
  listRecentItems(
    @CurrentActor() actor: Actor,
    @Query({ schema: workspaceQuerySchema }) query: WorkspaceQuery,
  ) {
    return this.recentItems.listRecentItems(actor, query.workspaceId);
  }

  @Post()
  @AllowAgents()
  @Returns(itemSchema, 201)
  createItem(
    @CurrentActor() actor: Actor,
    @Body({ schema: createItemSchema }) input: CreateItemInput,
  ) {
    return this.items.createItem(actor, input);
  }

  @Get(':id')
  @AllowAgents()
  @Returns(itemSchema)
  getItem(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.items.getItem(actor, itemId);
  }

  @Patch(':id')
  @AllowAgents()
  @Returns(itemSchema)
  updateItem(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Body({ schema: updateItemSchema }) changes: UpdateItemInput,
  ) {
    return this.items.updateItem(actor, itemId, changes);
  }

  @Post(':id/views')
  @ReturnsNoContent()
  recordItemView(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.recentItems.recordView(actor, itemId);
  }
}

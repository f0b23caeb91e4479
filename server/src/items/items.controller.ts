import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import {
  type WorkspaceQuery,
  workspaceQuerySchema,
} from '../http/common.schemas.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { DuplicationService } from './duplication.service.ts';
import {
  type CreateItemInput,
  createItemSchema,
  type DuplicateItemInput,
  duplicateItemSchema,
  itemPageSchema,
  itemSchema,
  type ListItemsQuery,
  listItemsSchema,
  type ListTrashQuery,
  listTrashSchema,
  type UpdateItemInput,
  updateItemSchema,
} from './items.schemas.ts';
import { ItemsService } from './items.service.ts';
import { RecentItemsService } from './recent-items.service.ts';
import { TrashService } from './trash.service.ts';

@Controller('items')
export class ItemsController {
  constructor(
    private readonly items: ItemsService,
    private readonly recentItems: RecentItemsService,
    private readonly trash: TrashService,
    private readonly duplication: DuplicationService,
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

  @Get('trash')
  @Returns(itemPageSchema)
  listTrashedItems(
    @CurrentActor() actor: Actor,
    @Query({ schema: listTrashSchema }) query: ListTrashQuery,
  ) {
    return this.trash.listTrashedItems(actor, query);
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

  @Delete(':id')
  @Returns(itemSchema)
  trashItem(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.trash.trashItem(actor, itemId);
  }

  @Post(':id/restore')
  @Returns(itemSchema)
  restoreItem(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.trash.restoreItem(actor, itemId);
  }

  @Post(':id/duplicate')
  @Returns(itemSchema, 201)
  duplicateItem(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Body({ schema: duplicateItemSchema }) input: DuplicateItemInput,
  ) {
    return this.duplication.duplicateItem(actor, itemId, input);
  }

  @Post(':id/views')
  @ReturnsNoContent()
  recordItemView(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.recentItems.recordView(actor, itemId);
  }
}

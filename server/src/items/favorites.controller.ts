import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Put,
  Query,
} from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { CurrentActor } from '../auth/auth.decorators.ts';
import {
  type WorkspaceQuery,
  workspaceQuerySchema,
} from '../http/common.schemas.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { FavoritesService } from './favorites.service.ts';
import {
  itemPageSchema,
  type ReorderFavoritesInput,
  reorderFavoritesSchema,
} from './items.schemas.ts';

@Controller('favorites')
export class FavoritesController {
  constructor(private readonly favorites: FavoritesService) {}

  @Get()
  @Returns(itemPageSchema)
  listFavorites(
    @CurrentActor() actor: Actor,
    @Query({ schema: workspaceQuerySchema }) query: WorkspaceQuery,
  ) {
    return this.favorites.listFavorites(actor, query.workspaceId);
  }

  @Patch()
  @ReturnsNoContent()
  reorderFavorites(
    @CurrentActor() actor: Actor,
    @Body({ schema: reorderFavoritesSchema }) input: ReorderFavoritesInput,
  ) {
    return this.favorites.reorderFavorites(actor, input.itemIds);
  }

  @Put(':itemId')
  @ReturnsNoContent()
  addFavorite(@CurrentActor() actor: Actor, @IdParam('itemId') itemId: string) {
    return this.favorites.addFavorite(actor, itemId);
  }

  @Delete(':itemId')
  @ReturnsNoContent()
  removeFavorite(
    @CurrentActor() actor: Actor,
    @IdParam('itemId') itemId: string,
  ) {
    return this.favorites.removeFavorite(actor, itemId);
  }
}

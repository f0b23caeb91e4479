import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import {
  cellListSchema,
  type ListCellsQuery,
  listCellsSchema,
  tabListSchema,
  type UpdateCellsInput,
  updateCellsSchema,
} from './cells.schemas.ts';
import { CellsService } from './cells.service.ts';

@Controller('items/:id')
export class CellsController {
  constructor(private readonly cells: CellsService) {}

  @Get('tabs')
  @AllowAgents()
  @Returns(tabListSchema)
  listTabs(@CurrentActor() actor: Actor, @IdParam() itemId: string) {
    return this.cells.listTabs(actor, itemId);
  }

  @Get('cells')
  @AllowAgents()
  @Returns(cellListSchema)
  listCells(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Query({ schema: listCellsSchema }) query: ListCellsQuery,
  ) {
    return this.cells.listCells(actor, itemId, query);
  }

  @Patch('cells')
  @AllowAgents()
  @ReturnsNoContent()
  updateCells(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Body({ schema: updateCellsSchema }) input: UpdateCellsInput,
  ) {
    return this.cells.updateCells(actor, itemId, input);
  }
}

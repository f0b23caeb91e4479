import { Controller, Get, Query } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { Returns } from '../http/decorators.ts';
import {
  type SearchQuery,
  searchQuerySchema,
  searchResultsSchema,
} from './search.schemas.ts';
import { SearchService } from './search.service.ts';

@Controller('search')
export class SearchController {
  constructor(private readonly search: SearchService) {}

  @Get()
  @AllowAgents()
  @Returns(searchResultsSchema)
  searchWorkspace(
    @CurrentActor() actor: Actor,
    @Query({ schema: searchQuerySchema }) query: SearchQuery,
  ) {
    return this.search.searchWorkspace(actor, query);
  }
}

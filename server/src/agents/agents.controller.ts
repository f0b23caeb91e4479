import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AgentsOnly, CurrentActor } from '../auth/auth.decorators.ts';
import {
  type WorkspaceQuery,
  workspaceQuerySchema,
} from '../http/common.schemas.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { ActivityService } from './activity.service.ts';
import {
  activityPageSchema,
  agentPageSchema,
  agentSchema,
  type CreateAgentInput,
  createAgentSchema,
  createdAgentSchema,
  type ListActivityQuery,
  listActivitySchema,
} from './agents.schemas.ts';
import { AgentsService } from './agents.service.ts';

@Controller('agents')
export class AgentsController {
  constructor(
    private readonly agents: AgentsService,
    private readonly activity: ActivityService,
  ) {}

  @Get()
  @Returns(agentPageSchema)
  listAgents(
    @CurrentActor() actor: Actor,
    @Query({ schema: workspaceQuerySchema }) query: WorkspaceQuery,
  ) {
    return this.agents.listAgents(actor, query.workspaceId);
  }

  @Post()
  @Returns(createdAgentSchema, 201)
  createAgent(
    @CurrentActor() actor: Actor,
    @Body({ schema: createAgentSchema }) input: CreateAgentInput,
  ) {
    return this.agents.createAgent(actor, input);
  }

  @Get('me')
  @AgentsOnly()
  @Returns(agentSchema)
  getCurrentAgent(@CurrentActor() actor: Actor) {
    return this.agents.getAgent(actor.id);
  }

  @Delete(':id')
  @ReturnsNoContent()
  revokeAgent(@CurrentActor() actor: Actor, @IdParam() agentId: string) {
    return this.agents.revokeAgent(actor, agentId);
  }

  @Get(':id/activity')
  @Returns(activityPageSchema)
  listAgentActivity(
    @CurrentActor() actor: Actor,
    @IdParam() agentId: string,
    @Query({ schema: listActivitySchema }) query: ListActivityQuery,
  ) {
    return this.activity.listActivity(actor, agentId, query);
  }
}

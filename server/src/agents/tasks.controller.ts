import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import type { Actor, AgentActor } from '../access/actor.ts';
import { AgentsOnly, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import {
  type ListTasksQuery,
  listTasksSchema,
  mentionStatusPageSchema,
  taskPageSchema,
  taskSchema,
  type UpdateTaskInput,
  updateTaskSchema,
} from './agents.schemas.ts';
import { MentionTasksService } from './mention-tasks.service.ts';
import { TasksService } from './tasks.service.ts';

@Controller()
export class TasksController {
  constructor(
    private readonly tasks: TasksService,
    private readonly mentionTasks: MentionTasksService,
  ) {}

  @Get('agent-tasks')
  @AgentsOnly()
  @Returns(taskPageSchema)
  listAgentTasks(
    @CurrentActor() agent: AgentActor,
    @Query({ schema: listTasksSchema }) query: ListTasksQuery,
  ) {
    return this.tasks.listTasks(agent, query);
  }

  @Patch('agent-tasks/:id')
  @AgentsOnly()
  @Returns(taskSchema)
  closeAgentTask(
    @CurrentActor() agent: AgentActor,
    @IdParam() taskId: string,
    @Body({ schema: updateTaskSchema }) input: UpdateTaskInput,
  ) {
    return this.tasks.closeTask(agent, taskId, input);
  }

  @Get('agent-mentions')
  @Returns(mentionStatusPageSchema)
  listAgentMentions(@CurrentActor() actor: Actor) {
    return this.mentionTasks.listMentionStatuses(actor);
  }
}

import { Injectable } from '@nestjs/common';
import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNull,
  sql,
} from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import {
  AGENT_TOKEN_PREFIX,
  generateToken,
  hashSecret,
} from '../auth/tokens.ts';
import { Database } from '../database/database.ts';
import { folders } from '../folders/folders.tables.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { CreateAgentInput, ListedAgent } from './agents.schemas.ts';
import {
  type Agent,
  agentActivity,
  agents,
  agentTasks,
} from './agents.tables.ts';
import { TaskWaiters } from './task-waiters.ts';

@Injectable()
export class AgentsService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
    private readonly waiters: TaskWaiters,
  ) {}

  /** In creation order, revoked agents included. */
  async listAgents(
    actor: Actor,
    workspaceId: string,
  ): Promise<Page<ListedAgent>> {
    await this.access.requireAdmin(actor, workspaceId);
    const recentRefusalCount = this.database.$count(
      agentActivity,
      and(
        eq(agentActivity.agentId, agents.id),
        eq(agentActivity.errorCode, 'forbidden'),
        gt(agentActivity.createdAt, sql`now() - interval '24 hours'`),
      ),
    );
    return createSinglePage(
      await this.database
        .select({ ...getTableColumns(agents), recentRefusalCount })
        .from(agents)
        .where(eq(agents.workspaceId, workspaceId))
        .orderBy(agents.createdAt),
    );
  }

  async createAgent(
    actor: Actor,
    input: CreateAgentInput,
  ): Promise<{ agent: Agent; token: string }> {
    const { workspaceId } = input;
    await this.access.requireAdmin(actor, workspaceId);
    const folderIds = [...new Set(input.folderIds)];
    const folderCount = await this.database.$count(
      folders,
      and(eq(folders.workspaceId, workspaceId), inArray(folders.id, folderIds)),
    );
    if (folderCount !== folderIds.length) {
      throw new ApiError(
        'validation_failed',
        'folderIds: expected folders of this workspace',
      );
    }
    const token = AGENT_TOKEN_PREFIX + generateToken();
    const [agent] = await this.database
      .insert(agents)
      .values({ ...input, folderIds, tokenHash: hashSecret(token) })
      .returning();
    this.announceChange(workspaceId);
    return { agent, token };
  }

  /** The row stays, so that the agent's edits and messages keep their author. Its open tasks fail. */
  async revokeAgent(actor: Actor, agentId: string): Promise<void> {
    const { workspaceId } = await this.requireManagedAgent(actor, agentId);
    await this.database.transaction(async transaction => {
      await transaction
        .update(agents)
        .set({ revokedAt: sql`now()` })
        .where(and(eq(agents.id, agentId), isNull(agents.revokedAt)));
      await transaction
        .update(agentTasks)
        .set({ status: 'failed', closedAt: sql`now()` })
        .where(
          and(eq(agentTasks.agentId, agentId), eq(agentTasks.status, 'open')),
        );
    });
    await this.waiters.notifyWaiters(agentId);
    this.announceChange(workspaceId);
  }

  async requireManagedAgent(actor: Actor, agentId: string): Promise<Agent> {
    const agent = await this.getAgent(agentId);
    await this.access.requireAdmin(actor, agent.workspaceId);
    return agent;
  }

  /** The caller checks access. */
  async getAgent(agentId: string): Promise<Agent> {
    const [agent] = await this.database
      .select()
      .from(agents)
      .where(eq(agents.id, agentId));
    return requireFound(agent, 'agent');
  }

  private announceChange(workspaceId: string): void {
    this.realtime.invalidateForWorkspace(workspaceId, ['agents']);
    this.realtime.invalidateForWorkspace(workspaceId, ['participants']);
  }
}

import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { agents } from '../agents/agents.tables.ts';
import { Database, type Executor } from '../database/database.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { users } from '../users/users.tables.ts';
import type { Participant } from './workspaces.schemas.ts';
import { memberships } from './workspaces.tables.ts';

/** The members and agents of a workspace: everyone whom an author id or a mention can name. */
@Injectable()
export class ParticipantsService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
  ) {}

  async listParticipants(
    actor: Actor,
    workspaceId: string,
  ): Promise<Page<Participant>> {
    await this.access.requireWorkspaceAccess(actor, workspaceId);
    return createSinglePage(
      await selectParticipants(this.database, workspaceId),
    );
  }
}

export async function selectParticipants(
  executor: Executor,
  workspaceId: string,
): Promise<Participant[]> {
  const memberRows = await executor
    .select({ user: users })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.workspaceId, workspaceId))
    .orderBy(users.displayName);
  const agentRows = await executor
    .select()
    .from(agents)
    .where(eq(agents.workspaceId, workspaceId))
    .orderBy(agents.name);
  return [
    ...memberRows.map(({ user }) => ({
      id: user.id,
      displayName: user.displayName || user.email.split('@')[0],
      avatarUrl: user.avatarUrl,
      isAgent: false,
      isActive: true,
    })),
    ...agentRows.map(agent => ({
      id: agent.id,
      displayName: agent.name,
      avatarUrl: null,
      isAgent: true,
      isActive: !agent.revokedAt,
    })),
  ];
}

export async function selectParticipantNames(
  executor: Executor,
  workspaceId: string,
): Promise<Map<string, string>> {
  const participants = await selectParticipants(executor, workspaceId);
  return new Map(participants.map(({ id, displayName }) => [id, displayName]));
}

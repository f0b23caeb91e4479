import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { Database } from '../database/database.ts';
import { retryOnDeadlock } from '../database/errors.ts';
import { requireFound } from '../http/api-error.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { getItemLimit } from '../items/item-limit.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { SubscriptionsService } from '../realtime/subscriptions.service.ts';
import { MembershipsService } from './memberships.service.ts';
import { requireAdminControls } from './plan-rules.ts';
import { lockOwnedWorkspace, lockWorkspace } from './workspace-lock.ts';
import type {
  CreateWorkspaceInput,
  UpdateWorkspaceInput,
  Workspace,
} from './workspaces.schemas.ts';
import { memberships, workspaces } from './workspaces.tables.ts';

@Injectable()
export class WorkspacesService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly members: MembershipsService,
    private readonly realtime: RealtimeService,
    private readonly subscriptions: SubscriptionsService,
  ) {}

  async listWorkspaces(actor: Actor): Promise<Page<Workspace>> {
    return createSinglePage(await this.selectWorkspaces(actor));
  }

  async getWorkspace(actor: Actor, workspaceId: string): Promise<Workspace> {
    const [workspace] = await this.selectWorkspaces(
      actor,
      eq(workspaces.id, workspaceId),
    );
    return requireFound(workspace, 'workspace');
  }

  /** Repeating an `id` returns the same workspace. */
  async createWorkspace(
    actor: Actor,
    { id = randomUUID(), name }: CreateWorkspaceInput,
  ): Promise<Workspace> {
    await this.database.transaction(async transaction => {
      const [row] = await transaction
        .insert(workspaces)
        .values({ id, name, ownerId: actor.id })
        .onConflictDoNothing()
        .returning();
      if (row) {
        await this.members.addMember(transaction, {
          workspaceId: id,
          userId: actor.id,
          role: 'owner',
        });
      }
    });
    const workspace = await this.getWorkspace(actor, id);
    this.members.announceNewMember(id, actor.id);
    return workspace;
  }

  async updateWorkspace(
    actor: Actor,
    workspaceId: string,
    changes: UpdateWorkspaceInput,
  ): Promise<Workspace> {
    await this.access.requireAdmin(actor, workspaceId);
    await this.database.transaction(async transaction => {
      const workspace = await lockWorkspace(transaction, workspaceId);
      if (changes.guestLinkPolicy) {
        requireAdminControls(workspace);
      }
      await transaction
        .update(workspaces)
        .set({ name: workspace.name, ...changes })
        .where(eq(workspaces.id, workspaceId));
    });
    this.realtime.invalidateForWorkspace(workspaceId, ['workspaces']);
    return this.getWorkspace(actor, workspaceId);
  }

  /** Every row of the workspace cascades from its own. */
  async deleteWorkspace(actor: Actor, workspaceId: string): Promise<void> {
    await this.access.requireMembership(actor, workspaceId);
    await retryOnDeadlock(() =>
      this.database.transaction(async transaction => {
        await lockOwnedWorkspace(transaction, workspaceId, actor.id);
        await transaction
          .delete(workspaces)
          .where(eq(workspaces.id, workspaceId));
      }),
    );
    await this.subscriptions.revalidateWorkspace(workspaceId);
  }

  private async selectWorkspaces(
    actor: Actor,
    condition?: SQL,
  ): Promise<Workspace[]> {
    const memberCount = sql<number>`(
      select count(*)::int from ${memberships} as member where member.workspace_id = ${workspaces.id})`;
    const rows = await this.database
      .select({ workspace: workspaces, role: memberships.role, memberCount })
      .from(workspaces)
      .innerJoin(memberships, eq(memberships.workspaceId, workspaces.id))
      .where(and(eq(memberships.userId, actor.id), condition))
      .orderBy(workspaces.name);
    return rows.map(({ workspace, ...rest }) => ({
      ...workspace,
      ...rest,
      docLimit: getItemLimit(workspace.plan),
    }));
  }
}

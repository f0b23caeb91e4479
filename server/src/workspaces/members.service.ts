import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { Database, type Executor } from '../database/database.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { users } from '../users/users.tables.ts';
import { MembershipsService } from './memberships.service.ts';
import { requireAdminControls } from './plan-rules.ts';
import { lockOwnedWorkspace, lockWorkspace } from './workspace-lock.ts';
import type { Member, UpdateMemberInput } from './workspaces.schemas.ts';
import {
  invites,
  type Membership,
  memberships,
  type WorkspaceRow,
  workspaces,
} from './workspaces.tables.ts';

/** What admins do to members. */
@Injectable()
export class MembersService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly membershipsService: MembershipsService,
    private readonly realtime: RealtimeService,
  ) {}

  async listMembers(actor: Actor, workspaceId: string): Promise<Page<Member>> {
    await this.access.requireAdmin(actor, workspaceId);
    const rows = await this.database
      .select({ user: users, membership: memberships })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.workspaceId, workspaceId))
      .orderBy(sql`${memberships.role} <> 'owner'`, users.displayName);
    return createSinglePage(
      rows.map(({ user, membership }) => ({ ...membership, user })),
    );
  }

  /** Any member may remove themselves. Removing another member also revokes the open invite codes. */
  async removeMember(
    actor: Actor,
    workspaceId: string,
    userId: string,
  ): Promise<void> {
    const isLeaving = userId === actor.id;
    await (isLeaving
      ? this.access.requireMembership(actor, workspaceId)
      : this.access.requireAdmin(actor, workspaceId));
    await this.database.transaction(async transaction => {
      requireNotOwner(await lockWorkspace(transaction, workspaceId), userId);
      await this.membershipsService.removeMember(
        transaction,
        workspaceId,
        userId,
      );
      if (!isLeaving) {
        await transaction
          .delete(invites)
          .where(eq(invites.workspaceId, workspaceId));
      }
    });
    await this.membershipsService.announceRemovedMember(workspaceId);
  }

  async updateMember(
    actor: Actor,
    workspaceId: string,
    userId: string,
    { role }: UpdateMemberInput,
  ): Promise<void> {
    await this.access.requireAdmin(actor, workspaceId);
    await this.database.transaction(async transaction => {
      const workspace = await lockWorkspace(transaction, workspaceId);
      requireAdminControls(workspace);
      requireNotOwner(workspace, userId);
      await setRole(transaction, { workspaceId, userId, role });
    });
    this.realtime.invalidateForWorkspace(workspaceId, ['workspaces']);
  }

  /** The previous owner becomes an admin. */
  async transferOwnership(
    actor: Actor,
    workspaceId: string,
    userId: string,
  ): Promise<void> {
    await this.access.requireMembership(actor, workspaceId);
    await this.database.transaction(async transaction => {
      await lockOwnedWorkspace(transaction, workspaceId, actor.id);
      await setRole(transaction, {
        workspaceId,
        userId: actor.id,
        role: 'admin',
      });
      await setRole(transaction, { workspaceId, userId, role: 'owner' });
      await transaction
        .update(workspaces)
        .set({ ownerId: userId })
        .where(eq(workspaces.id, workspaceId));
    });
    this.realtime.invalidateForWorkspace(workspaceId, ['workspaces']);
  }
}

function requireNotOwner({ ownerId }: WorkspaceRow, userId: string): void {
  if (userId === ownerId) {
    throw new ApiError(
      'forbidden',
      'userId is the owner; transfer ownership first',
    );
  }
}

async function setRole(
  transaction: Executor,
  { workspaceId, userId, role }: Omit<Membership, 'joinedAt'>,
): Promise<void> {
  const [membership] = await transaction
    .update(memberships)
    .set({ role })
    .where(
      and(
        eq(memberships.workspaceId, workspaceId),
        eq(memberships.userId, userId),
      ),
    )
    .returning();
  requireFound(membership, 'member');
}

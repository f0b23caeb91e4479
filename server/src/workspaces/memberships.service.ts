import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { MAX_MEMBER_COUNT } from '../content/limits.ts';
import type { Executor } from '../database/database.ts';
import { EventHook } from '../events/event-hook.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { getChannelName } from '../realtime/channels.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { SubscriptionsService } from '../realtime/subscriptions.service.ts';
import { lockWorkspace } from './workspace-lock.ts';
import { type Membership, memberships } from './workspaces.tables.ts';

@Injectable()
export class MembershipsService {
  /** Also emitted for the owner of a new workspace. */
  readonly memberAdded = new EventHook<Membership>();
  readonly memberRemoved = new EventHook<Membership>();

  constructor(
    private readonly realtime: RealtimeService,
    private readonly subscriptions: SubscriptionsService,
  ) {}

  /** Does nothing when the user is a member already. */
  async addMember(
    transaction: Executor,
    values: Omit<Membership, 'joinedAt'>,
  ): Promise<void> {
    await lockWorkspace(transaction, values.workspaceId);
    const [membership] = await transaction
      .insert(memberships)
      .values(values)
      .onConflictDoNothing()
      .returning();
    if (!membership) {
      return;
    }
    const memberCount = await transaction.$count(
      memberships,
      eq(memberships.workspaceId, values.workspaceId),
    );
    if (memberCount > MAX_MEMBER_COUNT) {
      throw new ApiError(
        'forbidden',
        `workspace has MAX_MEMBER_COUNT (${MAX_MEMBER_COUNT}) members`,
        {
          reason: 'member_limit_reached',
        },
      );
    }
    await this.memberAdded.emit(membership, transaction);
  }

  async removeMember(
    transaction: Executor,
    workspaceId: string,
    userId: string,
  ): Promise<void> {
    const [membership] = await transaction
      .delete(memberships)
      .where(
        and(
          eq(memberships.workspaceId, workspaceId),
          eq(memberships.userId, userId),
        ),
      )
      .returning();
    await this.memberRemoved.emit(
      requireFound(membership, 'member'),
      transaction,
    );
  }

  announceNewMember(workspaceId: string, userId: string): void {
    this.realtime.addUserToChannel(
      userId,
      getChannelName('workspace', workspaceId),
    );
    this.invalidateMemberLists(workspaceId);
  }

  async announceRemovedMember(workspaceId: string): Promise<void> {
    await this.subscriptions.revalidateWorkspace(workspaceId);
    this.invalidateMemberLists(workspaceId);
  }

  private invalidateMemberLists(workspaceId: string): void {
    this.realtime.invalidateForWorkspace(workspaceId, ['workspaces']);
    this.realtime.invalidateForWorkspace(workspaceId, ['participants']);
  }
}

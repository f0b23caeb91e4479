import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { MAX_MEMBER_COUNT } from '../content/limits.ts';
import type { Executor } from '../database/database.ts';
import { EventHook } from '../events/event-hook.ts';
import { ApiError } from '../http/api-error.ts';
import { getChannelName } from '../realtime/channels.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { lockWorkspace } from './workspace-lock.ts';
import { type Membership, memberships } from './workspaces.tables.ts';

@Injectable()
export class MembershipsService {
  /** Also emitted for the owner of a new workspace. */
  readonly memberAdded = new EventHook<Membership>();
  readonly memberRemoved = new EventHook<Membership>();

  constructor(private readonly realtime: RealtimeService) {}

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

  announceNewMember(workspaceId: string, userId: string): void {
    this.realtime.addUserToChannel(
      userId,
      getChannelName('workspace', workspaceId),
    );
    this.realtime.invalidateForWorkspace(workspaceId, ['workspaces']);
    this.realtime.invalidateForWorkspace(workspaceId, ['participants']);
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { Database } from '../database/database.ts';
import { retryOnDeadlock } from '../database/errors.ts';
import { ApiError } from '../http/api-error.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { getChannelName } from '../realtime/channels.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { MembershipsService } from '../workspaces/memberships.service.ts';
import { memberships } from '../workspaces/workspaces.tables.ts';
import { users } from './users.tables.ts';

/** Lets an operator command, which has no sockets, close those of a disabled account. */
export const DISCONNECT_USER_JOB = {
  name: 'disconnect_user',
  payloadSchema: z.object({ userId: z.string() }),
};

@Injectable()
export class AccountsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly membershipsService: MembershipsService,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(DISCONNECT_USER_JOB, async ({ userId }) =>
      this.disconnectUser(userId),
    );
  }

  /** The user's edits, comments and messages remain, because author ids have no foreign key. */
  async deleteAccount(userId: string): Promise<void> {
    const workspaceIds = await retryOnDeadlock(() =>
      this.database.transaction(async transaction => {
        const rows = await transaction
          .select()
          .from(memberships)
          .where(eq(memberships.userId, userId))
          .for('update');
        if (rows.some(row => row.role === 'owner')) {
          throw new ApiError(
            'conflict',
            'user owns a workspace; transfer or delete it first',
            { reason: 'owns_workspace' },
          );
        }
        for (const { workspaceId } of rows) {
          await this.membershipsService.removeMember(
            transaction,
            workspaceId,
            userId,
          );
        }
        await transaction.delete(users).where(eq(users.id, userId));
        return rows.map(row => row.workspaceId);
      }),
    );
    this.disconnectUser(userId);
    for (const workspaceId of workspaceIds) {
      await this.membershipsService.announceRemovedMember(workspaceId);
    }
  }

  private disconnectUser(userId: string): void {
    this.realtime.disconnectChannel(getChannelName('user', userId));
  }
}

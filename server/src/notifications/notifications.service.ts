import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, inArray, isNotNull, ne, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { formatExcerpt } from '../content/notification-text.ts';
import { Database, type Executor } from '../database/database.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { memberships } from '../workspaces/workspaces.tables.ts';
import { selectNotifications } from './notification-queries.ts';
import { notificationSchema } from './notifications.schemas.ts';
import {
  type NotificationRow,
  notifications,
  type NotificationTarget,
} from './notifications.tables.ts';
import { PushService } from './push/push.service.ts';

// Socket events go through jobs, because a job runs only after its transaction has committed.
const EMIT_NOTIFICATIONS_JOB = {
  name: 'emit_notifications',
  payloadSchema: z.object({ notificationIds: z.array(z.string()) }),
};
const INVALIDATE_INBOXES_JOB = {
  name: 'invalidate_inboxes',
  payloadSchema: z.object({ userIds: z.array(z.string()) }),
};

interface NewNotifications {
  kind: NotificationRow['kind'];
  target: NotificationTarget;
  actorId: string;
  /** The actor and anyone who is not a member of the workspace are skipped. */
  recipientIds: string[];
  /** The comment, message or block; for `agent_edit`, a summary such as "Changed 1 cell". */
  text?: string;
}

/** Writes notifications in the caller's transaction. Access is checked each time one is read or delivered. */
@Injectable()
export class NotificationsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly realtime: RealtimeService,
    private readonly push: PushService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(EMIT_NOTIFICATIONS_JOB, ({ notificationIds }) =>
      this.emitNotifications(notificationIds),
    );
    this.jobs.registerJob(INVALIDATE_INBOXES_JOB, ({ userIds }) => {
      userIds.forEach(userId =>
        this.realtime.invalidateForUser(userId, ['inbox']),
      );
      return Promise.resolve();
    });
  }

  /** A recipient gets at most one notification of each kind for a target. */
  async createNotifications(
    transaction: Executor,
    { kind, target, actorId, recipientIds, text = '' }: NewNotifications,
  ): Promise<void> {
    const recipients = await transaction
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(
        and(
          eq(memberships.workspaceId, target.workspaceId),
          inArray(memberships.userId, recipientIds),
          ne(memberships.userId, actorId),
        ),
      );
    if (recipients.length === 0) {
      return;
    }
    const excerpt = formatExcerpt(text);
    const rows = await transaction
      .insert(notifications)
      .values(
        recipients.map(({ userId }) => ({
          ...target,
          userId,
          kind,
          actorId,
          excerpt,
        })),
      )
      .onConflictDoNothing()
      .returning();
    if (rows.length > 0) {
      await this.jobs.enqueueJob(transaction, EMIT_NOTIFICATIONS_JOB, {
        notificationIds: rows.map(row => row.id),
      });
    }
    for (const { id, userId } of rows) {
      await this.push.enqueuePushes(transaction, userId, {
        type: 'notification',
        id,
      });
    }
  }

  /** Like `createNotifications`, but notifies again those who have read their notification of the target. */
  async renewNotifications(
    transaction: Executor,
    input: NewNotifications,
  ): Promise<void> {
    await transaction
      .delete(notifications)
      .where(
        and(
          buildTargetCondition(input.target),
          inArray(notifications.userId, input.recipientIds),
          isNotNull(notifications.readAt),
        ),
      );
    await this.createNotifications(transaction, input);
  }

  async updateExcerpts(
    transaction: Executor,
    target: NotificationTarget,
    text: string,
  ): Promise<void> {
    const excerpt = formatExcerpt(text);
    const rows = await transaction
      .update(notifications)
      .set({ excerpt })
      .where(
        and(buildTargetCondition(target), ne(notifications.excerpt, excerpt)),
      )
      .returning();
    await this.invalidateInboxes(transaction, rows);
  }

  async deleteNotifications(
    transaction: Executor,
    target: NotificationTarget,
  ): Promise<void> {
    const rows = await transaction
      .delete(notifications)
      .where(buildTargetCondition(target))
      .returning();
    await this.invalidateInboxes(transaction, rows);
  }

  private async invalidateInboxes(
    transaction: Executor,
    rows: NotificationRow[],
  ): Promise<void> {
    if (rows.length > 0) {
      await this.jobs.enqueueJob(transaction, INVALIDATE_INBOXES_JOB, {
        userIds: rows.map(row => row.userId),
      });
    }
  }

  private async emitNotifications(notificationIds: string[]): Promise<void> {
    const rows = await selectNotifications(
      this.database,
      notifications.userId,
      inArray(notifications.id, notificationIds),
    );
    for (const row of rows) {
      this.realtime.emitToUsers(
        [row.userId],
        'notify',
        notificationSchema.parse(row),
      );
    }
  }
}

function buildTargetCondition({
  targetType,
  targetId,
  itemId,
}: NotificationTarget): SQL | undefined {
  return and(
    eq(notifications.targetId, targetId),
    eq(notifications.targetType, targetType),
    itemId ? eq(notifications.itemId, itemId) : undefined,
  );
}

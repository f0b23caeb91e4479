import { Injectable } from '@nestjs/common';
import {
  and,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  sql,
} from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { Database } from '../database/database.ts';
import {
  buildTimeCursorCondition,
  createPage,
  createSinglePage,
  formatTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../http/pagination.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { selectNotifications } from './notification-queries.ts';
import {
  type ListInboxQuery,
  type MarkReadInput,
  type Notification,
  READ_CURSOR_PREFIX,
} from './notifications.schemas.ts';
import { notifications } from './notifications.tables.ts';

@Injectable()
export class InboxService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Unread notifications, then read ones; each group newest first. */
  async listNotifications(
    actor: Actor,
    { workspaceId, cursor }: ListInboxQuery,
  ): Promise<Page<Notification>> {
    await this.access.requireMembership(actor, workspaceId);
    const selectGroup = (isUnread: boolean, timeCursor?: string) =>
      selectNotifications(
        this.database,
        actor.id,
        and(
          eq(notifications.workspaceId, workspaceId),
          isUnread
            ? isNull(notifications.readAt)
            : isNotNull(notifications.readAt),
          buildTimeCursorCondition(
            notifications.createdAt,
            notifications.id,
            timeCursor,
          ),
        ),
      )
        .orderBy(desc(notifications.createdAt), desc(notifications.id))
        .limit(PAGE_SIZE + 1);
    const { isUnread = true, timeCursor } = cursor ?? {};
    const rows = await selectGroup(isUnread, timeCursor);
    if (isUnread && rows.length <= PAGE_SIZE) {
      // A row that is marked read between the two queries is in both results.
      const unreadIds = new Set(rows.map(row => row.id));
      rows.push(
        ...(await selectGroup(false)).filter(row => !unreadIds.has(row.id)),
      );
    }
    return createPage(
      rows,
      row =>
        (row.readAt ? READ_CURSOR_PREFIX : '') +
        formatTimeCursor(row.createdAt, row.id),
    );
  }

  /** One row for each workspace that has unread notifications. */
  async listUnreadCounts(
    actor: Actor,
  ): Promise<Page<{ workspaceId: string; unreadCount: number }>> {
    const workspaceIds = await this.access.listWorkspaceIds(actor);
    const unread = selectNotifications(
      this.database,
      actor.id,
      and(
        inArray(notifications.workspaceId, workspaceIds),
        isNull(notifications.readAt),
      ),
    ).as('unread');
    return createSinglePage(
      await this.database
        .select({ workspaceId: unread.workspaceId, unreadCount: count() })
        .from(unread)
        .groupBy(unread.workspaceId),
    );
  }

  async markNotificationsRead(
    actor: Actor,
    { workspaceId, notificationId }: MarkReadInput,
  ): Promise<void> {
    await this.access.requireMembership(actor, workspaceId);
    await this.database
      .update(notifications)
      .set({ readAt: sql`now()` })
      .where(
        and(
          eq(notifications.userId, actor.id),
          eq(notifications.workspaceId, workspaceId),
          isNull(notifications.readAt),
          notificationId ? eq(notifications.id, notificationId) : undefined,
        ),
      );
    this.realtime.invalidateForUser(actor.id, ['inbox']);
  }
}

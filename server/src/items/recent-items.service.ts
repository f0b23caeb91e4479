import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { RECENT_ITEM_COUNT } from '../content/limits.ts';
import { Database } from '../database/database.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { type Item, items, itemViews } from './items.tables.ts';

@Injectable()
export class RecentItemsService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
  ) {}

  async listRecentItems(
    actor: Actor,
    workspaceId: string,
  ): Promise<Page<Item>> {
    await this.access.requireMembership(actor, workspaceId);
    const rows = await this.database
      .select(getTableColumns(items))
      .from(itemViews)
      .innerJoin(items, eq(items.id, itemViews.itemId))
      .where(
        and(
          eq(itemViews.userId, actor.id),
          eq(items.workspaceId, workspaceId),
          buildItemAccessCondition(actor),
        ),
      )
      .orderBy(desc(itemViews.viewedAt))
      .limit(RECENT_ITEM_COUNT);
    return createSinglePage(rows);
  }

  async recordView(actor: Actor, itemId: string): Promise<void> {
    await this.access.requireItemAccess(actor, itemId, 'read');
    await this.database
      .insert(itemViews)
      .values({ userId: actor.id, itemId })
      .onConflictDoUpdate({
        target: [itemViews.userId, itemViews.itemId],
        set: { viewedAt: sql`now()` },
      });
    this.realtime.invalidateForUser(actor.id, ['items', 'recent']);
  }
}

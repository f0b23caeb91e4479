import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { buildItemVisibilityCondition } from '../access/item-conditions.ts';
import { Database } from '../database/database.ts';
import {
  buildTimeCursorCondition,
  createPage,
  formatTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../http/pagination.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { SubscriptionsService } from '../realtime/subscriptions.service.ts';
import { invalidateAccessDependentQueries } from './access-invalidation.ts';
import { enforceItemLimit } from './item-limit.ts';
import type { ListTrashQuery } from './items.schemas.ts';
import { type Item, items } from './items.tables.ts';

@Injectable()
export class TrashService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
    private readonly subscriptions: SubscriptionsService,
  ) {}

  async listTrashedItems(
    actor: Actor,
    { workspaceId, cursor }: ListTrashQuery,
  ): Promise<Page<Item>> {
    await this.access.requireMembership(actor, workspaceId);
    const rows = await this.database
      .select()
      .from(items)
      .where(
        and(
          eq(items.workspaceId, workspaceId),
          isNotNull(items.deletedAt),
          buildItemVisibilityCondition(actor),
          buildTimeCursorCondition(items.deletedAt, items.id, cursor),
        ),
      )
      .orderBy(desc(items.deletedAt), desc(items.id))
      .limit(PAGE_SIZE + 1);
    return createPage(rows, item =>
      formatTimeCursor(item.deletedAt ?? item.updatedAt, item.id),
    );
  }

  /** Repeating the request keeps the first deletion time. */
  async trashItem(actor: Actor, itemId: string): Promise<Item> {
    const { workspaceId } = await this.getItem(actor, itemId);
    await this.database
      .update(items)
      .set({ deletedAt: sql`now()` })
      .where(and(eq(items.id, itemId), isNull(items.deletedAt)));
    await this.subscriptions.revalidateWorkspace(workspaceId);
    invalidateAccessDependentQueries(this.realtime, workspaceId);
    return this.getItem(actor, itemId);
  }

  async restoreItem(actor: Actor, itemId: string): Promise<Item> {
    const { workspaceId } = await this.getItem(actor, itemId);
    await this.database.transaction(transaction =>
      enforceItemLimit(transaction, workspaceId, async () => {
        const [row] = await transaction
          .update(items)
          .set({ deletedAt: null })
          .where(and(eq(items.id, itemId), isNotNull(items.deletedAt)))
          .returning();
        return row;
      }),
    );
    invalidateAccessDependentQueries(this.realtime, workspaceId);
    return this.getItem(actor, itemId);
  }

  private getItem(actor: Actor, itemId: string): Promise<Item> {
    return this.access.requireItemAccess(actor, itemId, 'write', {
      includeTrashed: true,
    });
  }
}

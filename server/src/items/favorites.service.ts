import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { Database, type Executor } from '../database/database.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { favorites, type Item, items } from './items.tables.ts';

@Injectable()
export class FavoritesService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
  ) {}

  async listFavorites(actor: Actor, workspaceId: string): Promise<Page<Item>> {
    await this.access.requireMembership(actor, workspaceId);
    const rows = await this.database
      .select(getTableColumns(items))
      .from(favorites)
      .innerJoin(items, eq(items.id, favorites.itemId))
      .where(
        and(
          eq(favorites.userId, actor.id),
          eq(items.workspaceId, workspaceId),
          buildItemAccessCondition(actor),
        ),
      )
      .orderBy(favorites.position, favorites.itemId);
    return createSinglePage(rows);
  }

  async addFavorite(actor: Actor, itemId: string): Promise<void> {
    await this.access.requireItemAccess(actor, itemId, 'read');
    await insertFavorite(this.database, actor.id, itemId);
    this.announceChange(actor);
  }

  async removeFavorite(actor: Actor, itemId: string): Promise<void> {
    await this.database
      .delete(favorites)
      .where(and(eq(favorites.userId, actor.id), eq(favorites.itemId, itemId)));
    this.announceChange(actor);
  }

  /** Ids that are not favorites of `actor` are ignored, since another device may have removed them. */
  async reorderFavorites(actor: Actor, itemIds: string[]): Promise<void> {
    await this.database
      .update(favorites)
      .set({
        position: sql`array_position(${sql.param(itemIds)}::uuid[], ${favorites.itemId}) - 1`,
      })
      .where(
        and(eq(favorites.userId, actor.id), inArray(favorites.itemId, itemIds)),
      );
    this.announceChange(actor);
  }

  private announceChange(actor: Actor): void {
    this.realtime.invalidateForUser(actor.id, ['items', 'favorites']);
  }
}

/** Appends to the user's favorites, without an access check. */
export async function insertFavorite(
  executor: Executor,
  userId: string,
  itemId: string,
): Promise<void> {
  const position = sql`(select coalesce(max(position) + 1, 0) from ${favorites} where user_id = ${userId})`;
  await executor
    .insert(favorites)
    .values({ userId, itemId, position })
    .onConflictDoNothing();
}

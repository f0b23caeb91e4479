import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { Database, type Executor } from '../database/database.ts';
import { EventHook } from '../events/event-hook.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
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
import type {
  CreateItemInput,
  ListItemsQuery,
  UpdateItemInput,
} from './items.schemas.ts';
import { type Item, items } from './items.tables.ts';

// A client refetches every loaded page after a change, so a long list must take few requests.
const LATER_PAGE_SIZE = 500;

@Injectable()
export class ItemsService {
  /** Emitted when an item is created, and when its title, folder or visibility changes. */
  readonly itemSaved = new EventHook<Item>();

  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
    private readonly subscriptions: SubscriptionsService,
  ) {}

  async listItems(
    actor: Actor,
    { workspaceId, folderId, type, cursor }: ListItemsQuery,
  ): Promise<Page<Item>> {
    await this.access.requireWorkspaceAccess(actor, workspaceId);
    const pageSize = cursor ? LATER_PAGE_SIZE : PAGE_SIZE;
    const rows = await this.database
      .select()
      .from(items)
      .where(
        and(
          eq(items.workspaceId, workspaceId),
          buildItemAccessCondition(actor),
          buildFolderCondition(folderId),
          type && eq(items.type, type),
          buildTimeCursorCondition(items.updatedAt, items.id, cursor),
        ),
      )
      .orderBy(desc(items.updatedAt), desc(items.id))
      .limit(pageSize + 1);
    return createPage(
      rows,
      item => formatTimeCursor(item.updatedAt, item.id),
      pageSize,
    );
  }

  getItem(actor: Actor, itemId: string): Promise<Item> {
    return this.access.requireItemAccess(actor, itemId, 'read');
  }

  /** The same creator repeating an `id` gets the same item. */
  async createItem(
    actor: Actor,
    { id = randomUUID(), ...input }: CreateItemInput,
  ): Promise<Item> {
    await this.access.requireDestinationAccess(
      actor,
      input.workspaceId,
      input.folderId ?? null,
    );
    if (actor.kind === 'agent' && input.visibility === 'restricted') {
      throw new ApiError('forbidden', 'an agent cannot set visibility');
    }
    const item = await this.database.transaction(transaction =>
      this.insertItem(transaction, actor.id, { id, ...input }),
    );
    if (!item) {
      return this.getCreatedItem(actor, id);
    }
    this.realtime.invalidateForWorkspace(item.workspaceId, ['items']);
    return item;
  }

  /** Inserts under the item limit, without an access check. Returns undefined when `id` exists. */
  async insertItem(
    transaction: Executor,
    creatorId: string,
    input: CreateItemInput,
  ): Promise<Item | undefined> {
    const item = await enforceItemLimit(
      transaction,
      input.workspaceId,
      async () => {
        const values = { ...input, createdBy: creatorId, updatedBy: creatorId };
        const [row] = await transaction
          .insert(items)
          .values(values)
          .onConflictDoNothing()
          .returning();
        return row;
      },
    );
    if (item) {
      await this.itemSaved.emit(item, transaction);
    }
    return item;
  }

  async updateItem(
    actor: Actor,
    itemId: string,
    changes: UpdateItemInput,
  ): Promise<Item> {
    const { workspaceId, createdBy, visibility } =
      await this.access.requireItemAccess(actor, itemId, 'write');
    const isVisibilityChanged =
      changes.visibility !== undefined && changes.visibility !== visibility;
    if (
      isVisibilityChanged &&
      (actor.kind === 'agent' || actor.id !== createdBy)
    ) {
      throw new ApiError(
        'forbidden',
        'only the member who created the item can change visibility',
      );
    }
    if (changes.folderId !== undefined) {
      await this.access.requireDestinationAccess(
        actor,
        workspaceId,
        changes.folderId,
      );
    }
    const item = await this.database.transaction(async transaction => {
      const [row] = await transaction
        .update(items)
        .set({
          ...changes,
          // Writing an unchanged value back would undo a concurrent change by the creator.
          visibility: isVisibilityChanged ? changes.visibility : undefined,
          updatedBy: actor.id,
          updatedAt: sql`now()`,
        })
        .where(eq(items.id, itemId))
        .returning();
      await this.itemSaved.emit(requireFound(row, 'item'), transaction);
      return row;
    });
    if (isVisibilityChanged) {
      await this.subscriptions.revalidateWorkspace(workspaceId);
      invalidateAccessDependentQueries(this.realtime, workspaceId);
    } else {
      this.realtime.invalidateForWorkspace(workspaceId, ['items']);
    }
    return item;
  }

  /** Throws `conflict` when `itemId` names an item that another actor created. */
  async getCreatedItem(actor: Actor, itemId: string): Promise<Item> {
    if (
      (await this.database.$count(
        items,
        and(eq(items.id, itemId), eq(items.createdBy, actor.id)),
      )) === 0
    ) {
      throw new ApiError('conflict', `id ${itemId} is in use`);
    }
    return this.access.requireItemAccess(actor, itemId, 'read', {
      includeTrashed: true,
    });
  }
}

function buildFolderCondition(folderId: string | undefined): SQL | undefined {
  if (folderId === undefined) {
    return undefined;
  }
  return folderId === 'root'
    ? isNull(items.folderId)
    : eq(items.folderId, folderId);
}

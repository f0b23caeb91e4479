import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { type Folder, folders } from '../folders/folders.tables.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { type Item, items } from '../items/items.tables.ts';
import {
  type Membership,
  memberships,
} from '../workspaces/workspaces.tables.ts';
import type { AccessLevel, Actor } from './actor.ts';
import {
  buildAgentScopeCondition,
  buildItemAccessCondition,
  buildItemVisibilityCondition,
  buildUserItemCondition,
} from './item-conditions.ts';

interface ItemAccessOptions {
  type?: Item['type'];
  includeTrashed?: boolean;
}

/** A user gets `not_found` for what they may not see; an agent gets `forbidden` outside its scope. */
@Injectable()
export class AccessService {
  constructor(private readonly database: Database) {}

  async listWorkspaceIds(actor: Actor): Promise<string[]> {
    const rows = await this.database
      .select()
      .from(memberships)
      .where(eq(memberships.userId, actor.id));
    return rows.map(row => row.workspaceId);
  }

  async requireMembership(
    actor: Actor,
    workspaceId: string,
  ): Promise<Membership> {
    const [membership] = await this.database
      .select()
      .from(memberships)
      .where(
        and(
          eq(memberships.workspaceId, workspaceId),
          eq(memberships.userId, actor.id),
        ),
      );
    return requireFound(membership, 'workspace');
  }

  async requireAdmin(actor: Actor, workspaceId: string): Promise<Membership> {
    const membership = await this.requireMembership(actor, workspaceId);
    if (membership.role === 'member') {
      throw new ApiError('forbidden', 'role owner or admin is required');
    }
    return membership;
  }

  /** `userIds` has no repeats. */
  async areWorkspaceMembers(
    workspaceId: string,
    userIds: string[],
  ): Promise<boolean> {
    const memberCount = await this.database.$count(
      memberships,
      and(
        eq(memberships.workspaceId, workspaceId),
        inArray(memberships.userId, userIds),
      ),
    );
    return memberCount === userIds.length;
  }

  async requireWorkspaceAccess(
    actor: Actor,
    workspaceId: string,
  ): Promise<void> {
    if (actor.kind === 'user') {
      await this.requireMembership(actor, workspaceId);
    } else if (actor.workspaceId !== workspaceId) {
      throw new ApiError(
        'forbidden',
        'workspaceId is not the workspace of this agent',
      );
    }
  }

  async requireFolderAccess(
    actor: Actor,
    folderId: string,
    level: AccessLevel,
  ): Promise<Folder> {
    const isInScope =
      actor.kind === 'agent'
        ? buildAgentScopeCondition(actor, folders.id)
        : sql`true`;
    const [row] = await this.database
      .select({ folder: folders, isInScope: isInScope.mapWith(Boolean) })
      .from(folders)
      .where(eq(folders.id, folderId));
    const { folder } = requireFound(row, 'folder');
    await this.requireWorkspaceAccess(actor, folder.workspaceId);
    if (!row.isInScope) {
      throw new ApiError(
        'forbidden',
        'folder is outside the scope of this agent',
      );
    }
    requireAccessLevel(actor, level);
    return folder;
  }

  /** Checks that `actor` may put content into `folderId`, or at the root when it is null. */
  async requireDestinationAccess(
    actor: Actor,
    workspaceId: string,
    folderId: string | null,
  ): Promise<void> {
    await this.requireWorkspaceAccess(actor, workspaceId);
    requireAccessLevel(actor, 'write');
    if (folderId) {
      const folder = await this.requireFolderAccess(actor, folderId, 'write');
      if (folder.workspaceId !== workspaceId) {
        throw new ApiError('not_found', 'folder not found');
      }
    } else if (actor.kind === 'agent' && actor.scope === 'folders') {
      throw new ApiError(
        'forbidden',
        'folderId must be a folder in the scope of this agent',
      );
    }
  }

  async requireItemAccess(
    actor: Actor,
    itemId: string,
    level: AccessLevel,
    { type, includeTrashed = false }: ItemAccessOptions = {},
  ): Promise<Item> {
    const [item] = await this.database
      .select()
      .from(items)
      .where(and(eq(items.id, itemId), buildItemVisibilityCondition(actor)));
    if (!item) {
      throw createAccessError(actor, 'item');
    }
    if (item.deletedAt && !includeTrashed) {
      throw createItemTrashedError();
    }
    requireAccessLevel(actor, level);
    if (type && item.type !== type) {
      throw new ApiError(
        'validation_failed',
        `item type is ${item.type}, expected ${type}`,
      );
    }
    return item;
  }

  async listReadableItemIds(
    actor: Actor,
    itemIds: string[],
  ): Promise<string[]> {
    const rows = await this.database
      .select({ id: items.id })
      .from(items)
      .where(and(inArray(items.id, itemIds), buildItemAccessCondition(actor)));
    return rows.map(row => row.id);
  }

  /** The ids of the members who may open the item. */
  async listItemReaderIds(itemId: string): Promise<string[]> {
    const rows = await this.database
      .select({ userId: memberships.userId })
      .from(items)
      .innerJoin(memberships, eq(memberships.workspaceId, items.workspaceId))
      .where(
        and(
          eq(items.id, itemId),
          isNull(items.deletedAt),
          buildUserItemCondition(memberships.userId),
        ),
      );
    return rows.map(row => row.userId);
  }
}

/** The same error whether the resource is missing or hidden. */
export function createAccessError(
  actor: Actor,
  resourceName: string,
): ApiError {
  return actor.kind === 'agent'
    ? new ApiError(
        'forbidden',
        `${resourceName} does not exist or is outside the scope of this agent`,
      )
    : new ApiError('not_found', `${resourceName} not found`);
}

export function createItemTrashedError(): ApiError {
  return new ApiError('not_found', 'item is in the trash', {
    reason: 'item_trashed',
  });
}

export function requireAccessLevel(actor: Actor, level: AccessLevel): void {
  if (actor.kind === 'agent' && actor.access === 'read' && level === 'write') {
    throw new ApiError('forbidden', 'this agent has read-only access');
  }
}

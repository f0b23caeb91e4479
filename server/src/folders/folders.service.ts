import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  and,
  count,
  eq,
  getTableColumns,
  max,
  type SQL,
  sql,
} from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import {
  buildAgentScopeCondition,
  buildItemAccessCondition,
} from '../access/item-conditions.ts';
import {
  type FolderNode,
  getFolderPath,
  getSubtreeHeight,
} from '../content/folder-tree.ts';
import { MAX_FOLDER_DEPTH } from '../content/limits.ts';
import { Database, type Executor } from '../database/database.ts';
import { retryOnDeadlock } from '../database/errors.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { items } from '../items/items.tables.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { lockWorkspace } from '../workspaces/workspace-lock.ts';
import type {
  CreateFolderInput,
  FolderSummary,
  UpdateFolderInput,
} from './folders.schemas.ts';
import { type Folder, folders } from './folders.tables.ts';

@Injectable()
export class FoldersService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
  ) {}

  /** The whole tree, as a flat list. */
  async listFolders(
    actor: Actor,
    workspaceId: string,
  ): Promise<Page<FolderSummary>> {
    await this.access.requireWorkspaceAccess(actor, workspaceId);
    return createSinglePage(await this.selectFolders(actor, workspaceId));
  }

  /** Repeating an `id` returns the same folder. */
  async createFolder(
    actor: Actor,
    { id = randomUUID(), ...input }: CreateFolderInput,
  ): Promise<FolderSummary> {
    await this.access.requireDestinationAccess(
      actor,
      input.workspaceId,
      input.parentId ?? null,
    );
    await this.database.transaction(transaction =>
      this.insertFolder(transaction, { id, ...input }),
    );
    this.realtime.invalidateForWorkspace(input.workspaceId, [
      'items',
      'folders',
    ]);
    return this.getFolder(actor, input.workspaceId, id);
  }

  /** Inserts under the depth limit, without an access check. Returns undefined when `id` exists. */
  async insertFolder(
    transaction: Executor,
    { parentId = null, ...input }: CreateFolderInput,
  ): Promise<Folder | undefined> {
    const tree = await lockFolderTree(transaction, input.workspaceId);
    requireValidDepth(getParentPath(tree, parentId).length + 1);
    const [folder] = await transaction
      .insert(folders)
      .values({ ...input, parentId, position: getNextPosition(tree) })
      .onConflictDoNothing()
      .returning();
    return folder;
  }

  async updateFolder(
    actor: Actor,
    folderId: string,
    changes: UpdateFolderInput,
  ): Promise<FolderSummary> {
    const { workspaceId } = await this.access.requireFolderAccess(
      actor,
      folderId,
      'write',
    );
    await this.database.transaction(async transaction => {
      if (changes.parentId) {
        requireValidMove(
          await lockFolderTree(transaction, workspaceId),
          folderId,
          changes.parentId,
        );
      }
      await transaction
        .update(folders)
        .set({ ...changes, updatedAt: sql`now()` })
        .where(eq(folders.id, folderId));
    });
    this.realtime.invalidateForWorkspace(workspaceId, ['items', 'folders']);
    return this.getFolder(actor, workspaceId, folderId);
  }

  /** The foreign keys move the folder's child folders and items to the root. */
  async deleteFolder(actor: Actor, folderId: string): Promise<void> {
    const { workspaceId } = await this.access.requireFolderAccess(
      actor,
      folderId,
      'write',
    );
    await retryOnDeadlock(() =>
      this.database.transaction(async transaction => {
        await lockWorkspace(transaction, workspaceId);
        await transaction.delete(folders).where(eq(folders.id, folderId));
      }),
    );
    this.realtime.invalidateForWorkspace(workspaceId, ['items']);
  }

  private async getFolder(
    actor: Actor,
    workspaceId: string,
    folderId: string,
  ): Promise<FolderSummary> {
    const [folder] = await this.selectFolders(
      actor,
      workspaceId,
      eq(folders.id, folderId),
    );
    return requireFound(folder, 'folder');
  }

  private selectFolders(
    actor: Actor,
    workspaceId: string,
    condition?: SQL,
  ): Promise<FolderSummary[]> {
    return this.database
      .select({
        ...getTableColumns(folders),
        updatedAt:
          sql`greatest(${folders.updatedAt}, ${max(items.updatedAt)})`.mapWith(
            folders.updatedAt,
          ),
        itemCount: count(items.id),
        folderCount: sql<number>`(select count(*)::int from ${folders} as child where child.parent_id = ${folders.id})`,
      })
      .from(folders)
      .leftJoin(
        items,
        and(eq(items.folderId, folders.id), buildItemAccessCondition(actor)),
      )
      .where(
        and(
          eq(folders.workspaceId, workspaceId),
          actor.kind === 'agent'
            ? buildAgentScopeCondition(actor, folders.id)
            : undefined,
          condition,
        ),
      )
      .groupBy(folders.id)
      .orderBy(folders.position, folders.id);
  }
}

/** The lock keeps two concurrent moves from forming a cycle. */
async function lockFolderTree(transaction: Executor, workspaceId: string) {
  await lockWorkspace(transaction, workspaceId);
  return transaction
    .select({
      id: folders.id,
      parentId: folders.parentId,
      position: folders.position,
    })
    .from(folders)
    .where(eq(folders.workspaceId, workspaceId));
}

function getNextPosition(tree: Pick<Folder, 'position'>[]): number {
  return tree.reduce((next, { position }) => Math.max(next, position + 1), 0);
}

function getParentPath(
  tree: FolderNode[],
  parentId: string | null,
): FolderNode[] {
  const path = getFolderPath(tree, parentId);
  if (parentId && path.length === 0) {
    throw new ApiError('not_found', 'folder not found');
  }
  return path;
}

function requireValidMove(
  tree: FolderNode[],
  folderId: string,
  parentId: string,
): void {
  const parentPath = getParentPath(tree, parentId);
  if (parentPath.some(({ id }) => id === folderId)) {
    throw new ApiError(
      'validation_failed',
      'parentId is the folder itself or one of its descendants',
      { reason: 'folder_cycle' },
    );
  }
  requireValidDepth(parentPath.length + getSubtreeHeight(tree, folderId));
}

function requireValidDepth(depth: number): void {
  if (depth > MAX_FOLDER_DEPTH) {
    throw new ApiError(
      'validation_failed',
      `folder depth ${depth} exceeds MAX_FOLDER_DEPTH (${MAX_FOLDER_DEPTH})`,
      { reason: 'folder_too_deep' },
    );
  }
}

import { readFile } from 'node:fs/promises';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { MAX_FOLDER_DEPTH, MAX_TITLE_LENGTH } from '../content/limits.ts';
import { sanitizeText, truncateText } from '../content/text.ts';
import { Database, type Executor } from '../database/database.ts';
import { ImagesService } from '../files/images.service.ts';
import { FoldersService } from '../folders/folders.service.ts';
import { folders } from '../folders/folders.tables.ts';
import { ApiError } from '../http/api-error.ts';
import { insertFavorite } from '../items/favorites.service.ts';
import { ItemsService } from '../items/items.service.ts';
import type { Item } from '../items/items.tables.ts';
import { KeyedQueue } from '../jobs/keyed-queue.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { lockWorkspace } from '../workspaces/workspace-lock.ts';
import { buildDocumentTask } from './convert/build-document.task.ts';
import { adaptTitle } from './convert/text.ts';
import type { LoadedEntry } from './entry-loader.ts';
import { ImportJobStore, type Outcome } from './import-job-store.ts';
import type { ImportEntryRow, ImportJobRow } from './imports.tables.ts';
import { MessageWriter } from './message-writer.ts';
import { ALREADY_IMPORTED } from './plan-entries.ts';

/** Folder names are visible to every member, so restricted items do not bring theirs. */
const RESTRICTED_FOLDER_NAME = 'Imported';
const TABLE_SHEET_SUFFIX = ' (tables)';
const MAX_NOTE_COUNT = 20;

@Injectable()
export class EntryWriter {
  /** All imports of a process share one pool connection for their writes. */
  private readonly writeQueue = new KeyedQueue();

  constructor(
    private readonly database: Database,
    private readonly workers: WorkerPool,
    private readonly jobs: ImportJobStore,
    private readonly items: ItemsService,
    private readonly folders: FoldersService,
    private readonly content: ContentService,
    private readonly images: ImagesService,
    private readonly messages: MessageWriter,
  ) {}

  /** Stores the entry and its line of the report in one transaction. */
  async storeEntry(
    job: ImportJobRow,
    entry: ImportEntryRow,
    loaded: LoadedEntry,
  ): Promise<void> {
    await this.writeQueue.runTask('entries', () =>
      this.database.transaction(async transaction => {
        const isRoom = entry.type === 'chat';
        const isCreated = isRoom
          ? await this.messages.storeTeamRoom(
              transaction,
              job,
              entry,
              loaded.messages,
            )
          : await this.storeItem(transaction, job, entry, loaded);
        const outcome: Outcome = {
          status: 'imported',
          title: loaded.title,
          type: isRoom ? 'chat' : loaded.type,
          reason: joinNotes([...loaded.notes]),
        };
        await this.jobs.recordOutcome(
          transaction,
          job,
          [entry.entryIndex],
          isCreated ? outcome : ALREADY_IMPORTED,
        );
      }),
    );
  }

  /** Returns false when the item exists. */
  private async storeItem(
    transaction: Executor,
    { workspaceId, userId }: ImportJobRow,
    entry: ImportEntryRow,
    loaded: LoadedEntry,
  ): Promise<boolean> {
    const { type, title, sheetState } = loaded;
    const location = {
      workspaceId,
      folderId: await this.ensureFolder(
        transaction,
        workspaceId,
        entry.isRestricted ? [RESTRICTED_FOLDER_NAME] : entry.folderPath,
      ),
      visibility: entry.isRestricted ? 'restricted' : 'workspace',
    } as const;
    const item = await this.items.insertItem(transaction, userId, {
      ...location,
      id: entry.targetId,
      type,
      title,
    });
    if (!item) {
      return false;
    }
    if (sheetState) {
      const tableSheetTitle =
        truncateText(title, MAX_TITLE_LENGTH - TABLE_SHEET_SUFFIX.length) +
        TABLE_SHEET_SUFFIX;
      const sheet =
        type === 'sheet'
          ? item
          : await this.items.insertItem(transaction, userId, {
              ...location,
              id: loaded.tableSheetId,
              type: 'sheet',
              title: tableSheetTitle,
            });
      if (sheet) {
        await this.content.storeInitialContent(transaction, sheet, sheetState);
      }
    }
    if (type === 'doc') {
      const fileIds = await this.storeImages(transaction, item, loaded);
      const state = await this.workers.runTask(buildDocumentTask, {
        blocks: loaded.blocks,
        linkTargets: loaded.linkTargets,
        fileIds,
      });
      await this.content.storeInitialContent(transaction, item, state);
    }
    await this.messages.storeItemMessages(transaction, item, loaded);
    if (entry.isStarred) {
      await insertFavorite(transaction, userId, item.id);
    }
    return true;
  }

  /** Returns the file ids by source address. */
  private async storeImages(
    transaction: Executor,
    item: Item,
    { images, notes }: LoadedEntry,
  ): Promise<Map<string, string>> {
    const fileIds = new Map<string, string>();
    for (const { address, contentType, filePath } of images) {
      try {
        const file = await this.images.storeImage(transaction, item, {
          contentType,
          bytes: await readFile(filePath),
        });
        fileIds.set(address, file.id);
      } catch (error) {
        if (!(
          error instanceof ApiError &&
          error.body.reason === 'image_quota_reached'
        )) {
          throw error;
        }
        notes.add(
          'Some images weren’t imported because the workspace’s image storage is full.',
        );
      }
    }
    return fileIds;
  }

  /** Reuses folders by name. The names past MAX_FOLDER_DEPTH are joined into the last one. */
  private async ensureFolder(
    transaction: Executor,
    workspaceId: string,
    folderPath: string[],
  ): Promise<string | null> {
    const lastIndex = MAX_FOLDER_DEPTH - 1;
    const names = [
      ...folderPath.slice(0, lastIndex),
      folderPath.slice(lastIndex).join(' / '),
    ]
      .filter(Boolean)
      .map(name => adaptTitle(name));
    await lockWorkspace(transaction, workspaceId);
    let parentId: string | null = null;
    for (const name of names) {
      const matches: { id: string }[] = await transaction
        .select({ id: folders.id })
        .from(folders)
        .where(
          and(
            eq(folders.workspaceId, workspaceId),
            parentId
              ? eq(folders.parentId, parentId)
              : isNull(folders.parentId),
            eq(folders.name, name),
          ),
        )
        .orderBy(folders.position)
        .limit(1);
      const folder: { id: string } | undefined =
        matches.at(0) ??
        (await this.folders.insertFolder(transaction, {
          workspaceId,
          parentId,
          name,
        }));
      parentId = folder?.id ?? null;
    }
    return parentId;
  }
}

function joinNotes(notes: string[]): string | null {
  const omittedCount = notes.length - MAX_NOTE_COUNT;
  const text = [
    ...notes.slice(0, MAX_NOTE_COUNT),
    ...(omittedCount > 0 ? [`And ${omittedCount} more like these.`] : []),
  ].join(' ');
  return sanitizeText(text) || null;
}

import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { createSafeBaseName } from '../content/file-names.ts';
import { Database } from '../database/database.ts';
import { FileStore } from '../files/file-store.ts';
import type { StoredFile } from '../files/files.tables.ts';
import { folders } from '../folders/folders.tables.ts';
import { type Item, items } from '../items/items.tables.ts';
import { selectParticipantNames } from '../workspaces/participants.service.ts';
import { workspaces } from '../workspaces/workspaces.tables.ts';
import { ArchivePaths, formatRelativeAddress } from './archive-paths.ts';
import { type ExportedFile, ItemExportService } from './item-export.service.ts';
import { MarkdownExportService } from './markdown-export.service.ts';
import {
  type TranscriptContext,
  TranscriptsService,
} from './transcripts.service.ts';
import { type ArchiveEntry, createZipStream } from './zip-stream.ts';

interface ArchiveContext extends TranscriptContext {
  paths: ArchivePaths;
  itemPaths: Map<string, string>;
  imageDirectory: string;
  writtenImageIds: Set<string>;
}

@Injectable()
export class WorkspaceExportService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly fileStore: FileStore,
    private readonly itemExport: ItemExportService,
    private readonly markdown: MarkdownExportService,
    private readonly transcripts: TranscriptsService,
  ) {}

  async exportWorkspace(
    actor: Actor,
    workspaceId: string,
  ): Promise<ExportedFile> {
    await this.access.requireAdmin(actor, workspaceId);
    const [{ name }] = await this.database
      .select()
      .from(workspaces)
      .where(eq(workspaces.id, workspaceId));
    return {
      fileName: `${createSafeBaseName(name)}.zip`,
      stream: createZipStream(this.createEntries(actor, workspaceId)),
    };
  }

  private async *createEntries(
    actor: Actor,
    workspaceId: string,
  ): AsyncGenerator<ArchiveEntry> {
    const paths = new ArchivePaths();
    const directories = paths.claimFolderDirectories(
      await this.database
        .select()
        .from(folders)
        .where(eq(folders.workspaceId, workspaceId))
        .orderBy(folders.position, folders.id),
    );
    const readableItems = await this.database
      .select()
      .from(items)
      .where(
        and(
          eq(items.workspaceId, workspaceId),
          buildItemAccessCondition(actor),
        ),
      )
      .orderBy(items.createdAt, items.id);
    const itemFiles = readableItems.map(item => ({
      item,
      path: paths.claimPath(
        directories.get(item.folderId ?? '') ?? '',
        item.title,
        item.type === 'sheet' ? '.xlsx' : '.md',
      ),
    }));
    const context: ArchiveContext = {
      actor,
      workspaceId,
      participantNames: await selectParticipantNames(
        this.database,
        workspaceId,
      ),
      itemTitles: new Map(readableItems.map(({ id, title }) => [id, title])),
      paths,
      itemPaths: new Map(itemFiles.map(({ item, path }) => [item.id, path])),
      imageDirectory: paths.claimPath('', 'images'),
      writtenImageIds: new Set(),
    };

    yield* [...directories.values()].map(path => ({ path }));
    for (const { item, path } of itemFiles) {
      yield* this.createItemEntries(item, path, context);
    }
    yield* await this.createTranscriptEntries(context);
  }

  private async *createItemEntries(
    item: Item,
    path: string,
    context: ArchiveContext,
  ): AsyncGenerator<ArchiveEntry> {
    const {
      actor,
      participantNames,
      itemPaths,
      imageDirectory,
      writtenImageIds,
    } = context;
    if (item.type === 'sheet') {
      yield {
        path,
        modifiedAt: item.updatedAt,
        content: [await this.itemExport.writeXlsx(item)],
        isCompressed: true,
      };
      return;
    }
    const getImagePath = ({ id, contentType }: StoredFile) =>
      `${imageDirectory}/${id}.${contentType.replace('image/', '')}`;
    const { markdown, images } = await this.markdown.exportMarkdown(
      actor,
      item,
      {
        participantNames,
        formatImageTarget: image =>
          `(${formatRelativeAddress(path, getImagePath(image))})`,
        findItemAddress: itemId => {
          const targetPath = itemPaths.get(itemId);
          return targetPath && formatRelativeAddress(path, targetPath);
        },
      },
    );
    yield { path, modifiedAt: item.updatedAt, content: [markdown] };
    for (const image of images.filter(({ id }) => !writtenImageIds.has(id))) {
      writtenImageIds.add(image.id);
      yield {
        path: getImagePath(image),
        modifiedAt: image.createdAt,
        content: this.fileStore.openStream(image),
        isCompressed: true,
      };
    }
  }

  private async createTranscriptEntries(
    context: ArchiveContext,
  ): Promise<ArchiveEntry[]> {
    const directory = context.paths.claimPath('', 'Conversations');
    return (await this.transcripts.listTranscripts(context)).map(
      ({ directoryName, title, content }) => ({
        path: context.paths.claimPath(
          `${directory}/${directoryName}`,
          title,
          '.txt',
        ),
        content,
      }),
    );
  }
}

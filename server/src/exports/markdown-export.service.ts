import { Inject, Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { SETTINGS, type Settings } from '../config/settings.ts';
import {
  type Block,
  flattenBlocks,
  listMentions,
  type SheetRangeBlock,
} from '../content/document/blocks.ts';
import { Database } from '../database/database.ts';
import { type ResolvedLink, SlidesService } from '../decks/slides.service.ts';
import type { StoredFile } from '../files/files.tables.ts';
import { selectVisibleImages } from '../files/image-queries.ts';
import { type Item, items } from '../items/items.tables.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import {
  readRangesTask,
  readStateBlocksTask,
  writeMarkdownTask,
} from './convert/markdown.task.ts';
import {
  createNote,
  type ExportReferences,
} from './convert/portable-blocks.ts';

interface MarkdownOptions {
  participantNames: Map<string, string>;
  /** Returns what follows `![alt]`. */
  formatImageTarget(image: StoredFile, imageIndex: number): string;
  /** An item without an address is linked in the web app. */
  findItemAddress?(itemId: string): string | undefined;
}

/** Writes a document or deck with only the referenced content that the actor may read. The caller checks access to the item itself. */
@Injectable()
export class MarkdownExportService {
  constructor(
    private readonly database: Database,
    private readonly content: ContentService,
    private readonly slides: SlidesService,
    private readonly workers: WorkerPool,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async exportMarkdown(
    actor: Actor,
    item: Item,
    options: MarkdownOptions,
  ): Promise<{ markdown: string; images: StoredFile[] }> {
    const blocks = await this.readItemBlocks(actor, item);
    const allBlocks = flattenBlocks(blocks);
    const ranges = allBlocks.filter(block => block.type === 'sheetRange');
    const linkedItems = await this.selectItems(actor, item, [
      ...listMentions(blocks).flatMap(({ kind, targetId }) =>
        kind === 'item' ? targetId : [],
      ),
      ...ranges.map(range => range.itemId),
    ]);
    const fileIds = allBlocks.flatMap(block =>
      block.type === 'image' ? block.fileId : [],
    );
    const images =
      fileIds.length === 0
        ? []
        : await selectVisibleImages(this.database, actor, item, [
            ...new Set(fileIds),
          ]);
    const references: ExportReferences = {
      participantNames: options.participantNames,
      itemLinks: new Map(
        linkedItems.map(({ id, title }) => [
          id,
          {
            title,
            address:
              options.findItemAddress?.(id) ??
              `${this.settings.PUBLIC_URL}/app/items/${id}`,
          },
        ]),
      ),
      ranges: await this.readRanges(linkedItems, ranges),
      imageTargets: new Map(
        images.map((image, index) => [
          image.id,
          options.formatImageTarget(image, index),
        ]),
      ),
    };
    const markdown = await this.workers.runTask(writeMarkdownTask, {
      title: item.title,
      blocks,
      references,
    });
    return { markdown, images };
  }

  /** A rule precedes each slide, as Markdown presentation tools expect. */
  private async readItemBlocks(actor: Actor, item: Item): Promise<Block[]> {
    const state = await this.content.readState(item.id);
    if (item.type !== 'deck') {
      return this.workers.runTask(readStateBlocksTask, state);
    }
    const slides = await this.slides.resolveSlides(actor, item, state);
    return slides.flatMap(({ id, links }): Block[] => [
      { type: 'horizontalRule', id },
      ...links.flatMap(convertLinkToBlocks),
    ]);
  }

  private async selectItems(
    actor: Actor,
    { workspaceId }: Item,
    itemIds: string[],
  ): Promise<Item[]> {
    return itemIds.length === 0
      ? []
      : this.database
          .select()
          .from(items)
          .where(
            and(
              inArray(items.id, [...new Set(itemIds)]),
              eq(items.workspaceId, workspaceId),
              buildItemAccessCondition(actor),
            ),
          );
  }

  private async readRanges(
    readableItems: Item[],
    allRanges: SheetRangeBlock[],
  ): Promise<ExportReferences['ranges']> {
    const contents: ExportReferences['ranges'] = new Map();
    for (const { id, type } of readableItems) {
      const ranges = allRanges.filter(range => range.itemId === id);
      if (type === 'sheet' && ranges.length > 0) {
        const entries = await this.workers.runTask(readRangesTask, {
          state: await this.content.readState(id),
          ranges,
        });
        entries.forEach(([key, content]) => contents.set(key, content));
      }
    }
    return contents;
  }
}

function convertLinkToBlocks({ status, content }: ResolvedLink): Block[] {
  const blocks = content ? [content.block] : [];
  return status === 'live'
    ? blocks
    : [
        ...blocks,
        createNote(status === 'removed' ? 'Source removed' : 'No access'),
      ];
}

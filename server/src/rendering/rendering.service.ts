import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import type { SheetRangeBlock } from '../content/document/blocks.ts';
import { Database } from '../database/database.ts';
import { type Item, items } from '../items/items.tables.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { selectParticipants } from '../workspaces/participants.service.ts';
import {
  getRangeKey,
  type LiveRange,
  type References,
} from './render-blocks.ts';
import {
  listReferencesTask,
  renderDocumentTask,
  type RenderedStates,
} from './render-document.task.ts';
import { renderRangesTask, renderSheetTask } from './render-sheet.task.ts';
import type { Rendering } from './rendering.schemas.ts';

export type Viewer = Actor | { kind: 'guest' };

/** The title of a guest's live range; a guest cannot open the sheet, so its title stays hidden. */
const GUEST_SHEET_TITLE = 'Sheet';

/** Renders an item for the guest page and the preview of a version. The caller checks access to the item itself. */
@Injectable()
export class RenderingService {
  constructor(
    private readonly database: Database,
    private readonly content: ContentService,
    private readonly workers: WorkerPool,
  ) {}

  async renderItem(
    viewer: Viewer,
    item: Item,
    states: RenderedStates,
  ): Promise<Rendering> {
    switch (item.type) {
      case 'sheet':
        return this.workers.runTask(renderSheetTask, states);
      default:
        return this.workers.runTask(renderDocumentTask, {
          ...states,
          references: await this.resolveReferences(viewer, item, states),
        });
    }
  }

  private async resolveReferences(
    viewer: Viewer,
    { workspaceId }: Item,
    states: RenderedStates,
  ): Promise<References> {
    const { mentionedIds, ranges } = await this.workers.runTask(
      listReferencesTask,
      states,
    );
    const participants = await selectParticipants(this.database, workspaceId);
    const sources = await this.database
      .select()
      .from(items)
      .where(
        and(
          inArray(items.id, [
            ...new Set([...mentionedIds, ...ranges.map(range => range.itemId)]),
          ]),
          buildSourceCondition(viewer, workspaceId),
        ),
      );
    const titledItems = viewer.kind === 'guest' ? [] : sources;
    const references: References = {
      namesById: new Map([
        ...participants.map(
          ({ id, displayName }) => [id, displayName] as const,
        ),
        ...titledItems.map(({ id, title }) => [id, title] as const),
      ]),
      rangesByKey: new Map(),
    };
    for (const { id } of sources.filter(source => source.type === 'sheet')) {
      const sheetRanges = ranges.filter(range => range.itemId === id);
      const rowLists = await this.renderRanges(id, sheetRanges);
      const sheetTitle = references.namesById.get(id) ?? GUEST_SHEET_TITLE;
      sheetRanges.forEach((range, index) =>
        references.rangesByKey.set(getRangeKey(range), {
          sheetTitle,
          rows: rowLists[index],
        }),
      );
    }
    return references;
  }

  private async renderRanges(
    sheetId: string,
    ranges: SheetRangeBlock[],
  ): Promise<LiveRange['rows'][]> {
    return ranges.length === 0
      ? []
      : this.workers.runTask(renderRangesTask, {
          state: await this.content.readState(sheetId),
          ranges,
        });
  }
}

/** The rows of `items` whose content may appear, for `viewer`, inside an item of `workspaceId`. */
function buildSourceCondition(
  viewer: Viewer,
  workspaceId: string,
): SQL | undefined {
  return and(
    eq(items.workspaceId, workspaceId),
    viewer.kind === 'guest'
      ? and(eq(items.visibility, 'workspace'), isNull(items.deletedAt))
      : buildItemAccessCondition(viewer),
  );
}

import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import {
  listMentions,
  type SheetRangeBlock,
} from '../content/document/blocks.ts';
import {
  getRangeKey,
  type LiveRange,
  type References,
} from '../content/document/render-blocks.ts';
import { Database } from '../database/database.ts';
import { SlidesService } from '../decks/slides.service.ts';
import type { Viewer } from '../decks/source-access.ts';
import { createSinglePage, type Page } from '../http/pagination.ts';
import { type Item, items } from '../items/items.tables.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { selectParticipants } from '../workspaces/participants.service.ts';
import {
  listReferencesTask,
  renderDocumentTask,
  type RenderedStates,
} from './render-document.task.ts';
import { renderRangesTask, renderSheetTask } from './render-sheet.task.ts';
import { markSlideChanges, renderSlide } from './render-slides.ts';
import type { RenderedSlide, Rendering } from './rendering.schemas.ts';

/** The title of a guest's live range; a guest cannot open the sheet, so its title stays hidden. */
const GUEST_SHEET_TITLE = 'Sheet';

/** Renders items for the guest page and the preview of a version, and the slides of a deck. */
@Injectable()
export class RenderingService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly slides: SlidesService,
    private readonly content: ContentService,
    private readonly workers: WorkerPool,
  ) {}

  /** The caller checks access to `item` itself. */
  async renderItem(
    viewer: Viewer,
    item: Item,
    states: RenderedStates,
  ): Promise<Rendering> {
    switch (item.type) {
      case 'sheet':
        return this.workers.runTask(renderSheetTask, states);
      case 'deck':
        return this.renderDeck(viewer, item, states);
      case 'doc':
        return this.workers.runTask(renderDocumentTask, {
          ...states,
          references: await this.resolveReferences(
            viewer,
            item,
            await this.workers.runTask(listReferencesTask, states),
          ),
        });
    }
  }

  async listSlides(actor: Actor, deckId: string): Promise<Page<RenderedSlide>> {
    const deck = await this.access.requireItemAccess(actor, deckId, 'read', {
      type: 'deck',
    });
    return createSinglePage(
      await this.renderSlides(
        actor,
        deck,
        await this.content.readState(deckId),
      ),
    );
  }

  private async renderDeck(
    viewer: Viewer,
    deck: Item,
    { state, previousState }: RenderedStates,
  ): Promise<Rendering> {
    const slides = await this.renderSlides(viewer, deck, state);
    return markSlideChanges(
      previousState
        ? await this.renderSlides(viewer, deck, previousState)
        : slides,
      slides,
    );
  }

  private async renderSlides(
    viewer: Viewer,
    deck: Item,
    state: Uint8Array,
  ): Promise<RenderedSlide[]> {
    const slides = await this.slides.resolveSlides(viewer, deck, state);
    const blocks = slides.flatMap(slide =>
      slide.links.flatMap(link => link.content?.block ?? []),
    );
    const { namesById } = await this.resolveReferences(viewer, deck, {
      mentionedIds: listMentions(blocks).map(mention => mention.targetId),
      ranges: [],
    });
    return slides.map(slide => renderSlide(slide, viewer, namesById));
  }

  private async resolveReferences(
    viewer: Viewer,
    { workspaceId }: Item,
    {
      mentionedIds,
      ranges,
    }: { mentionedIds: string[]; ranges: SheetRangeBlock[] },
  ): Promise<References> {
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

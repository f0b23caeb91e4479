import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { LinkSource } from '../content/deck/link-source.ts';
import { listSources } from '../content/deck/slides.ts';
import { groupBy } from '../content/group-by.ts';
import { Database, type Executor } from '../database/database.ts';
import { acquireLock } from '../database/locks.ts';
import { EventHook } from '../events/event-hook.ts';
import { DuplicationService } from '../items/duplication.service.ts';
import type { Item } from '../items/items.tables.ts';
import { PurgeService } from '../items/purge.service.ts';
import { CompactionService } from '../sync/compaction.service.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { type SlideSnapshot, slideSnapshots } from './decks.tables.ts';
import {
  readSourceContentsTask,
  readStateSlidesTask,
} from './read-deck.task.ts';
import {
  copySnapshots,
  insertSnapshots,
  saveSnapshots,
  selectSnapshots,
  selectStaleSnapshots,
  updateSlideIds,
} from './snapshot-queries.ts';
import { insertTombstone } from './source-access.ts';

export interface SnapshotsChange {
  deckId: string;
  workspaceId: string;
}

/** Keeps the snapshots in step with decks and their sources. It checks no access. */
@Injectable()
export class SlideSnapshotsService implements OnModuleInit {
  readonly snapshotsChanged = new EventHook<SnapshotsChange>();

  constructor(
    private readonly database: Database,
    private readonly workers: WorkerPool,
    private readonly content: ContentService,
    private readonly compaction: CompactionService,
    private readonly duplication: DuplicationService,
    private readonly purge: PurgeService,
  ) {}

  onModuleInit(): void {
    const handleContent = (
      { item, state }: { item: Item; state: Uint8Array },
      transaction: Executor,
    ) =>
      item.type === 'deck'
        ? this.storeLinks(transaction, item, state)
        : this.refreshSource(transaction, item);
    this.compaction.contentChanged.subscribe(handleContent);
    this.content.initialContentStored.subscribe(handleContent);
    this.duplication.itemDuplicated.subscribe(({ source, copy }, transaction) =>
      copySnapshots(transaction, source.id, copy.id),
    );
    this.purge.itemPurging.subscribe((item, transaction) =>
      insertTombstone(transaction, item),
    );
  }

  /** The deck's snapshots, among them a current one for each of `sources`. */
  readSnapshots(deck: Item, sources: LinkSource[]): Promise<SlideSnapshot[]> {
    return this.database.transaction(async transaction => {
      await this.refreshDeck(transaction, deck, sources);
      return selectSnapshots(transaction, deck.id);
    });
  }

  private async storeLinks(
    transaction: Executor,
    deck: Item,
    state: Uint8Array,
  ): Promise<void> {
    const slides = await this.workers.runTask(readStateSlidesTask, state);
    await this.refreshDeck(transaction, deck, listSources(slides));
    await updateSlideIds(transaction, deck.id, slides);
    await this.snapshotsChanged.emit(
      { deckId: deck.id, workspaceId: deck.workspaceId },
      transaction,
    );
  }

  private async refreshDeck(
    transaction: Executor,
    deck: Item,
    sources: LinkSource[],
  ): Promise<void> {
    await lockSnapshots(transaction, deck.id);
    await insertSnapshots(transaction, deck.id, sources);
    await this.refreshSnapshots(
      transaction,
      and(
        eq(slideSnapshots.deckId, deck.id),
        inArray(slideSnapshots.sourceItemId, [
          ...new Set(sources.map(source => source.itemId)),
        ]),
      ),
    );
  }

  private async refreshSource(
    transaction: Executor,
    { id, workspaceId }: Item,
  ): Promise<void> {
    const isLinked = and(
      eq(slideSnapshots.sourceItemId, id),
      isNotNull(slideSnapshots.slideId),
    );
    // One lock order for every source, so that two refreshes cannot deadlock.
    const deckIds = [
      ...new Set(
        (await selectStaleSnapshots(transaction, isLinked)).map(
          row => row.deckId,
        ),
      ),
    ].sort();
    if (deckIds.length === 0) {
      return;
    }
    for (const deckId of deckIds) {
      await lockSnapshots(transaction, deckId);
    }
    await this.refreshSnapshots(
      transaction,
      and(isLinked, inArray(slideSnapshots.deckId, deckIds)),
    );
    for (const deckId of deckIds) {
      await this.snapshotsChanged.emit({ deckId, workspaceId }, transaction);
    }
  }

  private async refreshSnapshots(
    transaction: Executor,
    condition: SQL | undefined,
  ): Promise<void> {
    const staleSnapshots = await selectStaleSnapshots(transaction, condition);
    for (const [itemId, snapshots] of groupBy(
      staleSnapshots,
      row => row.sourceItemId,
    )) {
      const contents = await this.workers.runTask(readSourceContentsTask, {
        state: await this.content.readState(itemId, transaction),
        sources: snapshots.map(row => row.source),
      });
      await saveSnapshots(transaction, snapshots, contents);
    }
  }
}

function lockSnapshots(transaction: Executor, deckId: string): Promise<void> {
  return acquireLock(transaction, `slide_snapshots:${deckId}`);
}

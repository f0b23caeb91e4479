import type { QueryClient } from '@tanstack/react-query';
import * as Y from 'yjs';
import { getDocumentBody } from '#content/document/body';
import { getItemKey } from '../api/cachedItems';
import { hasErrorCode } from '../api/errors';
import { fetchItem } from '../api/items';
import { getSlidesQuery } from '../api/slides';
import type { Item } from '../api/types';
import { selectIsAwaitingCreation } from '../store/pendingItemsSlice';
import { createSerialTask } from '../sync/createSerialTask';
import { listStoredItems } from '../sync/itemRecords';
import type { Replica } from '../sync/Replica';
import { dropQueriesMentioning } from './dropRefusedQueries';
import type { SessionContext } from './SessionContext';

export const FAVORITES_KEY = ['items', 'favorites'];

const KEY_PREFIX = 'cache/';
const RECENT_ITEM_COUNT = 50;

interface CacheEntry {
  openedAt?: number;
  /** The item's `updatedAt` when its content was last downloaded in the background. */
  updatedAt?: string;
  embeddedItemIds?: string[];
}

/** Keeps the recently opened items, the favorites, their embedded sheets and their slide snapshots on the device, and nothing else. */
export class ItemCache {
  /** Evicts what is no longer retained, and downloads the retained items that are missing. */
  readonly fillCache = createSerialTask(() =>
    this.runFill().catch(this.onError),
  );
  /** Also updates every retained item, and drops those that the user may no longer open. */
  readonly refreshCache = createSerialTask(() =>
    this.runRefresh().catch(this.onError),
  );

  private readonly entries = new Map<string, CacheEntry>();
  /** Not requested again before the next refresh. */
  private readonly unavailableItemIds = new Set<string>();

  constructor(
    private readonly context: SessionContext,
    private readonly onError: (error: unknown) => void,
  ) {}

  recordOpening(itemId: string): void {
    this.unavailableItemIds.delete(itemId);
    this.updateEntry(itemId, { openedAt: Date.now() });
  }

  recordClosing({ itemId, doc, loadStatus }: Replica): void {
    if (loadStatus.getValue() === 'ready') {
      this.updateEntry(itemId, { embeddedItemIds: listEmbeddedItemIds(doc) });
      this.fillCache();
    }
  }

  private async runRefresh(): Promise<void> {
    await this.readEntries();
    this.unavailableItemIds.clear();
    for (const itemId of this.listRetainedItemIds()) {
      await this.downloadItem(itemId);
    }
    await this.fillCache();
  }

  private async runFill(): Promise<void> {
    const { storage, syncClient } = this.context;
    await this.readEntries();
    const storedItems = await listStoredItems(storage);
    const retainedItemIds = this.listRetainedItemIds();
    for (const { itemId, isUnsynced, keys } of storedItems) {
      if (
        !retainedItemIds.has(itemId) &&
        !isUnsynced &&
        !syncClient.isReplicaOpen(itemId) &&
        !this.isAwaitingCreation(itemId)
      ) {
        storage.removeValues(keys);
        this.removeEntry(itemId);
      }
      retainedItemIds.delete(itemId);
    }
    for (const itemId of retainedItemIds) {
      await this.downloadItem(itemId, { isMissing: true });
    }
  }

  private async downloadItem(
    itemId: string,
    { isMissing = false } = {},
  ): Promise<void> {
    const { api, queryClient, syncClient, signal } = this.context;
    if (
      signal.aborted ||
      !syncClient.socket.connected ||
      this.unavailableItemIds.has(itemId) ||
      this.isAwaitingCreation(itemId)
    ) {
      return;
    }
    try {
      const { type, updatedAt } = await queryClient.fetchQuery({
        queryKey: getItemKey(itemId),
        queryFn: () => fetchItem(api, itemId),
        staleTime: 0,
      });
      const isStale =
        isMissing || updatedAt !== this.entries.get(itemId)?.updatedAt;
      if (
        isStale &&
        !syncClient.isReplicaOpen(itemId) &&
        (await syncClient.synchronizeItem(itemId))
      ) {
        this.updateEntry(itemId, { updatedAt });
      }
      // The snapshots follow the deck's sources, so they can change while `updatedAt` does not.
      if (type === 'deck') {
        await queryClient.fetchQuery({
          ...getSlidesQuery(api, itemId),
          staleTime: 0,
        });
      }
    } catch (error) {
      // After any other error the next refresh tries again.
      if (hasErrorCode(error, 'not_found')) {
        this.unavailableItemIds.add(itemId);
        dropQueriesMentioning(this.context, itemId);
        this.removeEntry(itemId);
      }
    }
  }

  private listRetainedItemIds(): Set<string> {
    const recentItemIds = [...this.entries]
      .sort(
        ([, left], [, right]) => (right.openedAt ?? 0) - (left.openedAt ?? 0),
      )
      .slice(0, RECENT_ITEM_COUNT)
      .map(([itemId]) => itemId);
    const itemIds = [
      ...recentItemIds,
      ...listFavoriteItemIds(this.context.queryClient),
    ].flatMap(itemId => [
      itemId,
      ...(this.entries.get(itemId)?.embeddedItemIds ?? []),
    ]);
    return new Set(
      itemIds.filter(itemId => !this.unavailableItemIds.has(itemId)),
    );
  }

  private isAwaitingCreation(itemId: string): boolean {
    return selectIsAwaitingCreation(this.context.store.getState(), itemId);
  }

  /** Includes what other browser tabs have opened. */
  async readEntries(): Promise<void> {
    for (const [
      key,
      entry,
    ] of await this.context.storage.readEntries<CacheEntry>(KEY_PREFIX)) {
      this.entries.set(key.slice(KEY_PREFIX.length), entry);
    }
  }

  private updateEntry(itemId: string, changes: CacheEntry): void {
    const entry = { ...this.entries.get(itemId), ...changes };
    this.entries.set(itemId, entry);
    this.context.storage.setValue(`${KEY_PREFIX}${itemId}`, entry);
  }

  private removeEntry(itemId: string): void {
    this.entries.delete(itemId);
    this.context.storage.removeValues([`${KEY_PREFIX}${itemId}`]);
  }
}

function listFavoriteItemIds(queryClient: QueryClient): string[] {
  return queryClient
    .getQueriesData<Item[]>({ queryKey: FAVORITES_KEY })
    .flatMap(([, items = []]) => items.map(item => item.id));
}

function listEmbeddedItemIds(doc: Y.Doc): string[] {
  const nodes = getDocumentBody(doc).createTreeWalker(
    node => node instanceof Y.XmlElement && node.nodeName === 'sheetRange',
  );
  return Array.from(nodes).flatMap(
    node => (node instanceof Y.XmlElement && node.getAttribute('itemId')) || [],
  );
}

import { useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getSourceKey, type LinkSource } from '#content/deck/link-source';
import { renderSourceContent } from '#content/deck/render-source';
import { listMentions } from '#content/document/blocks';
import { getItemKey } from '../../../api/cachedItems';
import { useApi } from '../../../api/client';
import { fetchItem } from '../../../api/items';
import { useParticipants } from '../../../api/participants';
import { useSlideSnapshots } from '../../../api/slides';
import { useIsOffline } from '../../../session/connectionHooks';
import { useObservableValue } from '../../../sync/ObservableValue';
import { useSyncClient } from '../../../sync/SyncClient';
import type { LinkView } from '../slide/linkView';
import { type OpenSource, OpenSources } from './OpenSources';

const STATUS_WITHOUT_SNAPSHOT = {
  loading: 'loading',
  ready: 'removed',
  failed: 'not_cached',
  unavailable: 'no_access',
} as const;

const EMPTY_LINK = {
  blocks: [],
  sourceTitle: null,
  rangeName: null,
  savedAt: null,
};

/**
 * Returns a function that gives the view of each of `sources`. A source's replica provides it where
 * the device has one; the server's snapshot covers the first paint, removed sources and offline use.
 */
export function useLinkViews(
  deckId: string,
  sources: LinkSource[],
): (source: LinkSource) => LinkView {
  const { data: slides = [], isLoading } = useSlideSnapshots(deckId);
  const isOffline = useIsOffline();
  // Loading every source first would delay the snapshots, which are enough for the first paint.
  const openSources = useOpenSources(
    isLoading && !isOffline ? [] : sources.map(source => source.itemId),
  );
  const snapshotByKey = new Map(
    slides.flatMap(slide => slide.links.map(link => [link.sourceKey, link])),
  );
  const contentByKey = new Map(
    sources.map(source => [
      getSourceKey(source),
      openSources.get(source.itemId)?.readSource?.(source),
    ]),
  );
  const mentions = listMentions(
    [...contentByKey.values()].flatMap(content => content?.block ?? []),
  );
  // A snapshot carries its source's title, which saves a request for each source.
  const untitledSources = isLoading
    ? []
    : sources.filter(source => !snapshotByKey.has(getSourceKey(source)));
  const namesById = useNames([
    ...mentions
      .filter(({ kind }) => kind === 'item')
      .map(mention => mention.targetId),
    ...untitledSources.map(source => source.itemId),
  ]);

  return source => {
    const content = contentByKey.get(getSourceKey(source));
    const snapshot = snapshotByKey.get(getSourceKey(source));
    const { loadStatus = 'loading', isUnsynced } =
      openSources.get(source.itemId) ?? {};
    if (content) {
      return {
        status: 'live',
        blocks: renderSourceContent(content, namesById),
        rangeName: content.rangeName,
        sourceItemId: source.itemId,
        sourceTitle:
          snapshot?.sourceTitle ?? namesById.get(source.itemId) ?? null,
        savedAt: null,
      };
    }
    if (snapshot) {
      // A replica from the cache may only be behind, so the server decides unless this device made the edit.
      return isUnsynced && snapshot.status === 'live'
        ? { ...snapshot, status: 'removed' }
        : snapshot;
    }
    return {
      ...EMPTY_LINK,
      status: isLoading ? 'loading' : STATUS_WITHOUT_SNAPSHOT[loadStatus],
    };
  };
}

function useOpenSources(itemIds: string[]): ReadonlyMap<string, OpenSource> {
  const syncClient = useSyncClient();
  const [openSources] = useState(() => new OpenSources(syncClient));
  useEffect(() => openSources.setItemIds(itemIds));
  useEffect(() => () => openSources.setItemIds([]), [openSources]);
  return useObservableValue(openSources.sources);
}

/** The names of the workspace's participants, and the titles of those of `itemIds` that the user may open. */
function useNames(itemIds: string[]): Map<string, string> {
  const api = useApi();
  const { participants } = useParticipants();
  const itemQueries = useQueries({
    queries: [...new Set(itemIds)].map(itemId => ({
      queryKey: getItemKey(itemId),
      queryFn: () => fetchItem(api, itemId),
    })),
  });
  return new Map([
    ...participants.map(({ id, displayName }) => [id, displayName] as const),
    ...itemQueries.flatMap(({ data }) =>
      data ? [[data.id, data.title] as const] : [],
    ),
  ]);
}

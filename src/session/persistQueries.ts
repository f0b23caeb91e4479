import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { UserStorage } from '../sync/UserStorage';

const KEY_PREFIX = 'query/';
const MAX_QUERY_COUNT = 1000;
const MAX_PAGE_COUNT = 3;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const infiniteDataSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

/** Stores each query under its own key when its data changes, so that no change rewrites the whole cache. */
export function persistQueries(
  queryClient: QueryClient,
  storage: UserStorage,
): () => void {
  const storedData = new WeakMap<Query, unknown>();
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const key = `${KEY_PREFIX}${query.queryHash}`;
    const { data, dataUpdatedAt } = query.state;
    if (type === 'removed') {
      storage.removeValues([key]);
    } else if (
      type === 'updated' &&
      data !== storedData.get(query) &&
      isPersisted(query)
    ) {
      storedData.set(query, data);
      if (data === undefined) {
        storage.removeValues([key]);
      } else {
        storage.setValue(key, {
          queryKey: query.queryKey,
          data: truncatePages(data),
          updatedAt: dataUpdatedAt,
        } satisfies StoredQuery);
      }
    }
  });
}

/** Returns the most recently updated MAX_QUERY_COUNT queries, and deletes the others. */
export async function readStoredQueries(
  storage: UserStorage,
): Promise<StoredQuery[]> {
  const entries = await storage.readEntries<StoredQuery>(KEY_PREFIX);
  entries.sort(([, left], [, right]) => right.updatedAt - left.updatedAt);
  storage.removeValues(entries.splice(MAX_QUERY_COUNT).map(([key]) => key));
  return entries.map(([, query]) => query);
}

/** Restored data is shown at once and refetched when it is used. */
export function restoreQueries(
  queryClient: QueryClient,
  queries: StoredQuery[],
): void {
  for (const { queryKey, data, updatedAt } of queries) {
    if (queryClient.getQueryData(queryKey) === undefined) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }
  queryClient.invalidateQueries({ refetchType: 'none' });
}

function isPersisted({ queryKey, meta }: Query): boolean {
  return queryKey[0] !== 'search' && !meta?.isTransient;
}

function truncatePages(data: unknown): unknown {
  const infiniteData = infiniteDataSchema.safeParse(data).data;
  return infiniteData
    ? {
        pages: infiniteData.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: infiniteData.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
}

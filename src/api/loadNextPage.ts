import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Waits for a running refetch, which `fetchNextPage` alone would cancel or be dropped for. */
export async function loadNextPage(
  query: UseInfiniteQueryResult,
): Promise<void> {
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}

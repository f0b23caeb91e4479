import type { InfiniteData } from '@tanstack/react-query';

/** The options of an infinite query over `{ data, nextCursor }`. The first page's parameter is empty. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function flattenPages<Row>({
  pages,
}: InfiniteData<{ data: Row[] }>): Row[] {
  return pages.flatMap(page => page.data);
}

import { filterMentionCandidates } from '#content/mentions';
import { useItems } from '../../api/items';
import { useSearch } from '../../api/search';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { MentionCandidate } from '../conversation/MentionPicker';

const MAX_CANDIDATE_COUNT = 8;
const SEARCH_DEBOUNCE_MS = 200;

/** The items whose title matches `query`: first those on the device, then older ones from a search. */
export function useItemCandidates(
  query: string | undefined,
  excludedItemId: string,
): MentionCandidate[] {
  const { data: recentItems = [], hasNextPage } = useItems();
  const searchText = useDebouncedValue(query ?? '', SEARCH_DEBOUNCE_MS);
  const search = useSearch(searchText, hasNextPage && searchText !== '');
  if (query === undefined) {
    return [];
  }
  const olderItems = (search.data?.docs ?? [])
    .map(({ itemId, type, title }) => ({ id: itemId, type, title }))
    .filter(({ id }) => !recentItems.some(item => item.id === id));
  const namedItems = [...recentItems, ...olderItems]
    .filter(({ id }) => id !== excludedItemId)
    .map(item => ({ ...item, displayName: item.title }));
  return filterMentionCandidates(namedItems, query).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
}

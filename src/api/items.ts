import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import { unwrapResponse } from './unwrapResponse';
import type { Item, Schemas } from './types';

export function getItemKey(itemId: string) {
  return ['items', 'detail', itemId];
}

interface ItemFilter {
  /** `root` selects the items in no folder. */
  folderId?: string;
  type?: Item['type'];
}

/** The current workspace's items, most recently updated first. */
export function useItems(filter: ItemFilter = {}) {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useInfiniteQuery({
    queryKey: ['items', 'list', workspaceId, filter],
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET('/items', {
          params: {
            query: { workspaceId, ...filter, cursor: pageParam || undefined },
          },
        }),
      ),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.data),
  });
}

export function useRecentItems() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: ['items', 'recent', workspaceId],
    queryFn: async () =>
      (
        await unwrapResponse(
          api.GET('/items/recent', { params: { query: { workspaceId } } }),
        )
      ).data,
  });
}

export function useItem(itemId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getItemKey(itemId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/items/{id}', { params: { path: { id: itemId } } }),
      ),
  });
}

function useCacheItem() {
  const queryClient = useQueryClient();
  return (item: Item) => {
    queryClient.setQueryData(getItemKey(item.id), item);
    queryClient.invalidateQueries({ queryKey: ['items', 'list'] });
  };
}

export function useCreateItem() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useMutation({
    mutationFn: (input: Omit<Schemas['CreateItem'], 'id' | 'workspaceId'>) =>
      unwrapResponse(
        api.POST('/items', {
          body: { id: generateUuid(), workspaceId, ...input },
        }),
      ),
    onSuccess: useCacheItem(),
  });
}

export function useUpdateItem() {
  const api = useApi();
  return useMutation({
    mutationFn: ({
      itemId,
      ...body
    }: { itemId: string } & Schemas['UpdateItem']) =>
      unwrapResponse(
        api.PATCH('/items/{id}', { params: { path: { id: itemId } }, body }),
      ),
    onSuccess: useCacheItem(),
  });
}

export function useRecordItemView() {
  const api = useApi();
  return useMutation({
    // Recent is a convenience; a view that is not recorded needs no message.
    meta: { handlesErrors: true },
    mutationFn: (itemId: string) =>
      unwrapResponse(
        api.POST('/items/{id}/views', { params: { path: { id: itemId } } }),
      ),
  });
}

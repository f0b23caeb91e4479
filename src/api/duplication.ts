import { useMutation } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';
import { useApi } from './client';
import { unwrapResponse } from './unwrapResponse';
import { useInvalidateQueries } from './useInvalidateQueries';

export function useDuplicateItem() {
  const api = useApi();
  return useMutation({
    mutationFn: (itemId: string) =>
      unwrapResponse(
        api.POST('/items/{id}/duplicate', {
          params: { path: { id: itemId } },
          body: { id: generateUuid() },
        }),
      ),
    onSuccess: useInvalidateQueries(['items']),
  });
}

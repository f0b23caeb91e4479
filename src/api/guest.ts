import { useQuery } from '@tanstack/react-query';
import { useApi } from './client';
import { unwrapResponse } from './unwrapResponse';

export function useGuestItem(token: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['guest', token],
    queryFn: () =>
      unwrapResponse(
        api.GET('/guest/{token}', { params: { path: { token } } }),
      ),
    meta: { isTransient: true },
  });
}

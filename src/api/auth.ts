import { useMutation } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';
import { useApi } from './client';
import { unwrapResponse } from './unwrapResponse';

export function useRequestCode() {
  const api = useApi();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (email: string) =>
      unwrapResponse(
        api.POST('/auth/code', { body: { email, requestId: generateUuid() } }),
      ),
  });
}

export function useVerifyCode() {
  const api = useApi();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (body: { email: string; code: string; requestId: string }) =>
      unwrapResponse(api.POST('/auth/verify', { body })),
  });
}

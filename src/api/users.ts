import { useMutation } from '@tanstack/react-query';
import { userUpdated } from '../store/authSlice';
import { useAppDispatch } from '../store/hooks';
import { useApi } from './client';
import { unwrapResponse } from './unwrapResponse';

export function useUpdateDisplayName() {
  const api = useApi();
  const dispatch = useAppDispatch();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (displayName: string) =>
      unwrapResponse(api.PATCH('/users/me', { body: { displayName } })),
    onSuccess: user => dispatch(userUpdated(user)),
  });
}

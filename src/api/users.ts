import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { signedOut, userUpdated } from '../store/authSlice';
import { useAppDispatch } from '../store/hooks';
import { useApi } from './client';
import type { User } from './types';
import { unwrapResponse } from './unwrapResponse';

const CURRENT_USER_KEY = ['users', 'me'];

/** Keeps the session's user equal to the server's, whichever device changes it. */
export function useSyncCurrentUser(): void {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { data: user } = useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: () => unwrapResponse(api.GET('/users/me')),
    meta: { isTransient: true },
  });
  useEffect(() => {
    if (user) {
      dispatch(userUpdated(user));
    }
  }, [user, dispatch]);
}

function useCacheUser() {
  const queryClient = useQueryClient();
  return (user: User) => queryClient.setQueryData(CURRENT_USER_KEY, user);
}

export function useUpdateDisplayName() {
  const api = useApi();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (displayName: string) =>
      unwrapResponse(api.PATCH('/users/me', { body: { displayName } })),
    onSuccess: useCacheUser(),
  });
}

export function useDeleteAccount() {
  const api = useApi();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/users/me')),
    onSuccess: () => dispatch(signedOut()),
  });
}

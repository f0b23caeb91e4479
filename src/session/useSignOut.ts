import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/client';
import { signedOut } from '../store/authSlice';
import { useAppDispatch } from '../store/hooks';

/** Signs this device out even when the server cannot be told. */
export function useSignOut() {
  const api = useApi();
  const dispatch = useAppDispatch();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: () => api.DELETE('/auth/session'),
    onSettled: () => dispatch(signedOut()),
  });
}

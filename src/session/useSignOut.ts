import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/client';
import { signedOut } from '../store/authSlice';
import { useAppDispatch } from '../store/hooks';

/** Signs this device out at once and deletes the user's data on it, even when the server cannot be told. */
export function useSignOut() {
  const api = useApi();
  const dispatch = useAppDispatch();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: () => {
      const request = api.DELETE('/auth/session');
      dispatch(signedOut());
      return request;
    },
  });
}

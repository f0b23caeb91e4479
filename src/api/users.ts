import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { signedOut, userUpdated } from '../store/authSlice';
import { useAppDispatch } from '../store/hooks';
import { useApi } from './client';
import { useUploadFile } from './images';
import type { User } from './types';
import { unwrapResponse } from './unwrapResponse';

const MAX_AVATAR_DIMENSION = 512;

/** Returns a function that puts a response's user into the session. A cancelled request has none. */
export function useStoreUser(): (user: User | undefined) => void {
  const dispatch = useAppDispatch();
  return user => user && dispatch(userUpdated(user));
}

export function useUpdateDisplayName() {
  const api = useApi();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (displayName: string) =>
      unwrapResponse(api.PATCH('/users/me', { body: { displayName } })),
    onSuccess: useStoreUser(),
  });
}

export function usePickAvatar() {
  const { imagePicker } = useServices();
  const uploadFile = useUploadFile<User>();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: async () => {
      const image = await imagePicker.pickImage(MAX_AVATAR_DIMENSION);
      return image ? uploadFile('/users/me/avatar', image.uri) : undefined;
    },
    onSuccess: useStoreUser(),
  });
}

export function useDeleteAvatar() {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/users/me/avatar')),
    onSuccess: useStoreUser(),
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

import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useApi } from './client';
import { unwrapList, unwrapResponse } from './unwrapResponse';
import { useInvalidateQueries } from './useInvalidateQueries';
import { useStoreUser } from './users';

const PASSKEYS_KEY = ['passkeys'];

export function usePasskeys() {
  const api = useApi();
  return useQuery({
    queryKey: PASSKEYS_KEY,
    queryFn: () => unwrapList(api.GET('/users/me/passkeys')),
  });
}

/** Resolves with the updated user, or with undefined when the user cancels. */
export function useRegisterPasskey() {
  const api = useApi();
  const { passkeys } = useServices();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: async () => {
      const options = await unwrapResponse(
        api.POST('/auth/passkey/register/options'),
      );
      const credential = await passkeys.createCredential(options);
      return (
        credential &&
        unwrapResponse(
          api.POST('/auth/passkey/register', {
            body: {
              id: credential.id,
              response: credential.response,
              name: passkeys.deviceName,
            },
          }),
        )
      );
    },
    onSuccess: useStoreUser(),
    onSettled: useInvalidateQueries(PASSKEYS_KEY),
  });
}

/** Resolves with the session, or with undefined when the user cancels. */
export function useSignInWithPasskey() {
  const api = useApi();
  const { passkeys } = useServices();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: async () => {
      const options = await unwrapResponse(
        api.POST('/auth/passkey/assert/options'),
      );
      const assertion = await passkeys.getAssertion(options);
      return (
        assertion &&
        unwrapResponse(
          api.POST('/auth/passkey/assert', {
            body: { id: assertion.id, response: assertion.response },
          }),
        )
      );
    },
  });
}

export function useDeletePasskey() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        api.DELETE('/users/me/passkeys/{id}', { params: { path: { id } } }),
      ),
    onSuccess: useStoreUser(),
    onSettled: useInvalidateQueries(PASSKEYS_KEY),
  });
}

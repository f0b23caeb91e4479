import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/client';
import { unwrapResponse } from '../api/unwrapResponse';
import { useServices } from '../services/ServicesContext';

const PROMPT_STORAGE_KEY = 'has-requested-push-permission';

/** Neither function shows an error: the inbox works without push, and the next connection registers again. */
export function usePushRegistration() {
  const api = useApi();
  const { push, storage } = useServices();
  const options = {
    meta: { handlesErrors: true },
    scope: { id: 'push-registration' },
  };

  async function sendToken() {
    const token = await push.getToken();
    if (token) {
      await unwrapResponse(api.PUT('/push/token', { body: { token } }));
    }
  }

  async function requestPermissionOnce() {
    // Android prompts again after a first refusal, so the device remembers that it has asked.
    if (
      !(await storage.getItem(PROMPT_STORAGE_KEY)) &&
      (await push.requestPermission()) !== 'unavailable'
    ) {
      await storage.setItem(PROMPT_STORAGE_KEY, 'true');
      await sendToken();
    }
  }

  const { mutate: registerDevice } = useMutation({
    ...options,
    mutationFn: sendToken,
  });
  const { mutate: requestPermission } = useMutation({
    ...options,
    mutationFn: requestPermissionOnce,
  });
  return { registerDevice, requestPermission };
}

export function isPermissionTrigger({ kind }: { kind: string }): boolean {
  return kind === 'mention' || kind === 'share';
}

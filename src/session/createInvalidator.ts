import { hashKey, type QueryKey } from '@tanstack/react-query';

const MIN_INTERVAL_MS = 300;

/**
 * Returns a function that calls `refetch` at once for a key that is idle. Further calls for that key,
 * until MIN_INTERVAL_MS after the refetch has ended, become one more refetch.
 */
export function createInvalidator(
  refetch: (queryKey: QueryKey) => Promise<unknown>,
): (queryKey: QueryKey) => Promise<void> {
  const activeKeys = new Map<string, { isDirty: boolean }>();
  return async queryKey => {
    const hash = hashKey(queryKey);
    const activeKey = activeKeys.get(hash);
    if (activeKey) {
      activeKey.isDirty = true;
      return;
    }
    const state = { isDirty: true };
    activeKeys.set(hash, state);
    while (state.isDirty) {
      state.isDirty = false;
      await refetch(queryKey);
      await new Promise<void>(resolve => setTimeout(resolve, MIN_INTERVAL_MS));
    }
    activeKeys.delete(hash);
  };
}

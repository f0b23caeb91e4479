import { useEffect, useRef } from 'react';

/** For a transfer that ends with its screen. `createSignal` starts one, and `abortTransfer` ends it early. */
export function useAbortSignal() {
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortTransfer: () => controllerRef.current?.abort(),
  };
}

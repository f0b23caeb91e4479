import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data out of the device's cache. Required for data that is not JSON. */
      isTransient?: boolean;
    };
    mutationMeta: {
      /** The caller shows the error itself, so no toast appears. */
      handlesErrors?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;

export function createQueryClient(
  onMutationError: (error: unknown) => void,
): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.handlesErrors) {
          onMutationError(error);
        }
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        networkMode: 'always',
        // The API client repeats a request after a network error.
        retry: false,
        // The cache is also what the app shows offline.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

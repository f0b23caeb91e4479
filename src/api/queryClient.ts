import { MutationCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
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
        retry: (failureCount, error) =>
          !(error instanceof ApiError) && failureCount < 1,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

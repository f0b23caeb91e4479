import { useQueryClient } from '@tanstack/react-query';

/** Returns a mutation's `onSuccess` that refetches the queries under `queryKey` without waiting for them. */
export function useInvalidateQueries(queryKey: string[]): () => void {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({ queryKey });
  };
}

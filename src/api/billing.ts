import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import { unwrapResponse } from './unwrapResponse';
import { useCacheWorkspace } from './workspaces';

const STORE_PLAN_KEY = ['billing', 'plan'];

export function useUsage() {
  const api = useApi();
  const id = useWorkspaceId();
  return useQuery({
    queryKey: ['items', 'usage', id],
    queryFn: () =>
      unwrapResponse(
        api.GET('/workspaces/{id}/usage', { params: { path: { id } } }),
      ),
  });
}

export function usePlanOffers() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billing', 'offers'],
    queryFn: () => billing.listOffers(),
    meta: { isTransient: true },
  });
}

/** The plan that the device's store account pays for, which need not be the workspace's. */
export function useStorePlan() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      billing.addChangeListener(() =>
        queryClient.invalidateQueries({ queryKey: STORE_PLAN_KEY }),
      ),
    [billing, queryClient],
  );
  return useQuery({
    queryKey: STORE_PLAN_KEY,
    queryFn: () => billing.getPlan(),
    staleTime: 0,
    meta: { isTransient: true },
  }).data;
}

export function useSubmitReceipt() {
  const api = useApi();
  const id = useWorkspaceId();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (receipt: string) =>
      unwrapResponse(
        api.POST('/workspaces/{id}/receipts', {
          params: { path: { id } },
          body: { receipt },
        }),
      ),
    onSuccess: useCacheWorkspace(),
  });
}

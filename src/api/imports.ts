import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedFile } from '../services/FilePicker';
import { useServices } from '../services/ServicesContext';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import {
  requireSuccess,
  throwNetworkError,
  useFileEndpoint,
} from './fileRequests';
import type { Schemas } from './types';
import { unwrapList, unwrapResponse } from './unwrapResponse';
import { useAbortSignal } from './useAbortSignal';

export type ImportJob = Schemas['ImportJob'];
export type ImportJobSummary = Schemas['ImportJobSummary'];
export type ImportVisibility = ImportJob['visibility'];
export type ReportEntry = Schemas['ImportReportEntry'];
export type QuipAccount = Schemas['QuipAccount'];

/** The socket announces progress; this covers an announcement that was missed. */
const ACTIVE_JOB_REFETCH_INTERVAL_MS = 5000;

export function isJobActive({ status }: ImportJobSummary): boolean {
  return status === 'queued' || status === 'running';
}

export function useImportJobs() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: ['imports', 'list', workspaceId],
    queryFn: () =>
      unwrapList(api.GET('/imports', { params: { query: { workspaceId } } })),
  });
}

export function useImportJob(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['imports', 'job', id],
    queryFn: () =>
      unwrapResponse(api.GET('/imports/{id}', { params: { path: { id } } })),
    refetchInterval: ({ state: { data } }) =>
      data && isJobActive(data) ? ACTIVE_JOB_REFETCH_INTERVAL_MS : false,
    // A report can have tens of thousands of entries.
    meta: { isTransient: true },
  });
}

function useCacheJob() {
  const queryClient = useQueryClient();
  return (job: ImportJob) => {
    queryClient.setQueryData(['imports', 'job', job.id], job);
    // A short job can end before its response arrives.
    queryClient.invalidateQueries({ queryKey: ['imports'] });
  };
}

export function useUploadImport() {
  const { fileTransfer } = useServices();
  const workspaceId = useWorkspaceId();
  const request = useFileEndpoint('/imports');
  const { createSignal, abortTransfer } = useAbortSignal();
  const [sentFraction, setSentFraction] = useState(0);
  const upload = useMutation({
    meta: { handlesErrors: true },
    mutationFn: async ({
      file,
      visibility,
    }: {
      file: PickedFile;
      visibility: ImportVisibility;
    }): Promise<ImportJob> => {
      setSentFraction(0);
      const response = await fileTransfer
        .uploadForm({
          ...request,
          fields: { workspaceId, visibility },
          file,
          signal: createSignal(),
          onProgress: setSentFraction,
        })
        .catch(throwNetworkError);
      return JSON.parse(requireSuccess(response));
    },
    onSuccess: useCacheJob(),
  });
  function cancelUpload() {
    upload.reset();
    abortTransfer();
  }
  return { upload, sentFraction, cancelUpload };
}

// The two mutations that take the token have `gcTime: 0`, so that it leaves memory with the screen.
export function useReadQuipAccount() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useMutation({
    meta: { handlesErrors: true },
    gcTime: 0,
    // Counting the items of a large account takes longer than the client's timeout.
    mutationFn: (token: string) =>
      unwrapResponse(
        api.POST('/imports/quip-account', {
          body: { workspaceId, token },
          fetch: request => fetch(request),
        }),
      ),
  });
}

export function useStartAccountImport() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  return useMutation({
    meta: { handlesErrors: true },
    gcTime: 0,
    mutationFn: (fields: {
      token: string;
      visibility: ImportVisibility;
      folderIds: string[];
    }) =>
      unwrapResponse(
        api.POST('/imports', { body: { workspaceId, ...fields } }),
      ),
    onSuccess: useCacheJob(),
  });
}

export function useCancelImport(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST('/imports/{id}/cancel', { params: { path: { id } } }),
      ),
    onSuccess: useCacheJob(),
  });
}

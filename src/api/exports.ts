import { useMutation } from '@tanstack/react-query';
import { createSafeBaseName } from '#content/file-names';
import { useServices } from '../services/ServicesContext';
import {
  requireSuccess,
  throwNetworkError,
  useFileEndpoint,
} from './fileRequests';
import type { Item, Workspace } from './types';
import { useAbortSignal } from './useAbortSignal';

export interface ExportRequest {
  path: string;
  fileName: string;
}

export function createItemExport(
  { id, title }: Item,
  format: 'md' | 'csv' | 'xlsx',
  tab?: { id: string; name: string },
): ExportRequest {
  return {
    path: `/items/${id}/export?format=${format}${tab ? `&tabId=${encodeURIComponent(tab.id)}` : ''}`,
    fileName: `${createSafeBaseName(tab ? `${title} - ${tab.name}` : title)}.${format}`,
  };
}

export function createWorkspaceExport({ id, name }: Workspace): ExportRequest {
  return {
    path: `/workspaces/${id}/export`,
    fileName: `${createSafeBaseName(name)}.zip`,
  };
}

/** Downloads an export and hands it to the user. Unmounting cancels the download. */
export function useSaveExport() {
  const { fileTransfer } = useServices();
  const { url, headers } = useFileEndpoint('');
  const { createSignal } = useAbortSignal();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: async ({ path, fileName }: ExportRequest) =>
      requireSuccess(
        await fileTransfer
          .saveDownload({
            url: url + path,
            headers,
            fileName,
            signal: createSignal(),
          })
          .catch(throwNetworkError),
      ),
  });
}

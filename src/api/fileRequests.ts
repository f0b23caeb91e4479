import type { FileRequest, FileResponse } from '../services/FileCache';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { NetworkError, parseErrorResponse } from './errors';

/** File transfers bypass the API client, so that their bytes never pass through JavaScript. */
export function useFileEndpoint(path: string): FileRequest {
  const { serverUrl } = useServices();
  const token = useAppSelector(state => state.auth.session?.token);
  return {
    url: `${serverUrl}${path}`,
    headers: { Authorization: `Bearer ${token}` },
  };
}

export function throwNetworkError(): never {
  throw new NetworkError('file transfer got no response');
}

export function requireSuccess({ status, body }: FileResponse): string {
  if (status >= 400) {
    throw parseErrorResponse(status, body);
  }
  return body;
}

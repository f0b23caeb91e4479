import { useMutation, useQuery } from '@tanstack/react-query';
import type { FileResponse } from '../services/FileCache';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { useApi } from './client';
import { ApiError, NetworkError } from './errors';
import type { Schemas } from './types';
import { unwrapResponse } from './unwrapResponse';

const MAX_IMAGE_DIMENSION = 2048;

/** File transfers bypass the API client, so that their bytes never pass through JavaScript. */
function useImageEndpoint(itemId: string) {
  const { serverUrl } = useServices();
  const token = useAppSelector(state => state.auth.session?.token);
  return {
    url: `${serverUrl}/items/${itemId}/images`,
    headers: { Authorization: `Bearer ${token}` },
  };
}

function throwNetworkError(): never {
  throw new NetworkError('file transfer got no response');
}

function requireSuccess({ status, body }: FileResponse): string {
  if (status >= 400) {
    throw new ApiError(JSON.parse(body));
  }
  return body;
}

/** The local address of an image of the item, which is downloaded once. */
export function useItemImage(itemId: string, fileId: string) {
  const api = useApi();
  const { fileCache } = useServices();
  const { url, headers } = useImageEndpoint(itemId);
  const key = `${itemId}_${fileId}`;
  const downloadImage = () =>
    fileCache
      .downloadFile(key, { url: `${url}/${fileId}`, headers })
      .catch(throwNetworkError);

  async function cacheImage() {
    let response = await downloadImage();
    // An image that was pasted from another item is added to this one when it is first shown.
    if (response.status === 404) {
      await unwrapResponse(
        api.PUT('/items/{id}/images/{fileId}', {
          params: { path: { id: itemId, fileId } },
        }),
      );
      response = await downloadImage();
    }
    requireSuccess(response);
    return fileCache.findFile(key);
  }

  return useQuery({
    queryKey: ['images', itemId, fileId],
    queryFn: async () => (await fileCache.findFile(key)) ?? cacheImage(),
    meta: { isTransient: true },
  });
}

/** Lets the user choose an image and uploads it. The result is null when they cancel. */
export function useAddImage(itemId: string) {
  const { imagePicker, fileCache } = useServices();
  const { url, headers } = useImageEndpoint(itemId);
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: async () => {
      const image = await imagePicker.pickImage(MAX_IMAGE_DIMENSION);
      if (!image) {
        return null;
      }
      const request = {
        url,
        headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      };
      const file: Schemas['ImageFile'] = JSON.parse(
        requireSuccess(
          await fileCache
            .uploadFile(image.uri, request)
            .catch(throwNetworkError),
        ),
      );
      return { fileId: file.id, width: image.width, height: image.height };
    },
  });
}

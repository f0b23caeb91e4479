import { useMutation, useQuery } from '@tanstack/react-query';
import { MAX_IMAGE_BYTES } from '#content/limits';
import { useServices } from '../services/ServicesContext';
import { type ApiClient, useApi } from './client';
import { ApiError, describeError, hasErrorCode, NetworkError } from './errors';
import {
  requireSuccess,
  throwNetworkError,
  useFileEndpoint,
} from './fileRequests';
import type { Schemas } from './types';
import { unwrapResponse } from './unwrapResponse';

const MAX_IMAGE_DIMENSION = 2048;
const UNSUPPORTED_MESSAGE = 'Choose a PNG, JPEG, GIF or WebP image.';

function getImageCacheKey(itemId: string, fileId: string): string {
  return `${itemId}_${fileId}`;
}

/** Rejects with `not_found` unless the user may open an item that holds the image. */
function attachImage(api: ApiClient, itemId: string, fileId: string) {
  return unwrapResponse(
    api.PUT('/items/{id}/images/{fileId}', {
      params: { path: { id: itemId, fileId } },
    }),
  );
}

/** The local address of an image of the item, which is downloaded once. */
export function useItemImage(itemId: string, fileId: string) {
  const api = useApi();
  const { fileCache } = useServices();
  const { url, headers } = useFileEndpoint(`/items/${itemId}/images`);
  const key = getImageCacheKey(itemId, fileId);
  const downloadImage = () =>
    fileCache
      .downloadFile(key, { url: `${url}/${fileId}`, headers })
      .catch(throwNetworkError);

  async function cacheImage() {
    let response = await downloadImage();
    // An image that was pasted from another item is added to this one when it is first shown.
    if (response.status === 404) {
      await attachImage(api, itemId, fileId);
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

/** Returns a function that posts the local file at `uri` to the API's `path` and resolves with the response's JSON. */
export function useUploadFile<Result>(): (
  path: string,
  uri: string,
) => Promise<Result> {
  const { fileCache } = useServices();
  const { url: serverUrl, headers } = useFileEndpoint('');
  return async (path, uri) =>
    JSON.parse(
      requireSuccess(
        await fileCache
          .uploadFile(uri, {
            url: `${serverUrl}${path}`,
            headers: { ...headers, 'Content-Type': 'application/octet-stream' },
          })
          .catch(throwNetworkError),
      ),
    );
}

/**
 * Returns a function that adds an image of `sourceItemId` to another item and resolves with its file id
 * there. When the user can no longer open the source, the device's copy is uploaded as a new file.
 */
export function useCopyImage(sourceItemId: string) {
  const api = useApi();
  const { fileCache } = useServices();
  const uploadFile = useUploadFile<Schemas['ImageFile']>();
  return async (fileId: string, targetItemId: string): Promise<string> => {
    try {
      await attachImage(api, targetItemId, fileId);
      return fileId;
    } catch (error) {
      const uri = await fileCache.findFile(
        getImageCacheKey(sourceItemId, fileId),
      );
      if (!uri || !hasErrorCode(error, 'not_found')) {
        throw error;
      }
      return (await uploadFile(`/items/${targetItemId}/images`, uri)).id;
    }
  };
}

/** Lets the user choose an image and uploads it. The result is null when they cancel. */
export function useAddImage(itemId: string) {
  const { imagePicker } = useServices();
  const uploadFile = useUploadFile<Schemas['ImageFile']>();
  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: async () => {
      const image = await imagePicker.pickImage(MAX_IMAGE_DIMENSION);
      return (
        image && {
          fileId: (await uploadFile(`/items/${itemId}/images`, image.uri)).id,
          width: image.width,
          height: image.height,
        }
      );
    },
  });
}

/** The text for users when picking or uploading an image fails. */
export function describeImageError(error: Error): string {
  if (!(error instanceof ApiError)) {
    return error instanceof NetworkError
      ? describeError(error)
      : `Couldn’t read that file. ${UNSUPPORTED_MESSAGE}`;
  }
  switch (error.body.reason) {
    case 'unsupported_image':
      return UNSUPPORTED_MESSAGE;
    case 'image_too_large':
      return `An image can be up to ${MAX_IMAGE_BYTES / 1024 ** 2} MB.`;
    case 'image_quota_reached':
      return 'This workspace has used all the image storage in its plan.';
    default:
      return describeError(error);
  }
}

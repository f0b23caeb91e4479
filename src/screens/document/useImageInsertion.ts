import { MAX_IMAGE_BYTES } from '#content/limits';
import { ApiError, describeError, NetworkError } from '../../api/errors';
import { useAddImage } from '../../api/images';
import { showToast } from '../../components/Toast';
import { useIsOffline } from '../../session/connectionHooks';
import { usePageMessage } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';

const UNSUPPORTED_MESSAGE = 'Choose a PNG, JPEG, GIF or WebP image.';
const OFFLINE_MESSAGE = 'Adding an image needs a connection.';

export function useImageInsertion(bridge: EditorBridge, itemId: string) {
  const isOffline = useIsOffline();
  const { mutate, isPending } = useAddImage(itemId);
  usePageMessage(bridge, 'imagesOmitted', () =>
    showToast('Images weren’t pasted. Add them with +.'),
  );

  function addImage() {
    if (isOffline) {
      showToast(OFFLINE_MESSAGE);
      return;
    }
    mutate(undefined, {
      onSuccess: image =>
        image && bridge.sendMessage({ type: 'insertImage', ...image }),
      onError: error => showToast(describeImageError(error)),
    });
  }

  return { addImage, isAddingImage: isPending };
}

function describeImageError(error: Error): string {
  if (!(error instanceof ApiError)) {
    return error instanceof NetworkError
      ? OFFLINE_MESSAGE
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

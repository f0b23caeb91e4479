import { describeImageError, useAddImage } from '../../api/images';
import { showToast } from '../../components/Toast';
import { useIsOffline } from '../../session/connectionHooks';
import { usePageMessage } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';

export function useImageInsertion(bridge: EditorBridge, itemId: string) {
  const isOffline = useIsOffline();
  const { mutate, isPending } = useAddImage(itemId);
  usePageMessage(bridge, 'imagesOmitted', () =>
    showToast('Images weren’t pasted. Add them with +.'),
  );

  function addImage() {
    if (isOffline) {
      showToast('Adding an image needs a connection.');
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

import { useMutation } from '@tanstack/react-query';
import * as Y from 'yjs';
import { getDocumentBody } from '#content/document/body';
import { useCopyImage } from '../../api/images';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../formatting/formatCount';
import { useSyncClient } from '../../sync/SyncClient';

function listImageElements(doc: Y.Doc): Y.XmlElement[] {
  return [
    ...getDocumentBody(doc).createTreeWalker(
      node => node instanceof Y.XmlElement && node.nodeName === 'image',
    ),
  ].filter(node => node instanceof Y.XmlElement);
}

/** Attaches the images of `sourceItemId` to an item that was created from its content. */
export function useCopyDocumentImages(sourceItemId: string) {
  const syncClient = useSyncClient();
  const copyImage = useCopyImage(sourceItemId);

  async function copyImageElement(element: Y.XmlElement, itemId: string) {
    const fileId = String(element.getAttribute('fileId'));
    element.setAttribute('fileId', await copyImage(fileId, itemId));
  }

  return useMutation({
    mutationFn: async (itemId: string) => {
      const replica = syncClient.acquireReplica(itemId).getValue();
      await replica.synchronize();
      const results = await Promise.allSettled(
        listImageElements(replica.doc).map(element =>
          copyImageElement(element, itemId),
        ),
      );
      syncClient.releaseReplica(itemId);
      const failures = results.filter(({ status }) => status === 'rejected');
      if (failures.length > 0) {
        showToast(`Couldn’t copy ${formatCount(failures.length, 'image')}.`);
      }
    },
  });
}

import { useEffect, useState } from 'react';
import { useItemImage } from '../../api/images';
import { useServices } from '../../services/ServicesContext';
import { usePageMessage } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';

interface PageImagesProps {
  bridge: EditorBridge;
  itemId: string;
}

/** Loads each image that the page asks for, and sends it there. It renders nothing. */
export function PageImages(props: PageImagesProps) {
  const [fileIds, setFileIds] = useState<string[]>([]);
  usePageMessage(props.bridge, 'imageRequest', ({ fileId }) =>
    setFileIds(ids => (ids.includes(fileId) ? ids : [...ids, fileId])),
  );
  return fileIds.map(fileId => (
    <PageImage key={fileId} fileId={fileId} {...props} />
  ));
}

function PageImage({
  bridge,
  itemId,
  fileId,
}: PageImagesProps & { fileId: string }) {
  const { fileCache } = useServices();
  const { data: uri, isError } = useItemImage(itemId, fileId);
  useEffect(() => {
    const sendImage = (dataUrl: string | null) =>
      bridge.sendMessage({ type: 'image', fileId, dataUrl });
    return bridge.runOnEachLoad(() => {
      if (uri) {
        fileCache
          .readImageAsDataUrl(uri)
          .then(sendImage, () => sendImage(null));
      } else if (isError) {
        sendImage(null);
      }
    });
  }, [bridge, fileCache, fileId, uri, isError]);
  return null;
}

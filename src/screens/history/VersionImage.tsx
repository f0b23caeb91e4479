import { useItemImage } from '../../api/images';
import { BlockImage, type RenderedImage } from '../blocks/BlockImage';

export function VersionImage({
  itemId,
  image,
}: {
  itemId: string;
  image: RenderedImage;
}) {
  return (
    <BlockImage image={image} uri={useItemImage(itemId, image.fileId).data} />
  );
}

import { useItemImage } from '../../api/images';
import { BlockImage, type RenderedImage } from './BlockImage';

export function ItemImage({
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

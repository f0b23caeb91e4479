import { BlockImage, type RenderedImage } from '../blocks/BlockImage';

export function VersionImage({
  image,
}: {
  itemId: string;
  image: RenderedImage;
}) {
  return <BlockImage image={image} uri={undefined} />;
}

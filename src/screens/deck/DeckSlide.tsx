import type { Item } from '../../api/types';
import { ItemImage } from '../blocks/ItemImage';
import { SlideView, type SlideViewProps } from './slide/SlideView';

/** A slide for a member. The deck holds the images of its snapshots; a live image is its source's. */
export function DeckSlide({
  deck,
  ...props
}: { deck: Item } & Pick<SlideViewProps, 'views' | 'style'>) {
  return (
    <SlideView
      {...props}
      deckTitle={deck.title}
      renderImage={({ image, sourceItemId }) => (
        <ItemImage itemId={sourceItemId ?? deck.id} image={image} />
      )}
    />
  );
}

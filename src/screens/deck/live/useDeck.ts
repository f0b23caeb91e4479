import type * as Y from 'yjs';
import { listSources, readSlides, type Slide } from '#content/deck/slides';
import type { LinkView } from '../slide/linkView';
import { useDocValue } from './useDocValue';
import { useLinkViews } from './useLinkViews';

export interface LiveSlide extends Slide {
  number: number;
  /** One for each of `links`. */
  views: LinkView[];
}

/** The slides of a deck, which follow everyone's edits of the deck and of its sources. */
export function useDeck(deckId: string, doc: Y.Doc): LiveSlide[] {
  const slides = useDocValue(doc, readSlides);
  const getLinkView = useLinkViews(deckId, listSources(slides));
  return slides.map((slide, index) => ({
    ...slide,
    number: index + 1,
    views: slide.links.map(link => getLinkView(link.source)),
  }));
}

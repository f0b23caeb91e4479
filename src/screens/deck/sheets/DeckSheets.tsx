import type * as Y from 'yjs';
import type { LinkSource } from '#content/deck/link-source';
import {
  appendLinks,
  insertSlides,
  moveSlide,
  writeLink,
} from '#content/deck/slide-edits';
import type { Item } from '../../../api/types';
import type { LiveSlide } from '../live/useDeck';
import type { SlideActions } from '../useSlideActions';
import { BlockPicker } from './BlockPicker';
import { ReorderSlidesSheet } from './ReorderSlidesSheet';
import { SlideBlocksSheet } from './SlideBlocksSheet';

interface DeckSheetsProps {
  deck: Item;
  doc: Y.Doc;
  slides: LiveSlide[];
  /** A new slide goes after it. */
  selectedSlide: LiveSlide | undefined;
  actions: SlideActions;
  onSlideAdded(slideId: string): void;
}

export function DeckSheets({
  deck,
  doc,
  slides,
  selectedSlide,
  actions,
  onSlideAdded,
}: DeckSheetsProps) {
  const { sheet, setSheet } = actions;
  const closeSheet = () => setSheet(undefined);
  if (!sheet) {
    return null;
  }
  if (sheet.kind === 'reorder') {
    return (
      <ReorderSlidesSheet
        deck={deck}
        slides={slides}
        onMove={(slideId, toIndex) => moveSlide(doc, slideId, toIndex)}
        onClose={closeSheet}
      />
    );
  }
  // Undefined for a new slide, and when a teammate has deleted the slide meanwhile.
  const slide = slides.find(({ id }) => id === sheet.slideId);
  if (sheet.kind === 'blocks') {
    return slide ? (
      <SlideBlocksSheet
        deck={deck}
        doc={doc}
        slide={slide}
        actions={actions}
        onClose={closeSheet}
      />
    ) : null;
  }
  const replacedLink = slide?.links.find(({ id }) => id === sheet.linkId);

  function saveSources(sources: LinkSource[]) {
    closeSheet();
    if (replacedLink) {
      writeLink(doc, { ...replacedLink, source: sources[0] });
    } else if (slide) {
      appendLinks(doc, slide, sources);
    } else {
      onSlideAdded(insertSlides(doc, [sources], selectedSlide?.number)[0]);
    }
  }

  const suggestedSlides = slide ? [slide, ...slides] : [...slides].reverse();
  const suggestedLink = suggestedSlides
    .flatMap(({ links, views }) =>
      links.filter((_link, index) => views[index].status === 'live'),
    )
    .find(link => 'blockId' in link.source);
  return (
    <BlockPicker
      deck={deck}
      slide={slide}
      replacedLink={replacedLink}
      initialItemId={suggestedLink?.source.itemId}
      onSave={saveSources}
      onClose={closeSheet}
    />
  );
}

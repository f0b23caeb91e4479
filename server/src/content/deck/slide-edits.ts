import type * as Y from 'yjs';
import { createRandomId } from '../sheet/random-id.ts';
import type { LinkSource } from './link-source.ts';
import {
  getDeckMaps,
  readSlides,
  type Slide,
  type SlideBlockLink,
} from './slides.ts';
import { createSortKey } from './sort-keys.ts';

/** Inserts one slide for each list of sources at `index`, or at the end. Returns their ids. */
export function insertSlides(
  doc: Y.Doc,
  sourceLists: LinkSource[][],
  index?: number,
): string[] {
  const slides = readSlides(doc);
  const startIndex = index ?? slides.length;
  return doc.transact(() =>
    sourceLists.map((sources, offset) => {
      const slide = {
        id: createRandomId(),
        sortKey: createSortKey(slides, startIndex + offset),
        links: [],
      };
      slides.splice(startIndex + offset, 0, slide);
      writeSlide(doc, slide);
      appendLinks(doc, slide, sources);
      return slide.id;
    }),
  );
}

export function duplicateSlide(doc: Y.Doc, slide: Slide): string {
  const index = readSlides(doc).findIndex(({ id }) => id === slide.id);
  return insertSlides(
    doc,
    [slide.links.map(link => link.source)],
    index + 1,
  )[0];
}

export function moveSlide(doc: Y.Doc, slideId: string, toIndex: number): void {
  const otherSlides = readSlides(doc).filter(({ id }) => id !== slideId);
  writeSlide(doc, {
    id: slideId,
    sortKey: createSortKey(otherSlides, toIndex),
  });
}

/** The links stay, so that an undo or a concurrent move brings the slide back whole. */
export function deleteSlide(doc: Y.Doc, slideId: string): void {
  getDeckMaps(doc).slides.delete(slideId);
}

export function writeSlide(
  doc: Y.Doc,
  { id, sortKey }: Pick<Slide, 'id' | 'sortKey'>,
): void {
  getDeckMaps(doc).slides.set(id, { sortKey });
}

export function appendLinks(
  doc: Y.Doc,
  slide: Slide,
  sources: LinkSource[],
): void {
  const links = [...slide.links];
  doc.transact(() => {
    for (const source of sources) {
      const link = {
        id: createRandomId(),
        slideId: slide.id,
        sortKey: createSortKey(links, links.length),
        source,
      };
      links.push(link);
      writeLink(doc, link);
    }
  });
}

export function moveLink(
  doc: Y.Doc,
  slide: Slide,
  link: SlideBlockLink,
  toIndex: number,
): void {
  const otherLinks = slide.links.filter(({ id }) => id !== link.id);
  writeLink(doc, { ...link, sortKey: createSortKey(otherLinks, toIndex) });
}

export function deleteLink(doc: Y.Doc, linkId: string): void {
  getDeckMaps(doc).links.delete(linkId);
}

export function writeLink(
  doc: Y.Doc,
  { id, slideId, sortKey, source }: SlideBlockLink,
): void {
  getDeckMaps(doc).links.set(id, { slideId, sortKey, source });
}

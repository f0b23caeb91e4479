import type * as Y from 'yjs';
import { z } from 'zod';
import { type LinkSource, linkSourceSchema } from './link-source.ts';
import { compareSortKeys, sortKeySchema } from './sort-keys.ts';

export interface SlideBlockLink {
  id: string;
  slideId: string;
  sortKey: string;
  source: LinkSource;
}

export interface Slide {
  id: string;
  sortKey: string;
  links: SlideBlockLink[];
}

const idSchema = z.string().regex(/^[0-9a-z]{1,64}$/);
const slideSchema = z.object({ id: idSchema, sortKey: sortKeySchema });
const linkSchema = slideSchema.extend({
  slideId: idSchema,
  source: linkSourceSchema,
});

/**
 * The stored form of a deck: two flat maps by id. They hold references and never source content,
 * because a reader of the deck may have no access to a source.
 */
export function getDeckMaps(doc: Y.Doc) {
  return {
    slides: doc.getMap<unknown>('slides'),
    links: doc.getMap<unknown>('slideLinks'),
  };
}

/** The slides and their links, in order. Any client can write the maps, so malformed entries are skipped. */
export function readSlides(doc: Y.Doc): Slide[] {
  const maps = getDeckMaps(doc);
  const slidesById = new Map<string, Slide>(
    readEntries(maps.slides, slideSchema).map(slide => [
      slide.id,
      { ...slide, links: [] },
    ]),
  );
  for (const link of readEntries(maps.links, linkSchema)) {
    slidesById.get(link.slideId)?.links.push(link);
  }
  return [...slidesById.values()];
}

export function listSources(slides: Slide[]): LinkSource[] {
  return slides.flatMap(slide => slide.links.map(link => link.source));
}

function readEntries<Entry extends { id: string; sortKey: string }>(
  map: Y.Map<unknown>,
  schema: z.ZodType<Entry>,
): Entry[] {
  return [...map.entries()]
    .flatMap(([id, value]) =>
      typeof value === 'object'
        ? (schema.safeParse({ ...value, id }).data ?? [])
        : [],
    )
    .sort(compareSortKeys);
}

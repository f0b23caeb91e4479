import { getSourceKey } from '../content/deck/link-source.ts';
import { renderSourceContent } from '../content/deck/render-source.ts';
import { diffSequences } from '../content/diff-sequences.ts';
import type { ResolvedSlide } from '../decks/slides.service.ts';
import type { Viewer } from '../decks/source-access.ts';
import type { RenderedSlide, Rendering } from './rendering.schemas.ts';

export function renderSlide(
  slide: ResolvedSlide,
  viewer: Viewer,
  namesById: Map<string, string>,
): RenderedSlide {
  return {
    id: slide.id,
    links: slide.links.map(
      ({ id, source, status, content, sourceTitle, savedAt }) => ({
        id,
        status,
        blocks: content ? renderSourceContent(content, namesById) : [],
        sourceKey: viewer.kind === 'guest' ? null : getSourceKey(source),
        sourceTitle,
        rangeName: content?.rangeName ?? null,
        savedAt,
      }),
    ),
  };
}

/** A slide that moved, or whose links changed, counts as one deletion and one insertion. */
export function markSlideChanges(
  previousSlides: RenderedSlide[],
  nextSlides: RenderedSlide[],
): Rendering {
  const slides = diffSequences(previousSlides, nextSlides, ({ id, links }) =>
    JSON.stringify([id, links.map(link => link.sourceKey)]),
  ).map((entry): RenderedSlide => {
    if (entry.change === 'unchanged') {
      return entry.next;
    }
    return {
      ...(entry.change === 'deleted' ? entry.previous : entry.next),
      change: entry.change,
    };
  });
  return {
    content: { type: 'deck', slides },
    insertionCount: slides.filter(({ change }) => change === 'inserted').length,
    deletionCount: slides.filter(({ change }) => change === 'deleted').length,
    modificationCount: 0,
  };
}

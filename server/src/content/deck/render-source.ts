import { renderBlocks } from '../document/render-blocks.ts';
import type { RenderedBlock } from '../document/rendered-blocks.ts';
import type { SourceContent } from './source-content.ts';

/** Leaves out a live range inside a list or quote, which a slide shows through a link of its own. */
export function renderSourceContent(
  { block }: SourceContent,
  namesById: Map<string, string>,
): RenderedBlock[] {
  return renderBlocks([block], { namesById, rangesByKey: new Map() }).filter(
    ({ type }) => type !== 'unavailable',
  );
}

import { type Block, flattenBlocks, getBlockText } from '../document/blocks.ts';
import type { LinkSource } from './link-source.ts';

interface LinkableBlock {
  block: Block;
  source: LinkSource;
}

/** The top-level blocks that have content, and the live sheet ranges at any depth, which link to their sheet. */
export function listLinkableBlocks(
  itemId: string,
  blocks: Block[],
): LinkableBlock[] {
  return blocks.flatMap(topLevelBlock => {
    const descendants = flattenBlocks([topLevelBlock]);
    const ranges = descendants
      .filter(block => block.type === 'sheetRange')
      .map(block => {
        const { type: _type, id: _id, ...source } = block;
        return { block, source };
      });
    const hasContent =
      getBlockText(topLevelBlock, () => '@').trim() !== '' ||
      descendants.some(({ type }) => type === 'image' || type === 'table');
    return hasContent
      ? [
          {
            block: topLevelBlock,
            source: { itemId, blockId: topLevelBlock.id },
          },
          ...ranges,
        ]
      : ranges;
  });
}

/** One list for each heading: the heading, and the blocks up to the next one. */
export function groupSourcesByHeading(
  itemId: string,
  blocks: Block[],
): LinkSource[][] {
  const groups: LinkSource[][] = [];
  for (const { block, source } of listLinkableBlocks(itemId, blocks)) {
    if (block.type === 'heading') {
      groups.push([]);
    }
    groups.at(-1)?.push(source);
  }
  return groups;
}

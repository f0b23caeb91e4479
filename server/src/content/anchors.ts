import type * as Y from 'yjs';
import { readSlides } from './deck/slides.ts';
import { flattenBlocks, getBlockText, readBlocks } from './document/blocks.ts';
import { readCellContent } from './sheet/cell-content.ts';
import { getSheetModel } from './sheet/sheet-model.ts';

export type AnchoredItemType = 'doc' | 'sheet' | 'deck';

/** Returns the text at a comment thread's anchor, or undefined when the anchor no longer exists. */
type AnchorReader = (anchorId: string) => string | undefined;

/** The reader is valid until `doc` changes. */
export function createAnchorReader(
  doc: Y.Doc,
  itemType: AnchoredItemType,
): AnchorReader {
  switch (itemType) {
    case 'doc':
      return createBlockReader(doc);
    case 'sheet':
      return createCellReader(doc);
    case 'deck':
      return createSlideReader(doc);
  }
}

/** Names a slide by its number, because a reader of the thread may have no access to its text. */
function createSlideReader(doc: Y.Doc): AnchorReader {
  const labelById = new Map(
    readSlides(doc).map(({ id }, index) => [id, `Slide ${index + 1}`]),
  );
  return slideId => labelById.get(slideId);
}

function createBlockReader(doc: Y.Doc): AnchorReader {
  const blockById = new Map(
    flattenBlocks(readBlocks(doc)).map(block => [block.id, block]),
  );
  return blockId => {
    const block = blockById.get(blockId);
    return block && getBlockText(block);
  };
}

function createCellReader(doc: Y.Doc): AnchorReader {
  const model = getSheetModel(doc);
  return cellKey => {
    const address = model.findCell(cellKey);
    return address
      ? readCellContent(model, address.tabId, address).raw
      : undefined;
  };
}

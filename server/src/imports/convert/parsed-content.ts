import type {
  Block,
  ParagraphBlock,
} from '../../content/document/block-types.ts';
import type { CellPosition } from '../../content/formula/address.ts';
import type { ImportedTab } from '../../content/sheet/import-tabs.ts';
import { randomUUID } from 'node:crypto';

export interface ParsedMessage {
  authorName: string;
  text: string;
  createdAt: Date;
  /** The source ids of what a comment refers to, best first; replies share the first. Empty for a chat message. */
  anchorIds: string[];
}

export interface Anchor {
  /** A block id or a cell's key. */
  anchorBlockId: string;
  quote: string;
}

export interface ParsedTab extends ImportedTab {
  /** Column titles above row 1. They become a row, and formulas shift with it. */
  headerTexts?: string[];
  /** By source id. */
  anchorPositions?: Map<string, CellPosition>;
  /** Each `cachedValue` is the source's unrounded result. */
  hasExactResults?: boolean;
  /** The table block that a live table of this tab replaces. */
  tableBlockId?: string;
}

export interface ParsedContent {
  type: 'doc' | 'sheet';
  title?: string;
  /** Replaces a title that spells it as a file name does. Often it only names a template. */
  exactTitle?: string;
  /** Each link's `href` and each image's `fileId` is still the address that the source gave. */
  blocks: Block[];
  /** A sheet's tabs, or a document's tables with formulas. */
  tabs: ParsedTab[];
  /** By source id. */
  anchors: Map<string, Anchor>;
  messages: ParsedMessage[];
  /** Sentences for the report about what was not kept. */
  notes: Set<string>;
}

export function createParsedContent(
  type: ParsedContent['type'],
): ParsedContent {
  return {
    type,
    blocks: [],
    tabs: [],
    anchors: new Map(),
    messages: [],
    notes: new Set(),
  };
}

export function createParagraph(text = '', href?: string): ParagraphBlock {
  return {
    type: 'paragraph',
    id: randomUUID(),
    inlines: text ? [{ type: 'text', text, marks: href ? { href } : {} }] : [],
  };
}

/** Passes each block outside tables to `replace`, children first. */
export function replaceBlocks(
  blocks: Block[],
  replace: (block: Block) => Block,
): Block[] {
  return blocks.map(block => {
    if ('start' in block) {
      return replace({
        ...block,
        children: block.children.map(item => ({
          ...item,
          children: replaceBlocks(item.children, replace),
        })),
      });
    }
    return replace(
      block.type === 'blockquote'
        ? { ...block, children: replaceBlocks(block.children, replace) }
        : block,
    );
  });
}

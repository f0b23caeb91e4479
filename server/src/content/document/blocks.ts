import * as Y from 'yjs';
import { sanitizeText } from '../text.ts';
import type {
  Block,
  Inline,
  ListBlock,
  ListItemBlock,
  MentionInline,
  ParagraphBlock,
  TableCell,
} from './block-types.ts';
import { getDocumentBody } from './body.ts';
import { isUuid, readInlines } from './read-inlines.ts';

export type * from './block-types.ts';

/** Bounds the recursion; a client can store elements of any depth. */
const MAX_BLOCK_DEPTH = 100;
const MAX_LIST_START = 999_999;

/** The top-level blocks. Any client can write the Y.Doc, so unknown or malformed nodes are skipped. */
export function readBlocks(doc: Y.Doc): Block[] {
  return readChildBlocks(getDocumentBody(doc), 0);
}

/** `blocks` and all their descendants, in document order. */
export function flattenBlocks(blocks: Block[]): Block[] {
  return blocks.flatMap(block => [
    block,
    ...flattenBlocks(getChildBlocks(block)),
  ]);
}

export function getChildBlocks(block: Block): Block[] {
  if (block.type === 'table') {
    return block.rows.flat().flatMap(cell => cell.children);
  }
  return 'children' in block ? block.children : [];
}

type MentionFormatter = (mention: MentionInline) => string;

/** The text of `block` and its descendants, one line each. A mention is empty without `formatMention`. */
export function getBlockText(
  block: Block,
  formatMention: MentionFormatter = () => '',
): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return getInlineText(block.inlines, formatMention);
    case 'codeBlock':
      return block.text;
    case 'image':
      return block.alt;
    default:
      return getChildBlocks(block)
        .map(child => getBlockText(child, formatMention))
        .join('\n');
  }
}

export function getInlineText(
  inlines: Inline[],
  formatMention: MentionFormatter = () => '',
): string {
  return inlines
    .map(inline => {
      if (inline.type === 'mention') {
        return formatMention(inline);
      }
      return inline.type === 'text' ? inline.text : '\n';
    })
    .join('');
}

/** Each mention with the id of the paragraph or heading that holds it. */
export function listMentions(
  blocks: Block[],
): (MentionInline & { blockId: string })[] {
  return flattenBlocks(blocks).flatMap(block =>
    'inlines' in block
      ? block.inlines
          .filter(inline => inline.type === 'mention')
          .map(mention => ({ ...mention, blockId: block.id }))
      : [],
  );
}

/** An element without an `id` attribute is named after its Yjs id, which is as stable. */
export function getBlockId(element: Y.XmlElement): string {
  const id = readString(element, 'id');
  if (id) {
    return id;
  }
  const { type } = Y.createRelativePositionFromTypeIndex(
    element,
    element.length,
  );
  return `${type?.client}-${type?.clock}`;
}

export function readBlock(element: Y.XmlElement, depth = 0): Block | undefined {
  const id = getBlockId(element);
  const type = element.nodeName;
  switch (type) {
    case 'paragraph':
      return { type, id, inlines: readInlines(element) };
    case 'heading': {
      const level = readInteger(element, 'level') ?? 1;
      return {
        type,
        id,
        level: level === 1 || level === 2 ? level : 3,
        inlines: readInlines(element),
      };
    }
    case 'codeBlock':
      return {
        type,
        id,
        language: readString(element, 'language') || null,
        text: getInlineText(readInlines(element)),
      };
    case 'horizontalRule':
      return { type, id };
    case 'blockquote':
      return { type, id, children: readChildBlocks(element, depth + 1) };
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return readList(element, type, depth + 1);
    case 'table':
      return readTable(element, depth + 1);
    case 'image': {
      const fileId = element.getAttribute('fileId');
      return isUuid(fileId)
        ? {
            type,
            id,
            fileId,
            alt: readString(element, 'alt'),
            width: readInteger(element, 'width') || null,
            height: readInteger(element, 'height') || null,
          }
        : undefined;
    }
    case 'sheetRange':
      return readSheetRange(element);
    default:
      return undefined;
  }
}

function readChildBlocks(parent: Y.XmlFragment, depth: number): Block[] {
  return depth > MAX_BLOCK_DEPTH
    ? []
    : listElements(parent).flatMap(element => readBlock(element, depth) ?? []);
}

function readList(
  element: Y.XmlElement,
  type: ListBlock['type'],
  depth: number,
): ListBlock | undefined {
  const isTaskList = type === 'taskList';
  const children = listElements(element).map((item): ListItemBlock => ({
    type: isTaskList ? 'taskItem' : 'listItem',
    id: getBlockId(item),
    isChecked: isTaskList && Boolean(item.getAttribute('checked')),
    children: readChildBlocks(item, depth),
  }));
  const start =
    type === 'orderedList'
      ? Math.min(readInteger(element, 'start') ?? 1, MAX_LIST_START)
      : 1;
  return children.length > 0
    ? { type, id: getBlockId(element), start, children }
    : undefined;
}

function readTable(element: Y.XmlElement, depth: number): Block | undefined {
  const rows = listElements(element).map(row =>
    listElements(row).map(cell => readCell(cell, depth)),
  );
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, row.length),
    0,
  );
  // Concurrent row and column insertions leave rows of different lengths.
  for (const row of rows) {
    while (row.length < columnCount) {
      row.push({
        isHeader: row[0]?.isHeader ?? false,
        align: null,
        children: [],
      });
    }
  }
  return columnCount > 0
    ? { type: 'table', id: getBlockId(element), rows }
    : undefined;
}

function readCell(cell: Y.XmlElement, depth: number): TableCell {
  const align = cell.getAttribute('align');
  return {
    isHeader: cell.nodeName === 'tableHeader',
    align:
      align === 'left' || align === 'center' || align === 'right'
        ? align
        : null,
    children: flattenBlocks(readChildBlocks(cell, depth)).flatMap(
      convertToParagraphs,
    ),
  };
}

function convertToParagraphs(block: Block): ParagraphBlock[] {
  if (block.type === 'codeBlock' && block.text) {
    return [
      {
        type: 'paragraph',
        id: block.id,
        inlines: [{ type: 'text', text: block.text, marks: { code: true } }],
      },
    ];
  }
  return 'inlines' in block
    ? [{ type: 'paragraph', id: block.id, inlines: block.inlines }]
    : [];
}

function readSheetRange(element: Y.XmlElement): Block | undefined {
  const itemId = element.getAttribute('itemId');
  if (!isUuid(itemId)) {
    return undefined;
  }
  return {
    type: 'sheetRange',
    id: getBlockId(element),
    itemId,
    tabId: readString(element, 'tabId'),
    startRowId: readString(element, 'startRowId'),
    startColumnId: readString(element, 'startColumnId'),
    endRowId: readString(element, 'endRowId'),
    endColumnId: readString(element, 'endColumnId'),
  };
}

export function listElements(parent: Y.XmlFragment): Y.XmlElement[] {
  return parent.toArray().filter(child => child instanceof Y.XmlElement);
}

function readString(element: Y.XmlElement, name: string): string {
  const value: unknown = element.getAttribute(name);
  return typeof value === 'string' ? sanitizeText(value) : '';
}

function readInteger(element: Y.XmlElement, name: string): number | undefined {
  const value: unknown = element.getAttribute(name);
  const integer =
    typeof value === 'string' ? Number.parseInt(value, 10) : value;
  return typeof integer === 'number' &&
    Number.isSafeInteger(integer) &&
    integer >= 0
    ? integer
    : undefined;
}

import { FORMER_MEMBER_NAME } from '../participant-names.ts';
import type {
  Block,
  Inline,
  ListBlock,
  SheetRangeBlock,
  TableCell,
} from './blocks.ts';
import type {
  RenderedBlock,
  RenderedMarker,
  RenderedSpan,
  RenderedTableCell,
} from './rendered-blocks.ts';

export interface LiveRange {
  sheetTitle: string;
  /** Undefined when the range's tab, rows or columns were deleted. */
  rows: RenderedTableCell[][] | undefined;
}

/** What the viewer may know about the people and items that a document refers to. */
export interface References {
  namesById: Map<string, string>;
  rangesByKey: Map<string, LiveRange>;
}

interface BlockLayout {
  listDepth: number;
  isQuoted: boolean;
}

export function getRangeKey({
  itemId,
  tabId,
  startRowId,
  startColumnId,
  endRowId,
  endColumnId,
}: SheetRangeBlock): string {
  return JSON.stringify([
    itemId,
    tabId,
    startRowId,
    startColumnId,
    endRowId,
    endColumnId,
  ]);
}

export function renderBlocks(
  blocks: Block[],
  references: References,
  layout: BlockLayout = { listDepth: 0, isQuoted: false },
): RenderedBlock[] {
  return blocks.flatMap(block => renderBlock(block, references, layout));
}

function renderBlock(
  block: Block,
  references: References,
  layout: BlockLayout,
): RenderedBlock[] {
  const base = { id: block.id, ...layout };
  switch (block.type) {
    case 'paragraph':
    case 'heading': {
      const style =
        block.type === 'heading'
          ? (`heading${block.level}` as const)
          : 'paragraph';
      return [
        {
          ...base,
          type: 'text',
          style,
          spans: renderInlines(block.inlines, references),
        },
      ];
    }
    case 'codeBlock':
      return [
        { ...base, type: 'text', style: 'code', spans: [{ text: block.text }] },
      ];
    case 'blockquote':
      return renderBlocks(block.children, references, {
        ...layout,
        isQuoted: true,
      });
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return block.children.flatMap((listItem, itemIndex) =>
        renderBlock(listItem, references, layout).map((child, childIndex) =>
          childIndex === 0
            ? { ...child, marker: getMarker(block, itemIndex) }
            : child,
        ),
      );
    case 'listItem':
    case 'taskItem':
      return renderBlocks(block.children, references, {
        ...layout,
        listDepth: layout.listDepth + 1,
      });
    case 'horizontalRule':
      return [{ ...base, type: 'divider' }];
    case 'image':
      return [{ ...block, ...layout }];
    case 'table':
      return [
        {
          ...base,
          type: 'table',
          rows: block.rows.map(row =>
            row.map(cell => renderTableCell(cell, references)),
          ),
        },
      ];
    case 'sheetRange': {
      const range = references.rangesByKey.get(getRangeKey(block));
      return [
        range?.rows
          ? {
              ...base,
              type: 'table',
              sheetTitle: range.sheetTitle,
              rows: range.rows,
            }
          : {
              ...base,
              type: 'unavailable',
              reason: range ? 'removed' : 'no_access',
            },
      ];
    }
  }
}

function getMarker(
  { type, start, children }: ListBlock,
  itemIndex: number,
): RenderedMarker {
  if (type === 'taskList') {
    return { type: 'checkbox', isChecked: children[itemIndex].isChecked };
  }
  return type === 'orderedList'
    ? { type: 'number', number: start + itemIndex }
    : { type: 'bullet' };
}

function renderTableCell(
  { isHeader, align, children }: TableCell,
  references: References,
): RenderedTableCell {
  const inlines = children.flatMap((paragraph, index): Inline[] =>
    index === 0
      ? paragraph.inlines
      : [{ type: 'hardBreak' }, ...paragraph.inlines],
  );
  return {
    id: children[0]?.id ?? '',
    isHeader,
    align: align ?? 'left',
    spans: renderInlines(inlines, references),
  };
}

function renderInlines(
  inlines: Inline[],
  { namesById }: References,
): RenderedSpan[] {
  return inlines.map(inline => {
    if (inline.type !== 'mention') {
      return inline.type === 'text'
        ? { text: inline.text, ...inline.marks }
        : { text: '\n' };
    }
    const name = namesById.get(inline.targetId);
    return {
      isMention: true,
      text:
        inline.kind === 'item'
          ? (name ?? 'No access')
          : `@${name ?? FORMER_MEMBER_NAME}`,
    };
  });
}

import type {
  Block,
  ImageBlock,
  ListBlock,
  ListItemBlock,
  TableBlock,
} from '../block-types.ts';
import { formatImageAddress, formatRangeAddress } from './addresses.ts';
import {
  createFence,
  escapeText,
  serializeInlines,
} from './serialize-inlines.ts';

const EMPTY_PARAGRAPH = '<p></p>';
const ALIGNMENT_RULES = { left: ':--', center: ':-:', right: '--:' };

/** Returns what follows `![alt]`: an address in parentheses, or a label in brackets. */
type ImageTargetFormatter = (image: ImageBlock) => string;

/** GitHub-flavoured Markdown that `parseMarkdown` reads back as the same blocks, apart from ids. */
export function serializeMarkdown(
  blocks: Block[],
  formatImageTarget: ImageTargetFormatter = image =>
    `(${formatImageAddress(image)})`,
): string {
  const markdown = serializeBlocks(blocks, formatImageTarget).join('\n\n');
  return markdown === EMPTY_PARAGRAPH ? '' : markdown;
}

/** Neighbouring lists alternate their markers, because Markdown would join them otherwise. */
function serializeBlocks(
  blocks: Block[],
  formatImageTarget: ImageTargetFormatter,
): string[] {
  let usesAlternateMarker = false;
  return blocks.map((block, index) => {
    const previous = blocks[index - 1];
    usesAlternateMarker =
      isList(previous) &&
      (previous.type === 'orderedList') === (block.type === 'orderedList') &&
      !usesAlternateMarker;
    return isList(block)
      ? serializeList(block, usesAlternateMarker, formatImageTarget)
      : serializeBlock(block, formatImageTarget);
  });
}

function serializeBlock(
  block: Exclude<Block, ListBlock>,
  formatImageTarget: ImageTargetFormatter,
): string {
  switch (block.type) {
    case 'paragraph':
      return serializeInlines(block.inlines) || EMPTY_PARAGRAPH;
    case 'heading':
      return `${'#'.repeat(block.level)} ${serializeInlines(block.inlines).replace(/(\s)(#+)$/, '$1\\$2')}`;
    case 'codeBlock': {
      const fence = createFence(block.text, 3);
      return `${fence}${block.language?.replace(/[\s`]/g, '') ?? ''}\n${block.text}\n${fence}`;
    }
    case 'blockquote':
      return prefixLines(
        serializeMarkdown(block.children, formatImageTarget),
        '> ',
        '> ',
      );
    case 'horizontalRule':
      return '---';
    case 'image':
      return `![${escapeText(block.alt)}]${formatImageTarget(block)}`;
    case 'sheetRange':
      return `[Live table](${formatRangeAddress(block)})`;
    case 'table':
      return serializeTable(block);
    case 'listItem':
    case 'taskItem':
      return serializeItemContent(block, formatImageTarget);
  }
}

function serializeList(
  { type, start, children }: ListBlock,
  usesAlternateMarker: boolean,
  formatImageTarget: ImageTargetFormatter,
): string {
  const [bullet, delimiter] = usesAlternateMarker ? '*)' : '-.';
  return children
    .map((item, index) => {
      const marker =
        type === 'orderedList' ? `${start + index}${delimiter} ` : `${bullet} `;
      const checkbox =
        type === 'taskList' ? `[${item.isChecked ? 'x' : ' '}] ` : '';
      return prefixLines(
        checkbox + serializeItemContent(item, formatImageTarget),
        marker,
        ' '.repeat(marker.length),
      );
    })
    .join('\n');
}

function serializeItemContent(
  { children }: ListItemBlock,
  formatImageTarget: ImageTargetFormatter,
): string {
  const [first = EMPTY_PARAGRAPH, ...rest] = serializeBlocks(
    children,
    formatImageTarget,
  );
  // Only a list that starts at 1 may follow a paragraph without a blank line.
  const isTight = isList(children[1]) && children[1].start === 1;
  return rest.length > 0
    ? first + (isTight ? '\n' : '\n\n') + rest.join('\n\n')
    : first;
}

function serializeTable({ rows }: TableBlock): string {
  const [header, ...body] = rows.map(row =>
    row.map(cell =>
      cell.children
        .map(paragraph => serializeInlines(paragraph.inlines))
        .join('<p>')
        .replaceAll('|', '\\|'),
    ),
  );
  const rules = rows[0].map(({ align }) =>
    align ? ALIGNMENT_RULES[align] : '---',
  );
  return [header, rules, ...body]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}

function prefixLines(
  text: string,
  firstPrefix: string,
  prefix: string,
): string {
  return text
    .split('\n')
    .map((line, index) => {
      const linePrefix = index === 0 ? firstPrefix : prefix;
      return line ? linePrefix + line : linePrefix.trimEnd();
    })
    .join('\n');
}

function isList(block: Block | undefined): block is ListBlock {
  return block !== undefined && 'start' in block;
}

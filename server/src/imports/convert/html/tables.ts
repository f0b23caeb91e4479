import { randomUUID } from 'node:crypto';
import type {
  Block,
  ParagraphBlock,
  TableCell,
} from '../../../content/document/block-types.ts';
import {
  flattenBlocks,
  getInlineText,
} from '../../../content/document/blocks.ts';
import { isFormula } from '../../../content/formula/input.ts';
import { ImportError } from '../../import-error.ts';
import { createParagraph } from '../parsed-content.ts';
import {
  findElements,
  getAttribute,
  getStyle,
  hasClass,
  type HtmlElement,
  listChildren,
} from './dom.ts';
import type { HtmlContext } from './html-context.ts';
import { createTab, type GridCell } from './table-tab.ts';

const MAX_GRID_CELL_COUNT = 500_000;

/** Returns the table, followed by the images of its cells, which hold text only. */
export function convertTable(
  context: HtmlContext,
  table: HtmlElement,
): Block[] {
  const rowElements = listChildren(table, 'thead', 'tbody', 'tfoot')
    .flatMap(section => listChildren(section, 'tr'))
    .map(row => listChildren(row, 'th', 'td'));
  const [firstRow = []] = rowElements;
  const hasRowNumbers =
    rowElements.some(([first]) => isRowNumber(first)) &&
    rowElements.every(
      ([first]) => isRowNumber(first) || first?.tagName === 'th',
    );
  const hasColumnLetters =
    firstRow.length > 0 && firstRow.every(isColumnLetter);
  const hasTitleRow =
    hasRowNumbers && !hasColumnLetters && !isRowNumber(firstRow[0]);
  const images: Block[] = [];
  const rows = buildGrid(
    context,
    rowElements
      .slice(Number(hasColumnLetters))
      .map(row => row.slice(Number(hasRowNumbers))),
    element => readCell(context, element, images),
  );

  const filledRows = hasColumnLetters ? trimPadding(rows) : rows;
  const columnCount = filledRows.reduce(
    (count, row) => Math.max(count, row.length),
    1,
  );
  requireGridSize(columnCount * filledRows.length);
  const id = randomUUID();
  const hasLinks = rows
    .flat()
    .some(cell =>
      cell.children.some(({ inlines }) =>
        inlines.some(inline => inline.type === 'text' && inline.marks.href),
      ),
    );
  context.tables.push({
    tab: {
      ...createTab(filledRows, hasTitleRow),
      name: getAttribute(table, 'title') ?? '',
      tableBlockId: id,
    },
    hasColumnLetters,
    tabNotes: hasLinks ? ['Links in sheet cells became plain text.'] : [],
  });
  if (images.length > 0) {
    context.content.notes.add(
      'Images in table cells were placed below their table.',
    );
  }
  const blockRows = (filledRows.length > 0 ? filledRows : [[]]).map(row =>
    Array.from({ length: columnCount }, (_, index): TableCell => {
      const { isHeader, align, children } = row.at(index) ?? createEmptyCell();
      return { isHeader, align, children };
    }),
  );
  const captions = listChildren(table, 'caption').flatMap(caption =>
    context.convertContent(caption, {}),
  );
  return [...captions, { type: 'table', id, rows: blockRows }, ...images];
}

function isRowNumber(cell: HtmlElement | undefined): boolean {
  return (
    cell?.tagName === 'td' &&
    !getAttribute(cell, 'id') &&
    getAttribute(cell, 'style') === 'background-color:#f0f0f0'
  );
}

function isColumnLetter(cell: HtmlElement): boolean {
  return cell.tagName === 'th' && hasClass(cell, 'empty');
}

function createEmptyCell(): GridCell {
  return { isHeader: false, align: null, children: [], text: '' };
}

function requireGridSize(cellCount: number): void {
  if (cellCount > MAX_GRID_CELL_COUNT) {
    throw new ImportError(
      `A table has more than ${MAX_GRID_CELL_COUNT.toLocaleString('en-US')} cells.`,
    );
  }
}

/** A merged cell leaves empty cells in the rest of its area. */
function buildGrid(
  context: HtmlContext,
  rowElements: HtmlElement[][],
  convertCell: (element: HtmlElement) => GridCell,
): GridCell[][] {
  const rows = rowElements.map((): (GridCell | undefined)[] => []);
  let cellCount = 0;
  rowElements.forEach((elements, rowIndex) => {
    let columnIndex = 0;
    for (const element of elements) {
      while (rows[rowIndex][columnIndex]) {
        columnIndex++;
      }
      const [rowSpan, columnSpan] = ['rowspan', 'colspan'].map(name =>
        Math.max(1, parseInt(getAttribute(element, name) ?? '', 10) || 1),
      );
      const coveredRows = rows.slice(rowIndex, rowIndex + rowSpan);
      cellCount += coveredRows.length * columnSpan;
      requireGridSize(cellCount);
      if (rowSpan * columnSpan > 1) {
        context.content.notes.add('Merged cells were split.');
      }
      for (const row of coveredRows) {
        for (let offset = 0; offset < columnSpan; offset++) {
          row[columnIndex + offset] ??= createEmptyCell();
        }
      }
      rows[rowIndex][columnIndex] = convertCell(element);
    }
  });
  return rows.map(row => Array.from(row, cell => cell ?? createEmptyCell()));
}

function readCell(
  context: HtmlContext,
  element: HtmlElement,
  images: Block[],
): GridCell {
  const blocks =
    isColumnLetter(element) && getAttribute(element, 'id')
      ? []
      : flattenBlocks(context.convertContent(element, {}));
  images.push(...blocks.filter(block => block.type === 'image'));
  const children = blocks.flatMap((block): ParagraphBlock[] => {
    if (block.type === 'codeBlock') {
      return block.text.split('\n').map(line => createParagraph(line));
    }
    return 'inlines' in block
      ? [{ type: 'paragraph', id: block.id, inlines: block.inlines }]
      : [];
  });
  const [formulaElement = element] = findElements(
    element,
    child => getAttribute(child, 'formula') !== undefined,
  );
  const formula = getAttribute(formulaElement, 'formula');
  return {
    isHeader: element.tagName === 'th',
    align:
      (['center', 'right'] as const).find(
        align => align === getStyle(element, 'text-align'),
      ) ?? null,
    children,
    sourceId: getAttribute(element, 'id'),
    formula: formula && isFormula(formula) ? formula : undefined,
    text: children.map(({ inlines }) => getInlineText(inlines)).join('\n'),
  };
}

/** Leading empty rows and columns stay, because formulas count them. */
function trimPadding(rows: GridCell[][]): GridCell[][] {
  const trimmedRows = rows.map(row =>
    row.slice(0, row.findLastIndex(cell => cell.text || cell.formula) + 1),
  );
  return trimmedRows.slice(
    0,
    trimmedRows.findLastIndex(row => row.length > 0) + 1,
  );
}

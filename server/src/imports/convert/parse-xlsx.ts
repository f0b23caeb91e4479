import { buffer } from 'node:stream/consumers';
import ExcelJS from '@protobi/exceljs';
import { ZipFile } from 'yazl';
import { formatCellName } from '../../content/formula/address.ts';
import { parseNumberText } from '../../content/formula/input.ts';
import { MAX_TAB_COUNT } from '../../content/limits.ts';
import { convertCharactersToPoints } from '../../content/sheet/column-widths.ts';
import type { ImportedCell } from '../../content/sheet/import-tabs.ts';
import { assertWithinLimit } from '../../content/sheet/sheet-edit-error.ts';
import { DAMAGED_FILE_MESSAGE, ImportError } from '../import-error.ts';
import { convertTextToRaw } from './cell-text.ts';
import {
  listLossNotes,
  type LossRule,
  type PackageParts,
  readPackageParts,
} from './office-package.ts';
import {
  createParsedContent,
  type ParsedContent,
  type ParsedTab,
} from './parsed-content.ts';
import { readCell } from './xlsx-cells.ts';
import { type CellNote, readCellNotes } from './xlsx-notes.ts';

/** Shown for a formula that Sheaf cannot evaluate when the file stores no results, as Quip's export. */
const MISSING_VALUE = '#N/A';
/** The library would read the date 2027-01-31 as the number 2027. */
const ISO_DATE_CELL = /<(\w+:)?c [^<>]*\bt="d"/;
const WORKSHEET_PART = /^xl\/worksheets\/[^/]+\.xml$/;
const CELL_DATA_PART =
  /^(docProps\/core\.xml|xl\/(workbook|sharedStrings|styles|worksheets\/[^/]+)\.xml|xl\/_rels\/workbook\.xml\.rels)$/;
/** These refer to other parts, or the library expands them cell by cell. It would also drop the values under a merge. */
const IGNORED_NODES = [
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'hyperlinks',
  'mergeCells',
  'picture',
  'tableParts',
];

const LOSS_RULES: LossRule[] = [
  { partName: /^xl\/charts\//, note: 'Charts weren’t kept.' },
  { partName: /^xl\/media\//, note: 'Pictures weren’t kept.' },
  { partName: /^xl\/pivotTables\//, note: 'Pivot tables became plain values.' },
  {
    partName: /^xl\/drawings\//,
    content: /<(\w+:)?sp[ >]/,
    note: 'Text boxes and shapes weren’t kept.',
  },
  {
    partName: WORKSHEET_PART,
    content: /<(\w+:)?mergeCell /,
    note: 'Merged cells were split.',
  },
  {
    partName: WORKSHEET_PART,
    content: /<(\w+:)?hyperlink /,
    note: 'Links in sheet cells became plain text.',
  },
  {
    partName: WORKSHEET_PART,
    content: /<(\w+:)?(row|col) [^<>]*\bhidden="(1|true)"/,
    note: 'Hidden rows and columns are now visible.',
  },
  {
    partName: WORKSHEET_PART,
    content: /<(\w+:)?(dataValidation|cfRule) /,
    note: 'Drop-down lists, input rules and conditional formats weren’t kept.',
  },
];

export async function parseXlsx(bytes: Buffer): Promise<ParsedContent> {
  const parts = await readPackageParts(bytes);
  if ([...parts.values()].some(xml => ISO_DATE_CELL.test(xml))) {
    throw new ImportError(
      'The file stores dates in the Strict Open XML way. Save it again as an ordinary Excel workbook (.xlsx).',
    );
  }
  const content = createParsedContent('sheet');
  content.notes = new Set(listLossNotes(parts, LOSS_RULES));
  const workbook = await loadWorkbook(parts);
  if (workbook.worksheets.length === 0) {
    throw new ImportError(DAMAGED_FILE_MESSAGE);
  }
  assertWithinLimit(
    workbook.worksheets.length <= MAX_TAB_COUNT,
    'MAX_TAB_COUNT',
  );
  content.exactTitle = workbook.title;
  content.tabs = workbook.worksheets.map(worksheet => ({
    ...readWorksheet(worksheet, content.notes),
    anchorPositions: addComments(content, readCellNotes(parts, worksheet.name)),
  }));
  noteTextNumbers(content);
  // The library reads an empty result and a missing one alike.
  const formulaCells = content.tabs
    .flatMap(tab => tab.cells)
    .filter(cell => cell.cachedValue !== undefined);
  if (formulaCells.every(cell => cell.cachedValue === '')) {
    for (const cell of formulaCells) {
      cell.cachedValue = MISSING_VALUE;
    }
  } else {
    content.tabs = content.tabs.map(tab => ({ ...tab, hasExactResults: true }));
  }
  return content;
}

/** The library gets only the parts with cells, because it fails on other parts as several programs write them. */
async function loadWorkbook(parts: PackageParts): Promise<ExcelJS.Workbook> {
  const zip = new ZipFile();
  for (const [name, xml] of parts) {
    if (CELL_DATA_PART.test(name)) {
      zip.addBuffer(Buffer.from(xml), name, { compress: false });
    }
  }
  zip.end();
  return new ExcelJS.Workbook().xlsx.load(
    new Uint8Array(await buffer(zip.outputStream)).buffer,
    { ignoreNodes: IGNORED_NODES },
  );
}

/** Returns the positions of the comments by their anchor ids. */
function addComments(
  { messages }: ParsedContent,
  cellNotes: CellNote[],
): ParsedTab['anchorPositions'] {
  const anchorPositions: ParsedTab['anchorPositions'] = new Map();
  for (const { position, authorName, text } of cellNotes) {
    const anchorId = `note-${messages.length}`;
    messages.push({
      authorName,
      text,
      createdAt: new Date(),
      anchorIds: [anchorId],
    });
    if (position) {
      anchorPositions.set(anchorId, position);
    }
  }
  return anchorPositions;
}

function readWorksheet(
  worksheet: ExcelJS.Worksheet,
  notes: Set<string>,
): ParsedTab {
  const cells: ImportedCell[] = [];
  const columnWidths = new Map<number, number>();
  worksheet.eachRow((row, rowNumber) =>
    row.eachCell((cell, columnNumber) => {
      const columnIndex = columnNumber - 1;
      cells.push({ rowIndex: rowNumber - 1, columnIndex, ...readCell(cell) });
      const { width } = worksheet.getColumn(columnNumber);
      if (width) {
        columnWidths.set(columnIndex, convertCharactersToPoints(width));
      }
      if (hasUnsupportedStyle(cell)) {
        notes.add('Cell colors, fonts and borders weren’t kept.');
      }
    }),
  );
  if (worksheet.state !== 'visible') {
    notes.add('Hidden tabs are now visible.');
  }
  return { name: worksheet.name, cells, columnWidths };
}

/** They stay text, as in Excel. A code such as `007` is not reported. */
function noteTextNumbers({ tabs, notes }: ParsedContent): void {
  const isTextNumber = ({ raw }: ImportedCell) =>
    raw.startsWith("'") &&
    parseNumberText(convertTextToRaw(raw.slice(1))) !== null;
  const [cellName] = tabs.flatMap(({ name, cells }) => {
    const cell = cells.find(isTextNumber);
    return cell ? `${name}!${formatCellName(cell)}` : [];
  });
  if (cellName) {
    notes.add(
      `The file stores some numbers or dates as text, such as ${cellName}, so totals leave them out.`,
    );
  }
}

function hasUnsupportedStyle({ font, fill }: ExcelJS.Cell): boolean {
  return (
    font?.italic === true ||
    (fill !== undefined &&
      !(fill.type === 'pattern' && fill.pattern === 'none'))
  );
}

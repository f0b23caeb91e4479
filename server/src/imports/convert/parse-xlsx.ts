import ExcelJS from '@protobi/exceljs';
import {
  convertValueToRaw,
  isUsableNumberFormat,
} from '../../content/formula/input.ts';
import { convertCharactersToPoints } from '../../content/sheet/column-widths.ts';
import type { ImportedCell } from '../../content/sheet/import-tabs.ts';
import { DAMAGED_FILE_MESSAGE, ImportError } from '../import-error.ts';
import { listPackageParts, listPartNotes } from './office-package.ts';
import {
  createParsedContent,
  type ParsedContent,
  type ParsedTab,
} from './parsed-content.ts';

const MS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;
/** Shown for a formula that Sheaf cannot evaluate when the file stores no results, as Quip's export. */
const MISSING_VALUE = '#N/A';
/** Strings, which stay, or the prefix that Excel gives its newer functions. */
const FUNCTION_PREFIX = /("[^"]*")|_xl(?:fn|ws)\./g;
/** The library expands these ranges cell by cell, and they often cover whole columns. */
const IGNORED_NODES = [
  'dataValidations',
  'conditionalFormatting',
  'drawing',
  'picture',
  'tableParts',
];

const NOTES_BY_PART: [RegExp, string][] = [
  [/^xl\/charts\//, 'Charts weren’t kept.'],
  [/^xl\/media\//, 'Pictures weren’t kept.'],
  [/^xl\/pivotTables\//, 'Pivot tables became plain values.'],
];

export async function parseXlsx(bytes: Buffer): Promise<ParsedContent> {
  const content = createParsedContent('sheet');
  content.notes = new Set(
    listPartNotes(await listPackageParts(bytes), NOTES_BY_PART),
  );
  const workbook = await new ExcelJS.Workbook().xlsx.load(
    new Uint8Array(bytes).buffer,
    { ignoreNodes: IGNORED_NODES },
  );
  if (workbook.worksheets.length === 0) {
    throw new ImportError(DAMAGED_FILE_MESSAGE);
  }
  content.exactTitle = workbook.title;
  content.tabs = workbook.worksheets.map(worksheet =>
    readWorksheet(worksheet, content),
  );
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

function readWorksheet(
  worksheet: ExcelJS.Worksheet,
  { notes, messages }: ParsedContent,
): ParsedTab {
  const tab = {
    name: worksheet.name,
    cells: new Array<ImportedCell>(),
    columnWidths: new Map<number, number>(),
    anchorPositions: new Map<string, ImportedCell>(),
  };
  worksheet.eachRow((row, rowNumber) =>
    row.eachCell((source, columnNumber) => {
      noteLosses(notes, source);
      if (source.type === ExcelJS.ValueType.Merge) {
        return;
      }
      const cell = {
        rowIndex: rowNumber - 1,
        columnIndex: columnNumber - 1,
        ...readCell(source),
      };
      tab.cells.push(cell);
      const { width } = worksheet.getColumn(columnNumber);
      if (width) {
        tab.columnWidths.set(
          cell.columnIndex,
          convertCharactersToPoints(width),
        );
      }
      if (source.note) {
        const anchorId = `${worksheet.id}!${source.address}`;
        const text =
          typeof source.note === 'string'
            ? source.note
            : (source.note.texts ?? []).map(run => run.text).join('');
        tab.anchorPositions.set(anchorId, cell);
        messages.push({
          authorName: 'Excel note',
          text,
          createdAt: new Date(),
          anchorIds: [anchorId],
        });
      }
    }),
  );
  if (worksheet.state !== 'visible') {
    notes.add('Hidden tabs are now visible.');
  }
  return tab;
}

function readCell(
  cell: ExcelJS.Cell,
): Omit<ImportedCell, 'rowIndex' | 'columnIndex'> {
  const format = {
    isBold: cell.font?.bold === true,
    numberFormat: readNumberFormat(cell.numFmt),
  };
  if (cell.type === ExcelJS.ValueType.Formula && cell.formula) {
    return {
      ...format,
      raw: `=${cell.formula.replace(FUNCTION_PREFIX, '$1')}`,
      cachedValue: readValue(cell.result) ?? '',
    };
  }
  const value = readValue(cell.value) ?? null;
  return {
    ...format,
    raw:
      cell.type === ExcelJS.ValueType.Error
        ? String(value)
        : convertValueToRaw(value),
  };
}

function readValue(
  value: ExcelJS.CellValue,
): number | string | boolean | undefined {
  if (value instanceof Date) {
    return Number.isNaN(value.getTime())
      ? undefined
      : value.getTime() / MS_PER_DAY + UNIX_EPOCH_SERIAL;
  }
  if (typeof value !== 'object' || value === null) {
    return value ?? undefined;
  }
  if ('richText' in value) {
    return value.richText.map(run => run.text).join('');
  }
  if ('error' in value) {
    return value.error;
  }
  return readValue('hyperlink' in value ? value.text : value.result);
}

function readNumberFormat(pattern: string | undefined): string | null {
  // The library's name for Excel's built-in short date, which follows the reader's locale.
  if (pattern === 'mm-dd-yy') {
    return 'm/d/yyyy';
  }
  return pattern &&
    pattern !== 'General' &&
    pattern !== '@' &&
    isUsableNumberFormat(pattern)
    ? pattern
    : null;
}

function noteLosses(notes: Set<string>, cell: ExcelJS.Cell): void {
  if (cell.isMerged) {
    notes.add('Merged cells were split.');
  }
  if (cell.isHyperlink) {
    notes.add('Links in sheet cells became plain text.');
  }
  if (
    cell.font?.italic ||
    (cell.fill &&
      !(cell.fill.type === 'pattern' && cell.fill.pattern === 'none'))
  ) {
    notes.add('Cell colors, fonts and borders weren’t kept.');
  }
}

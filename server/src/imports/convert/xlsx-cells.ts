import ExcelJS from '@protobi/exceljs';
import { getFormatInfo } from 'numfmt';
import {
  SECONDS_PER_DAY,
  UNIX_EPOCH_SERIAL,
} from '../../content/formula/functions/calendar.ts';
import {
  convertValueToRaw,
  isUsableNumberFormat,
} from '../../content/formula/input.ts';
import type { ImportedCell } from '../../content/sheet/import-tabs.ts';

const MS_PER_DAY = SECONDS_PER_DAY * 1000;
/** The serial number at which the date system of old Mac files starts. */
const EPOCH_1904_SERIAL = 1462;
/** Strings, which stay, or the prefix that Excel gives its newer functions. */
const FUNCTION_PREFIX = /("[^"]*")|_xl(?:fn|ws)\./g;

export function readCell(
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
      cachedValue: readValue(cell, cell.result) ?? '',
      hasSeveralResults: isSpilledFormula(cell.value),
    };
  }
  const value = readValue(cell, cell.value) ?? null;
  return {
    ...format,
    raw:
      cell.type === ExcelJS.ValueType.Error
        ? String(value)
        : convertValueToRaw(value),
  };
}

function isSpilledFormula(value: ExcelJS.CellValue): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    'shareType' in value &&
    value.shareType === 'array' &&
    'ref' in value &&
    String(value.ref).includes(':')
  );
}

function readValue(
  cell: ExcelJS.Cell,
  value: ExcelJS.CellValue,
): number | string | boolean | undefined {
  if (value instanceof Date) {
    return Number.isNaN(value.getTime()) ? undefined : readSerial(cell, value);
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
  return readValue(cell, 'hyperlink' in value ? value.text : value.result);
}

/** The library turns times and durations into dates too, counted from the workbook's epoch. */
function readSerial({ workbook, numFmt }: ExcelJS.Cell, date: Date): number {
  const isTimeFrom1904 =
    workbook.properties.date1904 &&
    isUsableNumberFormat(numFmt) &&
    getFormatInfo(numFmt).type === 'time';
  const epochSerial =
    UNIX_EPOCH_SERIAL - (isTimeFrom1904 ? EPOCH_1904_SERIAL : 0);
  // Dividing last keeps 9:30 equal to a typed 9:30.
  return (date.getTime() + epochSerial * MS_PER_DAY) / MS_PER_DAY;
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

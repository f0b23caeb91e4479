import { format, isDateFormat } from 'numfmt';
import Papa from 'papaparse';
import { roundToSignificantDigits } from '../../content/formula/coercion.ts';
import { getCalculatedSheet } from '../../content/sheet/calculated-sheet.ts';
import {
  getDisplayFormat,
  type SheetCell,
} from '../../content/sheet/sheet-cell.ts';
import { createDocFromState } from '../../content/yjs-state.ts';
import { defineWorkerTask } from '../../workers/worker-task.ts';

/** CSV spells out every blank field, so one distant cell could otherwise make gigabytes of commas. */
export const MAX_CSV_FIELD_COUNT = 5_000_000;
/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's own pattern misses text of several lines, and text after leading spaces. */
const FORMULA_START = /^(?:\s*[=+\-@]|[\t\r])/;

type CsvResult = { csv: string } | { failure: 'tab_not_found' | 'too_large' };

/** The values of one tab; the default is the first. */
export function writeCsv({
  state,
  tabId,
}: {
  state: Uint8Array;
  tabId?: string;
}): CsvResult {
  const sheet = getCalculatedSheet(createDocFromState(state));
  const tab =
    tabId === undefined
      ? sheet.model.listTabs()[0]
      : sheet.model.findTab(tabId);
  if (!tab) {
    return { failure: 'tab_not_found' };
  }
  const { rowCount, columnCount } = sheet.getUsedSize(tab.id);
  if (rowCount * columnCount > MAX_CSV_FIELD_COUNT) {
    return { failure: 'too_large' };
  }
  const rows = Array.from({ length: rowCount }, () =>
    Array<string | number>(columnCount).fill(''),
  );
  for (const address of sheet.listFilledCells(tab.id)) {
    rows[address.rowIndex][address.columnIndex] = convertToField(
      sheet.getCell(address),
    );
  }
  return {
    csv:
      BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START }),
  };
}

export const writeCsvTask = defineWorkerTask(import.meta.url, writeCsv);

/** A number keeps all its digits instead of its format, and a date or time is written as in ISO 8601. */
function convertToField(cell: SheetCell): string | number {
  const { value } = cell;
  if (typeof value !== 'number') {
    return cell.text;
  }
  const numberFormat = getDisplayFormat(cell);
  if (!numberFormat || !isDateFormat(numberFormat) || value < 0) {
    return roundToSignificantDigits(value);
  }
  const datePattern = Number.isInteger(value)
    ? 'yyyy-mm-dd'
    : 'yyyy-mm-dd hh:mm:ss';
  return format(
    value < 1 || /\[[hms]/i.test(numberFormat) ? '[hh]:mm:ss' : datePattern,
    value,
    { throws: false },
  );
}

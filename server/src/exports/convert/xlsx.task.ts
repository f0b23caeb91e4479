import ExcelJS, {
  type Cell,
  type CellValue,
  type Worksheet,
} from '@protobi/exceljs';
import { isFormula } from '../../content/formula/input.ts';
import { groupBy } from '../../content/group-by.ts';
import {
  type CalculatedSheet,
  getCalculatedSheet,
} from '../../content/sheet/calculated-sheet.ts';
import { convertPointsToCharacters } from '../../content/sheet/column-widths.ts';
import { getColumnWidth } from '../../content/sheet/line-edits.ts';
import {
  getDisplayFormat,
  type SheetCell,
} from '../../content/sheet/sheet-cell.ts';
import { sanitizeText } from '../../content/text.ts';
import { UniqueNames } from '../../content/unique-names.ts';
import { createDocFromState } from '../../content/yjs-state.ts';
import { defineWorkerTask } from '../../workers/worker-task.ts';
import { convertToExcelFormula, EXCEL_ERRORS } from './excel-formulas.ts';

const MAX_WORKSHEET_NAME_LENGTH = 31;
const RESERVED_WORKSHEET_NAME = 'History';

export async function writeXlsx({
  title,
  state,
}: {
  title: string;
  state: Uint8Array;
}): Promise<Uint8Array> {
  const sheet = getCalculatedSheet(createDocFromState(state));
  const workbook = new ExcelJS.Workbook();
  workbook.title = title;
  workbook.creator = 'Sheaf';
  const uniqueNames = new UniqueNames([RESERVED_WORKSHEET_NAME]);
  const tabs = sheet.model.listTabs().map(tab => ({
    ...tab,
    worksheet: workbook.addWorksheet(
      uniqueNames.claimName(suffix => createWorksheetName(tab.name, suffix)),
    ),
  }));
  const tabNames = new Map(
    tabs.map(({ name, worksheet }) => [name.toLowerCase(), worksheet.name]),
  );
  const addressesByTabId = groupBy(
    sheet.model.listAllUsedCells(),
    address => address.tabId,
  );
  for (const { id, worksheet } of tabs) {
    setColumnWidths(worksheet, sheet, id);
    for (const address of addressesByTabId.get(id) ?? []) {
      writeCell(
        worksheet.getCell(address.rowIndex + 1, address.columnIndex + 1),
        sheet.getCell(address),
        tabNames,
      );
    }
  }
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

export const writeXlsxTask = defineWorkerTask(import.meta.url, writeXlsx);

function createWorksheetName(tabName: string, suffix: string): string {
  const name = tabName
    .replace(/[*?:\\/[\]\p{Cc}]/gu, ' ')
    .slice(0, MAX_WORKSHEET_NAME_LENGTH - suffix.length);
  return (sanitizeText(name).replace(/^[' ]+|[' ]+$/g, '') || 'Sheet') + suffix;
}

function setColumnWidths(
  worksheet: Worksheet,
  sheet: CalculatedSheet,
  tabId: string,
): void {
  const { columnCount } = sheet.getUsedSize(tabId);
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    worksheet.getColumn(columnIndex + 1).width = convertPointsToCharacters(
      getColumnWidth(sheet.model, tabId, columnIndex),
    );
  }
}

function writeCell(
  target: Cell,
  cell: SheetCell,
  tabNames: Map<string, string>,
): void {
  const numberFormat = getDisplayFormat(cell);
  target.value = convertToCellValue(cell, tabNames);
  if (numberFormat) {
    target.numFmt = numberFormat;
  }
  if (cell.isBold) {
    target.font = { name: 'Calibri', size: 11, bold: true };
  }
}

/** A string is stored with the type of text, so no spreadsheet program evaluates it. */
function convertToCellValue(
  cell: SheetCell,
  tabNames: Map<string, string>,
): CellValue {
  const result = cell.error
    ? { error: EXCEL_ERRORS[cell.error.code] }
    : cell.value;
  const formula = convertToExcelFormula(cell, tabNames);
  if (formula !== null) {
    return { formula, result: result ?? undefined };
  }
  if (isFormula(cell.raw)) {
    return cell.hasImportedValue ? result : cell.raw;
  }
  return result;
}

import { type ImportedTab, importTabs } from '#content/sheet/import-tabs';
import type { DemoWorkspace } from './demoWorkspace';
import { editContent } from './editContent';

const BUDGET_ROWS = [
  ['Item', 'Cost', 'Units', 'Per unit'],
  ['Racking', '17950', '50', '=B2/C2'],
  ['Freight', '10240', '8', '=B3/C3'],
  ['Fit-out', '11300', '4', '=B4/C4'],
  ['Forklifts', '4200', '2', '=B5/C5'],
  ['Signage', '860', '0', '=B6/C6'],
  ['Cleaning', '1350', '3', '=B7/C7'],
  ['Permits', '600', '2', '=B8/C8'],
  ['Total', '=SUM(B2:B8)'],
  ['Budget', '48000'],
  ['Left', '=B10-B9'],
];
const BOLD_ROW_LABELS = ['Item', 'Total'];

const BUDGET_TAB: ImportedTab = {
  name: 'Costs',
  columnWidths: new Map([96, 86, 68, 86].entries()),
  cells: BUDGET_ROWS.flatMap((row, rowIndex) =>
    row.map((raw, columnIndex) => ({
      rowIndex,
      columnIndex,
      raw,
      isBold: BOLD_ROW_LABELS.includes(row[0]),
      numberFormat: rowIndex > 0 && columnIndex > 0 ? '#,##0' : null,
    })),
  ),
};

/** Writes over the socket, as the app does, since the cells route sets no formats or widths. */
export function seedSheets({
  serverUrl,
  jonas,
  items,
}: DemoWorkspace): Promise<void> {
  return editContent(serverUrl, jonas, items.budget.id, doc =>
    importTabs(doc, [BUDGET_TAB]),
  );
}

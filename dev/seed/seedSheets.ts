import { io } from 'socket.io-client';
import { SCHEMA_VERSION } from '#content/protocol';
import { type ImportedTab, importTabs } from '#content/sheet/import-tabs';
import { captureUpdate, createDocFromState } from '#content/yjs-state';
import type { DemoWorkspace } from './demoWorkspace';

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
export async function seedSheets({
  serverUrl,
  jonas,
  items,
}: DemoWorkspace): Promise<void> {
  const itemId = items.budget.id;
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token: jonas.token, schemaVersion: SCHEMA_VERSION },
    forceNew: true,
    ackTimeout: 30_000,
  });
  async function sendEvent(event: string, payload: object) {
    const result = await socket.emitWithAck(event, payload);
    if (result.error) {
      throw new Error(`${event} failed: ${result.error.message}`);
    }
    return result;
  }
  try {
    const joined = await sendEvent('join', { itemId });
    const doc = createDocFromState(Buffer.from(joined.update, 'base64'));
    const update = captureUpdate(doc, () => importTabs(doc, [BUDGET_TAB]));
    await sendEvent('crdt:update', {
      itemId,
      update: Buffer.from(update ?? []).toString('base64'),
    });
  } finally {
    socket.disconnect();
  }
}

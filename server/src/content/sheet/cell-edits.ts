import {
  type CellPosition,
  type CellRange,
  countRangeCells,
  listRangeRows,
} from '../formula/address.ts';
import { completeDate, isFormula } from '../formula/input.ts';
import { MAX_FILLED_CELL_COUNT } from '../limits.ts';
import {
  type CellFormat,
  type CellWrite,
  EMPTY_CONTENT,
  readCellContent,
  writeCells,
} from './cell-content.ts';
import { inferNumberFormat } from './format-inference.ts';
import type { SheetModel } from './sheet-model.ts';

interface CellEntry extends CellPosition {
  raw: string;
}

/** Enters text as a user types it. An empty `raw` clears the cell and its format. */
export function setCells(
  model: SheetModel,
  tabId: string,
  entries: CellEntry[],
): void {
  const writes = entries.flatMap(
    ({ rowIndex, columnIndex, raw }): CellWrite | [] => {
      const position = { rowIndex, columnIndex };
      if (raw === '') {
        return { ...position, ...EMPTY_CONTENT };
      }
      // Confirming an imported formula unchanged must not discard its last value.
      const current = isFormula(raw)
        ? readCellContent(model, tabId, position)
        : null;
      return current?.importedValue !== undefined && current.raw === raw
        ? []
        : { ...position, raw: completeDate(raw) };
    },
  );
  model.edit(() => {
    writeCells(model, tabId, writes);
    for (const { rowIndex, columnIndex, raw = '' } of writes) {
      const key =
        isFormula(raw) && model.getCellKey({ tabId, rowIndex, columnIndex });
      const numberFormat =
        key &&
        !model.numberFormats.has(key) &&
        inferNumberFormat(model, tabId, raw);
      if (numberFormat) {
        model.numberFormats.set(key, numberFormat);
      }
    }
  });
}

/** Clears text and formats. */
export function clearRange(
  model: SheetModel,
  tabId: string,
  range: CellRange,
): void {
  model.edit(() => {
    for (const map of model.cellMaps) {
      model.listKeys(map, tabId, range).forEach(key => map.delete(key));
    }
  });
}

/** In a range of more than MAX_FILLED_CELL_COUNT cells, such as a column, only filled cells are formatted. */
export function formatRange(
  model: SheetModel,
  tabId: string,
  range: CellRange,
  format: Partial<CellFormat>,
): void {
  const positions =
    countRangeCells(range) <= MAX_FILLED_CELL_COUNT
      ? listRangeRows(range).flat()
      : model
          .listKeys(model.cells, tabId, range)
          .flatMap(key => model.findCell(key) ?? []);
  writeCells(
    model,
    tabId,
    positions.map(position => ({ ...position, ...format })),
  );
}

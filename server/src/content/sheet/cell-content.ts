import type * as Y from 'yjs';
import { z } from 'zod';
import type { CellPosition } from '../formula/address.ts';
import { isFormula, isUsableNumberFormat } from '../formula/input.ts';
import { NESTING_ERROR, parseFormula } from '../formula/parser.ts';
import type { Reference } from '../formula/references.ts';
import { replaceReferences, tokenizeFormula } from '../formula/tokenizer.ts';
import { recoverError } from '../formula/values.ts';
import {
  MAX_CELL_TEXT_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_FORMULA_DEPTH,
  MAX_FORMULA_LENGTH,
  MAX_ROW_COUNT,
} from '../limits.ts';
import { countCodePoints, sanitizeText } from '../text.ts';
import { assertWithinLimit } from './sheet-edit-error.ts';
import type { SheetModel } from './sheet-model.ts';
import { decodeRaw, encodeRaw } from './stored-formulas.ts';

interface CellInput {
  /** The text as typed, with A1 references. */
  raw: string;
  /** The last value of an imported formula that the engine cannot evaluate. */
  importedValue?: number | string | boolean;
}

export interface CellFormat {
  isBold: boolean;
  numberFormat: string | null;
}

export type CellContent = CellInput & CellFormat;

/** A field that is undefined stays as it is. */
export type CellWrite = CellPosition & Partial<CellContent>;

export type AddressedCellWrite = CellWrite & { tabId: string };

export const EMPTY_CONTENT: CellContent = {
  raw: '',
  isBold: false,
  numberFormat: null,
};

const importedCellSchema = z.object({
  raw: z.string(),
  importedValue: z.union([z.number(), z.string(), z.boolean()]),
});

/** Reads a value of `model.cells`. A malformed one is an empty cell. */
export function decodeCellInput(
  model: SheetModel,
  tabId: string,
  stored: unknown,
): CellInput {
  if (typeof stored === 'string') {
    return { raw: decodeRaw(model, tabId, stored) };
  }
  return (
    (stored !== undefined && importedCellSchema.safeParse(stored).data) || {
      raw: '',
    }
  );
}

export function readCellContent(
  model: SheetModel,
  tabId: string,
  { rowIndex, columnIndex }: CellPosition,
): CellContent {
  const key = model.getCellKey({ tabId, rowIndex, columnIndex });
  const numberFormat = model.numberFormats.get(key);
  return {
    ...decodeCellInput(model, tabId, model.cells.get(key)),
    isBold: model.boldCells.get(key) === true,
    numberFormat:
      typeof numberFormat === 'string' && isUsableNumberFormat(numberFormat)
        ? numberFormat
        : null,
  };
}

/** The text of `input` with its references replaced. An imported formula that keeps its last value stays as it is. */
export function replaceFormulaReferences(
  { raw, importedValue }: CellInput,
  getReplacement: (reference: Reference) => string | null,
): string {
  return isFormula(raw) && importedValue === undefined
    ? replaceReferences(raw, getReplacement)
    : raw;
}

/** `writeCellsInTabs` for one tab. */
export function writeCells(
  model: SheetModel,
  tabId: string,
  writes: CellWrite[],
): void {
  writeCellsInTabs(
    model,
    writes.map(write => ({ ...write, tabId })),
  );
}

/** Checks every limit, then applies all of `writes` in one transaction. The last write to a cell wins. */
export function writeCellsInTabs(
  model: SheetModel,
  writes: AddressedCellWrite[],
): void {
  new Set(writes.map(write => write.tabId)).forEach(tabId =>
    model.assertTabExists(tabId),
  );
  const writesByKey = new Map<string, AddressedCellWrite>();
  for (const write of writes) {
    assertWriteLimits(write);
    writesByKey.set(model.getCellKey(write), write);
  }
  let addedCount = 0;
  writesByKey.forEach(({ raw }, key) => {
    addedCount +=
      raw === undefined ? 0 : Number(raw !== '') - Number(model.cells.has(key));
  });
  model.reserveCells(addedCount);
  model.edit(() =>
    writesByKey.forEach(
      ({ tabId, raw, importedValue, isBold, numberFormat }, key) => {
        if (raw !== undefined) {
          const text = sanitizeText(raw);
          updateEntry(
            model.cells,
            key,
            importedValue === undefined
              ? encodeRaw(model, tabId, text)
              : { raw: text, importedValue },
          );
        }
        if (isBold !== undefined) {
          updateEntry(model.boldCells, key, isBold);
        }
        if (numberFormat !== undefined) {
          updateEntry(model.numberFormats, key, numberFormat);
        }
      },
    ),
  );
}

/** Defaults are not stored, and an unchanged value is not rewritten over a concurrent edit. */
function updateEntry(map: Y.Map<unknown>, key: string, value: unknown): void {
  if (!value) {
    map.delete(key);
  } else if (map.get(key) !== value) {
    map.set(key, value);
  }
}

function assertWriteLimits({
  rowIndex,
  columnIndex,
  raw = '',
}: CellWrite): void {
  assertWithinLimit(rowIndex < MAX_ROW_COUNT, 'MAX_ROW_COUNT');
  assertWithinLimit(columnIndex < MAX_COLUMN_COUNT, 'MAX_COLUMN_COUNT');
  if (isFormula(raw)) {
    assertWithinLimit(
      countCodePoints(raw) <= MAX_FORMULA_LENGTH,
      'MAX_FORMULA_LENGTH',
    );
    assertWithinLimit(!isNestedTooDeeply(raw), 'MAX_FORMULA_DEPTH');
  } else {
    assertWithinLimit(
      countCodePoints(raw) <= MAX_CELL_TEXT_LENGTH,
      'MAX_CELL_TEXT_LENGTH',
    );
  }
}

export function isNestedTooDeeply(formula: string): boolean {
  if (formula.length <= MAX_FORMULA_DEPTH) {
    return false;
  }
  try {
    parseFormula(tokenizeFormula(formula));
    return false;
  } catch (thrown) {
    return recoverError(thrown) === NESTING_ERROR;
  }
}

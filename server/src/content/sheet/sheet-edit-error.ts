import { type CellRange, countRangeCells } from '../formula/address.ts';
import {
  MAX_CELL_TEXT_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_FILLED_CELL_COUNT,
  MAX_FORMULA_DEPTH,
  MAX_FORMULA_LENGTH,
  MAX_ROW_COUNT,
  MAX_TAB_COUNT,
} from '../limits.ts';

/** A refused edit, which has changed nothing. `message` is text for users. */
export class SheetEditError extends Error {
  /** The name of the exceeded limit, if that is the cause. */
  readonly limitName?: LimitName;

  constructor(message: string, limitName?: LimitName) {
    super(message);
    this.limitName = limitName;
  }
}

const formatLimit = (limit: number) => limit.toLocaleString('en-US');

const LIMIT_MESSAGES = {
  MAX_FILLED_CELL_COUNT: `A sheet can have up to ${formatLimit(MAX_FILLED_CELL_COUNT)} filled cells.`,
  MAX_TAB_COUNT: `A sheet can have up to ${MAX_TAB_COUNT} tabs.`,
  MAX_ROW_COUNT: `A tab can have up to ${formatLimit(MAX_ROW_COUNT)} rows.`,
  MAX_COLUMN_COUNT: `A tab can have up to ${formatLimit(MAX_COLUMN_COUNT)} columns.`,
  MAX_CELL_TEXT_LENGTH: `A cell can hold up to ${formatLimit(MAX_CELL_TEXT_LENGTH)} characters.`,
  MAX_FORMULA_LENGTH: `A formula can be up to ${formatLimit(MAX_FORMULA_LENGTH)} characters long.`,
  MAX_FORMULA_DEPTH: `A formula can be nested up to ${MAX_FORMULA_DEPTH} levels deep.`,
};

type LimitName = keyof typeof LIMIT_MESSAGES;

export function assertWithinLimit(
  isWithinLimit: boolean,
  limitName: LimitName,
): void {
  if (!isWithinLimit) {
    throw new SheetEditError(LIMIT_MESSAGES[limitName], limitName);
  }
}

/** Guards the edits that visit every cell of a range, filled or not. */
export function assertRangeSize(range: CellRange): void {
  if (countRangeCells(range) > MAX_FILLED_CELL_COUNT) {
    throw new SheetEditError(
      `Select up to ${formatLimit(MAX_FILLED_CELL_COUNT)} cells at a time.`,
      'MAX_FILLED_CELL_COUNT',
    );
  }
}

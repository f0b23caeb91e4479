import { getImpliedNumberFormat } from '../formula/input.ts';
import {
  type CellValue,
  ERROR_LABELS,
  type ErrorCode,
  FormulaError,
  type PlainValue,
} from '../formula/values.ts';
import type { CellContent, CellFormat } from './cell-content.ts';
import { formatValue } from './number-formats.ts';

interface CellError {
  code: ErrorCode;
  label: string;
  explanation: string;
}

/** A cell as it is shown. */
export interface SheetCell extends CellFormat {
  /** The text of the formula bar. */
  raw: string;
  /** Null when the cell is blank or in error. A date is its serial number. */
  value: PlainValue;
  /** The formatted value, or the error's label. */
  text: string;
  error: CellError | null;
  /** `raw` is an imported formula that Sheaf cannot evaluate, and `value` is its last result. */
  hasImportedValue: boolean;
}

export const EMPTY_CELL: SheetCell = {
  raw: '',
  value: null,
  text: '',
  error: null,
  isBold: false,
  numberFormat: null,
  hasImportedValue: false,
};

/** The chosen format, or else the one that the typed text implies. */
export function getDisplayFormat({
  numberFormat,
  raw,
}: Pick<SheetCell, 'numberFormat' | 'raw'>): string | null {
  return (
    numberFormat ?? (raw.startsWith('=') ? null : getImpliedNumberFormat(raw))
  );
}

export function createSheetCell(
  content: CellContent,
  value: CellValue,
): SheetCell {
  const { raw, isBold, numberFormat, importedValue } = content;
  if (raw === '' && !isBold && numberFormat === null) {
    return EMPTY_CELL;
  }
  const cell = {
    raw,
    isBold,
    numberFormat,
    hasImportedValue: importedValue !== undefined,
  };
  if (value instanceof FormulaError) {
    const label = ERROR_LABELS[value.code];
    return {
      ...cell,
      value: null,
      text: label,
      error: { code: value.code, label, explanation: value.explanation },
    };
  }
  return {
    ...cell,
    value,
    text: formatValue(
      value,
      typeof value === 'number' ? getDisplayFormat(content) : null,
    ),
    error: null,
  };
}

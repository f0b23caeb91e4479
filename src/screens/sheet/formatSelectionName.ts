import { formatColumnName, formatRangeName } from '#content/formula/address';
import type { SheetSelection } from './useSheetSelection';

/** "B2:C5", "2:5" for whole rows or "B:C" for whole columns. */
export function formatSelectionName({
  range,
  axisName,
}: SheetSelection): string {
  switch (axisName) {
    case 'row':
      return `${range.startRowIndex + 1}:${range.endRowIndex + 1}`;
    case 'column':
      return `${formatColumnName(range.startColumnIndex)}:${formatColumnName(range.endColumnIndex)}`;
    default:
      return formatRangeName(range);
  }
}

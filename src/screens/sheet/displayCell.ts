import type { SheetCell } from '#content/sheet/sheet-cell';

/** What a grid or a table needs to draw a cell. */
export interface DisplayCell {
  text: string;
  alignment: 'left' | 'center' | 'right';
  isBold: boolean;
  isError: boolean;
  /** The last result of an imported formula that Sheaf cannot calculate. */
  isImported: boolean;
}

const MAX_DISPLAYED_LENGTH = 200;

function getAlignment({ value, error }: SheetCell): DisplayCell['alignment'] {
  if (typeof value === 'number' || error) {
    return 'right';
  }
  return typeof value === 'boolean' ? 'center' : 'left';
}

export function createDisplayCell(cell: SheetCell): DisplayCell {
  return {
    text: cell.text.slice(0, MAX_DISPLAYED_LENGTH),
    alignment: getAlignment(cell),
    isBold: cell.isBold,
    isError: cell.error !== null,
    isImported: cell.hasImportedValue,
  };
}

/** The explanation of a cell's badge. */
export function describeCellProblem({
  error,
  hasImportedValue,
}: SheetCell): string | undefined {
  return hasImportedValue
    ? 'Sheaf can’t calculate this imported formula, so it shows the last result.'
    : error?.explanation;
}

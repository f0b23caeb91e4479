import type { LayoutRectangle } from 'react-native';
import type { CellPosition, CellRange } from '#content/formula/address';

export interface GridColumn {
  index: number;
  left: number;
  width: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Converts between cell indexes and points of the grid's content. */
export class GridLayout {
  readonly columns: GridColumn[] = [];
  readonly width: number = 0;

  constructor(
    readonly rowHeight: number,
    columnWidths: number[],
  ) {
    for (const [index, width] of columnWidths.entries()) {
      this.columns.push({ index, left: this.width, width });
      this.width += width;
    }
  }

  findColumnIndex(x: number): number {
    const index = this.columns.findIndex(({ left, width }) => x < left + width);
    return index === -1 ? this.columns.length - 1 : index;
  }

  findCell({ x, y }: Point): CellPosition {
    return {
      rowIndex: Math.max(0, Math.floor(y / this.rowHeight)),
      columnIndex: this.findColumnIndex(x),
    };
  }

  getRectangle(range: CellRange): LayoutRectangle {
    const x = this.getColumnLeft(range.startColumnIndex);
    return {
      x,
      y: range.startRowIndex * this.rowHeight,
      width: this.getColumnLeft(range.endColumnIndex + 1) - x,
      height: (range.endRowIndex - range.startRowIndex + 1) * this.rowHeight,
    };
  }

  private getColumnLeft(columnIndex: number): number {
    return this.columns[columnIndex]?.left ?? this.width;
  }
}

/** The nearest scroll offset at which the span from `start` of length `size` is inside the viewport. */
export function getRevealingOffset(
  offset: number,
  viewportSize: number,
  start: number,
  size: number,
): number {
  return Math.min(start, Math.max(offset, start + size - viewportSize));
}

import type { Schemas } from '../../api/types';

const MIN_COLUMN_WIDTH = 96;
const MAX_COLUMN_WIDTH = 240;
const CHARACTER_WIDTH = 10;
export const CELL_PADDING = 10;

/** The filled columns, each as wide as its longest text up to MAX_COLUMN_WIDTH, beyond which the text wraps. */
export function listSheetColumns(
  rows: Schemas['RenderedTab']['rows'],
  textScale: number,
): { index: number; width: number }[] {
  const widthByIndex = new Map<number, number>();
  for (const { columnIndex, text, previousText = '' } of rows.flatMap(
    row => row.cells,
  )) {
    const textWidth =
      Math.max(text.length, previousText.length) * CHARACTER_WIDTH +
      2 * CELL_PADDING;
    widthByIndex.set(
      columnIndex,
      Math.max(widthByIndex.get(columnIndex) ?? MIN_COLUMN_WIDTH, textWidth),
    );
  }
  return [...widthByIndex]
    .map(([index, width]) => ({
      index,
      width: Math.round(Math.min(width * textScale, MAX_COLUMN_WIDTH)),
    }))
    .sort((left, right) => left.index - right.index);
}

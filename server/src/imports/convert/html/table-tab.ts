import type { TableCell } from '../../../content/document/block-types.ts';
import type { CellPosition } from '../../../content/formula/address.ts';
import {
  getImpliedNumberFormat,
  parseBooleanText,
  parseNumberText,
} from '../../../content/formula/input.ts';
import type { ImportedCell } from '../../../content/sheet/import-tabs.ts';
import { convertTextToRaw } from '../cell-text.ts';
import type { ParsedTab } from '../parsed-content.ts';

export interface GridCell extends TableCell {
  sourceId?: string;
  formula?: string;
  text: string;
}

/** The table as a sheet's tab. */
export function createTab(
  rows: GridCell[][],
  hasTitleRow: boolean,
): Omit<ParsedTab, 'name'> {
  const anchorPositions: ParsedTab['anchorPositions'] = new Map();
  const cells = rows.slice(Number(hasTitleRow)).flatMap((row, rowIndex) =>
    row.flatMap((cell, columnIndex) => {
      const position = { rowIndex, columnIndex };
      if (cell.sourceId) {
        anchorPositions.set(cell.sourceId, position);
      }
      return cell.text || cell.formula ? convertCell(cell, position) : [];
    }),
  );
  return {
    cells,
    anchorPositions,
    headerTexts: hasTitleRow ? rows[0].map(cell => cell.text) : undefined,
  };
}

function convertCell(
  { formula, text, isHeader, children }: GridCell,
  position: CellPosition,
): ImportedCell {
  const isTextBold = children.every(({ inlines }) =>
    inlines.every(inline => inline.type !== 'text' || inline.marks.bold),
  );
  const cell = { ...position, isBold: isHeader || (text !== '' && isTextBold) };
  return formula
    ? {
        ...cell,
        raw: formula,
        cachedValue:
          parseNumberText(text)?.value ?? parseBooleanText(text) ?? text,
        numberFormat: getImpliedNumberFormat(text),
      }
    : { ...cell, raw: convertTextToRaw(text) };
}

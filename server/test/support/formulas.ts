import {
  parseCellName,
  parseRangeName,
} from '../../src/content/formula/address.ts';
import { FormulaEngine } from '../../src/content/formula/engine.ts';
import { FormulaError } from '../../src/content/formula/values.ts';

export const TAB_ID = 'main';

export function getAddress(cellName: string, tabId = TAB_ID) {
  const position = parseCellName(cellName);
  if (!position) {
    throw new Error(`cellName "${cellName}" is not in A1 notation`);
  }
  return { ...position, tabId };
}

export function getRange(rangeName: string) {
  const range = parseRangeName(rangeName);
  if (!range) {
    throw new Error(`rangeName "${rangeName}" is not in A1 notation`);
  }
  return range;
}

export function createTestEngine(cells: Record<string, string> = {}) {
  const engine = new FormulaEngine([{ id: TAB_ID, name: 'Sheet 1' }]);
  editCells(engine, cells);
  return engine;
}

export function editCells(
  engine: FormulaEngine,
  cells: Record<string, string>,
) {
  for (const [cellName, raw] of Object.entries(cells)) {
    engine.setRaw(getAddress(cellName), raw);
  }
  return engine.recalculate();
}

/** The cell's value, or `{ error: code }`. */
export function readResult(engine: FormulaEngine, cellName: string) {
  const value = engine.getValue(getAddress(cellName));
  return value instanceof FormulaError ? { error: value.code } : value;
}

export function evaluateFormula(
  formula: string,
  cells: Record<string, string> = {},
) {
  return readResult(createTestEngine({ ...cells, H20: formula }), 'H20');
}

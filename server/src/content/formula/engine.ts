import {
  type CellPosition,
  type CellRange,
  type GridSize,
  WHOLE_GRID,
} from './address.ts';
import {
  type Cell,
  type Column,
  type CompiledFormula,
  Tab,
} from './cell-store.ts';
import { compileFormula, type CompilerOutput } from './compiler.ts';
import {
  addEdges,
  mayHaveDependents,
  removeEdges,
  sortDependents,
} from './dependency-graph.ts';
import { isFormula, parseConstant } from './input.ts';
import { RangeMatrix } from './matrix.ts';
import {
  createTemplate,
  type FormulaTemplate,
  matchesTemplate,
} from './template.ts';
import { tokenizeFormula } from './tokenizer.ts';
import { type CellValue, FormulaError, isSameValue } from './values.ts';

export interface TabInfo {
  id: string;
  name: string;
}

export interface CellAddress extends CellPosition {
  tabId: string;
}

const CYCLE_ERROR = new FormulaError('cycle');

/** Calculates cells addressed by index. Its tabs are fixed: a structural change needs a new engine. */
export class FormulaEngine {
  private readonly tabsById = new Map<string, Tab>();
  private readonly tabsByName = new Map<string, Tab>();
  private readonly latestFormulas = new Map<
    Column,
    { template: FormulaTemplate; formula: CompilerOutput }
  >();
  private readonly volatileCells = new Set<Cell>();
  private editedCells: Cell[] = [];
  private cyclicCells: Cell[] = [];

  constructor(tabs: TabInfo[]) {
    for (const { id, name } of tabs) {
      const tab = new Tab(id, name);
      this.tabsById.set(id, tab);
      this.tabsByName.set(name.toLowerCase(), tab);
    }
  }

  /** Sets a cell from typed text. Dependent values change in `recalculate`. */
  setRaw(address: CellAddress, raw: string): void {
    if (isFormula(raw)) {
      this.setContent(address, this.compileCell(address, raw), null);
    } else {
      this.setContent(address, null, parseConstant(raw));
    }
  }

  setValue(address: CellAddress, value: CellValue): void {
    this.setContent(address, null, value);
  }

  /** False for a formula with invalid syntax or an unknown function, name or tab. */
  isFormulaSupported(address: CellAddress, formula: string): boolean {
    return this.compileCell(address, formula).isSupported;
  }

  /** Evaluates what the edits since the last call affect, and returns the formula cells whose value changed. */
  recalculate(): Cell[] {
    // Cyclic cells take part in every pass, so that a cell that depends on a cycle stays in error.
    const { orderedCells, cyclicCells } = sortDependents(
      this.editedCells.concat(this.cyclicCells, [...this.volatileCells]),
    );
    this.editedCells = [];
    this.cyclicCells = cyclicCells;
    const changedCells: Cell[] = [];
    const updateValue = (cell: Cell, value: CellValue) => {
      if (
        typeof value === 'object'
          ? !isSameValue(value, cell.value)
          : value !== cell.value
      ) {
        cell.column.setValue(cell, value);
        changedCells.push(cell);
      }
    };
    orderedCells.forEach(cell => {
      if (cell.formula) {
        updateValue(cell, cell.formula.evaluate(cell.rowIndex));
      }
    });
    cyclicCells.forEach(cell => updateValue(cell, CYCLE_ERROR));
    return changedCells;
  }

  getValue({ tabId, rowIndex, columnIndex }: CellAddress): CellValue {
    return (
      this.tabsById.get(tabId)?.columns[columnIndex]?.getValue(rowIndex) ?? null
    );
  }

  /** The cells of `range` that are not blank, column by column. */
  listCells(tabId: string, range: CellRange): Cell[] {
    const tab = this.tabsById.get(tabId);
    return tab ? new RangeMatrix(tab, range).listCells() : [];
  }

  getUsedSize(tabId: string): GridSize {
    return (
      this.tabsById.get(tabId)?.getUsedSize(WHOLE_GRID) ?? {
        rowCount: 0,
        columnCount: 0,
      }
    );
  }

  private setContent(
    address: CellAddress,
    formula: CompiledFormula | null,
    value: CellValue,
  ): void {
    const column = this.getColumn(address);
    const cell = column.getCell(address.rowIndex);
    if (cell.formula) {
      removeEdges(cell);
      this.volatileCells.delete(cell);
    }
    cell.formula = formula;
    if (formula) {
      addEdges(cell);
    }
    if (formula?.isVolatile) {
      this.volatileCells.add(cell);
    }
    column.setValue(cell, value);
    column.updateRowCount(address.rowIndex);
    if (formula || mayHaveDependents(cell)) {
      this.editedCells.push(cell);
    }
  }

  /** Reuses the column's latest formula when `text` is that formula filled into another row. */
  private compileCell(address: CellAddress, text: string): CompilerOutput {
    const { rowIndex } = address;
    const column = this.getColumn(address);
    const latest = this.latestFormulas.get(column);
    if (latest && matchesTemplate(latest.template, text, rowIndex)) {
      return latest.formula;
    }
    const tokens = tokenizeFormula(text);
    const formula = compileFormula(tokens, {
      column,
      rowIndex,
      findTab: name => this.tabsByName.get(name.toLowerCase()),
    });
    this.latestFormulas.set(column, {
      template: createTemplate(text, tokens, rowIndex),
      formula,
    });
    return formula;
  }

  private getColumn({ tabId, columnIndex }: CellAddress): Column {
    const tab = this.tabsById.get(tabId);
    if (!tab) {
      throw new Error(`tabId "${tabId}" is not one of the engine's tabs`);
    }
    return tab.getColumn(columnIndex);
  }
}

export function getCellAddress({ column, rowIndex }: Cell): CellAddress {
  return { tabId: column.tab.id, rowIndex, columnIndex: column.index };
}

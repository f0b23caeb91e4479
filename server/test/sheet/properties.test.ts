import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';
import { WHOLE_GRID } from '../../src/content/formula/address.ts';
import { listCellTexts } from '../../src/content/sheet/cell-texts.ts';
import { fillDown } from '../../src/content/sheet/clipboard.ts';
import {
  deleteLines,
  getColumnWidth,
  insertLines,
} from '../../src/content/sheet/line-edits.ts';
import { sortRange } from '../../src/content/sheet/sorting.ts';
import { formatTsv, parseTsv } from '../../src/content/sheet/tsv.ts';
import { createDocFromState } from '../../src/content/yjs-state.ts';
import { getRange, TAB_ID } from '../support/formulas.ts';
import {
  createReplicaPair,
  createTestSheet,
  type TestSheet,
} from '../support/sheets.ts';

const OPTIONS = { seed: 5, numRuns: 100 };

const cellName = fc
  .tuple(fc.constantFrom('A', 'B', 'C'), fc.integer({ min: 1, max: 5 }))
  .map(parts => parts.join(''));
const raw = fc.oneof(
  fc.constantFrom('', '1', '7', 'text'),
  fc
    .tuple(cellName, cellName)
    .chain(([a, b]) => fc.constantFrom(`=${a}+${b}`, `=SUM(${a}:${b})`)),
);
const lineEdit = fc.record({
  isInsertion: fc.boolean(),
  index: fc.nat(5),
  count: fc.integer({ min: 1, max: 3 }),
});

const edit = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.tuple(cellName, raw).map(
      ([name, text]) =>
        (replica: TestSheet) =>
          replica.enterCells({ [name]: text }),
    ),
  },
  fc.tuple(lineEdit, fc.constantFrom('row', 'column')).map(
    ([{ isInsertion, index, count }, axisName]) =>
      ({ model }: TestSheet) =>
        (isInsertion ? insertLines : deleteLines)(
          model,
          TAB_ID,
          axisName,
          index,
          count,
        ),
  ),
  fc.constant(({ sheet }: TestSheet) =>
    sortRange(sheet, TAB_ID, getRange('A1:C4'), 0, 'ascending'),
  ),
  fc.constant(({ model }: TestSheet) =>
    fillDown(model, TAB_ID, getRange('B1:B4')),
  ),
);

function readCells({ sheet }: TestSheet) {
  return sheet
    .listFilledCells(TAB_ID, WHOLE_GRID)
    .map(address => [address, sheet.getCell(address)]);
}

describe('sheet properties', () => {
  it('converges to the cells of a newly loaded replica after concurrent edits', () => {
    const steps = fc.array(
      fc.record({
        applyEdit: edit,
        isFirst: fc.boolean(),
        syncsAfter: fc.boolean(),
      }),
      { maxLength: 25, size: 'max' },
    );
    fc.assert(
      fc.property(steps, generatedSteps => {
        const { first, second, syncReplicas } = createReplicaPair();
        for (const { applyEdit, isFirst, syncsAfter } of generatedSteps) {
          applyEdit(isFirst ? first : second);
          if (syncsAfter) {
            syncReplicas();
          }
        }
        syncReplicas();

        const expectedCells = readCells(
          createTestSheet(
            {},
            createDocFromState(Y.encodeStateAsUpdate(first.doc)),
          ),
        );
        expect([readCells(first), readCells(second)]).toEqual([
          expectedCells,
          expectedCells,
        ]);
      }),
      OPTIONS,
    );
  });

  it('orders rows as an array does under insertions and deletions', () => {
    fc.assert(
      fc.property(fc.array(lineEdit, { maxLength: 30, size: 'max' }), edits => {
        const { model } = createTestSheet();
        const getId = (index: number) =>
          model.getAxis(TAB_ID, 'row').getId(index);
        const expectedIds = Array.from({ length: 100 }, (_id, index) =>
          getId(index),
        );
        for (const { isInsertion, index, count } of edits) {
          (isInsertion ? insertLines : deleteLines)(
            model,
            TAB_ID,
            'row',
            index,
            count,
          );
          const insertedIds = Array.from(
            { length: isInsertion ? count : 0 },
            (_id, offset) => getId(index + offset),
          );
          expectedIds.splice(index, isInsertion ? 0 : count, ...insertedIds);
        }

        expect(
          expectedIds.map(id => model.getAxis(TAB_ID, 'row').findIndex(id)),
        ).toEqual([...expectedIds.keys()]);
      }),
      OPTIONS,
    );
  });

  it('reads and edits a sheet whatever another client stored', () => {
    const key = fc.oneof(
      fc.string(),
      fc.constantFrom(
        'main',
        'main:0',
        'main:0:0',
        'main:1:0',
        'main:0.x:0',
        'main:99999999:0',
        'main:row:0',
        'main:row:0.a0',
        'main:row:0.00',
        '__proto__',
      ),
    );
    const storedFormula = fc
      .array(
        fc.constantFrom('\u0001', '|', ':', '$', '0', '1.a0', 'main', '+', 'x'),
      )
      .map(parts => `=\u0001${parts.join('')}`);
    const value = fc.oneof(
      fc.jsonValue(),
      fc.boolean(),
      fc.double(),
      storedFormula,
      fc.record(
        {
          name: fc.string(),
          order: fc.double(),
          raw: fc.string(),
          importedValue: fc.jsonValue(),
        },
        { noNullPrototype: true },
      ),
    );
    const mapName = fc.constantFrom(
      'cells',
      'bold',
      'formats',
      'lines',
      'widths',
      'tabs',
      'deletedTabs',
    );
    fc.assert(
      fc.property(
        fc.array(fc.tuple(mapName, key, value), { maxLength: 30, size: 'max' }),
        entries => {
          const { doc, model, enterCells, readTexts, getCell } =
            createTestSheet({ A1: '1' });
          entries.forEach(([name, entryKey, entryValue]) =>
            doc.getMap(name).set(entryKey, entryValue),
          );
          const [{ id: tabId }] = model.listTabs();

          listCellTexts(doc);
          readTexts('A1:B3');
          insertLines(model, tabId, 'row', 0, 1);
          enterCells({ E9: '=6*7' }, tabId);

          expect(getCell('E9', tabId).value).toBe(42);
          expect(getColumnWidth(model, tabId, 0)).toBeGreaterThan(0);
        },
      ),
      OPTIONS,
    );
  });

  it('parses the tab-separated text that it formats', () => {
    const field = fc.string({
      unit: fc.constantFrom('a', '"', '\t', '\n', ' '),
    });
    fc.assert(
      fc.property(
        fc.array(fc.array(field, { minLength: 2 }), { minLength: 1 }),
        rows => {
          expect(parseTsv(formatTsv(rows))).toEqual(rows);
        },
      ),
      OPTIONS,
    );
  });
});

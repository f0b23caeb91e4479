import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatCellName,
  listRangeRows,
} from '../../src/content/formula/address.ts';
import { FUNCTIONS } from '../../src/content/formula/functions/registry.ts';
import { formatReference } from '../../src/content/formula/references.ts';
import { replaceReferences } from '../../src/content/formula/tokenizer.ts';
import {
  createTestEngine,
  editCells,
  evaluateFormula,
  getRange,
  readResult,
} from '../support/formulas.ts';

const SEED = 5;

// Rows 39 and 40 make some ranges long enough for the cached totals.
const cellName = fc
  .tuple(fc.constantFrom('A', 'B', 'C'), fc.constantFrom(1, 2, 3, 4, 39, 40))
  .map(parts => parts.join(''));
const rangeName = fc.oneof(
  fc.tuple(cellName, cellName).map(names => names.join(':')),
  fc.constantFrom('A:A', 'A$1:A$40', '$B2:$B40', '2:2', 'A1:AZ1'),
);
const formula = fc
  .tuple(cellName, cellName, rangeName)
  .chain(([a, b, range]) =>
    fc.constantFrom(
      `=${a}+${b}`,
      `=${a}/${b}`,
      `=SUM(${range})`,
      `=AVERAGE(${range})`,
      `=IFERROR(${a},0)+${b}`,
      `=VLOOKUP(${a},${range},1,0)`,
      `=COUNTIF(${range},${a})`,
      `=SUMIF(${range},">0",${a})`,
      `=SUBTOTAL(9,${range})`,
    ),
  );
const raw = fc.oneof(
  fc.constantFrom('', '0', '1', '2.5', '7', 'text', 'TRUE'),
  formula,
);
const CELL_NAMES = listRangeRows(getRange('A1:C40')).flat().map(formatCellName);

const SAMPLE_CELLS = {
  A1: '3',
  A2: 'text',
  A3: 'TRUE',
  B1: '-2.5',
  B2: '46397',
  C1: '=1/0',
};

function expectValueOrError(result: unknown) {
  const isValid =
    typeof result === 'number'
      ? Number.isFinite(result)
      : result !== null && result !== undefined;
  expect(isValid).toBe(true);
}

describe('formula properties', () => {
  it('gives the same values incrementally as in a full calculation', () => {
    const batches = fc.array(fc.dictionary(cellName, raw, { maxKeys: 3 }), {
      maxLength: 20,
      size: 'max',
    });
    fc.assert(
      fc.property(batches, edits => {
        const engine = createTestEngine();
        const cells = {};
        for (const edit of edits) {
          editCells(engine, edit);
          const fullEngine = createTestEngine(Object.assign(cells, edit));

          expect(CELL_NAMES.map(name => readResult(engine, name))).toEqual(
            CELL_NAMES.map(name => readResult(fullEngine, name)),
          );
        }
      }),
      { seed: SEED, numRuns: 200 },
    );
  });

  it('gives a value or an error for arbitrary text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom(
        ...'+-*/^%&=<>(){},;:!$\'"“”#. '.split(''),
        'A1',
        'B:B',
        '1',
        'E9',
        'SUM(',
        'IF(',
        '#REF!',
        'constructor',
      ),
    );
    fc.assert(
      fc.property(
        fc.array(fragment, { minLength: 1, maxLength: 12 }),
        fragments =>
          expectValueOrError(
            evaluateFormula(`=${fragments.join('')}`, SAMPLE_CELLS),
          ),
      ),
      { seed: SEED, numRuns: 3000 },
    );
  });

  it.each([...FUNCTIONS.keys()])(
    'gives a value or an error for %s with arbitrary arguments',
    name => {
      const argument = fc.constantFrom(
        '',
        '0',
        '1',
        '2',
        '-1',
        '0.5',
        '1E308',
        '-1E308',
        '1E-300',
        '1E9',
        '""',
        '"*a?"',
        '"d"',
        '"[x"',
        'TRUE',
        'A1',
        'A2',
        'C1',
        'D9',
        'A1:B2',
        'B1:B2',
        'A1:C1',
        '{1,2;3,"x"}',
        '1:1',
      );
      fc.assert(
        fc.property(fc.array(argument, { maxLength: 5 }), args =>
          expectValueOrError(
            evaluateFormula(`=${name}(${args.join(',')})`, SAMPLE_CELLS),
          ),
        ),
        { seed: SEED, numRuns: 150 },
      );
    },
  );

  it('prints the references that it parses', () => {
    fc.assert(
      fc.property(formula, text => {
        expect(
          replaceReferences(text.toLowerCase(), formatReference).toUpperCase(),
        ).toBe(text);
      }),
      { seed: SEED },
    );
  });
});

import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createTestEngine, readResult } from '../support/formulas.ts';

// docs/formulas.md says where the cases come from.
const cases = readFileSync(
  new URL('reference-cases.jsonl', import.meta.url),
  'utf8',
)
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

const hasNumberResult = (testCase: { expected: { value?: unknown } }) =>
  typeof testCase.expected.value === 'number';

describe('reference cases', () => {
  it.each(cases.filter(hasNumberResult))(
    '$id',
    ({ id, cells, ref, expected }) => {
      const tolerance = id.startsWith('financial-') ? 1e-9 : 1e-12;

      const result = readResult(createTestEngine(cells), ref);

      expect(result).toBeTypeOf('number');
      expect(Math.abs(Number(result) - expected.value)).toBeLessThanOrEqual(
        Math.abs(expected.value) * tolerance,
      );
    },
  );

  it.each(cases.filter(testCase => !hasNumberResult(testCase)))(
    '$id',
    ({ cells, ref, expected }) => {
      expect(readResult(createTestEngine(cells), ref)).toEqual(
        expected.value ?? expected,
      );
    },
  );
});

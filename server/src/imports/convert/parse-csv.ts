import Papa from 'papaparse';
import { convertValueToRaw, isFormula } from '../../content/formula/input.ts';
import { MAX_FILLED_CELL_COUNT, MAX_ROW_COUNT } from '../../content/limits.ts';
import type { ImportedCell } from '../../content/sheet/import-tabs.ts';
import { assertWithinLimit } from '../../content/sheet/sheet-edit-error.ts';
import { ImportError } from '../import-error.ts';
import { CsvLocale } from './csv-locale.ts';
import { createParsedContent, type ParsedContent } from './parsed-content.ts';

/** In order of preference when two fit equally: a comma also occurs inside numbers. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROW_COUNT = 100;
const DELIMITER_HINT = /^"?sep=(.)"?\n/i;
const DECIMAL_COMMA_LINE = /^(-?\d[\d.]*(,\d+)? ?[%€]?)?$/;
/** How an export keeps a spreadsheet program from evaluating text. */
const PROTECTED_TEXT = /^'(?=\s*[-=+@\t\n])/;
/** How Excel users keep leading zeros. */
const QUOTED_TEXT_FORMULA = /^="([^"]*)"$/;

/** Without `knownDelimiter`, the content decides. */
export function parseCsv(text: string, knownDelimiter?: string): ParsedContent {
  const delimiter =
    DELIMITER_HINT.exec(text)?.[1] ?? knownDelimiter ?? detectDelimiter(text);
  const rows = readRows(
    removeDelimiterSpaces(text.replace(DELIMITER_HINT, ''), delimiter),
    delimiter,
  );
  const locale = new CsvLocale(rows, delimiter);
  const cells = rows.flatMap((row, rowIndex) =>
    row.flatMap((raw, columnIndex) =>
      raw.trim() ? readCell({ rowIndex, columnIndex, raw }, locale) : [],
    ),
  );
  return {
    ...createParsedContent('sheet'),
    tabs: [{ name: '', cells }],
    notes: new Set(locale.listNotes()),
  };
}

function readCell(cell: ImportedCell, locale: CsvLocale): ImportedCell {
  const { raw } = cell;
  const quotedText = QUOTED_TEXT_FORMULA.exec(raw)?.[1];
  if (quotedText !== undefined) {
    return { ...cell, raw: convertValueToRaw(quotedText) };
  }
  if (isFormula(raw)) {
    return { ...cell, cachedValue: raw };
  }
  const isProtected =
    PROTECTED_TEXT.test(raw) ||
    (raw.startsWith("'") && convertValueToRaw(raw.slice(1)) === raw);
  return isProtected
    ? { ...cell, raw: convertValueToRaw(raw.slice(1)) }
    : locale.readCell(cell);
}

/** Empty rows stay, because formulas count them. */
function readRows(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  let filledCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: isUnquoted(text, delimiter),
    step: ({ data: row, errors }) => {
      if (errors.length > 0) {
        throw new ImportError(
          `Row ${rows.length + 1} has a quotation mark that isn’t closed properly.`,
        );
      }
      filledCount += row.filter(Boolean).length;
      assertWithinLimit(
        filledCount <= MAX_FILLED_CELL_COUNT,
        'MAX_FILLED_CELL_COUNT',
      );
      assertWithinLimit(
        rows.push(row.slice(0, row.findLastIndex(Boolean) + 1)) <=
          MAX_ROW_COUNT + 1,
        'MAX_ROW_COUNT',
      );
    },
  });
  return rows;
}

/** The delimiter that splits most rows into one field count. Papa's own guess fails below a title row. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map(delimiter => {
    const { data, errors } = Papa.parse<string[]>(text, {
      fastMode: isUnquoted(text, delimiter),
      delimiter,
      preview: SAMPLE_ROW_COUNT,
      skipEmptyLines: 'greedy',
    });
    const rowCounts = new Map<number, number>();
    for (const { length } of data.filter(row => row.length > 1)) {
      rowCounts.set(length, (rowCounts.get(length) ?? 0) + 1);
    }
    const rowCount = Math.max(0, ...rowCounts.values());
    const isPlausible = delimiter === ',' || rowCount * 3 > data.length;
    return isPlausible
      ? Math.max(rowCount - errors.length, rowCount > 0 ? 0.5 : 0)
      : 0;
  });
  const bestScore = Math.max(...scores);
  if (bestScore === 0) {
    return ',';
  }
  const delimiter = DELIMITERS[scores.indexOf(bestScore)];
  return delimiter === ',' && isDecimalCommaColumn(text) ? ';' : delimiter;
}

/** Many programs write tab-separated text without quoting, so that a quotation mark is data. */
function isUnquoted(text: string, delimiter: string): boolean {
  return (
    delimiter === '\t' &&
    Papa.parse(text, { delimiter, preview: SAMPLE_ROW_COUNT }).errors.length > 0
  );
}

/** A file typed by hand has a space after every delimiter, except perhaps before a quoted field. */
function removeDelimiterSpaces(text: string, delimiter: string): string {
  const spacedDelimiter = `${delimiter} `;
  // The even parts are outside quotation marks.
  const parts = text.split(/("[^"]*")/);
  const isSpaced = parts.every(
    (part, index) =>
      index % 2 === 1 ||
      !part.replaceAll(spacedDelimiter, '').slice(0, -1).includes(delimiter),
  );
  return isSpaced
    ? parts
        .map((part, index) =>
          index % 2 === 1 ? part : part.replaceAll(spacedDelimiter, delimiter),
        )
        .join('')
    : text;
}

/** One column of numbers such as `1,5` under a heading, as a program that separates with semicolons writes it. */
function isDecimalCommaColumn(text: string): boolean {
  const [heading, ...lines] = text.split('\n', SAMPLE_ROW_COUNT);
  return (
    !heading.includes(',') && lines.every(line => DECIMAL_COMMA_LINE.test(line))
  );
}

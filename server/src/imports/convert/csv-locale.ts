import { formatCellName } from '../../content/formula/address.ts';
import { parseNumberText } from '../../content/formula/input.ts';
import type { ImportedCell } from '../../content/sheet/import-tabs.ts';
import { convertTextToRaw } from './cell-text.ts';

const AMOUNT_PARTS =
  /^([-−+(]?[$€£¥]?\s?[-−]?)(\d[\d.,'’\s]{0,30}?)(\s?[%$€£¥]?\)?)$/;
/** As accounting systems write a negative amount. */
const TRAILING_MINUS = /^([\d.,]{1,30}[.,]\d+)-$/;
const COMMA_DECIMAL = /^(?:0|[1-9]\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,\d+)?$/;
const POINT_DECIMAL =
  /^(?:0|[1-9]\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.\d+)?$/;
const NUMERIC_DATE =
  /^(\d\d?)([./-])(\d\d?)\2(\d{4}|(?<=\/|\d\d\.\d\d\.)\d\d)( \d\d?:\d\d(?::\d\d)?(?: ?[AP]M)?)?$/i;
const MONTH_COUNT = 12;
/** Excel's rule for a year of two digits. */
const CENTURY_PIVOT = 30;

/** Whether texts prove a convention (true), prove its opposite (false), or leave it open. */
type Evidence = boolean | undefined;

/** Reads numbers and dates by the conventions that their column, or else the whole file, proves. */
export class CsvLocale {
  private readonly commaByColumn: Evidence[] = [];
  private readonly dayFirstByColumn: Evidence[] = [];
  private readonly commaInFile: Evidence;
  private readonly dayFirstInFile: Evidence;
  private readonly notesByKind = new Map<string, string>();

  constructor(
    rows: string[][],
    private readonly delimiter: string,
  ) {
    for (const row of rows) {
      row.forEach((text, columnIndex) => {
        this.commaByColumn[columnIndex] = combineEvidence(
          this.commaByColumn[columnIndex],
          getCommaEvidence(text.trim()),
        );
        this.dayFirstByColumn[columnIndex] ??= getDayFirstEvidence(text.trim());
      });
    }
    this.commaInFile = this.commaByColumn.find(
      evidence => evidence !== undefined,
    );
    this.dayFirstInFile = this.dayFirstByColumn.find(
      evidence => evidence !== undefined,
    );
  }

  /** One sentence for each convention that had to be assumed. */
  listNotes(): string[] {
    return [...this.notesByKind.values()];
  }

  readCell(cell: ImportedCell): ImportedCell {
    return {
      ...cell,
      ...(this.readDate(cell) ?? {
        raw: this.readAmount(cell) ?? convertTextToRaw(cell.raw),
      }),
    };
  }

  private readAmount(cell: ImportedCell): string | undefined {
    const [, prefix, digits, suffix] =
      AMOUNT_PARTS.exec(cell.raw.trim().replace(TRAILING_MINUS, '-$1')) ?? [];
    if (digits === undefined || /^\d+$/.test(digits)) {
      return undefined;
    }
    const evidence = this.commaByColumn[cell.columnIndex] ?? this.commaInFile;
    const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
    const usesComma = isAmbiguous
      ? (evidence ?? this.delimiter === ';')
      : COMMA_DECIMAL.test(digits) &&
        (evidence === true || this.delimiter !== ',');
    if (!usesComma && !POINT_DECIMAL.test(digits)) {
      return undefined;
    }
    const [integerPart, fraction] = digits.split(usesComma ? ',' : '.');
    const number =
      integerPart.replace(/\D/g, ',') +
      (fraction === undefined ? '' : `.${fraction}`);
    if (isAmbiguous && evidence === undefined && this.delimiter !== ',') {
      this.addNote(
        'number',
        `“${cell.raw}” in ${formatCellName(cell)} can be read two ways; it and numbers like it were read with a decimal ${usesComma ? 'comma' : 'point'}.`,
      );
    }
    const raw = (prefix + number + suffix).replace(/\s/g, '');
    return convertTextToRaw(raw) === raw && parseNumberText(raw)
      ? raw
      : undefined;
  }

  private readDate(
    cell: ImportedCell,
  ): Pick<ImportedCell, 'raw' | 'numberFormat'> | undefined {
    const match = NUMERIC_DATE.exec(cell.raw.trim());
    if (!match) {
      return undefined;
    }
    const [text, first, separator, second, yearText, time = ''] = match;
    const evidence =
      getDayFirstEvidence(text) ??
      this.dayFirstByColumn[cell.columnIndex] ??
      this.dayFirstInFile;
    const isDayFirst = evidence ?? this.delimiter === ';';
    if (evidence === undefined && Number(first) !== Number(second)) {
      this.addNote(
        'date',
        `“${text}” in ${formatCellName(cell)} can be read two ways; it and dates like it were read as ${isDayFirst ? 'day, month' : 'month, day'}, year. To be sure, save dates as 2027-01-31.`,
      );
    }
    const [day, month] = isDayFirst ? [first, second] : [second, first];
    const year =
      yearText.length === 4
        ? yearText
        : `${Number(yearText) < CENTURY_PIVOT ? 20 : 19}${yearText}`;
    const raw = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}${time}`;
    const datePattern = [
      ...(isDayFirst ? ['dd', 'mm'] : ['m', 'd']),
      'yyyy',
    ].join(separator === '.' ? '\\.' : separator);
    return parseNumberText(raw)
      ? { raw, numberFormat: datePattern + (time && ' h:mm') }
      : undefined;
  }

  private addNote(kind: string, note: string): void {
    this.notesByKind.set(kind, this.notesByKind.get(kind) ?? note);
  }
}

/** A column with both conventions is read with a decimal point. */
function combineEvidence(left: Evidence, right: Evidence): Evidence {
  return left !== undefined && right !== undefined && left !== right
    ? false
    : (left ?? right);
}

function getCommaEvidence(text: string): Evidence {
  const digits = AMOUNT_PARTS.exec(text)?.[2] ?? '';
  const isCommaDecimal = COMMA_DECIMAL.test(digits);
  return isCommaDecimal === POINT_DECIMAL.test(digits)
    ? undefined
    : isCommaDecimal;
}

function getDayFirstEvidence(text: string): Evidence {
  const [, first, separator, second] = NUMERIC_DATE.exec(text) ?? [];
  if (Number(second) > MONTH_COUNT) {
    return false;
  }
  return Number(first) > MONTH_COUNT || separator === '.' ? true : undefined;
}

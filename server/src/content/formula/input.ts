import { format, getFormatFromId, isValidFormat, parseValue } from 'numfmt';
import {
  type CellValue,
  parseErrorLiteral,
  type PlainValue,
} from './values.ts';

const PLAIN_NUMBER = /^-?\d{1,15}(?:\.\d+)?$/;
const TEXT_PREFIX = /^['‘’]/;
const MAX_NUMBER_FORMAT_LENGTH = 255;
const MAX_NUMBER_TEXT_LENGTH = 64;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const MONTH_NAME_DATE_FORMAT_ID = 15;
const DAY_AND_MONTH_FORMAT_ID = 16;

interface ParsedNumber {
  value: number;
  /** The built-in number format that the text implies, as `12%` implies a percentage. */
  formatId?: number;
}

export function isFormula(raw: string): boolean {
  return raw.length > 1 && raw[0] === '=';
}

/** Reads a number, an amount, a percentage, a date or a time. */
export function parseNumberText(text: string): ParsedNumber | null {
  if (PLAIN_NUMBER.test(text)) {
    return { value: Number(text) };
  }
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_NUMBER_TEXT_LENGTH || !/\d/.test(trimmedText)) {
    return null;
  }
  const parsed = parseValue(trimmedText.replace('−', '-'));
  return typeof parsed?.value === 'number' && Number.isFinite(parsed.value)
    ? { value: parsed.value, formatId: parsed.formatId }
    : null;
}

export function parseBooleanText(text: string): boolean | null {
  const word = text.trim().toUpperCase();
  return word === 'TRUE' || word === 'FALSE' ? word === 'TRUE' : null;
}

export function removeTextPrefix(raw: string): string {
  return raw.replace(TEXT_PREFIX, '');
}

/** The value of typed text that is not a formula. */
export function parseConstant(raw: string): CellValue {
  if (raw === '') {
    return null;
  }
  if (raw[0] === '#') {
    return parseErrorLiteral(raw) ?? raw;
  }
  return (
    parseNumberText(raw)?.value ??
    parseBooleanText(raw) ??
    removeTextPrefix(raw)
  );
}

export function isUsableNumberFormat(pattern: string): boolean {
  return pattern.length <= MAX_NUMBER_FORMAT_LENGTH && isValidFormat(pattern);
}

/** The pattern that shows a typed number the way that it was typed. */
export function getImpliedNumberFormat(raw: string): string | null {
  const parsed = parseNumberText(raw);
  if (!parsed) {
    return null;
  }
  const [currencySign] = /[$€£¥]/.exec(raw) ?? [];
  if (currencySign) {
    return `${currencySign}#,##0${raw.includes('.') ? '.00' : ''}`;
  }
  if (ISO_DATE.test(raw)) {
    return 'yyyy-mm-dd';
  }
  if (parsed.formatId === MONTH_NAME_DATE_FORMAT_ID) {
    return 'mmm d, yyyy';
  }
  return parsed.formatId ? getFormatFromId(parsed.formatId) : null;
}

/** Adds the current year to a date typed without one, so that its value never changes. */
export function completeDate(raw: string): string {
  const parsed = parseNumberText(raw);
  return parsed?.formatId === DAY_AND_MONTH_FORMAT_ID
    ? format('m/d/yyyy', parsed.value)
    : raw;
}

/** The raw text that reads back as exactly `value`. Text never becomes a number or a formula. */
export function convertValueToRaw(value: PlainValue): string {
  if (typeof value !== 'string') {
    return String(value ?? '').toUpperCase();
  }
  return value !== '' && (isFormula(value) || parseConstant(value) !== value)
    ? `'${value}`
    : value;
}

import { format } from 'numfmt';
import type { PlainValue } from '../formula/values.ts';

/** The patterns that the editor offers. A cell can hold any Excel pattern. */
export const NUMBER_FORMATS = {
  number: '#,##0.00',
  currency: '$#,##0.00',
  percent: '0.00%',
  date: 'mmm d, yyyy',
};

export function formatValue(
  value: PlainValue,
  numberFormat: string | null,
): string {
  if (typeof value !== 'number') {
    return typeof value === 'boolean'
      ? String(value).toUpperCase()
      : (value ?? '');
  }
  // `General` would show an account number of 12 digits in scientific notation.
  if (numberFormat === null && Number.isSafeInteger(value)) {
    return String(value);
  }
  // Patterns pad with spaces to align columns in Excel.
  return format(numberFormat ?? 'General', value, { throws: false }).trim();
}

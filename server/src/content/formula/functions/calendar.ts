import { dateFromSerial } from 'numfmt';
import { convertToNumber } from '../coercion.ts';
import type { Operand } from '../matrix.ts';
import { assertArgument } from '../values.ts';

interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

export const SECONDS_PER_DAY = 86_400;
export const UNIX_EPOCH_SERIAL = 25_569;

const MAX_SERIAL = 2_958_465;
/** Excel counts a February 29, 1900, as serial number 60. */
const FIRST_SERIAL_AFTER_LEAP_DAY = 61;

export function requireValidSerial(serial: number): number {
  assertArgument(
    serial >= 0 && serial < MAX_SERIAL + 1,
    'num',
    'Dates run from the year 1900 to 9999.',
  );
  return serial;
}

/** The serial number of a date, without its time of day. */
export function convertToSerial(operand: Operand): number {
  return Math.floor(requireValidSerial(convertToNumber(operand)));
}

export function getCalendarDate(serial: number): CalendarDate {
  const [year, month, day] = dateFromSerial(serial);
  return { year, month, day };
}

/** A month or day beyond its range carries over, so day 0 is the last of the previous month. */
export function createSerial({ year, month, day }: CalendarDate): number {
  const monthStart =
    Date.UTC(year, month - 1, 1) / (SECONDS_PER_DAY * 1000) + UNIX_EPOCH_SERIAL;
  return requireValidSerial(
    monthStart - (monthStart < FIRST_SERIAL_AFTER_LEAP_DAY ? 1 : 0) + day - 1,
  );
}

/** The day is kept unless the resulting month is shorter. */
export function addMonths(serial: number, monthCount: number): number {
  const { year, month, day } = getCalendarDate(serial);
  return Math.min(
    createSerial({ year, month: month + monthCount, day }),
    getMonthEnd(serial, monthCount),
  );
}

export function getMonthEnd(serial: number, monthCount: number): number {
  const { year, month } = getCalendarDate(serial);
  return createSerial({ year, month: month + monthCount + 1, day: 0 });
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(serial: number): number {
  return (serial + 5) % 7;
}

export function isWeekday(serial: number): boolean {
  return getWeekdayIndex(serial) < 5;
}

/** The number of Mondays to Fridays before `serial`, from a fixed Monday. */
export function countWeekdaysBefore(serial: number): number {
  return (
    Math.floor((serial + 5) / 7) * 5 + Math.min(getWeekdayIndex(serial), 5)
  );
}

/** The current date and time in the device's time zone. */
export function getCurrentSerial(): number {
  const now = new Date();
  return (
    (Math.floor(now.getTime() / 1000) - now.getTimezoneOffset() * 60) /
      SECONDS_PER_DAY +
    UNIX_EPOCH_SERIAL
  );
}

import {
  convertToInteger,
  convertToNumber,
  convertToText,
} from '../coercion.ts';
import { isMatrix, type Operand } from '../matrix.ts';
import { consumeSteps } from '../step-budget.ts';
import { assertArgument, FormulaError } from '../values.ts';
import {
  addMonths,
  convertToSerial,
  countWeekdaysBefore,
  createSerial,
  getCalendarDate,
  getCurrentSerial,
  getMonthEnd,
  getWeekdayIndex,
  isWeekday,
  requireValidSerial,
  SECONDS_PER_DAY,
} from './calendar.ts';
import type { FunctionFamily } from './definition.ts';

const FIRST_YEAR = 1900;

export const DATE_FUNCTIONS: FunctionFamily = {
  TODAY: {
    parameters: '',
    description: 'Today’s date',
    isVolatile: true,
    resultFormat: 'date',
    evaluate: () => Math.floor(getCurrentSerial()),
  },
  NOW: {
    parameters: '',
    description: 'The current date and time',
    isVolatile: true,
    resultFormat: 'dateTime',
    evaluate: getCurrentSerial,
  },
  DATE: {
    parameters: 'year, month, day',
    description: 'Builds a date',
    resultFormat: 'date',
    evaluate: (...args) => {
      const [year, month, day] = args.map(convertToInteger);
      assertArgument(year >= 0, 'num');
      return createSerial({
        year: year < FIRST_YEAR ? year + FIRST_YEAR : year,
        month,
        day,
      });
    },
  },
  TIME: {
    parameters: 'hour, minute, second',
    description: 'Builds a time of day',
    resultFormat: 'time',
    evaluate: (...args) => {
      const [hour, minute, second] = args.map(convertToInteger);
      const secondCount = hour * 3600 + minute * 60 + second;
      assertArgument(secondCount >= 0, 'num');
      return (secondCount % SECONDS_PER_DAY) / SECONDS_PER_DAY;
    },
  },
  YEAR: {
    parameters: 'date',
    description: 'The year of a date',
    evaluate: date => getCalendarDate(convertToSerial(date)).year,
  },
  MONTH: {
    parameters: 'date',
    description: 'The month of a date, 1 to 12',
    evaluate: date => getCalendarDate(convertToSerial(date)).month,
  },
  DAY: {
    parameters: 'date',
    description: 'The day of the month',
    evaluate: date => getCalendarDate(convertToSerial(date)).day,
  },
  HOUR: {
    parameters: 'time',
    description: 'The hour of a time, 0 to 23',
    evaluate: time => Math.floor(getSecondOfDay(time) / 3600),
  },
  MINUTE: {
    parameters: 'time',
    description: 'The minute of a time',
    evaluate: time => Math.floor(getSecondOfDay(time) / 60) % 60,
  },
  WEEKDAY: {
    parameters: 'date, [type]',
    description: 'The day of the week as a number',
    evaluate: (date, type = 1) => {
      const weekdayIndex = getWeekdayIndex(convertToSerial(date));
      const typeNumber = convertToInteger(type);
      if (typeNumber === 3) {
        return weekdayIndex;
      }
      // Types 11 to 17 start the week on Monday to Sunday; 1 and 2 on Sunday and Monday.
      const firstWeekdayIndex =
        typeNumber === 1 ? 6 : typeNumber === 2 ? 0 : typeNumber - 11;
      assertArgument(firstWeekdayIndex >= 0 && firstWeekdayIndex <= 6, 'num');
      return ((weekdayIndex - firstWeekdayIndex + 7) % 7) + 1;
    },
  },
  EDATE: {
    parameters: 'date, months',
    description: 'The date some months later',
    resultFormat: 'date',
    evaluate: (date, months) =>
      addMonths(convertToSerial(date), convertToInteger(months)),
  },
  EOMONTH: {
    parameters: 'date, months',
    description: 'The last day of a month',
    resultFormat: 'date',
    evaluate: (date, months) =>
      getMonthEnd(convertToSerial(date), convertToInteger(months)),
  },
  DAYS: {
    parameters: 'end_date, start_date',
    description: 'The days between two dates',
    evaluate: (endDate, startDate) =>
      convertToSerial(endDate) - convertToSerial(startDate),
  },
  DATEDIF: {
    parameters: 'start_date, end_date, unit',
    description: 'The days, months or years between dates',
    evaluate: (startDate, endDate, unit) =>
      measureDateDifference(
        convertToSerial(startDate),
        convertToSerial(endDate),
        convertToText(unit).toUpperCase(),
      ),
  },
  NETWORKDAYS: {
    parameters: 'start_date, end_date, [holidays]',
    description: 'The working days between two dates',
    kinds: ['value', 'value', 'range'],
    evaluate: (startDate, endDate, holidays = null) => {
      const [start, end] = [startDate, endDate].map(convertToSerial);
      const first = Math.min(start, end);
      const last = Math.max(start, end);
      const holidayCount = [...collectHolidays(holidays)].filter(
        serial => serial >= first && serial <= last && isWeekday(serial),
      ).length;
      return (
        (countWeekdaysBefore(last + 1) -
          countWeekdaysBefore(first) -
          holidayCount) *
        (start <= end ? 1 : -1)
      );
    },
  },
  WORKDAY: {
    parameters: 'start_date, days, [holidays]',
    description: 'The date some working days later',
    kinds: ['value', 'value', 'range'],
    resultFormat: 'date',
    evaluate: (startDate, days, holidays = null) =>
      addWorkdays(
        convertToSerial(startDate),
        convertToInteger(days),
        collectHolidays(holidays),
      ),
  },
};

function getSecondOfDay(time: Operand): number {
  return (
    Math.round(requireValidSerial(convertToNumber(time)) * SECONDS_PER_DAY) %
    SECONDS_PER_DAY
  );
}

function measureDateDifference(
  start: number,
  end: number,
  unit: string,
): number {
  assertArgument(start <= end, 'num', 'The start date is after the end date.');
  const startDate = getCalendarDate(start);
  const endDate = getCalendarDate(end);
  const monthCount =
    (endDate.year - startDate.year) * 12 +
    endDate.month -
    startDate.month -
    (endDate.day < startDate.day ? 1 : 0);
  switch (unit) {
    case 'D':
      return end - start;
    case 'M':
      return monthCount;
    case 'Y':
      return Math.floor(monthCount / 12);
    case 'MD':
      return end - addMonths(start, monthCount);
    case 'YM':
      return monthCount % 12;
    case 'YD':
      return end - addMonths(start, monthCount - (monthCount % 12));
    default:
      throw new FormulaError(
        'num',
        'Use "D", "M", "Y", "MD", "YM" or "YD" as the unit.',
      );
  }
}

function addWorkdays(
  start: number,
  dayCount: number,
  holidays: Set<number>,
): number {
  requireValidSerial(start + dayCount);
  consumeSteps(Math.abs(dayCount));
  let serial = start;
  let remainingCount = Math.abs(dayCount);
  while (remainingCount > 0) {
    serial = requireValidSerial(serial + Math.sign(dayCount));
    if (isWeekday(serial) && !holidays.has(serial)) {
      remainingCount--;
    }
  }
  return serial;
}

function collectHolidays(holidays: Operand): Set<number> {
  const values = isMatrix(holidays) ? holidays.listValues() : [holidays];
  return new Set(values.filter(value => value !== null).map(convertToSerial));
}

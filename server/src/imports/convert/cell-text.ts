import {
  convertValueToRaw,
  parseBooleanText,
  parseNumberText,
} from '../../content/formula/input.ts';

const AMOUNT =
  /^[-−+(]{0,2}[$€£¥]? ?[-−(]?(?:(?:0|[1-9]\d{0,14}|[1-9]\d{0,2}(?:,\d{3}){1,4})(?:\.\d+)?|\.\d+)(?:e[-+]\d{1,3})? ?[%$€£¥]?\)?$/i;
const PHONE_NUMBER = /^\+\d{7,}$/;
const DATE_WITH_YEAR =
  /^\d{4}[-/]\d\d?[-/]\d\d?\b|^\d\d?[-/]\d\d?[-/]\d{4}\b|^\d\d?\/\d\d?\/\d\d\b|^(?:\d\d?[ -])?\p{L}{3,9}\.?[ -](?:\d\d?,? )?\d{4}\b/u;
const TIME = /^\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?$/i;

/**
 * The raw text of a cell whose source gives only its displayed text. Typing would turn more into
 * numbers: codes such as `007` or `12E4`, long account numbers, phone numbers, and `3-4` stay text.
 */
export function convertTextToRaw(text: string): string {
  const trimmedText = text.trim();
  const isNumber =
    [AMOUNT, DATE_WITH_YEAR, TIME].some(pattern => pattern.test(trimmedText)) &&
    !PHONE_NUMBER.test(trimmedText) &&
    parseNumberText(trimmedText) !== null;
  return isNumber || parseBooleanText(trimmedText) !== null
    ? trimmedText
    : convertValueToRaw(text);
}

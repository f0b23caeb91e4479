import { format } from 'numfmt';
import {
  assertTextLength,
  convertToBoolean,
  convertToInteger,
  convertToNumber,
  convertToText,
  convertToValue,
} from '../coercion.ts';
import { isUsableNumberFormat, parseNumberText } from '../input.ts';
import { isMatrix, type Operand, visitOffsets } from '../matrix.ts';
import { assertArgument } from '../values.ts';
import type { FunctionDefinition, FunctionFamily } from './definition.ts';
import { searchWildcards } from './wildcards.ts';

// Positions and lengths count code points, so that no function splits an emoji in half.
export const TEXT_FUNCTIONS: FunctionFamily = {
  LEFT: {
    parameters: 'text, [count]',
    description: 'The first characters of text',
    evaluate: (text, count = 1) =>
      listCharacters(text).slice(0, convertToCount(count)).join(''),
  },
  RIGHT: {
    parameters: 'text, [count]',
    description: 'The last characters of text',
    evaluate: (text, count = 1) => {
      const characters = listCharacters(text);
      return characters
        .slice(Math.max(0, characters.length - convertToCount(count)))
        .join('');
    },
  },
  MID: {
    parameters: 'text, start, count',
    description: 'Characters from the middle of text',
    evaluate: (text, start, count) =>
      listCharacters(text)
        .slice(convertToIndex(start))
        .slice(0, convertToCount(count))
        .join(''),
  },
  LEN: {
    parameters: 'text',
    description: 'The number of characters',
    evaluate: text => listCharacters(text).length,
  },
  TRIM: defineTextTransform('Removes extra spaces', text =>
    text
      .split(' ')
      .filter(word => word !== '')
      .join(' '),
  ),
  UPPER: defineTextTransform('Converts to upper case', text =>
    text.toUpperCase(),
  ),
  LOWER: defineTextTransform('Converts to lower case', text =>
    text.toLowerCase(),
  ),
  PROPER: defineTextTransform('Capitalizes each word', text =>
    Array.from(text.toLowerCase())
      .map((character, index, characters) =>
        index > 0 && isLetter(characters[index - 1])
          ? character
          : character.toUpperCase(),
      )
      .join(''),
  ),
  CONCATENATE: {
    parameters: 'text1, [text2], …',
    description: 'Joins text',
    evaluate: (...texts) => joinTexts(texts, '', true),
  },
  CONCAT: {
    parameters: 'text1, [text2], …',
    description: 'Joins text and ranges',
    repeatedKinds: ['range'],
    evaluate: (...texts) => joinTexts(texts, '', true),
  },
  TEXTJOIN: {
    parameters: 'separator, skip_empty, text1, [text2], …',
    description: 'Joins text with a separator',
    kinds: ['value', 'value'],
    repeatedKinds: ['range'],
    evaluate: (separator, skipEmpty, ...texts) =>
      joinTexts(
        texts,
        convertToText(separator),
        convertToBoolean(skipEmpty ?? true),
      ),
  },
  SUBSTITUTE: {
    parameters: 'text, old_text, new_text, [occurrence]',
    description: 'Replaces part of text',
    evaluate: (text, oldText, newText, occurrence) => {
      const [source, search, replacement] = [text, oldText, newText].map(
        convertToText,
      );
      const parts = search === '' ? [source] : source.split(search);
      if (occurrence === undefined) {
        return joinTexts(parts, replacement, false);
      }
      const splitIndex = convertToIndex(occurrence) + 1;
      return splitIndex < parts.length
        ? joinTexts(
            [
              parts.slice(0, splitIndex).join(search),
              parts.slice(splitIndex).join(search),
            ],
            replacement,
            false,
          )
        : source;
    },
  },
  FIND: defineTextSearch(
    'The position of text, matching case',
    (text, search, startIndex) => text.indexOf(search, startIndex),
  ),
  SEARCH: defineTextSearch(
    'The position of text, in any case',
    searchWildcards,
  ),
  VALUE: {
    parameters: 'text',
    description: 'Converts text to a number',
    evaluate: text => {
      assertArgument(typeof convertToValue(text) !== 'boolean', 'value');
      return convertToNumber(text);
    },
  },
  TEXT: {
    parameters: 'number, format',
    description: 'Formats a number as text',
    evaluate: (number, numberFormat) => {
      const value = convertToValue(number) ?? 0;
      const pattern = convertToText(numberFormat);
      if (pattern === '') {
        return '';
      }
      assertArgument(
        isUsableNumberFormat(pattern),
        'value',
        'Use a format such as "0.00" or "yyyy-mm-dd".',
      );
      return joinTexts(
        [
          format(
            pattern,
            typeof value === 'string'
              ? (parseNumberText(value)?.value ?? value)
              : value,
            { throws: false },
          ),
        ],
        '',
        true,
      );
    },
  },
};

function defineTextTransform(
  description: string,
  transform: (text: string) => string,
): FunctionDefinition {
  return {
    parameters: 'text',
    description,
    evaluate: text => transform(convertToText(text)),
  };
}

function defineTextSearch(
  description: string,
  findIndex: (text: string, search: string, startIndex: number) => number,
): FunctionDefinition {
  return {
    parameters: 'search_text, text, [start]',
    description,
    evaluate: (searchText, text, start = 1) => {
      const search = convertToText(searchText);
      const characters = listCharacters(text);
      const source = characters.join('');
      const startIndex = convertToIndex(start);
      const index =
        startIndex > characters.length
          ? -1
          : findIndex(
              source,
              search,
              characters.slice(0, startIndex).join('').length,
            );
      assertArgument(index >= 0, 'value', 'The text wasn’t found.');
      return listCharacters(source.slice(0, index)).length + 1;
    },
  };
}

/** Checks the length while it grows, so that an oversized result is never built. */
function joinTexts(
  args: Operand[],
  separator: string,
  skipsEmpty: boolean,
): string {
  const texts: string[] = [];
  let length = -separator.length;
  function appendText(text: string, repeatCount: number) {
    if (text !== '' || (!skipsEmpty && separator !== '')) {
      length += (text.length + separator.length) * repeatCount;
      assertTextLength(length);
      texts.push(`${text}${separator}`.repeat(repeatCount - 1) + text);
    }
  }
  for (const arg of args) {
    if (isMatrix(arg)) {
      visitOffsets([arg], (row, column, repeatCount) =>
        appendText(convertToText(arg.getValue(row, column)), repeatCount),
      );
    } else {
      appendText(convertToText(arg), 1);
    }
  }
  return texts.join(separator);
}

function listCharacters(text: Operand): string[] {
  return Array.from(convertToText(text));
}

function isLetter(character: string): boolean {
  return character.toUpperCase() !== character.toLowerCase();
}

function convertToCount(operand: Operand): number {
  const count = convertToInteger(operand);
  assertArgument(
    count >= 0,
    'value',
    'The number of characters can’t be negative.',
  );
  return count;
}

function convertToIndex(position: Operand): number {
  const index = convertToInteger(position) - 1;
  assertArgument(index >= 0, 'value', 'Positions are counted from 1.');
  return index;
}

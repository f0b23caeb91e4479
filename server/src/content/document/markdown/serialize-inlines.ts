import type { Inline } from '../block-types.ts';
import { groupAdjacent } from '../inlines.ts';
import { parseInlines } from './parse-inlines.ts';
import { tokenizer } from './tokenizer.ts';

type Notation = 'delimiters' | 'tags';

/** From the outermost mark to the innermost. */
const MARK_ORDER = [
  'href',
  'bold',
  'italic',
  'strike',
  'underline',
  'code',
] as const;
const TAG_NAMES = {
  bold: 'strong',
  italic: 'em',
  strike: 's',
  underline: 'u',
  code: 'code',
};
const DELIMITERS = { bold: '**', italic: '*', strike: '~~' };

/** Uses HTML tags where CommonMark's delimiters would not read back, as in `**bold **text`. */
export function serializeInlines(inlines: Inline[]): string {
  const tagged = serializeMarks(inlines, 0, 'tags');
  if (
    inlines.every(
      inline =>
        inline.type !== 'text' || Object.keys(inline.marks).length === 0,
    )
  ) {
    return escapeEdges(tagged);
  }
  const delimited = escapeEdges(serializeMarks(inlines, 0, 'delimiters'));
  const [{ children }] = tokenizer.parseInline(delimited, {});
  const isLossless =
    serializeMarks(parseInlines(children ?? []), 0, 'tags') === tagged;
  return isLossless && !delimited.startsWith('```')
    ? delimited
    : escapeEdges(tagged);
}

export function escapeText(text: string): string {
  return text
    .replace(
      /[\\`*~[\]]|(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])|<(?! )|&(?=#?\w+;)/gu,
      '\\$&',
    )
    .replace(/[\r\n]/g, encodeEntity);
}

function serializeMarks(
  inlines: Inline[],
  markIndex: number,
  notation: Notation,
): string {
  if (markIndex === MARK_ORDER.length) {
    return inlines.map(serializeInline).join('');
  }
  const name = MARK_ORDER[markIndex];
  const getValue = (inline: Inline) =>
    inline.type === 'text' ? inline.marks[name] : undefined;
  const parts = groupAdjacent(inlines, getValue).map(group => {
    const value = getValue(group[0]);
    const content = serializeMarks(group, markIndex + 1, notation);
    if (!value) {
      // Before a link, "!" would begin an image.
      return name === 'href' && group.at(-1) !== inlines.at(-1)
        ? content.replace(/!$/, '\\!')
        : content;
    }
    if (name === 'href') {
      return `[${content}](${formatDestination(String(value))})`;
    }
    if (notation === 'tags' || name === 'underline') {
      return `<${TAG_NAMES[name]}>${content}</${TAG_NAMES[name]}>`;
    }
    return name === 'code'
      ? formatCodeSpan(group)
      : DELIMITERS[name] + content + DELIMITERS[name];
  });
  return parts.join('');
}

function serializeInline(inline: Inline): string {
  switch (inline.type) {
    case 'text':
      return escapeText(inline.text);
    case 'hardBreak':
      return '<br>';
    case 'mention':
      return `<${inline.kind === 'item' ? '#' : '@'}${inline.targetId}>`;
  }
}

function formatCodeSpan(inlines: Inline[]): string {
  const text = inlines
    .map(inline => (inline.type === 'text' ? inline.text : ''))
    .join('');
  const fence = createFence(text, 1);
  const padding = /^[` ]|[` ]$/.test(text) ? ' ' : '';
  return fence + padding + text + padding + fence;
}

/** A run of backticks that is longer than any in `text`. */
export function createFence(text: string, minLength: number): string {
  const runs: string[] = text.match(/`+/g) ?? [];
  return '`'.repeat(
    runs.reduce((length, run) => Math.max(length, run.length + 1), minLength),
  );
}

function formatDestination(href: string): string {
  const escaped = href
    .replace(/[\\()<>]|&(?=#?\w+;)/g, '\\$&')
    .replace(/[\r\n]/g, encodeEntity);
  return /[\s\p{Cc}]/u.test(escaped) ? `<${escaped}>` : escaped;
}

/** Protects what Markdown would trim, or read as the start of another block. */
function escapeEdges(line: string): string {
  return line
    .replace(/^\s|\s$/g, encodeEntity)
    .replace(/^[#>+=-]/, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2');
}

function encodeEntity(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

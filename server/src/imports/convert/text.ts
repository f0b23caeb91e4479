import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../content/limits.ts';
import { sanitizeText, truncateText } from '../../content/text.ts';
import type { UniqueNames } from '../../content/unique-names.ts';
import { ImportError } from '../import-error.ts';

/** Drops a byte order mark, and ends every line with `\n`. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return sanitizeText(
      new TextDecoder('utf-8', { fatal: true }).decode(bytes),
    ).replace(/\r\n?/g, '\n');
  } catch {
    throw new ImportError(
      'The file’s text isn’t in the UTF-8 encoding. Save it again as UTF-8 (in Excel, “CSV UTF-8”).',
    );
  }
}

export function adaptTitle(text: string, maxLength = MAX_TITLE_LENGTH): string {
  const title = sanitizeText(text)
    .replaceAll('\u200B', '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
  return truncateText(title || 'Untitled', maxLength);
}

/** Removes what a file name loses or gains: punctuation, case, and a suffix such as ` (2)`. */
export function foldTitle(title: string): string {
  return title
    .normalize()
    .replace(/ \(\d+\)$/, '')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}

export function isSameTitle(left: string, right: string): boolean {
  return foldTitle(left) === foldTitle(right);
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Adapts `text` to a tab or room name that `names` does not have yet. */
export function claimAdaptedName(names: UniqueNames, text: string): string {
  return names.claimName(
    suffix => adaptTitle(text, MAX_NAME_LENGTH - suffix.length) + suffix,
  );
}

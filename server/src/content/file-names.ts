import { sanitizeText } from './text.ts';

/** Leaves room for a number and an extension within the 255 bytes that file systems allow. */
const MAX_BASE_NAME_BYTES = 200;
/** Includes the bidirectional controls, which can disguise an extension. */
const UNSAFE_CHARACTERS = /[\s\\/:*?"<>|\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

/** A name, without an extension, that is one visible path segment on Windows, macOS, Linux and phones. */
export function createSafeBaseName(title: string): string {
  const characters = Array.from(
    sanitizeText(title)
      .normalize('NFC')
      .replace(UNSAFE_CHARACTERS, ' ')
      .replace(/^[. ]+/, ''),
  );
  while (countUtf8Bytes(characters.join('')) > MAX_BASE_NAME_BYTES) {
    characters.pop();
  }
  return (
    characters
      .join('')
      .replace(/[. ]+$/, '')
      .replace(WINDOWS_DEVICE_NAME, '$1_') || 'Untitled'
  );
}

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

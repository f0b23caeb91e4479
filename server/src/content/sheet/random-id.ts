import { uint32 } from 'lib0/random';

/** Seven characters of 0-9 and a-z. Ids are part of every cell key, so a UUID would be too long. */
export function createRandomId(): string {
  return uint32().toString(36).padStart(7, '0');
}

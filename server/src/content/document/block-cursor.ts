import { MAX_CURSOR_LENGTH } from '../limits.ts';

const PREFIX = 'blocks:';

/** A presence cursor that names whole blocks: as many of `blockIds` as fit. */
export function formatBlockCursor(blockIds: string[]): string {
  const cursor = `${PREFIX}${blockIds.join(',')},`.slice(0, MAX_CURSOR_LENGTH);
  return cursor.slice(0, cursor.lastIndexOf(','));
}

/** Undefined for the cursor of a text selection. */
export function parseBlockCursor(cursor: string): string[] | undefined {
  return cursor.startsWith(PREFIX)
    ? cursor.slice(PREFIX.length).split(',')
    : undefined;
}

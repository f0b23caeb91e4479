import {
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../server/src/content/limits.ts';

export const LONG_NAME = createLongText(MAX_NAME_LENGTH);
export const LONG_TITLE = createLongText(MAX_TITLE_LENGTH);

function createLongText(length: number) {
  return 'Quarterly Warehousing Donaudampfschifffahrtsgesellschaft '
    .repeat(4)
    .slice(0, length)
    .trim();
}

import { z } from 'zod';
import {
  INVITE_CODE_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits.ts';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_PAIR_OR_HALF =
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Removes U+0000 and replaces lone surrogates, neither of which PostgreSQL stores. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PAIR_OR_HALF, match =>
      match.length === 2 ? match : '\uFFFD',
    );
}

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIR, '_').length;
}

export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) {
    return text;
  }
  const codePoints = Array.from(text.slice(0, maxLength * 2));
  return `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(text => sanitizeText(text).trim())
    .refine(
      text => text.length > 0 && countCodePoints(text) <= maxLength,
      `Use 1 to ${maxLength.toLocaleString('en-US')} characters.`,
    );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH);

const EMAIL_ERROR = 'Enter a valid e-mail address.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_ERROR)
  .regex(z.regexes.email, EMAIL_ERROR);

export const inviteCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    'That invite code isn’t valid.',
  );

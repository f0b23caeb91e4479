import { z } from 'zod';

export const quipTokenSchema = z
  .string()
  .trim()
  .regex(/^[!-~]{1,1000}$/, 'Paste the whole token, without spaces.');

import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../content/limits.ts';
import { emailSchema } from '../content/text.ts';
import { idSchema } from '../http/common.schemas.ts';
import { userSchema } from '../users/users.schemas.ts';

export const requestCodeSchema = z.object({
  email: emailSchema,
  requestId: idSchema
    .optional()
    .describe('A random id that makes a retry of this request safe.'),
});

export const verifyCodeSchema = requestCodeSchema.extend({
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH),
});

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });

export type RequestCodeInput = z.infer<typeof requestCodeSchema>;
export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;

import { z } from 'zod';
import { nameSchema } from '../content/text.ts';
import { timestampSchema } from '../http/common.schemas.ts';

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    passkeyEnabled: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const updateUserSchema = z.object({ displayName: nameSchema });

export type UpdateUserInput = z.infer<typeof updateUserSchema>;

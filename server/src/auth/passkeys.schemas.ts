import { z } from 'zod';
import { nameSchema } from '../content/text.ts';
import { timestampSchema } from '../http/common.schemas.ts';

const base64UrlSchema = z
  .string()
  .regex(/^[\w-]+={0,2}$/, 'expected base64url');
const credentialIdSchema = base64UrlSchema.max(1400);
const credentialTypeSchema = z.literal('public-key');

export const passkeySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Passkey' });

export const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(
    z.object({ type: credentialTypeSchema, alg: z.number() }),
  ),
  excludeCredentials: z.array(
    z.object({ type: credentialTypeSchema, id: z.string() }),
  ),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.boolean(),
    userVerification: z.literal('required'),
  }),
  timeout: z.number(),
});

export const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: z.literal('required'),
  timeout: z.number(),
});

export const registerPasskeySchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: base64UrlSchema,
    attestationObject: base64UrlSchema,
  }),
  name: nameSchema.optional(),
});

export const assertPasskeySchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});

export type RegisterPasskeyInput = z.infer<typeof registerPasskeySchema>;
export type AssertPasskeyInput = z.infer<typeof assertPasskeySchema>;

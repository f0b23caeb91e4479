import { z } from 'zod';
import { MAX_CURSOR_LENGTH } from '../content/limits.ts';
import { idSchema } from '../http/common.schemas.ts';
import { registerSocketPayload } from '../realtime/socket-payloads.ts';

const base64Schema = z
  .string()
  .regex(/^[A-Za-z0-9+/]*={0,2}$/, 'expected base64');

/** `cursor` is opaque to the server; each editor defines its own encoding. */
const presenceInputSchema = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).nullable(),
});

export const joinRequestSchema = registerSocketPayload(
  'JoinRequest',
  z.union(
    [
      z.object({ itemId: idSchema, stateVector: base64Schema.optional() }),
      z.object({ roomId: idSchema }),
    ],
    {
      error: 'expected { itemId, stateVector? } or { roomId }',
    },
  ),
);

export const joinItemResultSchema = registerSocketPayload(
  'JoinItemResult',
  z.object({ update: z.string(), stateVector: z.string() }),
);

export const updateRequestSchema = registerSocketPayload(
  'UpdateRequest',
  z.object({
    itemId: idSchema,
    update: base64Schema,
    presence: presenceInputSchema.optional(),
  }),
);

export const presenceRequestSchema = registerSocketPayload(
  'PresenceRequest',
  z.object({ itemId: idSchema, presence: presenceInputSchema }),
);

const presenceEntrySchema = registerSocketPayload(
  'PresenceEntry',
  z.object({
    connectionId: z.string(),
    actorId: z.string(),
    cursor: z.string().nullable(),
    ttlMs: z
      .number()
      .describe(
        'How long the entry holds without a renewal; 0 when it leaves.',
      ),
  }),
);

export const presenceEventSchema = registerSocketPayload(
  'PresenceEvent',
  z.object({ itemId: z.string(), presence: z.array(presenceEntrySchema) }),
);

export const updateEventSchema = registerSocketPayload(
  'UpdateEvent',
  z.object({
    itemId: z.string(),
    update: z.string(),
    presence: z.array(presenceEntrySchema).optional(),
  }),
);

export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type JoinItemResult = z.infer<typeof joinItemResultSchema>;
export type UpdateRequest = z.infer<typeof updateRequestSchema>;
export type PresenceRequest = z.infer<typeof presenceRequestSchema>;
export type PresenceEntry = z.infer<typeof presenceEntrySchema>;
export type PresenceEvent = z.infer<typeof presenceEventSchema>;
export type UpdateEvent = z.infer<typeof updateEventSchema>;

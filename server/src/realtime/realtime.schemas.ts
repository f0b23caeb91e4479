import { z } from 'zod';
import { registerSocketPayload } from './socket-payloads.ts';

export const invalidateEventSchema = registerSocketPayload(
  'InvalidateEvent',
  z.object({ queryKey: z.array(z.string()) }),
);

export const revokedEventSchema = registerSocketPayload(
  'RevokedEvent',
  z.object({ kind: z.enum(['workspace', 'item', 'room']), id: z.string() }),
);

export type RevokedEvent = z.infer<typeof revokedEventSchema>;

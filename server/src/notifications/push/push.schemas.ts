import { z } from 'zod';
import { registerSocketPayload } from '../../realtime/socket-payloads.ts';
import { targetSchema } from '../notifications.schemas.ts';

const pushMessageSchema = registerSocketPayload(
  'PushMessage',
  z.object({
    title: z.string(),
    body: z.string(),
    userId: z
      .string()
      .describe('The recipient; the app ignores a push for another account.'),
    notificationId: z
      .string()
      .nullable()
      .describe('Null for a direct message.'),
    target: targetSchema,
  }),
);

export const registerDeviceSchema = z.object({
  token: z
    .string()
    .regex(/^[!-~]{1,2048}$/, 'expected 1 to 2048 printable ASCII characters'),
});

export type PushMessage = z.infer<typeof pushMessageSchema>;
export type RegisterDeviceInput = z.infer<typeof registerDeviceSchema>;

import { z } from 'zod';
import { MAX_MEMBER_COUNT } from '../content/limits.ts';
import { sanitizeText } from '../content/text.ts';
import { idSchema } from '../http/common.schemas.ts';
import { renderedContentSchema } from '../rendering/rendering.schemas.ts';

export const sharingSchema = z
  .object({
    userIds: z
      .array(z.string())
      .describe('The members with whom the item is shared.'),
    guestUrl: z.string().nullable(),
    canCreateGuestLink: z.boolean(),
  })
  .meta({ id: 'Sharing' });

export const shareItemSchema = z
  .object({ userIds: z.array(idSchema).min(1).max(MAX_MEMBER_COUNT) })
  .meta({ id: 'ShareItem' });

export const guestLinkSchema = z
  .object({ url: z.string() })
  .meta({ id: 'GuestLink' });

/** A mistyped token is `not_found` like a revoked one, so any text passes. */
export const guestTokenSchema = z.string().overwrite(sanitizeText);

export const guestItemSchema = z
  .object({ title: z.string(), content: renderedContentSchema })
  .meta({ id: 'GuestItem' });

export type GuestItem = z.input<typeof guestItemSchema>;
export type Sharing = z.infer<typeof sharingSchema>;
export type ShareItemInput = z.infer<typeof shareItemSchema>;
export type GuestLink = z.infer<typeof guestLinkSchema>;

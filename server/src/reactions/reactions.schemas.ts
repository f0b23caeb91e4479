import { z } from 'zod';
import { idSchema } from '../http/common.schemas.ts';
import { REACTION_TARGET_TYPES } from './reactions.tables.ts';

const SINGLE_EMOJI = new RegExp('^\\p{RGI_Emoji}$', 'v');
const TEXT_STYLE_EMOJI =
  /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

/** Keyboards disagree on variation selectors; this returns Unicode's fully qualified form. */
function normalizeEmoji(emoji: string): string {
  return emoji
    .replace(/\uFE0E|\uFE0F/g, '')
    .replace(TEXT_STYLE_EMOJI, '$&\uFE0F');
}

export const reactionGroupSchema = z
  .object({ emoji: z.string(), userIds: z.array(z.string()) })
  .meta({ id: 'ReactionGroup' });

export const reactionListSchema = z.object({
  reactions: z.array(reactionGroupSchema),
});

export const setReactionSchema = z
  .object({
    targetType: z.enum(REACTION_TARGET_TYPES),
    targetId: idSchema,
    emoji: z
      .string()
      .overwrite(normalizeEmoji)
      .refine(emoji => SINGLE_EMOJI.test(emoji), 'expected one emoji'),
    isPresent: z
      .boolean()
      .describe(
        'True adds the reaction and false removes it, so a retry changes nothing.',
      ),
  })
  .meta({ id: 'SetReaction' });

export type ReactionGroup = z.infer<typeof reactionGroupSchema>;
export type SetReactionInput = z.infer<typeof setReactionSchema>;

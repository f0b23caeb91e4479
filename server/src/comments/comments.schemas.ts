import { z } from 'zod';
import {
  messageBodySchema,
  sanitizeText,
  truncateText,
} from '../content/text.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema, timeCursorSchema } from '../http/pagination.ts';
import { reactionGroupSchema } from '../reactions/reactions.schemas.ts';

const MAX_ANCHOR_ID_LENGTH = 256;
const MAX_RANGE_LENGTH = 1024;
const MAX_QUOTE_LENGTH = 500;

export const commentSchema = z
  .object({
    id: z.string(),
    threadId: z.string(),
    authorId: z.string(),
    importedAuthorName: z.string().nullable(),
    body: z.string(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
    reactions: z.array(reactionGroupSchema),
  })
  .meta({ id: 'Comment' });

export const threadSchema = z
  .object({
    id: z.string(),
    itemId: z.string(),
    anchorBlockId: z.string().nullable(),
    quote: z.string(),
    range: z.string().nullable(),
    resolved: z.boolean(),
    createdAt: timestampSchema,
    comments: z.array(commentSchema).describe('Oldest first.'),
  })
  .meta({ id: 'CommentThread' });

export const threadPageSchema = createPageSchema(threadSchema).meta({
  id: 'CommentThreadPage',
});

export const listThreadsSchema = z.object({
  cursor: timeCursorSchema.optional(),
});

export const quoteSchema = z
  .string()
  .overwrite(text => truncateText(sanitizeText(text).trim(), MAX_QUOTE_LENGTH));

export const createCommentSchema = z
  .object({
    id: idSchema
      .optional()
      .describe('The same author repeating an `id` gets the first result.'),
    body: messageBodySchema,
  })
  .meta({ id: 'CreateComment' });

export const createThreadSchema = createCommentSchema
  .extend({
    anchorBlockId: z
      .string()
      .overwrite(sanitizeText)
      .min(1)
      .max(MAX_ANCHOR_ID_LENGTH)
      .nullish()
      .describe(
        'A block id, a cell key or a slide id. Without it the thread is on the whole item.',
      ),
    quote: quoteSchema.optional(),
    range: z
      .string()
      .overwrite(sanitizeText)
      .max(MAX_RANGE_LENGTH)
      .optional()
      .describe('The encoded Yjs relative positions of selected text.'),
  })
  .meta({ id: 'CreateThread' });

export const updateCommentSchema = z.object({ body: messageBodySchema });
export const updateThreadSchema = z.object({ resolved: z.boolean() });

export type Comment = z.input<typeof commentSchema>;
export type CommentThread = z.input<typeof threadSchema>;
export type ListThreadsQuery = z.infer<typeof listThreadsSchema>;
export type CreateCommentInput = z.infer<typeof createCommentSchema>;
export type CreateThreadInput = z.infer<typeof createThreadSchema>;
export type UpdateCommentInput = z.infer<typeof updateCommentSchema>;
export type UpdateThreadInput = z.infer<typeof updateThreadSchema>;

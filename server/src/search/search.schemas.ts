import { z } from 'zod';
import { ROOM_KINDS } from '../chat/chat.tables.ts';
import { MAX_TITLE_LENGTH } from '../content/limits.ts';
import {
  timestampSchema,
  workspaceQuerySchema,
} from '../http/common.schemas.ts';
import { ITEM_TYPES } from '../items/items.tables.ts';

export const searchQuerySchema = workspaceQuerySchema.extend({
  q: z.string().max(MAX_TITLE_LENGTH * 2),
});

const highlightedTextSchema = z
  .array(z.object({ text: z.string(), isMatch: z.boolean() }))
  .meta({ id: 'HighlightedText' });

const docResultSchema = z
  .object({
    itemId: z.string(),
    type: z.enum(ITEM_TYPES),
    title: z.string(),
    highlightedTitle: highlightedTextSchema,
    snippet: highlightedTextSchema.describe(
      'Empty when only the title matches.',
    ),
    label: z.string().optional(),
    anchorId: z.string().optional(),
    threadId: z.string().optional(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'DocResult' });

const messageResultSchema = z
  .object({
    messageId: z.string(),
    roomId: z.string(),
    roomKind: z.enum(ROOM_KINDS),
    roomName: z
      .string()
      .nullable()
      .describe('The name of a team room, or the title of a room’s item.'),
    authorId: z.string(),
    importedAuthorName: z.string().nullable(),
    snippet: highlightedTextSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'MessageResult' });

const personResultSchema = z
  .object({
    userId: z.string(),
    displayName: z.string(),
    highlightedName: highlightedTextSchema,
    highlightedEmail: highlightedTextSchema.describe(
      'Empty for a caller that is an agent.',
    ),
  })
  .meta({ id: 'PersonResult' });

export const searchResultsSchema = z
  .object({
    docs: z.array(docResultSchema),
    messages: z.array(messageResultSchema),
    people: z.array(personResultSchema),
  })
  .meta({ id: 'SearchResults' });

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type HighlightedText = z.infer<typeof highlightedTextSchema>;
export type DocResult = z.input<typeof docResultSchema>;
export type MessageResult = z.input<typeof messageResultSchema>;
export type PersonResult = z.input<typeof personResultSchema>;
export type SearchResults = z.input<typeof searchResultsSchema>;

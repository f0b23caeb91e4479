import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema, sequenceCursorSchema } from '../http/pagination.ts';
import { renderedContentSchema } from '../rendering/rendering.schemas.ts';
import { VERSION_KINDS } from './versions.tables.ts';

export const versionSchema = z
  .object({
    id: z.string(),
    itemId: z.string(),
    kind: z.enum(VERSION_KINDS),
    authorId: z.string(),
    authorIsAgent: z.boolean(),
    runId: z
      .string()
      .nullable()
      .describe(
        'Shared by the versions saved before consecutive edits of one agent.',
      ),
    restoredVersionCreatedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Version' });

const listedVersionSchema = versionSchema
  .extend({
    isCurrent: z.boolean().describe('The item has not changed since.'),
  })
  .meta({ id: 'ListedVersion' });

export const versionPageSchema = createPageSchema(listedVersionSchema).meta({
  id: 'VersionPage',
});

export const versionPreviewSchema = z
  .object({
    version: versionSchema,
    content: renderedContentSchema,
    previousCreatedAt: timestampSchema
      .nullable()
      .describe('`createdAt` of the version since which changes are marked.'),
    insertionCount: z.number(),
    deletionCount: z.number(),
    modificationCount: z
      .number()
      .describe('Changes of formatting and of checkboxes.'),
    agentRun: z
      .object({ editCount: z.number(), undoneAt: timestampSchema.nullable() })
      .optional()
      .describe(
        'Present when the version begins a run of agent edits, whose changes `content` then shows.',
      ),
  })
  .meta({ id: 'VersionPreview' });

export const undoResultSchema = z
  .object({
    isChanged: z.boolean(),
    conflicts: z
      .array(z.string())
      .describe(
        'The text of each block, or the name of each cell, that was left because it has changed since.',
      ),
  })
  .meta({ id: 'UndoResult' });

export const listVersionsSchema = z.object({
  cursor: sequenceCursorSchema.optional(),
});

export const createVersionSchema = z
  .object({
    id: idSchema.optional(),
    state: z
      .base64()
      .describe(
        'The Yjs state of a device, from before a merge that dropped its edits.',
      ),
  })
  .meta({ id: 'CreateVersion' });

export type VersionPreview = z.input<typeof versionPreviewSchema>;
export type UndoResult = z.infer<typeof undoResultSchema>;
export type ListVersionsQuery = z.infer<typeof listVersionsSchema>;
export type CreateVersionInput = z.infer<typeof createVersionSchema>;

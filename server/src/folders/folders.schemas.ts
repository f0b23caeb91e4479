import { z } from 'zod';
import { titleSchema } from '../content/text.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';

export const folderSchema = z
  .object({
    id: z.string(),
    workspaceId: z.string(),
    parentId: z.string().nullable(),
    name: z.string(),
    position: z.number(),
    updatedAt: timestampSchema.describe(
      'The last change to the folder or to an item directly in it.',
    ),
    itemCount: z
      .number()
      .describe('The items directly in the folder that the caller may open.'),
    folderCount: z.number(),
  })
  .meta({ id: 'Folder' });

export const createFolderSchema = z.object({
  id: idSchema.optional(),
  workspaceId: idSchema,
  parentId: idSchema.nullish(),
  name: titleSchema,
});

export const updateFolderSchema = createFolderSchema
  .pick({ name: true, parentId: true })
  .partial()
  .meta({ id: 'UpdateFolder' });

export type FolderSummary = z.input<typeof folderSchema>;
export type CreateFolderInput = z.infer<typeof createFolderSchema>;
export type UpdateFolderInput = z.infer<typeof updateFolderSchema>;

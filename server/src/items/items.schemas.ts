import { z } from 'zod';
import { titleSchema } from '../content/text.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema, timeCursorSchema } from '../http/pagination.ts';
import { ITEM_TYPES, VISIBILITIES } from './items.tables.ts';

const MAX_REORDERED_FAVORITE_COUNT = 5000;

export const itemSchema = z
  .object({
    id: z.string(),
    workspaceId: z.string(),
    folderId: z.string().nullable(),
    type: z.enum(ITEM_TYPES),
    title: z.string(),
    visibility: z.enum(VISIBILITIES),
    createdBy: z.string(),
    updatedBy: z.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Item' });

export const itemPageSchema = createPageSchema(itemSchema).meta({
  id: 'ItemPage',
});

export const listItemsSchema = z.object({
  workspaceId: idSchema,
  folderId: z
    .union([idSchema, z.literal('root')])
    .optional()
    .describe('`root` selects the items in no folder.'),
  type: z.enum(ITEM_TYPES).optional(),
  cursor: timeCursorSchema.optional(),
});

export const createItemSchema = z
  .object({
    id: idSchema.optional(),
    workspaceId: idSchema,
    folderId: idSchema.nullish(),
    type: z.enum(ITEM_TYPES),
    title: titleSchema,
    visibility: z.enum(VISIBILITIES).optional(),
  })
  .meta({ id: 'CreateItem' });

export const updateItemSchema = createItemSchema
  .pick({ title: true, folderId: true, visibility: true })
  .partial()
  .meta({ id: 'UpdateItem' });

export const listTrashSchema = listItemsSchema.pick({
  workspaceId: true,
  cursor: true,
});

export const duplicateItemSchema = z
  .object({
    id: idSchema
      .optional()
      .describe('The id of the copy; it makes a retry safe.'),
  })
  .default({});

export const reorderFavoritesSchema = z.object({
  itemIds: z.array(idSchema).max(MAX_REORDERED_FAVORITE_COUNT),
});

export type ListTrashQuery = z.infer<typeof listTrashSchema>;
export type DuplicateItemInput = z.infer<typeof duplicateItemSchema>;
export type ReorderFavoritesInput = z.infer<typeof reorderFavoritesSchema>;
export type ListItemsQuery = z.infer<typeof listItemsSchema>;
export type CreateItemInput = z.infer<typeof createItemSchema>;
export type UpdateItemInput = z.infer<typeof updateItemSchema>;

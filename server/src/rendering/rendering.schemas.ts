import { z } from 'zod';
import {
  alignSchema,
  blockSchema,
  changeSchema,
  flagSchema,
} from '../content/document/rendered-blocks.ts';
import { timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';

const sheetCellSchema = z
  .object({
    columnIndex: z.number(),
    text: z.string(),
    align: alignSchema,
    bold: flagSchema,
    previousText: z
      .string()
      .optional()
      .describe('Set for a cell that changed since the previous version.'),
    isFormatChanged: flagSchema.describe(
      'Set for a cell whose text is the same as in the previous version and whose format is not.',
    ),
  })
  .meta({ id: 'RenderedSheetCell' });

const tabSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    rows: z
      .array(
        z.object({ rowIndex: z.number(), cells: z.array(sheetCellSchema) }),
      )
      .describe('Only the rows and cells with content.'),
  })
  .meta({ id: 'RenderedTab' });

const linkSchema = z
  .object({
    id: z.string(),
    status: z.enum(['live', 'removed', 'no_access']),
    blocks: z
      .array(blockSchema)
      .describe(
        'The last snapshot when `status` is `removed`; empty without access.',
      ),
    sourceKey: z
      .string()
      .nullable()
      .describe('Equal for links to the same content. Null for a guest.'),
    sourceTitle: z.string().nullable(),
    rangeName: z.string().nullable(),
    savedAt: timestampSchema
      .nullable()
      .describe('When `blocks` was last the content of the source.'),
  })
  .meta({ id: 'RenderedLink' });

const slideSchema = z
  .object({ id: z.string(), links: z.array(linkSchema), change: changeSchema })
  .meta({ id: 'RenderedSlide' });

export const slidePageSchema = createPageSchema(slideSchema).meta({
  id: 'SlidePage',
});

/** An item for display only: names and values are resolved, and a document's block tree is a flat list. */
export const renderedContentSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('doc'), blocks: z.array(blockSchema) }),
    z.object({ type: z.literal('sheet'), tabs: z.array(tabSchema) }),
    z.object({ type: z.literal('deck'), slides: z.array(slideSchema) }),
  ])
  .meta({ id: 'RenderedContent' });

export type RenderedSheetCell = z.infer<typeof sheetCellSchema>;
export type RenderedTab = z.infer<typeof tabSchema>;
export type RenderedSlide = z.input<typeof slideSchema>;
export type RenderedContent = z.input<typeof renderedContentSchema>;

export interface ChangeCounts {
  insertionCount: number;
  deletionCount: number;
  /** Changes of formatting and of checkboxes. */
  modificationCount: number;
}

export interface Rendering extends ChangeCounts {
  content: RenderedContent;
}

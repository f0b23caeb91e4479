import { z } from 'zod';

export const changeSchema = z
  .enum(['inserted', 'deleted'])
  .optional()
  .describe('Set only in the preview of a version.');
const spanChangeSchema = z
  .enum(['inserted', 'deleted', 'formatted'])
  .optional()
  .describe('Set only in the preview of a version.');
const blockChangeSchema = z
  .enum(['inserted', 'deleted', 'formatted', 'checked', 'unchecked'])
  .optional()
  .describe('Set only in the preview of a version.');
export const alignSchema = z.enum(['left', 'center', 'right']);
export const flagSchema = z.boolean().optional();

const spanSchema = z
  .object({
    text: z.string(),
    bold: flagSchema,
    italic: flagSchema,
    underline: flagSchema,
    strike: flagSchema,
    code: flagSchema,
    href: z.string().optional(),
    isMention: flagSchema,
    change: spanChangeSchema,
  })
  .meta({ id: 'RenderedSpan' });

const tableCellSchema = z
  .object({
    id: z.string(),
    spans: z.array(spanSchema),
    isHeader: z.boolean(),
    align: alignSchema,
  })
  .meta({ id: 'RenderedTableCell' });

const markerSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('bullet') }),
    z.object({ type: z.literal('number'), number: z.number() }),
    z.object({ type: z.literal('checkbox'), isChecked: z.boolean() }),
  ])
  .meta({ id: 'RenderedMarker' });

const blockLayoutSchema = z.object({
  id: z.string(),
  listDepth: z.number(),
  isQuoted: z.boolean(),
  marker: markerSchema.optional(),
  change: blockChangeSchema,
});

export const blockSchema = z
  .discriminatedUnion('type', [
    blockLayoutSchema.extend({
      type: z.literal('text'),
      style: z.enum(['paragraph', 'heading1', 'heading2', 'heading3', 'code']),
      spans: z.array(spanSchema),
    }),
    blockLayoutSchema.extend({ type: z.literal('divider') }),
    blockLayoutSchema.extend({
      type: z.literal('image'),
      fileId: z.string(),
      alt: z.string(),
      width: z.number().nullable(),
      height: z.number().nullable(),
    }),
    blockLayoutSchema.extend({
      type: z.literal('table'),
      rows: z.array(z.array(tableCellSchema)),
      sheetTitle: z.string().optional().describe('Set for a live sheet range.'),
    }),
    blockLayoutSchema.extend({
      type: z.literal('unavailable'),
      reason: z.enum(['no_access', 'removed']),
    }),
  ])
  .meta({ id: 'RenderedBlock' });

export type RenderedSpan = z.infer<typeof spanSchema>;
export type RenderedTableCell = z.infer<typeof tableCellSchema>;
export type RenderedMarker = z.infer<typeof markerSchema>;
export type RenderedBlock = z.infer<typeof blockSchema>;

import { z } from 'zod';
import { createPageSchema } from '../http/pagination.ts';

const MAX_OPERATION_COUNT = 1000;

const blockSchema = z
  .object({
    id: z.string(),
    type: z.string(),
    markdown: z.string(),
    hash: z
      .string()
      .describe('Changes when the Markdown changes. Send it as expectedHash.'),
  })
  .meta({ id: 'MarkdownBlock' });

export const blockPageSchema = createPageSchema(blockSchema);

const blockIdSchema = z.string().min(1).max(200);
const expectedHashSchema = z.string().min(1).max(200);

const blockOperationSchema = z
  .discriminatedUnion('type', [
    z.strictObject({ type: z.literal('append'), markdown: z.string() }),
    z.strictObject({
      type: z.literal('insert'),
      afterBlockId: blockIdSchema,
      markdown: z.string(),
    }),
    z.strictObject({
      type: z.literal('replace'),
      blockId: blockIdSchema,
      expectedHash: expectedHashSchema,
      markdown: z.string(),
    }),
    z.strictObject({
      type: z.literal('delete'),
      blockId: blockIdSchema,
      expectedHash: expectedHashSchema,
    }),
  ])
  .meta({ id: 'BlockOperation' });

export const editBlocksSchema = z.strictObject({
  operations: z.array(blockOperationSchema).min(1).max(MAX_OPERATION_COUNT),
});

export const editBlocksResultSchema = z.object({
  blocks: z
    .array(blockSchema)
    .describe('The blocks that were added or replaced, in document order.'),
});

export type MarkdownBlock = z.infer<typeof blockSchema>;
export type BlockOperation = z.infer<typeof blockOperationSchema>;
export type EditBlocksInput = z.infer<typeof editBlocksSchema>;

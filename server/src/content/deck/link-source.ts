import { z } from 'zod';

const MAX_PART_ID_LENGTH = 200;

// Printable ASCII, because the ids are stored in PostgreSQL and joined with spaces.
const partIdSchema = z
  .string()
  .max(MAX_PART_ID_LENGTH)
  .regex(/^[!-~]+$/);
const itemIdSchema = z.guid().toLowerCase();

/** What a SlideBlockLink points to: a block of a document, or a range of a sheet. */
export const linkSourceSchema = z.union([
  z.object({ itemId: itemIdSchema, blockId: partIdSchema }),
  z.object({
    itemId: itemIdSchema,
    tabId: partIdSchema,
    startRowId: partIdSchema,
    startColumnId: partIdSchema,
    endRowId: partIdSchema,
    endColumnId: partIdSchema,
  }),
]);

export type LinkSource = z.infer<typeof linkSourceSchema>;

/** Equal for links that show the same content. */
export function getSourceKey(source: LinkSource): string {
  const partIds =
    'blockId' in source
      ? [source.blockId]
      : [
          source.tabId,
          source.startRowId,
          source.startColumnId,
          source.endRowId,
          source.endColumnId,
        ];
  return [source.itemId, ...partIds].join(' ');
}

import { z } from 'zod';
import { parseCellName, parseRangeName } from '../content/formula/address.ts';
import { ERROR_CODES } from '../content/formula/values.ts';

const tabNameSchema = z
  .string()
  .optional()
  .describe('The name of a tab; the first tab by default.');

export const listCellsSchema = z.object({
  range: z
    .string()
    .refine(
      name => parseRangeName(name) !== null,
      'expected a cell or a range within A1:XFD1048576, such as A1:C9',
    )
    .optional()
    .describe('A cell or a range, such as A1:C9; the whole tab by default.'),
  tab: tabNameSchema,
});

export const updateCellsSchema = z
  .object({
    tab: tabNameSchema,
    cells: z.array(
      z.object({
        ref: z
          .string()
          .refine(
            name => parseCellName(name) !== null,
            'expected a cell within A1:XFD1048576, such as B4',
          ),
        raw: z
          .string()
          .describe(
            'The text as a user would type it. An empty string clears the cell and its format.',
          ),
      }),
    ),
  })
  .meta({ id: 'UpdateCells' });

const cellSchema = z
  .object({
    ref: z.string(),
    raw: z.string(),
    computed: z
      .union([z.number(), z.string(), z.boolean()])
      .nullable()
      .describe('Null for an error. A date is its serial number.'),
    formatted: z.string(),
    error: z.enum(['none', ...ERROR_CODES]),
    hasImportedValue: z
      .literal(true)
      .optional()
      .describe(
        '`raw` is an imported formula that cannot be evaluated, and `computed` is its last value.',
      ),
  })
  .meta({ id: 'Cell' });

export const cellListSchema = z
  .object({ cells: z.array(cellSchema) })
  .meta({ id: 'CellList' });

const tabSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    usedRange: z
      .string()
      .nullable()
      .describe(
        'From A1 to the last filled row and column; null when the tab is empty.',
      ),
  })
  .meta({ id: 'SheetTab' });

export const tabListSchema = z
  .object({ data: z.array(tabSchema), nextCursor: z.null() })
  .meta({ id: 'SheetTabList' });

export type ListCellsQuery = z.infer<typeof listCellsSchema>;
export type UpdateCellsInput = z.infer<typeof updateCellsSchema>;
export type CellList = z.infer<typeof cellListSchema>;
export type TabList = z.infer<typeof tabListSchema>;

import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { editBlocksSchema } from '../documents/blocks.schemas.ts';
import { BlocksService } from '../documents/blocks.service.ts';
import { ApiError } from '../http/api-error.ts';
import { idSchema } from '../http/common.schemas.ts';
import type { Page } from '../http/pagination.ts';
import { ItemsService } from '../items/items.service.ts';
import { listCellsSchema, updateCellsSchema } from '../sheets/cells.schemas.ts';
import { CellsService } from '../sheets/cells.service.ts';
import { defineTool, DESTRUCTIVE, READ_ONLY, type Tool } from './tool.ts';

/** Characters of JSON; common clients cut a result at about 25,000 tokens. */
const MAX_PAGE_LENGTH = 40_000;

const cursorSchema = z
  .string()
  .optional()
  .describe('The nextCursor of the previous page.');

@Injectable()
export class ContentTools {
  constructor(
    private readonly blocks: BlocksService,
    private readonly cells: CellsService,
    private readonly items: ItemsService,
  ) {}

  createTools(): Tool[] {
    return [
      defineTool({
        name: 'read_document',
        description:
          'Reads a doc as top-level blocks of Markdown, each with the id and hash that edit_document needs. While nextCursor is not null, pass it as cursor. For a sheet, use read_cells.',
        annotations: READ_ONLY,
        inputSchema: z.strictObject({ itemId: idSchema, cursor: cursorSchema }),
        runTool: async (agent, { itemId, cursor }) => {
          const { title } = await this.items.getItem(agent, itemId);
          const { data: blocks } = await this.blocks.listBlocks(agent, itemId);
          const { data, nextCursor } = slicePage(
            blocks,
            block => block.id,
            cursor,
          );
          return { title, blocks: data, nextCursor };
        },
      }),
      defineTool({
        name: 'edit_document',
        description:
          'Changes the blocks of a doc with Markdown: all operations, in order, or none. Replace only the blocks that need it, and keep sheaf: links, <@id> and <#id> as they are. ' +
          'replace and delete take the hash from read_document as expectedHash. Error stale_block means that someone has changed the block: redo your change on details.block and use its hash. Returns the written blocks.',
        annotations: DESTRUCTIVE,
        inputSchema: z.strictObject({
          itemId: idSchema,
          ...editBlocksSchema.shape,
        }),
        runTool: (agent, { itemId, operations }) =>
          this.blocks.editBlocks(agent, itemId, operations),
      }),
      defineTool({
        name: 'read_cells',
        description:
          'Reads the filled cells of a sheet, row by row, with what was typed (raw) and its value (computed), and lists the tabs. While nextCursor is not null, pass it as cursor.',
        annotations: READ_ONLY,
        inputSchema: z.strictObject({
          itemId: idSchema,
          ...listCellsSchema.shape,
          cursor: cursorSchema,
        }),
        runTool: async (agent, { itemId, cursor, ...query }) => {
          const [{ cells }, tabPage] = await Promise.all([
            this.cells.listCells(agent, itemId, query),
            cursor ? undefined : this.cells.listTabs(agent, itemId),
          ]);
          const { data, nextCursor } = slicePage(
            cells,
            cell => cell.ref,
            cursor,
          );

          return {
            tabs: tabPage?.data.map(({ name, usedRange }) => ({
              name,
              usedRange,
            })),
            cells: data,
            nextCursor,
          };
        },
      }),
      defineTool({
        name: 'write_cells',
        description:
          'Overwrites cells of a sheet: all or none. raw is what a person would type, such as 12.5, Freight or =SUM(B2:B9). Use read_cells afterwards to check the results of formulas.',
        annotations: { ...DESTRUCTIVE, idempotentHint: true },
        inputSchema: z.strictObject({
          itemId: idSchema,
          tab: updateCellsSchema.shape.tab,
          cells: z.array(updateCellsSchema.shape.cells.element.strict()).min(1),
        }),
        runTool: async (agent, { itemId, ...input }) => {
          await this.cells.updateCells(agent, itemId, input);
          return { writtenCellCount: input.cells.length };
        },
      }),
    ];
  }
}

/** A cursor is the key of the page's first row, so that edits between two calls shift no row out of the pages. */
function slicePage<Row>(
  rows: Row[],
  getKey: (row: Row) => string,
  cursor: string | undefined,
): Page<Row> {
  const startIndex =
    cursor === undefined ? 0 : rows.findIndex(row => getKey(row) === cursor);
  if (startIndex === -1) {
    throw new ApiError(
      'conflict',
      `cursor: ${cursor} no longer exists; read again without cursor`,
    );
  }
  let endIndex = startIndex;
  for (
    let length = 0;
    endIndex < rows.length && length < MAX_PAGE_LENGTH;
    endIndex++
  ) {
    length += JSON.stringify(rows[endIndex]).length;
  }
  return {
    data: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? getKey(rows[endIndex]) : null,
  };
}

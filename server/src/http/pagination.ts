import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

export const PAGE_SIZE = 100;

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

export function createPageSchema<Schema extends z.ZodType>(rowSchema: Schema) {
  return z.object({
    data: z.array(rowSchema),
    nextCursor: z.string().nullable(),
  });
}

/** `rows` comes from a query with a limit of `pageSize + 1`. */
export function createPage<Row>(
  rows: Row[],
  getCursor: (row: Row) => string,
  pageSize = PAGE_SIZE,
): Page<Row> {
  const nextCursor =
    rows.length > pageSize ? getCursor(rows[pageSize - 1]) : null;
  return { data: rows.slice(0, pageSize), nextCursor };
}

/** For a list whose length a product limit bounds. */
export function createSinglePage<Row>(rows: Row[]): Page<Row> {
  return { data: rows, nextCursor: null };
}

export const sequenceCursorSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'expected a nextCursor value');

export const timeCursorSchema = z
  .string()
  .regex(
    /^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    'expected a nextCursor value',
  );

export function formatTimeCursor(time: Date, id: string): string {
  return `${time.getTime()}_${id}`;
}

/** Selects the rows after `cursor` in a list ordered by time and id, both descending. */
export function buildTimeCursorCondition(
  timeColumn: AnyColumn,
  idColumn: AnyColumn,
  cursor: string | undefined,
): SQL | undefined {
  if (!cursor) {
    return undefined;
  }
  const [timeMs, id] = cursor.split('_');
  return sql`(${timeColumn}, ${idColumn}) < (${new Date(Number(timeMs))}, ${id})`;
}

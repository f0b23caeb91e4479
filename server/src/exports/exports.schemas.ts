import { z } from 'zod';

export const exportQuerySchema = z.object({
  format: z
    .enum(['md', 'csv', 'xlsx'])
    .describe('`md` for a document or deck; `csv` or `xlsx` for a sheet.'),
  tabId: z
    .string()
    .max(200)
    .optional()
    .describe('The tab that a CSV file holds. The default is the first.'),
});

export type ExportQuery = z.infer<typeof exportQuerySchema>;

import { z } from 'zod';
import { quipTokenSchema } from '../content/quip-token.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';
import { VISIBILITIES } from '../items/items.tables.ts';
import {
  ENTRY_TYPES,
  IMPORT_SOURCES,
  JOB_STATUSES,
  OUTCOMES,
  REASON_CODES,
} from './imports.tables.ts';

export const createImportSchema = z
  .object({
    workspaceId: idSchema,
    visibility: z
      .enum(VISIBILITIES)
      .optional()
      .describe('The default is `restricted`.'),
    token: quipTokenSchema
      .optional()
      .describe(
        'A personal Quip token. Required unless `file` is sent as multipart.',
      ),
    folderIds: z
      .array(z.string().regex(/^[\w-]{1,64}$/))
      .min(1)
      .max(10_000)
      .optional()
      .describe('Ids from `QuipAccount.folders`. The default is all.'),
  })
  .meta({ id: 'CreateImport' });

export const readQuipAccountSchema = z
  .object({ workspaceId: idSchema, token: quipTokenSchema })
  .meta({ id: 'ReadQuipAccount' });

export const quipAccountSchema = z
  .object({
    name: z.string(),
    folders: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        itemCount: z.number().describe('Includes subfolders.'),
        isPrivate: z.boolean(),
      }),
    ),
  })
  .meta({ id: 'QuipAccount' });

const reportEntrySchema = z
  .object({
    path: z.string(),
    title: z.string(),
    type: z.enum(ENTRY_TYPES),
    status: z.enum(OUTCOMES),
    itemId: z.string().optional(),
    roomId: z.string().optional(),
    reasonCode: z.enum(REASON_CODES).optional(),
    reason: z
      .string()
      .optional()
      .describe(
        'Text for users. For an imported entry, what could not be kept.',
      ),
  })
  .meta({ id: 'ImportReportEntry' });

const jobFields = {
  id: z.string(),
  workspaceId: z.string(),
  source: z.enum(IMPORT_SOURCES),
  sourceName: z.string(),
  visibility: z.enum(VISIBILITIES),
  status: z.enum(JOB_STATUSES),
  total: z
    .number()
    .nullable()
    .describe('Null until the source has been listed.'),
  imported: z.number(),
  skipped: z.number(),
  failed: z.number(),
  current: z
    .object({ title: z.string(), type: z.enum(ENTRY_TYPES) })
    .nullable(),
  waitingUntil: timestampSchema
    .nullable()
    .describe('The end of a wait for Quip’s rate limit.'),
  failureReason: z.string().nullable().describe('Text for users.'),
  createdAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
};

export const importJobSchema = z
  .object({
    ...jobFields,
    report: z.array(reportEntrySchema).describe('Empty until the job ends.'),
  })
  .meta({ id: 'ImportJob' });

export const importJobPageSchema = createPageSchema(
  z.object(jobFields).meta({ id: 'ImportJobSummary' }),
).meta({ id: 'ImportJobPage' });

export type CreateImportInput = z.infer<typeof createImportSchema>;
export type ReadQuipAccountInput = z.infer<typeof readQuipAccountSchema>;
export type QuipAccount = z.infer<typeof quipAccountSchema>;
export type ReportEntry = z.infer<typeof reportEntrySchema>;
export type ImportJob = z.input<typeof importJobSchema>;

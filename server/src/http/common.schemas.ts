import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

/** Accepts a Date from a service and sends an ISO 8601 string. */
export const timestampSchema = z
  .date()
  .transform(date => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const workspaceQuerySchema = z.object({ workspaceId: idSchema });

export type WorkspaceQuery = z.infer<typeof workspaceQuerySchema>;

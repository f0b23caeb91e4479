import { bigserial, pgTable } from 'drizzle-orm/pg-core';
import { bytea, createInsertTimeColumn } from '../database/columns.ts';

/** Socket.IO's PostgreSQL adapter passes payloads over the NOTIFY size limit through this table. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: createInsertTimeColumn(),
  payload: bytea(),
});

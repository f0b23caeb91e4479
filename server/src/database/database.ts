import { Logger } from '@nestjs/common';
import {
  drizzle,
  NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { describeError } from '../logging/describe-error.ts';

/** The injection token of the Drizzle client. */
export abstract class Database extends NodePgDatabase {
  declare $client: pg.Pool;
}

/** The client or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export function createPool(
  connectionString: string,
  maxConnectionCount: number,
): pg.Pool {
  const logger = new Logger('PostgreSQL');
  const logError = (error: Error) => logger.warn(describeError(error));
  const pool = new pg.Pool({
    connectionString,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners a dropped connection ends the process.
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const database: Database = drizzle(pool, DRIZZLE_CONFIG);
  database.transaction = async (callback, config) => {
    // Drizzle's own method never releases a connection on which `begin` fails.
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(
        callback,
        config,
      );
    } finally {
      client.release();
    }
  };
  return database;
}

import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobTables } from 'graphile-worker';
import { SERVER_DIRECTORY } from '../config/server-directory.ts';
import { StartupError } from '../config/startup-error.ts';
import { createPool } from './database.ts';

const MIGRATION_LOCK_ID = 1;

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, 2);
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or correct DATABASE_URL.`,
    );
  });
  try {
    // Drizzle's migrator takes no lock, and several processes may start at once.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), {
      migrationsFolder: path.join(SERVER_DIRECTORY, 'migrations'),
    });
    await migrateJobTables({ pgPool: pool });
  } finally {
    client.release();
    await pool.end();
  }
}

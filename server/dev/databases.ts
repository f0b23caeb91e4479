import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://sheaf:sheaf@localhost:5432/sheaf_dev';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function useMaintenanceClient(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  await action(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return useMaintenanceClient(databaseUrl, async client => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
    }
  });
}

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the development database's server, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `sheaf_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(DEVELOPMENT_DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      useMaintenanceClient(url, async client => {
        // `with (force)` fails on an autovacuum worker, which only a superuser may end; a plain drop cancels it.
        await client.query(
          'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
          [name],
        );
        await client.query(`drop database ${name}`);
      }),
  };
}

export async function hasUser(
  databaseUrl: string,
  email: string,
): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rowCount } = await client
    .query('select from users where email = $1', [email])
    .finally(() => client.end());
  return rowCount === 1;
}

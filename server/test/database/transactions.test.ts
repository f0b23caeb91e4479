import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createDatabase, createPool } from '../../src/database/database.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

describe('a transaction', () => {
  it('frees its slot in the pool when the connection is already closed', async () => {
    const pool = createPool(server.databaseUrl, 1);
    pool.once('acquire', client => client.end());

    await expect(
      createDatabase(pool).transaction(transaction =>
        transaction.execute(sql`select 1`),
      ),
    ).rejects.toThrow('begin');

    expect(pool.totalCount).toBe(0);
    await pool.end();
  });
});

import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

it('indexes every foreign key, so that a deletion scans no whole table', async () => {
  const { rows } = await server.database.execute(sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (
        select from pg_index
        where indrelid = conrelid and indkey[0] = conkey[1] and indpred is null)`);

  expect(rows.map(row => row.conname)).toEqual([]);
});

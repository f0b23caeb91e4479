import type { Page } from '@playwright/test';
import pg from 'pg';
import type { Backend } from './fixtures';

export function getMessageRow(page: Page, text: string) {
  return page
    .getByRole('article')
    .filter({ has: page.getByText(text, { exact: true }) });
}

export async function sendFromComposer(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Message / }).fill(text);
  await page.keyboard.press('Enter');
}

/** Appends "Message <sequence>" rows directly, without events. Returns their ids, oldest first. */
export async function insertMessages(
  { databaseUrl }: Backend,
  roomId: string,
  authorId: string,
  count: number,
): Promise<string[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(
    `with room as (update rooms set last_sequence = last_sequence + $3, last_message_at = now() where id = $1 returning *)
     insert into messages (room_id, sequence, client_id, author_id, body)
     select id, sequence, gen_random_uuid(), $2, 'Message ' || sequence
     from room, generate_series(last_sequence - $3 + 1, last_sequence) as sequence returning id`,
    [roomId, authorId, count],
  );
  await client.end();
  return rows.map(row => row.id);
}

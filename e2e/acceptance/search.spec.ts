import pg from 'pg';
import { findGeneralRoom, postMessage } from '../../dev/seed/chatRequests';
import { expect, test } from '../support/fixtures';

/** Inserted directly, because 2,000 requests would exceed the rate limit. */
async function appendMessages(
  databaseUrl,
  { roomId, authorId, sequence },
  messageCount,
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(
    `insert into messages (room_id, author_id, sequence, client_id, body)
     select $1, $2, $3 + n, gen_random_uuid(), 'Pallet ' || n || ' is loaded' from generate_series(1, $4::int) as n`,
    [roomId, authorId, sequence, messageCount],
  );
  await client.query('update rooms set last_sequence = $2 where id = $1', [
    roomId,
    sequence + messageCount,
  ]);
  await client.end();
}

for (const newerMessageCount of [0, 2000]) {
  test(`a result opens at its message, ${newerMessageCount} messages back`, async ({
    backend,
    team,
    openApp,
  }) => {
    const room = await findGeneralRoom(team.sam, team.workspaceId);
    const message = await postMessage(
      team.sam,
      room.id,
      'The budget is approved',
    );
    await appendMessages(backend.databaseUrl, message, newerMessageCount);
    const page = await openApp(team.maya);

    await page.getByRole('tab', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill('budget');
    await page
      .getByRole('group', { name: 'Messages' })
      .getByRole('button', { name: 'The budget is approved' })
      .click();

    await expect(page).toHaveURL(new RegExp(room.id));
    await expect(
      page.getByText('The budget is approved').filter({ visible: true }),
    ).toBeInViewport();
  });
}

import { findGeneralRoom, postMessage } from '../../dev/seed/chatRequests';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { getMessageRow } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('adding 👍 twice as the same user leaves no reaction', async ({
  team,
  openApp,
}) => {
  const room = await findGeneralRoom(team.maya, team.workspaceId);
  await postMessage(team.sam, room.id, 'Trucks are booked');
  async function listStoredReactions() {
    const { data } = await unwrapResponse(
      team.sam.api.GET('/rooms/{id}/messages', {
        params: { path: { id: room.id } },
      }),
    );
    return data[0].reactions;
  }
  const page = await openApp(team.maya, `rooms/${room.id}`);
  const message = getMessageRow(page, 'Trucks are booked');
  const reaction = message.getByRole('button', { name: /^👍/ });

  await message.click({ button: 'right' });
  await page.getByRole('button', { name: 'React with 👍' }).click();
  await expect(reaction).toHaveText('👍1');
  await expect
    .poll(listStoredReactions)
    .toEqual([{ emoji: '👍', userIds: [team.maya.user.id] }]);

  await reaction.click();

  await expect(reaction).toBeHidden();
  await expect.poll(listStoredReactions).toEqual([]);
});

import { describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestAgent,
  createTestUser,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { createOpenItem } from '../support/versions.ts';

const server = useTestServer();

function shareItem(client, item, user) {
  return client.post(`/items/${item.id}/shares`, { userIds: [user.id] });
}

describe('sharing with members', () => {
  it('gives a member access to a restricted item', async () => {
    const { owner, member, item } = await createOpenItem(server, {
      visibility: 'restricted',
    });
    await member.get(`/items/${item.id}`).expect(404);

    await shareItem(owner, item, member).expect(204);

    const { body } = await member.get(`/items/${item.id}/sharing`);
    expect(body.userIds).toEqual([member.id]);
  });

  it('refuses a user outside the workspace', async () => {
    const { owner, item } = await createOpenItem(server);

    const response = await shareItem(owner, item, await createTestUser(server));

    expect(response.status).toBe(400);
  });

  it('refuses a member who may not open the item', async () => {
    const { member, item } = await createOpenItem(server, {
      visibility: 'restricted',
    });

    const response = await shareItem(member, item, member);

    expect(response.status).toBe(404);
  });

  it('refuses an agent', async () => {
    const { member, workspace, item } = await createOpenItem(server);

    const response = await shareItem(
      await createTestAgent(server, workspace),
      item,
      member,
    );

    expect(response.status).toBe(403);
  });

  it('lets only the creator remove another member', async () => {
    const { owner, member, workspace, item } = await createOpenItem(server);
    const otherMember = await addTestMember(server, owner, workspace);
    await shareItem(owner, item, otherMember).expect(204);

    const response = await member.delete(
      `/items/${item.id}/shares/${otherMember.id}`,
    );

    expect(response.status).toBe(403);
  });
});

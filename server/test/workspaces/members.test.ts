import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { invites } from '../../src/workspaces/workspaces.tables.ts';
import {
  appendParagraph,
  createTestItem,
  createTestUser,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents, openReplica } from '../support/test-socket.ts';
import { countStatuses, listIds } from '../support/workspace-factories.ts';

const server = useTestServer();

async function createInvite({ owner, workspace }) {
  const response = await owner
    .post(`/workspaces/${workspace.id}/invites`)
    .expect(201);
  return response.body;
}

function removeMember({ owner, member, workspace }) {
  return owner
    .delete(`/workspaces/${workspace.id}/members/${member.id}`)
    .expect(204);
}

function guessInviteCodes(user, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      user.post('/workspaces/join', { code: '00000000' }).expect(404),
    ),
  );
}

describe('invite codes', () => {
  it('ignores case and dashes', async () => {
    const { code } = await createInvite(await createTestWorkspace(server));
    const user = await createTestUser(server);

    await user
      .post('/workspaces/join', {
        code: `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(),
      })
      .expect(200);
  });

  it.each([
    [166, 200],
    [170, 404],
  ])(
    'answers a code that is %i hours old with %i',
    async (hourCount, expectedStatus) => {
      const { id, code } = await createInvite(
        await createTestWorkspace(server),
      );
      await server.database
        .update(invites)
        .set({
          expiresAt: sql`${invites.expiresAt} - make_interval(hours => ${hourCount})`,
        })
        .where(eq(invites.id, id));
      const user = await createTestUser(server);

      await user.post('/workspaces/join', { code }).expect(expectedStatus);
    },
  );

  it('refuses a revoked code', async () => {
    const team = await createTestWorkspace(server);
    const { id, code } = await createInvite(team);
    await team.owner
      .delete(`/workspaces/${team.workspace.id}/invites/${id}`)
      .expect(204);
    const user = await createTestUser(server);

    await user.post('/workspaces/join', { code }).expect(404);
  });

  it('accepts a right code after nine wrong ones', async () => {
    const { code } = await createInvite(await createTestWorkspace(server));
    const user = await createTestUser(server);
    await guessInviteCodes(user, 9);

    await user.post('/workspaces/join', { code }).expect(200);
  });

  it('refuses a right code after ten wrong ones', async () => {
    const { code } = await createInvite(await createTestWorkspace(server));
    const user = await createTestUser(server);
    await guessInviteCodes(user, 10);

    await user.post('/workspaces/join', { code }).expect(429);
  });

  it('stops concurrent joins at 50 members', async () => {
    const team = await createTestWorkspace(server);
    const { code } = await createInvite(team);
    const users = await Promise.all(
      Array.from({ length: 55 }, () => createTestUser(server)),
    );

    const responses = await Promise.all(
      users.map(user => user.post('/workspaces/join', { code })),
    );

    expect(countStatuses(responses)).toEqual({ 200: 48, 403: 7 });
    expect(responses.find(response => !response.ok).body.reason).toBe(
      'member_limit_reached',
    );
  });
});

describe('removing a member', () => {
  it('stops their open socket at once', async () => {
    const team = await createTestWorkspace(server);
    const item = await createTestItem(team.owner, team.workspace);
    const memberSocket = await team.member.connectSocket();
    const memberReplica = await openReplica(memberSocket, item.id);
    const ownerReplica = await openReplica(
      await team.owner.connectSocket(),
      item.id,
    );
    const updates = collectEvents(memberSocket, 'crdt:update');

    await removeMember(team);
    await ownerReplica.editDoc(doc => appendParagraph(doc, 'Confidential'));
    const acknowledgement = await memberReplica.editDoc(doc =>
      appendParagraph(doc, 'Late'),
    );

    expect(acknowledgement.error.code).toBe('not_found');
    expect(updates).toEqual([]);
  });

  it('takes the workspace and its items out of their lists', async () => {
    const team = await createTestWorkspace(server);
    const item = await createTestItem(team.member, team.workspace);

    await removeMember(team);

    expect(await listIds(team.member, '/workspaces')).toEqual([]);
    await team.member.get(`/items/${item.id}`).expect(404);
    for (const path of [
      '/items',
      '/items/recent',
      '/items/trash',
      '/favorites',
      '/folders',
    ]) {
      await team.member
        .get(`${path}?workspaceId=${team.workspace.id}`)
        .expect(404);
    }
  });

  it('revokes the open invite codes', async () => {
    const team = await createTestWorkspace(server);
    const { code } = await createInvite(team);

    await removeMember(team);

    await team.member.post('/workspaces/join', { code }).expect(404);
  });

  it('keeps the invite codes when a member leaves', async () => {
    const team = await createTestWorkspace(server);
    const { code } = await createInvite(team);

    await team.member
      .delete(`/workspaces/${team.workspace.id}/members/${team.member.id}`)
      .expect(204);

    await team.member.post('/workspaces/join', { code }).expect(200);
  });
});

import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { PushSender } from '../../src/notifications/push/push-sender.ts';
import { createTestItem, createTestWorkspace } from './factories.ts';
import type { TestServer } from './test-server.ts';

/** A test workspace with one document, created by its owner. */
export async function createTestDocument(server: TestServer, fields = {}) {
  const team = await createTestWorkspace(server);
  return {
    ...team,
    item: await createTestItem(team.owner, team.workspace, fields),
  };
}

export async function createTestThread(
  author,
  item,
  body = 'Is this right?',
  fields = {},
) {
  const response = await author
    .post(`/items/${item.id}/threads`, {
      anchorBlockId: 'intro',
      quote: 'Orders pause',
      body,
      ...fields,
    })
    .expect(201);
  return response.body;
}

export async function postReply(author, thread, body: string, fields = {}) {
  return (
    await author
      .post(`/threads/${thread.id}/comments`, { body, ...fields })
      .expect(201)
  ).body;
}

export async function fetchInbox(user, workspace) {
  return (await user.get(`/inbox?workspaceId=${workspace.id}`).expect(200)).body
    .data;
}

export async function fetchUnreadCounts(user) {
  return (await user.get('/inbox/unread-counts').expect(200)).body.data;
}

/** The owner has mentioned the member in a comment on a document. */
export async function createMentionedMember(
  server: TestServer,
  itemFields = {},
) {
  const team = await createTestDocument(server, itemFields);
  const thread = await createTestThread(
    team.owner,
    team.item,
    `<@${team.member.id}> check this`,
  );
  return { ...team, commentPath: `/comments/${thread.comments[0].id}` };
}

export async function waitForDeliveries(server: TestServer) {
  const countJobs = async () => {
    const { rows } = await server.database.execute(
      sql`select from graphile_worker.jobs where task_identifier in ('emit_notifications', 'send_push')`,
    );
    return rows.length;
  };
  await expect.poll(countJobs).toBe(0);
}

/** `listPushes` resolves with what the device has received once no delivery is pending. */
export async function registerTestDevice(
  server: TestServer,
  user,
  token: string = randomUUID(),
) {
  await user.put('/push/token', { token }).expect(204);
  return {
    token,
    async listPushes() {
      await waitForDeliveries(server);
      return server.app
        .get(PushSender)
        .pushes.filter(push => push.token === token)
        .map(push => push.message);
    },
  };
}

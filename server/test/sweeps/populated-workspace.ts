import { randomUUID } from 'node:crypto';
import {
  createTestAgent,
  createTestFolder,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';

export const PRIVATE_TEXT = 'Confidential';

/** A workspace with one of each resource, and the values with which a request can address them. */
export async function createPopulatedWorkspace(server) {
  const { owner, member, workspace } = await createTestWorkspace(server, {
    plan: 'business',
  });
  const folder = await createTestFolder(server, workspace, {
    name: PRIVATE_TEXT,
  });
  const agent = await createTestAgent(server, workspace, {
    name: PRIVATE_TEXT,
  });
  const item = await createTestItem(owner, workspace, { title: PRIVATE_TEXT });
  const sheet = await createTestItem(owner, workspace, {
    title: PRIVATE_TEXT,
    type: 'sheet',
  });
  const deck = await createTestItem(owner, workspace, {
    title: PRIVATE_TEXT,
    type: 'deck',
  });
  await agent.post(`/items/${item.id}/blocks/edits`, {
    operations: [{ type: 'append', markdown: PRIVATE_TEXT }],
  });
  const { body: versions } = await owner.get(`/items/${item.id}/versions`);
  const { body: thread } = await owner.post(`/items/${item.id}/threads`, {
    anchorBlockId: 'block-1',
    body: PRIVATE_TEXT,
  });
  const { body: room } = await owner.post('/rooms', {
    workspaceId: workspace.id,
    kind: 'team',
    name: PRIVATE_TEXT,
  });
  const { body: message } = await owner.post(`/rooms/${room.id}/messages`, {
    clientId: randomUUID(),
    body: PRIVATE_TEXT,
  });
  const { body: invite } = await owner.post(
    `/workspaces/${workspace.id}/invites`,
  );

  const values = {
    workspaceId: workspace.id,
    userId: member.id,
    userIds: [member.id],
    memberIds: [member.id],
    inviteId: invite.id,
    folderId: folder.id,
    parentId: folder.id,
    folderIds: [folder.id],
    itemId: item.id,
    itemIds: [item.id],
    itemRef: item.id,
    versionId: versions.data[0].id,
    roomId: room.id,
    targetId: message.id,
    email: 'example@example.com',
    emoji: '👍',
    q: PRIVATE_TEXT,
    scope: 'folders',
    ref: 'A1',
    range: 'A1:B2',
    state: 'AAA=',
    update: 'AAA=',
    stateVector: 'AA==',
    cursor: undefined,
    tab: undefined,
    afterSequence: undefined,
    aroundMessageId: undefined,
  };
  const idsByResource = {
    workspaces: workspace.id,
    folders: folder.id,
    items: item.id,
    threads: thread.id,
    comments: thread.comments[0].id,
    rooms: room.id,
    messages: message.id,
    agents: agent.id,
  };

  /** The routes of sheets and decks need an item of their type. */
  function getExampleValues({ path }) {
    const typedItem = /cells|tabs/.test(path)
      ? sheet
      : /slide/.test(path)
        ? deck
        : item;
    return { values, idsByResource: { ...idsByResource, items: typedItem.id } };
  }
  function getToolValues(toolName: string) {
    return {
      ...values,
      itemId: toolName.endsWith('cells') ? sheet.id : item.id,
      threadId: undefined,
      query: PRIVATE_TEXT,
      waitSeconds: 0,
    };
  }

  return {
    owner,
    agent,
    workspace,
    values,
    getExampleValues,
    getToolValues,
    ids: [sheet.id, deck.id, ...Object.values(idsByResource)],
  };
}

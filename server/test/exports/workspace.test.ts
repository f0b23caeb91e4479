import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { createSafeBaseName } from '../../src/content/file-names.ts';
import { createZipStream } from '../../src/exports/zip-stream.ts';
import { createTestRoom, sendTestMessage } from '../support/chat.ts';
import {
  appendImage,
  createDocument,
  createSheet,
  downloadFile,
  readArchive,
} from '../support/exports.ts';
import {
  addTestMember,
  createTestFolder,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { PNG_BYTES } from '../support/imports.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function exportArchive(admin, workspace) {
  return readArchive(
    await downloadFile(admin, `/workspaces/${workspace.id}/export`),
  );
}

describe('the workspace archive', () => {
  it('mirrors the folders, and links items and images by relative path', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    const parent = await createTestFolder(server, workspace);
    const child = await createTestFolder(server, workspace, {
      name: 'Été',
      parentId: parent.id,
    });
    const sheet = await createSheet(
      owner,
      workspace,
      { A1: '1' },
      { title: 'Costs (net)', folderId: parent.id },
    );
    const item = await createDocument(owner, workspace, `See <#${sheet.id}>`, {
      folderId: child.id,
    });
    const image = await appendImage(owner, item);

    const entries = await exportArchive(owner, workspace);

    expect(Object.keys(entries).sort()).toEqual([
      'Suppliers/',
      'Suppliers/Costs (net).xlsx',
      'Suppliers/Été/',
      'Suppliers/Été/Plan.md',
      `images/${image.id}.png`,
    ]);
    expect(entries['Suppliers/Été/Plan.md'].toString()).toBe(
      `# Plan\n\nSee [Costs (net)](../Costs%20%28net%29.xlsx)\n\n![Floor plan](../../images/${image.id}.png)\n`,
    );
    expect(entries[`images/${image.id}.png`]).toEqual(PNG_BYTES);
  });

  it('numbers names that a file system would take for the same', async () => {
    const { owner, workspace } = await createTestWorkspace(server);
    for (const title of ['Plan', 'plan', 'Plan (2)', '../Plan']) {
      await createTestItem(owner, workspace, { title });
    }

    expect(Object.keys(await exportArchive(owner, workspace))).toEqual([
      'Plan.md',
      'plan (2).md',
      'Plan (2) (2).md',
      'Plan (3).md',
    ]);
  });

  it('holds the history of a room with names and without deleted messages', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const room = await createTestRoom(member, workspace, {
      kind: 'team',
      name: 'Move',
    });
    const { createdAt } = await sendTestMessage(member, room, {
      body: `Hi <@${owner.id}>\nVans at 9`,
    });
    const deleted = await sendTestMessage(member, room, { body: 'Wrong room' });
    await member.delete(`/messages/${deleted.id}`);

    const entries = await exportArchive(owner, workspace);

    expect(entries['Conversations/Rooms/Move.txt'].toString()).toBe(
      `Move\n\nSam Okafor, ${createdAt.slice(0, 16).replace('T', ' ')} UTC\n  Hi @Maya Chen\n  Vans at 9\n`,
    );
  });

  it('holds comments, side chats and the admin’s own direct messages', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const item = await createTestItem(member, workspace);
    await member
      .post(`/items/${item.id}/threads`, { body: 'Is this final?' })
      .expect(201);
    await sendTestMessage(member, item, { body: 'Beside the plan' });
    await sendTestMessage(
      member,
      await createTestRoom(member, workspace, {
        kind: 'dm',
        memberIds: [owner.id],
      }),
      { body: 'Lunch?' },
    );

    const entries = await exportArchive(owner, workspace);

    expect(entries['Conversations/Comments/Plan.txt'].toString()).toContain(
      'Is this final?',
    );
    expect(entries['Conversations/Side chats/Plan.txt'].toString()).toContain(
      'Beside the plan',
    );
    expect(
      entries[
        'Conversations/Direct messages/Maya Chen, Sam Okafor.txt'
      ].toString(),
    ).toContain('Lunch?');
  });

  it('holds nothing that the admin may not read, and no trash', async () => {
    const { owner, member, workspace } = await createTestWorkspace(server);
    const colleague = await addTestMember(server, owner, workspace);
    const hidden = await createTestItem(member, workspace, {
      visibility: 'restricted',
    });
    await appendImage(member, hidden);
    await member
      .post(`/items/${hidden.id}/threads`, { body: 'Private' })
      .expect(201);
    await sendTestMessage(member, hidden);
    await sendTestMessage(
      member,
      await createTestRoom(member, workspace, {
        kind: 'dm',
        memberIds: [colleague.id],
      }),
    );
    await owner.delete(`/items/${(await createTestItem(owner, workspace)).id}`);

    expect(await exportArchive(owner, workspace)).toEqual({});
  });
});

describe('createSafeBaseName', () => {
  it.each([
    ['..', 'Untitled'],
    ['C:\\Users\\a/b', 'C Users a b'],
    ['.hidden. ', 'hidden'],
    ['con', 'con_'],
    ['NUL.txt', 'NUL_.txt'],
    ['a\r\nb\u202Ec', 'a b c'],
    ['🙂'.repeat(200), '🙂'.repeat(50)],
  ])('converts %j', (title, expectedName) => {
    expect(createSafeBaseName(title)).toBe(expectedName);
  });
});

describe('createZipStream', () => {
  it('fails instead of ending when an entry cannot be created', async () => {
    async function* createEntries() {
      yield { path: 'a.txt', content: ['a'] };
      throw new Error('conversion failed');
    }

    await expect(buffer(createZipStream(createEntries()))).rejects.toThrow(
      'conversion failed',
    );
  });

  it('stops creating entries when the reader leaves', async () => {
    const onStop = vi.fn();
    async function* createEntries() {
      try {
        for (let index = 0; ; index++) {
          yield { path: `${index}.bin`, content: [randomBytes(100_000)] };
        }
      } finally {
        onStop();
      }
    }
    const stream = createZipStream(createEntries());
    await once(stream, 'readable');

    stream.destroy();

    await expect.poll(() => onStop.mock.calls.length).toBe(1);
  });
});

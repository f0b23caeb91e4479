import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createTestFolder,
  createTestItem,
  createTestWorkspace,
} from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let owner, workspace, item, folder, sheet, thread, message;

beforeAll(async () => {
  ({ owner, workspace } = await createTestWorkspace(server));
  item = await createTestItem(owner, workspace);
  sheet = await createTestItem(owner, workspace, { type: 'sheet' });
  folder = await createTestFolder(server, workspace);
  thread = (await createThread('Ready?').expect(201)).body;
  message = (await sendMessage('Ready?').expect(201)).body;
});

function createThread(body) {
  return owner.post(`/items/${item.id}/threads`, { body });
}

function sendMessage(body) {
  return owner.post(`/rooms/${item.id}/messages`, {
    clientId: randomUUID(),
    body,
  });
}

function postInWorkspace(path, fields) {
  return owner.post(path, { workspaceId: workspace.id, ...fields });
}

function setCell(ref, raw) {
  return owner.patch(`/items/${sheet.id}/cells`, { cells: [{ ref, raw }] });
}

describe.each([
  ['a new workspace’s name', 60, name => owner.post('/workspaces', { name })],
  [
    'a changed workspace name',
    60,
    name => owner.patch(`/workspaces/${workspace.id}`, { name }),
  ],
  [
    'a display name',
    60,
    displayName => owner.patch('/users/me', { displayName }),
  ],
  [
    'an agent name',
    60,
    name =>
      postInWorkspace('/agents', { name, scope: 'workspace', access: 'read' }),
  ],
  [
    'a room name',
    60,
    name => postInWorkspace('/rooms', { kind: 'team', name }),
  ],
  [
    'a new item’s title',
    200,
    title => postInWorkspace('/items', { type: 'doc', title }),
  ],
  [
    'a changed item title',
    200,
    title => owner.patch(`/items/${item.id}`, { title }),
  ],
  ['a new folder’s name', 200, name => postInWorkspace('/folders', { name })],
  [
    'a changed folder name',
    200,
    name => owner.patch(`/folders/${folder.id}`, { name }),
  ],
  ['a new message', 4000, sendMessage],
  [
    'an edited message',
    4000,
    body => owner.patch(`/messages/${message.id}`, { body }),
  ],
  ['a thread’s first comment', 4000, createThread],
  [
    'a reply',
    4000,
    body => owner.post(`/threads/${thread.id}/comments`, { body }),
  ],
  [
    'an edited comment',
    4000,
    body => owner.patch(`/comments/${thread.comments[0].id}`, { body }),
  ],
])('%s', (_description, maxLength, sendText) => {
  it(`may have ${maxLength} code points after trimming`, async () => {
    expect((await sendText(` ${'📦'.repeat(maxLength)} `)).ok).toBe(true);
  });

  it('is refused with the limit when it has one more', async () => {
    expect((await sendText('a'.repeat(maxLength + 1))).body).toEqual({
      code: 'validation_failed',
      message: expect.stringContaining(maxLength.toLocaleString('en-US')),
    });
  });
});

describe.each([
  ['MAX_CELL_TEXT_LENGTH', 32_767, length => '📦'.repeat(length)],
  ['MAX_FORMULA_LENGTH', 8192, length => `="${'a'.repeat(length - 3)}"`],
  [
    'MAX_FORMULA_DEPTH',
    64,
    depth => `=${'ABS('.repeat(depth)}1${')'.repeat(depth)}`,
  ],
])('a cell', (limitName, limit, createRaw) => {
  it(`is stored and calculated at ${limitName}`, async () => {
    await setCell('A1', createRaw(limit)).expect(204);

    const { body } = await owner.get(`/items/${sheet.id}/cells?range=A1`);

    expect(body.cells).toMatchObject([
      { raw: createRaw(limit), error: 'none' },
    ]);
  });

  it(`is refused past ${limitName}`, async () => {
    expect((await setCell('A1', createRaw(limit + 1))).body.reason).toBe(
      limitName,
    );
  });
});

describe('a cell address', () => {
  it('may be the last of Excel’s range', async () => {
    await setCell('XFD1048576', '=1+1').expect(204);

    const { body } = await owner.get(
      `/items/${sheet.id}/cells?range=XFD1048576`,
    );

    expect(body.cells).toMatchObject([{ ref: 'XFD1048576', computed: 2 }]);
  });

  it.each(['XFE1', 'A1048577'])(
    'is refused with the range at %s',
    async ref => {
      expect((await setCell(ref, '1')).body.message).toContain('A1:XFD1048576');
    },
  );
});

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';
import { getDocumentBody } from '../../src/content/document/body.ts';
import { createRange } from '../../src/content/formula/address.ts';
import { setCells } from '../../src/content/sheet/cell-edits.ts';
import {
  FIRST_TAB_ID,
  getSheetModel,
} from '../../src/content/sheet/sheet-model.ts';
import { ImagesService } from '../../src/files/images.service.ts';
import { workspaces } from '../../src/workspaces/workspaces.tables.ts';
import { createTestClient, createTestItem } from '../support/factories.ts';
import { createGuestLink } from '../support/guests.ts';
import { useTestServer } from '../support/test-server.ts';
import { openReplica } from '../support/test-socket.ts';
import { appendMarkdown, createOpenItem } from '../support/versions.ts';

const server = useTestServer();

function getAsGuest(path) {
  return createTestClient(server).get(path);
}

function setPolicy(workspace, guestLinkPolicy) {
  return server.database
    .update(workspaces)
    .set({ guestLinkPolicy })
    .where(eq(workspaces.id, workspace.id));
}

function createElement(nodeName, attributes) {
  const element = new Y.XmlElement(nodeName);
  Object.entries(attributes).forEach(([name, value]) =>
    element.setAttribute(name, value),
  );
  return element;
}

describe('a guest link', () => {
  it('is off by default', async () => {
    const { owner, item } = await createOpenItem(server);

    const { body } = await owner.get(`/items/${item.id}/sharing`);

    expect(body.guestUrl).toBeNull();
  });

  it('stays the same when it is requested again', async () => {
    const { owner, member, item } = await createOpenItem(server);

    expect(await createGuestLink(owner, item)).toBe(
      await createGuestLink(member, item),
    );
  });

  it('stays revoked when a new link is made', async () => {
    const { owner, item } = await createOpenItem(server);
    const path = await createGuestLink(owner, item);

    await owner.delete(`/items/${item.id}/guest-link`).expect(204);
    await createGuestLink(owner, item);

    expect((await getAsGuest(path)).status).toBe(404);
  });

  it('does not open a trashed item', async () => {
    const { owner, item } = await createOpenItem(server);
    const path = await createGuestLink(owner, item);

    await owner.delete(`/items/${item.id}`);

    expect((await getAsGuest(path)).status).toBe(404);
  });

  it('is revoked for good when its creator loses access', async () => {
    const { owner, member, item } = await createOpenItem(server);
    const path = await createGuestLink(member, item);

    await owner
      .patch(`/items/${item.id}`, { visibility: 'restricted' })
      .expect(200);
    await owner
      .patch(`/items/${item.id}`, { visibility: 'workspace' })
      .expect(200);

    expect((await getAsGuest(path)).status).toBe(404);
  });

  it('is revoked for good when its creator is removed from the workspace', async () => {
    const { owner, member, workspace, item } = await createOpenItem(server);
    const path = await createGuestLink(member, item);

    await owner
      .delete(`/workspaces/${workspace.id}/members/${member.id}`)
      .expect(204);
    const { body: invite } = await owner.post(
      `/workspaces/${workspace.id}/invites`,
    );
    await member.post('/workspaces/join', { code: invite.code }).expect(200);

    expect((await getAsGuest(path)).status).toBe(404);
  });
});

describe.each([
  { policy: 'everyone', role: 'member', isAllowed: true },
  { policy: 'admins', role: 'member', isAllowed: false },
  { policy: 'admins', role: 'owner', isAllowed: true },
  { policy: 'off', role: 'owner', isAllowed: false },
])('the policy $policy for the $role', ({ policy, role, isAllowed }) => {
  it(`${isAllowed ? 'allows' : 'refuses'} a new link`, async () => {
    const context = await createOpenItem(server);
    await setPolicy(context.workspace, policy);

    const response = await context[role].put(
      `/items/${context.item.id}/guest-link`,
    );

    expect(response.status).toBe(isAllowed ? 200 : 403);
  });

  it(`${isAllowed ? 'keeps' : 'suspends'} an existing link`, async () => {
    const context = await createOpenItem(server);
    const path = await createGuestLink(context[role], context.item);

    await setPolicy(context.workspace, policy);

    expect((await getAsGuest(path)).status).toBe(isAllowed ? 200 : 404);
  });
});

describe('a suspended link', () => {
  it('is replaced when an admin turns the link on', async () => {
    const { owner, member, workspace, item } = await createOpenItem(server);
    const memberPath = await createGuestLink(member, item);
    await setPolicy(workspace, 'admins');

    await getAsGuest(await createGuestLink(owner, item)).expect(200);

    expect((await getAsGuest(memberPath)).status).toBe(404);
  });
});

describe('what a guest reads', () => {
  async function readEmbeddedRange(
    visibility,
    getSheetOwner = context => context,
  ) {
    const context = await createOpenItem(server);
    const { owner, workspace } = await getSheetOwner(context);
    const sheet = await createTestItem(owner, workspace, {
      type: 'sheet',
      title: 'Salaries',
      visibility,
    });
    const { doc, editDoc } = await openReplica(
      await owner.connectSocket(),
      sheet.id,
    );
    const position = { rowIndex: 0, columnIndex: 0 };
    await editDoc(() =>
      setCells(getSheetModel(doc), FIRST_TAB_ID, [
        { ...position, raw: '=6*7' },
      ]),
    );
    const reference = getSheetModel(doc).createRangeReference(
      FIRST_TAB_ID,
      createRange(position),
    );
    await context.editDoc(() =>
      getDocumentBody(context.doc).push([
        createElement('sheetRange', {
          id: 'range',
          itemId: sheet.id,
          ...reference,
        }),
      ]),
    );
    const { body } = await getAsGuest(
      await createGuestLink(context.owner, context.item),
    );
    return body.content.blocks[0];
  }

  it('is the title and the rendered content only', async () => {
    const { owner, item } = await createOpenItem(server);
    await appendMarkdown(owner, item, '- [x] **Sign**');

    const { body } = await getAsGuest(await createGuestLink(owner, item));

    expect(body).toEqual({
      title: 'Plan',
      content: {
        type: 'doc',
        blocks: [
          {
            id: expect.any(String),
            type: 'text',
            style: 'paragraph',
            listDepth: 1,
            isQuoted: false,
            marker: { type: 'checkbox', isChecked: true },
            spans: [{ text: 'Sign', bold: true }],
          },
        ],
      },
    });
  });

  it('is neither cached nor indexed', async () => {
    const { owner, item } = await createOpenItem(server);

    const { headers } = await getAsGuest(await createGuestLink(owner, item));

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
    });
  });

  it('includes the values, but not the title, of a workspace-visible sheet', async () => {
    expect(await readEmbeddedRange('workspace')).toMatchObject({
      sheetTitle: 'Sheet',
      rows: [[{ spans: [{ text: '42' }] }]],
    });
  });

  it('excludes the range of a restricted sheet', async () => {
    expect(await readEmbeddedRange('restricted')).toMatchObject({
      type: 'unavailable',
      reason: 'no_access',
    });
  });

  it('excludes the range of a sheet in another workspace', async () => {
    expect(
      await readEmbeddedRange('workspace', () => createOpenItem(server)),
    ).toMatchObject({ type: 'unavailable', reason: 'no_access' });
  });

  it('names mentioned members but not mentioned items', async () => {
    const { owner, member, workspace, item, editDoc } =
      await createOpenItem(server);
    const otherItem = await createTestItem(owner, workspace, {
      title: 'Layoffs',
    });
    const paragraph = createElement('paragraph', { id: randomUUID() });
    paragraph.insert(0, [
      createElement('mention', { kind: 'member', targetId: member.id }),
      createElement('mention', { kind: 'item', targetId: otherItem.id }),
    ]);
    await editDoc(doc => getDocumentBody(doc).push([paragraph]));

    const { body } = await getAsGuest(await createGuestLink(owner, item));

    expect(body.content.blocks[0].spans.map(span => span.text)).toEqual([
      '@Sam Okafor',
      'No access',
    ]);
  });

  it('includes the item’s images and no other item’s', async () => {
    const { owner, workspace, item } = await createOpenItem(server);
    const storeImage = holder =>
      server.database.transaction(transaction =>
        server.app.get(ImagesService).storeImage(transaction, holder, {
          contentType: 'image/png',
          bytes: Buffer.from('image'),
        }),
      );
    const ownImage = await storeImage(item);
    const otherImage = await storeImage(await createTestItem(owner, workspace));
    const path = await createGuestLink(owner, item);

    expect((await getAsGuest(`${path}/images/${ownImage.id}`)).body).toEqual(
      Buffer.from('image'),
    );
    expect((await getAsGuest(`${path}/images/${otherImage.id}`)).status).toBe(
      404,
    );
  });
});

import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';
import {
  MAX_IMAGE_BYTES,
  MAX_ITEM_STATE_BYTES,
  MAX_UPDATE_BYTES,
} from '../../src/content/limits.ts';
import { files } from '../../src/files/files.tables.ts';
import { itemStates } from '../../src/sync/sync.tables.ts';
import { createTestItem, createTestWorkspace } from '../support/factories.ts';
import { createPng, uploadImage } from '../support/images.ts';
import { useTestServer } from '../support/test-server.ts';
import { sendUpdate } from '../support/test-socket.ts';

const GIGABYTE = 1024 ** 3;

const server = useTestServer();

async function createItem(workspaceOptions?) {
  const { owner, workspace } = await createTestWorkspace(
    server,
    workspaceOptions,
  );
  return { owner, workspace, item: await createTestItem(owner, workspace) };
}

function createUpdateOfSize(byteCount) {
  const { clientID } = new Y.Doc();
  const encodeText = length => {
    const doc = Object.assign(new Y.Doc(), { clientID });
    doc.getText('text').insert(0, 'x'.repeat(length));
    return Y.encodeStateAsUpdate(doc);
  };
  const overheadBytes = encodeText(byteCount).byteLength - byteCount;
  return encodeText(byteCount - overheadBytes);
}

describe('an update', () => {
  it.each([
    [0, undefined],
    [1, expect.stringContaining('MAX_UPDATE_BYTES')],
  ])(
    'is stored only up to its limit (%i bytes over)',
    async (excessBytes, expectedMessage) => {
      const { owner, item } = await createItem();
      const update = createUpdateOfSize(MAX_UPDATE_BYTES + excessBytes);

      const { error } = await sendUpdate(
        await owner.connectSocket(),
        item.id,
        update,
      );

      expect(error?.message).toEqual(expectedMessage);
    },
  );

  it.each([
    [0, undefined],
    [1, expect.stringContaining('MAX_ITEM_STATE_BYTES')],
  ])(
    'fills an item only up to its limit (%i bytes over)',
    async (excessBytes, expectedMessage) => {
      const { owner, item } = await createItem();
      const state = createUpdateOfSize(MAX_ITEM_STATE_BYTES - 100);
      await server.database.insert(itemStates).values({
        itemId: item.id,
        state,
        stateVector: Y.encodeStateVectorFromUpdate(state),
      });

      const { error } = await sendUpdate(
        await owner.connectSocket(),
        item.id,
        createUpdateOfSize(100 + excessBytes),
      );

      expect(error?.message).toEqual(expectedMessage);
    },
  );
});

describe('an image', () => {
  it.each([
    [0, undefined],
    [1, 'image_too_large'],
  ])(
    'is stored only up to its limit (%i bytes over)',
    async (excessBytes, expectedReason) => {
      const { owner, item } = await createItem();

      const response = await uploadImage(
        owner,
        item,
        createPng(MAX_IMAGE_BYTES + excessBytes),
      );

      expect([response.ok, response.body.reason]).toEqual([
        !expectedReason,
        expectedReason,
      ]);
    },
  );

  it.each([
    ['free', 1],
    ['pro', 10],
    ['team', 50],
    ['business', 50],
  ])('fills the %s plan’s %i GB and no more', async (plan, quotaGigabytes) => {
    const { owner, workspace, item } = await createItem({ plan });
    await server.database.insert(files).values({
      workspaceId: workspace.id,
      purpose: 'image',
      contentType: 'image/png',
      byteCount: quotaGigabytes * GIGABYTE - 100,
    });

    const refusal = await uploadImage(owner, item, createPng(101));

    expect(refusal.body.message).toContain(`${quotaGigabytes} GB`);
    await uploadImage(owner, item, createPng(100)).expect(201);
  });
});

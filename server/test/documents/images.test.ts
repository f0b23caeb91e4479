import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { MAX_IMAGE_BYTES } from '../../src/content/limits.ts';
import { FileStore } from '../../src/files/file-store.ts';
import { files } from '../../src/files/files.tables.ts';
import { ImagesService } from '../../src/files/images.service.ts';
import { items } from '../../src/items/items.tables.ts';
import { createTestItem, createTestWorkspace } from '../support/factories.ts';
import { createPng, uploadImage } from '../support/images.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function createItemWithImage(fields = {}, bytes = createPng()) {
  const team = await createTestWorkspace(server);
  const item = await createTestItem(team.owner, team.workspace, fields);
  const { body: file } = await uploadImage(team.owner, item, bytes).expect(201);
  return { ...team, item, file };
}

describe('images', () => {
  it('returns the uploaded bytes to another member', async () => {
    const bytes = createPng(2_500_000);
    const { member, item, file } = await createItemWithImage({}, bytes);

    const response = await member
      .get(`/items/${item.id}/images/${file.id}`)
      .expect('Content-Type', 'image/png');

    expect(bytes.equals(response.body)).toBe(true);
  });

  it.each([
    [
      'an SVG that is declared as a PNG',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      'unsupported_image',
    ],
    [
      'an image over the size limit',
      createPng(MAX_IMAGE_BYTES + 1),
      'image_too_large',
    ],
  ])('refuses %s', async (_name, bytes, expectedReason) => {
    const { owner, item } = await createItemWithImage();

    expect((await uploadImage(owner, item, bytes)).body.reason).toBe(
      expectedReason,
    );
  });

  it('refuses an image beyond the plan’s quota', async () => {
    const { owner, item, file } = await createItemWithImage();
    await server.database
      .update(files)
      .set({ byteCount: 1024 ** 3 })
      .where(eq(files.id, file.id));

    expect((await uploadImage(owner, item, createPng())).body.reason).toBe(
      'image_quota_reached',
    );
  });

  it('hides the image of a restricted item, also behind the id of another item', async () => {
    const { member, workspace, item, file } = await createItemWithImage({
      visibility: 'restricted',
    });
    const ownItem = await createTestItem(member, workspace);

    await member.get(`/items/${item.id}/images/${file.id}`).expect(404);
    await member.put(`/items/${ownItem.id}/images/${file.id}`).expect(404);
    await member.get(`/items/${ownItem.id}/images/${file.id}`).expect(404);
  });

  it('shows an image that its reader pasted into another item', async () => {
    const { owner, member, workspace, file } = await createItemWithImage({
      visibility: 'restricted',
    });
    const target = await createTestItem(owner, workspace);

    await owner.put(`/items/${target.id}/images/${file.id}`).expect(204);

    await member.get(`/items/${target.id}/images/${file.id}`).expect(200);
  });

  it('keeps a duplicate’s image after the source is purged', async () => {
    const { owner, item, file } = await createItemWithImage();
    const { body: copy } = await owner
      .post(`/items/${item.id}/duplicate`, {})
      .expect(201);

    await server.database.delete(items).where(eq(items.id, item.id));
    await server.app.get(ImagesService).deleteUnusedImages();

    await owner.get(`/items/${copy.id}/images/${file.id}`).expect(200);
  });

  it('deletes an image that no item holds', async () => {
    const { item, file } = await createItemWithImage();

    await server.database.delete(items).where(eq(items.id, item.id));
    await server.app.get(ImagesService).deleteUnusedImages();

    expect(await server.database.$count(files, eq(files.id, file.id))).toBe(0);
  });
});

describe('FileStore', () => {
  async function writeUpload(workspace, source) {
    return server.app.get(FileStore).writeFile(
      server.database,
      {
        workspaceId: workspace.id,
        purpose: 'import',
        contentType: 'application/zip',
      },
      source,
    );
  }

  it('stores a stream of parts that do not align with its chunks', async () => {
    const { workspace } = await createTestWorkspace(server);
    const parts = [700_000, 700_000, 1, 2_200_000].map(size =>
      randomBytes(size),
    );

    const file = await writeUpload(workspace, parts);

    expect(
      (await buffer(server.app.get(FileStore).openStream(file))).equals(
        Buffer.concat(parts),
      ),
    ).toBe(true);
  });

  it('keeps nothing of an interrupted stream', async () => {
    const { workspace } = await createTestWorkspace(server);
    function* interruptStream() {
      yield randomBytes(2_000_000);
      throw new Error('connection reset');
    }

    await expect(writeUpload(workspace, interruptStream())).rejects.toThrow(
      'connection reset',
    );

    expect(
      await server.database.$count(files, eq(files.workspaceId, workspace.id)),
    ).toBe(0);
  });
});

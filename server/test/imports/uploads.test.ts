import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { formatQuipTable } from '../../dev/quip/quip-html.ts';
import { files } from '../../src/files/files.tables.ts';
import { ImportJobStore } from '../../src/imports/import-job-store.ts';
import { items } from '../../src/items/items.tables.ts';
import { workspaces } from '../../src/workspaces/workspaces.tables.ts';
import {
  blockFolderCreation,
  createImportWorkspace,
  createNumberedFiles,
  createZip,
  findItemId,
  PNG_BYTES,
  sendUpload,
  waitForJob,
} from '../support/imports.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

describe('a zip of ordinary files', () => {
  it('keeps nested directories, relative links and images with non-ASCII names', async () => {
    const { importZip, listItemPaths, readItemBlocks, owner } =
      await createImportWorkspace(server);

    const job = await importZip({
      'Équipe/2026/Plan.md':
        'See [Budget](../../Money/Budget.csv).\n\n![Carte](../images/carte%20%C3%A9t%C3%A9.png)',
      ['Équipe/images/carte été.png'.normalize('NFD')]: PNG_BYTES,
      'Money/Budget.csv': 'a,b',
      '__MACOSX/Money/._Budget.csv': 'x',
    });

    expect(job).toMatchObject({ status: 'done', total: 2, imported: 2 });
    expect(await listItemPaths()).toEqual(['Money/Budget', 'Équipe/2026/Plan']);
    const planId = findItemId(job, 'Plan');
    const [paragraph, image] = await readItemBlocks(planId);
    expect(paragraph.inlines[1]).toEqual({
      type: 'mention',
      kind: 'item',
      targetId: findItemId(job, 'Budget'),
    });
    expect(
      (await owner.get(`/items/${planId}/images/${image.fileId}`)).body,
    ).toEqual(PNG_BYTES);
  });

  it('gives each of several documents its own image', async () => {
    const { importZip, readItemBlocks, owner } =
      await createImportWorkspace(server);
    const images = [1, 2, 3].map(byte =>
      Buffer.concat([PNG_BYTES, Buffer.of(byte)]),
    );

    const { report } = await importZip(
      Object.fromEntries(
        images.map((image, index) => [
          `${index}.md`,
          `![](data:image/png;base64,${image.toString('base64')})`,
        ]),
      ),
    );

    for (const [index, expectedImage] of images.entries()) {
      const [{ fileId }] = await readItemBlocks(report[index].itemId);
      expect(
        (await owner.get(`/items/${report[index].itemId}/images/${fileId}`))
          .body,
      ).toEqual(expectedImage);
    }
  });

  it('fails a bad file alone, and names every file that it leaves out', async () => {
    const { importZip } = await createImportWorkspace(server);

    const job = await importZip({
      'Bad.xlsx': 'not a workbook',
      'Empty.csv': '',
      'Good.md': 'Text',
      'Scan.pdf': '%PDF',
      'photo.png': PNG_BYTES,
    });

    expect(job.report).toMatchObject([
      { path: 'Bad.xlsx', status: 'failed', reason: 'The file is damaged.' },
      { path: 'Empty.csv', status: 'failed', reason: 'The file is empty.' },
      { path: 'Good.md', status: 'imported' },
      { path: 'Scan.pdf', status: 'skipped', reasonCode: 'unsupported' },
      {
        path: 'photo.png',
        status: 'skipped',
        reason: 'No document uses this image.',
      },
    ]);
  });

  it('keeps an image on another site as a link, and reports it', async () => {
    const { importFile, readMarkdown } = await createImportWorkspace(server);

    const { report } = await importFile(
      'Page.html',
      '<img alt="Logo" src="https://example.invalid/logo.png">',
    );

    expect(await readMarkdown(report[0].itemId)).toContain(
      '(https://example.invalid/logo.png)',
    );
    expect(report[0].reason).toContain('The image “Logo” wasn’t imported.');
  });

  it('adapts long titles, deep directories and U+0000', async () => {
    const { importZip, listResources, readMarkdown } =
      await createImportWorkspace(server);

    const { report } = await importZip({
      [`${'d/'.repeat(23)}${'x'.repeat(230)}.md`]: 'a\0b',
    });

    expect(report[0].title).toHaveLength(200);
    expect(await listResources('/folders')).toHaveLength(20);
    expect(await readMarkdown(report[0].itemId)).toBe('ab');
  });

  it('turns a table with formulas into a sheet and a live table', async () => {
    const { importFile, readItemBlocks, owner } =
      await createImportWorkspace(server);

    const { report } = await importFile(
      'Plan.html',
      `<p>Costs</p>${formatQuipTable('Costs', [['2'], [['=A1*3', '6']]], ['Count'])}`,
    );

    const [, liveTable] = await readItemBlocks(report[0].itemId);
    const { body } = await owner.get(`/items/${liveTable.itemId}/cells`);
    expect(body.cells).toMatchObject([
      { raw: 'Count' },
      { raw: '2' },
      { raw: '=A2*3', computed: 6 },
    ]);
  });

  it('puts restricted items, the default, in one folder that hides their directories', async () => {
    const { importZip, listItemPaths, member } =
      await createImportWorkspace(server);

    await importZip({ 'Layoffs/List.md': 'Names' }, {});

    expect(await listItemPaths()).toEqual(['Imported/List']);
    expect(await listItemPaths(member)).toEqual([]);
  });

  it('stops at the Free limit, and a rerun after upgrading brings the rest once', async () => {
    const { importZip, listResources, workspace } = await createImportWorkspace(
      server,
      'free',
    );
    const notes = createNumberedFiles(28);

    const firstJob = await importZip(notes);
    await server.database
      .update(workspaces)
      .set({ plan: 'pro' })
      .where(eq(workspaces.id, workspace.id));
    const secondJob = await importZip(notes);

    expect(firstJob).toMatchObject({
      status: 'done',
      imported: 25,
      skipped: 3,
    });
    expect(firstJob.report[27].reasonCode).toBe('item_limit_reached');
    expect(secondJob).toMatchObject({ imported: 3, skipped: 25 });
    expect(await listResources('/items')).toHaveLength(28);
  });

  it('deletes an old upload that has no job', async () => {
    const { workspace } = await createImportWorkspace(server);
    const fields = {
      workspaceId: workspace.id,
      purpose: 'import',
      contentType: 'application/zip',
    } as const;
    const [, recentFile] = await server.database
      .insert(files)
      .values([{ ...fields, createdAt: new Date(0) }, fields])
      .returning();

    await server.app.get(ImportJobStore).deleteUnusedUploads();

    expect(
      await server.database
        .select()
        .from(files)
        .where(eq(files.workspaceId, workspace.id)),
    ).toEqual([recentFile]);
  });

  it('keeps what it imported when cancelled, and imports no more', async () => {
    const { owner, workspace } = await createImportWorkspace(server);
    const releaseLock = await blockFolderCreation(server.databaseUrl);
    const { body } = await sendUpload(
      server,
      owner,
      workspace,
      'notes.zip',
      await createZip({
        ...createNumberedFiles(3),
        'Later/Plan.md': 'Text',
        'Summary.md': 'Text',
      }),
    );
    await waitForJob(owner, body.id, job => job.imported === 3);

    const { body: job } = await owner.post(`/imports/${body.id}/cancel`);
    await releaseLock();

    expect(job).toMatchObject({
      status: 'cancelled',
      imported: 3,
      skipped: 2,
    });
    expect(
      await server.database.$count(items, eq(items.workspaceId, workspace.id)),
    ).toBe(3);
  });

  it('deletes the upload when the job ends', async () => {
    const { importFile, workspace } = await createImportWorkspace(server);

    await importFile('Note.md', 'Text');

    expect(
      await server.database.$count(files, eq(files.workspaceId, workspace.id)),
    ).toBe(0);
  });
});

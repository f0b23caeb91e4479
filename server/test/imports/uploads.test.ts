import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { formatQuipTable } from '../../dev/quip/quip-html.ts';
import { files } from '../../src/files/files.tables.ts';
import { ImportJobStore } from '../../src/imports/import-job-store.ts';
import { items } from '../../src/items/items.tables.ts';
import { workspaces } from '../../src/workspaces/workspaces.tables.ts';
import {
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

function wrapThread(title: string, body: string) {
  return `<html><head><title>${title}</title></head><body><div id="document"><h1 id='SSfACAf6Nwn'>${title}</h1>${body}</div></body></html>`;
}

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
    const { body } = await sendUpload(
      server,
      owner,
      workspace,
      'notes.zip',
      await createZip(createNumberedFiles(500)),
    );
    await waitForJob(owner, body.id, job => job.imported > 0);

    const { body: job } = await owner.post(`/imports/${body.id}/cancel`);

    expect(job).toMatchObject({
      status: 'cancelled',
      skipped: 500 - job.imported,
    });
    expect(
      await server.database.$count(items, eq(items.workspaceId, workspace.id)),
    ).toBe(job.imported);
  });

  it('deletes the upload when the job ends', async () => {
    const { importFile, workspace } = await createImportWorkspace(server);

    await importFile('Note.md', 'Text');

    expect(
      await server.database.$count(files, eq(files.workspaceId, workspace.id)),
    ).toBe(0);
  });
});

describe('the archives of Quip exporters', () => {
  it('reads quip-export: one item for a repeated thread, unencoded links and comments', async () => {
    const { importZip, listItemPaths, readMarkdown, owner } =
      await createImportWorkspace(server);
    const comment =
      '<div class="messagesBlock"><div class="message"><span class="message--user">Ana Ruiz, 8 May 2020, 09:20</span><br>Thanks <span class="message--user">Bo</span></div></div>';

    const job = await importZip({
      'document.css': '',
      'Private/Plan.html': wrapThread(
        'Plan',
        `<p><a href="../Team/Q1 #2 100%.html">Q1 #2 100%</a></p>${comment}`,
      ),
      'Team/Plan.html': wrapThread(
        'Plan',
        `<p><a href="Q1 #2 100%.html">Q1 #2 100%</a></p>${comment}`,
      ),
      'Team/Q1 #2 100%.html': wrapThread('Q1 #2 100%', '<p>Goals</p>'),
    });

    const planId = findItemId(job, 'Plan');
    expect(await listItemPaths()).toEqual(['Team/Plan', 'Team/Q1 #2 100%']);
    expect(await readMarkdown(planId)).toBe(
      `<#${findItemId(job, 'Q1 #2 100%')}>`,
    );
    expect(
      (await owner.get(`/rooms/${planId}/messages`)).body.data,
    ).toMatchObject([
      {
        importedAuthorName: 'Ana Ruiz',
        body: 'Thanks Bo',
        createdAt: '2020-05-08T09:20:00.000Z',
      },
    ]);
  });

  it('reads quip-exporter: one item for all formats, equal titles apart, and the private folder restricted', async () => {
    const { importZip, listItemPaths, owner } =
      await createImportWorkspace(server);
    const createHtml = (title: string, body: string) =>
      `<title>${title}</title><h1 id='SSfACAf6Nwn'>${title}</h1>${body}`;

    const job = await importZip({
      'export/_export-report.md': '# Report',
      'export/Maya/Diary.html': createHtml('Diary', '<p>Mine</p>'),
      'export/Shared/In_Out.html': createHtml(
        'In/Out',
        '<img src="In_Out_files/image_1.png">',
      ),
      'export/Shared/In_Out.md': 'Copy',
      'export/Shared/In_Out.docx': 'Copy',
      'export/Shared/In_Out.comments.md':
        '# Comments\n\n**Ana** · 2026-01-31 09:20:00 UTC\n\n> One\n> Two\n',
      'export/Shared/In_Out_files/image_1.png': PNG_BYTES,
      'export/Shared/計画.html': createHtml('計画', '<p>First</p>'),
      'export/Shared/計画 (2).html': createHtml('計画', '<p>Second</p>'),
    });

    expect(job.report.filter(entry => entry.reason)).toEqual([]);
    expect(await listItemPaths()).toEqual([
      'Imported/Diary',
      'Shared/In/Out',
      'Shared/計画',
      'Shared/計画',
    ]);
    expect(
      (await owner.get(`/rooms/${findItemId(job, 'In/Out')}/messages`)).body
        .data,
    ).toMatchObject([{ importedAuthorName: 'Ana', body: 'One\nTwo' }]);
  });

  it('reads baqup: starred copies as favorites, and conversations as restricted chats', async () => {
    const { importZip, listResources, listItemPaths, owner, member } =
      await createImportWorkspace(server);
    const plan = wrapThread('Plan: Q1', '<p>Due <control /> soon&#8203;</p>');
    const createMessages = (title: string) =>
      `<title>${title}</title><div id="messages"><div class="message"><b>Ana</b>: Hello <i>2015-03-01T10:00:00</i></div></div>`;

    const job = await importZip({
      'baqup/_static/main.css': '',
      'baqup/Starred/Plan Q1.html': plan,
      'baqup/Private/Plan Q1.html': plan,
      'baqup/Private/Plan Q1 (messages).html': createMessages('Plan: Q1'),
      'baqup/Conversations/Ana (ChaAAAcrew1).html': createMessages('Ana'),
    });

    expect(await listItemPaths()).toEqual([
      'Imported/Ana',
      'Imported/Plan: Q1',
    ]);
    expect(await listItemPaths(member)).toEqual([]);
    expect(await listResources('/favorites')).toMatchObject([
      { title: 'Plan: Q1' },
    ]);
    for (const { itemId } of job.report) {
      expect(
        (await owner.get(`/rooms/${itemId}/messages`)).body.data,
      ).toMatchObject([
        { body: 'Hello', createdAt: '2015-03-01T10:00:00.000Z' },
      ]);
    }
  });
});

describe('refusals', () => {
  const CENTRAL_HEADER = Buffer.from('504b0102', 'hex');

  async function createAlteredZip(alter: (zip: Buffer) => void) {
    const zip = await createZip({ 'aa/Note.md': 'Text' });
    alter(zip);
    return zip;
  }

  it.each([
    ['unsupported_file', 400, 'Scan.pdf', () => '%PDF'],
    ['unreadable_archive', 400, 'export.zip', () => 'not a zip'],
    [
      'unsafe_entry_path',
      400,
      'export.zip',
      () => createAlteredZip(zip => zip.write('..', zip.lastIndexOf('aa/'))),
    ],
    [
      'encrypted_archive',
      400,
      'export.zip',
      () =>
        createAlteredZip(zip =>
          zip.writeUInt8(1, zip.indexOf(CENTRAL_HEADER) + 8),
        ),
    ],
    [
      'archive_too_large',
      413,
      'export.zip',
      () =>
        createAlteredZip(zip =>
          zip.writeUInt32LE(3e9, zip.indexOf(CENTRAL_HEADER) + 24),
        ),
    ],
    [
      'too_many_entries',
      413,
      'export.zip',
      () => createAlteredZip(zip => zip.writeUInt16LE(50_001, zip.length - 12)),
    ],
  ])(
    'refuses an upload with %s, and stores nothing',
    async (reason, status, fileName, createContent) => {
      const { owner, workspace, listResources } =
        await createImportWorkspace(server);

      const response = await sendUpload(
        server,
        owner,
        workspace,
        fileName,
        await createContent(),
      );

      expect([response.status, response.body.reason]).toEqual([status, reason]);
      expect(await listResources('/imports')).toEqual([]);
    },
  );

  it('refuses an import by a member', async () => {
    const { member, workspace } = await createImportWorkspace(server);

    const response = await sendUpload(
      server,
      member,
      workspace,
      'Note.md',
      'Text',
    );

    expect(response.status).toBe(403);
  });

  it('shows a job to its creator only', async () => {
    const { importFile, member } = await createImportWorkspace(server);

    const job = await importFile('Note.md', 'Text');

    expect((await member.get(`/imports/${job.id}`)).status).toBe(404);
  });
});

import { describe, expect, it } from 'vitest';
import {
  createImportWorkspace,
  findItemId,
  PNG_BYTES,
} from '../support/imports.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function wrapThread(title: string, body: string) {
  return `<html><head><title>${title}</title></head><body><div id="document"><h1 id='SSfACAf6Nwn'>${title}</h1>${body}</div></body></html>`;
}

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

import { beforeAll, describe, expect, it } from 'vitest';
import { insertSlides } from '../../src/content/deck/slide-edits.ts';
import { copyItemImages } from '../../src/files/image-queries.ts';
import {
  appendImage,
  createDocument,
  createSheet,
  editItemDoc,
  exportItem,
  formatLiveTable,
  appendMarkdown,
} from '../support/exports.ts';
import { createTestItem, createTestWorkspace } from '../support/factories.ts';
import { PNG_BYTES } from '../support/imports.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const RESTRICTED = { visibility: 'restricted' };

let owner, member, workspace;
beforeAll(async () => {
  ({ owner, member, workspace } = await createTestWorkspace(server, {
    plan: 'team',
  }));
});

async function exportMarkdown(client, item) {
  return (await exportItem(client, item, 'md')).toString();
}

describe('exporting an item', () => {
  it('hides an item that the caller may not read', async () => {
    const item = await createTestItem(owner, workspace, RESTRICTED);

    expect(
      (await member.get(`/items/${item.id}/export?format=md`)).status,
    ).toBe(404);
  });

  it.each([
    ['doc', 'csv'],
    ['sheet', 'md'],
    ['doc', 'pdf'],
  ])('refuses a %s as %s', async (type, format) => {
    const item = await createTestItem(owner, workspace, { type });

    expect(
      (await owner.get(`/items/${item.id}/export?format=${format}`)).status,
    ).toBe(400);
  });

  it.each([
    ['../a"; filename="b.exe', 'attachment; filename="a ; filename= b.exe.md"'],
    [
      '計画',
      `attachment; filename="??.md"; filename*=UTF-8''%E8%A8%88%E7%94%BB.md`,
    ],
  ])(
    'keeps the title %j inside the file name',
    async (title, expectedHeader) => {
      const item = await createTestItem(owner, workspace, { title });

      const response = await owner.get(`/items/${item.id}/export?format=md`);

      expect(response.headers['content-disposition']).toBe(expectedHeader);
    },
  );
});

describe('Markdown', () => {
  it('begins with the title and omits blank paragraphs', async () => {
    const item = await createDocument(
      owner,
      workspace,
      '## Steps\n\n<p></p>\n\n- [x] **Pack**&#32;',
    );

    expect(await exportMarkdown(member, item)).toBe(
      '# Plan\n\n## Steps\n\n- [x] **Pack**\n',
    );
  });

  it('names mentioned people and links only the items that the caller may read', async () => {
    const visible = await createTestItem(owner, workspace, { title: 'Rota' });
    const hidden = await createTestItem(owner, workspace, {
      title: 'Salaries',
      ...RESTRICTED,
    });
    const item = await createDocument(
      owner,
      workspace,
      `<@${member.id}>: <#${visible.id}>, <#${hidden.id}>`,
    );

    expect(await exportMarkdown(member, item)).toBe(
      `# Plan\n\n@Sam Okafor: [Rota](http://localhost/app/items/${visible.id}), No access\n`,
    );
  });

  it('writes the values of a live table', async () => {
    const sheet = await createSheet(owner, workspace, {
      A1: 'Item',
      B1: 'Cost',
      A2: 'Vans',
      B2: '=6*7',
    });
    const item = await createDocument(
      owner,
      workspace,
      formatLiveTable(sheet, 'A1:B2'),
    );

    expect(await exportMarkdown(member, item)).toContain(
      '| Item | Cost |\n| --- | --- |\n| Vans | 42 |\n\nCells A1:B2 of [Budget]',
    );
  });

  it('omits a live table whose sheet the caller may not read', async () => {
    const sheet = await createSheet(
      owner,
      workspace,
      { A1: 'Secret' },
      RESTRICTED,
    );
    const item = await createDocument(
      owner,
      workspace,
      formatLiveTable(sheet, 'A1:B2'),
    );

    expect(await exportMarkdown(member, item)).toBe(
      '# Plan\n\n*Live table: no access*\n',
    );
  });

  it('embeds images after the text', async () => {
    const item = await createTestItem(owner, workspace);
    await appendImage(owner, item);

    expect(await exportMarkdown(member, item)).toBe(
      `# Plan\n\n![Floor plan][image1]\n\n[image1]: data:image/png;base64,${PNG_BYTES.toString('base64')}\n`,
    );
  });

  it('omits an image that only a hidden item holds', async () => {
    const image = await appendImage(
      owner,
      await createTestItem(owner, workspace, RESTRICTED),
    );
    const item = await createDocument(
      member,
      workspace,
      `![](sheaf:image/${image.id})`,
    );

    expect(await exportMarkdown(member, item)).toBe(
      '# Plan\n\n*Image not available*\n',
    );
  });

  it('omits a hidden source’s image that a readable deck holds', async () => {
    const source = await createTestItem(owner, workspace, RESTRICTED);
    const image = await appendImage(owner, source);
    const deck = await createTestItem(owner, workspace, { type: 'deck' });
    await copyItemImages(server.database, source.id, deck.id);
    const item = await createDocument(
      member,
      workspace,
      `![](sheaf:image/${image.id})`,
    );

    expect(await exportMarkdown(member, item)).toBe(
      '# Plan\n\n*Image not available*\n',
    );
  });

  it('separates the slides of a deck and omits hidden sources', async () => {
    const deck = await createTestItem(owner, workspace, {
      type: 'deck',
      title: 'Review',
    });
    for (const [markdown, fields] of [
      ['## Goals', {}],
      ['Secret', RESTRICTED],
    ] as const) {
      const source = await createTestItem(owner, workspace, fields);
      const { body } = await appendMarkdown(owner, source, markdown);
      await editItemDoc(server, owner, deck, doc =>
        insertSlides(doc, [
          [{ itemId: source.id, blockId: body.blocks[0].id }],
        ]),
      );
    }

    expect(await exportMarkdown(member, deck)).toBe(
      '# Review\n\n---\n\n## Goals\n\n---\n\n*No access*\n',
    );
  });
});

import { describe, expect, it } from 'vitest';
import { getDocumentBody } from '../../src/content/document/body.ts';
import { createRange } from '../../src/content/formula/address.ts';
import { formatRange, setCells } from '../../src/content/sheet/cell-edits.ts';
import { insertLines } from '../../src/content/sheet/line-edits.ts';
import {
  FIRST_TAB_ID,
  getSheetModel,
} from '../../src/content/sheet/sheet-model.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  appendMarkdown,
  createOpenItem,
  saveVersion,
} from '../support/versions.ts';

const server = useTestServer();

async function previewLatestVersion({ owner, item }) {
  const version = await saveVersion(server, owner, item);
  const { body } = await owner
    .get(`/items/${item.id}/versions/${version.id}`)
    .expect(200);
  return body;
}

/** Saves `markdown` as a version, replaces its first block, and previews the result. */
async function previewReplacement(markdown, replacement) {
  const context = await createOpenItem(server);
  const { owner, item } = context;
  await appendMarkdown(owner, item, markdown);
  await saveVersion(server, owner, item);
  const [{ id: blockId, hash: expectedHash }] = (
    await owner.get(`/items/${item.id}/blocks`)
  ).body.data;
  await owner.post(`/items/${item.id}/blocks/edits`, {
    operations: [
      { type: 'replace', blockId, expectedHash, markdown: replacement },
    ],
  });
  return previewLatestVersion(context);
}

function formatSpans({ spans }) {
  const brackets = { inserted: '[+$&]', deleted: '[-$&]', formatted: '[~$&]' };
  return spans
    .map(({ text, change }) =>
      change ? text.replace(/.+/, brackets[change]) : text,
    )
    .join('');
}

describe('the preview of a document version', () => {
  it('marks the words that changed', async () => {
    const preview = await previewReplacement(
      'We leave on February 13 and pause 72 hours.',
      'We leave on February 20 and pause 48 hours.',
    );

    expect(preview.content.blocks.map(formatSpans)).toEqual([
      'We leave on February [-13][+20] and pause [-72][+48] hours.',
    ]);
    expect(preview).toMatchObject({ insertionCount: 2, deletionCount: 2 });
  });

  it('marks a changed figure as a whole', async () => {
    const preview = await previewReplacement(
      'Freight costs $9,600.',
      'Freight costs $10,240.',
    );

    expect(preview.content.blocks.map(formatSpans)).toEqual([
      'Freight costs [-$9,600][+$10,240].',
    ]);
  });

  it('marks a rewritten phrase as one change', async () => {
    const preview = await previewReplacement(
      'Ship from Pier Nine on Monday',
      'Ship from the warehouse on Monday',
    );

    expect(preview.content.blocks.map(formatSpans)).toEqual([
      'Ship from [-Pier Nine][+the warehouse] on Monday',
    ]);
  });

  it.each([
    ['Ship on Monday morning', 'Ship on **Monday morning**'],
    ['Ship on *Monday morning*', 'Ship on Monday morning'],
    [
      'Ship on [Monday morning](https://example.com/a)',
      'Ship on [Monday morning](https://example.com/b)',
    ],
  ])(
    'marks the reformatted words when %s becomes %s',
    async (markdown, replacement) => {
      const preview = await previewReplacement(markdown, replacement);

      expect(preview.content.blocks.map(formatSpans)).toEqual([
        'Ship on [~Monday morning]',
      ]);
      expect(preview).toMatchObject({
        insertionCount: 0,
        deletionCount: 0,
        modificationCount: 1,
      });
    },
  );

  it.each([
    ['- [ ] Book trucks', '- [x] Book trucks', 'checked'],
    ['- [x] Book trucks', '- [ ] Book trucks', 'unchecked'],
    ['## Book trucks', '### Book trucks', 'formatted'],
    ['Book trucks', '## Book trucks', 'formatted'],
  ])(
    'marks the block when %s becomes %s',
    async (markdown, replacement, change) => {
      const preview = await previewReplacement(markdown, replacement);

      expect(preview.content.blocks).toMatchObject([{ change }]);
      expect(preview.modificationCount).toBe(1);
    },
  );

  it('does not mark list items that were only renumbered', async () => {
    const preview = await previewReplacement(
      '1. Freight',
      '1. Racking\n2. Freight',
    );

    expect(preview).toMatchObject({ insertionCount: 1, modificationCount: 0 });
  });

  it('marks changed cells and new rows of a table', async () => {
    const header = '| Item | Cost |\n| --- | --- |\n';
    const preview = await previewReplacement(
      `${header}| Freight | 96 |`,
      `${header}| Freight | 102 |\n| Signs | 8 |`,
    );

    expect(
      preview.content.blocks[0].rows.map(row => row.map(formatSpans)),
    ).toEqual([
      ['Item', 'Cost'],
      ['Freight', '[-96][+102]'],
      ['[+Signs]', '[+8]'],
    ]);
  });

  it('shows a deleted block where it was', async () => {
    const context = await createOpenItem(server);
    await appendMarkdown(context.owner, context.item, 'One\n\nTwo\n\nThree');
    await saveVersion(server, context.owner, context.item);
    await expect.poll(() => getDocumentBody(context.doc).length).toBe(3);
    await context.editDoc(doc => getDocumentBody(doc).delete(1));

    const preview = await previewLatestVersion(context);

    expect(preview.content.blocks.map(formatSpans)).toEqual([
      'One',
      '[-Two]',
      'Three',
    ]);
  });

  it('marks nothing in the first version', async () => {
    const context = await createOpenItem(server);
    await appendMarkdown(context.owner, context.item, 'One');

    expect(await previewLatestVersion(context)).toMatchObject({
      previousCreatedAt: null,
      insertionCount: 0,
    });
  });
});

describe('the preview of a sheet version', () => {
  it('marks changed values, and not cells that only moved', async () => {
    const context = await createOpenItem(server, { type: 'sheet' });
    const model = getSheetModel(context.doc);
    await context.editDoc(() =>
      setCells(
        model,
        FIRST_TAB_ID,
        ['Freight', '4', '=B1*2'].map((raw, columnIndex) => ({
          rowIndex: 0,
          columnIndex,
          raw,
        })),
      ),
    );
    await saveVersion(server, context.owner, context.item);
    await context.editDoc(() => insertLines(model, FIRST_TAB_ID, 'row', 0, 1));
    await context.editDoc(() =>
      setCells(model, FIRST_TAB_ID, [
        { rowIndex: 1, columnIndex: 1, raw: '5' },
      ]),
    );

    const { content } = await previewLatestVersion(context);

    expect(content.tabs[0].rows).toEqual([
      {
        rowIndex: 1,
        cells: [
          { columnIndex: 0, align: 'left', text: 'Freight' },
          { columnIndex: 1, align: 'right', text: '5', previousText: '4' },
          { columnIndex: 2, align: 'right', text: '10', previousText: '8' },
        ],
      },
    ]);
  });

  it('marks a cell that was only made bold', async () => {
    const context = await createOpenItem(server, { type: 'sheet' });
    const model = getSheetModel(context.doc);
    const position = { rowIndex: 0, columnIndex: 0 };
    await context.editDoc(() =>
      setCells(model, FIRST_TAB_ID, [{ ...position, raw: 'Total' }]),
    );
    await saveVersion(server, context.owner, context.item);
    await context.editDoc(() =>
      formatRange(model, FIRST_TAB_ID, createRange(position), { isBold: true }),
    );

    const preview = await previewLatestVersion(context);

    expect(preview.content.tabs[0].rows[0].cells).toMatchObject([
      { text: 'Total', isFormatChanged: true },
    ]);
    expect(preview.modificationCount).toBe(1);
  });
});

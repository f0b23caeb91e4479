import { buffer } from 'node:stream/consumers';
import ExcelJS from '@protobi/exceljs';
import yauzl from 'yauzl';
import * as Y from 'yjs';
import { formatRangeAddress } from '../../src/content/document/markdown/addresses.ts';
import { parseRangeName } from '../../src/content/formula/address.ts';
import { getCalculatedSheet } from '../../src/content/sheet/calculated-sheet.ts';
import {
  FIRST_TAB_ID,
  getSheetModel,
} from '../../src/content/sheet/sheet-model.ts';
import { createDocFromState } from '../../src/content/yjs-state.ts';
import { ContentService } from '../../src/sync/content.service.ts';
import { createTestItem } from './factories.ts';
import { PNG_BYTES } from './imports.ts';

export function appendMarkdown(author, item, markdown: string) {
  return author
    .post(`/items/${item.id}/blocks/edits`, {
      operations: [{ type: 'append', markdown }],
    })
    .expect(200);
}

export async function createDocument(
  author,
  workspace,
  markdown: string,
  fields = {},
) {
  const item = await createTestItem(author, workspace, fields);
  await appendMarkdown(author, item, markdown);
  return item;
}

/** `cells` maps a cell's name to its typed text. */
export async function createSheet(
  author,
  workspace,
  cells: Record<string, string>,
  fields = {},
) {
  const item = await createTestItem(author, workspace, {
    type: 'sheet',
    title: 'Budget',
    ...fields,
  });
  await author
    .patch(`/items/${item.id}/cells`, {
      cells: Object.entries(cells).map(([ref, raw]) => ({ ref, raw })),
    })
    .expect(204);
  return item;
}

export async function appendImage(author, item) {
  const { body: image } = await author
    .post(`/items/${item.id}/images`)
    .type('application/octet-stream')
    .send(PNG_BYTES)
    .expect(201);
  await appendMarkdown(author, item, `![Floor plan](sheaf:image/${image.id})`);
  return image;
}

export function formatLiveTable(sheet, rangeName: string) {
  const reference = getSheetModel(new Y.Doc()).createRangeReference(
    FIRST_TAB_ID,
    parseRangeName(rangeName),
  );
  return `[Live table](${formatRangeAddress({ itemId: sheet.id, ...reference })})`;
}

async function readItemDoc(server, itemId: string) {
  return createDocFromState(
    await server.app.get(ContentService).readState(itemId),
  );
}

export async function readSheet(server, itemId: string) {
  return getCalculatedSheet(await readItemDoc(server, itemId));
}

export function editItemDoc(
  server,
  author,
  item,
  mutate: (doc: Y.Doc) => void,
) {
  return server.app
    .get(ContentService)
    .editContent({ kind: 'user', id: author.id }, item, state => {
      const doc = createDocFromState(state);
      const stateVector = Y.encodeStateVector(doc);
      mutate(doc);
      return { update: Y.encodeStateAsUpdate(doc, stateVector) };
    });
}

export async function downloadFile(client, path: string): Promise<Buffer> {
  return (await client.get(path).responseType('blob').expect(200)).body;
}

export function exportItem(client, item, format: string) {
  return downloadFile(client, `/items/${item.id}/export?format=${format}`);
}

export function readWorkbook(bytes) {
  return new ExcelJS.Workbook().xlsx.load(bytes);
}

/** The content of each entry by its path. */
export async function readArchive(bytes: Buffer) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry()) {
    entries[entry.fileName] = await buffer(
      await zip.openReadStreamPromise(entry),
    );
  }
  return entries;
}

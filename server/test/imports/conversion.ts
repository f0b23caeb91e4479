import { randomUUID } from 'node:crypto';
import { readBlocks } from '../../src/content/document/blocks.ts';
import { serializeMarkdown } from '../../src/content/document/markdown/serialize.ts';
import { createRangeOfSize } from '../../src/content/formula/address.ts';
import { getCalculatedSheet } from '../../src/content/sheet/calculated-sheet.ts';
import { createDocFromState } from '../../src/content/yjs-state.ts';
import type { FileFormat } from '../../src/imports/archive/file-formats.ts';
import { buildDocument } from '../../src/imports/convert/build-document.task.ts';
import { convertFile } from '../../src/imports/convert/convert.task.ts';

/** Rejects with the reason that the report would give. */
export async function convertSource(
  format: FileFormat,
  source: string | Uint8Array,
) {
  const content = await convertFile({
    format,
    bytes: Buffer.from(source),
    title: 'File name',
    isSpreadsheet: false,
    tableSheetId: randomUUID(),
  });
  if ('failureReason' in content) {
    throw new Error(content.failureReason);
  }
  const state = buildDocument({
    blocks: content.blocks,
    linkTargets: new Map(),
    fileIds: new Map(),
  });
  const sheet =
    content.sheetState &&
    getCalculatedSheet(createDocFromState(content.sheetState));
  const tabs = (sheet?.model.listTabs() ?? []).map(({ id, name }) => {
    const cells = sheet.readRange(
      id,
      createRangeOfSize({ rowIndex: 0, columnIndex: 0 }, sheet.getUsedSize(id)),
    );
    return {
      name,
      cells,
      values: cells.map(row => row.map(cell => cell.value)),
      texts: cells.map(row => row.map(cell => cell.text)),
    };
  });
  return {
    ...content,
    tabs,
    notes: [...content.notes].join(' '),
    markdown: serializeMarkdown(readBlocks(createDocFromState(state))),
  };
}

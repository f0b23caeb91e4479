import type { ImageBlock, SheetRangeBlock } from '../block-types.ts';
import { isUuid } from '../read-inlines.ts';

type ImageAddress = Pick<ImageBlock, 'fileId' | 'width' | 'height'>;
type RangeAddress = Omit<SheetRangeBlock, 'type' | 'id'>;

export function formatImageAddress({
  fileId,
  width,
  height,
}: ImageAddress): string {
  return `sheaf:image/${fileId}${width && height ? `/${width}x${height}` : ''}`;
}

export function parseImageAddress(address: string): ImageAddress | undefined {
  const [, fileId, width, height] =
    /^sheaf:image\/([^/]+)(?:\/(\d{1,6})x(\d{1,6}))?$/.exec(address) ?? [];
  return isUuid(fileId)
    ? { fileId, width: Number(width) || null, height: Number(height) || null }
    : undefined;
}

export function formatRangeAddress({
  itemId,
  tabId,
  startRowId,
  startColumnId,
  endRowId,
  endColumnId,
}: RangeAddress): string {
  const query = new URLSearchParams({
    tabId,
    startRowId,
    startColumnId,
    endRowId,
    endColumnId,
  });
  return `sheaf:range/${itemId}?${query.toString()}`;
}

export function parseRangeAddress(address: string): RangeAddress | undefined {
  const [, itemId, queryString] =
    /^sheaf:range\/([^?]+)\?(.*)$/.exec(address) ?? [];
  if (!isUuid(itemId)) {
    return undefined;
  }
  const query = new URLSearchParams(queryString);
  const getValue = (name: keyof RangeAddress) => query.get(name) ?? '';
  return {
    itemId,
    tabId: getValue('tabId'),
    startRowId: getValue('startRowId'),
    startColumnId: getValue('startColumnId'),
    endRowId: getValue('endRowId'),
    endColumnId: getValue('endColumnId'),
  };
}

import { isFormula } from '../formula/input.ts';
import {
  BROKEN_REFERENCE,
  type Coordinate,
  formatColumnLabel,
  formatRowLabel,
  qualifyAddress,
} from '../formula/references.ts';
import { replaceReferences } from '../formula/tokenizer.ts';
import type { Axis } from './axis.ts';
import type { SheetModel } from './sheet-model.ts';

/*
 * A stored formula is its typed text with each reference replaced, between two delimiters, by
 * `tabId|rowIds|columnIds`. The tab id is empty for the formula's own tab, a range has two ids
 * joined by `:`, and an anchored id starts with `$`. `$A$1:B9` is stored as `|$0:8|$0:1`.
 */
const DELIMITER = '\u0001';

/** A sheet names the same few lines in many formulas. A structural change replaces the axes. */
const labelCaches = new WeakMap<Axis, Map<string, string[] | null>>();

/** Converts the A1 references of a formula in `tabId` to ids. Other text is returned unchanged. */
export function encodeRaw(
  model: SheetModel,
  tabId: string,
  raw: string,
): string {
  if (!isFormula(raw)) {
    return raw;
  }
  return replaceReferences(
    raw.replaceAll(DELIMITER, ''),
    ({ tabName, corners }) => {
      const targetTabId =
        tabName === null ? tabId : model.findTabByName(tabName)?.id;
      if (targetTabId === undefined) {
        return null;
      }
      const rowIds = encodeCoordinates(
        model.getAxis(targetTabId, 'row'),
        corners.map(corner => corner.row),
      );
      const columnIds = encodeCoordinates(
        model.getAxis(targetTabId, 'column'),
        corners.map(corner => corner.column),
      );
      return `${DELIMITER}${tabName === null ? '' : targetTabId}|${rowIds}|${columnIds}${DELIMITER}`;
    },
  );
}

/** The inverse of `encodeRaw`, by the current rows, columns and tab names. */
export function decodeRaw(
  model: SheetModel,
  tabId: string,
  stored: string,
): string {
  if (!isFormula(stored)) {
    return stored;
  }
  // Opening a sheet decodes every formula, and without a JIT `split` is slower than this scan.
  let raw = '';
  let copiedLength = 0;
  for (;;) {
    const start = stored.indexOf(DELIMITER, copiedLength);
    const end = stored.indexOf(DELIMITER, start + 1);
    if (start < 0 || end < 0) {
      return raw + stored.slice(copiedLength);
    }
    raw +=
      stored.slice(copiedLength, start) +
      (decodeReference(model, tabId, stored.slice(start + 1, end)) ??
        BROKEN_REFERENCE);
    copiedLength = end + 1;
  }
}

function encodeCoordinates(
  axis: Axis,
  coordinates: (Coordinate | null)[],
): string {
  return coordinates
    .flatMap(coordinate =>
      coordinate
        ? (coordinate.isAnchored ? '$' : '') + axis.getId(coordinate.index)
        : [],
    )
    .join(':');
}

function decodeReference(
  model: SheetModel,
  ownTabId: string,
  encoded: string,
): string | null {
  const rowStart = encoded.indexOf('|') + 1;
  const columnStart = encoded.indexOf('|', rowStart) + 1;
  const tabId = rowStart > 1 ? encoded.slice(0, rowStart - 1) : ownTabId;
  const tabName = rowStart > 1 ? model.findTab(tabId)?.name : null;
  if (columnStart === 0 || tabName === undefined) {
    return null;
  }
  const rows = decodeLabels(
    model.getAxis(tabId, 'row'),
    encoded.slice(rowStart, columnStart - 1),
    formatRowLabel,
  );
  const columns = decodeLabels(
    model.getAxis(tabId, 'column'),
    encoded.slice(columnStart),
    formatColumnLabel,
  );
  if (!rows || !columns || rows.length + columns.length === 0) {
    return null;
  }
  const firstCorner = (columns[0] ?? '') + (rows[0] ?? '');
  const secondCorner = (columns[1] ?? '') + (rows[1] ?? '');
  return qualifyAddress(
    tabName,
    secondCorner ? `${firstCorner}:${secondCorner}` : firstCorner,
  );
}

function decodeLabels(
  axis: Axis,
  encoded: string,
  formatLabel: (coordinate: Coordinate) => string,
): string[] | null {
  let cache = labelCaches.get(axis);
  if (!cache) {
    cache = new Map();
    labelCaches.set(axis, cache);
  }
  let labels = cache.get(encoded);
  if (labels === undefined) {
    labels = decodeCoordinates(axis, encoded)?.map(formatLabel) ?? null;
    cache.set(encoded, labels);
  }
  return labels;
}

/** Null when the lines were deleted. */
function decodeCoordinates(axis: Axis, encoded: string): Coordinate[] | null {
  if (encoded === '') {
    return [];
  }
  if (!encoded.includes(':')) {
    const index = axis.findIndex(removeAnchor(encoded));
    return index === null ? null : [{ index, isAnchored: encoded[0] === '$' }];
  }
  const ids = encoded.split(':');
  const span = axis.findSpan(removeAnchor(ids[0]), removeAnchor(ids[1]));
  return (
    span &&
    span.map((index, end) => ({ index, isAnchored: ids[end][0] === '$' }))
  );
}

function removeAnchor(id: string): string {
  return id[0] === '$' ? id.slice(1) : id;
}

import path from 'node:path/posix';
import querystring from 'node:querystring';
import { FILE_FORMATS, getFileFormat, isSheetFormat } from './file-formats.ts';

const SYSTEM_FILE =
  /(^|\/)(__MACOSX\/|\._|~\$|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;
const EXPORTER_FILE = /(^|\/)(_export-report\.md$|document\.css$|_static\/)/;
const MESSAGE_FILE_SUFFIX = /(\.comments\.md| \(messages\)\.html)$/;

export interface Layout {
  producer: 'quip-export' | 'quip-exporter' | 'baqup' | 'unknown';
  /** The exporter's own directory, with a trailing slash, which does not become a folder. */
  rootPrefix: string;
}

export function detectLayout(filePaths: string[]): Layout {
  const markers = [
    ['quip-exporter', /^(.*\/)?_export-report\.md$/],
    ['baqup', /^(.*\/)?_static\/main\.css$/],
    ['quip-export', /^(.*\/)?document\.css$|^(quip-export\/)/],
  ] as const;
  for (const [producer, marker] of markers) {
    const match = filePaths
      .filter(filePath => !SYSTEM_FILE.test(filePath))
      .map(filePath => marker.exec(filePath))
      .find(Boolean);
    if (match) {
      return { producer, rootPrefix: match[1] ?? match[2] ?? '' };
    }
  }
  return { producer: 'unknown', rootPrefix: '' };
}

/** Files of an operating system or an exporter, which hold nothing of the user's. */
export function isIgnoredFile(filePath: string): boolean {
  return (
    SYSTEM_FILE.test(filePath) ||
    (EXPORTER_FILE.test(filePath) &&
      (!getFileFormat(filePath) || filePath.endsWith('_export-report.md')))
  );
}

export function isMessageFile(filePath: string): boolean {
  return MESSAGE_FILE_SUFFIX.test(filePath);
}

export function getBasePath(filePath: string): string {
  return isMessageFile(filePath)
    ? filePath.replace(MESSAGE_FILE_SUFFIX, '')
    : filePath.slice(0, filePath.length - path.extname(filePath).length);
}

export function getFolderPath(
  { rootPrefix }: Layout,
  filePath: string,
): string[] {
  return (
    filePath.startsWith(rootPrefix)
      ? filePath.slice(rootPrefix.length)
      : filePath
  )
    .split('/')
    .slice(0, -1)
    .filter(Boolean);
}

export function isConversation(
  { producer }: Layout,
  folderPath: string[],
): boolean {
  return producer === 'baqup' && folderPath[0] === 'Conversations';
}

/** Some exports have no marker file, so a top-level "Private" counts in any archive, also below one root directory. */
export function isPrivatePath(layout: Layout, folderPath: string[]): boolean {
  if (layout.producer === 'quip-exporter') {
    return folderPath[0] !== 'Shared' && folderPath[0] !== 'Group';
  }
  const topNames = folderPath.slice(0, layout.producer === 'unknown' ? 2 : 1);
  return topNames.includes('Private') || isConversation(layout, folderPath);
}

/**
 * Groups the copies of one document, best first, with its comments file last. Without an HTML copy,
 * a sheet and a text with one name are different things.
 */
export function groupCopies(filePaths: string[]): string[][] {
  const pathsByBase = new Map<string, string[]>();
  for (const filePath of filePaths) {
    const basePath = getBasePath(filePath);
    pathsByBase.set(basePath, [...(pathsByBase.get(basePath) ?? []), filePath]);
  }
  return [...pathsByBase.values()].flatMap(paths => {
    const copies = paths
      .filter(filePath => getFileFormat(filePath) || filePath.endsWith('.pdf'))
      .sort((left, right) => getRank(left) - getRank(right));
    const others = paths
      .filter(filePath => !copies.includes(filePath))
      .map(filePath => [filePath]);
    const sheets = copies.some(filePath => getFileFormat(filePath) === 'html')
      ? []
      : copies.filter(filePath => isSheetFormat(getFileFormat(filePath)));
    return [
      sheets,
      copies.filter(filePath => !sheets.includes(filePath)),
      ...others,
    ].filter(group => group.length > 0);
  });
}

function getRank(filePath: string): number {
  const format = getFileFormat(filePath);
  if (!format) {
    return FILE_FORMATS.length + 1;
  }
  return isMessageFile(filePath)
    ? FILE_FORMATS.length
    : FILE_FORMATS.indexOf(format);
}

/** The paths that a relative `address` may name: Quip's exporters write it unencoded, other programs encoded. */
export function resolveRelativeAddress(
  filePath: string,
  address: string,
): string[] {
  const addressPath = address.replace(/[?#].*/s, '');
  return [address, addressPath, querystring.unescape(addressPath)].map(
    candidate =>
      path
        .join(path.dirname(filePath), candidate.replaceAll('\\', '/'))
        .normalize(),
  );
}

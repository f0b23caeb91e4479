import path from 'node:path/posix';

/** In order of preference among copies of one document. */
export const FILE_FORMATS = [
  'html',
  'xlsx',
  'docx',
  'markdown',
  'csv',
  'tsv',
] as const;

export type FileFormat = (typeof FILE_FORMATS)[number];

const FORMAT_BY_EXTENSION = new Map<string, FileFormat>([
  ['.html', 'html'],
  ['.htm', 'html'],
  ['.xlsx', 'xlsx'],
  ['.docx', 'docx'],
  ['.md', 'markdown'],
  ['.markdown', 'markdown'],
  ['.csv', 'csv'],
  ['.tsv', 'tsv'],
]);

export function getFileFormat(filePath: string): FileFormat | undefined {
  return FORMAT_BY_EXTENSION.get(path.extname(filePath).toLowerCase());
}

export function isSheetFormat(format: FileFormat | undefined): boolean {
  return format === 'xlsx' || format === 'csv' || format === 'tsv';
}

import {
  MAX_IMPORT_ENTRY_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
  MAX_IMPORT_UPLOAD_BYTES,
} from '#content/limits';
import { ApiError, describeError } from '../../api/errors';
import type { ImportJobSummary } from '../../api/imports';

const SIZE_UNITS = ['KB', 'MB', 'GB'];

export function formatByteCount(byteCount: number): string {
  const unitIndex =
    Number(byteCount >= 1024 ** 2) + Number(byteCount >= 1024 ** 3);
  const size = Math.max(0.1, byteCount / 1024 ** (unitIndex + 1));
  return `${Number(size.toFixed(1))} ${SIZE_UNITS[unitIndex]}`;
}

export interface FileProblem {
  title: string;
  message: string;
}

const UNREADABLE_TITLE = 'We couldn’t read that file';
const TOO_LARGE_TITLE = 'That file is too large';
const SPLIT_INSTRUCTIONS =
  'Split it into smaller ones, and import them one at a time.';

export const OVERSIZED_UPLOAD: FileProblem = {
  title: TOO_LARGE_TITLE,
  message: `A file can be up to ${formatByteCount(MAX_IMPORT_UPLOAD_BYTES)}. ${SPLIT_INSTRUCTIONS}`,
};

const FILE_PROBLEMS: Record<string, FileProblem | undefined> = {
  unsupported_file: {
    title: UNREADABLE_TITLE,
    message:
      'Choose a .zip export, or an HTML, Markdown, Word, Excel or CSV file.',
  },
  unreadable_archive: {
    title: UNREADABLE_TITLE,
    message:
      'This .zip file is damaged or incomplete. Export it again, and choose the new one.',
  },
  encrypted_archive: {
    title: UNREADABLE_TITLE,
    message:
      'This .zip file has a password. Make one without it, and choose that.',
  },
  unsafe_entry_path: {
    title: UNREADABLE_TITLE,
    message:
      'This .zip file points to places outside itself. Unpack it and zip the files again.',
  },
  upload_too_large: OVERSIZED_UPLOAD,
  archive_too_large: {
    title: TOO_LARGE_TITLE,
    message: `A .zip file can hold up to ${formatByteCount(MAX_IMPORT_UNPACKED_BYTES)}. ${SPLIT_INSTRUCTIONS}`,
  },
  too_many_entries: {
    title: TOO_LARGE_TITLE,
    message: `A .zip file can hold up to ${MAX_IMPORT_ENTRY_COUNT.toLocaleString('en-US')} files. ${SPLIT_INSTRUCTIONS}`,
  },
};

/** Undefined when the file is not the cause, so that sending it again can succeed. */
export function findFileProblem(error: unknown): FileProblem | undefined {
  return error instanceof ApiError
    ? FILE_PROBLEMS[error.body.reason ?? '']
    : undefined;
}

export function describeAccountError(error: unknown): string {
  switch (error instanceof ApiError ? error.body.reason : undefined) {
    case 'quip_token_invalid':
      return 'Quip didn’t accept that token. Get a new one, and paste all of it.';
    case 'quip_rate_limited':
      return 'Quip asked us to slow down. Wait a few minutes, then try again.';
    case 'quip_unavailable':
      return 'Quip isn’t answering. Try again in a few minutes.';
    default:
      return describeError(error);
  }
}

export function countProcessedEntries({
  imported,
  skipped,
  failed,
}: ImportJobSummary): number {
  return imported + skipped + failed;
}

/** "18 of 30", or undefined while the source is being listed. */
export function formatJobProgress(job: ImportJobSummary): string | undefined {
  return job.total
    ? `${countProcessedEntries(job).toLocaleString('en-US')} of ${job.total.toLocaleString('en-US')}`
    : undefined;
}

export function formatSourceName({
  source,
  sourceName,
}: ImportJobSummary): string {
  return source === 'quip' ? `${sourceName}’s Quip account` : sourceName;
}

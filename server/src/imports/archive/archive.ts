import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import {
  MAX_IMPORT_ENTRY_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
} from '../../content/limits.ts';
import { ApiError } from '../../http/api-error.ts';
import { DAMAGED_FILE_MESSAGE, ImportError } from '../import-error.ts';
import { getFileFormat } from './file-formats.ts';

/** A file is converted in memory. */
const MAX_FILE_MEGABYTES = 50;

interface ArchiveFile {
  byteCount: number;
  openStream(): Promise<Readable>;
}

/** A zip, or a single uploaded file. Nothing is extracted to disk by its own path. */
export interface Archive {
  files: Map<string, ArchiveFile>;
  close(): void;
}

/** Throws an ApiError for an upload that no job could read. */
export async function validateUpload(
  uploadPath: string,
  fileName: string,
): Promise<void> {
  const archive = await openArchive(uploadPath, fileName);
  archive.close();
}

export async function openArchive(
  uploadPath: string,
  fileName: string,
): Promise<Archive> {
  if (/\.zip$/i.test(fileName)) {
    return openZip(uploadPath).catch((error: unknown) => {
      throw error instanceof ApiError
        ? error
        : new ApiError(
            'validation_failed',
            'file is not a readable zip archive',
            { reason: 'unreadable_archive' },
          );
    });
  }
  if (!getFileFormat(fileName)) {
    throw new ApiError(
      'validation_failed',
      'expected a zip, HTML, Markdown, docx, xlsx, CSV or TSV file',
      { reason: 'unsupported_file' },
    );
  }
  const { size } = await stat(uploadPath);
  const file = {
    byteCount: size,
    openStream: () => Promise.resolve(createReadStream(uploadPath)),
  };
  return { files: new Map([[fileName, file]]), close: () => undefined };
}

export async function readArchiveFile(
  file: ArchiveFile | undefined,
): Promise<Buffer> {
  if (!file) {
    throw new ImportError('The file isn’t in the upload.');
  }
  if (file.byteCount === 0) {
    throw new ImportError('The file is empty.');
  }
  if (file.byteCount > MAX_FILE_MEGABYTES * 1024 ** 2) {
    throw new ImportError(`The file is larger than ${MAX_FILE_MEGABYTES} MB.`);
  }
  return file
    .openStream()
    .then(buffer)
    .catch(() => {
      throw new ImportError(DAMAGED_FILE_MESSAGE);
    });
}

/** yauzl ends a stream that exceeds its declared size, so the declared sizes bound the output. */
async function openZip(zipPath: string): Promise<Archive> {
  const zip = await yauzl.openPromise(zipPath, {
    autoClose: false,
    decodeStrings: false,
  });
  try {
    if (zip.entryCount > MAX_IMPORT_ENTRY_COUNT) {
      throw new ApiError(
        'payload_too_large',
        `entry count ${zip.entryCount} exceeds MAX_IMPORT_ENTRY_COUNT (${MAX_IMPORT_ENTRY_COUNT})`,
        { reason: 'too_many_entries' },
      );
    }
    const files = new Map<string, ArchiveFile>();
    let unpackedBytes = 0;
    for await (const entry of zip.eachEntry()) {
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > MAX_IMPORT_UNPACKED_BYTES) {
        throw new ApiError(
          'payload_too_large',
          `unpacked size exceeds MAX_IMPORT_UNPACKED_BYTES (${MAX_IMPORT_UNPACKED_BYTES})`,
          { reason: 'archive_too_large' },
        );
      }
      if (entry.isEncrypted()) {
        throw new ApiError('validation_failed', 'the archive is encrypted', {
          reason: 'encrypted_archive',
        });
      }
      const entryPath = getEntryPath(entry);
      if (!entryPath.endsWith('/')) {
        files.set(createUniquePath(files, entryPath), {
          byteCount: entry.uncompressedSize,
          openStream: () => zip.openReadStreamPromise(entry),
        });
      }
    }
    return { files, close: () => zip.close() };
  } catch (error) {
    zip.close();
    throw error;
  }
}

function getEntryPath({
  generalPurposeBitFlag,
  fileNameRaw,
  extraFields,
}: yauzl.Entry): string {
  // macOS writes UTF-8 names without the flag that declares them.
  const utf8Flag = isUtf8(fileNameRaw) ? 0x800 : 0;
  const entryPath = yauzl
    .getFileNameLowLevel(
      generalPurposeBitFlag | utf8Flag,
      fileNameRaw,
      extraFields,
      false,
    )
    .replaceAll('\0', '');
  if (yauzl.validateFileName(entryPath) !== null) {
    throw new ApiError(
      'validation_failed',
      'an entry path leaves the archive',
      { reason: 'unsafe_entry_path' },
    );
  }
  return entryPath.normalize().replace(/^\.\/(?=.)/, '');
}

/** A zip can hold one path twice. */
function createUniquePath(
  files: Map<string, ArchiveFile>,
  entryPath: string,
): string {
  return files.has(entryPath)
    ? entryPath.replace(/(\.[^./]*)?$/, ` (${files.size + 1})$1`)
    : entryPath;
}

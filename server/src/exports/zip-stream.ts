import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  path: string;
  /** Absent for a directory. */
  content?: Iterable<string | Uint8Array> | AsyncIterable<string | Uint8Array>;
  modifiedAt?: Date;
  /** The format has its own compression. */
  isCompressed?: boolean;
}

/**
 * Takes the next entry only when the reader has consumed the previous one, and stops when the reader
 * leaves. A failure destroys the stream, so that a partial archive never ends like a complete one.
 */
export function createZipStream(
  entries: AsyncIterable<ArchiveEntry>,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();
  output.once('close', () => abortController.abort());
  zip.on('error', error => output.destroy(error));

  async function addEntries(): Promise<void> {
    for await (const {
      path,
      content,
      modifiedAt = new Date(),
      isCompressed,
    } of entries) {
      if (!content) {
        zip.addEmptyDirectory(path, { mtime: modifiedAt });
        continue;
      }
      const source = Readable.from(content, { objectMode: false });
      zip.addReadStream(source, path, {
        mtime: modifiedAt,
        compress: !isCompressed,
      });
      await finished(source, { signal: abortController.signal });
    }
    zip.end();
  }

  addEntries().catch(error => output.destroy(error));
  return output;
}

import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.ts';
import { requireFound } from '../http/api-error.ts';
import { fileChunks, files, type StoredFile } from './files.tables.ts';

const CHUNK_BYTES = 1024 * 1024;

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Files in PostgreSQL, in chunks, so that a file of any size passes through little memory. The caller checks access. */
@Injectable()
export class FileStore {
  constructor(private readonly database: Database) {}

  /** Pass the client as `executor` for a slow source, which would keep a transaction open. */
  async writeFile(
    executor: Executor,
    fields: Pick<StoredFile, 'workspaceId' | 'purpose' | 'contentType'>,
    source: ByteSource,
  ): Promise<StoredFile> {
    const [file] = await executor.insert(files).values(fields).returning();
    let [chunkIndex, byteCount] = [0, 0];
    for await (const bytes of this.readChunks(executor, file.id, source)) {
      await executor
        .insert(fileChunks)
        .values({ fileId: file.id, chunkIndex: chunkIndex++, bytes });
      byteCount += bytes.byteLength;
    }
    await executor
      .update(files)
      .set({ byteCount })
      .where(eq(files.id, file.id));
    return { ...file, byteCount };
  }

  openStream(file: StoredFile): Readable {
    return Readable.from(this.fetchChunks(file), { objectMode: false });
  }

  async getFile(fileId: string): Promise<StoredFile> {
    const [file] = await this.database
      .select()
      .from(files)
      .where(eq(files.id, fileId));
    return requireFound(file, 'file');
  }

  async deleteFile(executor: Executor, fileId: string): Promise<void> {
    await executor.delete(files).where(eq(files.id, fileId));
  }

  /** Regroups `source` into chunks of CHUNK_BYTES, and deletes the partial file when `source` fails. */
  private async *readChunks(
    executor: Executor,
    fileId: string,
    source: ByteSource,
  ): AsyncGenerator<Uint8Array> {
    let parts: Uint8Array[] = [];
    let byteCount = 0;
    try {
      for await (const part of source) {
        parts.push(part);
        byteCount += part.byteLength;
        while (byteCount >= CHUNK_BYTES) {
          const bytes = parts.length === 1 ? parts[0] : Buffer.concat(parts);
          yield bytes.subarray(0, CHUNK_BYTES);
          parts = [bytes.subarray(CHUNK_BYTES)];
          byteCount -= CHUNK_BYTES;
        }
      }
    } catch (error) {
      await this.deleteFile(executor, fileId);
      throw error;
    }
    if (byteCount > 0) {
      yield Buffer.concat(parts);
    }
  }

  private async *fetchChunks({
    id,
    byteCount,
  }: StoredFile): AsyncGenerator<Uint8Array> {
    for (
      let chunkIndex = 0;
      chunkIndex * CHUNK_BYTES < byteCount;
      chunkIndex++
    ) {
      const [chunk] = await this.database
        .select()
        .from(fileChunks)
        .where(
          and(eq(fileChunks.fileId, id), eq(fileChunks.chunkIndex, chunkIndex)),
        );
      yield requireFound(chunk, 'file').bytes;
    }
  }
}

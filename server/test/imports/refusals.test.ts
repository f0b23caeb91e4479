import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import {
  MAX_IMPORT_ENTRY_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
  MAX_IMPORT_UPLOAD_BYTES,
} from '../../src/content/limits.ts';
import {
  createImportWorkspace,
  createZip,
  sendUpload,
} from '../support/imports.ts';
import { useTestServer } from '../support/test-server.ts';

const MEGABYTE = 1024 ** 2;
const CENTRAL_HEADER = Buffer.from('504b0102', 'hex');
const END_RECORD_BYTES = 22;

const server = useTestServer();

async function createAlteredZip(mutateZip: (zip: Buffer) => void) {
  const zip = await createZip({ 'aa/Note.md': 'Text' });
  mutateZip(zip);
  return zip;
}

function createZipOfDeclaredSize(unpackedBytes: number) {
  return createAlteredZip(zip =>
    zip.writeUInt32LE(unpackedBytes, zip.indexOf(CENTRAL_HEADER) + 24),
  );
}

/** Repeats the directory record of one file that the import ignores. */
async function createZipOfEntryCount(entryCount: number) {
  const zip = await createZip({ '__MACOSX/a': '' });
  const directoryStart = zip.indexOf(CENTRAL_HEADER);
  const record = zip.subarray(directoryStart, -END_RECORD_BYTES);
  const endRecord = zip.subarray(-END_RECORD_BYTES);
  endRecord.writeUInt16LE(entryCount, 8);
  endRecord.writeUInt16LE(entryCount, 10);
  endRecord.writeUInt32LE(record.length * entryCount, 12);
  return Buffer.concat([
    zip.subarray(0, directoryStart),
    Buffer.alloc(record.length * entryCount, record),
    endRecord,
  ]);
}

describe('refusals', () => {
  it.each([
    ['unsupported_file', 400, 'Scan.pdf', () => '%PDF'],
    ['unreadable_archive', 400, 'export.zip', () => 'not a zip'],
    [
      'unsafe_entry_path',
      400,
      'export.zip',
      () => createAlteredZip(zip => zip.write('..', zip.lastIndexOf('aa/'))),
    ],
    [
      'encrypted_archive',
      400,
      'export.zip',
      () =>
        createAlteredZip(zip =>
          zip.writeUInt8(1, zip.indexOf(CENTRAL_HEADER) + 8),
        ),
    ],
    [
      'archive_too_large',
      413,
      'export.zip',
      () => createZipOfDeclaredSize(MAX_IMPORT_UNPACKED_BYTES + 1),
    ],
    [
      'too_many_entries',
      413,
      'export.zip',
      () => createZipOfEntryCount(MAX_IMPORT_ENTRY_COUNT + 1),
    ],
  ])(
    'refuses an upload with %s, and stores nothing',
    async (reason, status, fileName, createContent) => {
      const { owner, workspace, listResources } =
        await createImportWorkspace(server);

      const response = await sendUpload(
        server,
        owner,
        workspace,
        fileName,
        await createContent(),
      );

      expect([response.status, response.body.reason]).toEqual([status, reason]);
      expect(await listResources('/imports')).toEqual([]);
    },
  );

  it('refuses an import by a member', async () => {
    const { member, workspace } = await createImportWorkspace(server);

    const response = await sendUpload(
      server,
      member,
      workspace,
      'Note.md',
      'Text',
    );

    expect(response.status).toBe(403);
  });

  it('shows a job to its creator only', async () => {
    const { importFile, member } = await createImportWorkspace(server);

    const job = await importFile('Note.md', 'Text');

    expect((await member.get(`/imports/${job.id}`)).status).toBe(404);
  });
});

describe('limits', () => {
  function openUpload(user, headers = {}) {
    return request(`${server.url}/imports`, {
      method: 'POST',
      agent: false,
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'multipart/form-data; boundary=part',
        ...headers,
      },
    });
  }

  /** A form whose file is `byteCount` zeros, of which one megabyte is in memory. */
  function* generateForm(workspaceId: string, byteCount: number) {
    const zeros = Buffer.alloc(MEGABYTE);
    yield `--part\r\nContent-Disposition: form-data; name="workspaceId"\r\n\r\n${workspaceId}\r\n`;
    yield '--part\r\nContent-Disposition: form-data; name="file"; filename="export.zip"\r\n\r\n';
    for (let offset = 0; offset < byteCount; offset += MEGABYTE) {
      yield zeros.subarray(0, byteCount - offset);
    }
    yield '\r\n--part--\r\n';
  }

  // The zeros pass the size check and are then no zip, so that PostgreSQL need not store them.
  it.each([
    [0, 'unreadable_archive'],
    [1, 'upload_too_large'],
  ])(
    'reads an upload only up to 500 MB (%i bytes over)',
    async (excessBytes, expectedReason) => {
      const { owner, workspace } = await createImportWorkspace(server);
      const upload = openUpload(owner);

      Readable.from(
        generateForm(workspace.id, MAX_IMPORT_UPLOAD_BYTES + excessBytes),
      ).pipe(upload);

      const [response] = await once(upload, 'response');
      expect(await json(response)).toMatchObject({ reason: expectedReason });
    },
    120_000,
  );

  it('refuses a larger declared length before the body is sent', async () => {
    const { owner } = await createImportWorkspace(server);
    const upload = openUpload(owner, {
      'Content-Length': MAX_IMPORT_UPLOAD_BYTES + MEGABYTE,
    });

    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    expect(await json(response)).toMatchObject({ reason: 'upload_too_large' });
    upload.destroy();
  });

  it.each([
    [0, 'The file is damaged.'],
    [1, 'The file is larger than 50 MB.'],
  ])(
    'reads one file only up to 50 MB (%i bytes over)',
    async (excessBytes, expectedReason) => {
      const { importFile } = await createImportWorkspace(server);

      const { report } = await importFile(
        'export.zip',
        await createZipOfDeclaredSize(50 * MEGABYTE + excessBytes),
      );

      expect(report).toMatchObject([
        { status: 'failed', reason: expectedReason },
      ]);
    },
  );

  it.each([
    ['2 GB unpacked', () => createZipOfDeclaredSize(MAX_IMPORT_UNPACKED_BYTES)],
    ['50,000 entries', () => createZipOfEntryCount(MAX_IMPORT_ENTRY_COUNT)],
  ])(
    'accepts a zip of %s',
    async (_name, createContent) => {
      const { owner, workspace } = await createImportWorkspace(server);

      const response = await sendUpload(
        server,
        owner,
        workspace,
        'export.zip',
        await createContent(),
      );

      expect(response.status).toBe(201);
    },
    120_000,
  );
});

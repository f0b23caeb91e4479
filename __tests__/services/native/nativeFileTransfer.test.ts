import Share from 'react-native-share';
import { convertUriToPath } from '../../../src/services/native/filePaths';
import { nativeFileTransfer } from '../../../src/services/native/nativeFileTransfer';
import { files, sendRequest } from '../../support/blobUtilMock';

jest.mock('react-native-blob-util', () =>
  require('../../support/blobUtilMock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const REQUEST = { url: 'https://sheaf.example/file', headers: {} };
const CONTENT_URI = 'content://files/document/primary%3APlan.csv';

function uploadFile({
  name = 'Plan.csv',
  signal = new AbortController().signal,
} = {}) {
  files.set(CONTENT_URI, 'a,b');
  return nativeFileTransfer.uploadForm({
    ...REQUEST,
    fields: { source: 'csv' },
    file: { uri: CONTENT_URI, name, byteCount: 3 },
    signal,
    onProgress: jest.fn(),
  });
}

function saveDownload(signal = new AbortController().signal) {
  return nativeFileTransfer.saveDownload({
    ...REQUEST,
    fileName: 'Q&A #2.pdf',
    signal,
  });
}

beforeEach(() => {
  files.clear();
  Share.open.mockClear();
  sendRequest.mockReset().mockResolvedValue({ status: 200, body: 'content' });
});

describe('uploadForm', () => {
  it('sends the fields, then the file behind a content address', async () => {
    await uploadFile();

    expect(sendRequest.mock.lastCall[0].body).toMatchObject([
      { name: 'source', data: 'csv' },
      { name: 'file', filename: 'Plan.csv', data: 'a,b' },
    ]);
  });

  it("keeps a quotation mark out of the part's header", async () => {
    await uploadFile({ name: '12" pipes.csv' });

    expect(sendRequest.mock.lastCall[0].body[1].filename).toBe('12  pipes.csv');
  });

  it('rejects when it is aborted', async () => {
    const controller = new AbortController();
    const upload = uploadFile({ signal: controller.signal });

    controller.abort();

    await expect(upload).rejects.toThrow('canceled');
  });
});

describe('saveDownload', () => {
  it('shares the file under its name', async () => {
    await saveDownload();

    const path = convertUriToPath(Share.open.mock.lastCall[0].url);
    expect(path).toMatch(/\/Q&A #2\.pdf$/);
    expect(files.get(path)).toBe('content');
  });

  it('returns an error response without sharing it', async () => {
    sendRequest.mockResolvedValue({ status: 404, body: '{}' });

    expect(await saveDownload()).toEqual({ status: 404, body: '{}' });
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('shares nothing when it is aborted before the request starts', async () => {
    const controller = new AbortController();
    const download = saveDownload(controller.signal);

    controller.abort();

    await expect(download).rejects.toThrow('canceled');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

import { nativeFileCache } from '../../../src/services/native/nativeFileCache';
import { files, sendRequest } from '../../support/blobUtilMock';

jest.mock('react-native-blob-util', () =>
  require('../../support/blobUtilMock'),
);

const REQUEST = {
  url: 'https://sheaf.example/file',
  headers: { Authorization: 'Bearer token-1' },
};

function downloadContent(body, status = 200) {
  sendRequest.mockResolvedValue({ status, body });
  return nativeFileCache.downloadFile('key', REQUEST);
}

beforeEach(() => files.clear());

describe('nativeFileCache', () => {
  it('reads a downloaded file through its address', async () => {
    await downloadContent('image');

    const uri = await nativeFileCache.findFile('key');

    expect(await nativeFileCache.readImageAsDataUrl(uri)).toBe(
      'data:image/jpeg;base64,aW1hZ2U=',
    );
  });

  it('replaces a cached file', async () => {
    await downloadContent('first');

    await downloadContent('second');

    expect([...files.values()]).toEqual(['second']);
  });

  it('returns an error response without caching it', async () => {
    expect(await downloadContent('{}', 404)).toEqual({
      status: 404,
      body: '{}',
    });
    expect(files.size).toBe(0);
  });

  it('leaves no file after an interrupted download', async () => {
    sendRequest.mockRejectedValue(new Error('connection lost'));

    await expect(nativeFileCache.downloadFile('key', REQUEST)).rejects.toThrow(
      'connection lost',
    );
    expect(files.size).toBe(0);
  });

  it('uploads a file whose name has reserved characters', async () => {
    files.set('/tmp/Q&A #2.png', 'image');
    sendRequest.mockResolvedValue({ status: 201, body: '{}' });

    const response = await nativeFileCache.uploadFile(
      'file:///tmp/Q%26A%20%232.png',
      REQUEST,
    );

    expect(response).toEqual({ status: 201, body: '{}' });
    expect(sendRequest).toHaveBeenLastCalledWith({
      ...REQUEST,
      method: 'POST',
      body: 'image',
    });
  });

  it('finds nothing after clearFiles', async () => {
    await downloadContent('image');

    await nativeFileCache.clearFiles();

    expect(await nativeFileCache.findFile('key')).toBeUndefined();
  });
});

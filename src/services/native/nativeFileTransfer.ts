import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as generateUuid } from 'uuid';
import type { FileTransfer } from '../FileTransfer';
import {
  CACHE_DIRECTORY,
  convertPathToUri,
  convertUriToPath,
  removePath,
} from './filePaths';

const { fs } = BlobUtil;
const EXPORT_DIRECTORY = `${CACHE_DIRECTORY}/exports`;

function cancelOnAbort(task: { cancel(): unknown }, signal: AbortSignal): void {
  if (signal.aborted) {
    task.cancel();
  } else {
    signal.addEventListener('abort', () => task.cancel());
  }
}

export const nativeFileTransfer: FileTransfer = {
  async uploadForm({ url, headers, fields, file, signal, onProgress }) {
    const task = BlobUtil.fetch(
      'POST',
      url,
      { ...headers, 'Content-Type': 'multipart/form-data' },
      [
        ...Object.entries(fields).map(([name, data]) => ({ name, data })),
        {
          name: 'file',
          // The library writes the name into the part's header without escaping it.
          filename: file.name.replace(/["\\\r\n]/g, ' '),
          type: 'application/octet-stream',
          data: BlobUtil.wrap(convertUriToPath(file.uri)),
        },
      ],
    );
    task.uploadProgress((sentBytes, totalBytes) =>
      onProgress(sentBytes / totalBytes),
    );
    cancelOnAbort(task, signal);
    const response = await task;
    return { status: response.info().status, body: await response.text() };
  },
  async saveDownload({ url, headers, fileName, signal }) {
    // The receiving app reads a file after the share sheet closes, so the next export deletes it.
    await removePath(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${generateUuid()}/${fileName}`;
    const task = BlobUtil.config({ path }).fetch('GET', url, headers);
    cancelOnAbort(task, signal);
    const { status } = (await task).info();
    if (status !== 200) {
      return { status, body: await fs.readFile(path, 'utf8') };
    }
    await Share.open({ url: convertPathToUri(path), failOnCancel: false });
    return { status, body: '' };
  },
};

import type { FileTransfer } from '../src/services/FileTransfer';

/** The browser opens the address some time after the click. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const webFileTransfer: FileTransfer = {
  async uploadForm({ url, headers, fields, file, signal, onProgress }) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append(
      'file',
      await (await fetch(file.uri, { signal })).blob(),
      file.name,
    );
    // `fetch` does not report the progress of an upload.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.addEventListener('progress', ({ loaded, total }) =>
      onProgress(loaded / total),
    );
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.addEventListener('loadend', () =>
        request.status === 0
          ? reject(new Error('upload ended without a response'))
          : resolve({ status: request.status, body: request.responseText }),
      );
      request.send(form);
    });
  },
  async saveDownload({ url, headers, fileName, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      return { status: response.status, body: await response.text() };
    }
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
    return { status: response.status, body: '' };
  },
};

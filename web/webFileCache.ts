import type { FileCache } from '../src/services/FileCache';

const CACHE_NAME = 'sheaf-files';

const objectUrls = new Map<string, string>();

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const webFileCache: FileCache = {
  async findFile(key) {
    const response = objectUrls.has(key)
      ? undefined
      : await caches.match(`/${key}`, { cacheName: CACHE_NAME });
    if (response) {
      objectUrls.set(key, URL.createObjectURL(await response.blob()));
    }
    return objectUrls.get(key);
  },
  async downloadFile(key, { url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      return { status: response.status, body: await response.text() };
    }
    await (await caches.open(CACHE_NAME)).put(`/${key}`, response);
    return { status: response.status, body: '' };
  },
  async uploadFile(uri, { url, headers }) {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: await fetchBlob(uri),
    });
    return { status: response.status, body: await response.text() };
  },
  async readImageAsDataUrl(uri) {
    const blob = await fetchBlob(uri);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.addEventListener('load', () => resolve(String(reader.result)));
      reader.addEventListener('error', () => reject(reader.error));
      reader.readAsDataURL(blob);
    });
  },
  async clearFiles() {
    objectUrls.forEach(url => URL.revokeObjectURL(url));
    objectUrls.clear();
    await caches.delete(CACHE_NAME);
  },
};

import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import type { FileCache } from '../FileCache';

const { fs } = BlobUtil;
const CACHE_DIRECTORY = `${fs.dirs.CacheDir}/files`;

/** iOS appends ".png" to the address of an image file that has no extension. */
function getCachePath(key: string): string {
  return `${CACHE_DIRECTORY}/${key}.cached`;
}

function convertUriToPath(uri: string): string {
  return decodeURI(uri.replace(/^file:\/\//, ''));
}

export const nativeFileCache: FileCache = {
  async findFile(key) {
    const path = getCachePath(key);
    return (await fs.exists(path)) ? `file://${encodeURI(path)}` : undefined;
  },
  async downloadFile(key, { url, headers }) {
    // Moved when complete, so that an interrupted download is never taken for the file.
    const path = `${CACHE_DIRECTORY}/${generateUuid()}.partial`;
    const response = await BlobUtil.config({ path }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status === 200) {
      await fs.mv(path, getCachePath(key));
      return { status, body: '' };
    }
    const body: string = await fs.readFile(path, 'utf8');
    await fs.unlink(path);
    return { status, body };
  },
  async uploadFile(uri, { url, headers }) {
    const response = await BlobUtil.fetch(
      'POST',
      url,
      headers,
      BlobUtil.wrap(convertUriToPath(uri)),
    );
    return { status: response.info().status, body: await response.text() };
  },
  // A web view takes a raster image's format from its content, whichever image type is declared.
  readImageAsDataUrl: async uri =>
    `data:image/jpeg;base64,${await fs.readFile(convertUriToPath(uri), 'base64')}`,
  async clearFiles() {
    if (await fs.exists(CACHE_DIRECTORY)) {
      await fs.unlink(CACHE_DIRECTORY);
    }
  },
};

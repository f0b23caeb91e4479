import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import type { FileCache } from '../FileCache';
import {
  CACHE_DIRECTORY,
  convertPathToUri,
  convertUriToPath,
  removePath,
} from './filePaths';

const { fs } = BlobUtil;

/** iOS appends ".png" to the address of an image file that has no extension. */
function getCachePath(key: string): string {
  return `${CACHE_DIRECTORY}/${key}.cached`;
}

export const nativeFileCache: FileCache = {
  async findFile(key) {
    const path = getCachePath(key);
    return (await fs.exists(path)) ? convertPathToUri(path) : undefined;
  },
  async downloadFile(key, { url, headers }) {
    // Moved when complete, so that an interrupted download is never taken for the file.
    const path = `${CACHE_DIRECTORY}/${generateUuid()}.partial`;
    try {
      const response = await BlobUtil.config({ path }).fetch(
        'GET',
        url,
        headers,
      );
      const { status } = response.info();
      if (status !== 200) {
        return { status, body: await fs.readFile(path, 'utf8') };
      }
      // On iOS, mv fails when the target exists.
      await removePath(getCachePath(key));
      await fs.mv(path, getCachePath(key));
      return { status, body: '' };
    } finally {
      await removePath(path);
    }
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
  clearFiles: () => removePath(CACHE_DIRECTORY),
};

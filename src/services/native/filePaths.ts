import BlobUtil from 'react-native-blob-util';

/** Deleted at sign-out, with everything in it. */
export const CACHE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/files`;

/** A `content:` address stays as it is, because only its provider can open it. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Removes a file or a directory, if it exists. */
export async function removePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

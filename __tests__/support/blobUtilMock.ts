/** Contents by path. */
export const files = new Map();

/** Receives `{ method, url, headers, body }` and resolves with `{ status, body }`. */
export const sendRequest = jest.fn();

const listPaths = path =>
  [...files.keys()].filter(key => key === path || key.startsWith(`${path}/`));

function createFetch({ path = undefined } = {}) {
  async function runTransfer(request) {
    // The library creates the file before the response is complete.
    if (path) {
      files.set(path, '');
    }
    const response = await sendRequest(request);
    if (path) {
      files.set(path, response.body);
    }
    return {
      info: () => ({ status: response.status }),
      text: () => response.body,
    };
  }
  return (method, url, headers, body) => {
    let cancel;
    const task = new Promise((resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
      runTransfer({ method, url, headers, body }).then(resolve, reject);
    });
    return Object.assign(task, { cancel, uploadProgress: jest.fn() });
  };
}

/** react-native-blob-util over `files`, with the behaviour of its iOS module. */
export default {
  fetch: createFetch(),
  config: options => ({ fetch: createFetch(options) }),
  wrap: path => files.get(path),
  fs: {
    dirs: { CacheDir: '/app data/cache' },
    exists: async path => listPaths(path).length > 0,
    unlink: async path => listPaths(path).forEach(key => files.delete(key)),
    readFile: async (path, encoding) =>
      Buffer.from(files.get(path)).toString(encoding),
    async mv(sourcePath, targetPath) {
      if (files.has(targetPath)) {
        throw new Error(`${targetPath} already exists`);
      }
      files.set(targetPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
  },
};

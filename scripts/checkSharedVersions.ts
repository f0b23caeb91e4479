// The app and the server both run server/src/content, so they must lock its libraries alike.
import { readFileSync } from 'node:fs';

interface LockFile {
  packages: Record<
    string,
    { version?: string; dependencies?: Record<string, string> }
  >;
}

const [appLock, serverLock] = [
  'package-lock.json',
  'server/package-lock.json',
].map((path): LockFile => JSON.parse(readFileSync(path, 'utf8')));

const mismatches = Object.keys(serverLock.packages[''].dependencies ?? {})
  .filter(name => appLock.packages[''].dependencies?.[name])
  .map(name => ({
    name,
    appVersion: appLock.packages[`node_modules/${name}`].version,
    serverVersion: serverLock.packages[`node_modules/${name}`].version,
  }))
  .filter(({ appVersion, serverVersion }) => appVersion !== serverVersion);

if (mismatches.length > 0) {
  console.error('The lock files disagree on shared libraries:', mismatches);
  process.exit(1);
}

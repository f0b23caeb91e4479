import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as generateUuid } from 'uuid';
import { UserStorage } from '../../src/sync/UserStorage';

const LARGE_TEXT = 'x'.repeat(3_000_000);

let asyncStorage;
let storage;

beforeEach(() => {
  asyncStorage = createAsyncStorage(generateUuid());
  storage = new UserStorage(asyncStorage, 'maya');
});

afterEach(() => storage.close());

async function readAfterRestart(userId = 'maya') {
  await storage.flushChanges();
  return new UserStorage(asyncStorage, userId).readEntries('');
}

async function listRawValues() {
  await storage.flushChanges();
  return Object.values(
    await asyncStorage.getMany(await asyncStorage.getAllKeys()),
  );
}

it('restores a 3 MB value from parts below 1 MB', async () => {
  storage.setValue('large', LARGE_TEXT);

  const partLengths = (await listRawValues()).map(value => value.length);

  expect(Math.max(...partLengths)).toBeLessThan(1_000_000);
  expect(await readAfterRestart()).toEqual([['large', LARGE_TEXT]]);
});

it('does not divide an emoji between two parts', async () => {
  storage.setValue('emoji', '👍'.repeat(300_000));

  const malformedParts = (await listRawValues()).filter(
    value => Buffer.from(value).toString() !== value,
  );

  expect(malformedParts).toHaveLength(0);
});

it('removes every part of a value that an earlier launch wrote', async () => {
  storage.setValue('large', LARGE_TEXT);
  await storage.close();
  storage = new UserStorage(asyncStorage, 'maya');

  storage.removeValues(await storage.listKeys(''));

  expect(await listRawValues()).toEqual([]);
});

it('hides one user’s values from another', async () => {
  storage.setValue('draft', 'Pier 9');

  expect(await readAfterRestart('sam')).toEqual([]);
});

it('keeps the old key of a moved value while the write fails', async () => {
  storage.setValue('old', 'Pier 9');
  await storage.flushChanges();
  jest
    .spyOn(asyncStorage, 'setMany')
    .mockRejectedValue(new Error('disk is full'));

  storage.setValue('new', 'Pier 9');
  storage.removeValues(['old']);

  expect(await readAfterRestart()).toEqual([['old', 'Pier 9']]);
});

it('reports a failed write until its retry succeeds', async () => {
  jest
    .spyOn(asyncStorage, 'setMany')
    .mockRejectedValueOnce(new Error('disk is full'));

  storage.setValue('draft', 'Pier 9');
  await storage.flushChanges();
  expect(storage.hasWriteFailure.getValue()).toBe(true);

  await new Promise(resolve => storage.hasWriteFailure.subscribe(resolve));
  expect(await readAfterRestart()).toEqual([['draft', 'Pier 9']]);
});

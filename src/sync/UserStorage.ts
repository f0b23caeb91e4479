import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createSerialTask } from './createSerialTask';
import { ObservableValue } from './ObservableValue';

const FORMAT_VERSION = 1;
// At most 750 kB of UTF-8. Android fails to read a value near 2 MB.
const MAX_PART_LENGTH = 250_000;
// SQLite on older Android versions binds at most 999 parameters.
const MAX_KEYS_PER_CALL = 500;
const WRITE_RETRY_DELAY_MS = 2000;
const PART_KEY_PATTERN = /^part\/(\d+)\/(.*)$/s;

/**
 * One user's JSON values in AsyncStorage. A change is visible to reads at once and is written in the
 * background: values first, then removals, so that moving a value to a new key never loses it.
 */
export class UserStorage {
  /** True from a failed write until its retry succeeds. */
  readonly hasWriteFailure = new ObservableValue(false);
  readonly flushChanges = createSerialTask(() =>
    this.runExclusively(() => this.writeChanges()),
  );

  private readonly namespace: string;
  /** JSON by key; null is a removal. */
  private readonly changes = new Map<string, string | null>();
  /** For values of several parts: the most parts that the key is known to occupy. */
  private readonly partCounts = new Map<string, number>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(
    private readonly storage: AsyncStorage,
    userId: string,
  ) {
    this.namespace = `v${FORMAT_VERSION}/${userId}/`;
  }

  setValue(key: string, value: unknown): void {
    this.recordChange(key, JSON.stringify(value));
  }

  removeValues(keys: string[]): void {
    keys.forEach(key => this.recordChange(key, null));
  }

  listKeys(prefix: string): Promise<string[]> {
    return this.runExclusively(async () =>
      this.selectKeys(await this.listStoredKeys(), prefix),
    );
  }

  /** The entries under `prefix` whose key passes `isIncluded`, sorted by key. */
  readEntries<Value>(
    prefix: string,
    isIncluded: (key: string) => boolean = () => true,
  ): Promise<[string, Value][]> {
    return this.runExclusively(async () => {
      const storedJson = await this.readStoredJson(
        key => key.startsWith(prefix) && isIncluded(key),
      );
      return this.selectKeys([...storedJson.keys()], prefix)
        .filter(isIncluded)
        .map(key => [
          key,
          JSON.parse(this.changes.get(key) ?? storedJson.get(key) ?? 'null'),
        ]);
    });
  }

  /** Writes the remaining changes and ignores later ones. */
  close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    return this.flushChanges();
  }

  async deleteAllAndClose(): Promise<void> {
    this.changes.clear();
    await this.close();
    const storageKeys = await this.storage.getAllKeys();
    await this.removeStorageKeys(
      storageKeys.filter(key => key.startsWith(this.namespace)),
    );
  }

  private recordChange(key: string, json: string | null): void {
    if (!this.isClosed) {
      this.changes.set(key, json);
      if (!this.retryTimer) {
        this.flushChanges();
      }
    }
  }

  private async writeChanges(): Promise<void> {
    const changes = [...this.changes];
    const entries: Record<string, string> = {};
    const removedKeys: string[] = [];
    for (const [key, json] of changes) {
      const parts = json === null ? [] : splitIntoParts(json);
      const partCount = Math.max(parts.length, this.partCounts.get(key) ?? 1);
      this.recordPartCount(key, partCount);
      for (let index = 0; index < partCount; index++) {
        if (index < parts.length) {
          entries[this.getStorageKey(key, index)] =
            index === 0 ? `${parts.length}:${parts[0]}` : parts[index];
        } else {
          removedKeys.push(this.getStorageKey(key, index));
        }
      }
    }
    try {
      if (Object.keys(entries).length > 0) {
        await this.storage.setMany(entries);
      }
      await this.removeStorageKeys(removedKeys);
      changes
        .filter(([key, json]) => this.changes.get(key) === json)
        .forEach(([key]) => this.changes.delete(key));
      this.hasWriteFailure.setValue(false);
    } catch {
      this.hasWriteFailure.setValue(true);
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    if (!this.isClosed) {
      this.retryTimer ??= setTimeout(() => {
        this.retryTimer = undefined;
        this.flushChanges();
      }, WRITE_RETRY_DELAY_MS);
    }
  }

  private async readStoredJson(
    isIncluded: (key: string) => boolean,
  ): Promise<Map<string, string>> {
    const keys = (await this.listStoredKeys()).filter(isIncluded);
    const jsonByKey = new Map<string, string>();
    for (const batch of splitIntoBatches(keys)) {
      const heads = await this.storage.getMany(
        batch.map(key => this.getStorageKey(key, 0)),
      );
      for (const key of batch) {
        const head = heads[this.getStorageKey(key, 0)];
        if (!head) {
          // Another browser tab has moved the value to a key that the listing lacks.
          return this.readStoredJson(isIncluded);
        }
        let json = head.slice(head.indexOf(':') + 1);
        for (let index = 1; index < parseInt(head, 10); index++) {
          json += await this.storage.getItem(this.getStorageKey(key, index));
        }
        jsonByKey.set(key, json);
      }
    }
    return jsonByKey;
  }

  private async listStoredKeys(): Promise<string[]> {
    const keys: string[] = [];
    for (const storageKey of await this.storage.getAllKeys()) {
      if (storageKey.startsWith(this.namespace)) {
        const key = storageKey.slice(this.namespace.length);
        const partMatch = PART_KEY_PATTERN.exec(key);
        if (partMatch) {
          this.recordPartCount(partMatch[2], Number(partMatch[1]) + 1);
        } else {
          keys.push(key);
        }
      }
    }
    return keys;
  }

  /** The keys under `prefix` that exist once the unwritten changes are applied to `storedKeys`. */
  private selectKeys(storedKeys: string[], prefix: string): string[] {
    return [...new Set([...storedKeys, ...this.changes.keys()])]
      .filter(key => key.startsWith(prefix) && this.changes.get(key) !== null)
      .sort();
  }

  private recordPartCount(key: string, partCount: number): void {
    if (partCount > (this.partCounts.get(key) ?? 1)) {
      this.partCounts.set(key, partCount);
    }
  }

  private async removeStorageKeys(storageKeys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(storageKeys)) {
      await this.storage.removeMany(batch);
    }
  }

  private getStorageKey(key: string, partIndex: number): string {
    return partIndex === 0
      ? `${this.namespace}${key}`
      : `${this.namespace}part/${partIndex}/${key}`;
  }

  private runExclusively<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}

function splitIntoParts(json: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < json.length;) {
    let end = start + MAX_PART_LENGTH;
    // Native storage would replace each half of a divided surrogate pair.
    if (/[\uD800-\uDBFF]/.test(json.charAt(end - 1))) {
      end -= 1;
    }
    parts.push(json.slice(start, end));
    start = end;
  }
  return parts;
}

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) },
    (_, index) =>
      keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

import type { KeyValueStorage } from '@gable/mobile/src/services/storage/keyValueStorage';

import { assertValidBatch } from './storageLimits';

/** AsyncStorage in memory. As on iOS, a batch can fail partway. */
export class MemoryStorage implements KeyValueStorage {
  /** Refuses writes, and still allows removals. */
  isFull = false;
  /** Every write or removal of a key after this many fails, as if the app had been killed. */
  remainingChangeCount = Infinity;
  writtenByteCount = 0;

  constructor(readonly values = new Map<string, string>()) {}

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.values.keys()]);
  }

  multiGet(keys: string[]): Promise<[string, string | null][]> {
    return Promise.resolve(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    assertValidBatch(entries);
    for (const [key, value] of entries) {
      await this.countChange(key);
      if (this.isFull) throw new Error(`storage is full: cannot write ${key}`);
      this.values.set(key, value);
      this.writtenByteCount += new TextEncoder().encode(value).length;
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) {
      await this.countChange(key);
      this.values.delete(key);
    }
  }

  private countChange(key: string): Promise<void> {
    if (this.remainingChangeCount === 0) {
      return Promise.reject(new Error(`app was stopped before changing ${key}`));
    }
    this.remainingChangeCount -= 1;
    return Promise.resolve();
  }
}

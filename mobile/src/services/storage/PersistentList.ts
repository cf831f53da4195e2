import type { z } from 'zod';

import {
  type KeyValueStorage,
  listKeys,
  readValues,
  removeKeys,
  writeTexts,
} from './keyValueStorage';
import { formatSequence } from './storageKeys';

/**
 * An ordered list with one immutable storage key per entry. Entries are never rewritten, because
 * iOS can lose a value that shrinks.
 */
export class PersistentList<Entry extends object> {
  unreadableCount = 0;
  private readonly keyByEntry = new Map<Entry, string>();
  private nextSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly entrySchema: z.ZodType<Entry>,
  ) {}

  /** An unreadable entry is counted and skipped, and stays in storage. */
  async loadEntries(): Promise<void> {
    const keys = await listKeys(this.storage, this.prefix);
    const entryByKey = await readValues(this.storage, keys, this.entrySchema);
    for (const key of keys) {
      const entry = entryByKey.get(key);
      if (entry) this.keyByEntry.set(entry, key);
      else this.unreadableCount += 1;
      this.nextSequence = Number(key.slice(this.prefix.length)) + 1;
    }
  }

  listEntries(): Entry[] {
    return [...this.keyByEntry.keys()];
  }

  /** The entries join the list only once all of them are in storage. */
  async appendEntries(entries: Entry[]): Promise<void> {
    const keyedEntries = entries.map((entry) => ({
      entry,
      key: this.prefix + formatSequence(this.nextSequence++),
    }));
    try {
      await writeTexts(
        this.storage,
        keyedEntries.map(({ entry, key }) => [key, JSON.stringify(entry)]),
      );
    } catch (error) {
      // iOS keeps the first part of a failed batch.
      await removeKeys(
        this.storage,
        keyedEntries.map(({ key }) => key),
      );
      throw error;
    }
    for (const { entry, key } of keyedEntries) this.keyByEntry.set(entry, key);
  }

  async removeEntries(entries: Entry[]): Promise<void> {
    await removeKeys(
      this.storage,
      entries.flatMap((entry) => this.keyByEntry.get(entry) ?? []),
    );
    for (const entry of entries) this.keyByEntry.delete(entry);
  }
}

import { splitIntoChunks } from '@gable/domain';
import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. A `multiSet` is not atomic on iOS. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** The phone refused a write, usually because its storage is full. */
export class StorageWriteError extends Error {
  constructor(target: string, cause: unknown) {
    super(`writing ${target} to storage failed`, { cause });
    this.name = 'StorageWriteError';
  }
}

/** AsyncStorage's `multiGet` is quadratic in its key count. */
const READ_CHUNK_SIZE = 100;

function parseStoredValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** The values by key. A key whose value is missing or corrupt is left out. */
export async function readValues<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  schema: z.ZodType<Value>,
): Promise<Map<string, Value>> {
  const values = new Map<string, Value>();
  for (const chunk of splitIntoChunks(keys, READ_CHUNK_SIZE)) {
    for (const [key, text] of await storage.multiGet(chunk)) {
      const value = parseStoredValue(text, schema);
      if (value !== undefined) values.set(key, value);
    }
  }
  return values;
}

export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return (await readValues(storage, [key], schema)).get(key);
}

export async function writeTexts(
  storage: KeyValueStorage,
  entries: [string, string][],
): Promise<void> {
  // AsyncStorage throws on an empty batch.
  if (entries.length === 0) return;
  try {
    await storage.multiSet(entries);
  } catch (cause) {
    throw new StorageWriteError(`${entries.length} keys`, cause);
  }
}

export function writeValue(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return writeTexts(storage, [[key, JSON.stringify(value)]]);
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  await removeKeys(storage, await listKeys(storage, prefix));
}

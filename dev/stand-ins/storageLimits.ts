/** Android saves a larger value but may be unable to read it back. */
const MAX_VALUE_BYTES = 500_000;

/** Throws for a `multiSet` that would fail, or lose data, on a phone. */
export function assertValidBatch(entries: [string, string][]): void {
  if (entries.length === 0) throw new Error('multiSet requires at least one entry');
  for (const [key, value] of entries) {
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount > MAX_VALUE_BYTES) {
      throw new Error(
        `value of ${key} has ${byteCount} bytes, over MAX_VALUE_BYTES ${MAX_VALUE_BYTES}`,
      );
    }
  }
}

/** Groups `values` by key in order of first appearance. Hermes has no built-in equivalent. */
export function groupByKey<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Value[][] {
  const chunks: Value[][] = [];
  for (let start = 0; start < values.length; start += chunkSize) {
    chunks.push(values.slice(start, start + chunkSize));
  }
  return chunks;
}

export function sumValues<Value>(
  values: readonly Value[],
  getNumber: (value: Value) => number | null,
): number {
  return values.reduce((total, value) => total + (getNumber(value) ?? 0), 0);
}
/** Caches the result of `compute` for as long as its argument lives. The argument must not change. */
export function memoizeByIdentity<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const resultByArgument = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = resultByArgument.get(argument);
    if (result === undefined) {
      result = compute(argument);
      resultByArgument.set(argument, result);
    }
    return result;
  };
}

/** Splits `values` into consecutive chunks within the limits. An oversized value gets its own chunk. */
export function splitBySize<Value>(
  values: readonly Value[],
  getSize: (value: Value) => number,
  { maxSize, maxCount = Infinity }: { maxSize: number; maxCount?: number },
): Value[][] {
  const chunks: Value[][] = [];
  let chunkSize = 0;
  for (const value of values) {
    const size = getSize(value);
    const lastChunk = chunks.at(-1);
    if (lastChunk && lastChunk.length < maxCount && chunkSize + size <= maxSize) {
      lastChunk.push(value);
      chunkSize += size;
    } else {
      chunks.push([value]);
      chunkSize = size;
    }
  }
  return chunks;
}

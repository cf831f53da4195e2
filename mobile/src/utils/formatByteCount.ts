const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

/** "3.4 MB" or "20 GB". A count above zero never reads as 0. */
export function formatByteCount(byteCount: number): string {
  const [unitBytes, unit] = byteCount >= GIGABYTE ? [GIGABYTE, 'GB'] : [MEGABYTE, 'MB'];
  const size = byteCount === 0 ? 0 : Math.max(byteCount / unitBytes, 0.1);
  return `${Number(size.toFixed(1))} ${unit}`;
}

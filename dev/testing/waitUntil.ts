import { vi } from 'vitest';

/** Polls `getValue` until its result is truthy. The timeout allows for a busy machine. */
export function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
): ReturnType<typeof vi.waitUntil<Value>> {
  return vi.waitUntil(getValue, { timeout: 40_000, interval: 50 });
}

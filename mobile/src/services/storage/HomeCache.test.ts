import { MemoryStorage } from '@gable/dev/stand-ins/MemoryStorage';
import { buildDocument, buildHome, buildItem, TEST_USER_ID } from '@gable/dev/testing/builders';
import { expect, it } from 'vitest';

import { HomeCache } from './HomeCache';

const home = buildHome();

async function savePage(cache, records, overrides = {}) {
  cache.applyPage({
    home,
    members: [],
    records,
    nextCursor: `${cache.cursor}+`,
    hasMore: false,
    isReset: false,
    ...overrides,
  });
  await cache.saveChanges();
}

async function createCache(records) {
  const storage = new MemoryStorage();
  const cache = HomeCache.createEmptyCache(storage, TEST_USER_ID, home, []);
  await savePage(cache, records);
  return { storage, cache };
}

async function reopenCache(storage) {
  const [cache] = await HomeCache.openStoredCaches(storage, TEST_USER_ID);
  await cache.loadRecords();
  return cache;
}

function buildItems(count) {
  return Array.from({ length: count }, () => buildItem());
}

it('reads back the state that it saved', async () => {
  const { storage, cache } = await createCache({
    items: buildItems(1000),
    documents: [buildDocument({ ocrText: '€'.repeat(100_000) })],
  });

  const reopenedCache = await reopenCache(storage);
  await reopenedCache.loadOcrText();

  expect(reopenedCache.state).toEqual(cache.state);
});

it('rewrites one shard for one changed record', async () => {
  const items = buildItems(5000);
  const { storage, cache } = await createCache({ items });
  storage.writtenByteCount = 0;

  await savePage(cache, { items: [{ ...items[2500], name: 'Boiler', revision: 2 }] });

  expect(storage.writtenByteCount).toBeLessThan(70_000);
});

it('keeps every record when the records of a shard outgrow it', async () => {
  const items = buildItems(100);
  const { storage, cache } = await createCache({ items });

  await savePage(cache, {
    items: items.map((item) => ({ ...item, notes: 'x'.repeat(10_000), revision: 2 })),
  });

  expect((await reopenCache(storage)).state).toEqual(cache.state);
});

it('clears the cursor when a shard is corrupt', async () => {
  const { storage } = await createCache({ items: buildItems(1000) });

  storage.values.set(
    [...storage.values.keys()].find((key) => key.endsWith(':items:1')),
    '[{"id":',
  );

  expect((await reopenCache(storage)).cursor).toBeNull();
});

it('drops the records from before a reset', async () => {
  const { storage, cache } = await createCache({ items: buildItems(1000) });

  await savePage(cache, { items: buildItems(1) }, { isReset: true });

  expect((await reopenCache(storage)).state.records.items.size).toBe(1);
});

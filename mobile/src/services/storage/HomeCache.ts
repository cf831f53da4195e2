import {
  type ChangesPage,
  createHomeState,
  type Home,
  type HomeDocument,
  homeSchema,
  type HomeState,
  type Member,
  memberSchema,
  mergeChanges,
  TABLE_NAMES,
  type TableName,
} from '@gable/domain';
import { z } from 'zod';

import {
  type KeyValueStorage,
  listKeys,
  readValues,
  removeKeysWithPrefix,
  writeTexts,
  writeValue,
} from './keyValueStorage';
import { type ShardEntry, ShardSet } from './ShardSet';
import { getCachePrefix } from './storageKeys';

/** OCR text is most of a home's bytes and no first screen needs it, so it is stored apart. */
type Partition = TableName | 'ocrText';

const MANIFEST_SUFFIX = ':manifest';

const manifestSchema = z.object({
  home: homeSchema,
  members: z.array(memberSchema),
  cursor: z.string().nullable(),
  isPulled: z.boolean(),
  shardCounts: z.record(z.string(), z.int()),
});

type Manifest = z.infer<typeof manifestSchema>;

function isShardEntry(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'id' in value && 'revision' in value;
}

/** Records were validated in full when they were pulled. Doing so again would dominate launch. */
const shardSchema = z.custom<ShardEntry[]>(
  (value) => Array.isArray(value) && value.every(isShardEntry),
);
const ocrEntrySchema = z.object({ ocrText: z.string() });

/** The server's state of one home as last pulled, in memory and in storage. */
export class HomeCache {
  state: HomeState;
  /** Null when the next pull must start from the beginning. */
  cursor: string | null;
  private isPulled: boolean;
  private isLoaded: boolean;
  private isSaved = true;
  private needsClearing = false;
  private readonly storedShardCounts: Manifest['shardCounts'];
  private readonly shardSets = new Map<Partition, ShardSet>();
  private readonly manifestKey: string;
  private readonly shardPrefix: string;

  private constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    manifest: Manifest,
  ) {
    this.state = createHomeState(manifest.home, manifest.members);
    this.cursor = manifest.cursor;
    this.isPulled = manifest.isPulled;
    this.isLoaded = manifest.cursor === null;
    this.storedShardCounts = manifest.shardCounts;
    this.manifestKey = getCachePrefix(userId) + manifest.home.id + MANIFEST_SUFFIX;
    this.shardPrefix = `${getCachePrefix(userId)}${manifest.home.id}:shard:`;
  }

  /** The account's cached homes, with their records not yet loaded. */
  static async openStoredCaches(storage: KeyValueStorage, userId: string): Promise<HomeCache[]> {
    const keys = await listKeys(storage, getCachePrefix(userId));
    const manifests = await readValues(
      storage,
      keys.filter((key) => key.endsWith(MANIFEST_SUFFIX)),
      manifestSchema,
    );
    return [...manifests.values()].map((manifest) => new HomeCache(storage, userId, manifest));
  }

  static createEmptyCache(
    storage: KeyValueStorage,
    userId: string,
    home: Home,
    members: Member[],
  ): HomeCache {
    return new HomeCache(storage, userId, {
      home,
      members,
      cursor: null,
      isPulled: false,
      shardCounts: {},
    });
  }

  /** Whether `state` holds the records of a finished pull. */
  get isComplete(): boolean {
    return this.isLoaded && this.isPulled;
  }

  async loadRecords(): Promise<void> {
    if (this.isLoaded) return;
    const keys = await listKeys(this.storage, this.shardPrefix);
    await Promise.all(
      TABLE_NAMES.map(async (table) => {
        const entries = await this.loadPartition(table, keys);
        this.state = mergeChanges(this.state, { records: { [table]: entries } });
      }),
    );
    this.isLoaded = true;
  }

  async loadOcrText(): Promise<void> {
    const entries = await this.loadPartition(
      'ocrText',
      await listKeys(this.storage, this.shardPrefix),
    );
    const documents = entries.flatMap((entry) => {
      const document = this.state.records.documents.get(entry.id);
      return document ? [{ ...document, ...ocrEntrySchema.safeParse(entry).data }] : [];
    });
    this.state = mergeChanges(this.state, { records: { documents } });
  }

  /** Applies the page that follows `cursor`, in memory only. */
  applyPage(page: ChangesPage): void {
    if (page.nextCursor === this.cursor) return;
    if (page.isReset || this.cursor === null) {
      this.state = createHomeState(page.home, page.members);
      this.shardSets.clear();
      this.isPulled = false;
      this.needsClearing = true;
    }
    for (const table of TABLE_NAMES) {
      if (table === 'documents') {
        page.records.documents?.forEach((document) => this.putDocument(document));
      } else page.records[table]?.forEach((record) => this.getShardSet(table).putEntry(record));
    }
    this.state = mergeChanges(this.state, page);
    this.cursor = page.nextCursor;
    this.isPulled ||= !page.hasMore;
    this.isSaved = false;
  }

  /** Writes the cursor last, so that after an interruption the next pull repeats the changes. */
  async saveChanges(): Promise<void> {
    if (this.isSaved) return;
    if (this.needsClearing) {
      await this.clearShards();
      this.needsClearing = false;
    }
    const entries = [...this.shardSets].flatMap(([partition, shardSet]) =>
      shardSet
        .serializeDirtyShards()
        .map(([shardIndex, text]): [string, string] => [
          `${this.shardPrefix}${partition}:${shardIndex}`,
          text,
        ]),
    );
    await writeTexts(this.storage, entries);
    for (const shardSet of this.shardSets.values()) shardSet.markSaved();

    const shardCounts = [...this.shardSets].map(
      ([partition, { shardCount }]) => [partition, shardCount] as const,
    );
    await this.writeManifest({
      cursor: this.cursor,
      isPulled: this.isPulled,
      shardCounts: Object.fromEntries(shardCounts),
    });
    this.isSaved = true;
  }

  /** Removes the manifest last, so that an interrupted removal is found and repeated. */
  async removeFromStorage(): Promise<void> {
    await removeKeysWithPrefix(this.storage, this.shardPrefix);
    await this.storage.multiRemove([this.manifestKey]);
  }

  private async clearShards(): Promise<void> {
    await this.writeManifest({ cursor: null, isPulled: false, shardCounts: {} });
    await removeKeysWithPrefix(this.storage, this.shardPrefix);
  }

  private writeManifest(progress: Omit<Manifest, 'home' | 'members'>): Promise<void> {
    const { home, members } = this.state;
    return writeValue(this.storage, this.manifestKey, { home, members, ...progress });
  }

  private putDocument(document: HomeDocument): void {
    const { id, revision, ocrText } = document;
    const documentEntry = { ...document, ocrText: '' };
    const ocrEntry = { id, revision, ocrText };
    this.getShardSet('documents').putEntry(documentEntry);
    if (ocrText !== (this.state.records.documents.get(id)?.ocrText ?? '')) {
      this.getShardSet('ocrText').putEntry(ocrEntry);
    }
  }

  /** A missing, corrupt or unreadable shard clears the cursor, so that the next pull replaces all. */
  private async loadPartition(partition: Partition, shardKeys: string[]): Promise<ShardEntry[]> {
    const prefix = `${this.shardPrefix}${partition}:`;
    const shards = await readValues(
      this.storage,
      shardKeys.filter((key) => key.startsWith(prefix)),
      shardSchema,
    ).catch(() => new Map<string, ShardEntry[]>());
    const shardSet = this.getShardSet(partition);
    for (const [key, entries] of shards) {
      shardSet.loadShard(Number(key.slice(prefix.length)), entries);
    }

    const expectedShardCount = Math.max(
      this.storedShardCounts[partition] ?? 0,
      shardSet.shardCount,
    );
    if (shards.size < expectedShardCount) this.cursor = null;
    return shardSet.listEntries();
  }

  private getShardSet(partition: Partition): ShardSet {
    const shardSet = this.shardSets.get(partition) ?? new ShardSet();
    this.shardSets.set(partition, shardSet);
    return shardSet;
  }
}
